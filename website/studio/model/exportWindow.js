/**
 * exportWindow.js
 * What becomes the sound: everything audible that is picked, which at first is
 * everything. The window is never stored, so it cannot be left behind by an edit.
 */

import { clamp } from "../../../core/clamp.js";
import { MAX_SOUND_MS } from "../../../core/limits.js";
import { patch, patchClips } from "./changes.js";
import { clampParams, slider } from "./params.js";
import {
  joined,
  lengthOf,
  overlap,
  pickedRange,
  pickIn,
  SLIVER,
  spanOf,
  WHOLE,
} from "./pickedPart.js";
import { clipEnd, heardRange, INSTANT } from "./timing.js";
import { audibleClips } from "./tracks.js";

export const MAX_EXPORT = MAX_SOUND_MS / 1000;
export const MIN_WINDOW = 0.05;

export const SOUND_FADES = [
  slider("fadeIn", "Fade in", [0, 0, MAX_EXPORT], "s", { step: 0.01 }),
  slider("fadeOut", "Fade out", [0, 0, MAX_EXPORT], "s", { step: 0.01 }),
];

const ranges = new WeakMap();

/** The clips on audible tracks that are heard between two times. */
export function clipsHeard(project, { start, end }) {
  return audibleClips(project).filter(
    (clip) => clip.start < end && heardRange(clip).end > start,
  );
}

export const hasPicked = (project) => audibleClips(project).some(pickedRange);

/** For each added sound, the newest first: its picked pieces, with their echo and `dry`. */
function pickedSounds(project) {
  const rangeOf = hasPicked(project) ? pickedRange : heardRange;
  const sounds = new Map();
  for (const clip of audibleClips(project)) {
    const range = rangeOf(clip);
    if (!range) continue;
    if (!sounds.has(clip.added)) sounds.set(clip.added, { heard: [], dry: [] });
    const { heard, dry } = sounds.get(clip.added);
    heard.push(range);
    dry.push({ ...range, end: clamp(clipEnd(clip), range.start, range.end) });
  }
  return [...sounds].sort(([a], [b]) => b - a).map(([, sound]) => sound);
}

/** The first 10 s of `span` that hold the most of each of `wanted` in turn. */
function bestWindow(span, wanted) {
  let [first, last] = [span.start, span.end - MAX_EXPORT];
  for (const range of wanted) {
    const reach = { start: first, end: last + MAX_EXPORT };
    if (lengthOf(overlap(range, reach)) < INSTANT) continue;
    [first, last] = [range.start, range.end - MAX_EXPORT]
      .sort((a, b) => a - b)
      .map((start) => clamp(start, first, last));
  }
  return { start: first, end: first + MAX_EXPORT };
}

function findExport(project) {
  const sounds = pickedSounds(project);
  const heard = sounds.map((sound) => spanOf(sound.heard));
  const span = spanOf(heard);
  if (lengthOf(span) <= MAX_EXPORT) return span;
  // A sound in pieces far apart is held by its first, and not by a gap.
  const dry = sounds.flatMap((sound) => [
    spanOf(sound.dry),
    joined(sound.dry)[0],
  ]);
  const window = bestWindow(span, [...dry, ...heard]);
  const parts = audibleClips(project).map((clip) =>
    overlap(heardRange(clip), window),
  );
  return spanOf(parts.filter((part) => lengthOf(part) > INSTANT));
}

/**
 * The `{start, end}` that is exported, or null if nothing is audible. Where
 * more than 10 s is picked, the newest sounds come first.
 */
export function exportRange(project) {
  if (!ranges.has(project)) ranges.set(project, findExport(project));
  return ranges.get(project);
}

/** The stretches in which something is audible, in order. */
export const audibleStretches = (project) =>
  joined(audibleClips(project).map(heardRange));

/** How many audible seconds are not exported. */
export function leftOut(project) {
  const range = exportRange(project);
  const seconds = audibleStretches(project).reduce(
    (total, stretch) =>
      total + lengthOf(stretch) - lengthOf(overlap(stretch, range)),
    0,
  );
  return seconds > 5 * SLIVER ? seconds : 0;
}

export const pickAll = (project) =>
  patchClips(project, () => ({ picked: WHOLE }));

/** Picks the first 10 s of a range, unless nothing is audible there. */
export function pickPart(project, { start, end }) {
  const length = clamp(end - start, MIN_WINDOW, MAX_EXPORT);
  const range = { start, end: start + length };
  const picked = patchClips(project, (clip) => ({
    picked: pickIn(clip, range),
  }));
  return hasPicked(picked) ? picked : project;
}

/** Picks as long a part from `start`, or from as near as the audible work reaches. */
export function moveWindow(project, start) {
  const work = spanOf(audibleStretches(project));
  if (!work) return project;
  const length = lengthOf(exportRange(project));
  const from = clamp(start, work.start, work.end - length);
  return pickPart(project, { start: from, end: from + length });
}

/** Moves the export's `start` or `end` as far as it may go. */
export function resizeWindow(project, { start, end }) {
  const range = exportRange(project);
  if (!range) return project;
  return pickPart(project, {
    start:
      start === undefined
        ? range.start
        : clamp(start, range.end - MAX_EXPORT, range.end - MIN_WINDOW),
    end: end ?? range.end,
  });
}

/** Fades the whole sound, at whatever its ends are. */
export function fadeSound(project, fades) {
  return patch(project, {
    fades: clampParams(SOUND_FADES, fades, project.fades),
  });
}

/** What a remix is made from: the clip's picked part, and at most 10 s of it. */
export function remixRange(project, clip) {
  const range = pickedRange(clip) ?? heardRange(clip);
  if (lengthOf(range) <= MAX_EXPORT) return range;
  const first = { start: range.start, end: range.start + MAX_EXPORT };
  return overlap(range, exportRange(project) ?? first) ?? first;
}
