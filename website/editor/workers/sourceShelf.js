/**
 * sourceShelf.js
 * The audio worker's sources. An MP3 stays encoded and is decoded by the chunk
 * when it is read. Any other format arrives from the page already decoded.
 */

import { cutMp3 } from "../../../core/audio/mp3Cut.js";
import { indexMp3 } from "../../../core/audio/mp3Index.js";
import { UserError } from "../../../core/errors.js";
import { CHUNK_FRAMES } from "../limits.js";

// About 140 s of stereo in 50 MB: more than one read can ask for.
const KEPT_CHUNKS = 24;

const indexes = new Map();
const plainChunks = new Map();
const recentChunks = new Map();

const keyOf = (id, number) => `${id} ${number}`;

/** Gives what the MP3 holds, or `{problem}` if the file is none that can be read. */
export async function openMp3(id, file) {
  try {
    const index = indexMp3(new Uint8Array(await file.arrayBuffer()));
    indexes.set(id, index);
    const { sampleRate, sampleCount, channels } = index;
    return { sampleRate, frameCount: sampleCount, channelCount: channels };
  } catch (error) {
    if (error instanceof UserError) return { problem: error.message };
    throw error;
  }
}

/** One chunk, as an MP3 of its own. */
export function cutChunk(id, number) {
  const index = indexes.get(id);
  const msAt = (chunk) => (chunk * CHUNK_FRAMES * 1000) / index.sampleRate;
  return cutMp3(index, msAt(number), msAt(number + 1)).bytes;
}

export function putChunk(id, number, channels) {
  if (!plainChunks.has(id)) plainChunks.set(id, []);
  plainChunks.get(id)[number] = channels;
}

export function forgetSource(id) {
  indexes.delete(id);
  plainChunks.delete(id);
}

// Browsers decode only on the page, and each trims an MP3's ends in its own way.
async function newDecoder() {
  const { MPEGDecoder } = await import("mpg123-decoder");
  const decoder = new MPEGDecoder();
  await decoder.ready;
  return decoder;
}

export const prepareDecoder = async () => (await newDecoder()).free();

async function decodeChunk(id, number) {
  const decoder = await newDecoder();
  const { channelData } = decoder.decode(cutChunk(id, number));
  decoder.free();
  return channelData.slice(0, indexes.get(id).channels);
}

function chunkOf(id, number) {
  if (plainChunks.has(id)) return plainChunks.get(id)[number] ?? [];
  const key = keyOf(id, number);
  const chunk = recentChunks.get(key) ?? decodeChunk(id, number);
  recentChunks.delete(key);
  recentChunks.set(key, chunk);
  chunk.catch(() => recentChunks.delete(key));
  if (recentChunks.size > KEPT_CHUNKS) {
    recentChunks.delete(recentChunks.keys().next().value);
  }
  return chunk;
}

/** The renderer's reader: frames of a source, at its own rate. */
export async function readSource({ id, channelCount }, start, count) {
  const result = Array.from(
    { length: channelCount },
    () => new Float32Array(count),
  );
  const end = start + count;
  const first = Math.floor(start / CHUNK_FRAMES);
  for (let number = first; number * CHUNK_FRAMES < end; number++) {
    const origin = number * CHUNK_FRAMES;
    const from = Math.max(start, origin);
    const chunk = await chunkOf(id, number);
    result.forEach((target, channel) => {
      const part = chunk[channel]?.subarray(from - origin, end - origin);
      if (part) target.set(part, from - start);
    });
  }
  return result;
}
