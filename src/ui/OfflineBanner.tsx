import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../api/connectivity";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { MAX_TOOLBAR_FONT_SCALE, spacing } from "./theme";
import { createThemedStyles } from "./useTheme";

/** Whether the banner already shows `message`, so that an error need not repeat it. */
export function useIsShownInBanner(message: string): boolean {
  const { t } = useTranslation();
  return !useIsOnline() && message === t("errors.offline");
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View style={styles.banner}>
      <Icon icon={WifiSlashIcon} weight="bold" color="warning" size={20} />
      <Text
        variant="small"
        weight="bold"
        color="warning"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.label}
      >
        {t("errors.offline")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.md,
    backgroundColor: colors.warningContainer,
  },
  label: { flexShrink: 1 },
}));
