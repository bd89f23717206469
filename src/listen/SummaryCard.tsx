import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LangCode } from "../api/types";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { radius, spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";

type Props = {
  overview: string;
  language: LangCode;
  /** The newest window's summary, which only a live session shows. */
  lastMinute?: string;
  statusText?: string;
  /** A button beside the overview. */
  action?: ReactNode;
};

export function SummaryCard({ overview, language, lastMinute, statusText, action }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <SectionLabel role="heading" color="primaryText">
          {t(lastMinute ? "listen.lastMinute" : "listen.summary")}
        </SectionLabel>
        {statusText ? (
          <Text variant="small" color="textSecondary" style={styles.status}>
            {statusText}
          </Text>
        ) : null}
      </View>
      {lastMinute ? (
        <>
          <Text variant="heading" language={language}>
            {lastMinute}
          </Text>
          <View style={styles.divider} />
          <SectionLabel role="heading" color="primaryText">
            {t("listen.soFar")}
          </SectionLabel>
        </>
      ) : null}
      <View style={styles.overviewRow}>
        <Text language={language} style={styles.overview}>
          {overview}
        </Text>
        {action}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.primaryContainer },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  status: { fontVariant: ["tabular-nums"] },
  divider: { height: 1, backgroundColor: colors.primaryText, opacity: 0.2 },
  overviewRow: { flexDirection: "row", gap: spacing.sm },
  overview: { flex: 1 },
}));
