import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BackButton } from "./BackButton";
import { Text } from "./Text";
import { MAX_TOOLBAR_FONT_SCALE, spacing } from "./theme";

type Props = { title?: string; subtitle?: string; children?: ReactNode };

const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_TOOLBAR_FONT_SCALE };

/** Back button, title, and the screen's secondary actions as `children`. */
export function ScreenHeader({ title, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="heading" {...TEXT_LIMITS}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" color="textSecondary" {...TEXT_LIMITS}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
