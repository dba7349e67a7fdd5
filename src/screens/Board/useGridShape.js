/**
 * useGridShape.js
 * How many buttons go across, and how tall they are. A phone has three across,
 * and a wide screen the largest buttons with which the whole board is in view.
 */

import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clamp } from "../../../core/clamp";
import layout from "../../constants/layout";

const { gap, margin, pageWidth, tableWidth } = layout;
const PHONE = { width: 90, height: 116 };
const SMALLEST = { width: 92, height: 84 };
const LARGEST = { width: 220, height: 190 };
// The header, the line of tools and the dock, with the margins between them.
const ROUND_THE_GRID = 56 + 64 + 73 + margin;

const across = (room, width) =>
  Math.max(1, Math.floor((room + gap) / (width + gap)));
const share = (room, count) => (room + gap) / count - gap;

function fitAll(count, room, scale) {
  const most = across(room.width, SMALLEST.width * scale);
  const fewest = Math.ceil((room.width + gap) / (LARGEST.width + gap));
  for (let columns = Math.min(most, fewest); ; columns++) {
    const width = share(room.width, columns);
    const height = share(room.height, Math.ceil(count / columns));
    if (height >= 0.75 * width || columns === most) {
      const tallest = Math.min(width, LARGEST.height);
      return {
        columns,
        height: Math.floor(clamp(height, SMALLEST.height, tallest)),
      };
    }
  }
}

/** Gives `{width, columns, height, isWide}`, `width` being the whole grid's. */
export default function useGridShape(count) {
  const screen = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const scale = Math.max(1, screen.fontScale * 0.75);
  const width = Math.min(screen.width - left - right, tableWidth) - 2 * margin;
  const isWide = width / scale > pageWidth + 160;
  if (width <= pageWidth) {
    const columns = across(width, (width > 400 ? 115 : PHONE.width) * scale);
    return { width, columns, height: PHONE.height, isWide };
  }
  const height = screen.height - top - bottom - ROUND_THE_GRID;
  return { width, isWide, ...fitAll(count, { width, height }, scale) };
}
