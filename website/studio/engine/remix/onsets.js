/**
 * onsets.js
 * Finds where notes, hits and syllables begin, by spectral flux: how much
 * louder each band has become than it and its neighbours just were.
 */

import { toFrames } from "../../model/frames.js";
import { copyFrames, normalise, peakOf } from "../audio.js";
import { createAnalyser } from "../dsp/spectrum.js";

const SIZE = 1024;
const HOP = 256;
// Comparing across a few hops catches soft attacks too.
const LAG = 3;
const MIN_GAP = Math.round(toFrames(0.06) / HOP);
// Loudness is compared on a log scale, down to about 50 dB under the peak.
const COMPRESSION = 1.5;
// Bin numbers, a sixth of an octave apart once the bins are that fine.
const BAND_EDGES = [
  ...new Set(Array.from({ length: 52 }, (_, i) => Math.round(2 ** (i / 6)))),
];
const ENERGY_BLOCK = 32;

function bandsOf(powers, scale) {
  const bands = new Float64Array(BAND_EDGES.length - 1);
  for (let band = 0; band < bands.length; band++) {
    let power = 0;
    for (let bin = BAND_EDGES[band]; bin < BAND_EDGES[band + 1]; bin++)
      power += powers[bin];
    bands[band] = Math.log(1 + scale * Math.sqrt(power));
  }
  return bands;
}

/** The bands of each window. Window `n` ends at frame `n * HOP`. */
function bandLevels(channels) {
  const { spectrumAt, powersOf } = createAnalyser(channels, SIZE);
  const spectrum = new Float32Array(2 * SIZE);
  const powers = new Float64Array(SIZE / 2);
  const peak = peakOf({ channels }) || 1;
  const scale = COMPRESSION / peak / Math.sqrt(channels.length);
  return Array.from(
    { length: Math.floor(channels[0].length / HOP) + 1 },
    (_, hop) =>
      bandsOf(powersOf(spectrumAt(hop * HOP - SIZE, spectrum), powers), scale),
  );
}

/** Looking at neighbouring bands keeps vibrato from counting as new notes. */
function flux(bands, old) {
  const last = bands.length - 1;
  let total = 0;
  for (let band = 0; band <= last; band++) {
    const below = old[Math.max(0, band - 1)];
    const was = Math.max(old[band], below, old[Math.min(last, band + 1)]);
    if (bands[band] > was) total += bands[band] - was;
  }
  return total;
}

/** The frame, within the windows that heard it, just before the sharpest rise. */
function pinpoint(channels, hop) {
  const from = Math.max(0, hop * HOP - SIZE - HOP);
  const reach = 2 * HOP;
  const near = normalise(copyFrames(channels, from - reach, hop * HOP + reach));
  // The energy so far, so that any stretch's is one subtraction.
  const sums = new Float64Array(near[0].length + 1);
  for (let i = 0; i < near[0].length; i++)
    sums[i + 1] = sums[i] + near[0][i] ** 2 + near.at(-1)[i] ** 2;
  const energy = (start) => 1e-6 + sums[start + reach] - sums[start];
  let [best, bestRise] = [0, 0];
  for (let at = 0; from + at < hop * HOP; at += ENERGY_BLOCK) {
    const rise = energy(at + reach + 1) / energy(at);
    if (rise > bestRise) [best, bestRise] = [at, rise];
  }
  return Math.max(0, from + best - ENERGY_BLOCK);
}

/** The frames at which the `max` strongest onsets begin, in order. */
export function findOnsets(channels, { sensitivity, max }) {
  const levels = bandLevels(channels);
  const rises = levels.map((bands, hop) =>
    flux(bands, levels[Math.max(0, hop - LAG)]),
  );
  const margin = 30 * 0.04 ** (sensitivity / 100);
  const around = (hop, reach) =>
    rises.slice(Math.max(0, hop - reach), hop + reach + 1);
  return rises
    .map((strength, hop) => ({ strength, hop }))
    .filter(({ strength, hop }) => {
      if (strength < margin || strength < Math.max(...around(hop, MIN_GAP)))
        return false;
      const nearby = around(hop, 2 * MIN_GAP).sort((a, b) => a - b);
      return strength > margin + nearby[nearby.length >> 1];
    })
    .sort((a, b) => b.strength - a.strength)
    .slice(0, max)
    .map(({ hop }) => pinpoint(channels, hop))
    .sort((a, b) => a - b);
}
