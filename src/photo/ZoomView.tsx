import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { Point } from "./geometry";
import { getContentOffset, INITIAL_ZOOM, panZoom, scaleZoom, type ZoomLayout } from "./zoom";

/** Children are laid out this many times larger than `layout.content`, so that they stay sharp when magnified. */
export const OVERSAMPLING_FACTOR = 2;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DELAY_MS = 200;

type Props = { layout: ZoomLayout; onTap: (contentOffset: Point, zoomScale: number) => void; children: ReactNode };

/** Pinch, drag and double tap apply one transform to all children, which therefore stay aligned. */
export function ZoomView({ layout, onTap, children }: Props): ReactNode {
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onStart((event) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleZoom(zoom.get(), scale, event, layout)));
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart((event) => onTap(getContentOffset(zoom.get(), event, layout), zoom.get().scale));

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / OVERSAMPLING_FACTOR }] };
  });
  const { width, height } = layout.content;

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[{ width: width * OVERSAMPLING_FACTOR, height: height * OVERSAMPLING_FACTOR }, zoomStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
