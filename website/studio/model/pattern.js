/**
 * pattern.js
 * A pattern of the step sequencer: which slices play on which sixteenth note.
 */

import { MAX_EXPORT } from "./exportWindow.js";
import { defaultsOf, slider } from "./params.js";

export const STEPS = 16;

export const SEQUENCER_PARAMS = [
  slider("tempo", "Tempo", [60, 110, 200], "BPM"),
  slider("swing", "Swing", [0, 0, 100], "%"),
  slider("bars", "Bars", [1, 1, 4], ""),
];

export function createPattern() {
  const steps = Array.from({ length: STEPS }, () => []);
  return { ...defaultsOf(SEQUENCER_PARAMS), steps };
}

export function toggleStep(pattern, step, slice) {
  const slices = pattern.steps[step];
  const toggled = slices.includes(slice)
    ? slices.filter((other) => other !== slice)
    : [...slices, slice];
  return { ...pattern, steps: pattern.steps.with(step, toggled) };
}

/**
 * When a step starts; steps past the sixteenth are in later bars. Full swing
 * makes every second step half a step late.
 */
export function stepTime({ tempo, swing }, step) {
  const late = step % 2 === 1 ? swing / 200 : 0;
  return ((step + late) * 60) / tempo / 4;
}

/** How many bars play: as many of those asked for as fit in one sound. */
export function barCount(pattern) {
  const fitting = Math.floor(MAX_EXPORT / stepTime(pattern, STEPS));
  return Math.min(Math.round(pattern.bars), fitting);
}

export function patternDuration(pattern) {
  return stepTime(pattern, barCount(pattern) * STEPS);
}
