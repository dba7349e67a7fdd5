/**
 * slices.js
 * Cuts a sound into slices, each `{start, end}` in seconds.
 */

import { SAMPLE_RATE, toFrames } from "../../model/frames.js";
import { audioOf, copyFrames, durationOf, softenEdges } from "../audio.js";
import { blockLevels, soundingFrames } from "../effects/trimSilence.js";
import { findOnsets } from "./onsets.js";

const MIN_SLICE = toFrames(0.04);
// Short, because a slice begins just before an attack.
const EASE_IN = toFrames(0.001);

function slicesFrom(starts, end) {
  return starts.map((start, index) => ({
    start,
    end: starts[index + 1] ?? end,
  }));
}

export function sliceEvenly(audio, count) {
  const duration = durationOf(audio);
  const starts = Array.from(
    { length: count },
    (_, i) => (i * duration) / count,
  );
  return slicesFrom(starts, duration);
}

/** At least one slice and at most `max`. Silence at the start is left out. */
export function sliceAtOnsets(audio, { sensitivity = 50, max = 16 } = {}) {
  const { channels } = audio;
  const onsets = findOnsets(channels, { sensitivity, max }).filter(
    (frame, index, all) =>
      frame < channels[0].length - MIN_SLICE &&
      !(frame - all[index - 1] < MIN_SLICE),
  );
  const first = soundingFrames(blockLevels(channels))?.from ?? 0;
  const starts = onsets[0] - first < MIN_SLICE ? onsets : [first, ...onsets];
  return slicesFrom(
    starts.slice(0, max).map((frame) => frame / SAMPLE_RATE),
    durationOf(audio),
  );
}

/** One slice as a sound of its own, free of clicks. */
export function cutSlice(audio, { start, end }) {
  return audioOf(
    softenEdges(
      copyFrames(audio.channels, toFrames(start), toFrames(end)),
      EASE_IN,
    ),
  );
}
