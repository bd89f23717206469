import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Utterance } from "../api/types";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { spacing, tones } from "../ui/theme";
import { IdiomNote } from "./IdiomNote";

type Props = { utterance: Utterance; onSpeak: () => void };

/** One entry of a transcript: the original, its translation and any idiom note. */
export function UtteranceCard({ utterance, onSpeak }: Props): ReactNode {
  const { t } = useTranslation();
  const tone = utterance.speaker === "B" ? "secondarySoft" : "primarySoft";

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <SectionLabel color={tones[tone].foreground}>{t(`languages.${utterance.sourceLang}`)}</SectionLabel>
          <Text color="textSecondary" language={utterance.sourceLang}>
            {utterance.sourceText}
          </Text>
          <Text variant="heading" weight="semibold" language={utterance.targetLang}>
            {utterance.translatedText}
          </Text>
        </View>
        <IconButton label={t("speech.readAloud")} icon={SpeakerHighIcon} tone={tone} onPress={onSpeak} />
      </View>
      <IdiomNote note={utterance.idiomNote} language={utterance.targetLang} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
