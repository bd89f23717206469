import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { getCardSurface } from "./Card";
import { FLOATING_SHADOW } from "./theme";
import { createThemedStyles } from "./useTheme";

/** The floating pill that holds a screen's main actions. Pass it as the `footer` of a `Screen`. */
export function ActionBar({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...getCardSurface(colors),
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 6,
    borderRadius: 33,
    boxShadow: FLOATING_SHADOW,
  },
}));
