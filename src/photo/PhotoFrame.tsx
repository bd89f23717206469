import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, spacing } from "../ui/theme";

/** The rounded area of the camera or a photo. */
export function PhotoFrame(props: ViewProps): ReactNode {
  return <View style={styles.frame} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.lg, borderRadius: radius.card, overflow: "hidden" },
});
