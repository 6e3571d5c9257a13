import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Whether the system text size is so large that decoration should give way to text. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
