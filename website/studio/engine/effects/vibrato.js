/**
 * vibrato.js
 * Wobble: reads the sound alternately a little early and a little late.
 */

import { sampleAt } from "../../../../core/audio/interpolate.js";
import { SAMPLE_RATE } from "../../model/frames.js";
import { toRatio } from "../audio.js";
import { sineWave } from "../dsp/oscillator.js";

function wobble(samples, wave, swing) {
  const dry = samples.slice();
  for (let i = 0; i < samples.length; i++) {
    // Near the ends the swing narrows, so that it stays inside the sound.
    const room = Math.min(i, samples.length - i) / 4;
    samples[i] = sampleAt(dry, i + (swing < room ? swing : room) * wave[i]);
  }
}

export default function vibrato(channels, { rate, depth }, firstFrame) {
  const turn = (2 * Math.PI * rate) / SAMPLE_RATE;
  const swing = (toRatio(depth) - 1) / turn;
  const wave = sineWave(channels[0].length, turn, turn * firstFrame);
  for (const samples of channels) wobble(samples, wave, swing);
}
