import { FlashList } from "@shopify/flash-list";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SummaryCard } from "../listen/SummaryCard";
import { TranscriptLine } from "../listen/TranscriptLine";
import { ReadAloudBar } from "../translation/ReadAloudBar";
import { useReadAloud } from "../translation/useReadAloud";
import { UtteranceCard } from "../translation/UtteranceCard";
import { IconButton } from "../ui/IconButton";
import { SectionLabel } from "../ui/SectionLabel";
import { spacing } from "../ui/theme";
import { listSpokenPassages } from "./sessionContent";
import type { SessionDetail } from "./types";

type Props = { session: SessionDetail };

/** The turns of a Conversation or Voice session, or the summary and lines of a Listen session. */
export function SavedTranscript({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const readAloud = useReadAloud(useMemo(() => listSpokenPassages(session), [session]));
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isListenSession = session.type === "listen";

  return (
    <>
      {isListenSession ? (
        <FlashList
          data={session.listenChunks}
          renderItem={({ item }) => (
            <TranscriptLine
              chunk={item}
              lastOffsetMs={session.listenChunks.at(-1)?.offsetMs}
              isOriginalShown={isOriginalShown}
            />
          )}
          ListHeaderComponent={<ListenHeader session={session} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <FlashList
          data={session.utterances}
          renderItem={({ item, index }) => (
            <View style={styles.turn}>
              <UtteranceCard utterance={item} onSpeak={() => readAloud.startReading(index, "single")} />
            </View>
          )}
          contentContainerStyle={styles.list}
        />
      )}
      <View style={styles.footer}>
        <ReadAloudBar readAloud={readAloud}>
          {isListenSession && session.langA !== session.langB && (
            <IconButton
              label={t(isOriginalShown ? "listen.hideOriginal" : "listen.showOriginal")}
              icon={TranslateIcon}
              iconWeight="bold"
              tone={isOriginalShown ? "primarySoft" : "neutral"}
              onPress={() => setIsOriginalShown(!isOriginalShown)}
            />
          )}
        </ReadAloudBar>
      </View>
    </>
  );
}

function ListenHeader({ session }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {session.summary ? <SummaryCard overview={session.summary} language={session.langB ?? session.langA} /> : null}
      <SectionLabel role="heading">{t("conversation.transcript")}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
  turn: { paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
