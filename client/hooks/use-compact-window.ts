import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 640;

/** Whether few lines of text fit the window, because the phone is small or its font scale is large. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
