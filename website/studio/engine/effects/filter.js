/**
 * filter.js
 * Low cut and high cut, each 24 dB an octave, with a resonant edge.
 */

import { highPass, lowPass, runFilters } from "../dsp/biquad.js";

// The two sections of a fourth-order Butterworth filter.
const [GENTLE, SHARP] = [0.5412, 1.3066];
const [LOWEST, HIGHEST] = [20, 20000];

export default function filter(channels, { lowCut, highCut, resonance }) {
  const qs = [GENTLE, SHARP * 8 ** (resonance / 100)];
  // Cuts that cross would leave silence, so they make a narrow band.
  const [low, high] = [Math.min(lowCut, highCut), Math.max(lowCut, highCut)];
  runFilters(channels, [
    ...(low > LOWEST ? qs.map((q) => highPass(low, q)) : []),
    ...(high < HIGHEST ? qs.map((q) => lowPass(high, q)) : []),
  ]);
}
