import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "./Text";
import { FLOATING_SHADOW, radius, spacing, TRANSITION_DURATION_MS } from "./theme";
import { useToast } from "./toast";
import { createThemedStyles } from "./useTheme";

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToast((toast) => toast.message);
  if (!message) return null;

  return (
    <View style={[styles.host, { top: insets.top + spacing.md }]}>
      <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.toast}>
        <Text weight="semibold" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { textAlign: "center" },
}));
