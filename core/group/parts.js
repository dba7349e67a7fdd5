/**
 * parts.js
 * Which parts of a file that was sent in several have been opened here:
 * `{of, revision, had}`, or null when none is awaited.
 */

import { findSound } from "../board/board.js";

/** After `group` takes in a file's board. A whole file that is as new settles it. */
export function partsAfter(group, { part, revision, sounds }) {
  const { parts } = group;
  if (!part) return parts && revision < parts.revision ? parts : null;
  // Whoever had these sounds already got them along with the rest.
  if (!parts && sounds.every(({ id }) => findSound(group, id))) return null;
  const isSameFile = parts?.of === part.of && parts.revision === revision;
  const had = [...new Set([...(isSameFile ? parts.had : []), part.number])];
  return had.length < part.of ? { of: part.of, revision, had } : null;
}

export function describeMissingParts(parts) {
  if (!parts) return null;
  const { of, had } = parts;
  if (of - had.length > 1)
    return `${of - had.length} of ${of} parts are missing`;
  let number = 1;
  while (had.includes(number)) number++;
  return `Part ${number} of ${of} is missing`;
}
