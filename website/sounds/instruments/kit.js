/**
 * kit.js
 * What the instruments are built from. A sound here is one Float32Array, and
 * whatever may change over time is a number or a function of seconds.
 */

import {
  mixInto,
  normalise,
  silence,
  softenEdges,
  toRatio,
} from "../../studio/engine/audio.js";
import {
  bandPass,
  runBiquad,
  runFilters,
} from "../../studio/engine/dsp/biquad.js";
import { noise, overTime, shaped } from "../../studio/engine/dsp/oscillator.js";
import { createRandom } from "../../studio/engine/random.js";
import { SAMPLE_RATE, toFrames } from "../../studio/model/frames.js";

const SWEEP_BLOCK = 16;
const SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

/** A function through `{seconds: value}` points, easing from each to the next. */
export function curve(points) {
  const times = Object.keys(points)
    .map(Number)
    .sort((a, b) => a - b);
  const values = times.map((time) => points[time]);
  return (time) => {
    let next = 0;
    while (next < times.length && times[next] <= time) next++;
    if (next === 0 || next === times.length)
      return values[Math.max(0, next - 1)];
    const along = (time - times[next - 1]) / (times[next] - times[next - 1]);
    const eased = along * along * (3 - 2 * along);
    return values[next - 1] + (values[next] - values[next - 1]) * eased;
  };
}

/** Falls by 60 dB in `seconds`. */
export const decay = (seconds) => (time) => Math.exp((-6.9 * time) / seconds);

/** Rises, holds, and is back at nothing after `seconds`. */
export const held = (seconds, attack, release) => (time) =>
  Math.max(0, Math.min(1, time / attack, (seconds - time) / release));

export const wave = (rate, time) => Math.sin(2 * Math.PI * rate * time);

/** Drifts smoothly between -1 and 1, turning about `rate` times a second. */
export function wander(rate, seed) {
  const random = createRandom(seed);
  const points = Array.from({ length: 256 }, () => random.between(-1, 1));
  return (time) => {
    const index = Math.floor(time * rate);
    const [from, to] = [points[index & 255], points[(index + 1) & 255]];
    return from + (to - from) * (time * rate - index);
  };
}

/** The frequency of a note such as "C4", "F#5" or "Bb3". */
export function hz(note) {
  const [, letter, sign, octave] = /^([A-G])([#b]?)(\d)$/.exec(note);
  const shift = { "#": 1, b: -1, "": 0 }[sign];
  return 440 * toRatio(SEMITONES[letter] + shift + 12 * (octave - 4) - 9);
}

export const levelled = (samples) => normalise([samples])[0];

/** Mixes parts, each `{sound, at = 0, gain = 1}`. */
export function layer(parts) {
  const ends = parts.map(({ sound, at = 0 }) => toFrames(at) + sound.length);
  const sum = silence(1, Math.max(...ends));
  for (const { sound, at = 0, gain } of parts)
    mixInto(sum, [sound], toFrames(at), gain);
  return sum[0];
}

/** Two sounds at once, the second at `gain`. */
export const blend = (sound, other, gain) =>
  layer([{ sound }, { sound: other, gain }]);

/** `make(index)` at each of `times`. */
export const repeat = (times, make) =>
  layer(times.map((at, index) => ({ at, sound: make(index) })));

export const evenly = (count, gap) =>
  Array.from({ length: count }, (_, index) => index * gap);

/**
 * Plays a score such as "C4 E4:2 - C4+G4:4": a note, a rest or a chord, with
 * its length in beats. `instrument(frequency, seconds)` makes each note, and a
 * chord's notes follow each other by `spread` seconds.
 */
export function play(score, beat, instrument, spread = 0) {
  let at = 0;
  return layer(
    score.split(" ").flatMap((word) => {
      const [chord, beats = 1] = word.split(":");
      const [start, seconds] = [at, beats * beat];
      at += seconds;
      if (chord === "-") return [];
      return chord.split("+").map((note, index) => ({
        at: start + index * spread,
        sound: instrument(hz(note), seconds),
      }));
    }),
  );
}

export const filtered = (samples, ...designs) =>
  runFilters([samples], designs)[0];

/** Filters in place with `designAt(time)`, a filter that keeps changing. */
export function swept(samples, designAt) {
  const state = [0, 0];
  for (let at = 0; at < samples.length; at += SWEEP_BLOCK) {
    runBiquad(
      samples.subarray(at, at + SWEEP_BLOCK),
      designAt(at / SAMPLE_RATE),
      state,
    );
  }
  return samples;
}

/** The sound through a body with the resonances `{frequency: gain}`. */
export function resonate(samples, q, resonances) {
  const parts = Object.entries(resonances).map(([frequency, gain]) => ({
    sound: filtered(samples.slice(), bandPass(Number(frequency), q)),
    gain,
  }));
  return levelled(layer(parts));
}

/** Noise round a frequency, under a gain over time. */
export function hiss(seconds, frequency, q, gainAt, seed) {
  const frequencyAt = overTime(frequency);
  const band = swept(noise("white", seconds, seed), (time) =>
    bandPass(frequencyAt(time), q),
  );
  return softenEdges([levelled(shaped(band, gainAt))], 8)[0];
}

/** Clicks at `rate` a second, each off in time and strength by up to `rough`. */
export function clicks(seconds, rate, rough, seed) {
  const [random, rateAt] = [createRandom(seed), overTime(rate)];
  const samples = new Float32Array(toFrames(seconds));
  for (let at = 0; at < samples.length - 1;) {
    const [index, strength] = [Math.floor(at), 1 - rough * random()];
    samples[index] += strength * (1 - at + index);
    samples[index + 1] += strength * (at - index);
    at +=
      (SAMPLE_RATE / rateAt(at / SAMPLE_RATE)) *
      (1 + rough * random.between(-0.5, 0.5));
  }
  return samples;
}

/** Rounds the peaks off, in place, which adds harmonics. */
export function saturate(samples, drive) {
  levelled(samples);
  for (let i = 0; i < samples.length; i++)
    samples[i] = Math.tanh(samples[i] * drive);
  return samples;
}
