/**
 * resample.js
 * Band-limited resampling by any ratio, with a polyphase windowed sinc.
 */

import { windowedSinc } from "../../../../core/audio/interpolate.js";
import { copyFrames, silence } from "../audio.js";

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

/** Two channels at once, as each weight then has to be fetched only once. */
function convolve(left, right, table, taps, from, step, frames) {
  const [outLeft, outRight] = silence(2, frames);
  for (let i = 0; i < frames; i++) {
    const place = Math.round((from + i * step) * PHASES);
    const index = Math.floor(place / PHASES) | 0;
    const row = ((place - index * PHASES) * taps) | 0;
    let sumLeft = 0;
    let sumRight = 0;
    for (let tap = 0; tap < taps; tap += 4) {
      const at = (index + tap) | 0;
      const weight = (row + tap) | 0;
      const a = table[weight],
        b = table[(weight + 1) | 0],
        c = table[(weight + 2) | 0],
        d = table[(weight + 3) | 0];
      const at1 = (at + 1) | 0,
        at2 = (at + 2) | 0,
        at3 = (at + 3) | 0;
      sumLeft += left[at] * a + left[at1] * b + (left[at2] * c + left[at3] * d);
      if (right)
        sumRight +=
          right[at] * a + right[at1] * b + (right[at2] * c + right[at3] * d);
    }
    outLeft[i] = sumLeft;
    outRight[i] = sumRight;
  }
  return right ? [outLeft, outRight] : [outLeft];
}

/** `frames` frames read at `from`, `from + step` and so on. */
export function resample(channels, step, frames, from = 0) {
  if (step === 1 && Number.isInteger(from)) {
    return copyFrames(channels, from, from + frames);
  }
  const reach = resampleReach(step);
  const end = Math.ceil(from + frames * step) + reach + 1;
  const padded = copyFrames(channels, 1 - reach, end);
  return padded.flatMap((left, index) =>
    index % 2
      ? []
      : convolve(
          left,
          padded[index + 1],
          tableFor(step),
          2 * reach,
          from,
          step,
          frames,
        ),
  );
}
