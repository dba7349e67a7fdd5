/**
 * vibrato.js
 * Wobble: reads the sound alternately a little early and a little late.
 */

import { sampleAt } from "../../../../core/audio/interpolate.js";
import { SAMPLE_RATE } from "../../model/frames.js";
import { toRatio } from "../audio.js";

export default function vibrato(channels, { rate, depth }, firstFrame) {
  const turn = (2 * Math.PI * rate) / SAMPLE_RATE;
  const swing = (toRatio(depth) - 1) / turn;
  for (const samples of channels) {
    const dry = samples.slice();
    for (let i = 0; i < samples.length; i++) {
      // Near the ends the swing narrows, so that it stays inside the sound.
      const reach = Math.min(swing, i / 4, (samples.length - i) / 4);
      samples[i] = sampleAt(dry, i + reach * Math.sin(turn * (firstFrame + i)));
    }
  }
}
