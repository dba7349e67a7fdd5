/**
 * cleanUp.js
 * "Clean up voice": less noise, no long pauses, and an even level.
 */

import {
  measureLoudness,
  TARGET_LOUDNESS,
} from "../../../../core/audio/loudness.js";
import { SAMPLE_RATE, toFrames } from "../../model/frames.js";
import {
  amplify,
  audioOf,
  copyFrames,
  join,
  normalise,
  softenEdges,
  toGain,
} from "../audio.js";
import { highPass, runFilters } from "../dsp/biquad.js";
import { blockLevels, LEVEL_BLOCK } from "../effects/trimSilence.js";
import { denoise } from "./denoise.js";
import { limit } from "./limiter.js";
import { soundsIn, takeThreshold } from "./takeLevels.js";

// Below any voice, and above most rumble and handling noise.
const LOW_CUT = highPass(70);
// What is kept round each sound. Together they make the longest pause.
const [LEAD, TRAIL] = [0.1, 0.2].map((seconds) => toFrames(seconds));
const FIRST_LEAD = toFrames(0.04);
const EASING = toFrames(0.02);
// A moment's level is judged over this many blocks either side, 0.3 s.
const REACH = 60;
const MAX_CHANGE = toGain(15);
// Low enough for levelling to reach its target under its own ceiling.
const CEILING = toGain(-2.5);

/** Where there is sound, with its soft edges. Stray clicks count as pauses. */
function phrasesIn(sounds, frames) {
  const spoken = sounds.filter(({ isClick }) => !isClick);
  const phrases = [];
  for (const { from, to } of spoken.length > 0 ? spoken : sounds) {
    const [last, end] = [phrases.at(-1), Math.min(frames, to + TRAIL)];
    const start = Math.max(0, from - (last ? LEAD : FIRST_LEAD));
    if (start <= last?.to) last.to = end;
    else phrases.push({ from: start, to: end });
  }
  return phrases;
}

function pausesBetween(sounds, frames) {
  return [...sounds, { from: frames + LEAD }].map(({ from }, index) => ({
    from: index === 0 ? 0 : sounds[index - 1].to + LEAD,
    to: from - LEAD,
  }));
}

/** The level that the louder third of the sounding blocks reach, or undefined. */
function usualLevel(levels, threshold) {
  const sounding = levels.filter((level) => level > threshold).sort();
  return sounding[Math.floor((2 * sounding.length) / 3)];
}

/** Rides the gain of a phrase, in place, towards the take's `usual` level. */
function evenOut(channels, usual, threshold) {
  const levels = blockLevels(channels);
  const gains = [];
  for (let at = 0; at < levels.length + REACH; at += REACH) {
    const near = levels.subarray(Math.max(0, at - REACH), at + REACH);
    const level = usualLevel(near, threshold);
    const wanted = Math.max(
      1 / MAX_CHANGE,
      Math.min(MAX_CHANGE, usual / level),
    );
    gains.push(level ? wanted : gains.at(-1));
  }
  const first = gains.find(Boolean) ?? 1;
  const step = REACH * LEVEL_BLOCK;
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) {
      const point = Math.floor(i / step);
      const [from, to] = [gains[point] ?? first, gains[point + 1] ?? first];
      samples[i] *= from + (to - from) * (i / step - point);
    }
  }
  return channels;
}

function levelled(channels) {
  // Limiting takes a little loudness away, which the second turn gives back.
  for (let turn = 0; turn < 2; turn++) {
    const gain = toGain(TARGET_LOUDNESS - measureLoudness(audioOf(channels)));
    limit(amplify(channels, gain), CEILING);
  }
  return channels;
}

/** `{audio, skipped}`, with the seconds cut from its start, or null if there is no sound. */
export function cleanUp(audio) {
  const noisy = runFilters(copyFrames(audio.channels), [LOW_CUT]);
  const levels = blockLevels(noisy);
  const threshold = takeThreshold(levels);
  const sounds = soundsIn(levels, threshold);
  if (sounds.length === 0) return null;

  const frames = noisy[0].length;
  const clean = denoise(noisy, pausesBetween(sounds, frames));
  const usual = usualLevel(levels, threshold);
  const spans = phrasesIn(sounds, frames);
  const phrases = spans.map(({ from, to }) => {
    const phrase = evenOut(copyFrames(clean, from, to), usual, threshold);
    return softenEdges(phrase, from > 0 ? EASING : 0, EASING);
  });
  return {
    audio: audioOf(levelled(normalise(join(phrases)))),
    skipped: spans[0].from / SAMPLE_RATE,
  };
}
