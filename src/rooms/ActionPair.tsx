import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { useIsNarrowLayout } from "../ui/useIsNarrowLayout";

type Props = { primary: ComponentProps<typeof Button>; secondary: ComponentProps<typeof Button> };

/** An action bar of two buttons, side by side where they fit. */
export function ActionPair({ primary, secondary }: Props): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  const buttonStyle = !isNarrowLayout && styles.halfWidth;

  return (
    <ActionBar style={isNarrowLayout && styles.stacked}>
      <Button iconWeight="bold" style={buttonStyle} {...primary} />
      <Button iconWeight="bold" tone="neutral" style={buttonStyle} {...secondary} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column", alignItems: "stretch" },
  halfWidth: { flex: 1 },
});
