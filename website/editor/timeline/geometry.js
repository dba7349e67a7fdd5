/**
 * geometry.js
 * Between times and tracks, and places on screen.
 */

import { clamp } from "../../../core/clamp.js";
import { pixelsPerSecond, useView } from "../store/viewStore.js";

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

export function timeAt(clientX) {
  const view = useView.getState();
  return view.start + (clientX - view.left) / pixelsPerSecond(view);
}

/** The number of the track nearest to a height on the page. */
export function rowAt(clientY) {
  const lanes = document.querySelectorAll("[data-lane]");
  const { top, height } = lanes[0].getBoundingClientRect();
  return clamp(Math.floor((clientY - top) / height), 0, lanes.length - 1);
}
