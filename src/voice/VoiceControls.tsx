import { getStringAsync } from "expo-clipboard";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { isValidLength, MAX_TEXT_LENGTH } from "../api/limits";
import { useIsMicrophoneBlocked, useIsMicrophoneDenied } from "../audio/microphonePermission";
import { LanguagePairBar } from "../translation/LanguagePairBar";
import { TalkButton } from "../translation/TalkButton";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { spacing } from "../ui/theme";
import { showToast } from "../ui/toast";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import type { VoiceTranslation } from "./useVoiceTranslation";

type Props = { voice: VoiceTranslation };

export function VoiceControls({ voice }: Props): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  // On a small screen, the keyboard and the language bar together would leave the editor two lines.
  const isLanguageBarHidden = useKeyboardState(({ isVisible }) => isVisible) && isNarrowLayout;

  return (
    <>
      {!isLanguageBarHidden && (
        <LanguagePairBar pair={voice.pair} onChange={voice.changePair} onSwap={voice.swapPair} />
      )}
      {voice.view.type === "editor" && !voice.recording.isRecording ? (
        <EditorControls voice={voice} text={voice.view.text} />
      ) : (
        <SpeechControls voice={voice} />
      )}
    </>
  );
}

function EditorControls({ voice, text }: Props & { text: string }): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const isMicrophoneBlocked = useIsMicrophoneBlocked();

  return (
    <View style={styles.editorControls}>
      {isMicrophoneDenied && !isMicrophoneBlocked && (
        <IconButton label={t("talk.speak")} icon={MicrophoneIcon} size={52} onPress={voice.translateSpeech} />
      )}
      {!isMicrophoneDenied && (
        <IconButton
          label={t("voice.discardText")}
          icon={XIcon}
          iconWeight="bold"
          size={52}
          onPress={voice.closeEditor}
        />
      )}
      <Button
        label={t("translation.translate")}
        disabled={!isValidLength(text, MAX_TEXT_LENGTH)}
        onPress={() => voice.translateText(text)}
        style={styles.translateButton}
      />
    </View>
  );
}

function SpeechControls({ voice }: Props): ReactNode {
  const { t } = useTranslation();
  const isMicrophoneBlocked = useIsMicrophoneBlocked();
  const { isRecording, stopRecording } = voice.recording;

  function openEditor(): void {
    voice.editText(voice.turn.state.request?.text ?? "");
  }

  async function pasteText(): Promise<void> {
    const text = await getStringAsync();
    if (text) voice.editText(text);
    else showToast(t("voice.clipboardEmpty"));
  }

  if (isMicrophoneBlocked) return <Button label={t("translation.type")} icon={KeyboardIcon} onPress={openEditor} />;

  return (
    <View style={styles.speechControls}>
      <IconButton
        label={t("translation.type")}
        icon={KeyboardIcon}
        iconWeight="bold"
        disabled={isRecording}
        onPress={openEditor}
      />
      <TalkButton
        label={t("talk.speak")}
        isRecording={isRecording}
        onStart={voice.translateSpeech}
        onStop={stopRecording}
      />
      <IconButton
        label={t("voice.paste")}
        icon={ClipboardTextIcon}
        iconWeight="bold"
        disabled={isRecording}
        onPress={pasteText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editorControls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  translateButton: { flex: 1 },
  speechControls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 36,
    paddingTop: spacing.xs,
  },
});
