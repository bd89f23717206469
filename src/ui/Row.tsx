import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LangCode } from "../api/types";
import { Icon, type IconComponent } from "./Icon";
import { Pressable, type PressableProps } from "./Pressable";
import { Text } from "./Text";
import { type ColorName, spacing } from "./theme";

type RowContentProps = {
  label: string;
  labelLanguage?: LangCode;
  description?: string;
  value?: string;
  icon?: IconComponent;
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
};

const CHEVRON = <Icon icon={CaretRightIcon} weight="bold" color="textSecondary" size={18} />;

/** A row's layout, for rows that are not a button themselves. */
export function RowContent({
  label,
  labelLanguage,
  description,
  value,
  icon,
  color,
  leading,
  trailing = CHEVRON,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text weight="semibold" color={color} language={labelLanguage}>
            {label}
          </Text>
          {description ? (
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textSecondary">{value}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

export function Row({
  label,
  labelLanguage,
  description,
  value,
  icon,
  color,
  leading,
  trailing,
  ...props
}: RowContentProps & PressableProps): ReactNode {
  return (
    <Pressable {...props}>
      <RowContent {...{ label, labelLanguage, description, value, icon, color, leading, trailing }} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  labels: { flexShrink: 1 },
});
