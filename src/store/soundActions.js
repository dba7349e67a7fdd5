/**
 * soundActions.js
 * What a user can do to sounds.
 */

import { audioName } from "../../core/audio/audioName";
import { moveSound, removeSound } from "../../core/board/board";
import { restoreEntry, saveEdit } from "../../core/board/recentlyDeleted";
import { newUuid } from "../../core/identity";
import { hashAudio } from "../device/files/audioFiles";
import { randomBytes } from "../device/system/random";
import { editBoard } from "../storage/boardChanges";
import { updateGroup } from "../storage/repository";
import { updateMutes } from "./groupActions";

async function withAudioName({ id = newUuid(randomBytes), clip, ...look }) {
  if (!clip) return { fields: { ...look, id } };
  const audio = await audioName(clip.bytes, clip.format, hashAudio);
  return { clip, fields: { ...look, id, audio, durationMs: clip.durationMs } };
}

/**
 * Stores each `{id, label, emoji, colour, clip}`, all or none, and gives the IDs.
 * With no `id` it adds a sound; otherwise what is not given stays as it is.
 */
export async function saveSounds(groupId, sounds) {
  const named = await Promise.all(sounds.map(withAudioName));
  const heard = named.filter(({ clip }) => clip);
  const byAudio = (part) =>
    new Map(heard.map(({ fields, clip }) => [fields.audio, clip[part]]));
  await editBoard(
    groupId,
    (group, by) =>
      named.reduce(
        (next, { fields }) => saveEdit(next, group.recentlyDeleted, fields, by),
        group,
      ),
    { audio: byAudio("bytes"), sources: Object.fromEntries(byAudio("source")) },
  );
  return named.map(({ fields }) => fields.id);
}

export const saveSound = async (groupId, sound) =>
  (await saveSounds(groupId, [sound]))[0];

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
