import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { LangCode } from "../api/types";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { type FontWeight, radius, spacing, type Tone, tones, typography } from "./theme";
import { useColors } from "./useTheme";

type Props = { text: string; icon: IconComponent; tone: Tone; weight?: FontWeight; language?: LangCode };

export function Notice({ text, icon, tone, weight, language }: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const firstLineHeight = typography.small.lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={[styles.icon, { minHeight: firstLineHeight }]}>
        <Icon icon={icon} color={foreground} size={20} />
      </View>
      <Text variant="small" weight={weight} color={foreground} language={language} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  icon: { alignSelf: "flex-start", justifyContent: "center" },
  text: { flexShrink: 1 },
});
