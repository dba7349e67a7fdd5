/**
 * limiter.js
 * A look-ahead limiter, with which a knock can be as loud as a horn.
 */

import { applyGains, levelsOf } from "../studio/engine/audio.js";
import { paceForTime } from "../studio/engine/dsp/smoothing.js";

const [ATTACK, RELEASE] = [paceForTime(1.5), paceForTime(15)];

/** Turns down, in place, just enough that no sample passes `ceiling`. */
export function limit(channels, ceiling) {
  const gains = levelsOf(channels).map((level) => Math.min(1, ceiling / level));
  for (let i = 1; i < gains.length; i++) {
    gains[i] = Math.min(gains[i], gains[i - 1] + (1 - gains[i - 1]) * RELEASE);
  }
  for (let i = gains.length - 2; i >= 0; i--) {
    gains[i] = Math.min(gains[i], gains[i + 1] + (1 - gains[i + 1]) * ATTACK);
  }
  return applyGains(channels, gains);
}
