/**
 * things.js
 * Small everyday sounds that more than one recipe uses.
 */

import { amplify } from "../../studio/engine/audio.js";
import { oscillator, shaped } from "../../studio/engine/dsp/oscillator.js";
import { curve, decay, evenly, held, layer, repeat } from "./kit.js";
import { gong } from "./struck.js";
import { whistle } from "./winds.js";

/** A bubble rings, and rises in pitch as it nears the surface. */
export function bubble(frequency, seconds = 0.16) {
  const [gate, dying] = [held(seconds, 0.002, 0.01), decay(seconds * 1.2)];
  const ring = oscillator(
    "sine",
    seconds,
    (time) => frequency * (1 + (2.2 * time) / seconds),
  );
  return shaped(ring, (time) => gate(time) * dying(time));
}

/** One note of a small bird, through the frequencies given. */
export function chirp(seconds, ...frequencies) {
  const points = frequencies.map((frequency, index) => [
    (seconds * index) / (frequencies.length - 1),
    frequency,
  ]);
  return whistle(seconds, curve(Object.fromEntries(points)), {
    breath: 0.01,
    gainAt: (time) => Math.sin((Math.PI * time) / seconds),
  });
}

/** A clapper that beats `rate` times a second on gongs of `frequencies`. */
export function clapper(seconds, rate, frequencies, random, sustain) {
  const gongs = frequencies.map((frequency) => gong(frequency, sustain));
  return layer(
    evenly(Math.round(seconds * rate), 1 / rate).map((at, index) => ({
      at: at + random.between(0, 0.003),
      sound: gongs[index % gongs.length],
      gain: random.between(0.7, 1),
    })),
  );
}

/** Like `repeat`, with each time `fading` times as loud as the last. */
export const dwindle = (times, fading, make) =>
  repeat(times, (index) => amplify([make(index)], fading ** index)[0]);
