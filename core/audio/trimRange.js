/**
 * trimRange.js
 * The rules of trimming. A range is `{startMs, endMs}` within a source of
 * `durationMs`; a view is the range that the waveform shows.
 */

import { clamp } from "../clamp.js";
import { MAX_SOUND_MS, MAX_DECODED_SOUND_MS } from "../limits.js";

// Times are shown in tenths of a second, so they move in tenths too.
export const TRIM_STEP_MS = 100;
export const MIN_CLIP_MS = 2 * TRIM_STEP_MS;
// A longer source is shown one part at a time, with room to drag on each side.
const WHOLE_VIEW_MS = 20_000;
const ZOOMED_VIEW_MS = 16_000;
const VIEW_MARGIN_MS = 1000;

const snap = (ms) => Math.round(ms / TRIM_STEP_MS) * TRIM_STEP_MS;

export const lengthOf = ({ startMs, endMs }) => endMs - startMs;

export const wholeRange = (durationMs) => ({ startMs: 0, endMs: durationMs });

/** A 10 s file with its encoder's padding is not too long. */
export const isTooLong = (range) => lengthOf(range) > MAX_DECODED_SOUND_MS;

export const fitToLimit = ({ startMs, endMs }) => ({
  startMs,
  endMs: Math.min(endMs, startMs + MAX_SOUND_MS),
});

// Once a range fits, no handle can stretch it past the limit again.
const longestFrom = (range) =>
  isTooLong(range) ? Infinity : Math.max(MAX_SOUND_MS, lengthOf(range));

export function moveStart(range, ms) {
  const { endMs } = range;
  const earliest = endMs - longestFrom(range);
  const startMs = Math.max(0, clamp(snap(ms), earliest, endMs - MIN_CLIP_MS));
  return { startMs, endMs };
}

export function moveEnd(range, ms, durationMs) {
  const { startMs } = range;
  const wanted = ms >= durationMs ? durationMs : snap(ms);
  const latest = startMs + longestFrom(range);
  const endMs = clamp(wanted, startMs + MIN_CLIP_MS, latest);
  return { startMs, endMs: Math.min(endMs, durationMs) };
}

/** Moves the whole range so that it starts at `ms`. */
export function slideTo(range, ms, durationMs) {
  const latest = durationMs - lengthOf(range);
  const startMs = ms >= latest ? latest : clamp(snap(ms), 0, latest);
  return { startMs, endMs: startMs + lengthOf(range) };
}

/** The view for `range`. The `previous` one stays while the range is well inside it. */
export function viewOf(range, durationMs, previous) {
  if (durationMs <= WHOLE_VIEW_MS || isTooLong(range)) {
    return wholeRange(durationMs);
  }
  const stillFits =
    previous &&
    lengthOf(previous) === ZOOMED_VIEW_MS &&
    previous.startMs + VIEW_MARGIN_MS <= range.startMs &&
    previous.endMs - VIEW_MARGIN_MS >= range.endMs;
  if (stillFits) return previous;
  const start = (range.startMs + range.endMs - ZOOMED_VIEW_MS) / 2;
  return slideTo(wholeRange(ZOOMED_VIEW_MS), start, durationMs);
}

/** How far one key press moves a handle: a second where a tenth would not show. */
export const stepFor = (view) =>
  lengthOf(view) > 60_000 ? 10 * TRIM_STEP_MS : TRIM_STEP_MS;

/** "3.2 s", "4:05.0" or "1:02:03.4". */
export function formatTime(ms) {
  const tenths = Math.round(ms / 100);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  const minutes = Math.floor(tenths / 600);
  if (minutes === 0) return `${seconds} s`;
  const hours = Math.floor(minutes / 60);
  const lead = hours
    ? `${hours}:${String(minutes % 60).padStart(2, "0")}`
    : minutes;
  return `${lead}:${seconds.padStart(4, "0")}`;
}

export const formatRange = ({ startMs, endMs }) =>
  `${formatTime(startMs)} to ${formatTime(endMs)}`;
