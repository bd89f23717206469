import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";
import { type ColorName, radius, TRANSITION_DURATION_MS } from "./theme";
import { useColors } from "./useTheme";

type Props = {
  /** The input level, from 0 to 1. */
  level: SharedValue<number>;
  color: ColorName;
  height: number;
  barWidth?: number;
};

/** Each bar's share of the full height at the loudest level. */
const BAR_PEAKS = [0.16, 0.34, 0.6, 0.4, 0.82, 1, 0.62, 0.86, 0.46, 0.7, 0.3, 0.5, 0.2];

export function Waveform({ level, color, height, barWidth = 6 }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.waveform, { height, gap: barWidth * 0.85 }]}>
      {BAR_PEAKS.map((peak) => (
        <WaveformBar key={peak} level={level} color={color} height={height * peak} barWidth={barWidth} />
      ))}
    </View>
  );
}

function WaveformBar({ level, color, height, barWidth }: Required<Props>): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const heightStyle = useAnimatedStyle(() => {
    const barHeight = isMotionReduced ? height : height * level.get();
    return { height: withTiming(Math.max(barWidth, barHeight), { duration: TRANSITION_DURATION_MS }) };
  });

  return <Animated.View style={[styles.bar, { width: barWidth, backgroundColor: colors[color] }, heightStyle]} />;
}

const styles = StyleSheet.create({
  waveform: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  bar: { borderRadius: radius.full },
});
