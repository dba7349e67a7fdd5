/**
 * boardRevision.js
 * Between the board panel's plain list and a board with stamps. A `group`
 * is `{board, shownIds}`: the board as last opened or saved, and which of its
 * sounds the panel had. It is kept beside the project, never in it.
 */

import {
  createBoard,
  isRemoved,
  moveSound,
  PACK_IDENTITY,
  putSound,
  removeSound,
  renameBoard,
  visibleSounds,
} from "../../../core/board/board.js";
import { BY_NOBODY } from "../../../core/board/stamps.js";
import { newId } from "../utils/random.js";

export function boardToPanel(board) {
  const entries = visibleSounds(board).map(
    ({ id, label, emoji, colour, audio, durationMs }) => ({
      id,
      label,
      emoji,
      colour,
      audioId: audio,
      durationMs,
    }),
  );
  return {
    panel: { name: board.name, emoji: board.emoji, entries },
    group: { board, shownIds: entries.map(({ id }) => id) },
  };
}

const toSound = ({ audioId, ...entry }) => ({
  ...entry,
  audio: audioId,
});

export function panelToPack({ name, emoji, entries }) {
  const empty = createBoard({ ...PACK_IDENTITY, name, emoji });
  const add = (board, entry) => putSound(board, toSound(entry), BY_NOBODY);
  return entries.reduce(add, empty);
}

/** The most of `ids` that stand in that order already, and so were not moved. */
function unmoved(board, ids) {
  const runs = [];
  const longest = (some) =>
    some.reduce((a, b) => (b.length > a.length ? b : a), []);
  for (const { id } of board.sounds.filter(({ id }) => ids.includes(id))) {
    const leading = runs.filter(
      (run) => ids.indexOf(run.at(-1)) < ids.indexOf(id),
    );
    runs.push([...longest(leading), id]);
  }
  return longest(runs);
}

function arrange(board, ids, by) {
  const staying = unmoved(board, ids);
  return ids.reduce((next, id, index) => {
    if (staying.includes(id)) return next;
    const after = next.sounds
      .filter((other) => other.id !== id)
      .findIndex((other) => other.id === ids[index - 1]);
    return moveSound(next, id, after + 1, by);
  }, board);
}

/** Stamps only what changed, so that merging undoes nobody else's edits. */
export function panelToGroup(panel, { board: opened, shownIds }, now) {
  const by = { ...BY_NOBODY, now };
  // A deletion that was saved is final, so a sound that undo brought back is new.
  const sounds = panel.entries
    .map(toSound)
    .map((sound) =>
      isRemoved(opened, sound.id) ? { ...sound, id: newId() } : sound,
    );
  const ids = sounds.map(({ id }) => id);
  let board = renameBoard(opened, panel, by);
  for (const id of shownIds) {
    if (!ids.includes(id)) board = removeSound(board, id, by);
  }
  for (const sound of sounds) board = putSound(board, sound, by);
  return { board: arrange(board, ids, by), shownIds: ids };
}
