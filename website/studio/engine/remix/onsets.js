/**
 * onsets.js
 * Finds where notes, hits and syllables begin, by spectral flux: how much
 * louder each band has become than it and its neighbours just were.
 */

import { toFrames } from "../../model/frames.js";
import { monoOf, normalise } from "../audio.js";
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

/** The bands of each window. Window `n` ends at frame `n * HOP`. */
function bandLevels(samples) {
  const { spectrumAt, powersOf } = createAnalyser([samples], SIZE);
  const [spectrum, powers] = [
    new Float64Array(2 * SIZE),
    new Float64Array(SIZE / 2),
  ];
  return Array.from(
    { length: Math.floor(samples.length / HOP) + 1 },
    (_, hop) => {
      powersOf(spectrumAt(hop * HOP - SIZE, spectrum), powers);
      return BAND_EDGES.slice(1).map((end, band) => {
        let power = 0;
        for (let bin = BAND_EDGES[band]; bin < end; bin++) power += powers[bin];
        return Math.log1p(COMPRESSION * Math.sqrt(power));
      });
    },
  );
}

/** Looking at neighbouring bands keeps vibrato from counting as new notes. */
function flux(levels) {
  return levels.map((bands, hop) => {
    const old = levels[Math.max(0, hop - LAG)];
    return bands.reduce((total, level, band) => {
      const was = Math.max(old[band], old[band - 1] ?? 0, old[band + 1] ?? 0);
      return total + Math.max(0, level - was);
    }, 0);
  });
}

/** The frame, within the windows that heard it, just before the sharpest rise. */
function pinpoint(samples, hop) {
  const from = Math.max(0, hop * HOP - SIZE - HOP);
  const rise = (at) => {
    let [before, after] = [1e-6, 1e-6];
    for (let i = 1; i <= 2 * HOP; i++) {
      before += (samples[at - i] ?? 0) ** 2;
      after += (samples[at + i] ?? 0) ** 2;
    }
    return after / before;
  };
  let [best, bestRise] = [from, 0];
  for (let at = from; at < hop * HOP; at += ENERGY_BLOCK) {
    const value = rise(at);
    if (value > bestRise) [best, bestRise] = [at, value];
  }
  return Math.max(0, best - ENERGY_BLOCK);
}

/** The frames at which the `max` strongest onsets begin, in order. */
export function findOnsets(channels, { sensitivity, max }) {
  const [samples] = normalise(monoOf(channels));
  const rises = flux(bandLevels(samples));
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
    .map(({ hop }) => pinpoint(samples, hop))
    .sort((a, b) => a - b);
}
