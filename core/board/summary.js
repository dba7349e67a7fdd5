/**
 * summary.js
 * Enough about a board for a member to tell who lacks what, in a card's room:
 * `{has, gone, weight}`. It holds no label, name or audio.
 */

import { base64urlnopad } from "@scure/base";
import CRC32 from "crc-32";

import { MAX_SOUNDS } from "../limits.js";
import { visibleSounds } from "./board.js";
import { isTimed } from "./stamps.js";

// Tells "deleted it" from "never had it". An older deletion reads as the second.
const LISTED_REMOVALS = 16;

/** Two bytes for a sound. A clash only miscounts a notice. */
export const markOf = (soundId) => CRC32.str(soundId) & 0xffff;

const writeMarks = (ids) =>
  base64urlnopad.encode(
    Uint8Array.from(ids.map(markOf).flatMap((mark) => [mark >> 8, mark & 255])),
  );

/** The marks in `has` or `gone`. Null if it is not such a list. */
export function readMarks(text) {
  try {
    const bytes = base64urlnopad.decode(text);
    const length = Math.min(bytes.length >> 1, MAX_SOUNDS);
    return Array.from(
      { length },
      (_, at) => (bytes[2 * at] << 8) | bytes[2 * at + 1],
    );
  } catch {
    return null;
  }
}

export const playableIds = (sounds) =>
  sounds.filter(({ audio }) => audio).map(({ id }) => id);

export const latestRemovals = (board, count) =>
  Object.keys(board.removed).slice(0, count);

/** Of two boards with the same sounds, one that has all the other's edits weighs more. */
export const weightOf = (board) =>
  [board, ...visibleSounds(board)]
    .flatMap(({ stamps }) => Object.values(stamps))
    .reduce((sum, stamp) => sum + (isTimed(stamp) ? stamp[0] : stamp), 0);

export const summarise = (board) => ({
  has: writeMarks(playableIds(visibleSounds(board))),
  gone: writeMarks(latestRemovals(board, LISTED_REMOVALS)),
  weight: weightOf(board),
});
