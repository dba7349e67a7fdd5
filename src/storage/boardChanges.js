/**
 * boardChanges.js
 * Stores a change to a board together with its audio. Audio is written before
 * the record that names it and removed after, so being killed at any point
 * leaves the old state or the new one whole.
 */

import { noteLosses, unexpired } from "../../core/board/recentlyDeleted";
import { UserError } from "../../core/errors";
import { audioPath, withLocalSounds } from "../../core/group/group";
import {
  listAudio,
  readAudio,
  removeAudio,
  writeAudio,
} from "../device/files/audioFiles";
import { createQueue } from "../utils/queue";
import { createSignal } from "../utils/signal";
import {
  allGroups,
  byThisDevice,
  changeGroup,
  changeGroupsAndDevice,
  getGroup,
  unreadableGroupIds,
} from "./repository";

// Younger files may belong to an import that another tab has not yet finished.
const ORPHAN_AGE_MS = 60 * 60 * 1000;

// Or one change's tidying could remove audio that the next has just written.
const inTurn = createQueue();

/** Gives the paths of audio that has been written afresh. */
export const audioStored = createSignal();

/** The audio that a group keeps, on its board and in Recently deleted. */
export const audioNamesOf = ({ sounds, recentlyDeleted }) => [
  ...new Set(
    [...sounds, ...recentlyDeleted.map(({ sound }) => sound)]
      .map(({ audio }) => audio)
      .filter(Boolean),
  ),
];

const pathsOf = (group) =>
  group
    ? audioNamesOf(group).map((audio) => audioPath(group.id, { audio }))
    : [];

async function removeUnused(paths, groupId) {
  const used = new Set(pathsOf(getGroup(groupId)));
  const unused = [...new Set(paths)].filter((path) => !used.has(path));
  // What cannot be removed now is swept at a later start.
  await Promise.allSettled(unused.map(removeAudio));
}

async function writeAll(files) {
  const writes = await Promise.allSettled(
    files.map(([path, bytes]) => writeAudio(path, bytes)),
  );
  const failed = writes.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
}

/** Every edit passes here, so none can drop audio without keeping it restorable. */
function settle(group, edited, { now, sources }) {
  const recentlyDeleted = group
    ? noteLosses(edited.recentlyDeleted, group, edited, now)
    : edited.recentlyDeleted;
  const next = { ...edited, recentlyDeleted };
  return withLocalSounds(next, group, { now, sources });
}

/**
 * Stores `edit(group, by)`, as the repository's changeGroup does. `audio` maps
 * new audio names to bytes, and `sources` maps them to where they came from.
 */
export const changeBoard = (groupId, edit, { audio = [], sources } = {}) =>
  inTurn(async () => {
    const files = [...audio].map(([name, bytes]) => [
      audioPath(groupId, { audio: name }),
      bytes,
    ]);
    const written = files.map(([path]) => path);
    let earlier = [];
    try {
      await writeAll(files);
      const changed = await changeGroup(groupId, (group) => {
        const by = byThisDevice();
        const next = edit(group, by);
        if (next === group) return group;
        earlier = pathsOf(group);
        return next && settle(group, next, { now: by.now, sources });
      });
      audioStored.emit(written);
      return changed;
    } finally {
      await removeUnused([...written, ...earlier], groupId);
    }
  });

/**
 * Stores several `{groupId, edit, audio}` and a patch of the device, all or none.
 * `audio` has `[name, read]` pairs, and only one sound is in memory at a time.
 */
export const changeBoards = (boards, devicePatch) =>
  inTurn(async () => {
    const touched = new Map(
      boards.map(({ groupId }) => [groupId, pathsOf(getGroup(groupId))]),
    );
    try {
      for (const { groupId, audio } of boards) {
        for (const [name, read] of audio) {
          const path = audioPath(groupId, { audio: name });
          touched.get(groupId).push(path);
          const bytes = await read();
          if (bytes) await writeAudio(path, bytes);
        }
      }
      await changeGroupsAndDevice(boards, devicePatch);
      audioStored.emit([...touched.values()].flat());
    } finally {
      for (const [groupId, paths] of touched)
        await removeUnused(paths, groupId);
    }
  });

/** As changeBoard, for a group that must still be there. */
export const editBoard = (groupId, edit, options) =>
  changeBoard(
    groupId,
    (group, by) => {
      if (!group) throw new UserError("This group has been deleted.");
      return edit(group, by);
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

async function dropExpired() {
  for (const { id, recentlyDeleted } of allGroups()) {
    const kept = unexpired(recentlyDeleted, Date.now());
    if (kept.length < recentlyDeleted.length) {
      await changeBoard(id, (group) => group && { ...group });
    }
  }
}

/** Removes audio whose time in Recently deleted is over, or that an interrupted save left. */
export async function sweepAudio() {
  await dropExpired().catch(console.warn);
  const stored = await listAudio();
  const used = new Set(allGroups().flatMap(pathsOf));
  const unreadable = unreadableGroupIds();
  const orphans = stored.filter(
    ({ path, savedAt }) =>
      !used.has(path) &&
      !unreadable.includes(path.split("/")[0]) &&
      Date.now() - savedAt > ORPHAN_AGE_MS,
  );
  await Promise.allSettled(orphans.map(({ path }) => removeAudio(path)));
}
