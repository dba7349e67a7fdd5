/**
 * ringMod.js
 * Ring modulation: multiplies by a sine, moving each partial up and down by it.
 */

import { SAMPLE_RATE } from "../../model/frames.js";
import { applyGains } from "../audio.js";
import { sineWave } from "../dsp/oscillator.js";

export default function ringMod(channels, { frequency, mix }, firstFrame) {
  const turn = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const wet = mix / 100;
  const gains = sineWave(
    channels[0].length,
    turn,
    turn * firstFrame + Math.PI / 2,
  );
  for (let i = 0; i < gains.length; i++) gains[i] = 1 - wet + wet * gains[i];
  applyGains(channels, gains);
}
