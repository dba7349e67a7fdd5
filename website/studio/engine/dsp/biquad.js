/**
 * biquad.js
 * Second-order filters, by the formulas of the Audio EQ Cookbook. A design is
 * `[b0, b1, b2, a1, a2]`.
 */

import { NEVER_ZERO } from "../../../../core/audio/levels.js";
import { SAMPLE_RATE } from "../../model/frames.js";

export { NEVER_ZERO };

function design(frequency, q, coefficients) {
  const angle = 2 * Math.PI * Math.min(0.49, frequency / SAMPLE_RATE);
  const [b0, b1, b2, a0, a1, a2] = coefficients(
    Math.cos(angle),
    Math.sin(angle) / (2 * q),
  );
  return [b0 / a0, b1 / a0, b2 / a0, a1 / a0, a2 / a0];
}

const poles = (cos, alpha) => [1 + alpha, -2 * cos, 1 - alpha];

export function lowPass(frequency, q = Math.SQRT1_2) {
  return design(frequency, q, (cos, alpha) => [
    (1 - cos) / 2,
    1 - cos,
    (1 - cos) / 2,
    ...poles(cos, alpha),
  ]);
}

export function highPass(frequency, q = Math.SQRT1_2) {
  return design(frequency, q, (cos, alpha) => [
    (1 + cos) / 2,
    -1 - cos,
    (1 + cos) / 2,
    ...poles(cos, alpha),
  ]);
}

export function bandPass(frequency, q) {
  return design(frequency, q, (cos, alpha) => [
    alpha,
    0,
    -alpha,
    ...poles(cos, alpha),
  ]);
}

export function peaking(frequency, decibels, q) {
  const a = 10 ** (decibels / 40);
  return design(frequency, q, (cos, alpha) => [
    ...poles(cos, alpha * a),
    ...poles(cos, alpha / a),
  ]);
}

/** A high shelf is a low shelf mirrored about a quarter of the sample rate. */
function shelf(side, frequency, decibels) {
  const a = 10 ** (decibels / 40);
  return design(frequency, Math.SQRT1_2, (cosine, alpha) => {
    const cos = side * cosine;
    const slope = 2 * Math.sqrt(a) * alpha;
    return [
      a * (a + 1 - (a - 1) * cos + slope),
      side * 2 * a * (a - 1 - (a + 1) * cos),
      a * (a + 1 - (a - 1) * cos - slope),
      a + 1 + (a - 1) * cos + slope,
      side * -2 * (a - 1 + (a + 1) * cos),
      a + 1 + (a - 1) * cos - slope,
    ];
  });
}

export const lowShelf = (frequency, decibels) => shelf(1, frequency, decibels);
export const highShelf = (frequency, decibels) =>
  shelf(-1, frequency, decibels);

/** Filters in place. `state` carries the filter's memory between calls. */
export function runBiquad(samples, [b0, b1, b2, a1, a2], state = [0, 0]) {
  let first = +state[0];
  let second = +state[1];
  for (let i = 0; i < samples.length; i++) {
    const input = samples[i] + NEVER_ZERO;
    const output = b0 * input + first;
    first = b1 * input + second - a1 * output;
    second = b2 * input - a2 * output;
    samples[i] = output;
  }
  state[0] = first;
  state[1] = second;
  return samples;
}

/** Runs each design over each channel, in place. */
export function runFilters(channels, designs) {
  for (const samples of channels) {
    for (const filter of designs) runBiquad(samples, filter);
  }
  return channels;
}
