/**
 * recentlyDeleted.js
 * What edits and merges took off a board, kept on this device so that it can
 * be restored. An entry is `{key, at, sound}`, and the newest comes first.
 */

import { UserError } from "../errors.js";
import { DELETED_LIFETIME_MS, MAX_STORED_SOUNDS } from "../limits.js";
import { findSound, putSound, soundContent } from "./board.js";
import { bringBack } from "./copies.js";

const keyOf = ({ id, audio }) => `${id}/${audio}`;

/** The button that an entry was a take of. A restored one has a new ID, and its old place. */
export const buttonOf = (board, { sound }) =>
  findSound(board, sound.id) ??
  board.sounds.find(({ place }) => place === sound.place);

/** Tells whether a board still has a sound's audio: on its button, or on a twin. */
function audioKeptBy(board) {
  const contents = new Set(board.sounds.map(soundContent));
  return (sound) =>
    buttonOf(board, { sound })?.audio === sound.audio ||
    contents.has(soundContent(sound));
}

export const unexpired = (entries, now) =>
  entries.filter(({ at }) => now - at < DELETED_LIFETIME_MS);

function entryFor(sound, at) {
  const { id, label, emoji, colour, durationMs, audio, place, source } = sound;
  return {
    key: keyOf(sound),
    at,
    sound: { id, label, emoji, colour, durationMs, audio, place, source },
  };
}

/** The list once a board has gone from `before` to `after`. */
export function noteLosses(entries, before, after, now) {
  const isKept = audioKeptBy(after);
  const lost = before.sounds
    .filter((sound) => sound.audio && !isKept(sound))
    .map((sound) => entryFor(sound, now));
  const lostKeys = new Set(lost.map(({ key }) => key));
  const earlier = unexpired(entries, now).filter(
    ({ key, sound }) => !lostKeys.has(key) && !isKept(sound),
  );
  // Room for all that one merge can take.
  return [...lost, ...earlier].slice(0, MAX_STORED_SOUNDS);
}

/** An earlier take goes back on its button. A sound with no button gets one. */
export function restoreEntry(board, entries, key, by) {
  const entry = entries.find((one) => one.key === key);
  if (!entry) throw new UserError("This is no longer in Recently deleted.");
  const { audio, durationMs } = entry.sound;
  const button = buttonOf(board, entry);
  return button
    ? putSound(board, { id: button.id, audio, durationMs }, by)
    : bringBack(board, [entry.sound], by);
}

/** As putSound. A sound that a friend deleted meanwhile comes back with the edit. */
export function saveEdit(board, entries, fields, by) {
  const entry = entries.find(({ sound }) => sound.id === fields.id);
  if (!entry || findSound(board, fields.id)) return putSound(board, fields, by);
  const button = buttonOf(board, entry);
  return button
    ? putSound(board, { ...fields, id: button.id }, by)
    : bringBack(board, [{ ...entry.sound, ...fields }], by);
}
