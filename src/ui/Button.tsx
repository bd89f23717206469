import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { LangCode } from "../api/types";
import { useWorkingNotice } from "../audio/useWorkingNotice";
import { Icon, type IconComponent, type IconWeight } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";
import { Text } from "./Text";
import { radius, spacing, type Tone, tones } from "./theme";
import { useColors } from "./useTheme";

type Props = Omit<PressableProps, "onPress"> & {
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** "compact" is for headers and cards. "text" has no surface, so it needs a soft, neutral or error tone. */
  variant?: "regular" | "compact" | "text";
  icon?: IconComponent;
  iconWeight?: IconWeight;
  /** Shows "Working", says it if the wait is long, and ignores presses. */
  isWorking?: boolean;
  language?: LangCode;
};

export function Button({
  label,
  onPress,
  tone = "primary",
  variant = "regular",
  icon,
  iconWeight,
  isWorking = false,
  language,
  style,
  ...props
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { background, foreground } = tones[tone];
  useWorkingNotice(isWorking);

  return (
    <Pressable
      aria-busy={isWorking}
      accessibilityLanguage={language ?? i18n.language}
      onPress={isWorking ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, styles[variant], style]}
      {...props}
    >
      {isWorking && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isWorking && <Icon icon={icon} weight={iconWeight} color={foreground} size={20} />}
      <Text weight="bold" color={foreground} language={language} style={styles.label}>
        {isWorking ? t("common.working") : label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  regular: { minHeight: 52 },
  compact: { flexShrink: 1 },
  text: { backgroundColor: "transparent" },
  label: { flexShrink: 1, textAlign: "center" },
});
