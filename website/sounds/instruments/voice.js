/**
 * voice.js
 * A voice by formant synthesis: the buzz of the vocal folds and some breath,
 * through the resonances that a mouth has for each vowel.
 */

import {
  highPass,
  highShelf,
  lowPass,
} from "../../studio/engine/dsp/biquad.js";
import {
  noise,
  oscillator,
  shaped,
} from "../../studio/engine/dsp/oscillator.js";
import { blend, curve, filtered, levelled, swept, wander } from "./kit.js";

// The first four formants of a man's voice, in hertz.
const VOWELS = {
  ah: [730, 1090, 2440, 3400],
  aw: [570, 840, 2410, 3400],
  a: [660, 1720, 2410, 3400],
  ee: [270, 2290, 3010, 3600],
  oo: [300, 870, 2240, 3300],
  w: [290, 610, 2150, 3300],
  m: [240, 1000, 2200, 3300],
};
const BANDWIDTHS = [90, 110, 160, 240];

/**
 * `pitch`, `level` and `breath` are `{seconds: value}`, and `vowels` is
 * `{seconds: name}`. `size` is 1 for a man, 1.17 for a woman, more for a cat.
 */
export function voice(
  seconds,
  {
    pitch,
    vowels,
    level,
    breath = { 0: 0.1 },
    size = 1,
    rough = 0.012,
    seed = 1,
  },
) {
  const [pitchAt, breathAt, jitter] = [
    curve(pitch),
    curve(breath),
    wander(70, seed),
  ];
  const folds = oscillator(
    "saw",
    seconds,
    (time) => pitchAt(time) * (1 + rough * jitter(time)),
  );
  const sound = blend(
    shaped(folds, (time) => 1 - breathAt(time)),
    shaped(
      filtered(noise("white", seconds, seed), lowPass(3000 * size)),
      breathAt,
    ),
    1,
  );
  BANDWIDTHS.forEach((bandwidth, index) => {
    const points = Object.entries(vowels).map(([time, name]) => [
      time,
      VOWELS[name][index],
    ]);
    const formantAt = curve(Object.fromEntries(points));
    swept(sound, (time) =>
      lowPass(formantAt(time) * size, formantAt(time) / bandwidth),
    );
  });
  // Stands in for the higher formants, without which it would be muffled.
  filtered(sound, highPass(70), highShelf(2200 * size, 14));
  return levelled(shaped(sound, curve(level)));
}
