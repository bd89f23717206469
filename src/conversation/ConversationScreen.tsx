import { useKeepAwake } from "expo-keep-awake";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Speaker } from "../translation/languagePairs";
import { UtteranceCard } from "../translation/UtteranceCard";
import { BackButton } from "../ui/BackButton";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { Sheet } from "../ui/Sheet";
import { MIN_TARGET_SIZE, spacing } from "../ui/theme";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";
import { SpeakerPanel } from "./SpeakerPanel";
import { TypingSheet } from "./TypingSheet";
import { useConversation } from "./useConversation";

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const conversation = useConversation();
  const [typingSpeaker, setTypingSpeaker] = useState<Speaker | null>(null);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const SaveButton = useIsNarrowLayout() ? IconButton : Button;
  useKeepAwake();

  const { utterances, isSaved } = conversation;
  const isEmpty = utterances.length === 0;
  const isBusy = conversation.recording.isRecording || conversation.turn.state.status === "working";

  return (
    <Screen>
      <View style={styles.content}>
        <SpeakerPanel speaker="B" conversation={conversation} onType={() => setTypingSpeaker("B")} />
        <View style={styles.toolbar}>
          <BackButton />
          <View style={styles.spacer} />
          <IconButton
            label={t("translation.type")}
            icon={KeyboardIcon}
            iconWeight="bold"
            disabled={isBusy}
            onPress={() => setTypingSpeaker("A")}
          />
          <IconButton
            label={t("conversation.transcript")}
            icon={ListBulletsIcon}
            iconWeight="bold"
            disabled={isEmpty}
            onPress={() => setIsTranscriptOpen(true)}
          />
          <SaveButton
            label={t(isSaved ? "common.saved" : "common.save")}
            icon={isSaved ? CheckCircleIcon : BookmarkSimpleIcon}
            tone={isSaved ? "primarySoft" : "neutral"}
            disabled={isEmpty}
            onPress={conversation.saveToHistory}
            style={styles.saveButton}
          />
        </View>
        <SpeakerPanel speaker="A" conversation={conversation} onType={() => setTypingSpeaker("A")} />
      </View>
      <TypingSheet speaker={typingSpeaker} conversation={conversation} onChangeSpeaker={setTypingSpeaker} />
      {isTranscriptOpen && (
        <Sheet title={t("conversation.transcript")} onClose={() => setIsTranscriptOpen(false)}>
          {utterances.map((utterance) => (
            <UtteranceCard
              key={utterance.id}
              utterance={utterance}
              onSpeak={() => conversation.speakUtterance(utterance)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
  spacer: { flex: 1 },
  saveButton: { minHeight: MIN_TARGET_SIZE },
});
