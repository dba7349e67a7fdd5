/**
 * revisions.js
 * Boards that have revisions and no stamps: a file with only the spec's
 * fields, and all that release 0.1.0 stored.
 */

import { findSound, keptRemovals } from "./board.js";
import { inPlaceOrder, placeAt } from "./places.js";
import { clockOf, countOn, isTimed, stampEach } from "./stamps.js";

/** Sounds that `order` does not name come last, by ID. */
export function stampByRevision(old) {
  const { nameRevision, emojiRevision, orderRevision, order, ...board } = old;
  const indexes = new Map(order.map((id, index) => [id, index]));
  const sounds = old.sounds.map(({ revision, audioFrom, ...sound }) => ({
    ...sound,
    place: placeAt((indexes.get(sound.id) ?? order.length) + 1, sound.id),
    stamps: {
      added: 0,
      ...stampEach(["label", "emoji", "colour"], revision),
      audio: audioFrom?.revision ?? revision,
      place: indexes.has(sound.id) ? orderRevision : 0,
    },
  }));
  return {
    ...board,
    stamps: { name: nameRevision, emoji: emojiRevision },
    removed: keptRemovals(old.removed.map((id) => [id, 0])),
    sounds: inPlaceOrder(sounds),
  };
}

/**
 * Any time beats any revision, yet a file with no stamps must update a group
 * whose revision is lower. So what it changes counts as the latest edit.
 */
export function stampAgainst(local, unstamped) {
  const latest = [countOn(clockOf(local)), ""];
  function restamp(theirs, ours) {
    const newer = Object.keys(theirs.stamps).filter(
      (part) =>
        theirs.stamps[part] > local.revision &&
        isTimed(ours?.stamps[part]) &&
        theirs[part] !== ours[part],
    );
    const stamps = { ...theirs.stamps, ...stampEach(newer, latest) };
    return { ...theirs, stamps };
  }
  return {
    ...restamp(unstamped, local),
    sounds: unstamped.sounds.map((sound) =>
      restamp(sound, findSound(local, sound.id)),
    ),
  };
}
