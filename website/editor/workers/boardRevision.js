/**
 * boardRevision.js
 * Between the board panel's plain list and a board with revisions. A `group`
 * is `{board, shownIds}`: the board as last opened or saved, and which of its
 * sounds the panel had. It is kept beside the project, never in it.
 */

import {
  createBoard,
  findSound,
  moveSound,
  PACK_IDENTITY,
  putSound,
  removeSound,
  renameBoard,
  soundContent,
  visibleSounds,
} from "../../../core/board/board.js";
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
  return entries.map(toSound).reduce(putSound, empty);
}

/**
 * Stamps only what changed, so that merging undoes nobody else's edits, and
 * stamps it higher than the revision `above`.
 */
export function panelToGroup(panel, { board: opened, shownIds }, above = 0) {
  const before = { ...opened, revision: Math.max(opened.revision, above) };
  // A deletion that was saved is final, so a sound that undo brought back is new.
  const sounds = panel.entries
    .map(toSound)
    .map((sound) =>
      before.removed.includes(sound.id) ? { ...sound, id: newId() } : sound,
    );
  const ids = sounds.map(({ id }) => id);
  let board = shownIds
    .filter((id) => !ids.includes(id))
    .reduce(removeSound, renameBoard(before, panel));
  sounds.forEach((sound, place) => {
    const old = findSound(board, sound.id);
    if (!old || soundContent(old) !== soundContent(sound)) {
      board = putSound(board, sound);
    }
    board = moveSound(board, sound.id, place);
  });
  const changed = board.revision > before.revision;
  return { board: changed ? board : opened, shownIds: ids };
}
