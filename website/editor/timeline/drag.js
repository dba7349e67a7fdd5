/**
 * drag.js
 * Follows one pointer from press to release, and tells a tap from a drag.
 * A drag is one step of undo. Escape, or a second finger, takes it back.
 */

import { create } from "zustand";

import { snapMove, snapTargets } from "../../studio/model/snapping.js";
import { cancelGesture, endGesture, useEditor } from "../store/editorStore.js";
import { pixelsPerSecond, showStretch, useView } from "../store/viewStore.js";
import { timeAt } from "./geometry.js";
import { tickSeconds } from "./ticks.js";

const SLOP = { mouse: 3, pen: 5, touch: 8 };
const SNAP_PIXELS = 7;
// Holding a drag this near the lanes' edge scrolls them.
const EDGE_PIXELS = 12;
const MAX_SCROLL_PIXELS = 16;

/** `time` is where a drag has snapped to, for the guide line. */
export const useSnapGuide = create(() => ({ time: null }));

/** Gives `snap(edges, seconds, event)`, which adjusts a move. Alt lets go of it. */
export function snapper(options) {
  const { project, playhead, snapping } = useEditor.getState();
  const targets = snapTargets(project, { playhead, ...options });
  return (edges, seconds, event) => {
    const scale = pixelsPerSecond(useView.getState());
    const snapped =
      snapping && !event.altKey
        ? snapMove(
            edges,
            seconds,
            targets,
            SNAP_PIXELS / scale,
            tickSeconds(scale).major,
          )
        : { seconds, target: null };
    useSnapGuide.setState({ time: snapped.target });
    return snapped.seconds;
  };
}

function scrollNearEdge(clientX) {
  const view = useView.getState();
  const before = clientX - view.left - EDGE_PIXELS;
  const after = clientX - view.left - view.width + EDGE_PIXELS;
  const pixels =
    Math.max(-MAX_SCROLL_PIXELS, Math.min(before, 0)) +
    Math.min(MAX_SCROLL_PIXELS, Math.max(after, 0));
  if (pixels) showStretch(view.start + pixels / 2 / pixelsPerSecond(view));
  return useView.getState().start !== view.start;
}

/** `onMove({seconds, dx, event})` gets the distance from the press. */
export function startDrag(press, { onMove, onTap, onEnd, scrolls = true }) {
  if (press.button !== 0 || !press.isPrimary) return;
  press.stopPropagation();
  const listening = new AbortController();
  const on = (type, handle) =>
    addEventListener(type, handle, { signal: listening.signal, capture: true });
  const pressedAt = timeAt(press.clientX);
  let latest = null;
  let frame;

  function report() {
    const dx = latest.clientX - press.clientX;
    onMove({
      seconds: timeAt(latest.clientX) - pressedAt,
      dx,
      event: latest,
    });
  }

  function keepScrolling() {
    if (scrollNearEdge(latest.clientX)) report();
    frame = requestAnimationFrame(keepScrolling);
  }

  function finish(closeGesture) {
    listening.abort();
    cancelAnimationFrame(frame);
    useSnapGuide.setState({ time: null });
    closeGesture();
  }

  endGesture();
  on("pointermove", (event) => {
    if (event.pointerId !== press.pointerId) return;
    const distance = Math.hypot(
      event.clientX - press.clientX,
      event.clientY - press.clientY,
    );
    if (!latest && distance < (SLOP[press.pointerType] ?? SLOP.mouse)) return;
    if (!latest && scrolls) frame = requestAnimationFrame(keepScrolling);
    latest = event;
    report();
  });
  on("pointerup", (event) => {
    if (latest) onEnd?.();
    else onTap?.(event);
    finish(endGesture);
  });
  on("pointercancel", () => finish(cancelGesture));
  on("pointerdown", () => finish(cancelGesture));
  on("keydown", (event) => {
    if (event.key !== "Escape") return;
    event.preventDefault();
    finish(cancelGesture);
  });
}
