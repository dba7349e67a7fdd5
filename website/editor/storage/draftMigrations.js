/**
 * draftMigrations.js
 * The steps from a draft of format 1 to today's. A released step never changes.
 */

import {
  findSound,
  insertSound,
  isRemoved,
  moveSound,
  putSound,
  removeSound,
  renameBoard,
} from "../../../core/board/board.js";
import { stampByRevision } from "../../../core/board/revisions.js";
import { BY_NOBODY } from "../../../core/board/stamps.js";
import { uuidFrom } from "../../../core/identity.js";
import { digestOf, soundDigest } from "../../studio/model/button.js";
import { packOfList, soundOfEntry } from "../../studio/model/listedBoard.js";
import { parseProject } from "../../studio/model/projectSchema.js";

function placeEntry(board, entry, index, by) {
  // A deletion that was saved is final, so a sound that undo brought back is new.
  let { id } = entry;
  while (isRemoved(board, id)) id = uuidFrom(id);
  const put = findSound(board, id) ? putSound : insertSound;
  const sound = { ...soundOfEntry(entry), id };
  return moveSound(put(board, sound, by), id, index, by);
}

/** The opened group, with the changes that only the project's list had. */
function withListedChanges({ board, shownIds }, list, by) {
  const isListed = (id) => list.entries.some((entry) => entry.id === id);
  const kept = shownIds
    .filter((id) => !isListed(id))
    .reduce(
      (next, id) => removeSound(next, id, by),
      renameBoard(stampByRevision(board), list, by),
    );
  return list.entries.reduce(
    (next, entry, index) => placeEntry(next, entry, index, by),
    kept,
  );
}

/** In format 1 the project listed the buttons, beside the group as last saved. */
function joinBoards({ group, ...draft }) {
  const { project } = draft.saved;
  const by = { ...BY_NOBODY, now: draft.savedAt };
  const entry = project.board.entries.find(
    ({ id }) => id === project.placed?.entryId,
  );
  const { clips, tracks, window } = project;
  const isPlaced =
    entry && project.placed.digest === digestOf([clips, tracks, window]);
  return {
    ...draft,
    board: group
      ? withListedChanges(group, project.board, by)
      : packOfList(project.board),
    target: null,
    placed: isPlaced
      ? {
          soundId: entry.id,
          audio: entry.audioId,
          digest: soundDigest(parseProject(draft.saved)),
        }
      : null,
  };
}

export const DRAFT_MIGRATIONS = [joinBoards];
