/**
 * blobZip.js
 * Zips of Blobs, too large to hold in memory. A written zip only points at its
 * files, where every zip library would copy them.
 */

import { BlobReader, ZipReader } from "@zip.js/zip.js/lib/zip-core-custom.js";
import CRC32 from "crc-32";

import { entryKey, TOO_LARGE } from "../../../core/file/archive.js";

const PIECE_BYTES = 2 ** 22;
const VERSION = 20;
const UTF8_NAMES = 0x800;
// 1 January 2000: the same project gives the same bytes, and tells no time.
const DATE = (20 << 9) | (1 << 5) | 1;

const short = (...values) => values.flatMap((n) => [n & 0xff, (n >> 8) & 0xff]);
const long = (...values) => values.flatMap((n) => short(n, n >>> 16));

async function checksumOf(blob) {
  let sum = 0;
  for (let at = 0; at < blob.size; at += PIECE_BYTES) {
    const piece = await blob.slice(at, at + PIECE_BYTES).arrayBuffer();
    sum = CRC32.buf(new Uint8Array(piece), sum);
  }
  return sum;
}

/** Zips `[name, Blob]` pairs of under 4 GB in all. Audio does not shrink, so nothing is deflated. */
export async function zipBlobs(files) {
  const [parts, directory] = [[], []];
  let at = 0;
  for (const [path, blob] of files) {
    const name = [...new TextEncoder().encode(path)];
    const about = [
      ...short(VERSION, UTF8_NAMES, 0, 0, DATE),
      ...long(await checksumOf(blob), blob.size, blob.size),
      ...short(name.length, 0),
    ];
    const header = Uint8Array.of(...long(0x04034b50), ...about, ...name);
    parts.push(header, blob);
    directory.push(...long(0x02014b50), ...short(VERSION), ...about);
    directory.push(...short(0, 0, 0), ...long(0, at), ...name);
    at += header.length + blob.size;
  }
  const ending = [
    ...long(0x06054b50),
    ...short(0, 0, files.length, files.length),
    ...long(directory.length, at),
    ...short(0),
  ];
  // Browsers add ".zip" to the name of a download whose type is a zip's.
  return new Blob([...parts, Uint8Array.from([...directory, ...ending])], {
    type: "application/octet-stream",
  });
}

/** The zip's entries by `entryKey`, without macOS's extras. Rejects if it is no zip. */
export async function openZip(blob) {
  const options = { useWebWorkers: false, checkSignature: true };
  const entries = await new ZipReader(
    new BlobReader(blob),
    options,
  ).getEntries();
  return new Map(
    entries
      .filter(({ directory }) => !directory)
      .map((entry) => [entryKey(entry.filename), entry])
      .filter(([key]) => !key.startsWith("__macosx/")),
  );
}

/** The entry as a Blob, TOO_LARGE as soon as it passes `limit`, or null if damaged. */
export async function unzipEntry(entry, limit) {
  const parts = [];
  let size = 0;
  const write = (piece) => {
    if ((size += piece.length) > limit) throw new RangeError(TOO_LARGE);
    parts.push(new Blob([piece]));
  };
  try {
    await entry.getData(new WritableStream({ write }));
    return new Blob(parts);
  } catch {
    return size > limit ? TOO_LARGE : null;
  }
}
