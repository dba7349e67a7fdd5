/**
 * placedMix.js
 * Whether the timeline's sound is on the board, so that it may make way.
 */

import { fingerprint } from "../../../core/identity.js";

// Reading a stored project puts keys in another order.
const inKeyOrder = (_, value) =>
  value?.constructor === Object
    ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

const digestOf = ({ clips, tracks, window }) =>
  fingerprint(JSON.stringify([clips, tracks, window], inKeyOrder));

/** Notes that the button `entryId` has the sound of the timeline of `mixed`. */
export function markPlaced(project, entryId, mixed = project) {
  return { ...project, placed: { entryId, digest: digestOf(mixed) } };
}

/** The button that has the timeline's sound as it is now, if any. */
export function placedEntry(project) {
  const { placed, board } = project;
  return placed?.digest === digestOf(project)
    ? board.entries.find(({ id }) => id === placed.entryId)
    : undefined;
}
