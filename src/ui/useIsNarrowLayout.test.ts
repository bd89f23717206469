import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

it.each([
  { width: 390, fontScale: 1, expected: false },
  { width: 320, fontScale: 1, expected: true },
  { width: 390, fontScale: 2, expected: true },
])("is $expected at width $width and font scale $fontScale", ({ width, fontScale, expected }) => {
  Dimensions.set({ window: { width, fontScale, height: 844, scale: 3 } });

  expect(renderHook(useIsNarrowLayout).result.current).toBe(expected);
});
