/**
 * arcade.js
 * Sounds in the manner of an old sound chip: pulse waves and stepped noise.
 * The seed picks one variation of each kind.
 */

import { SAMPLE_RATE, toFrames } from "../../model/frames.js";
import { toRatio } from "../audio.js";
import { oscillator, shaped } from "../dsp/oscillator.js";
import { createRandom } from "../random.js";

/** Noise that takes a new level `rateAt(along)` times a second. */
function steppedNoise(random, seconds, rateAt) {
  const samples = new Float32Array(toFrames(seconds));
  let [phase, level] = [1, 0];
  for (let i = 0; i < samples.length; i++) {
    if (phase >= 1) [phase, level] = [phase - 1, random.between(-1, 1)];
    phase += rateAt(i / samples.length) / SAMPLE_RATE;
    samples[i] = level;
  }
  return samples;
}

/** A chip voice whose pitch, in semitones over `base`, follows its progress. */
function chip(random, seconds, base, pitchAt) {
  const wave = random.pick(["square", "pulse"]);
  return oscillator(
    wave,
    seconds,
    (time) => base * toRatio(pitchAt(time / seconds)),
  );
}

const stepping = (notes) => (along) => notes[Math.floor(along * notes.length)];

function dying(samples, curve) {
  const seconds = samples.length / SAMPLE_RATE;
  return shaped(samples, (time) => (1 - time / seconds) ** curve);
}

const KINDS = {
  coin(random) {
    const leap = random.pick([4, 5, 7, 12]);
    const pitchAt = (along) => (along < 0.16 ? 0 : leap);
    return dying(
      chip(
        random,
        random.between(0.35, 0.55),
        random.between(700, 1200),
        pitchAt,
      ),
      1.5,
    );
  },
  laser(random) {
    const fall = random.between(24, 48);
    const pitchAt = (along) => -fall * along ** 0.7;
    return dying(
      chip(
        random,
        random.between(0.18, 0.4),
        random.between(1400, 3000),
        pitchAt,
      ),
      0.8,
    );
  },
  jump(random) {
    const rise = random.between(12, 22);
    const pitchAt = (along) => rise * along;
    return dying(
      chip(
        random,
        random.between(0.2, 0.35),
        random.between(180, 380),
        pitchAt,
      ),
      0.6,
    );
  },
  powerUp(random) {
    const chord = random.pick([
      [0, 4, 7, 12],
      [0, 7, 12],
      [0, 5, 9, 12],
    ]);
    const climb = random.pick([2, 3, 5]);
    const notes = [0, 1, 2, 3].flatMap((turn) =>
      chord.map((note) => note + turn * climb),
    );
    return dying(
      chip(
        random,
        random.between(0.6, 0.9),
        random.between(260, 440),
        stepping(notes),
      ),
      0.4,
    );
  },
  hit(random) {
    const rate = random.between(2500, 7000);
    return dying(
      steppedNoise(
        random,
        random.between(0.12, 0.22),
        (along) => rate * 0.1 ** along,
      ),
      1.2,
    );
  },
  explosion(random) {
    const rate = random.between(1500, 5000);
    return dying(
      steppedNoise(
        random,
        random.between(0.8, 1.5),
        (along) => rate * 0.06 ** along,
      ),
      2,
    );
  },
  gameOver(random) {
    const fall = random.pick([
      [12, 7, 4],
      [12, 8, 5],
      [7, 6, 5],
      [12, 11, 7],
    ]);
    const notes = [...fall, ...fall.map((note) => note - 5), -5, -5, -5];
    return dying(
      chip(
        random,
        random.between(1.2, 1.7),
        random.between(260, 400),
        stepping(notes),
      ),
      0.4,
    );
  },
};

export default function arcade({ kind, seed }) {
  return KINDS[kind](createRandom(seed));
}
