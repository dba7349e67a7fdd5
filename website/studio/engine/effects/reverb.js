/**
 * reverb.js
 * A feedback delay network: all-pass filters smear the input, and eight delay
 * lines feed each other through a Hadamard matrix. Unlike a convolver it costs
 * the same for any decay time.
 */

import { SAMPLE_RATE } from "../../model/frames.js";
import { amplify, monoOf } from "../audio.js";
import { highPass, NEVER_ZERO, runBiquad } from "../dsp/biquad.js";
import { paceForCutoff } from "../dsp/smoothing.js";

// Lengths in frames. Primes, so that the echoes do not pile up in step.
const DIFFUSERS = [149, 211, 379, 563];
const LINES = [887, 1109, 1361, 1637, 1913, 2243, 2579, 2939];
const DIFFUSION = 0.65;
// A power of two, longer than every line.
const SPAN = 4096;

function diffuse(samples, length) {
  const line = new Float32Array(length);
  for (let i = 0, at = 0; i < samples.length; i++) {
    const delayed = line[at];
    const fed = samples[i] + NEVER_ZERO + DIFFUSION * delayed;
    line[at] = fed;
    samples[i] = delayed - DIFFUSION * fed;
    if (++at === length) at = 0;
  }
}

/**
 * Adds the network's two outputs to the channels. The eight lines are written
 * out in one loop, where the processor works on them side by side.
 */
function ring([left, right], input, losses, pace, wet) {
  const memory = new Float32Array(LINES.length * SPAN);
  // Line `n` is every eighth number from `n`, so what one frame writes lies together.
  const [la, lb, lc, ld, le, lf, lg, lh] = LINES.map(
    (length, n) => 8 * length - n,
  );
  const [ga, gb, gc, gd, ge, gf, gg, gh] = losses;
  const mask = memory.length - 1;
  let a = 0,
    b = 0,
    c = 0,
    d = 0,
    e = 0,
    f = 0,
    g = 0,
    h = 0;
  for (let i = 0; i < input.length; i++) {
    const at = (8 * i) & mask;
    a += (memory[(at - la) & mask] - a) * pace;
    b += (memory[(at - lb) & mask] - b) * pace;
    c += (memory[(at - lc) & mask] - c) * pace;
    d += (memory[(at - ld) & mask] - d) * pace;
    e += (memory[(at - le) & mask] - e) * pace;
    f += (memory[(at - lf) & mask] - f) * pace;
    g += (memory[(at - lg) & mask] - g) * pace;
    h += (memory[(at - lh) & mask] - h) * pace;
    const sumAB = a * ga + b * gb;
    const gapAB = a * ga - b * gb;
    const sumCD = c * gc + d * gd;
    const gapCD = c * gc - d * gd;
    const sumEF = e * ge + f * gf;
    const gapEF = e * ge - f * gf;
    const sumGH = g * gg + h * gh;
    const gapGH = g * gg - h * gh;
    const second = gapAB + gapCD + (gapEF + gapGH);
    const third = sumAB - sumCD + (sumEF - sumGH);
    const fed = input[i] + NEVER_ZERO;
    memory[at] = sumAB + sumCD + (sumEF + sumGH) - fed;
    memory[at + 1] = second + fed;
    memory[at + 2] = third + fed;
    memory[at + 3] = gapAB - gapCD + (gapEF - gapGH) - fed;
    memory[at + 4] = sumAB + sumCD - (sumEF + sumGH) + fed;
    memory[at + 5] = gapAB + gapCD - (gapEF + gapGH) + fed;
    memory[at + 6] = sumAB - sumCD - (sumEF - sumGH) - fed;
    memory[at + 7] = gapAB - gapCD - (gapEF - gapGH) + fed;
    left[i] += second * wet;
    if (right) right[i] += third * wet;
  }
}

export default function reverb(channels, { decay, damping, mix }) {
  const [input] = monoOf(channels);
  runBiquad(input, highPass(90));
  for (const length of DIFFUSERS) diffuse(input, length);

  const pace = paceForCutoff(16000 * 0.1 ** (damping / 100));
  const losses = LINES.map(
    (length) =>
      10 ** ((-3 * length) / (decay * SAMPLE_RATE)) / Math.sqrt(LINES.length),
  );
  // A longer decay holds more energy, which this takes out again.
  const wet = ((mix / 100) * 0.8) / Math.sqrt(decay);
  amplify(channels, Math.sqrt(1 - mix / 100));
  ring(channels, input, losses, pace, wet);
}
