/**
 * copies.js
 * Sounds that exist already, in a pack, another group or Recently deleted.
 * A copy's ID comes from its content, so the same sound added by two members
 * is one button.
 */

import { uuidFrom } from "../identity.js";
import {
  createBoard,
  demandRoom,
  findSound,
  insertSound,
  isRemoved,
  soundContent,
} from "./board.js";

/** A removal is for good, so a sound that comes back takes the next ID in its line. */
function freeId(board, sound) {
  let id = uuidFrom(soundContent(sound));
  while (findSound(board, id) || isRemoved(board, id)) id = uuidFrom(id);
  return id;
}

const insertAll = (board, sounds, by) =>
  sounds.reduce(
    (next, sound) =>
      insertSound(next, { ...sound, id: freeId(next, sound) }, by),
    board,
  );

const unplaced = (sounds) => sounds.map(({ place, ...sound }) => sound);

/** Puts deleted sounds of this board back where they stood. */
export function bringBack(board, sounds, by) {
  demandRoom(board, sounds.length);
  return insertAll(board, sounds, by);
}

/** Adds sounds from elsewhere at the end. */
export const addCopies = (board, sounds, by) =>
  bringBack(board, unplaced(sounds), by);

/** The same name and sounds under another `identity`, with none of the history. */
export const copyBoard = ({ name, emoji, sounds }, identity, by) =>
  insertAll(createBoard({ ...identity, name, emoji }), unplaced(sounds), by);

/** Those of `sounds` that the board does not show under any ID. */
export function missingFrom(board, sounds) {
  const present = new Set(board.sounds.map(soundContent));
  return sounds.filter((sound) => !present.has(soundContent(sound)));
}
