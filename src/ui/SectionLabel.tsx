import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useInterfaceLanguage } from "../i18n/i18n";
import { Text, type TextProps } from "./Text";

/** The small capitals above a group or inside a card. */
export function SectionLabel({ children, style, ...props }: TextProps & { children: string }): ReactNode {
  const interfaceLanguage = useInterfaceLanguage();

  // `textTransform` follows the device's locale, which gets the Turkish dotted i wrong.
  return (
    <Text variant="caption" color="textSecondary" style={[styles.label, style]} {...props}>
      {children.toLocaleUpperCase(props.language ?? interfaceLanguage)}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { letterSpacing: 0.6 } });
