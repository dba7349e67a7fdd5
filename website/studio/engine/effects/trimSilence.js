/**
 * trimSilence.js
 * Finds where a sound begins and ends.
 */

import { toFrames } from "../../model/frames.js";
import { copyFrames, levelsOf, softenEdges, toGain } from "../audio.js";

const BLOCK_SECONDS = 0.005;
export const LEVEL_BLOCK = toFrames(BLOCK_SECONDS);
// Soft beginnings and dying ends lie just outside what passes the threshold.
const [LEAD_BLOCKS, TRAIL_BLOCKS] = [2, 12];
const NOTHING = toGain(-70);

/** The peak of each block of frames. */
export function blockLevels(channels) {
  const levels = levelsOf(channels);
  const blocks = new Float32Array(Math.ceil(levels.length / LEVEL_BLOCK));
  for (let i = 0; i < levels.length; i++) {
    const block = (i / LEVEL_BLOCK) | 0;
    if (levels[i] > blocks[block]) blocks[block] = levels[i];
  }
  return blocks;
}

/**
 * Silence is what lies 45 dB under the peak, or near the level of the room's
 * own noise, as long as that is well under the peak.
 */
export function silenceThreshold(levels) {
  const sorted = levels.filter((level) => level > NOTHING).sort();
  if (sorted.length === 0) return NOTHING;
  const peak = sorted.at(-1);
  const room = sorted[Math.floor(sorted.length * 0.1)];
  return Math.max(
    NOTHING,
    peak * toGain(-45),
    Math.min(room * 2.5, peak * toGain(-24)),
  );
}

/** The frames `{from, to}` that hold the sound, or null if there is none. */
export function soundingFrames(levels, threshold = silenceThreshold(levels)) {
  const loud = (level) => level > threshold;
  const first = levels.findIndex(loud);
  if (first < 0) return null;
  return {
    from: Math.max(0, first - LEAD_BLOCKS) * LEVEL_BLOCK,
    to: (levels.findLastIndex(loud) + 1 + TRAIL_BLOCKS) * LEVEL_BLOCK,
  };
}

/** New channels without the silence at either end. */
export default function trimSilence(channels, threshold) {
  const frames = channels[0].length;
  const { from = 0, to = frames } =
    soundingFrames(blockLevels(channels), threshold) ?? {};
  const kept = copyFrames(channels, from, Math.min(to, frames));
  return softenEdges(kept, from > 0 ? undefined : 0);
}
