/**
 * distortion.js
 * Soft clipping by x / sqrt(1 + x²). Each sample is the curve's mean since the
 * last one, which has a closed form and takes out much of the aliasing.
 */

import { toGain } from "../audio.js";

// A sound at this level comes out as loud as it went in, whatever the drive.
const USUAL_LEVEL = 0.3;

export default function distortion(channels, { drive, mix }) {
  const gain = toGain(drive);
  const wet = ((mix / 100) * Math.hypot(1, gain * USUAL_LEVEL)) / gain;
  const dry = 1 - mix / 100;
  for (const samples of channels) {
    let last = 0;
    let lastRoot = 1;
    for (let i = 0; i < samples.length; i++) {
      const driven = samples[i] * gain;
      const root = Math.sqrt(1 + driven * driven);
      samples[i] =
        dry * samples[i] + (wet * (driven + last)) / (root + lastRoot);
      last = driven;
      lastRoot = root;
    }
  }
}
