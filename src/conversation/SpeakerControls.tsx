import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsMicrophoneBlocked, useIsMicrophoneDenied } from "../audio/microphonePermission";
import { getTranslator, i18n } from "../i18n/i18n";
import { NATIVE_LANGUAGE_NAMES } from "../i18n/languages";
import { NATIVE_LANGUAGE_OPTIONS } from "../translation/languageOptions";
import type { Speaker } from "../translation/languagePairs";
import { LanguagePill } from "../translation/LanguagePill";
import { TALK_BUTTON_SIZE, TalkButton } from "../translation/TalkButton";
import { IconButton } from "../ui/IconButton";
import { Pressable } from "../ui/Pressable";
import { Select } from "../ui/Select";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { createThemedStyles } from "../ui/useTheme";
import type { Conversation } from "./useConversation";

type Props = {
  speaker: Speaker;
  conversation: Conversation;
  isLanguageListOpen: boolean;
  onToggleLanguageList: (isOpen: boolean) => void;
  onType: () => void;
};

const NARROW_TALK_BUTTON_SIZE = 64;

export function SpeakerControls(props: Props): ReactNode {
  const { speaker, conversation, onToggleLanguageList, onType } = props;
  const styles = useStyles();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const isMicrophoneBlocked = useIsMicrophoneBlocked();
  const isNarrowLayout = useIsNarrowLayout();
  const language = conversation.languages[speaker];
  const t = getTranslator(language);

  const isRecording = conversation.recording.isRecording && conversation.activeSpeaker === speaker;
  const isWaiting =
    conversation.turn.state.status === "working" || (conversation.recording.isRecording && !isRecording);
  const tone = speaker === "A" ? "primary" : "secondary";
  const size = isNarrowLayout ? NARROW_TALK_BUTTON_SIZE : TALK_BUTTON_SIZE;

  // The screen reader belongs to the phone's owner, who also has to find the other person's button.
  function getButtonLabel(actionKey: "talk.speak" | "translation.type", ownLanguageLabel: string): string {
    return language === i18n.language ? ownLanguageLabel : `${i18n.t(actionKey)}: ${i18n.t(`languages.${language}`)}`;
  }

  function startTalking(): void {
    onToggleLanguageList(false);
    void conversation.translateSpeech(speaker);
  }

  function renderInstruction(instruction: string): ReactNode {
    const color = speaker === "A" ? "primaryText" : "secondary";
    return (
      <Text aria-hidden variant="small" weight="semibold" color={color} language={language} style={styles.instruction}>
        {isWaiting ? t("conversation.wait") : instruction}
      </Text>
    );
  }

  return (
    <View style={styles.controls}>
      <SpeakerLanguagePicker {...props} />
      {isMicrophoneDenied && (
        <IconButton
          label={getButtonLabel("translation.type", t("conversation.typeInOwnLanguage"))}
          icon={KeyboardIcon}
          tone={tone}
          size={isMicrophoneBlocked ? size : undefined}
          disabled={isWaiting}
          onPress={onType}
          style={styles.typeButton}
        />
      )}
      {!isMicrophoneBlocked && (
        <TalkButton
          label={getButtonLabel("talk.speak", t("conversation.speakOwnLanguage"))}
          instructionLanguage={language}
          tone={tone}
          size={size}
          isRecording={isRecording}
          disabled={isWaiting}
          onStart={startTalking}
          onStop={conversation.recording.stopRecording}
          renderInstruction={isNarrowLayout || isMicrophoneDenied ? undefined : renderInstruction}
        />
      )}
    </View>
  );
}

function SpeakerLanguagePicker({ speaker, conversation, isLanguageListOpen, onToggleLanguageList }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = conversation.languages[speaker];
  const pill = <LanguagePill name={NATIVE_LANGUAGE_NAMES[language]} language={language} />;

  // The platform's picker would open upside down for the person opposite.
  if (speaker === "B") {
    return (
      <Pressable
        // The screen reader belongs to the phone's owner, so this name is in the interface language.
        aria-label={`${t("conversation.otherLanguage")}: ${t(`languages.${language}`)}`}
        aria-expanded={isLanguageListOpen}
        onPress={() => onToggleLanguageList(!isLanguageListOpen)}
        style={styles.picker}
      >
        {pill}
      </Pressable>
    );
  }

  return (
    <Select
      label={t("conversation.ownLanguage")}
      value={language}
      options={NATIVE_LANGUAGE_OPTIONS}
      onChange={(nextLanguage) => conversation.changeLanguage(speaker, nextLanguage)}
      style={styles.picker}
    >
      {pill}
    </Select>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  picker: {
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  typeButton: { marginLeft: "auto" },
  instruction: { flex: 1, minWidth: 72, textAlign: "right" },
}));
