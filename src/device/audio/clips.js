/**
 * clips.js
 * Opens audio for trimming, and cuts from it the clip that is stored. An open
 * source is `{format, durationMs, bytes, index?}`, the same on every platform.
 */

import { probeAudio } from "../../../core/audio/audioProbe";
import { amplifyMp3, levellingSteps } from "../../../core/audio/frameGain";
import { cutMp3 } from "../../../core/audio/mp3Cut";
import { indexMp3 } from "../../../core/audio/mp3Index";
import { takeRange } from "../../../core/audio/takeRange";
import { fitToLimit, lengthOf } from "../../../core/audio/trimRange";
import { UserError } from "../../../core/errors";
import {
  MAX_SOUND_MS,
  MEGABYTE,
  MAX_DECODED_SOUND_MS,
} from "../../../core/limits";
import { decodeAudio } from "./audioDecoder";

// Over two hours at the highest bitrate.
export const MAX_MP3_BYTES = 300 * MEGABYTE;

const BOUND = { maxMs: MAX_DECODED_SOUND_MS };
const M4A_SAMPLE_RATE = 44100;
// A longer view is drawn from one short slice for each bar.
const MAX_DECODED_MS = 30_000;
const SLICE_MS = 200;
const SAMPLES_PER_BAR = 400;
const WAVEFORM_BARS = 64;

const sketches = new WeakMap();
// By range, so that Save stores what Preview made. A range belongs to one source.
const clips = new WeakMap();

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

async function cut(source, { startMs, endMs }, steps) {
  if (!source.index) {
    const { cutM4a } = await import("../../../core/audio/m4aCut");
    return cutM4a(source.bytes, startMs, endMs, { ...BOUND, steps });
  }
  const clip = cutMp3(source.index, startMs, endMs, BOUND);
  return steps ? { ...clip, bytes: amplifyMp3(clip.bytes, steps) } : clip;
}

const decodeFrom = (source, bytes) =>
  decodeAudio(bytes, source.index?.sampleRate ?? M4A_SAMPLE_RATE).catch(() => {
    // Whole frames can still be noise that no decoder takes.
    throw new UserError(
      "This part of the audio is damaged and can't be played.",
      "Choose another part, or another file.",
    );
  });

async function cutAndLevel(source, range) {
  const plain = await cut(source, range, 0);
  const steps = levellingSteps(await decodeFrom(source, plain.bytes));
  const { bytes, durationMs } = steps ? await cut(source, range, steps) : plain;
  return {
    bytes,
    format: source.format,
    durationMs: Math.min(durationMs, MAX_SOUND_MS),
  };
}

/**
 * Gives `{bytes, format, durationMs}`: only that range, at most 10 s, with no
 * tags, and about as loud as every other sound.
 */
export async function cutClip(source, range) {
  if (!clips.has(range)) {
    clips.set(range, await cutAndLevel(source, fitToLimit(range)));
  }
  return clips.get(range);
}

/** The part of a new recording that was meant. */
export async function findTake(source) {
  const audio = await decodeFrom(source, source.bytes);
  // A take runs a moment past the limit before it has stopped.
  return fitToLimit(takeRange(audio, source.durationMs));
}

/** Gives no channels where the audio is damaged, which is drawn flat. */
async function decodeRange({ index, bytes }, { startMs, endMs }) {
  // An m4a is always a single sound, so its view is the whole of it.
  const decoding = index
    ? decodeAudio(cutMp3(index, startMs, endMs).bytes, index.sampleRate)
    : decodeAudio(bytes, M4A_SAMPLE_RATE);
  return decoding.then(
    ({ channels }) => channels,
    () => [],
  );
}

/** The RMS level of the loudest channel in one of `parts` equal parts. */
function levelOf(channels, part, parts) {
  const levels = channels.map((samples) => {
    const size = samples.length / parts;
    const stride = Math.max(1, size / SAMPLES_PER_BAR);
    let sum = 0;
    for (let at = part * size; at < (part + 1) * size - 1; at += stride) {
      sum += samples[Math.floor(at)] ** 2;
    }
    return Math.sqrt((sum * stride) / size);
  });
  return Math.max(0, ...levels);
}

const eachBar = (level) =>
  Array.from({ length: WAVEFORM_BARS }, (_, bar) => level(bar));

function sketchWhole(source) {
  const levels = eachBar(async (bar) => {
    const startMs = (source.durationMs * (bar + 0.25)) / WAVEFORM_BARS;
    const slice = { startMs, endMs: startMs + SLICE_MS };
    return levelOf(await decodeRange(source, slice), 0, 1);
  });
  return Promise.all(levels);
}

/** The levels of equal parts of `view`, which is short or else the whole source. */
export async function readLevels(source, view) {
  if (lengthOf(view) > MAX_DECODED_MS) {
    if (!sketches.has(source)) sketches.set(source, sketchWhole(source));
    return sketches.get(source);
  }
  const channels = await decodeRange(source, view);
  return eachBar((bar) => levelOf(channels, bar, WAVEFORM_BARS));
}
