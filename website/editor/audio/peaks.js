/**
 * peaks.js
 * The outline of a sound: its lowest and highest sample in each short stretch,
 * at several scales, so that drawing costs the same at any zoom.
 */

import { clamp } from "../../../core/clamp.js";

const SCALE_STEP = 16;
const SCALES = 3;
const FULL = 32767;
// A longer sound gets a coarser outline, down to a point every 3 ms.
const WANTED_BUCKETS = 2 ** 17;
const [FINEST, COARSEST] = [8, 128];
const MAX_JUDGED = 1024;
const MAX_MAGNIFICATION = 100;

export function createPeaks(frameCount, sampleRate) {
  let size = FINEST;
  while (size < COARSEST && frameCount / size > WANTED_BUCKETS) size *= 2;
  const scales = Array.from({ length: SCALES }, (_, number) => {
    const frames = size * SCALE_STEP ** number;
    return {
      frames,
      pairs: new Int16Array(2 * Math.ceil(frameCount / frames)),
    };
  });
  return { sampleRate, scales };
}

function widen(pairs, samples, frames) {
  for (let start = 0, at = 0; start < samples.length; start += frames) {
    const end = Math.min(start + frames, samples.length);
    let low = 0;
    let high = 0;
    for (let frame = start; frame < end; frame++) {
      const sample = samples[frame];
      if (sample < low) low = sample;
      if (sample > high) high = sample;
    }
    pairs[at] = Math.min(pairs[at], Math.max(low, -1) * FULL);
    pairs[at + 1] = Math.max(pairs[at + 1], Math.min(high, 1) * FULL);
    at += 2;
  }
}

/** The lowest and highest sample of every `frames` frames, in turn. */
export function outlineOf(channels, frames) {
  const pairs = new Int16Array(2 * Math.ceil(channels[0].length / frames));
  for (const samples of channels) widen(pairs, samples, frames);
  return pairs;
}

function fillCoarser(finer, { pairs }, firstFrame, frameCount) {
  const first = firstFrame / finer.frames;
  const end = Math.min(
    first + frameCount / finer.frames,
    finer.pairs.length / 2,
  );
  for (let bucket = first; bucket < end; bucket++) {
    const at = 2 * Math.floor(bucket / SCALE_STEP);
    pairs[at] = Math.min(pairs[at], finer.pairs[2 * bucket]);
    pairs[at + 1] = Math.max(pairs[at + 1], finer.pairs[2 * bucket + 1]);
  }
}

/** Adds a chunk's finest outline. It must start at a multiple of the chunk size. */
export function addOutline({ scales }, outline, firstFrame) {
  const [{ frames, pairs }] = scales;
  const at = (2 * firstFrame) / frames;
  pairs.set(outline.subarray(0, pairs.length - at), at);
  const frameCount = (outline.length / 2) * frames;
  for (let number = 1; number < SCALES; number++)
    fillCoarser(scales[number - 1], scales[number], firstFrame, frameCount);
}

export function peaksOf({ sampleRate, channels }) {
  const peaks = createPeaks(channels[0].length, sampleRate);
  addOutline(peaks, outlineOf(channels, peaks.scales[0].frames), 0);
  return peaks;
}

/** `[lowest, highest]` between two times, given in either order. */
export function extremesBetween({ sampleRate, scales }, timeA, timeB) {
  const from = Math.min(timeA, timeB) * sampleRate;
  const to = Math.max(timeA, timeB) * sampleRate;
  const { frames, pairs } =
    scales.findLast((scale) => scale.frames * 2 <= to - from) ?? scales[0];
  const first = Math.max(0, Math.floor(from / frames));
  const end = Math.min(
    Math.max(first + 1, Math.round(to / frames)),
    pairs.length / 2,
  );
  let low = 0;
  let high = 0;
  for (let bucket = first; bucket < end; bucket++) {
    low = Math.min(low, pairs[2 * bucket]);
    high = Math.max(high, pairs[2 * bucket + 1]);
  }
  return [low / FULL, high / FULL];
}

/** How much larger a source is drawn, so that all but its clicks fill half the height. */
export function magnification({ scales }) {
  const { pairs } =
    scales.find((scale) => scale.pairs.length <= 2 * MAX_JUDGED) ??
    scales.at(-1);
  const levels = pairs.map(Math.abs).filter(Boolean).sort();
  const usual = levels[Math.floor(0.95 * levels.length)] ?? FULL;
  return clamp(FULL / 2 / usual, 1, MAX_MAGNIFICATION);
}
