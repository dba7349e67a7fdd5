/**
 * mp3.js
 * An MP3 as a sound. Only the places of its frames are kept in memory.
 */

import { cutMp3 } from "../../../core/audio/mp3Cut.js";
import { indexMp3 } from "../../../core/audio/mp3Index.js";
import { UserError } from "../../../core/errors.js";
import { mixInto, silence } from "../../studio/engine/audio.js";
import { createSourceReader } from "../../studio/engine/sourceReader.js";
import { SAMPLE_RATE, toFrames } from "../../studio/model/frames.js";
import { checkSoundBytes } from "../limits.js";
import { bytesAt } from "./blobs.js";
import { notSound } from "./refusals.js";

// At the lowest bitrates, a frame's sound may begin this many frames earlier.
const LEAD_FRAMES = 64;
const MAX_FRAME_BYTES = 1441;

// Browsers decode only on the page, and each trims an MP3's ends in its own way.
export async function newMpegDecoder() {
  const { MPEGDecoder } = await import("mpg123-decoder");
  const decoder = new MPEGDecoder();
  await decoder.ready;
  return decoder;
}

/** `index` holds no bytes: its offsets count from the start of `file`. */
function indexedSound(file, partOf, index) {
  const { sampleRate, samplesPerFrame, skipStart, sampleCount } = index;
  const frameOf = (sample) =>
    Math.floor((skipStart + sample) / samplesPerFrame);

  /** Those samples as an MP3 of their own. */
  async function cut(start, count) {
    const first = Math.max(0, frameOf(start) - LEAD_FRAMES);
    const offsets = index.offsets.subarray(first, frameOf(start + count) + 1);
    const part = {
      ...index,
      bytes: await partOf(offsets[0], offsets.at(-1) + MAX_FRAME_BYTES),
      offsets: offsets.map((offset) => offset - offsets[0]),
      skipStart: skipStart + start - first * samplesPerFrame,
      sampleCount: Math.min(count, sampleCount - start),
    };
    return cutMp3(part, 0, Infinity).bytes;
  }

  async function read(start, count) {
    const bytes = await cut(start, count);
    const decoder = await newMpegDecoder();
    const { channelData } = decoder.decode(bytes);
    decoder.free();
    return channelData.slice(0, index.channels);
  }

  const facts = { channelCount: index.channels, frameCount: sampleCount };
  return { file, sampleRate, ...facts, read, cut };
}

/** MP3s of different kinds that were joined end to end, at the engine's rate. */
function joinedSound(file, parts) {
  const convert = createSourceReader(
    (part, start, count) => part.read(start, count),
    (_, make) => make(),
  );
  const channelCount = Math.max(...parts.map((part) => part.channelCount));
  let frameCount = 0;
  const placed = parts.map((part) => {
    const [at, duration] = [frameCount, part.frameCount / part.sampleRate];
    frameCount += toFrames(duration);
    return { ...part, duration, at, end: frameCount };
  });

  async function read(start, count) {
    const output = silence(channelCount, count);
    for (const part of placed) {
      const from = Math.max(start, part.at);
      const to = Math.min(start + count, part.end);
      if (from >= to) continue;
      const piece = await convert(part, from - part.at, to - part.at);
      mixInto(output, piece, from - start);
    }
    return output;
  }

  return { file, sampleRate: SAMPLE_RATE, channelCount, frameCount, read };
}

/** The index of the frames at the start, as far as they are of one kind. */
function firstRun(bytes) {
  try {
    return indexMp3(bytes);
  } catch (error) {
    if (!error.changesAt) throw error;
    return indexMp3(bytes.subarray(0, error.changesAt));
  }
}

function indexRuns(whole) {
  const runs = [];
  for (let at = 0; at < whole.length;) {
    const { bytes, offsets, ...index } = firstRun(whole.subarray(at));
    const fromStart = Uint32Array.from(offsets, (offset) => at + offset);
    runs.push({ ...index, offsets: fromStart });
    at += bytes.length;
  }
  return runs;
}

/** Reads from the bytes in memory for as long as they last, which is quicker. */
const partsOf = (file, held) => (start, end) =>
  held.deref()?.subarray(start, end) ?? bytesAt(file, start, end);

export async function openMp3(picked) {
  checkSoundBytes(picked.size);
  const bytes = await bytesAt(picked, 0);
  let runs;
  try {
    runs = indexRuns(bytes);
  } catch (error) {
    // Only a file that says nothing of itself gets this far without being an MP3.
    const unknown = error instanceof UserError && /isn't an MP3/.test(error);
    throw unknown ? notSound("not a kind of sound that we know") : error;
  }
  const file = picked instanceof File ? new Blob([bytes]) : picked;
  const partOf = partsOf(file, new WeakRef(bytes));
  const parts = runs.map((index) => indexedSound(file, partOf, index));
  return parts.length > 1 ? joinedSound(file, parts) : parts[0];
}
