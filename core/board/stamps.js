/**
 * stamps.js
 * A stamp says when a part of a board was changed, by whom, and at which
 * revision: `[time, author, revision]`. A part that is as it was added, or that
 * came with no stamp, has only the revision, as a plain number.
 *
 * Edits take `by`, which is `{author, now}`: a device tag or "", and the wall clock.
 */

import { MAX_COUNTER } from "../limits.js";

export const BOARD_PARTS = ["name", "emoji"];
export const SOUND_PARTS = ["label", "emoji", "colour", "audio", "place"];

/** For packs, which must come out the same whenever they are made. */
export const BY_NOBODY = { author: "", now: 0 };

export const isTimed = Array.isArray;

/** It stops at the top, so that no edit makes a file that cannot be read. */
export const countOn = (count) => Math.min(count + 1, MAX_COUNTER);

/** The latest time that the board has seen. */
export function clockOf({ stamps, sounds, removed }) {
  const times = [stamps, ...sounds.map((sound) => sound.stamps)]
    .flatMap(Object.values)
    .filter(isTimed)
    .map(([time]) => time);
  return [...times, ...Object.values(removed)].reduce(
    (latest, time) => Math.max(latest, time),
    0,
  );
}

/** The wall clock, but above all that the board has seen, however wrong it is. */
export const nextStamp = (board, { author, now }) => [
  Math.max(Math.floor(now), countOn(clockOf(board))),
  author,
  countOn(board.revision),
];

export const revisionOf = (stamp) => (isTimed(stamp) ? stamp[2] : stamp);

/** A list that sorts stamps item by item. Any time beats any revision. */
export const stampRank = (stamp) =>
  isTimed(stamp) ? [1, stamp[0], stamp[1]] : [0, stamp, ""];

export const stampEach = (parts, stamp) =>
  Object.fromEntries(parts.map((part) => [part, stamp]));
