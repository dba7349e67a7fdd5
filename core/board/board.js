/**
 * board.js
 * A board is what members have in common, and these are the edits to it.
 *
 *   {name, emoji, revision, stamps, removed: {id: time},
 *    sounds: [{id, label, emoji, colour, durationMs, audio, place, stamps}]}
 *
 * `audio` is a name from audioName.js, or null when damaged. `sounds` is kept in
 * the order shown. An edit takes the next revision and stamps only the parts
 * that it changed (stamps.js). Other fields pass through untouched.
 */

import { UserError } from "../errors.js";
import { fingerprint } from "../identity.js";
import { MAX_REMOVALS, MAX_SOUNDS } from "../limits.js";
import { tidyText } from "../text.js";
import { inPlaceOrder, placeAt, placeBetween } from "./places.js";
import {
  BOARD_PARTS,
  countOn,
  nextStamp,
  revisionOf,
  SOUND_PARTS,
  stampEach,
} from "./stamps.js";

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
    stamps: stampEach(BOARD_PARTS, revision),
    removed: {},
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

export const isRemoved = (board, soundId) => soundId in board.removed;

/** Removals as a board keeps them: the newest, from `[id, time]` pairs. */
export const keptRemovals = (pairs) =>
  Object.fromEntries(
    [...pairs]
      .sort(([a, timeA], [b, timeB]) => timeB - timeA || (a < b ? -1 : 1))
      .slice(0, MAX_REMOVALS),
  );

const revised = (board, changes) => ({
  ...board,
  ...changes,
  revision: countOn(board.revision),
});

/** `item` with those of `values` that differ, stamped. The same `item` if none does. */
function withParts(item, values, stamp) {
  const changes = Object.entries(values).filter(
    ([part, value]) => value !== undefined && value !== item[part],
  );
  if (changes.length === 0) return item;
  const parts = changes.map(([part]) => part);
  return {
    ...item,
    ...Object.fromEntries(changes),
    stamps: { ...item.stamps, ...stampEach(parts, stamp) },
  };
}

/** Gives `sounds[index]` a place between its neighbours, or all of them new places. */
function placed(sounds, index, stamp) {
  const [before, sound, after] = [-1, 0, 1].map((by) => sounds[index + by]);
  const place = placeBetween(before?.place, after?.place, sound.id);
  return sounds.map((one, at) => {
    if (place && one !== sound) return one;
    return withParts(one, { place: place ?? placeAt(at + 1, one.id) }, stamp);
  });
}

/** Adds a sound at its `place` or else at the end, even past the board's limit. */
export function insertSound(board, fields, by) {
  const { id, label, emoji, colour, durationMs, audio } = fields;
  const added = nextStamp(board, by);
  const revision = revisionOf(added);
  const sound = {
    id,
    label: tidyText(label),
    emoji,
    colour,
    durationMs: Math.round(durationMs),
    audio,
    place: fields.place ?? placeAt(added[0], id),
    // Adding is no edit: a friend's change to the same pack sound must stand.
    stamps: {
      added,
      ...stampEach(SOUND_PARTS, revision),
      place: [0, "", revision],
    },
  };
  const sounds = [...board.sounds, sound];
  const last = board.sounds[board.sounds.length - 1];
  const fits = fields.place || !last || last.place < sound.place;
  return revised(board, {
    sounds: fits
      ? inPlaceOrder(sounds)
      : placed(sounds, sounds.length - 1, added),
  });
}

export function demandRoom(board, count = 1) {
  if (count > roomLeft(board)) {
    throw new UserError(BOARD_FULL, "Delete one to make room.");
  }
}

/** Adds a sound at the end, or changes the given fields of the one with its ID. */
export function putSound(board, { place, ...fields }, by) {
  const { id, label, emoji, colour, durationMs, audio } = fields;
  if (isRemoved(board, id)) {
    throw new UserError("This sound has been deleted from the group.");
  }
  const before = findSound(board, id);
  if (!before) {
    demandRoom(board);
    return insertSound(board, fields, by);
  }
  const sound = withParts(
    before,
    { label: label && tidyText(label), emoji, colour, audio },
    nextStamp(board, by),
  );
  if (sound === before) return board;
  if (sound.audio !== before.audio) sound.durationMs = Math.round(durationMs);
  return revised(board, {
    sounds: board.sounds.map((old) => (old === before ? sound : old)),
  });
}

export function removeSound(board, soundId, by) {
  if (!findSound(board, soundId)) return board;
  const [time] = nextStamp(board, by);
  return revised(board, {
    sounds: board.sounds.filter(({ id }) => id !== soundId),
    removed: keptRemovals([...Object.entries(board.removed), [soundId, time]]),
  });
}

export function moveSound(board, soundId, position, by) {
  const sound = findSound(board, soundId);
  const index = Math.min(position, board.sounds.length - 1);
  if (!sound || board.sounds[index] === sound) return board;
  const sounds = board.sounds.filter((other) => other !== sound);
  sounds.splice(index, 0, sound);
  return revised(board, {
    sounds: placed(sounds, index, nextStamp(board, by)),
  });
}

/** Changes the `name`, the `emoji` or both. */
export function renameBoard(board, { name, emoji }, by) {
  const values = { name: name && tidyText(name), emoji };
  const renamed = withParts(board, values, nextStamp(board, by));
  return renamed === board ? board : revised(renamed);
}

/** What people see and hear of a sound, as comparable text. */
export const soundContent = ({ label, emoji, colour, audio }) =>
  JSON.stringify([label, emoji, colour, audio]);

/** Equal on two devices exactly when their boards look and sound the same. */
export function boardDigest({ name, emoji, sounds }) {
  const content = sounds.map((sound) => sound.id + soundContent(sound));
  return fingerprint(JSON.stringify([name, emoji, content]));
}
