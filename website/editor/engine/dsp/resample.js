/**
 * resample.js
 * Band-limited resampling by any ratio, with a polyphase windowed sinc.
 */

import { copyFrames } from "../audio.js";
import { windowedSinc } from "./interpolate.js";

// With this many phases 8, 16, 22.05, 32, 48 and 96 kHz convert exactly.
const PHASES = 882;
const ZERO_CROSSINGS = 16;
// The share of the band that is kept, leaving room for the filter's slope.
const BANDWIDTH = 0.92;
const KEPT_TABLES = 8;

const tables = new Map();

/** How many input frames either side of a position count towards it. */
export function resampleReach(step) {
  return 2 * Math.ceil((ZERO_CROSSINGS / 2) * Math.max(1, step));
}

function tableFor(step) {
  const narrowing = Math.max(1, step);
  if (tables.has(narrowing)) return tables.get(narrowing);
  const reach = resampleReach(step);
  const table = new Float32Array(PHASES * 2 * reach);
  for (let i = 0; i < table.length; i++) {
    const tap = (i % (2 * reach)) - reach + 1;
    const phase = Math.floor(i / (2 * reach)) / PHASES;
    table[i] = windowedSinc(tap - phase, reach, BANDWIDTH / narrowing);
  }
  if (tables.size >= KEPT_TABLES) tables.delete(tables.keys().next().value);
  tables.set(narrowing, table);
  return table;
}

function convolve(padded, table, taps, from, step, frames) {
  const output = new Float32Array(frames);
  for (let i = 0; i < frames; i++) {
    const place = Math.round((from + i * step) * PHASES);
    const index = Math.floor(place / PHASES) | 0;
    const row = ((place - index * PHASES) * taps) | 0;
    let sum = 0;
    for (let tap = 0; tap < taps; tap += 4) {
      const at = index + tap;
      const weight = row + tap;
      sum +=
        padded[at] * table[weight] +
        padded[at + 1] * table[weight + 1] +
        (padded[at + 2] * table[weight + 2] +
          padded[at + 3] * table[weight + 3]);
    }
    output[i] = sum;
  }
  return output;
}

/** `frames` frames read at `from`, `from + step` and so on. */
export function resample(channels, step, frames, from = 0) {
  if (step === 1 && Number.isInteger(from)) {
    return copyFrames(channels, from, from + frames);
  }
  const reach = resampleReach(step);
  const end = Math.ceil(from + frames * step) + reach + 1;
  return copyFrames(channels, 1 - reach, end).map((padded) =>
    convolve(padded, tableFor(step), 2 * reach, from, step, frames),
  );
}
