import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "../ui/useTheme";

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : "slide_from_right",
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
