/**
 * compressor.js
 * A feed-forward compressor with a soft knee. Both sides share one gain.
 */

import { applyGains, levelsOf, toDecibels, toGain } from "../audio.js";
import { NEVER_ZERO } from "../dsp/biquad.js";
import { paceForTime } from "../dsp/smoothing.js";

const KNEE = 6;
// The gain is worked out this often and ramped in between.
const BLOCK = 32;
// About 6 ms. Without it each attack would slip through as a spike, and that
// spike would then decide how loud the export may be.
const LOOK_AHEAD = 8 * BLOCK;

function reduction(over, ratio) {
  const inKnee = Math.max(0, over + KNEE / 2);
  return (1 - 1 / ratio) * (inKnee < KNEE ? inKnee ** 2 / (2 * KNEE) : over);
}

export default function compressor(channels, values) {
  const { threshold, ratio, attack, release, makeUp } = values;
  const levels = levelsOf(channels);
  const gains = new Float32Array(levels.length);
  const [rising, falling] = [attack, release].map((ms) =>
    paceForTime(ms, BLOCK),
  );
  let held = 0;
  let reduced = 0;
  let gain = toGain(makeUp);
  for (let at = -LOOK_AHEAD; at < levels.length; at += BLOCK) {
    const end = Math.min(levels.length, at + BLOCK);
    let peak = NEVER_ZERO;
    const seen = Math.min(levels.length, end + LOOK_AHEAD);
    for (let i = at + LOOK_AHEAD; i < seen; i++)
      peak = Math.max(peak, levels[i]);
    const wanted = reduction(toDecibels(peak) - threshold, ratio);
    held = Math.max(wanted, held + (wanted - held) * falling);
    reduced += (held - reduced) * rising;
    const slope = (toGain(makeUp - reduced) - gain) / BLOCK;
    for (let i = Math.max(0, at); i < end; i++)
      gains[i] = gain + slope * (i - at);
    gain += slope * BLOCK;
  }
  applyGains(channels, gains);
}
