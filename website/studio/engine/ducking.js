/**
 * ducking.js
 * Lowers the music while a voice speaks. The whole voice is known, so the music
 * is already down at its first syllable.
 */

import { clamp } from "../../../core/clamp.js";
import { toFrames } from "../model/frames.js";
import { applyGains, monoOf, toDecibels, toGain } from "./audio.js";

const BLOCK_SECONDS = 0.01;
const BLOCK = toFrames(BLOCK_SECONDS);
// The music stays down for a moment after a word, so that it does not pump.
const [FALL, HOLD, RISE] = [0.12, 0.25, 0.35].map((s) => s / BLOCK_SECONDS);
// Speech lies within 20 dB of its own loud parts, which one click does not set.
const SPEECH = 0.01;
const LOUD_BLOCKS = 10;
const NOTHING = toGain(-60) ** 2;
// The music goes this far under the voice, by a drop within these bounds.
const UNDER_DB = 10;
const [LEAST_DB, MOST_DB] = [9, 30];

function blockPowers(channels) {
  const [samples] = monoOf(channels);
  const powers = new Float32Array(Math.ceil(samples.length / BLOCK));
  for (let i = 0; i < samples.length; i++)
    powers[(i / BLOCK) | 0] += samples[i] ** 2 / BLOCK;
  return powers;
}

/** For each block, how far down the music is, from 0 to 1. */
function depthsFor(speaking) {
  const depths = new Float32Array(speaking.length);
  for (let at = 0, since = Infinity; at < depths.length; at++) {
    since = speaking[at] ? 0 : since + 1;
    depths[at] = clamp(1 - (since - HOLD) / RISE, 0, 1);
  }
  for (let at = depths.length - 2; at >= 0; at--)
    depths[at] = Math.max(depths[at], depths[at + 1] - 1 / FALL);
  return depths;
}

/** Changes `music` in place. Both are lists of channels of one length. */
export function lowerUnder(music, voice) {
  const powers = blockPowers(voice);
  const loud = powers.toSorted().at(-LOUD_BLOCKS) ?? 0;
  const speaking = powers.map((p) => p > Math.max(NOTHING, loud * SPEECH));
  if (!speaking.includes(1)) return music;
  const whileSpeaking = (all) =>
    Math.sqrt(
      all.reduce((total, power, at) => total + power * speaking[at], 0),
    );
  const over = whileSpeaking(blockPowers(music)) / whileSpeaking(powers);
  const drop = clamp(toDecibels(over) + UNDER_DB, LEAST_DB, MOST_DB);
  const steps = depthsFor(speaking).map((depth) => toGain(-drop * depth));
  const gains = new Float32Array(music[0].length);
  for (let i = 0; i < gains.length; i++) {
    const at = (i / BLOCK) | 0;
    const next = steps[at + 1] ?? steps[at];
    gains[i] = steps[at] + (next - steps[at]) * (i / BLOCK - at);
  }
  return applyGains(music, gains);
}
