/**
 * exportWindow.js
 * The stretch of the timeline, at most 10 s, that becomes the sound. It may
 * have a `fadeIn` and a `fadeOut`, heard where it cuts into a clip.
 */

import { clamp } from "../../../core/clamp.js";
import { MAX_SOUND_MS } from "../../../core/limits.js";
import { patch } from "./changes.js";
import { clampParam } from "./params.js";
import { clipEnd, clipTail, MAX_TIME } from "./timing.js";
import { audibleTracks } from "./tracks.js";

export const MAX_EXPORT = MAX_SOUND_MS / 1000;
export const MIN_WINDOW = 0.05;
// A clip that only grazes the window's edge is not in it.
const SLIVER = 0.001;

const FADE = { min: 0, max: MAX_EXPORT };

function setWindow(project, start, length, more) {
  const { spill, ...kept } = project.window;
  const window = {
    ...kept,
    start: clamp(start, 0, MAX_TIME),
    length: clamp(length, MIN_WINDOW, MAX_EXPORT),
    ...more,
  };
  return patch(project, { window });
}

/**
 * Puts the window on material of any length. What does not fit is noted as
 * `spill`, so that a slow voice followed by a faster one loses none of it.
 */
export function stretchWindow(project, start, length) {
  const spill = Math.min(MAX_TIME, length - MAX_EXPORT);
  return setWindow(project, start, length, spill > SLIVER && { spill });
}

/** A window of full length, without fades. */
export function resetWindow(project, start = 0) {
  const window = { start: clamp(start, 0, MAX_TIME), length: MAX_EXPORT };
  return patch(project, { window });
}

export function fadeWindow(project, { fadeIn, fadeOut }) {
  const allowed = (value) => value && clampParam(FADE, value, 0);
  const fades = { fadeIn: allowed(fadeIn), fadeOut: allowed(fadeOut) };
  return patch(project, { window: patch(project.window, fades) });
}

export function moveWindow(project, start) {
  return setWindow(project, start, project.window.length);
}

/** Moves one edge as far as it may go, or both edges to a range. */
export function resizeWindow(project, { start, end }) {
  const { window } = project;
  if (end !== undefined) {
    const from = Math.max(0, start ?? window.start);
    return setWindow(project, from, end - from);
  }
  const fixed = window.start + window.length;
  const from = clamp(
    start,
    Math.max(0, fixed - MAX_EXPORT),
    fixed - MIN_WINDOW,
  );
  return from === window.start
    ? project
    : setWindow(project, from, fixed - from);
}

/** When a clip is heard, with its echo and reverb. */
export function heardRange(clip) {
  return { start: clip.start, end: clipEnd(clip) + clipTail(clip) };
}

/** The clips on audible tracks that are heard between two times. */
export function clipsHeard(project, { start, end }) {
  const audible = new Set(audibleTracks(project).map((track) => track.id));
  return project.clips.filter(
    (clip) =>
      audible.has(clip.trackId) &&
      clip.start < end &&
      heardRange(clip).end > start,
  );
}

/** The window less the empty time at its ends, or null if all is empty. */
export function exportRange(project) {
  const { start, length } = project.window;
  const end = start + length;
  const inside = { start: start + SLIVER, end: end - SLIVER };
  const ranges = clipsHeard(project, inside).map(heardRange);
  if (ranges.length === 0) return null;
  return {
    start: Math.max(start, Math.min(...ranges.map((range) => range.start))),
    end: Math.min(end, Math.max(...ranges.map((range) => range.end))),
  };
}
