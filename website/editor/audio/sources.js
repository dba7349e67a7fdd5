/**
 * sources.js
 * Opens stored files as sources: hands them to the audio worker and draws up
 * their waveforms. A source can be edited as soon as its first seconds are
 * drawn; the rest follow, those in view first.
 */

import { create } from "zustand";

import { UserError } from "../../../core/errors.js";
import { CHUNK_FRAMES } from "../limits.js";
import { audioWorker, LANES } from "../workers/clients.js";
import { channelsOf, decodeAudio } from "./decoding.js";
import { addOutline, createPeaks, outlineOf } from "./peaks.js";

// Two chunks cover the first ten seconds.
const FIRST_CHUNKS = 2;
// The rest waits for those to be on screen, or it would hold them up.
const HEAD_START_MS = 300;
const REDRAW_MS = 120;
const LONG_SECONDS = 30;

/** By source ID: `{peaks, progress}`, replaced whenever more has been drawn up. */
export const useWaveforms = create(() => ({}));

const openings = new Map();
const wantedTimes = new Map();
const scans = new Map();
// Lanes are shared by all sources, so that memory does not grow with their number.
let busyLanes = 0;

/** Says that a source is on screen from `seconds`, which puts that part first in the queue. */
export function noteDrawn(id, seconds) {
  wantedTimes.set(id, seconds);
  scans.get(id)?.onDrawn?.();
}

async function outlineChunk({ id, peaks, cuts }, number) {
  const [{ frames }] = peaks.scales;
  const { outline, mp3 } =
    cuts[number] ?? (await audioWorker("outlineChunk", id, number, frames));
  cuts[number] = null;
  if (outline) return outline;
  const decoded = channelsOf(await decodeAudio(mp3.buffer, peaks.sampleRate));
  return outlineOf(
    decoded.map((samples) => samples.subarray(0, CHUNK_FRAMES)),
    frames,
  );
}

async function scanNext(scan) {
  const { id, peaks, left } = scan;
  const wanted = ((wantedTimes.get(id) ?? 0) * peaks.sampleRate) / CHUNK_FRAMES;
  const place = left.findIndex((number) => number + 1 > wanted);
  const [number] = left.splice(Math.max(0, place), 1);
  try {
    addOutline(peaks, await outlineChunk(scan, number), number * CHUNK_FRAMES);
  } catch {
    // A damaged stretch is drawn flat. The worker's decoder plays what it can.
  }
  scan.done += 1;
}

function show(scan) {
  const { id, peaks, done, total } = scan;
  scan.shownAt = performance.now();
  if (scans.get(id) === scan)
    useWaveforms.setState({ [id]: { peaks, progress: done / total } });
}

async function runLane() {
  busyLanes += 1;
  const next = () => [...scans.values()].findLast(({ left }) => left.length);
  for (let scan = next(); scan; scan = next()) {
    await scanNext(scan);
    const due = performance.now() - scan.shownAt > REDRAW_MS;
    if (due || scan.done === scan.total) show(scan);
  }
  busyLanes -= 1;
}

async function load(id, blob) {
  const { frameCount, cuts, ...sound } = await audioWorker(
    "openSource",
    id,
    blob,
  );
  const total = Math.ceil(frameCount / CHUNK_FRAMES);
  const scan = {
    id,
    peaks: createPeaks(frameCount, sound.sampleRate),
    left: Array.from({ length: total }, (_, number) => number),
    cuts,
    total,
    done: 0,
  };
  scans.set(id, scan);
  const first = scan.left.slice(0, FIRST_CHUNKS).map(() => scanNext(scan));
  await Promise.all(first);
  show(scan);
  new Promise((resolve) => {
    scan.onDrawn = () => setTimeout(resolve);
    setTimeout(resolve, HEAD_START_MS);
  }).then(() => {
    for (let lane = busyLanes; lane < LANES; lane++) runLane();
  });
  return { ...sound, duration: frameCount / sound.sampleRate };
}

export function closeSource(id) {
  for (const map of [openings, scans, wantedTimes]) map.delete(id);
  useWaveforms.setState({ [id]: undefined });
  audioWorker("forgetSource", id).catch(() => {});
}

/**
 * Gives `{file, duration, sampleRate, channelCount}`, where `file` holds the
 * sound alone, or rejects with the cause. Each ID is opened once.
 */
export function openSource(id, blob) {
  if (!openings.has(id)) {
    const opening = load(id, blob).catch((error) => {
      closeSource(id);
      throw error;
    });
    openings.set(id, opening);
  }
  return openings.get(id);
}

/**
 * Opens all that a project's clips play. `fileOf(id)` gives each one's Blob.
 * Gives those sources with the rate that they are read at, which 0.1.0 did not note.
 */
export async function openSourcesOf({ clips, sources }, fileOf) {
  const opened = {};
  const open = async (id) => {
    const { sampleRate } = await openSource(id, fileOf(id)).catch((error) => {
      throw new UserError(
        `The audio of “${sources[id].name}” can't be played.`,
        error.message,
      );
    });
    opened[id] = { ...sources[id], sampleRate };
  };
  // One at a time, as opening an MP3 has all of its bytes in memory.
  for (const id of new Set(clips.map(({ sourceId }) => sourceId)))
    await open(id);
  return opened;
}

/** Frees the memory of long sources that no clip plays. Undo opens them again. */
export function closeIdleSources({ clips, sources }) {
  for (const { id, duration } of Object.values(sources)) {
    const idle =
      openings.has(id) && !clips.some(({ sourceId }) => sourceId === id);
    if (idle && duration > LONG_SECONDS) closeSource(id);
  }
}
