/**
 * heardFrames.js
 * Where a remix effect has something to work on.
 */

import { blockLevels, soundingFrames } from "./trimSilence.js";

/** The frames `{from, to}` that hold the sound, or all if it is silent. */
export default function heardFrames(channels) {
  const total = channels[0].length;
  const { from = 0, to = total } = soundingFrames(blockLevels(channels)) ?? {};
  return { from, to: Math.min(to, total) };
}
