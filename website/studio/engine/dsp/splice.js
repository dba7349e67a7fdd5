/**
 * splice.js
 * Changes a sound's length and not its pitch, by waveform-similarity overlap
 * and add: each piece is taken from where it best continues the one before.
 * It keeps voices and attacks crisp, which a phase vocoder smears.
 */

import { toFrames } from "../../model/frames.js";
import { copyFrames, monoOf } from "../audio.js";

const HOP = toFrames(0.018);
// Either way, so the search spans one period of anything above 45 Hz.
const SEARCH = toFrames(0.011);
const THINNING = 8;

/** The start, from `first` to `last`, whose shape is most like `wanted`'s. */
function bestMatch(guide, wanted, frames, first, last, stride) {
  let best = first;
  let bestScore = -Infinity;
  const middle = (first + last) / 2;
  for (let start = first; start <= last; start++) {
    let product = 0;
    let energy = 1e-12;
    for (let i = 0; i < frames; i += stride) {
      const sample = guide[start + i];
      product += sample * guide[wanted + i];
      energy += sample * sample;
    }
    // The tiny pull to the middle decides ties, as in silence.
    const score = product / Math.sqrt(energy) - 1e-9 * Math.abs(start - middle);
    if (score > bestScore) [best, bestScore] = [start, score];
  }
  return best;
}

function decimate(samples) {
  const coarse = new Float32Array(Math.ceil(samples.length / THINNING) + 1);
  for (let i = 0; i < samples.length; i++)
    coarse[(i / THINNING) | 0] += samples[i];
  return coarse;
}

/** Searches a thinned-out mono copy first, then the full one nearby. */
function createMatcher(channels) {
  const [mono] = monoOf(channels);
  const coarse = decimate(mono);
  const thin = (frames) => Math.round(frames / THINNING);
  return (wanted, frames, first, last) => {
    const near =
      THINNING *
      bestMatch(coarse, thin(wanted), thin(frames), thin(first), thin(last), 1);
    const from = Math.max(first, near - THINNING);
    return bestMatch(
      mono,
      wanted,
      frames,
      from,
      Math.min(last, near + THINNING),
      3,
    );
  };
}

/** How alike, from 0 to 1, the two sides of the best splice at frame `at` are. */
export function spliceLikeness(channels, at) {
  const near = copyFrames(channels, at, at + 2 * HOP + 2 * SEARCH);
  const start = createMatcher(near)(0, HOP, HOP >> 1, (HOP >> 1) + 2 * SEARCH);
  let [product, energy] = [0, 1e-12];
  for (const samples of near) {
    for (let i = 0; i < HOP; i++) {
      product += 2 * samples[i] * samples[start + i];
      energy += samples[i] ** 2 + samples[start + i] ** 2;
    }
  }
  return product / energy;
}

/** The same sound lasting exactly `frames`. */
export function splice(channels, frames) {
  const inputFrames = channels[0].length;
  const hop = Math.floor(Math.min(HOP, inputFrames / 3));
  const output = copyFrames(channels, 0, frames);
  if (hop < 1) return output;
  const match = createMatcher(channels);
  const blend = Float32Array.from(
    { length: hop },
    (_, i) => Math.sin((Math.PI * (i + 0.5)) / (2 * hop)) ** 2,
  );

  let next = hop;
  for (let at = hop; at < frames; at += hop) {
    const count = Math.min(hop, frames - at);
    // A piece sounds for two hops, and must not run off the input's end.
    const latest = inputFrames - Math.min(2 * hop, frames - at);
    const due = Math.round(((at + hop) * inputFrames) / frames) - hop;
    const last = Math.min(latest, Math.max(0, due) + SEARCH);
    const first = Math.max(0, last - 2 * SEARCH);
    // Carrying straight on needs no splice, so it wins whenever it is on time.
    const start =
      next >= first && next <= last ? next : match(next, count, first, last);
    channels.forEach((samples, index) => {
      const target = output[index];
      for (let i = 0; i < count; i++) {
        const old = samples[next + i];
        target[at + i] = old + (samples[start + i] - old) * blend[i];
      }
    });
    next = start + hop;
  }
  return output;
}
