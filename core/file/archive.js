/**
 * archive.js
 * Reads zip entries as people's tools write them, without inflating a bomb.
 */

import CRC32 from "crc-32";
import JSZip from "jszip";

export const TOO_LARGE = "too large";

/** Windows writes backslashes, macOS decomposes accents, and both ignore case. */
export const entryKey = (path) =>
  path
    .replace(/\\/g, "/")
    .replace(/^(\.?\/)+/, "")
    .normalize("NFC")
    .toLowerCase();

/** Counts directory records by their mark, `PK\1\2`: jszip trusts no stated count either. */
export function countEntries(bytes) {
  let count = 0;
  for (
    let at = bytes.indexOf(0x50);
    at !== -1;
    at = bytes.indexOf(0x50, at + 1)
  ) {
    if (bytes[at + 1] === 0x4b && bytes[at + 2] === 1 && bytes[at + 3] === 2)
      count++;
  }
  return count;
}

/** The archive's files by `entryKey`, without macOS's extras. Rejects if no zip. */
export async function openArchive(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const entries = new Map();
  for (const entry of Object.values(zip.files)) {
    const key = entryKey(entry.name);
    if (!entry.dir && !key.startsWith("__macosx/")) entries.set(key, entry);
  }
  return entries;
}

function concatenate(chunks, size) {
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The entry's bytes, TOO_LARGE as soon as they pass `limit`, or null if damaged. */
export function inflate(entry, limit) {
  // jszip checks sums only by inflating everything, with no limit.
  const { crc32 } = entry._data;
  return new Promise((resolve) => {
    const chunks = [];
    let size = 0;
    const stream = entry.internalStream("uint8array");
    stream
      .on("data", (chunk) => {
        size += chunk.length;
        if (size <= limit) return chunks.push(chunk);
        stream.pause();
        resolve(TOO_LARGE);
      })
      .on("error", () => resolve(null))
      .on("end", () => {
        if (size > limit) return;
        const bytes = concatenate(chunks, size);
        resolve(CRC32.buf(bytes) === crc32 ? bytes : null);
      })
      .resume();
  });
}

/** Zips `[name, content]` pairs. Audio does not shrink, so nothing is deflated. */
export function buildArchive(files) {
  const zip = new JSZip();
  // A fixed date: the same board gives the same bytes, and tells no time.
  const date = new Date(Date.UTC(2000, 0, 1));
  for (const [name, content] of files) zip.file(name, content, { date });
  return zip.generateAsync({ type: "uint8array" });
}
