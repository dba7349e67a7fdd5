/**
 * loudness.js
 * Integrated loudness and true peak as in ITU-R BS.1770, and the gain that
 * brings a sound to the level at which all sounds are stored.
 */

import { windowedSinc } from "./interpolate.js";
import { NEVER_ZERO, peakOf, toDecibels, toGain } from "./levels.js";

export const TARGET_LOUDNESS = -16;
export const MAX_TRUE_PEAK = -1;

// Below this a sound is silence, and raising it would only bring up noise.
const SILENT_PEAK = toGain(-80);
const HOP_SECONDS = 0.1;
const HOPS_PER_BLOCK = 4;
const ABSOLUTE_GATE = -70;
const RELATIVE_GATE = 0.1;

/** The standard's head filter, given for 48 kHz, designed again for any rate. */
function headShelf(sampleRate) {
  const k = Math.tan((Math.PI * 1681.9745) / sampleRate);
  const [damping, high] = [k / 0.7071752, toGain(3.9998439)];
  const band = high ** 0.4996668 * damping;
  return [
    high + band + k * k,
    2 * (k * k - high),
    high - band + k * k,
    2 * (k * k - 1),
    1 - damping + k * k,
  ].map((coefficient) => coefficient / (1 + damping + k * k));
}

/** The poles of its high-pass filter. The zeros' weights are 1, -2 and 1. */
function highPassPoles(sampleRate) {
  const k = Math.tan((Math.PI * 38.13547) / sampleRate);
  const damping = k / 0.500327;
  return [2 * (k * k - 1), 1 - damping + k * k].map(
    (coefficient) => coefficient / (1 + damping + k * k),
  );
}

const toLoudness = (power) => -0.691 + 10 * Math.log10(power);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;

/**
 * Adds one channel's weighted energy to each hop. Every edit waits for this, so
 * both filters run in one loop, where the processor overlaps them.
 */
function addEnergies(energies, samples, size, shelf, pass) {
  const b0 = shelf[0],
    b1 = shelf[1],
    b2 = shelf[2],
    a1 = shelf[3],
    a2 = shelf[4];
  const c1 = pass[0],
    c2 = pass[1];
  const count = samples.length;
  let shelf1 = 0,
    shelf2 = 0,
    pass1 = 0,
    pass2 = 0;
  for (let hop = 0; hop < energies.length; hop++) {
    let energy = 0;
    for (let i = hop * size, end = i + size; i < end; i++) {
      const input = (i < count ? samples[i] : 0) + NEVER_ZERO;
      const shelved = b0 * input + shelf1;
      shelf1 = b1 * input + shelf2 - a1 * shelved;
      shelf2 = b2 * input - a2 * shelved;
      const weighted = shelved + pass1;
      pass1 = pass2 - 2 * shelved - c1 * weighted;
      pass2 = shelved - c2 * weighted;
      energy += weighted * weighted;
    }
    energies[hop] += energy;
  }
}

/** The weighted power in each whole tenth of a second. */
function hopPowers({ sampleRate, channels }) {
  const size = Math.round(HOP_SECONDS * sampleRate);
  const hops = Math.max(HOPS_PER_BLOCK, Math.floor(channels[0].length / size));
  const energies = new Float64Array(hops);
  const shelf = Float64Array.from(headShelf(sampleRate));
  const pass = Float64Array.from(highPassPoles(sampleRate));
  for (const samples of channels)
    addEnergies(energies, samples, size, shelf, pass);
  return energies.map((energy) => energy / size);
}

/**
 * In LUFS. The standard has no value under 400 ms, so a shorter sound counts as
 * one such block filled up with silence, much as the ear weighs it.
 */
export function measureLoudness(audio, gate = ABSOLUTE_GATE) {
  const powers = hopPowers(audio);
  const blocks = powers
    .subarray(HOPS_PER_BLOCK - 1)
    .map((_, hop) => mean(powers.subarray(hop, hop + HOPS_PER_BLOCK)))
    .filter((power) => toLoudness(power) > gate);
  if (blocks.length === 0) return -Infinity;
  const floor = mean(blocks) * RELATIVE_GATE;
  return toLoudness(mean(blocks.filter((power) => power > floor)));
}

const REACH = 16;
const BETWEEN = [-0.75, -0.5, -0.25, 0.25, 0.5, 0.75].map((shift) =>
  Float32Array.from({ length: 2 * REACH + 1 }, (_, tap) =>
    windowedSinc(tap - REACH - shift, REACH + 1),
  ),
);
// A peak between samples has a neighbour at least this high.
const CANDIDATE = 0.6;

function peakAround(samples, at) {
  const first = Math.max(0, REACH - at);
  const last = Math.min(2 * REACH, samples.length - 1 - at + REACH);
  let peak = 0;
  for (const weights of BETWEEN) {
    let value = 0;
    for (let tap = first; tap <= last; tap++)
      value += samples[at - REACH + tap] * weights[tap];
    peak = Math.max(peak, Math.abs(value));
  }
  return peak;
}

/** In dB, oversampling four times round every crest that could be the peak. */
export function measureTruePeak(audio) {
  let peak = peakOf(audio);
  for (const samples of audio.channels) {
    for (let i = 0; i < samples.length; i++) {
      const level = Math.abs(samples[i]);
      if (level <= peak * CANDIDATE) continue;
      const sign = Math.sign(samples[i]);
      const onSlope =
        sign * samples[i - 1] > level || sign * samples[i + 1] > level;
      if (!onSlope) peak = Math.max(peak, peakAround(samples, i));
    }
  }
  return toDecibels(peak);
}

/**
 * The gain that reaches the target loudness, or comes as near as the true peak
 * allows, with the `loudness` and `truePeak` that result.
 */
export function levelling(audio) {
  const truePeak = measureTruePeak(audio);
  if (truePeak < toDecibels(SILENT_PEAK))
    return { gainDb: 0, loudness: -Infinity, truePeak };
  // The gate moves with the peak, so a very quiet take is levelled like any.
  const loudness = measureLoudness(audio, ABSOLUTE_GATE + truePeak);
  const gainDb = Math.min(TARGET_LOUDNESS - loudness, MAX_TRUE_PEAK - truePeak);
  return { gainDb, loudness: loudness + gainDb, truePeak: truePeak + gainDb };
}
