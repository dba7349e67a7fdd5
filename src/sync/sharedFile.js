/**
 * sharedFile.js
 * What a group gives to its members and takes from them, whether the file goes
 * by hand or directly.
 */

import { findSound } from "../../core/board/board";
import { bringBack, missingFrom } from "../../core/board/copies";
import { mergeBoards, mergeFirstFile } from "../../core/board/merge";
import { UserError } from "../../core/errors";
import { activeMembers, applyFileMembers } from "../../core/group/members";
import { partsAfter } from "../../core/group/parts";
import { editBoard } from "../storage/boardChanges";
import { getDevice } from "../storage/repository";

/** The board of this device's file, which lists its writer first. */
export const boardToShare = (group) => ({
  ...group,
  members: [getDevice(), ...activeMembers(group)],
});

/** The group as one that this device is a member of, with the file's members. */
export function joined(group, { members }, needsFile) {
  const context = { deviceTag: getDevice().deviceTag, now: Date.now() };
  return {
    ...applyFileMembers(group, members, context),
    shared: true,
    needsFile,
  };
}

/** On a first file every sound is new, so none is marked. */
const newSoundsAfter = (group, merged) =>
  merged.sounds
    .map(({ id }) => id)
    .filter((id) =>
      findSound(group, id) ? group.newSounds.includes(id) : !group.needsFile,
    );

/**
 * Merges a file of the group's own topic, all or nothing. `deleted` are sounds
 * of the file to bring back. `boardFor(group)` gives the file's board.
 */
export const mergeFile = (groupId, boardFor, audio, deleted = []) =>
  editBoard(
    groupId,
    (group, by) => {
      const board = boardFor(group);
      if (group.topicId !== board.topicId || group.keyB64 !== board.keyB64) {
        throw new UserError("This file belongs to another group.");
      }
      const merge = group.needsFile ? mergeFirstFile : mergeBoards;
      const merged = merge(group, board, by);
      const whole = bringBack(merged, missingFrom(merged, deleted), by);
      const newSounds = newSoundsAfter(group, merged);
      // Only a board that began as a link has no stamp on its name.
      const stillWaiting =
        group.needsFile && board.stamps.name === 0 && !board.unstamped;
      const parts = partsAfter(group, board);
      return joined({ ...whole, newSounds, parts }, board, stillWaiting);
    },
    { audio },
  );
