import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { MAX_TOOLBAR_FONT_SCALE, radius } from "./theme";
import { createThemedStyles } from "./useTheme";

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers: the control around it states the count in words. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 7,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
