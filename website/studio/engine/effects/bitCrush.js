/**
 * bitCrush.js
 * Bit crush: fewer levels, each held for longer.
 */

import { SAMPLE_RATE } from "../../model/frames.js";
import { peakOf } from "../audio.js";

export default function bitCrush(channels, { bits, rate }, firstFrame) {
  // Levels span the sound's own peak, or a quiet one would round to silence.
  const level = (peakOf({ channels }) || 1) / 2 ** (bits - 1);
  for (const samples of channels) {
    let tick = -1;
    let held = 0;
    for (let i = 0; i < samples.length; i++) {
      const now = Math.floor(((firstFrame + i) * rate) / SAMPLE_RATE);
      if (now !== tick) held = Math.round(samples[i] / level) * level;
      tick = now;
      samples[i] = held;
    }
  }
}
