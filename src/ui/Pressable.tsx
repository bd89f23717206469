import type { ReactNode, Ref } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useInterfaceLanguage } from "../i18n/i18n";
import { usePreferences } from "../storage/preferences";
import { MIN_TARGET_SIZE } from "./theme";

export type PressableProps = Omit<NativePressableProps, "style"> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** The base of every control: a button role, a minimum size, press feedback, and a hint that Settings can turn off. */
export function Pressable({ style, accessibilityHint, ...props }: PressableProps): ReactNode {
  const areHintsEnabled = usePreferences((preferences) => preferences.areHintsEnabled);
  const interfaceLanguage = useInterfaceLanguage();
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;

  return (
    <NativePressable
      role="button"
      accessibilityLanguage={interfaceLanguage}
      accessibilityHint={areHintsEnabled ? accessibilityHint : undefined}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle, props.disabled && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  scaled: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.5 },
});
