import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { type Colors, radius, spacing } from "./theme";
import { createThemedStyles } from "./useTheme";

export function getCardSurface(colors: Colors): ViewStyle {
  return { backgroundColor: colors.card, borderColor: colors.divider, borderWidth: 1, borderRadius: radius.card };
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getCardSurface(colors), padding: spacing.lg, gap: spacing.sm },
}));
