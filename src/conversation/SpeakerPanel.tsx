import { type ComponentProps, type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import { useIsMicrophoneDenied } from "../audio/microphonePermission";
import { getTranslator } from "../i18n/i18n";
import { LanguageList } from "../translation/LanguageList";
import { NATIVE_LANGUAGE_OPTIONS } from "../translation/languageOptions";
import type { Speaker } from "../translation/languagePairs";
import { MicrophoneDeniedCard } from "../translation/MicrophoneDeniedCard";
import { RecordingStatus } from "../translation/RecordingStatus";
import { TurnStatus } from "../translation/TurnStatus";
import { Text } from "../ui/Text";
import { radius, spacing, tones } from "../ui/theme";
import { useColors } from "../ui/useTheme";
import { SpeakerControls } from "./SpeakerControls";
import { SpeakerTranscript } from "./SpeakerTranscript";
import type { Conversation } from "./useConversation";

type Props = { speaker: Speaker; conversation: Conversation };

const SPEAKER_TONES = { A: tones.primarySoft, B: tones.secondarySoft };
const SORTED_LANGUAGES = NATIVE_LANGUAGE_OPTIONS.map((option) => option.value);

/** One person's half of the screen, in that person's language. B's half is upside down, facing the person opposite. */
export function SpeakerPanel({ speaker, conversation, onType }: Props & { onType: () => void }): ReactNode {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLanguageListOpen, setIsLanguageListOpen] = useState(false);
  const backgroundColor = colors[SPEAKER_TONES[speaker].background];

  function selectLanguage(language: LangCode): void {
    conversation.changeLanguage(speaker, language);
    setIsLanguageListOpen(false);
  }

  // Scrolling to the end would hide the first words of an entry that is taller than the panel.
  function scrollToEntry({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm, animated: false });
  }

  return (
    <View style={[styles.panel, { backgroundColor }, speaker === "B" && styles.rotated]}>
      {isLanguageListOpen ? (
        <ScrollView key="languages" contentContainerStyle={styles.content}>
          <LanguageList
            languages={SORTED_LANGUAGES}
            selectedLanguage={conversation.languages[speaker]}
            onSelect={selectLanguage}
          />
        </ScrollView>
      ) : (
        <ScrollView key="transcript" ref={scrollViewRef} contentContainerStyle={styles.content}>
          <PanelContent speaker={speaker} conversation={conversation} onLatestEntryLayout={scrollToEntry} />
        </ScrollView>
      )}
      <SpeakerControls
        speaker={speaker}
        conversation={conversation}
        isLanguageListOpen={isLanguageListOpen}
        onToggleLanguageList={setIsLanguageListOpen}
        onType={onType}
      />
    </View>
  );
}

function PanelContent(props: ComponentProps<typeof SpeakerTranscript>): ReactNode {
  const { speaker, conversation } = props;
  const { languages, utterances, activeSpeaker, recording, turn } = conversation;
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const language = languages[speaker];
  const color = SPEAKER_TONES[speaker].foreground;
  const t = getTranslator(language);

  if (recording.isRecording && speaker === activeSpeaker) {
    return <RecordingStatus recording={recording} language={language} color={color} />;
  }
  if (recording.isRecording) {
    return (
      <Text variant="translation" color={color} language={language}>
        {t("conversation.otherIsSpeaking")}
      </Text>
    );
  }
  if (turn.state.status === "working" || turn.state.request?.speaker === speaker) {
    return <TurnStatus turn={turn} language={language} color={color} />;
  }
  if (utterances.length > 0) return <SpeakerTranscript {...props} />;
  if (isMicrophoneDenied && speaker === "A") return <MicrophoneDeniedCard />;

  return (
    <Text variant="translation" color={color} language={language}>
      {t("conversation.invitation")}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radius.sheet, overflow: "hidden" },
  rotated: { transform: [{ rotate: "180deg" }] },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
