import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import { Text } from "../ui/Text";
import { radius, spacing, tones } from "../ui/theme";
import { useColors } from "../ui/useTheme";

const GREETINGS: { language: LangCode; text: string }[] = [
  { language: "nl", text: "Hallo" },
  { language: "vi", text: "Xin chào" },
  { language: "pl", text: "Cześć" },
  { language: "ja", text: "こんにちは" },
  { language: "uk", text: "Привіт" },
  { language: "hy", text: "Բարև" },
];

export function Greetings(): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.greetings}>
      {GREETINGS.map(({ language, text }, index) => {
        const tone = index % 2 === 0 ? tones.primarySoft : tones.secondarySoft;
        return (
          <View key={language} style={[styles.chip, { backgroundColor: colors[tone.background] }]}>
            <Text weight="semibold" color={tone.foreground} language={language}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  greetings: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingTop: spacing.xs },
  chip: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: radius.full },
});
