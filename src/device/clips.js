/**
 * clips.js
 * Opens audio for trimming, and cuts from it the clip that is stored. An open
 * source is `{format, durationMs, bytes, index?}`, the same on every platform.
 */

import { probeAudio } from "../../core/audioProbe";
import { UserError } from "../../core/errors";
import { MAX_SOUND_MS, MEGABYTE, SOUND_PADDING_MS } from "../../core/limits";
import { cutMp3 } from "../../core/mp3Cut";
import { indexMp3 } from "../../core/mp3Index";
import { fitToLimit, lengthOf } from "../../core/trimRange";
import { decodeAudio } from "./audioDecoder";

// Over two hours at the highest bitrate.
export const MAX_MP3_BYTES = 300 * MEGABYTE;

const BOUND = { maxMs: MAX_SOUND_MS + SOUND_PADDING_MS };
const M4A_SAMPLE_RATE = 44100;
// A longer view is drawn from one short slice for each bar.
const MAX_DECODED_MS = 30_000;
const SLICE_MS = 200;
const SAMPLES_PER_BAR = 400;

/** Throws a UserError that names the cause, if this is no MP3 that can be used. */
export function openMp3(bytes) {
  const index = indexMp3(bytes);
  return { format: "mp3", durationMs: index.durationMs, bytes, index };
}

/** Opens a recording or a stored sound. Gives null if it is not playable. */
export function openSound(bytes) {
  const probe = probeAudio(bytes);
  if (probe?.format === "mp3") return openMp3(bytes);
  return probe && { ...probe, bytes };
}

async function cut(source, { startMs, endMs }) {
  if (source.index) return cutMp3(source.index, startMs, endMs, BOUND);
  const { cutM4a } = await import("../../core/m4aCut");
  return cutM4a(source.bytes, startMs, endMs, BOUND);
}

/** Gives `{bytes, format, durationMs}`: only that range, at most 10 s, with no tags. */
export async function cutClip(source, range) {
  const { bytes, durationMs } = await cut(source, fitToLimit(range));
  return {
    bytes,
    format: source.format,
    durationMs: Math.min(durationMs, MAX_SOUND_MS),
  };
}

/** A clip can have whole frames and still be noise that no decoder takes. */
export async function checkPlayable(source, clip) {
  try {
    await decodeAudio(clip.bytes, source.index?.sampleRate ?? M4A_SAMPLE_RATE);
  } catch {
    throw new UserError(
      "This part of the audio is damaged and can't be played.",
      "Choose another part, or another file.",
    );
  }
}

async function decodeRange({ index, bytes }, { startMs, endMs }) {
  // An m4a is always a single sound, so its view is the whole of it.
  const { channels } = index
    ? await decodeAudio(cutMp3(index, startMs, endMs).bytes, index.sampleRate)
    : await decodeAudio(bytes, M4A_SAMPLE_RATE);
  return channels;
}

/** The RMS level of the loudest channel in one of `parts` equal parts. */
function levelOf(channels, part, parts) {
  const size = channels[0].length / parts;
  const stride = Math.max(1, size / SAMPLES_PER_BAR);
  const levels = channels.map((samples) => {
    let sum = 0;
    for (let at = part * size; at < (part + 1) * size - 1; at += stride) {
      sum += samples[Math.floor(at)] ** 2;
    }
    return Math.sqrt((sum * stride) / size);
  });
  return Math.max(...levels);
}

/** The levels of `bars` equal parts of `view`. What cannot be decoded is flat. */
export async function readLevels(source, view, bars) {
  const numbers = Array.from({ length: bars }, (_, bar) => bar);
  const decode = (range) => decodeRange(source, range).catch(() => null);
  if (lengthOf(view) <= MAX_DECODED_MS) {
    const channels = await decode(view);
    return numbers.map((bar) => (channels ? levelOf(channels, bar, bars) : 0));
  }
  return Promise.all(
    numbers.map(async (bar) => {
      const startMs = view.startMs + (lengthOf(view) * (bar + 0.25)) / bars;
      const channels = await decode({ startMs, endMs: startMs + SLICE_MS });
      return channels ? levelOf(channels, 0, 1) : 0;
    }),
  );
}
