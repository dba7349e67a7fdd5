/**
 * struck.js
 * Modal synthesis: a struck thing is a few sines that die away. `ratios` are
 * its modes' frequencies, and `rings` their seconds to fall 60 dB.
 */

import { softenEdges } from "../../studio/engine/audio.js";
import { SAMPLE_RATE, toFrames } from "../../studio/model/frames.js";
import { blend, decay, hiss, levelled } from "./kit.js";

const HIGHEST_MODE = 16000;

function addMode(samples, frequency, gain, ring) {
  const turn = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const loss = decay(ring)(1 / SAMPLE_RATE);
  const pull = 2 * loss * Math.cos(turn);
  const frames = Math.min(samples.length, toFrames(1.5 * ring));
  let [before, now] = [0, gain * Math.sin(turn)];
  for (let i = 1; i < frames; i++) {
    samples[i] += now;
    const next = pull * now - loss * loss * before;
    before = now;
    now = next;
  }
}

/**
 * `beat` splits each mode in two, that many hertz apart, as in a bell that is
 * not quite round. `tick` is the noise of the blow itself.
 */
function body({ ratios, gains, rings, beat = 0, tick = 0, attack = 0.0005 }) {
  return (frequency, sustain = 1) => {
    const samples = new Float32Array(toFrames(Math.max(...rings) * sustain));
    ratios.forEach((ratio, index) => {
      const [mode, ring] = [frequency * ratio, rings[index] * sustain];
      if (mode > HIGHEST_MODE) return;
      addMode(samples, mode, gains[index], ring);
      if (beat)
        addMode(
          samples,
          mode + beat * Math.sqrt(index + 1),
          gains[index] * 0.4,
          ring,
        );
    });
    softenEdges([levelled(samples)], toFrames(attack));
    if (!tick) return samples;
    const blow = hiss(
      0.02,
      Math.min(7000, 4 * frequency),
      0.8,
      decay(0.015),
      frequency,
    );
    return blend(samples, blow, tick);
  };
}

/** For `play`: lets every note ring as long as it will. */
export const ringing = (instrument, sustain) => (frequency) =>
  instrument(frequency, sustain);

// A tuned wooden bar.
export const marimba = body({
  ratios: [1, 3.99, 9.9],
  gains: [1, 0.4, 0.1],
  rings: [0.9, 0.25, 0.07],
  tick: 0.08,
  attack: 0.002,
});

// A plain metal bar, free at both ends.
export const chime = body({
  ratios: [1, 2.756, 5.404, 8.933],
  gains: [1, 0.32, 0.14, 0.05],
  rings: [2.6, 1, 0.35, 0.12],
  beat: 0.9,
  tick: 0.1,
});

// A steel tooth, held at one end.
export const musicBox = body({
  ratios: [1, 2, 6.267, 17.55],
  gains: [1, 0.06, 0.25, 0.08],
  rings: [2, 1, 0.35, 0.06],
  beat: 1.3,
  tick: 0.12,
});

export const handBell = body({
  ratios: [1, 2.32, 3, 4.17, 5.43, 6.79],
  gains: [1, 0.55, 0.6, 0.4, 0.25, 0.15],
  rings: [2, 1.3, 1.1, 0.7, 0.45, 0.3],
  beat: 3.5,
  tick: 0.25,
});

// Hum, prime, minor third, fifth, nominal, and the clang above them.
export const churchBell = body({
  ratios: [0.5, 1, 1.19, 1.5, 2, 2.51, 2.66, 3.01, 4.16, 5.43],
  gains: [0.35, 0.55, 0.6, 0.15, 1, 0.25, 0.2, 0.55, 0.35, 0.18],
  rings: [4, 3, 2.6, 1.5, 2.2, 1, 0.9, 1.2, 0.7, 0.4],
  beat: 0.8,
  tick: 0.15,
});

export const glass = body({
  ratios: [1, 2.32, 4.25, 6.63],
  gains: [1, 0.7, 0.4, 0.2],
  rings: [1.7, 0.9, 0.4, 0.18],
  beat: 4.5,
  tick: 0.3,
});

// A thin dome, as on an alarm clock, a telephone or a bicycle.
export const gong = body({
  ratios: [1, 1.83, 2.61, 3.72, 4.9],
  gains: [1, 0.35, 0.75, 0.4, 0.25],
  rings: [1.2, 0.6, 0.8, 0.45, 0.25],
  beat: 7,
  tick: 0.3,
});

export const woodBlock = body({
  ratios: [1, 1.47, 2.09, 2.83],
  gains: [1, 0.4, 0.3, 0.15],
  rings: [0.13, 0.07, 0.05, 0.03],
  tick: 0.35,
});

// A door or a table top: many modes, close together and soon gone.
export const panel = body({
  ratios: [1, 1.62, 2.3, 3.1, 4.05, 5.3, 6.9, 9.2, 12.4],
  gains: [0.8, 1, 0.9, 0.85, 0.7, 0.6, 0.45, 0.3, 0.2],
  rings: [0.2, 0.16, 0.13, 0.11, 0.09, 0.07, 0.05, 0.04, 0.03],
  tick: 0.4,
});

export const timpani = body({
  ratios: [0.85, 1, 1.5, 1.98, 2.44, 2.94],
  gains: [0.6, 1, 0.7, 0.5, 0.3, 0.2],
  rings: [0.25, 2, 1.6, 1.2, 0.8, 0.6],
  tick: 0.3,
  attack: 0.002,
});

// Near-harmonic tines with a glassy attack.
export const electricPiano = body({
  ratios: [1, 2, 3, 4.01, 7.1, 14.2],
  gains: [1, 0.45, 0.16, 0.08, 0.08, 0.03],
  rings: [3, 2, 1.3, 0.8, 0.25, 0.08],
  beat: 0.6,
  attack: 0.003,
});
