import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { type ReactNode, useRef, useState } from "react";
import type { LangCode } from "../api/types";
import { getTranslator, useInterfaceLanguage } from "../i18n/i18n";
import { IconButton } from "../ui/IconButton";
import { type Tone, tones } from "../ui/theme";
import { useColors } from "../ui/useTheme";

type Props = {
  label: string;
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
  /** Renders the instruction that fits the current state, before the button. */
  renderInstruction?: (instruction: string) => ReactNode;
  tone?: Tone;
  size?: number;
  instructionLanguage?: LangCode;
  disabled?: boolean;
};

export const TALK_BUTTON_SIZE = 88;
const HOLD_THRESHOLD_MS = 300;
/** A thumb drifts while its owner speaks, and leaving the button would end the recording. */
const PRESS_RETENTION_OFFSET = 400;
const HALO_ALPHA_HEX = "40";

/** Records while held. A shorter press, or a screen reader's activation, starts and the next one stops. */
export function TalkButton(props: Props): ReactNode {
  const { label, isRecording, onStart, onStop, renderInstruction, tone = "primary", size = TALK_BUTTON_SIZE } = props;
  const interfaceLanguage = useInterfaceLanguage();
  const t = getTranslator(props.instructionLanguage ?? interfaceLanguage);
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const pressedAtRef = useRef(0);

  function toggleRecording(): void {
    if (isRecording) onStop();
    else if (!props.disabled) onStart();
  }

  function handlePress(): void {
    pressedAtRef.current = Date.now();
    setIsHeld(true);
    toggleRecording();
  }

  function handleRelease(): void {
    setIsHeld(false);
    if (Date.now() - pressedAtRef.current >= HOLD_THRESHOLD_MS) onStop();
  }

  function getInstruction(): string {
    if (!isRecording) return t("talk.hold");
    return t(isHeld ? "talk.release" : "talk.tapToFinish");
  }

  return (
    <>
      {renderInstruction?.(getInstruction())}
      <IconButton
        // The name stays the same while recording, or the screen reader would speak the change into the microphone.
        label={label}
        accessibilityHint={getTranslator(interfaceLanguage)("talk.hint")}
        accessibilityActions={[{ name: "activate", label }]}
        onAccessibilityAction={toggleRecording}
        onAccessibilityTap={toggleRecording}
        onPressIn={handlePress}
        onPressOut={handleRelease}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        disabled={props.disabled}
        icon={isRecording && !isHeld ? StopIcon : MicrophoneIcon}
        tone={tone}
        size={size}
        style={isRecording && { boxShadow: `0 0 0 ${size / 10}px ${colors[tones[tone].background]}${HALO_ALPHA_HEX}` }}
      />
    </>
  );
}
