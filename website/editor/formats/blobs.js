/**
 * blobs.js
 * Reading parts of a file, so that a large one is never in memory.
 */

import { checkSoundBytes } from "../limits.js";

export const bytesAt = async (file, start, end) =>
  new Uint8Array(await file.slice(start, end).arrayBuffer());

export const viewOf = ({ buffer, byteOffset, length }) =>
  new DataView(buffer, byteOffset, length);

/** One character for each byte. */
export const textOf = (bytes) => String.fromCharCode(...bytes);

/** A picked file is only a pointer to the disk, where it may be moved or changed. */
export function ownCopy(file) {
  checkSoundBytes(file.size);
  return file instanceof File ? new Response(file.stream()).blob() : file;
}

/**
 * The `{start, end}` of each kind of part in a file that is a row of parts.
 * `describe(view, text)` reads a part's header, as `{kind, header, size}`.
 */
export async function findParts(file, from, describe) {
  const parts = {};
  for (let at = from, count = 0; at + 16 <= file.size && count < 64; count++) {
    const bytes = await bytesAt(file, at, at + 16);
    const { kind, header, size } = describe(viewOf(bytes), textOf(bytes));
    const start = at + header;
    at = size < 0 ? file.size : Math.min(file.size, start + size);
    parts[kind] ??= { start, end: at };
  }
  return parts;
}
