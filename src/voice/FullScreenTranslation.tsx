import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Utterance } from "../api/types";
import { IdiomNote } from "../translation/IdiomNote";
import { Button } from "../ui/Button";
import { ModalLayer } from "../ui/ModalLayer";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme";

type Props = { utterance: Utterance; onClose: () => void };

/** The translation in letters large enough to show across a counter. */
export function FullScreenTranslation({ utterance, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { translatedText, targetLang, idiomNote } = utterance;

  return (
    <ModalLayer label={t("voice.fullScreen")} onDismiss={onClose}>
      <Screen
        footer={<Button label={t("common.close")} icon={XIcon} iconWeight="bold" tone="neutral" onPress={onClose} />}
      >
        <ScrollContent contentContainerStyle={styles.content}>
          <SectionLabel color="primaryText">{t(`languages.${targetLang}`)}</SectionLabel>
          <Text variant="display" language={targetLang} maxFontSizeMultiplier={1.5} style={styles.translation}>
            {translatedText}
          </Text>
          <IdiomNote note={idiomNote} language={targetLang} />
        </ScrollContent>
      </Screen>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  translation: { fontSize: 48, lineHeight: 66 },
});
