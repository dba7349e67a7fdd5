/**
 * soundActions.js
 * What a user can do to one sound.
 */

import { audioName } from "../../core/audio/audioName";
import {
  findSound,
  moveSound,
  putSound,
  removeSound,
} from "../../core/board/board";
import { newUuid } from "../../core/identity";
import { hashAudio } from "../device/files/audioFiles";
import { randomBytes } from "../device/system/random";
import { editBoard } from "./boardChanges";
import { updateGroup } from "./records";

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
    (group) => putSound(group, { ...findSound(group, soundId), ...fields }),
    clip && {
      audio: [[audio, clip.bytes]],
      sources: { [soundId]: clip.source },
    },
  );
  return soundId;
}

export const deleteSound = (groupId, soundId) =>
  editBoard(groupId, (group) => removeSound(group, soundId));

export const placeSound = (groupId, soundId, place) =>
  editBoard(groupId, (group) => moveSound(group, soundId, place));

export const muteSound = (groupId, soundId, muted) =>
  updateGroup(groupId, (group) => ({
    ...group,
    sounds: group.sounds.map((sound) =>
      sound.id === soundId ? { ...sound, muted } : sound,
    ),
  }));
