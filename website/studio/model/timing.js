/**
 * timing.js
 * How a clip's time on the timeline relates to time in its source.
 */

import { EFFECTS } from "./effects.js";

export const MIN_CLIP = 0.01;
// Six hours: far past any source, and a bound for what a file may claim.
export const MAX_TIME = 6 * 60 * 60;
// Times closer than this, a fraction of a frame, are the same moment.
export const INSTANT = 1e-6;

/** How long the clip's part of its source takes to play once. */
export function passDuration(clip) {
  return clip.length / clip.speed;
}

export function clipDuration(clip) {
  return clip.loop ? clip.loop.duration : passDuration(clip);
}

export function clipEnd(clip) {
  return clip.start + clipDuration(clip);
}

/** How long echo and reverb ring on after the clip's end. */
export function clipTail(clip) {
  return EFFECTS.reduce((total, { id, tail }) => {
    const values = clip.effects[id];
    return values && tail ? total + tail(values) : total;
  }, 0);
}

/** When a clip is heard, with its echo and reverb. */
export function heardRange(clip) {
  return { start: clip.start, end: clipEnd(clip) + clipTail(clip) };
}

/** The moment of the source that plays `time` seconds into the clip. */
export function sourceTimeAt(clip, time) {
  const inPass = clip.loop
    ? (clip.loop.skip + time) % passDuration(clip)
    : time;
  const played = inPass * clip.speed;
  return clip.offset + (clip.reverse ? clip.length - played : played);
}
