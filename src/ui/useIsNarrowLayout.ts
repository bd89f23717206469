import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 340;

/** Whether a small screen or large text leaves room for only one column. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
