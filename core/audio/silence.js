/**
 * silence.js
 * Tells sound from silence, by the peaks of short blocks.
 */

import { toGain } from "./levels.js";

const NOTHING = toGain(-70);

/**
 * Silence is what lies 45 dB under the peak, or near the level of the room's
 * own noise, as long as that is well under the peak.
 */
export function silenceThreshold(levels) {
  const sorted = levels.filter((level) => level > NOTHING).sort();
  if (sorted.length === 0) return NOTHING;
  const peak = sorted[sorted.length - 1];
  const room = sorted[Math.floor(sorted.length * 0.1)];
  return Math.max(
    NOTHING,
    peak * toGain(-45),
    Math.min(room * 2.5, peak * toGain(-24)),
  );
}
