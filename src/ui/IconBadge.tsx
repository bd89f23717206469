import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { type Tone, tones } from "./theme";
import { useColors } from "./useTheme";

type Props = { icon: IconComponent; tone?: Tone; size?: number };

/** An icon on a rounded square. */
export function IconBadge({ icon, tone = "primarySoft", size = 56 }: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[tone];

  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={size * 0.54} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });
