import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconComponent, type IconWeight } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";
import { MIN_TARGET_SIZE, radius, type Tone, tones } from "./theme";
import { useColors } from "./useTheme";

type Props = PressableProps & {
  label: string;
  icon: IconComponent;
  iconWeight?: IconWeight;
  tone?: Tone;
  hasSurface?: boolean;
  size?: number;
};

const ICON_SIZE_RATIO = 0.45;

export function IconButton({
  label,
  icon,
  iconWeight,
  tone = "neutral",
  hasSurface = true,
  size = MIN_TARGET_SIZE,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[tone];

  return (
    <Pressable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        hasSurface && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} weight={iconWeight} color={foreground} size={size * ICON_SIZE_RATIO} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
