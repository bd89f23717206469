import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Row } from "./Row";
import { radius, TRANSITION_DURATION_MS } from "./theme";
import { createThemedStyles } from "./useTheme";

type Props = ComponentProps<typeof Row> & { isOn: boolean; onChange: (isOn: boolean) => void };

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large touch target and one focus stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return <Row role="switch" aria-checked={isOn} trailing={track} onPress={() => onChange(!isOn)} {...rowProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 52, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: "white" },
}));
