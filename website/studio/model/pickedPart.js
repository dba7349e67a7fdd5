/**
 * pickedPart.js
 * Each clip carries the part of it that is `picked` for the export: `{from, to}`
 * in seconds into the clip, or null for none. An end that is left open is the
 * clip's own, with its echo, so a new clip has `{}`. Riding on the clip, a pick
 * stays on its material wherever that goes.
 */

import { clipDuration, heardRange, INSTANT } from "./timing.js";

export const WHOLE = {};
// A range that only grazes a clip does not hold it.
export const SLIVER = 0.001;

const pickOf = (from, to) => ({
  ...(from !== undefined && { from }),
  ...(to !== undefined && { to }),
});

export const lengthOf = (range) => (range ? range.end - range.start : 0);

/** What two ranges share, or null. */
export function overlap(a, b) {
  const [start, end] = [Math.max(a.start, b.start), Math.min(a.end, b.end)];
  return end > start ? { start, end } : null;
}

/** From the first start to the last end, or null for no ranges. */
export function spanOf(ranges) {
  if (ranges.length === 0) return null;
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}

/** The unbroken stretches that ranges make, in order. */
export function joined(ranges) {
  const stretches = [];
  for (const { start, end } of ranges.toSorted((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (start < last?.end + INSTANT) last.end = Math.max(last.end, end);
    else stretches.push({ start, end });
  }
  return stretches;
}

/** Where the clip's picked part is on the timeline, or null. */
export function pickedRange(clip) {
  if (!clip.picked) return null;
  const { from = -Infinity, to = Infinity } = clip.picked;
  const range = { start: clip.start + from, end: clip.start + to };
  return overlap(heardRange(clip), range);
}

/** The pick that holds what the clip plays in `range`. */
export function pickIn(clip, range) {
  const heard = heardRange(clip);
  const least = Math.min(SLIVER, lengthOf(heard) / 2);
  if (lengthOf(overlap(heard, range)) < least) return null;
  return pickOf(
    range.start > heard.start + INSTANT ? range.start - clip.start : undefined,
    range.end < heard.end - INSTANT ? range.end - clip.start : undefined,
  );
}

/** The same pick, once `move` has been applied to every time in its clip. */
export function movedPick(picked, move) {
  const moved = (time) => (time === undefined ? time : move(time));
  return picked && pickOf(moved(picked.from), moved(picked.to));
}

/** The same pick, once the clip is turned round. A loop's stays where it is. */
export function reversedPick(clip) {
  if (!clip.picked || clip.loop) return clip.picked;
  const duration = clipDuration(clip);
  const { from, to } = movedPick(clip.picked, (time) => duration - time);
  return pickOf(to, from);
}
