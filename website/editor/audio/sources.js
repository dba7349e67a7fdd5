/**
 * sources.js
 * Opens stored files as sources: hands them to the audio worker and draws up
 * their waveforms. An MP3 can be edited as soon as its first seconds are
 * drawn; the rest follow, those in view first.
 */

import { create } from "zustand";

import { UserError } from "../../../core/errors.js";
import {
  CHUNK_FRAMES,
  MAX_DECODED_SECONDS,
  MAX_MP3_SECONDS,
} from "../limits.js";
import { audioWorker } from "../workers/clients.js";
import { channelsOf, decodeAudio, probeDuration } from "./decoding.js";
import { createPeaks, fillPeaks } from "./peaks.js";

// Two chunks cover the first ten seconds.
const FIRST_CHUNKS = 2;
const LANES = Math.min(4, navigator.hardwareConcurrency ?? 2);
const REDRAW_MS = 120;
// The rest waits until the clip is on screen, but no longer than this.
const HEAD_START_MS = 500;
const LONG_SECONDS = 30;

/** By source ID: `{peaks, progress}`, replaced whenever more has been drawn up. */
export const useWaveforms = create(() => ({}));

const openings = new Map();
const wantedTimes = new Map();
const onDrawn = new Map();

const firstDrawn = (id) => new Promise((resolve) => onDrawn.set(id, resolve));
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Says that a source is on screen from `seconds`, which puts that part first in the queue. */
export function noteDrawn(id, seconds) {
  wantedTimes.set(id, seconds);
  onDrawn.get(id)?.();
}

const publish = (id, peaks, progress) =>
  useWaveforms.setState({ [id]: { peaks, progress } });

function refuseOver(limit, seconds, what) {
  if (seconds <= limit) return;
  throw new UserError(
    `It is ${Math.ceil(seconds / 60)} minutes long, and the limit for ${what} is ${limit / 60} minutes.`,
  );
}

async function scanMp3(id, { sampleRate, frameCount }) {
  const peaks = createPeaks(frameCount, sampleRate);
  const total = Math.ceil(frameCount / CHUNK_FRAMES);
  const left = Array.from({ length: total }, (_, number) => number);
  let done = 0;
  let shownAt = 0;

  async function scanNext() {
    const wanted = ((wantedTimes.get(id) ?? 0) * sampleRate) / CHUNK_FRAMES;
    const place = left.findIndex((number) => number + 1 > wanted);
    const [number] = left.splice(Math.max(0, place), 1);
    try {
      const { buffer } = await audioWorker("cutChunk", id, number);
      const decoded = await decodeAudio(buffer, sampleRate);
      const channels = channelsOf(decoded, 0, CHUNK_FRAMES);
      fillPeaks(peaks, channels, number * CHUNK_FRAMES);
    } catch {
      // A damaged stretch is drawn flat. The worker's decoder plays what it can.
    }
    done += 1;
  }

  function show() {
    shownAt = performance.now();
    if (openings.has(id)) publish(id, peaks, done / total);
  }

  async function scanRest() {
    while (left.length > 0 && openings.has(id)) {
      await scanNext();
      if (done === total || performance.now() - shownAt > REDRAW_MS) show();
    }
  }

  await Promise.all(left.slice(0, FIRST_CHUNKS).map(scanNext));
  show();
  const scanAll = () => Array.from({ length: LANES }, scanRest);
  Promise.race([firstDrawn(id), pause(HEAD_START_MS)]).then(scanAll);
}

async function decodeWhole(id, blob, whyNot) {
  const what = "formats other than MP3";
  refuseOver(MAX_DECODED_SECONDS, await probeDuration(blob), what);
  const buffer = await decodeAudio(await blob.arrayBuffer()).catch(() => {
    throw new UserError(whyNot);
  });
  const { sampleRate, length: frameCount, duration } = buffer;
  refuseOver(MAX_DECODED_SECONDS, duration, what);
  const peaks = createPeaks(frameCount, sampleRate);
  let channels;
  for (let start = 0; start < frameCount; start += CHUNK_FRAMES) {
    channels = channelsOf(buffer, start, start + CHUNK_FRAMES);
    fillPeaks(peaks, channels, start);
    // Posting a view would copy all of the buffer behind it.
    const copies = channels.map((samples) => samples.slice());
    await audioWorker("putChunk", id, start / CHUNK_FRAMES, copies);
  }
  publish(id, peaks, 1);
  return { sampleRate, duration, channelCount: channels.length };
}

async function load(id, blob, name) {
  const { problem, ...mp3 } = await audioWorker("openMp3", id, blob);
  if (problem) {
    const unknown =
      "It is not audio that this browser can decode, or it is damaged.";
    return decodeWhole(id, blob, /\.mp3$/i.test(name) ? problem : unknown);
  }
  const { sampleRate, frameCount, channelCount } = mp3;
  const duration = frameCount / sampleRate;
  refuseOver(MAX_MP3_SECONDS, duration, "an MP3");
  await scanMp3(id, mp3);
  return { sampleRate, duration, channelCount };
}

export function closeSource(id) {
  openings.delete(id);
  useWaveforms.setState({ [id]: undefined });
  audioWorker("forgetSource", id).catch(() => {});
}

/** Gives `{duration, sampleRate, channelCount}`, or rejects with the cause. Each ID is opened once. */
export function openSource(id, blob, name = "") {
  if (!openings.has(id)) {
    const opening = load(id, blob, name).catch((error) => {
      closeSource(id);
      throw error;
    });
    openings.set(id, opening);
  }
  return openings.get(id);
}

/** Opens all that a project's clips play. `fileOf(id)` gives each one's Blob. */
export function openSourcesOf({ clips, sources }, fileOf) {
  const ids = new Set(clips.map(({ sourceId }) => sourceId));
  return Promise.all(
    [...ids].map((id) =>
      openSource(id, fileOf(id)).catch(({ message }) => {
        throw new UserError(
          `The audio of “${sources[id].name}” can't be played.`,
          message,
        );
      }),
    ),
  );
}

/** Frees the memory of long sources that no clip plays. Undo opens them again. */
export function closeIdleSources({ clips, sources }) {
  for (const { id, duration } of Object.values(sources)) {
    const idle =
      openings.has(id) && !clips.some(({ sourceId }) => sourceId === id);
    if (idle && duration > LONG_SECONDS) closeSource(id);
  }
}
