import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";

const SKELETON_LINES = [
  { width: "80%", opacity: 1 },
  { width: "60%", opacity: 0.75 },
  { width: "72%", opacity: 0.5 },
  { width: "45%", opacity: 0.25 },
] as const;

export function TranscriptPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.placeholder}>
      <Text color="textSecondary">{t("listen.emptyTranscript")}</Text>
      {SKELETON_LINES.map(({ width, opacity }) => (
        <View key={opacity} style={[styles.line, { opacity }]}>
          <View style={styles.bar} />
          <View style={[styles.bar, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { gap: 20 },
  line: { flexDirection: "row", gap: spacing.md },
  bar: { width: 32, height: 14, borderRadius: radius.full, backgroundColor: colors.divider },
}));
