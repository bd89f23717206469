import type { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "./theme";
import { useColors } from "./useTheme";

export type IconComponent = typeof CheckIcon;
/** Arrows and other line glyphs use "bold". */
export type IconWeight = "fill" | "bold";

type Props = { icon: IconComponent; color?: ColorName; size?: number; weight?: IconWeight };

/** A decorative Phosphor icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, color = "text", size = 22, weight = "fill" }: Props): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} weight={weight} />
    </View>
  );
}
