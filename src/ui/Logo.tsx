import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { palettes } from "./theme";
import { useColors } from "./useTheme";

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const { primary, secondary, onSecondary } = palettes.dark;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d="M34 8a30 30 0 1 1 0 60H4V38A30 30 0 0 1 34 8Z" fill={primary} />
        <Path
          d="M62 28a30 30 0 1 0 0 60h30V58a30 30 0 0 0-30-30Z"
          fill={secondary}
          stroke={colors.background}
          strokeWidth={5}
        />
        <Path d="M50 53v10M58 46v24M66 50v16M74 55v6" stroke={onSecondary} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
