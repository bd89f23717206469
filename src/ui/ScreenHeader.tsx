import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BackButton } from "./BackButton";
import { Text } from "./Text";
import { MAX_TOOLBAR_FONT_SCALE, spacing } from "./theme";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

type Props = { title?: string; subtitle?: string; children?: ReactNode };

const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_TOOLBAR_FONT_SCALE };

/** Back button, title, and the screen's secondary actions as `children`. */
export function ScreenHeader({ title, subtitle, children }: Props): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View style={[styles.header, isNarrowLayout && styles.narrowHeader]}>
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
  narrowHeader: { gap: spacing.sm, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
