/**
 * gate.js
 * Noise gate: shuts while the sound stays under the threshold.
 */

import { toFrames } from "../../model/frames.js";
import { applyGains, levelsOf, toGain } from "../audio.js";
import { NEVER_ZERO } from "../dsp/biquad.js";
import { paceForTime } from "../dsp/smoothing.js";

// It opens this early, so that a word keeps its first consonant.
const LOOK_AHEAD = toFrames(0.008);
// Longer than a period of any voice, so that it does not chatter.
const HOLD = toFrames(0.04);

export default function gate(channels, { threshold, release }) {
  const levels = levelsOf(channels);
  const gains = new Float32Array(levels.length);
  const limit = toGain(threshold);
  const [opening, closing] = [paceForTime(1.5), paceForTime(release / 4)];
  let openUntil = -Infinity;
  let gain = 0;
  for (let i = -LOOK_AHEAD; i < gains.length; i++) {
    const ahead = i + LOOK_AHEAD;
    if (ahead < levels.length && levels[ahead] > limit)
      openUntil = ahead + HOLD;
    gain +=
      i <= openUntil ? (1 - gain) * opening : (NEVER_ZERO - gain) * closing;
    if (i >= 0) gains[i] = gain;
  }
  applyGains(channels, gains);
}
