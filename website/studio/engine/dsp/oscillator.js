/**
 * oscillator.js
 * Waves and noise. Anything that may change over time is a number or a
 * function of the time in seconds.
 */

import { SAMPLE_RATE, toFrames } from "../../model/frames.js";
import { normalise } from "../audio.js";
import { createRandom } from "../random.js";
import { paceForCutoff } from "./smoothing.js";

export const overTime = (value) =>
  typeof value === "function" ? value : () => value;

/** Rounds off a jump in the wave so that it does not alias (polyBLEP). */
function smoothJump(phase, step) {
  if (phase < step) return -((phase / step - 1) ** 2);
  return phase > 1 - step ? ((phase - 1) / step + 1) ** 2 : 0;
}

const saw = (phase, step) => 2 * phase - 1 - smoothJump(phase, step);
const pulse = (width) => (phase, step) =>
  saw((phase + 1 - width) % 1, step) - saw(phase, step);

const WAVES = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  triangle: (phase) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  saw,
  square: pulse(0.5),
  pulse: pulse(0.2),
};

export function oscillator(wave, seconds, frequency) {
  const [shape, frequencyAt] = [WAVES[wave], overTime(frequency)];
  const samples = new Float32Array(toFrames(seconds));
  let phase = 0;
  for (let i = 0; i < samples.length; i++) {
    const step = Math.min(0.49, frequencyAt(i / SAMPLE_RATE) / SAMPLE_RATE);
    samples[i] = shape(phase, step);
    phase += step;
    if (phase >= 1) phase -= 1;
  }
  return samples;
}

/** A steady sine that turns by `turn` a frame. Each value follows from the last two. */
export function sineWave(frames, turn, phase) {
  const samples = new Float32Array(frames);
  const twice = 2 * Math.cos(turn);
  let before = Math.sin(phase - turn);
  let now = Math.sin(phase);
  for (let i = 0; i < frames; i++) {
    samples[i] = now;
    const next = twice * now - before;
    before = now;
    now = next;
  }
  return samples;
}

// Each colour is a sum of low-passed white noise: [cutoff, weight]. Cutoffs
// spaced evenly in octaves add up to the 3 dB slope of pink.
const COLOURS = {
  white: [[Infinity, 1]],
  pink: [15, 60, 240, 960, 3840, 15360].map((hz) => [hz, hz ** -0.5]),
  brown: [[40, 1]],
};

/** Noise that peaks at 1. */
export function noise(colour, seconds, seed = 1) {
  const samples = new Float32Array(toFrames(seconds));
  for (const [cutoff, weight] of COLOURS[colour]) {
    const random = createRandom(seed);
    const pace = paceForCutoff(cutoff);
    let level = 0;
    for (let i = 0; i < samples.length; i++) {
      level += (2 * random() - 1 - level) * pace;
      samples[i] += level * weight;
    }
  }
  return normalise([samples])[0];
}

/** Multiplies in place by a gain that changes over time. */
export function shaped(samples, gainAt) {
  for (let i = 0; i < samples.length; i++)
    samples[i] *= gainAt(i / SAMPLE_RATE);
  return samples;
}
