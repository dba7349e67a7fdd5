/**
 * signals.js
 * Test signals, and ways to measure a sound that share no code with the engine.
 */

import assert from "node:assert/strict";

export const RATE = 44100;

export function signal(seconds, valueAt, sampleRate = RATE) {
  const length = Math.round(seconds * sampleRate);
  return Float32Array.from({ length }, (_, i) => valueAt(i / sampleRate));
}

export const sineAt = (hz, time) => Math.sin(2 * Math.PI * hz * time);

export const sine = (hz, seconds, level = 0.5, sampleRate = RATE) =>
  signal(seconds, (time) => level * sineAt(hz, time), sampleRate);

export function hiss(seconds, level = 0.5, seed = 1) {
  let state = seed;
  return signal(seconds, () => {
    state = (state * 48271) % 2147483647;
    return level * (state / 2 ** 30 - 1);
  });
}

/** A short dying tone at each of `times`, each higher than the last. */
export const plucks = (times, seconds) =>
  signal(seconds, (now) =>
    times.reduce((sum, time, index) => {
      const age = now - time;
      return age < 0
        ? sum
        : sum + 0.5 * Math.exp(-40 * age) * sineAt(400 + 200 * index, age);
    }, 0),
  );

export const mono = (samples, sampleRate = RATE) => ({
  sampleRate,
  channels: [samples],
});
export const secondsOf = (audio) => audio.channels[0].length / audio.sampleRate;
export const part = (samples, from, to) =>
  samples.subarray(Math.round(from * RATE), Math.round(to * RATE));
export const decibels = (ratio) => 20 * Math.log10(ratio);
export const peak = (samples) =>
  samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);
export const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

/** The largest difference between two sounds of the same length. */
export function difference(a, b) {
  assert.equal(a.length, b.length);
  return peak(a.map((x, i) => x - b[i]));
}

/** The amplitude of one frequency. */
export function levelAt(samples, hz) {
  let [real, imaginary] = [0, 0];
  samples.forEach((x, i) => {
    const tapered = x * Math.sin((Math.PI * i) / samples.length) ** 2;
    real += tapered * Math.cos((2 * Math.PI * hz * i) / RATE);
    imaginary += tapered * sineAt(hz, i / RATE);
  });
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** The frequency of a plain tone, from its rising zero crossings. */
export function frequency(samples) {
  const crossings = [];
  for (let i = 1; i < samples.length; i++) {
    const [a, b] = [samples[i - 1], samples[i]];
    if (a < 0 && b >= 0) crossings.push(i + a / (a - b));
  }
  return ((crossings.length - 1) * RATE) / (crossings.at(-1) - crossings[0]);
}

/** The sharpest bend in a wave, counting the silence round it. A click is one. */
export function sharpestBend(samples) {
  const padded = [0, 0, ...samples, 0, 0];
  return peak(padded.slice(2).map((x, i) => x - 2 * padded[i + 1] + padded[i]));
}

export function assertNear(actual, expected, tolerance, what = "value") {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${what} is ${actual}, not within ${tolerance} of ${expected}`,
  );
}

export function assertBelow(actual, limit, what = "value") {
  assert.ok(actual < limit, `${what} is ${actual}, not below ${limit}`);
}
