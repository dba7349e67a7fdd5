/**
 * board.js
 * A board is what members have in common, and these are the edits to it.
 *
 *   {name, emoji, revision, nameRevision, emojiRevision, orderRevision,
 *    order: [id], removed: [id],
 *    sounds: [{id, label, emoji, colour, durationMs, audio, revision}]}
 *
 * `audio` is a name from audioName.js, or null when damaged. Where it is older
 * than the rest of its sound, `audioFrom` is the version that brought it.
 * `sounds` is kept in the order shown. Every edit takes the next revision and
 * stamps the part that it changed. Other fields pass through untouched.
 */

import { UserError } from "../errors.js";
import { fingerprint } from "../identity.js";
import { MAX_SOUNDS } from "../limits.js";
import { tidyText } from "../text.js";

/** A pack has no group of its own: each import gets a fresh topic and key. */
export const PACK_IDENTITY = {
  topicId: "0".repeat(32),
  keyB64: `${"A".repeat(43)}=`,
};

export const BOARD_FULL = `A group holds at most ${MAX_SOUNDS} sounds.`;

/** At revision 0, as from a join link, it loses to whatever a file says. */
export function createBoard({ name, emoji, revision = 1, ...identity }) {
  return {
    ...identity,
    name: tidyText(name),
    emoji,
    revision,
    nameRevision: revision,
    emojiRevision: revision,
    orderRevision: revision,
    order: [],
    removed: [],
    sounds: [],
  };
}

export const visibleSounds = (board) => board.sounds.slice(0, MAX_SOUNDS);

/** A merge may pass the limit: these wait off the board until there is room. */
export const waitingSounds = (board) => board.sounds.slice(MAX_SOUNDS);

export const roomLeft = (board) =>
  Math.max(0, MAX_SOUNDS - board.sounds.length);

export const findSound = (board, soundId) =>
  board.sounds.find(({ id }) => id === soundId);

/** Sorts by `order`. Sounds that it does not name come last, by ID. */
export function arrange(sounds, order) {
  const places = new Map(order.map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? order.length;
  return [...sounds].sort(
    (a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1),
  );
}

const withOrder = (board, sounds, revision) => ({
  ...board,
  sounds,
  order: sounds.map(({ id }) => id),
  orderRevision: revision,
  revision,
});

/** The version of a sound, without its audio. */
export const faceOf = ({ revision, colour, emoji, label }) => ({
  revision,
  colour,
  emoji,
  label,
});

/** Adds a sound at the end, or replaces the one with the same ID. */
export function putSound(board, fields) {
  const { id, label, emoji, colour, durationMs, audio } = fields;
  if (board.removed.includes(id)) {
    throw new UserError("This sound has been deleted from the group.");
  }
  const revision = board.revision + 1;
  const before = findSound(board, id);
  const sound = {
    id,
    label: tidyText(label),
    emoji,
    colour,
    durationMs: Math.round(durationMs),
    audio,
    revision,
    // A new label must not undo a recording that a friend made meanwhile.
    ...(audio &&
      audio === before?.audio && {
        audioFrom: faceOf(before.audioFrom ?? before),
      }),
  };
  if (before) {
    const sounds = board.sounds.map((old) => (old.id === id ? sound : old));
    return { ...board, sounds, revision };
  }
  if (roomLeft(board) === 0) {
    throw new UserError(BOARD_FULL, "Delete one to make room.");
  }
  return withOrder(board, [...board.sounds, sound], revision);
}

export function removeSound(board, soundId) {
  if (!findSound(board, soundId)) return board;
  return {
    ...board,
    sounds: board.sounds.filter(({ id }) => id !== soundId),
    removed: [...board.removed, soundId].sort(),
    revision: board.revision + 1,
  };
}

export function moveSound(board, soundId, place) {
  const sound = findSound(board, soundId);
  if (!sound || board.sounds[place] === sound) return board;
  const sounds = board.sounds.filter((other) => other !== sound);
  sounds.splice(place, 0, sound);
  return withOrder(board, sounds, board.revision + 1);
}

/** Stamps only what differs, so that it does not undo a friend's other change. */
export function renameBoard(board, { name, emoji }) {
  const revision = board.revision + 1;
  const tidy = tidyText(name);
  return {
    ...board,
    ...(tidy !== board.name && {
      name: tidy,
      nameRevision: revision,
      revision,
    }),
    ...(emoji !== board.emoji && { emoji, emojiRevision: revision, revision }),
  };
}

/** What people see and hear of a sound, as comparable text. */
export const soundContent = ({ label, emoji, colour, audio }) =>
  JSON.stringify([label, emoji, colour, audio]);

/** Equal on two devices exactly when their boards look and sound the same. */
export function boardDigest({ name, emoji, sounds }) {
  const content = sounds.map((sound) => sound.id + soundContent(sound));
  return fingerprint(JSON.stringify([name, emoji, content]));
}
