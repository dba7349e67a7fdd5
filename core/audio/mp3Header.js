/**
 * mp3Header.js
 * The silent first frame ("Xing" or "Info") that tells players how many frames
 * follow, and how many samples to leave out at each end.
 */

import {
  DECODER_DELAY,
  describeFrame,
  frameSize,
  silentFrame,
} from "./mp3Frames.js";
import { spells } from "./mp3Tags.js";

// The optional fields, in order: frames, bytes, seek table, quality.
const FIELD_SIZES = [4, 4, 100, 4];
const ENCODER_NAMES = ["LAME", "Lavf", "Lavc"];
const ENCODER_SIZE = 36;
const GAPS_AT = 21;

const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const markerAt = (bytes, at) => at + 4 + describeFrame(bytes, at).sideSize;

/** `{frames, skipStart, skipEnd}`, or null if the frame at `at` holds sound. */
export function readLengthHeader(bytes, at) {
  const frame = bytes.subarray(at, at + frameSize(bytes, at));
  const header = { frames: 0, skipStart: 0, skipEnd: 0 };
  if (spells(frame, 36, "VBRI")) return header;
  const marker = markerAt(frame, 0);
  if (!spells(frame, marker, "Xing") && !spells(frame, marker, "Info")) {
    return null;
  }
  const flags = frame[marker + 7];
  const encoderAt = FIELD_SIZES.reduce(
    (end, size, bit) => (flags & (1 << bit) ? end + size : end),
    marker + 8,
  );
  const hasGaps =
    encoderAt + GAPS_AT + 3 <= frame.length &&
    ENCODER_NAMES.some((name) => spells(frame, encoderAt, name));
  if (!hasGaps) return header;
  const view = viewOf(frame);
  const gaps = view.getUint32(encoderAt + GAPS_AT - 1) & 0xffffff;
  return {
    frames: flags & 1 ? view.getUint32(marker + 8) : 0,
    skipStart: (gaps >> 12) + DECODER_DELAY,
    skipEnd: Math.max(0, (gaps & 0xfff) - DECODER_DELAY),
  };
}

/** The header for `frames`. `skipStart` is at least the decoder's delay. */
export function writeLengthHeader(frames, { skipStart, skipEnd }) {
  const fieldsSize = FIELD_SIZES.reduce((sum, size) => sum + size, 8);
  const header = silentFrame(frames[0], 0, fieldsSize + ENCODER_SIZE);
  const view = viewOf(header);
  const spell = (at, text) => header.set(new TextEncoder().encode(text), at);

  let total = header.length;
  const starts = frames.map(({ length }) => (total += length) - length);
  const marker = markerAt(header, 0);
  spell(marker, "Xing");
  view.setUint32(marker + 4, 0b1111);
  view.setUint32(marker + 8, frames.length);
  view.setUint32(marker + 12, total);
  for (let percent = 1; percent < 100; percent++) {
    const start = starts[Math.floor((frames.length * percent) / 100)];
    header[marker + 16 + percent] = (256 * start) / total;
  }

  // Players look for the gaps only behind a name that they know.
  const encoderAt = marker + fieldsSize;
  spell(encoderAt, "LAME3.100");
  view.setUint32(
    encoderAt + GAPS_AT - 1,
    ((skipStart - DECODER_DELAY) << 12) | (skipEnd + DECODER_DELAY),
  );
  view.setUint32(encoderAt + 28, total);
  return header;
}
