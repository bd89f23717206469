import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IdiomNote } from "../translation/IdiomNote";
import type { ReadAloud } from "../translation/useReadAloud";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { SectionLabel } from "../ui/SectionLabel";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { copyText } from "../ui/textSharing";
import { spacing } from "../ui/theme";
import type { PhotoScan } from "./scans";

type Props = { scan: PhotoScan; blockIndex: number; readAloud: ReadAloud; onClose: () => void };

/** Shows one translated block large, with its original. */
export function BlockSheet({ scan, blockIndex, readAloud, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, translated, idiomNote } = scan.blocks[blockIndex] ?? {};
  const { isReading } = readAloud;
  if (!translated) return null;

  return (
    <Sheet title={t("photo.translation")} onClose={onClose}>
      <Text variant="translation" language={scan.targetLang} selectable>
        {translated}
      </Text>
      <IdiomNote note={idiomNote} language={scan.targetLang} />
      <Card>
        <SectionLabel>{t("photo.views.original")}</SectionLabel>
        <Text variant="heading" weight="regular" language={scan.sourceLang ?? undefined} selectable>
          {text}
        </Text>
      </Card>
      <View style={styles.actions}>
        <Button
          label={t(isReading ? "speech.stop" : "speech.readAloud")}
          icon={isReading ? StopIcon : SpeakerHighIcon}
          onPress={isReading ? readAloud.pauseReading : () => readAloud.startReading(blockIndex, "single")}
          style={styles.speakButton}
        />
        <IconButton label={t("common.copy")} icon={CopyIcon} iconWeight="bold" onPress={() => copyText(translated)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  speakButton: { flex: 1 },
});
