/**
 * strings.js
 * Plucked strings by Karplus-Strong: a burst goes round a delay of one period,
 * and loses its highs a little each time.
 */

import { softenEdges } from "../../studio/engine/audio.js";
import { highPass, lowPass, peaking } from "../../studio/engine/dsp/biquad.js";
import { noise } from "../../studio/engine/dsp/oscillator.js";
import { SAMPLE_RATE, toFrames } from "../../studio/model/frames.js";
import { decay, filtered, levelled } from "./kit.js";

/** The string pulled aside at `position` of its length, a little roughened. */
function pull(frames, position, seed) {
  const grain = noise("white", (frames + 1) / SAMPLE_RATE, seed);
  const bend = Math.round(frames * position);
  return Float32Array.from(
    { length: frames },
    (_, i) => (i < bend ? 1 - position : -position) + 0.15 * grain[i],
  );
}

function pluck(frequency, { ring, brightness, position }) {
  // Averaging delays by half a frame. An all-pass adds the fraction left over,
  // without which high notes would be out of tune.
  const period = SAMPLE_RATE / frequency - 0.5;
  const delay = Math.floor(period - 0.2);
  const tuning = (1 - (period - delay)) / (1 + (period - delay));
  const loss = decay(ring)(1 / frequency);
  const samples = new Float32Array(toFrames(ring));
  samples.set(pull(delay, position, frequency));
  let [lastIn, lastOut] = [0, 0];
  for (let i = delay; i < samples.length; i++) {
    const averaged =
      0.5 *
      loss *
      (samples[i - delay] + (i > delay ? samples[i - delay - 1] : 0));
    lastOut = tuning * (averaged - lastOut) + lastIn;
    lastIn = averaged;
    samples[i] = lastOut;
  }
  filtered(samples, lowPass(brightness, 0.5), highPass(0.6 * frequency));
  return softenEdges([levelled(samples)], toFrames(0.001))[0];
}

export const harp = (frequency) =>
  pluck(frequency, { ring: 2.2, brightness: 1600, position: 0.42 });

export const guitar = (frequency) =>
  filtered(
    pluck(frequency, { ring: 2.8, brightness: 2600, position: 0.17 }),
    peaking(200, 4, 2),
    peaking(420, 3, 2),
  );

export const ukulele = (frequency) =>
  filtered(
    pluck(frequency, { ring: 1.1, brightness: 3000, position: 0.27 }),
    peaking(480, 4, 1.5),
  );

export const bowString = (frequency) =>
  pluck(frequency, { ring: 0.35, brightness: 2500, position: 0.1 });
