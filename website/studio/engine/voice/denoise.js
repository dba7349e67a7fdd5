/**
 * denoise.js
 * Takes out a steady noise, such as hiss, hum or a fan, which it learns from the
 * pauses. A Wiener filter, with Ephraim and Malah's decision-directed estimate.
 * Unlike a model trained on speech, it keeps whistles, laughs and raspberries.
 */

import { silence, toGain } from "../audio.js";
import { createAnalyser } from "../dsp/spectrum.js";

const SIZE = 2048;
const OVERLAP = 4;
const HOP = SIZE / OVERLAP;
const MIN_NOISE_WINDOWS = 6;
// Some noise stays, since what is left of it would otherwise twitter.
const FLOOR = toGain(-20);
const MEMORY = 0.95;
// Noise swings round its mean.
const MARGIN = 1.5;

/** The mean power at each frequency in the pauses, or null if they are too short. */
function noiseOf({ spectrumAt, powersOf }, pauses) {
  const noise = new Float64Array(SIZE / 2);
  let count = 0;
  for (const { from, to } of pauses) {
    for (let at = from; at + SIZE <= to; at += SIZE / 2) {
      const powers = powersOf(spectrumAt(at));
      // A recorder's digital silence says nothing of the room.
      if (powers.every((power) => power < 1e-14)) continue;
      for (let bin = 0; bin < noise.length; bin++) noise[bin] += powers[bin];
      count++;
    }
  }
  if (count < MIN_NOISE_WINDOWS) return null;
  return noise.map((power) => (MARGIN * power) / count + 1e-20);
}

/** `kept` is how far each bin stood over the noise in the last window, once cleaned. */
function weigh(spectrum, powers, noise, kept) {
  for (let bin = 1; bin < powers.length; bin++) {
    const over = powers[bin] / noise[bin];
    const likely = MEMORY * kept[bin] + (1 - MEMORY) * Math.max(0, over - 1);
    const gain = Math.max(FLOOR, likely / (1 + likely));
    kept[bin] = gain * gain * over;
    const down = 2 * (SIZE - bin);
    spectrum[2 * bin] *= gain;
    spectrum[2 * bin + 1] *= gain;
    spectrum[down] *= gain;
    spectrum[down + 1] *= gain;
  }
}

/** The channels with less noise. `pauses` are `{from, to}` frames that hold nothing else. */
export function denoise(channels, pauses) {
  const analyser = createAnalyser(channels, SIZE);
  const noise = noiseOf(analyser, pauses);
  if (!noise) return channels;
  const output = silence(channels.length, channels[0].length);
  const spectrum = new Float32Array(2 * SIZE);
  const [powers, kept] = [noise.slice(), new Float64Array(noise.length)];
  for (let at = HOP - SIZE; at < output[0].length; at += HOP) {
    analyser.powersOf(analyser.spectrumAt(at, spectrum), powers);
    weigh(spectrum, powers, noise, kept);
    analyser.addWindow(output, at, spectrum, OVERLAP);
  }
  return output;
}
