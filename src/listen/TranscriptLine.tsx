import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "../api/types";
import { formatElapsedTime } from "../i18n/dates";
import { IdiomNote } from "../translation/IdiomNote";
import { MONOSPACE_FONT } from "../ui/fonts";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme";
import { describeGap } from "./describeGap";

type Props = {
  chunk: Schemas["ListenChunk"];
  /** The offset of the transcript's last line, whose time is the widest. */
  lastOffsetMs?: number;
  isOriginalShown: boolean;
  /** A live transcript shows its newest line "strong" and the earlier ones "muted". */
  emphasis?: "strong" | "normal" | "muted";
};

/** One chunk of a Listen transcript beside its position in the recording: speech, or a marked gap. */
export function TranscriptLine(props: Props): ReactNode {
  const timeLength = formatElapsedTime(props.lastOffsetMs ?? 0).length;

  return (
    <View style={[styles.line, !props.chunk.utterance && styles.gapLine]}>
      <Text aria-hidden variant="caption" color="textSecondary" style={styles.time}>
        {formatElapsedTime(props.chunk.offsetMs).padStart(timeLength)}
      </Text>
      <View style={styles.content}>
        <LineContent {...props} />
      </View>
    </View>
  );
}

function LineContent({ chunk: { status, utterance }, isOriginalShown, emphasis = "normal" }: Props): ReactNode {
  const { t } = useTranslation();

  if (!utterance) return <Notice tone="neutral" icon={WarningCircleIcon} text={describeGap(status)} />;

  return (
    <>
      <Text
        variant={emphasis === "strong" ? "heading" : "body"}
        color={emphasis === "muted" ? "textSecondary" : "text"}
        language={utterance.targetLang}
      >
        {utterance.translatedText}
      </Text>
      {status === "untranslated" && (
        <Text variant="caption" color="warning">
          {t("listen.line.untranslated")}
        </Text>
      )}
      {isOriginalShown && utterance.sourceLang !== utterance.targetLang && (
        <Text variant="small" color="primaryText" language={utterance.sourceLang}>
          {utterance.sourceText}
        </Text>
      )}
      <IdiomNote note={utterance.idiomNote} language={utterance.targetLang} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.md, paddingVertical: 6 },
  gapLine: { alignItems: "center" },
  time: MONOSPACE_FONT,
  content: { flex: 1, gap: spacing.xs },
});
