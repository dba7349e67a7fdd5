/**
 * geometry.js
 * Where a stretch of time lies on screen.
 */

import { clamp } from "../model/params.js";
import { pixelsPerSecond } from "../store/viewStore.js";

// What reaches out of view is cut off this far out, so no box is ever huge.
const OVERHANG = 40;

export const xOf = (view, time) => (time - view.start) * pixelsPerSecond(view);

/**
 * `left` and `width` in pixels, `style` with both, and `skipped`: how many of
 * its seconds are cut off on the left.
 */
export function boxOf(view, start, end) {
  const [left, right] = [start, end].map((time) =>
    clamp(xOf(view, time), -OVERHANG, view.width + OVERHANG),
  );
  return {
    left,
    width: right - left,
    skipped: Math.max(0, (left - xOf(view, start)) / pixelsPerSecond(view)),
    style: { "--left": `${left}px`, "--width": `${right - left}px` },
  };
}
