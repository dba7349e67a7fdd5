/**
 * smoothing.js
 * Turns times and frequencies into the pace of a one-pole smoother, which each
 * frame moves that share of the way to its input.
 */

import { SAMPLE_RATE } from "../../model/frames.js";

/** Covers 63% of a step in `milliseconds`, when run every `frames` frames. */
export function paceForTime(milliseconds, frames = 1) {
  return 1 - Math.exp((-1000 * frames) / (milliseconds * SAMPLE_RATE));
}

export function paceForCutoff(frequency) {
  return 1 - Math.exp((-2 * Math.PI * frequency) / SAMPLE_RATE);
}
