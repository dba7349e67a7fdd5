/**
 * groupActions.js
 * What a user can do to a group and to its list of devices.
 */

import { renameBoard } from "../../core/board/board";
import { copyBoard } from "../../core/board/copies";
import { createGroup, leaveMembers } from "../../core/group/group";
import { withMember } from "../../core/group/members";
import { withMuteSpans } from "../../core/group/mutes";
import { withoutMissed } from "../../core/group/receive";
import { newTopic, newUuid } from "../../core/identity";
import { askToKeepStorage } from "../device/files/storage";
import { builtInRelay } from "../device/system/links";
import { randomBytes } from "../device/system/random";
import {
  changeBoard,
  editBoard,
  readGroupAudio,
} from "../storage/boardChanges";
import {
  allGroups,
  byThisDevice,
  getDevice,
  getGroup,
  updateDevice,
  updateGroup,
} from "../storage/repository";
import { noteDeparture } from "../sync/departures";

export const defaultRelay = (device = getDevice()) =>
  device.defaultRelay ?? builtInRelay;

/** By audio name, where these sounds came from: `source`, or each one's own. */
export const sourcesOf = (sounds, source) =>
  Object.fromEntries(sounds.map((one) => [one.audio, source ?? one.source]));

/** Stores contents as a new group, after `finish(group)`. Gives the group's ID. */
export async function addGroup({ board, audio }, options = {}) {
  const { isDemo, sources, finish = (group) => group } = options;
  const id = newUuid(randomBytes);
  const group = finish(createGroup(board, { id, isDemo, now: Date.now() }));
  await changeBoard(id, () => group, { audio, sources });
  askToKeepStorage();
  return id;
}

/** The same sounds under a new topic and key, with no members. */
export function addPrivateGroup({ board, audio }, { isDemo, source } = {}) {
  const identity = { ...newTopic(randomBytes), relay: defaultRelay() };
  return addGroup(
    { board: copyBoard(board, identity, byThisDevice()), audio },
    { isDemo, sources: sourcesOf(board.sounds, source) },
  );
}

export const addEmptyGroup = ({ name, emoji }) =>
  addPrivateGroup({ board: { name, emoji, sounds: [] } });

export async function copyGroupPrivately(groupId) {
  const group = getGroup(groupId);
  return addPrivateGroup({ board: group, audio: await readGroupAudio(group) });
}

export const renameGroup = (groupId, names) =>
  editBoard(groupId, (group, by) => renameBoard(group, names, by));

export const patchGroup = (groupId, patch) =>
  updateGroup(groupId, (group) => ({ ...group, ...patch }));

/** For an edit that may turn a mute on or off. */
export const updateMutes = (groupId, edit) =>
  updateGroup(groupId, (group) =>
    withMuteSpans(group, edit(group), Date.now()),
  );

/** Mutes for `durationMs`, or with null until turned on again. */
export const muteGroup = (groupId, durationMs) =>
  updateMutes(groupId, (group) => ({
    ...group,
    muted: true,
    mutedUntil: durationMs && new Date(Date.now() + durationMs).toISOString(),
  }));

export const unmuteGroup = (groupId) =>
  updateMutes(groupId, (group) => ({
    ...group,
    muted: false,
    mutedUntil: null,
  }));

export const patchMember = (groupId, deviceTag, patch) =>
  updateMutes(groupId, (group) =>
    withMember(group, deviceTag, patch, Date.now()),
  );

/** For one sound, or with no `soundId` for all. */
export const clearMissed = (groupId, soundId) =>
  updateGroup(groupId, (group) => withoutMissed(group, soundId));

export const acknowledgeEvents = (groupId) =>
  updateGroup(groupId, (group) => ({
    ...group,
    events: group.events.map((event) => ({ ...event, seen: true })),
    lastMove: group.lastMove && { ...group.lastMove, needLink: [] },
  }));

/** Keeps the sounds, as a solo board under a new topic and key. */
export async function leaveGroup(groupId) {
  await noteDeparture(getGroup(groupId));
  const channel = { ...newTopic(randomBytes), relay: defaultRelay() };
  await updateGroup(groupId, (group) => leaveMembers(group, channel));
}

export async function deleteGroup(groupId) {
  // Deleting must work on a full disk. The stream then shows the stray topic.
  await noteDeparture(getGroup(groupId)).catch(() => {});
  await changeBoard(groupId, () => null);
}

/** Groups made while no relay was set take the first one that is. */
export async function setDefaultRelay(relay) {
  await updateDevice({ defaultRelay: relay });
  if (!defaultRelay()) return;
  for (const { id } of allGroups().filter((group) => !group.relay)) {
    await patchGroup(id, { relay: defaultRelay(), registration: null });
  }
}
