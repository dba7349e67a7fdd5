/**
 * reverb.js
 * A feedback delay network: all-pass filters smear the input, and eight delay
 * lines feed each other through a Hadamard matrix. Unlike a convolver it costs
 * the same for any decay time.
 */

import { SAMPLE_RATE } from "../../model/frames.js";
import { amplify, mixInto, monoOf, silence } from "../audio.js";
import { highPass, NEVER_ZERO, runBiquad } from "../dsp/biquad.js";
import { paceForCutoff } from "../dsp/smoothing.js";

// Lengths in frames. Primes, so that the echoes do not pile up in step.
const DIFFUSERS = [149, 211, 379, 563];
const LINES = [887, 1109, 1361, 1637, 1913, 2243, 2579, 2939];
const DIFFUSION = 0.65;
// Nothing written in a block this short is read again within it.
const BLOCK = LINES[0];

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

/** Mixes the first `count` frames of the eight lines, in place. */
function hadamard([a, b, c, d, e, f, g, h], count) {
  for (let i = 0; i < count; i++) {
    const sumAB = a[i] + b[i];
    const gapAB = a[i] - b[i];
    const sumCD = c[i] + d[i];
    const gapCD = c[i] - d[i];
    const sumEF = e[i] + f[i];
    const gapEF = e[i] - f[i];
    const sumGH = g[i] + h[i];
    const gapGH = g[i] - h[i];
    a[i] = sumAB + sumCD + (sumEF + sumGH);
    b[i] = gapAB + gapCD + (gapEF + gapGH);
    c[i] = sumAB - sumCD + (sumEF - sumGH);
    d[i] = gapAB - gapCD + (gapEF - gapGH);
    e[i] = sumAB + sumCD - (sumEF + sumGH);
    f[i] = gapAB + gapCD - (gapEF + gapGH);
    g[i] = sumAB - sumCD - (sumEF - sumGH);
    h[i] = gapAB - gapCD - (gapEF - gapGH);
  }
}

/** Takes a line's oldest frames into `block`, duller and quieter. */
function readLine(line, block, count, pace) {
  const { frames, loss } = line;
  let { dulled } = line;
  for (let i = 0; i < count; i++) {
    dulled += (frames[i] - dulled) * pace;
    block[i] = dulled * loss;
  }
  line.dulled = dulled;
  frames.copyWithin(0, count);
}

export default function reverb(channels, { decay, damping, mix }) {
  const [input] = monoOf(channels);
  runBiquad(input, highPass(90));
  for (const length of DIFFUSERS) diffuse(input, length);

  const pace = paceForCutoff(16000 * 0.1 ** (damping / 100));
  const lines = LINES.map((length) => ({
    frames: new Float32Array(length),
    loss:
      10 ** ((-3 * length) / (decay * SAMPLE_RATE)) / Math.sqrt(LINES.length),
    dulled: 0,
  }));
  const blocks = silence(LINES.length, BLOCK);
  // A longer decay holds more energy, which this takes out again.
  const wet = ((mix / 100) * 0.8) / Math.sqrt(decay);
  amplify(channels, Math.sqrt(1 - mix / 100));

  for (let at = 0; at < input.length; at += BLOCK) {
    const count = Math.min(BLOCK, input.length - at);
    lines.forEach((line, index) => readLine(line, blocks[index], count, pace));
    hadamard(blocks, count);
    channels.forEach((samples, side) =>
      mixInto([samples], [blocks[side + 1]], at, wet),
    );
    lines.forEach(({ frames }, index) => {
      const [block, end] = [blocks[index], frames.length - count];
      const sign = index % 3 === 0 ? -1 : 1;
      for (let i = 0; i < count; i++) {
        frames[end + i] = block[i] + sign * input[at + i] + NEVER_ZERO;
      }
    });
  }
}
