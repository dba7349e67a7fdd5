/**
 * sequencer.js
 * Plays a pattern of slices into audio.
 */

import { toFrames } from "../../model/frames.js";
import {
  barCount,
  patternDuration,
  STEPS,
  stepTime,
} from "../../model/pattern.js";
import { audioOf, mixInto, silence } from "../audio.js";
import { cutSlice } from "./slices.js";

/**
 * Exactly as long as the pattern, so it loops. As on a sampler, a slice stops
 * when it is played again, and different slices ring over each other.
 */
export function renderPattern(audio, slices, pattern) {
  const duration = patternDuration(pattern);
  const output = silence(audio.channels.length, toFrames(duration));
  const stops = slices.map(() => duration);
  for (let step = barCount(pattern) * STEPS - 1; step >= 0; step--) {
    const time = stepTime(pattern, step);
    for (const index of pattern.steps[step % STEPS]) {
      if (!slices[index]) continue;
      const { start } = slices[index];
      const end = Math.min(slices[index].end, start + stops[index] - time);
      mixInto(output, cutSlice(audio, { start, end }).channels, toFrames(time));
      stops[index] = time;
    }
  }
  return audioOf(output);
}
