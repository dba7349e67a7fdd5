/**
 * soundActions.js
 * What a user can do to one sound.
 */

import { audioName } from "../../core/audio/audioName";
import { moveSound, putSound, removeSound } from "../../core/board/board";
import { restoreEntry } from "../../core/board/recentlyDeleted";
import { newUuid } from "../../core/identity";
import { hashAudio } from "../device/files/audioFiles";
import { randomBytes } from "../device/system/random";
import { editBoard } from "../storage/boardChanges";
import { updateGroup } from "../storage/repository";
import { updateMutes } from "./groupActions";

/**
 * Takes `{id, label, emoji, colour, clip}`, and gives the ID. With no `id` it
 * adds a sound; otherwise what is not given stays as it is.
 */
export async function saveSound(groupId, { id, clip, ...look }) {
  const soundId = id ?? newUuid(randomBytes);
  const audio = clip && (await audioName(clip.bytes, clip.format, hashAudio));
  const fields = {
    ...look,
    id: soundId,
    ...(clip && { audio, durationMs: clip.durationMs }),
  };
  await editBoard(
    groupId,
    (group, by) => putSound(group, fields, by),
    clip && {
      audio: [[audio, clip.bytes]],
      sources: { [audio]: clip.source },
    },
  );
  return soundId;
}

export const deleteSound = (groupId, soundId) =>
  editBoard(groupId, (group, by) => removeSound(group, soundId, by));

export const placeSound = (groupId, soundId, place) =>
  editBoard(groupId, (group, by) => moveSound(group, soundId, place, by));

/** Takes an entry of the group's `recentlyDeleted`. */
export const restoreSound = (groupId, { key, sound }) =>
  editBoard(
    groupId,
    (group, by) => restoreEntry(group, group.recentlyDeleted, key, by),
    { sources: { [sound.audio]: sound.source } },
  );

export const emptyRecentlyDeleted = (groupId) =>
  editBoard(groupId, (group) => ({ ...group, recentlyDeleted: [] }));

export const muteSound = (groupId, soundId, muted) =>
  updateMutes(groupId, (group) => ({
    ...group,
    sounds: group.sounds.map((sound) =>
      sound.id === soundId ? { ...sound, muted } : sound,
    ),
  }));

export const clearNewSounds = (groupId) =>
  updateGroup(groupId, (group) =>
    group.newSounds.length > 0 ? { ...group, newSounds: [] } : group,
  );
