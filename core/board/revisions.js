/**
 * revisions.js
 * Boards that have revisions and no stamps: a file with only the spec's
 * fields, and all that release 0.1.0 writes. There the higher revision wins.
 */

import { findSound, keptRemovals } from "./board.js";
import { inPlaceOrder, placeAt } from "./places.js";
import { clockOf, countOn, isTimed, revisionOf, stampEach } from "./stamps.js";

/** Sounds that `order` does not name come last, by ID. */
export function stampByRevision(old) {
  const {
    nameRevision,
    emojiRevision,
    orderRevision: ordered,
    order,
    ...board
  } = old;
  const indexes = new Map(order.map((id, index) => [id, index]));
  const sounds = old.sounds.map(({ revision, audioFrom, ...sound }) => ({
    ...sound,
    place: placeAt((indexes.get(sound.id) ?? order.length) + 1, sound.id),
    stamps: {
      added: 0,
      ...stampEach(["label", "emoji", "colour"], revision),
      audio: audioFrom?.revision ?? revision,
      place: indexes.has(sound.id) ? ordered : 0,
    },
  }));
  return {
    ...board,
    stamps: { name: nameRevision, emoji: emojiRevision },
    removed: keptRemovals(old.removed.map((id) => [id, 0])),
    sounds: inPlaceOrder(sounds),
  };
}

const highest = (stamps) => Math.max(0, ...stamps.map(revisionOf));

/** A revision is of a whole sound, but for its audio. */
export const soundRevision = ({ stamps }) =>
  highest([stamps.label, stamps.emoji, stamps.colour, stamps.audio]);

export const orderRevision = ({ sounds }) =>
  highest(sounds.map(({ stamps }) => stamps.place));

/** Gives the sounds of a file that has only an order places among ours. */
function placeAmong(local, { sounds }, latest) {
  const placeOf = ({ id }) => findSound(local, id)?.place;
  const appended = sounds.map((sound, index) => ({
    ...sound,
    place: placeOf(sound) ?? placeAt(latest[0] + index, sound.id),
    stamps: { ...sound.stamps, place: 0 },
  }));
  const isReordered =
    orderRevision({ sounds }) >= orderRevision(local) &&
    inPlaceOrder(appended).some((sound, index) => sound !== appended[index]);
  if (!isReordered) return appended;
  return sounds.map((sound) => ({
    ...sound,
    stamps: { ...sound.stamps, place: latest },
  }));
}

/**
 * Any time beats any revision, yet a higher revision must update a group. So
 * what a file changes at one, with no new stamp to show for it, counts as the
 * latest edit. That covers a manifest edited by hand, too.
 */
export function stampAgainst(local, incoming) {
  const latest = [countOn(clockOf(local)), "", incoming.revision];

  function isUnstampedEdit(theirs, ours, part) {
    const [stamp, ourStamp] = [theirs.stamps[part], ours.stamps[part]];
    const differs = theirs[part] && ours[part] && theirs[part] !== ours[part];
    if (part === "place" || !differs) {
      return false;
    }
    if (!incoming.unstamped) {
      return incoming.revision > local.revision && `${stamp}` === `${ourStamp}`;
    }
    const isOfLook = ours !== local && part !== "audio";
    const ourRevision = isOfLook ? soundRevision(ours) : revisionOf(ourStamp);
    return isTimed(ourStamp) && stamp > ourRevision;
  }

  function restamp(theirs, ours) {
    const edited = Object.keys(theirs.stamps).filter(
      (part) => ours && isUnstampedEdit(theirs, ours, part),
    );
    const stamps = { ...theirs.stamps, ...stampEach(edited, latest) };
    return { ...theirs, stamps };
  }

  const needsPlaces =
    incoming.unstamped &&
    local.sounds.some(({ stamps }) => isTimed(stamps.place));
  const sounds = needsPlaces
    ? placeAmong(local, incoming, latest)
    : incoming.sounds;
  return {
    ...restamp(incoming, local),
    sounds: sounds.map((sound) => restamp(sound, findSound(local, sound.id))),
  };
}
