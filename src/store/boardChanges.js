/**
 * boardChanges.js
 * Stores a change to a board together with its audio. Audio is written before
 * the record that names it and removed after, so being killed at any point
 * leaves the old state or the new one whole.
 */

import { UserError } from "../../core/errors";
import { withLocalSounds } from "../../core/group/group";
import {
  listAudio,
  readAudio,
  removeAudio,
  writeAudio,
} from "../device/files/audioFiles";
import { allGroups, getGroup, setEntry, useAppStore } from "./appStore";
import { groupIdOf } from "./recordFormat";
import { changeGroup } from "./records";

// Younger files may belong to an import that another tab has not yet finished.
const ORPHAN_AGE_MS = 60 * 60 * 1000;

const pathsOf = (group) =>
  (group?.sounds ?? []).map(({ filePath }) => filePath).filter(Boolean);

async function removeUnused(paths, groupId) {
  const used = new Set(pathsOf(getGroup(groupId)));
  const unused = [...new Set(paths)].filter((path) => !used.has(path));
  // What cannot be removed now is swept at a later start.
  await Promise.allSettled(unused.map(removeAudio));
}

/**
 * Stores `edit(group)`, as records.js's changeGroup does. `audio` maps new
 * audio names to bytes, and `sources` maps new sounds' IDs to their source.
 */
export async function changeBoard(groupId, edit, { audio = [], sources } = {}) {
  const files = [...audio].map(([name, bytes]) => [
    `${groupId}/${name}`,
    bytes,
  ]);
  const written = files.map(([path]) => path);
  let replaced = [];
  try {
    const writes = await Promise.allSettled(
      files.map(([path, bytes]) => writeAudio(path, bytes)),
    );
    const failed = writes.find(({ status }) => status === "rejected");
    if (failed) throw failed.reason;
    const changed = await changeGroup(groupId, (group) => {
      const next = edit(group);
      if (next === group) return group;
      replaced = pathsOf(group);
      return next && withLocalSounds(next, group, { now: Date.now(), sources });
    });
    for (const path of written) setEntry("unplayable", path, undefined);
    return changed;
  } finally {
    await removeUnused([...written, ...replaced], groupId);
  }
}

/** As changeBoard, for a group that must still be there. */
export const editBoard = (groupId, edit, options) =>
  changeBoard(
    groupId,
    (group) => {
      if (!group) throw new UserError("This group has been deleted.");
      return edit(group);
    },
    options,
  );

/** The group's audio by name, without any that is missing. */
export async function readGroupAudio(group) {
  const audio = new Map();
  for (const { audio: name, filePath } of group.sounds) {
    if (!filePath || audio.has(name)) continue;
    const bytes = await readAudio(filePath).catch(() => null);
    if (bytes) audio.set(name, bytes);
  }
  return audio;
}

/** Removes audio that an interrupted save left behind. */
export async function sweepAudio() {
  const stored = await listAudio();
  const used = new Set(allGroups().flatMap(pathsOf));
  const unreadable = useAppStore.getState().unreadableKeys.map(groupIdOf);
  const orphans = stored.filter(
    ({ path, savedAt }) =>
      !used.has(path) &&
      !unreadable.includes(path.split("/")[0]) &&
      Date.now() - savedAt > ORPHAN_AGE_MS,
  );
  await Promise.allSettled(orphans.map(({ path }) => removeAudio(path)));
}
