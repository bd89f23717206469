import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { type ColorName, MAX_TOOLBAR_FONT_SCALE } from "../ui/theme";

type Props = { name: string; color?: ColorName; language?: LangCode };

/** The visible part of a language picker. */
export function LanguagePill({ name, color, language }: Props): ReactNode {
  return (
    <View style={styles.pill}>
      <Text
        weight="bold"
        color={color}
        language={language}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon icon={CaretDownIcon} weight="bold" color={color} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  name: { flexShrink: 1, textAlign: "center" },
});
