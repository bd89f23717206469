import { requireNativeView } from "expo";
import type { ReactNode } from "react";
import { Platform, StyleSheet, type ViewProps } from "react-native";

type Props = { onPerformMagicTap: () => void; children: ReactNode };

// React Native 0.86 never calls `onMagicTap`, so modules/magic-tap provides this view.
const MagicTapView = Platform.OS === "ios" ? requireNativeView<Props & ViewProps>("MagicTap") : null;

/** Fills its parent and reports VoiceOver's two-finger double tap. */
export function MagicTapArea(props: Props): ReactNode {
  return MagicTapView ? <MagicTapView {...props} style={styles.area} /> : props.children;
}

const styles = StyleSheet.create({ area: { flex: 1 } });
