/**
 * audio.js
 * Audio is `{sampleRate, channels: Float32Array[]}`. These are the small
 * operations on it, and on bare lists of channels, that everything else uses.
 */

import { peakOf } from "../../../core/audio/levels.js";
import { SAMPLE_RATE, toFrames } from "../model/frames.js";

export { peakOf, toDecibels, toGain } from "../../../core/audio/levels.js";

// Long enough that a cut does not click, too short to be heard as a fade.
export const DECLICK_FRAMES = toFrames(0.004);

export const toRatio = (semitones) => 2 ** (semitones / 12);

export const audioOf = (channels) => ({ sampleRate: SAMPLE_RATE, channels });
export const framesOf = (audio) => audio.channels[0].length;
export const durationOf = (audio) => framesOf(audio) / audio.sampleRate;

export function describeAudio(audio) {
  return {
    duration: durationOf(audio),
    sampleRate: audio.sampleRate,
    channelCount: audio.channels.length,
  };
}

export function silence(channelCount, frames) {
  return Array.from({ length: channelCount }, () => new Float32Array(frames));
}

/** The level of the loudest channel at each frame. */
export function levelsOf(channels) {
  const levels = new Float32Array(channels[0].length);
  for (const samples of channels) {
    for (let i = 0; i < levels.length; i++) {
      levels[i] = Math.max(levels[i], Math.abs(samples[i]));
    }
  }
  return levels;
}

/** A copy of frames `from` to `to`, silent where they lie outside. */
export function copyFrames(channels, from = 0, to = channels[0].length) {
  return channels.map((samples) => {
    const copy = new Float32Array(to - from);
    const inside = samples.subarray(Math.max(0, from), Math.max(0, to));
    if (inside.length > 0) copy.set(inside, Math.max(0, -from));
    return copy;
  });
}

/** Four frames a turn: with many clips, most of an edit's time is spent here. */
function addScaled(sum, samples, gain) {
  const frames = samples.length;
  let i = 0;
  for (; i < frames - 3; i += 4) {
    sum[i] += samples[i] * gain;
    sum[i + 1] += samples[i + 1] * gain;
    sum[i + 2] += samples[i + 2] * gain;
    sum[i + 3] += samples[i + 3] * gain;
  }
  for (; i < frames; i++) sum[i] += samples[i] * gain;
}

/** Adds `channels` into `target` from frame `at`. Mono goes to both sides. */
export function mixInto(target, channels, at, gain = 1) {
  const from = Math.max(0, -at);
  const to = Math.min(channels[0].length, target[0].length - at);
  if (from >= to) return target;
  target.forEach((sum, index) => {
    const samples = channels[index] ?? channels[0];
    addScaled(sum.subarray(at + from), samples.subarray(from, to), gain);
  });
  return target;
}

/** The mean of the channels, as a new list of one. */
export function monoOf(channels) {
  const mono = silence(1, channels[0].length);
  for (const samples of channels)
    mixInto(mono, [samples], 0, 1 / channels.length);
  return mono;
}

/** The pieces, each a list of channels, one after another. */
export function join(pieces) {
  const frames = pieces.reduce((total, piece) => total + piece[0].length, 0);
  const joined = silence(
    Math.max(...pieces.map((piece) => piece.length)),
    frames,
  );
  let at = 0;
  for (const piece of pieces) {
    mixInto(joined, piece, at);
    at += piece[0].length;
  }
  return joined;
}

/** Multiplies in place by one gain. */
export function amplify(channels, gain) {
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) samples[i] *= gain;
  }
  return channels;
}

/** Multiplies in place by a gain for each frame. */
export function applyGains(channels, gains) {
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) samples[i] *= gains[i];
  }
  return channels;
}

/** Scales in place so that the highest sample is `peak`. Silence stays. */
export function normalise(channels, peak = 1) {
  return amplify(channels, peak / (peakOf({ channels }) || 1));
}

/** Eases the first and last frames in and out, in place. */
export function softenEdges(
  channels,
  head = DECLICK_FRAMES,
  tail = DECLICK_FRAMES,
) {
  const ease = (i, frames) => Math.sin((Math.PI * i) / (2 * frames)) ** 2;
  for (const samples of channels) {
    const last = samples.length - 1;
    for (let i = 0; i < head && i <= last; i++) samples[i] *= ease(i, head);
    for (let i = 0; i < tail && i <= last; i++)
      samples[last - i] *= ease(i, tail);
  }
  return channels;
}
