/**
 * useScrollAndZoom.js
 * Scrolls the timeline with the wheel, and zooms it with Ctrl and the wheel or
 * with two fingers.
 */

import { useEffect } from "react";

import {
  pixelsPerSecond,
  showStretch,
  useView,
  zoomAround,
} from "../store/viewStore.js";
import { timeAt } from "./geometry.js";

const LINE_PIXELS = 16;
const MAX_ZOOM_DELTA = 40;

function scrollBy(pixels) {
  const view = useView.getState();
  showStretch(view.start + pixels / pixelsPerSecond(view));
}

function onWheel(event) {
  const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_PIXELS;
  const [x, y] = [event.deltaX * unit, event.deltaY * unit];
  if (event.ctrlKey || event.metaKey) {
    const delta = Math.sign(y) * Math.min(Math.abs(y), MAX_ZOOM_DELTA);
    zoomAround(timeAt(event.clientX), Math.exp(-delta / 100));
  } else if (event.shiftKey || Math.abs(x) > Math.abs(y)) scrollBy(x || y);
  else return;
  event.preventDefault();
}

function spanOf([first, second]) {
  return {
    middle: (first.clientX + second.clientX) / 2,
    gap:
      Math.hypot(
        first.clientX - second.clientX,
        first.clientY - second.clientY,
      ) || 1,
  };
}

/** Chrome takes a quick drag for a fling even here, and drops the next tap as the one that stops it. */
function preventFling(event) {
  const takesDrags = (node) =>
    node instanceof Element && getComputedStyle(node).touchAction === "none";
  if (event.cancelable && event.composedPath().some(takesDrags))
    event.preventDefault();
}

export default function useScrollAndZoom(ref) {
  useEffect(() => {
    const listening = new AbortController();
    const on = (type, handle) =>
      ref.current.addEventListener(type, handle, {
        signal: listening.signal,
        passive: false,
      });
    let last = null;
    on("wheel", onWheel);
    on("touchmove", preventFling);
    on(
      "touchstart",
      ({ touches }) => (last = touches.length === 2 ? spanOf(touches) : null),
    );
    on("touchmove", (event) => {
      if (!last || event.touches.length !== 2) return;
      if (event.cancelable) event.preventDefault();
      const now = spanOf(event.touches);
      zoomAround(timeAt(last.middle), now.gap / last.gap);
      scrollBy(last.middle - now.middle);
      last = now;
    });
    return () => listening.abort();
  }, [ref]);
}
