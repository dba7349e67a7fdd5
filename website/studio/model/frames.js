/**
 * frames.js
 * The one sample rate at which everything is mixed, and time counted in it.
 */

export const SAMPLE_RATE = 44100;

// Keeps two spellings of the same half frame from rounding apart.
const TIE_BREAK = 1e-4;

/** The nearest whole number of frames. */
export function toFrames(seconds, sampleRate = SAMPLE_RATE) {
  return Math.round(seconds * sampleRate + TIE_BREAK);
}
