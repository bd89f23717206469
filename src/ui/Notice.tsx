import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { type FontWeight, radius, spacing, type Tone, tones } from "./theme";
import { useColors } from "./useTheme";

type Props = { text: string; icon: IconComponent; tone: Tone; weight?: FontWeight; language?: LangCode };

export function Notice({ text, icon, tone, weight, language }: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={20} />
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
  text: { flexShrink: 1 },
});
