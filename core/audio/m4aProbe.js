/**
 * m4aProbe.js
 * Reads the length of an m4a file from its boxes, and checks that it is whole.
 */

import { spells } from "./mp3Tags.js";

/** The boxes inside `parent`, as `{at, start, end}`. Throws if one is cut short. */
function children(view, parent) {
  const boxes = [];
  for (let at = parent.start; at + 8 <= parent.end;) {
    const stated = view.getUint32(at);
    const isLarge = stated === 1;
    const size = isLarge ? readLong(view, at + 8) : stated || parent.end - at;
    if (size < 8 || at + size > parent.end) throw new RangeError("Cut box");
    boxes.push({ at, start: at + (isLarge ? 16 : 8), end: at + size });
    at += size;
  }
  return boxes;
}

const readLong = (view, at) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

function measure(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const all = (parent, type) =>
    children(view, parent).filter(({ at }) => spells(bytes, at + 4, type));
  const find = (parent, path) =>
    path.split("/").reduce((box, type) => box && all(box, type)[0], parent);
  const isLong = (box) => bytes[box.start] === 1;
  const timescale = (box) =>
    view.getUint32(box.start + (isLong(box) ? 20 : 12));

  const file = { start: 0, end: bytes.length };
  const movie = find(file, "moov");
  const data = find(file, "mdat");
  if (!movie || !data || data.end === data.start) return null;
  const track = all(movie, "trak").find((candidate) => {
    const codecs = find(candidate, "mdia/minf/stbl/stsd");
    return codecs && spells(bytes, codecs.start + 12, "mp4a");
  });
  const times = find(track, "mdia/minf/stbl/stts");
  const media = find(track, "mdia/mdhd");
  if (!times || !media) return null;

  let ticks = 0;
  for (let at = times.start + 8; at + 8 <= times.end; at += 8) {
    ticks += view.getUint32(at) * view.getUint32(at + 4);
  }
  const seconds = ticks / timescale(media);

  // An edit list leaves out the encoder's own silence.
  const edits = find(track, "edts/elst");
  const header = find(movie, "mvhd");
  if (!edits || !header || view.getUint32(edits.start + 4) !== 1) {
    return seconds;
  }
  const kept = isLong(edits)
    ? readLong(view, edits.start + 8)
    : view.getUint32(edits.start + 8);
  return Math.min(seconds, kept / timescale(header) || seconds);
}

export const looksLikeM4a = (bytes) => spells(bytes, 4, "ftyp");

/** The length in ms, or null unless the file holds a whole AAC track. */
export function m4aDurationMs(bytes) {
  try {
    const durationMs = Math.round(measure(bytes) * 1000);
    return Number.isFinite(durationMs) && durationMs > 0 ? durationMs : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
