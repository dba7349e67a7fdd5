/**
 * files.js
 * The encoded audio that this tab's project and its undo history refer to.
 */

const files = new Map();

// Files as they were picked, which may hold a picture beside their sound. They are never saved.
const picked = new Map();

export const pickedFile = (id) => picked.get(id);

export const notePicked = (id, file) => picked.set(id, file);

export const storedFile = (id) => files.get(id);

export const storeFile = (id, blob) => files.set(id, blob);

export function storeFiles(map) {
  for (const [id, blob] of map) storeFile(id, blob);
}

/** A Map of those of `ids` that are here. */
export const filesOf = (ids) =>
  new Map(ids.filter((id) => files.has(id)).map((id) => [id, files.get(id)]));

/** Forgets every file but those of `ids`, and gives the IDs that went. */
export function keepOnly(ids) {
  const gone = [...files.keys()].filter((id) => !ids.includes(id));
  for (const id of gone) files.delete(id);
  return gone;
}
