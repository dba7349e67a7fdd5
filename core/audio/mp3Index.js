/**
 * mp3Index.js
 * Finds every frame of an MP3 without decoding it. The length comes from the
 * frames themselves, since headers are often missing or wrong.
 */

import { UserError } from "../errors.js";
import { MEGABYTE } from "../limits.js";
import { describeFrame, frameKind, frameSize } from "./mp3Frames.js";
import { readLengthHeader } from "./mp3Header.js";
import { otherFormat, tagSize, withoutLastTag } from "./mp3Tags.js";

// Pictures hold bytes that look like one header, but not like several in a row.
const CONVINCING_RUN = 4;
// Bounds the search in a large file that is something else.
const MAX_JUNK_BYTES = 8 * MEGABYTE;
const CONVERT = "Convert it to a standard MP3 and try again.";

const endsSound = (bytes, at) =>
  at <= bytes.length && (at + 4 > bytes.length || tagSize(bytes, at) > 0);

function startsRun(bytes, start) {
  const kind = frameKind(bytes, start);
  for (let at = start, count = 0; count < CONVINCING_RUN; count++) {
    if (count >= 2 && endsSound(bytes, at)) return true;
    const size = frameSize(bytes, at);
    if (!size || frameKind(bytes, at) !== kind) return false;
    at += size;
  }
  return true;
}

function skipTags(bytes, start) {
  let at = start;
  for (let size; (size = tagSize(bytes, at));) at += size;
  return at;
}

/** The offsets of all whole frames. Throws, with `changesAt`, if their kind changes. */
function findFrames(bytes) {
  const offsets = [];
  let kind;
  let junk = 0;
  let at = 0;
  while ((at = skipTags(bytes, at)) < bytes.length && junk < MAX_JUNK_BYTES) {
    if (!startsRun(bytes, at)) {
      const next = bytes.indexOf(0xff, at + 1);
      if (next < 0) break;
      junk += next - at;
      at = next;
      continue;
    }
    kind ??= frameKind(bytes, at);
    if (frameKind(bytes, at) !== kind) {
      const error = new UserError(
        `This MP3 switches between mono and stereo, or between sample rates, part-way through. ${CONVERT}`,
      );
      throw Object.assign(error, { changesAt: at });
    }
    let size = frameSize(bytes, at);
    while (size && frameKind(bytes, at) === kind) {
      const nextSize = frameSize(bytes, at + size);
      // A frame that was cut short would take in the tag or frame behind it.
      if (!nextSize && !endsSound(bytes, at + size)) {
        at += 1;
        break;
      }
      offsets.push(at);
      at += size;
      size = nextSize;
    }
  }
  return offsets;
}

function whyUnreadable(bytes) {
  if (bytes.length === 0) return "This file is empty.";
  const at = skipTags(bytes, 0);
  if (bytes[at] === 0xff && bytes[at + 1] >= 0xe0) {
    const layer = (bytes[at + 1] >> 1) & 3;
    if (layer === 0) return "This is an AAC file, not an MP3.";
    if (layer === 2) return "This is an MP2 file, not an MP3.";
    if (layer === 1 && bytes[at + 2] < 0x10) {
      return `This MP3 has a free-format bitrate, which phones and browsers can't play. ${CONVERT}`;
    }
  }
  return at > 0
    ? "This file has MP3 tags but no MP3 sound. It may not have finished downloading."
    : "This file isn't an MP3.";
}

/**
 * Gives `{bytes, offsets, sampleRate, channels, samplesPerFrame, skipStart,
 * sampleCount, durationMs}`, or throws a UserError that names the cause.
 * `sampleCount` and `durationMs` leave out the encoder's own silence, of which
 * `skipStart` samples come first.
 */
export function indexMp3(bytes) {
  const format = otherFormat(bytes);
  if (format) throw new UserError(`This is ${format}, not an MP3.`);

  const offsets = findFrames(withoutLastTag(bytes));
  if (offsets.length === 0) throw new UserError(whyUnreadable(bytes));
  const { sampleRate, channels, samplesPerFrame } = describeFrame(
    bytes,
    offsets[0],
  );
  const header = readLengthHeader(bytes, offsets[0]);
  if (header) offsets.shift();
  const skipStart = header?.skipStart ?? 0;
  // In a file that was cut or joined, the header describes another ending.
  const skipEnd = header?.frames === offsets.length ? header.skipEnd : 0;
  const sampleCount = offsets.length * samplesPerFrame - skipStart - skipEnd;
  if (sampleCount <= 0) throw new UserError("This MP3 holds no sound.");

  return {
    bytes,
    offsets,
    sampleRate,
    channels,
    samplesPerFrame,
    skipStart,
    sampleCount,
    durationMs: Math.round((sampleCount * 1000) / sampleRate),
  };
}
