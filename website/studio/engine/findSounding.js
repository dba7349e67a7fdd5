/**
 * findSounding.js
 * "Trim silence" for a clip of any length: it reads inwards from both ends and
 * stops at the first sound.
 */

import { SAMPLE_RATE, toFrames } from "../model/frames.js";
import { clipDuration } from "../model/timing.js";
import { blockLevels, LEVEL_BLOCK, padded } from "./effects/trimSilence.js";
import { playClip } from "./playClip.js";
import {
  soundsIn,
  takeThreshold,
  withoutStrayClicks,
} from "./voice/takeLevels.js";

// About 15 s.
const CHUNK_BLOCKS = 3000;

export async function findSounding(read, clip) {
  const frames = toFrames(clipDuration(clip));
  const levels = new Float32Array(Math.ceil(frames / LEVEL_BLOCK));
  // Played as on a tape the timing is the same, and nothing needs stretching.
  const taped = { ...clip, pitch: 12 * Math.log2(clip.speed) };

  async function measure(chunk) {
    const from = chunk * CHUNK_BLOCKS * LEVEL_BLOCK;
    const to = Math.min(frames, from + CHUNK_BLOCKS * LEVEL_BLOCK);
    const part = blockLevels(await playClip(read, taped, from, to));
    levels.set(part, chunk * CHUNK_BLOCKS);
    return part;
  }

  const unread = Array.from(
    { length: Math.ceil(levels.length / CHUNK_BLOCKS) },
    (_, chunk) => chunk,
  );
  const lastRead = {};
  // A louder find at one end can show that the other end was only noise.
  const silentEnd = () => {
    const threshold = takeThreshold(levels);
    const holdsSound = (part) =>
      part && soundsIn(part, threshold).some(({ isClick }) => !isClick);
    return ["head", "tail"].find((end) => !holdsSound(lastRead[end]));
  };
  for (let end = silentEnd(); end && unread.length > 0; end = silentEnd()) {
    lastRead[end] = await measure(
      end === "head" ? unread.shift() : unread.pop(),
    );
  }

  const sounds = withoutStrayClicks(soundsIn(levels));
  if (sounds.length === 0) return null;
  const { from, to } = padded(sounds[0].from, sounds.at(-1).to);
  return {
    start: clip.start + from / SAMPLE_RATE,
    end: clip.start + Math.min(clipDuration(clip), to / SAMPLE_RATE),
  };
}
