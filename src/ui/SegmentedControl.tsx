import type { ReactNode } from "react";
import { View } from "react-native";
import { getCardSurface } from "./Card";
import { Pressable } from "./Pressable";
import type { SelectOption } from "./Select";
import { Text } from "./Text";
import { MAX_TOOLBAR_FONT_SCALE, radius } from "./theme";
import { useIsNarrowLayout } from "./useIsNarrowLayout";
import { createThemedStyles } from "./useTheme";

type Props<Value extends string> = { value: Value; options: SelectOption<Value>[]; onChange: (value: Value) => void };

export function SegmentedControl<Value extends string>({ value, options, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant={isNarrowLayout ? "small" : "body"}
              weight="bold"
              color={isSelected ? "onPrimary" : "textSecondary"}
              language={option.language}
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    ...getCardSurface(colors),
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radius.sheet,
  },
  segment: {
    flexGrow: 1,
    minWidth: "20%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.sheet,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
