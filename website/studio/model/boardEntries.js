/**
 * boardEntries.js
 * The finished sounds that a project has put on its board. Only the fields
 * named here are kept, so a group's topic, key and members cannot get in.
 */

import { BOARD_FULL } from "../../../core/board/board.js";
import { clamp } from "../../../core/clamp.js";
import { UserError } from "../../../core/errors.js";
import { MAX_SOUNDS } from "../../../core/limits.js";
import { dropItems, patch, patchItem } from "./changes.js";

function entryFields({ id, label, emoji, colour, audioId, durationMs }) {
  return { id, label, emoji, colour, audioId, durationMs };
}

function withBoard(project, board) {
  return board === project.board ? project : { ...project, board };
}

export function updateBoard(project, { name, emoji }) {
  return withBoard(project, patch(project.board, { name, emoji }));
}

export function replaceBoard(project, { name, emoji, entries }) {
  return patch(project, {
    board: { name, emoji, entries: entries.map(entryFields) },
  });
}

/** Adds an entry, or changes the given fields of the one with its ID. */
export function putEntry(project, entry) {
  const { board } = project;
  const fields = entryFields(entry);
  if (board.entries.some(({ id }) => id === entry.id)) {
    return withBoard(
      project,
      patchItem(board, "entries", entry.id, () => fields),
    );
  }
  if (board.entries.length >= MAX_SOUNDS) {
    throw new UserError(BOARD_FULL, "Remove one to make room.");
  }
  return withBoard(project, { ...board, entries: [...board.entries, fields] });
}

export function removeEntry(project, id) {
  return withBoard(
    project,
    dropItems(project.board, "entries", (entry) => entry.id === id),
  );
}

export function moveEntry(project, id, index) {
  const { board } = project;
  const moving = board.entries.find((entry) => entry.id === id);
  if (!moving) return project;
  const others = board.entries.filter((entry) => entry !== moving);
  const entries = others.toSpliced(clamp(index, 0, others.length), 0, moving);
  return withBoard(project, patch(board, { entries }));
}
