/** What incoming and outgoing messages share. */
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, View, type ViewStyle } from "react-native";
import type { SpeechContent } from "../../audio/audioArbiter";
import { useSpeech } from "../../audio/useSpeech";
import type { IconComponent } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { copyText } from "../../ui/textSharing";

export type MessageAction = { name: string; label: string; onPress: () => void };
type SpeakAction = MessageAction & { icon: IconComponent };

type ContainerProps = {
  content: SpeechContent;
  /** Read in order. Empty parts are left out. */
  labelParts: (string | false | null | undefined)[];
  actions: MessageAction[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Makes a message one focus stop whose buttons are accessibility actions. A long press copies its text. */
export function MessageContainer({ content, labelParts, actions, style, children }: ContainerProps): ReactNode {
  const { t } = useTranslation();
  const copyAction = { name: "copy", label: t("common.copy"), onPress: () => copyText(content.text) };
  const allActions = [...actions, copyAction];

  return (
    <View
      accessible
      role="article"
      aria-label={labelParts.filter(Boolean).join(", ")}
      accessibilityLanguage={content.language}
      accessibilityActions={allActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        allActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
    >
      <Pressable
        importantForAccessibility="no-hide-descendants"
        tabIndex={-1}
        onLongPress={copyAction.onPress}
        style={style}
      >
        {children}
      </Pressable>
    </View>
  );
}

export function useSpeakAction(content: SpeechContent): SpeakAction {
  const { t } = useTranslation();
  const { currentContent, startSpeaking, stopSpeaking } = useSpeech();

  // The list recycles rows, so the speech can belong to a message that this row showed earlier.
  if (currentContent?.text === content.text) {
    return { name: "speak", label: t("speech.stop"), icon: StopIcon, onPress: stopSpeaking };
  }
  return { name: "speak", label: t("speech.readAloud"), icon: SpeakerHighIcon, onPress: () => startSpeaking(content) };
}

export function SpeakButton({ action: { label, icon, onPress } }: { action: SpeakAction }): ReactNode {
  return <IconButton label={label} icon={icon} tone="primarySoft" hasSurface={false} onPress={onPress} />;
}
