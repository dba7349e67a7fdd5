/**
 * winds.js
 * Things that are blown: brass, whistles and horns.
 */

import {
  bandPass,
  highPass,
  lowPass,
  peaking,
} from "../../studio/engine/dsp/biquad.js";
import {
  oscillator,
  overTime,
  shaped,
} from "../../studio/engine/dsp/oscillator.js";
import {
  blend,
  filtered,
  held,
  hiss,
  levelled,
  resonate,
  saturate,
  swept,
  wander,
  wave,
} from "./kit.js";

/**
 * What makes brass is that it brightens as it gets louder, and that the lips
 * slide up into the note. `bell` is the instrument's own resonance.
 */
export function brass(
  frequency,
  seconds,
  { bell = 1200, vibrato = 0.005, force } = {},
) {
  const frequencyAt = overTime(frequency);
  const gate = held(seconds, 0.025, Math.min(0.2, seconds * 0.25));
  const forceAt = force ?? ((time) => 0.8 + 0.2 * Math.exp(-8 * time));
  const drift = wander(25, frequencyAt(0));
  const lips = oscillator("saw", seconds, (time) => {
    const shake = vibrato * Math.min(1, time / 0.4) * wave(5.6, time);
    return (
      frequencyAt(time) *
      (1 - 0.05 * Math.exp(-45 * time) + shake + 0.002 * drift(time))
    );
  });
  swept(lips, (time) =>
    lowPass(
      frequencyAt(time) + 4 * bell * (gate(time) * forceAt(time)) ** 2,
      0.8,
    ),
  );
  filtered(lips, peaking(bell, 9, 1), highPass(bell / 5));
  return levelled(shaped(lips, (time) => gate(time) * forceAt(time)));
}

/** Two players a hair apart, for `play`. */
export const section = (settings) => (frequency, seconds) =>
  blend(
    brass(frequency * 0.998, seconds * 0.94, settings),
    brass(frequency * 1.003, seconds * 0.95, settings),
    0.6,
  );

/** A plunger mute over the bell: `openAt` goes from 0, shut, to 1. */
export function plunger(samples, openAt) {
  return swept(samples, (time) => lowPass(330 * 5 ** openAt(time), 3.2));
}

/** A nearly pure tone, with the breath that sounds it. */
export function whistle(
  seconds,
  frequency,
  { breath = 0.08, edge = 0.04, gainAt = held(seconds, 0.02, 0.04) } = {},
) {
  const wanted = overTime(frequency);
  const drift = wander(40, wanted(0));
  const frequencyAt = (time) => wanted(time) * (1 + 0.003 * drift(time));
  const overtone = oscillator("sine", seconds, (time) => 2 * frequencyAt(time));
  const tone = shaped(
    blend(oscillator("sine", seconds, frequencyAt), overtone, edge),
    gainAt,
  );
  return blend(tone, hiss(seconds, frequencyAt, 5, gainAt, wanted(0)), breath);
}

/** A buzzing reed or diaphragm in a horn with `resonances`. */
export function horn(
  seconds,
  frequency,
  resonances,
  { drive = 2, gainAt = held(seconds, 0.012, 0.03) } = {},
) {
  const buzz = oscillator("pulse", seconds, frequency);
  return shaped(saturate(resonate(buzz, 3, resonances), drive), gainAt);
}

/** A buzz through one resonance that moves, like a mouth round a jaw harp. */
export function twang(seconds, frequency, mouthAt, gainAt) {
  const buzz = oscillator("saw", seconds, frequency);
  const mouth = levelled(
    swept(buzz.slice(), (time) => bandPass(mouthAt(time), 5)),
  );
  return shaped(blend(mouth, filtered(buzz, lowPass(500)), 0.4), gainAt);
}
