/**
 * relationship.js
 * Small signs of affection. The lullaby is by Brahms, and out of copyright.
 */

import { bandPass, lowPass } from "../../studio/engine/dsp/biquad.js";
import {
  noise,
  oscillator,
  shaped,
} from "../../studio/engine/dsp/oscillator.js";
import {
  blend,
  clicks,
  curve,
  decay,
  evenly,
  filtered,
  held,
  hiss,
  layer,
  levelled,
  play,
  repeat,
  resonate,
  saturate,
  swept,
  wave,
} from "../instruments/kit.js";
import { bowString, guitar, harp } from "../instruments/strings.js";
import {
  chime,
  churchBell,
  electricPiano,
  glass,
  musicBox,
  panel,
  ringing,
} from "../instruments/struck.js";
import { bubble, chirp, dwindle } from "../instruments/things.js";
import { voice } from "../instruments/voice.js";
import { twang, whistle } from "../instruments/winds.js";

/** Driven hard, since a phone's speaker plays only a thump's harmonics. */
function thump(frequency, seconds) {
  const gainAt = (time) => Math.min(1, time / 0.008) * decay(seconds)(time);
  const tone = oscillator(
    "sine",
    seconds,
    (time) => frequency * (1 + 0.9 * Math.exp(-35 * time)),
  );
  const flesh = hiss(seconds, 330, 1.5, gainAt, frequency);
  return filtered(
    saturate(blend(shaped(tone, gainAt), flesh, 0.9), 3),
    lowPass(650),
  );
}

/** A hum, the squeak of lips under suction, their pop, and a "wah". */
function kiss() {
  const woman = { size: 1.17, breath: { 0: 0.2 } };
  const hum = voice(0.3, {
    ...woman,
    pitch: { 0: 215, 0.3: 290 },
    vowels: { 0: "m" },
    level: { 0: 0, 0.04: 1, 0.24: 1, 0.3: 0 },
  });
  const lips = clicks(0.15, curve({ 0: 350, 0.15: 1700 }), 0.45, 2);
  const mouth = curve({ 0: 1700, 0.15: 4300 });
  swept(lips, (time) => bandPass(mouth(time), 3));
  const wah = voice(0.34, {
    ...woman,
    pitch: { 0: 330, 0.08: 350, 0.34: 235 },
    vowels: { 0: "w", 0.1: "ah" },
    breath: { 0: 0.25, 0.34: 0.7 },
    level: { 0: 0, 0.05: 1, 0.34: 0 },
  });
  return layer([
    { sound: hum, gain: 0.25 },
    {
      at: 0.23,
      sound: levelled(shaped(lips, held(0.15, 0.07, 0.01))),
      gain: 0.8,
    },
    {
      at: 0.375,
      sound: blend(
        hiss(0.04, 2600, 1, decay(0.035), 4),
        bubble(1100, 0.04),
        0.7,
      ),
      gain: 0.8,
    },
    { at: 0.4, sound: wah, gain: 0.5 },
  ]);
}

function aww(random) {
  const person = (seed) => {
    const high = seed % 3 > 0;
    const top = high ? random.between(310, 420) : random.between(160, 220);
    const seconds = random.between(1.2, 1.55);
    return voice(seconds, {
      pitch: { 0: top * 0.78, 0.28: top, [seconds]: top * 0.62 },
      vowels: { 0: "ah", 0.4: "aw", [seconds]: "aw" },
      level: { 0: 0, 0.12: 0.9, 0.5: 1, [seconds]: 0 },
      breath: { 0: 0.25, [seconds]: 0.45 },
      size: (high ? 1.15 : 1) * random.between(0.96, 1.05),
      seed,
    });
  };
  return repeat(evenly(9, 0.016), person);
}

/** The larynx snaps about 25 times a second, breathing out and breathing in. */
function purr() {
  const breathe = (seconds, rate, resonances, seed) => {
    const snaps = filtered(clicks(seconds, rate, 0.08, seed), lowPass(45, 0.6));
    const air = noise("pink", seconds, seed).map(
      (sample, i) => (sample + 0.25) * snaps[i],
    );
    const chest = filtered(resonate(air, 1.5, resonances), lowPass(1100));
    return shaped(chest, held(seconds, 0.08, 0.25));
  };
  return layer(
    [0, 1.6].flatMap((at, turn) => [
      { at, sound: breathe(0.95, 24, { 130: 1, 330: 1, 750: 0.5 }, turn + 1) },
      {
        at: at + 0.92,
        sound: breathe(0.66, 28, { 190: 0.8, 520: 1, 1300: 0.6 }, turn + 3),
        gain: 0.65,
      },
    ]),
  );
}

function cupidsArrow() {
  const flight = hiss(
    0.34,
    curve({ 0: 900, 0.26: 3800, 0.34: 2200 }),
    2.5,
    curve({ 0: 0, 0.26: 1, 0.34: 0 }),
    1,
  );
  const shaft = twang(
    0.6,
    150,
    (time) => 900 + 450 * wave(24, time),
    (time) => decay(0.8)(time) * (1 + wave(24, time)),
  );
  return layer([
    { sound: bowString(147), gain: 0.7 },
    { at: 0.05, sound: flight, gain: 0.5 },
    { at: 0.38, sound: panel(170, 0.7) },
    { at: 0.39, sound: shaft, gain: 0.35 },
    {
      at: 0.8,
      sound: play("E6 G#6 B6", 0.07, ringing(chime, 0.5)),
      gain: 0.22,
    },
  ]);
}

