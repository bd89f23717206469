import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, spacing } from "./theme";
import { createThemedStyles } from "./useTheme";

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, gap: 20, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  avatar: { width: 56, height: 56, borderRadius: radius.card, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.md },
  line: { width: "80%", height: 14, borderRadius: radius.full, backgroundColor: colors.divider },
  shortLine: { width: "45%" },
}));
