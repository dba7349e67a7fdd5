/**
 * listedBoard.js
 * A board as a project file lists it: `{name, emoji, entries}`. It has no field
 * for a group's topic, key or members, so it always reads back as a pack.
 */

import {
  createBoard,
  insertSound,
  PACK_IDENTITY,
} from "../../../core/board/board.js";
import { BY_NOBODY } from "../../../core/board/stamps.js";

export const EMPTY_PACK = createBoard({
  ...PACK_IDENTITY,
  name: "My sounds",
  emoji: "🎛️",
});

export const audioNames = (board) =>
  board?.sounds.flatMap(({ audio }) => audio ?? []) ?? [];

export const listBoard = ({ name, emoji, sounds }) => ({
  name,
  emoji,
  entries: sounds.map(({ id, label, emoji, colour, audio, durationMs }) => ({
    id,
    label,
    emoji,
    colour,
    audioId: audio,
    durationMs,
  })),
});

export const soundOfEntry = ({ audioId, ...entry }) => ({
  ...entry,
  audio: audioId,
});

/** Null if the list is empty. */
export function packOfList({ name, emoji, entries }) {
  if (entries.length === 0) return null;
  return entries.reduce(
    (board, entry) => insertSound(board, soundOfEntry(entry), BY_NOBODY),
    createBoard({ ...PACK_IDENTITY, name, emoji }),
  );
}