function birdsong() {
  const phrases = [
    [0, chirp(0.2, 2300, 3400, 2900)],
    [0.27, chirp(0.16, 3600, 2500, 2700)],
    [0.52, chirp(0.24, 2100, 2400, 3900)],
    [
      0.9,
      dwindle(evenly(9, 0.058), 0.95, (index) =>
        chirp(0.042, 5200 - 90 * index, 3100),
      ),
    ],
    [1.55, chirp(0.12, 2600, 4300)],
    [1.74, chirp(0.3, 4400, 3000, 3500, 2600)],
  ];
  const faraway = repeat([0.7, 1.3, 2.1, 2.3], () =>
    chirp(0.11, 4800, 5900, 4300),
  );
  return blend(
    layer(phrases.map(([at, sound]) => ({ at, sound }))),
    faraway,
    0.18,
  );
}

function sparkle(random) {
  const run = play("C6 E6 G6 A6 C7 D7 E7 G7 A7 C8", 0.05, ringing(chime, 0.5));
  const glints = dwindle(evenly(12, 0.07), 0.85, () =>
    chime(random.between(4200, 7500), 0.2),
  );
  return layer([{ sound: run }, { at: 0.45, sound: glints, gain: 0.6 }]);
}

export default {
  slug: "relationship",
  name: "Relationship",
  emoji: "💞",
  description:
    "Bells, good mornings and good nights, for two people far apart.",
  sounds: [
    {
      label: "Wedding bells",
      emoji: "💒",
      colour: "Teal",
      room: 1.5,
      make: () =>
        play("D5 C#5 B4 A4 G4 F#4 E4 D4", 0.27, ringing(churchBell, 0.8)),
    },
    {
      label: "Good night",
      emoji: "🌙",
      colour: "Slate",
      room: 0.9,
      make: () =>
        play(
          "E6 E6 C5+G6:3 E6 G5+E6:2 C5+G6:4 E6 G6 E5+C7:2 B6:3 A6 F5+A6:2 G5+D6+G6",
          0.22,
          ringing(musicBox),
          0.012,
        ),
    },
    {
      label: "Heartbeat",
      emoji: "💓",
      colour: "Red",
      make: () =>
        repeat(evenly(3, 0.82), () =>
          layer([
            { sound: thump(58, 0.3) },
            { at: 0.27, sound: thump(76, 0.2), gain: 0.8 },
          ]),
        ),
    },
    {
      label: "Good morning",
      emoji: "🌅",
      colour: "Yellow",
      room: 0.8,
      make: birdsong,
    },
    {
      label: "Serenade",
      emoji: "🌹",
      colour: "Brown",
      room: 0.9,
      make: () =>
        play(
          "A2+E3+A3+C#4+E4:3 F#4 G#4 D3+A3+D4+A4:3 F4:2 A2+E3+G#3+C#4+E4",
          0.22,
          guitar,
          0.03,
        ),
    },
    {
      label: "Cheers",
      emoji: "🥂",
      colour: "Lime",
      room: 0.5,
      make: () =>
        dwindle([0, 0.42], 0.8, (index) =>
          blend(glass(1480, 1 - 0.1 * index), glass(1835), 0.8),
        ),
    },
    {
      label: "Thinking of you",
      emoji: "✨",
      colour: "Purple",
      room: 1.2,
      make: sparkle,
    },
    {
      label: "Looking good",
      emoji: "😍",
      colour: "Orange",
      room: 0.5,
      make: () =>
        layer([
          { sound: whistle(0.3, curve({ 0: 1050, 0.27: 2900 })) },
          {
            at: 0.44,
            sound: whistle(0.72, curve({ 0: 1000, 0.2: 2350, 0.7: 880 }), {
              gainAt: held(0.72, 0.03, 0.2),
            }),
          },
        ]),
    },
    {
      label: "Dreaming of you",
      emoji: "💭",
      colour: "Sky",
      room: 1.6,
      make: () =>
        play(
          "Db3 Ab3 Db4 Eb4 F4 Ab4 Bb4 Db5 Eb5 F5 Ab5 Bb5 Db6:2 Ab5 F5 Eb5 F5 Ab5 Db6 F6",
          0.07,
          harp,
        ),
    },
    {
      label: "Miss you",
      emoji: "🥺",
      colour: "Blue",
      room: 1.2,
      make: () =>
        play(
          "F3+C4+E4+A4 C5 E5:2 F3+C4+Ab4+D5:2 C5 C3+G3+E4+B4",
          0.3,
          ringing(electricPiano, 0.8),
          0.015,
        ),
    },
    { label: "Purr", emoji: "😽", colour: "Green", make: purr },
    {
      label: "Cupid's arrow",
      emoji: "💘",
      colour: "Red",
      room: 0.6,
      make: cupidsArrow,
    },
    { label: "Kiss", emoji: "💋", colour: "Pink", room: 0.3, make: kiss },
    { label: "Aww", emoji: "🥰", colour: "Purple", room: 0.7, make: aww },
  ],
};
