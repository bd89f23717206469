import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useWorkingNotice } from "../audio/useWorkingNotice";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { createThemedStyles, useColors } from "../ui/useTheme";
import { countTranslatedBlocks, type PhotoScan } from "./scans";

const PERCENT_BEFORE_UPLOAD = 5;
const PERCENT_AFTER_UPLOAD = 20;
const PERCENT_AFTER_RECOGNITION = 40;

function getProgressPercent(scan: PhotoScan | null): number {
  if (!scan) return PERCENT_BEFORE_UPLOAD;
  if (scan.blocks.length === 0) return PERCENT_AFTER_UPLOAD;
  const translatedShare = countTranslatedBlocks(scan) / scan.blocks.length;
  return Math.round(PERCENT_AFTER_RECOGNITION + (100 - PERCENT_AFTER_RECOGNITION) * translatedShare);
}

export function ScanProgress({ scan }: { scan: PhotoScan | null }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const percent = getProgressPercent(scan);
  const translatedCount = scan ? countTranslatedBlocks(scan) : 0;
  const label = scan?.blocks.length
    ? t("photo.translationProgress", { done: translatedCount, total: scan.blocks.length })
    : t("photo.findingText");
  useWorkingNotice(translatedCount === 0);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <ActivityIndicator aria-hidden color={colors.primaryText} />
      <View style={styles.progress}>
        <Text weight="bold">{label}</Text>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingTop: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  track: { borderRadius: radius.full, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radius.full, backgroundColor: colors.primary },
}));
