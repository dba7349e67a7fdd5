/**
 * takeLevels.js
 * Tells a take's sound from its room and from stray clicks, by the take's own
 * levels: those of `blockLevels`. Nothing here depends on how loud it was recorded.
 */

import { toGain } from "../audio.js";
import { LEVEL_BLOCK } from "../effects/trimSilence.js";

/** A sound that is loud for no more than this many blocks, 50 ms, is a click. */
export const CLICK_BLOCKS = 10;
// Loud blocks closer than this, 0.15 s, belong to one sound.
const JOINING_BLOCKS = 30;
// The room is heard in three windows in a row, of 0.1 s each.
const [WINDOW_BLOCKS, ROOM_WINDOWS] = [20, 3];
const NOTHING = toGain(-90);

/** The peak of the quietest stretch that neither swells nor dies away, or Infinity. */
function roomLevel(levels) {
  const windows = [];
  for (let at = 0; at + WINDOW_BLOCKS <= levels.length; at += WINDOW_BLOCKS)
    windows.push(Math.max(...levels.subarray(at, at + WINDOW_BLOCKS)));
  let room = Infinity;
  for (let at = 0; at + ROOM_WINDOWS <= windows.length; at++) {
    const stretch = windows.slice(at, at + ROOM_WINDOWS);
    const [low, high] = [Math.min(...stretch), Math.max(...stretch)];
    if (low > NOTHING && high < 2 * low) room = Math.min(room, high);
  }
  return room;
}

/**
 * The level above which a block holds sound: 6 dB over the room's noise, and no
 * more than 45 dB under the take's loudest part, not counting a click.
 */
export function takeThreshold(levels) {
  const sorted = levels.filter((level) => level > NOTHING).sort();
  if (sorted.length === 0) return NOTHING;
  const room = roomLevel(levels);
  const body = sorted.at(-1 - CLICK_BLOCKS) ?? sorted.at(-1);
  // Where all but the click is the room, the click is the sound.
  const onlyClick = room < Infinity && body < 2 * room;
  const loud = onlyClick ? sorted.at(-1) : body;
  // What is within 10 dB of the sound is part of it.
  const overRoom = room < loud * toGain(-10) ? 2 * room : 0;
  return Math.max(NOTHING, loud * toGain(-45), overRoom);
}

/** Each `{from, to}` in frames that holds sound, with `isClick`, in order. */
export function soundsIn(levels, threshold = takeThreshold(levels)) {
  const runs = [];
  levels.forEach((level, block) => {
    if (level <= threshold) return;
    const run = runs.at(-1);
    if (block - run?.last <= JOINING_BLOCKS)
      Object.assign(run, { last: block, count: run.count + 1 });
    else runs.push({ first: block, last: block, count: 1 });
  });
  return runs.map(({ first, last, count }) => ({
    from: first * LEVEL_BLOCK,
    to: (last + 1) * LEVEL_BLOCK,
    isClick: count <= CLICK_BLOCKS,
  }));
}

/** Leaves out a lone click at either end, such as a press of Record or Stop. */
export function withoutStrayClicks(sounds) {
  const isStray = (sound, next) => sound?.isClick && next?.isClick === false;
  return sounds.slice(
    isStray(sounds[0], sounds[1]) ? 1 : 0,
    isStray(sounds.at(-1), sounds.at(-2)) ? -1 : undefined,
  );
}
