/**
 * harmony.js
 * Tells chords and music from voices, drums and single notes, since each kind
 * is stretched best in its own way.
 */

import { toFrames } from "../../model/frames.js";
import { createAnalyser } from "./spectrum.js";
import { spliceLikeness } from "./splice.js";

const SIZE = 4096;
const PROBES = 16;
// Speech has moved on to other pitches by then, and a held note has not.
const LATER = toFrames(0.07);
// Bins from about 130 Hz, above a kick drum, to 2.7 kHz.
const [LOWEST, HIGHEST] = [12, 250];
const SURROUNDINGS = 4;
const SPLICES_WELL = 0.97;
const HOLDS_NOTES = 0.6;

/** How far each bin stands above or below those round it. */
function relief(powers) {
  const levels = powers.subarray(0, HIGHEST + SURROUNDINGS).map(Math.sqrt);
  return levels.subarray(LOWEST, HIGHEST).map((level, index) => {
    const around = levels.subarray(
      LOWEST + index - SURROUNDINGS,
      LOWEST + index + SURROUNDINGS + 1,
    );
    return level - around.reduce((sum, other) => sum + other) / around.length;
  });
}

const dot = (a, b) =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);

/** True where notes are held, and yet the wave does not repeat itself. */
export function hasHarmony(channels) {
  const room = channels[0].length - SIZE - LATER;
  if (room < SIZE) return false;
  const { spectrumAt, powersOf } = createAnalyser(channels, SIZE);
  let [weights, held, spliced] = [0, 0, 0];
  for (let probe = 0; probe < PROBES; probe++) {
    const at = Math.floor((room * probe) / PROBES);
    const [now, later] = [at, at + LATER].map((start) =>
      relief(powersOf(spectrumAt(start))),
    );
    const both = Math.sqrt(dot(now, now) * dot(later, later));
    if (both === 0) continue;
    const weight = Math.sqrt(both);
    weights += weight;
    held += (weight * dot(now, later)) / both;
    spliced += weight * spliceLikeness(channels, at + SIZE / 2);
  }

  return held > HOLDS_NOTES * weights && spliced < SPLICES_WELL * weights;
}
