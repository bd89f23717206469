import type { ReactNode } from "react";
import { View } from "react-native";
import { Text, type TextProps } from "../ui/Text";
import { spacing } from "../ui/theme";
import { createThemedStyles } from "../ui/useTheme";

export function LabeledDivider(labelProps: TextProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="small" weight="semibold" color="textSecondary" style={styles.label} {...labelProps} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  line: { flexGrow: 1, height: 1, backgroundColor: colors.divider },
  label: { flexShrink: 1, textAlign: "center" },
}));
