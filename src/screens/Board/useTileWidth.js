/**
 * useTileWidth.js
 * The least width of a sound button: three across on a phone, fewer with large text.
 */

import { useWindowDimensions } from "react-native";

import layout from "../../constants/layout";

export default function useTileWidth() {
  const { width, fontScale } = useWindowDimensions();
  const base = width > layout.pageWidth ? 140 : 100;
  return Math.min(
    base * Math.max(1, fontScale * 0.75),
    width - 2 * layout.margin,
  );
}
