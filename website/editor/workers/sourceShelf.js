/**
 * sourceShelf.js
 * The audio worker's sources. Each stays encoded, and is decoded by the chunk
 * when it is read.
 */

import { MEGABYTE } from "../../../core/limits.js";
import { monoOf, silence } from "../../studio/engine/audio.js";
import { createCache } from "../../studio/engine/cache.js";
import { downmix } from "../../studio/engine/dsp/downmix.js";
import { outlineOf } from "../audio/peaks.js";
import { openSound } from "../formats/index.js";
import { CHUNK_FRAMES } from "../limits.js";

// About five minutes.
const EARLY_CUTS = 50;

const sounds = new Map();
// About 140 s of stereo: more than one read can ask for.
const remember = createCache(50 * MEGABYTE);

/** Gives what the file holds, with the `file` to store in its place and an MP3's first `cuts`. */
export async function shelveSource(id, picked, browser) {
  const sound = await openSound(picked, browser);
  sounds.set(id, sound);
  const { file, sampleRate, channelCount, frameCount } = sound;
  // Cut now, a song is drawn without waiting for this worker, which is about to render.
  const cuts = [];
  const count = Math.min(EARLY_CUTS, Math.ceil(frameCount / CHUNK_FRAMES));
  while (sound.cut && cuts.length < count)
    cuts.push(await outlineChunk(id, cuts.length));
  return { file, sampleRate, channelCount, frameCount, cuts };
}

export const forgetSource = (id) => void sounds.delete(id);

function decodeChunk(id, number) {
  const { frameCount, read } = sounds.get(id);
  const start = number * CHUNK_FRAMES;
  return read(start, Math.min(CHUNK_FRAMES, frameCount - start));
}

const chunkOf = (id, number) =>
  remember([id, number], () => decodeChunk(id, number));

/**
 * Gives `{outline}` in buckets of `frames`. For an MP3 it gives `{mp3}`, the
 * chunk as a file, since the page can decode several of those at once.
 */
export async function outlineChunk(id, number, frames) {
  const { cut } = sounds.get(id);
  if (cut) return { mp3: await cut(number * CHUNK_FRAMES, CHUNK_FRAMES) };
  // The start is about to be played. The rest would only push that out of the cache.
  const channels = await (number < 2 ? chunkOf : decodeChunk)(id, number);
  return { outline: outlineOf(downmix(channels), frames) };
}

/** The renderer's reader: frames of a source, at its own rate. */
export async function readSource({ id, channelCount }, start, count) {
  const sound = sounds.get(id);
  const result = silence(sound.channelCount, count);
  const end = Math.min(start + count, sound.frameCount);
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
  // Projects of 0.1.0 took surround sound as mono.
  return channelCount === 1 && result.length > 1 ? monoOf(result) : result;
}
