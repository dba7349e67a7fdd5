/**
 * trimSilence.js
 * Finds where a sound begins and ends.
 */

import { blockPeaks } from "../../../../core/audio/levels.js";
import { silenceThreshold } from "../../../../core/audio/silence.js";
import { toFrames } from "../../model/frames.js";
import { copyFrames, softenEdges } from "../audio.js";

const BLOCK_SECONDS = 0.005;
export const LEVEL_BLOCK = toFrames(BLOCK_SECONDS);
// Soft beginnings and dying ends lie just outside what passes the threshold.
const [LEAD_BLOCKS, TRAIL_BLOCKS] = [2, 12];

/** The peak of each block of frames. */
export const blockLevels = (channels) => blockPeaks(channels, LEVEL_BLOCK);

/** Loud frames, with the soft ones that belong to them. */
export const padded = (from, to) => ({
  from: Math.max(0, from - LEAD_BLOCKS * LEVEL_BLOCK),
  to: to + TRAIL_BLOCKS * LEVEL_BLOCK,
});

/** The frames `{from, to}` that hold the sound, or null if there is none. */
export function soundingFrames(levels, threshold = silenceThreshold(levels)) {
  const loud = (level) => level > threshold;
  const first = levels.findIndex(loud);
  if (first < 0) return null;
  const end = levels.findLastIndex(loud) + 1;
  return padded(first * LEVEL_BLOCK, end * LEVEL_BLOCK);
}

/** New channels without the silence at either end. */
export default function trimSilence(channels, threshold) {
  const frames = channels[0].length;
  const { from = 0, to = frames } =
    soundingFrames(blockLevels(channels), threshold) ?? {};
  const kept = copyFrames(channels, from, Math.min(to, frames));
  return softenEdges(kept, from > 0 ? undefined : 0);
}
