/**
 * viewStore.js
 * The stretch of the timeline that is on screen.
 */

import { create } from "zustand";

import { clamp } from "../../../core/clamp.js";
import { exportRange, MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { projectEnd } from "../../studio/model/project.js";
import { useEditor } from "./editorStore.js";

const MIN_SECONDS = 0.05;
const MIN_FITTED_SECONDS = 2;
// Room at each side of what is fitted, so that its edges can be taken hold of.
const LEAD = 0.03;
const TRAIL = 0.2;

/** The lanes show `seconds` from `start`, in `width` pixels from the page's `left`. */
export const useView = create(() => ({
  start: 0,
  seconds: 12,
  left: 0,
  width: 1,
}));

export const pixelsPerSecond = ({ width, seconds }) => width / seconds;

/** How far the timeline reaches: a little past the last clip, and its echo. */
export function timelineEnd(project) {
  const exported = exportRange(project)?.end ?? 0;
  const end = Math.max(MAX_EXPORT, projectEnd(project), exported);
  return end + Math.max(2, end * LEAD);
}

export function showStretch(start, wanted = useView.getState().seconds) {
  const end = timelineEnd(useEditor.getState().project);
  const seconds = clamp(wanted, MIN_SECONDS, end * (1 + TRAIL));
  const first = -seconds * LEAD;
  useView.setState({ seconds, start: clamp(start, first, end - seconds / 2) });
}

/** Zooms in by `factor`, keeping `time` where it is on screen. */
export function zoomAround(time, factor) {
  const { start, seconds } = useView.getState();
  const place = clamp((time - start) / seconds, 0, 1);
  showStretch(start, seconds / factor);
  showStretch(time - place * useView.getState().seconds);
}

export function fitTo({ start, end }, atLeast = MIN_FITTED_SECONDS) {
  const seconds = Math.max(atLeast, end - start) * (1 + LEAD + TRAIL);
  showStretch(start - seconds * LEAD, seconds);
}

export function fitExport() {
  const { project } = useEditor.getState();
  fitTo(exportRange(project) ?? { start: 0, end: MAX_EXPORT });
}

/** Scrolls only if `time` is out of view. */
export function reveal(time) {
  const { start, seconds } = useView.getState();
  if (time < start || time > start + seconds) showStretch(time - seconds * 0.1);
}

export function isInView({ start, end }) {
  const view = useView.getState();
  return start < view.start + view.seconds && end > view.start;
}

/** Scrolls as little as shows all of a stretch, or its start if it is too long. */
export function revealStretch({ start, end }) {
  const view = useView.getState();
  const room = view.seconds * LEAD;
  const earliest = end + room - view.seconds;
  showStretch(Math.min(start - room, Math.max(view.start, earliest)));
}

/** Scrolls back if much of the view lies empty after `end`. */
export function scrollBackTo(end) {
  const { start, seconds } = useView.getState();
  showStretch(Math.min(start, end - seconds / (1 + TRAIL)));
}
