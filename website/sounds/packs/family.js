/**
 * family.js
 * The sounds of a household.
 */

import { bandPass, lowPass } from "../../studio/engine/dsp/biquad.js";
import { shaped } from "../../studio/engine/dsp/oscillator.js";
import {
  blend,
  clicks,
  curve,
  evenly,
  filtered,
  held,
  hiss,
  hz,
  layer,
  play,
  repeat,
  resonate,
  swept,
  wander,
  wave,
} from "../instruments/kit.js";
import {
  chime,
  handBell,
  marimba,
  panel,
  ringing,
  woodBlock,
} from "../instruments/struck.js";
import { bubble, clapper } from "../instruments/things.js";
import { voice } from "../instruments/voice.js";
import { horn, whistle } from "../instruments/winds.js";

/** The clapper hits one side hard, and the other on the way back. */
function dinnerBell(random) {
  return layer(
    evenly(6, 0.27).flatMap((at) => [
      {
        at,
        sound: handBell(1245 + random(), 0.9),
        gain: random.between(0.85, 1),
      },
      {
        at: at + random.between(0.1, 0.125),
        sound: handBell(1245 + random(), 0.7),
        gain: 0.55,
      },
    ]),
  );
}

/** Two horns a third apart, as most cars have. */
function carHorn(seconds) {
  const flare = { 480: 0.8, 1300: 0.7, 2500: 1, 3400: 0.5 };
  const spinUp = (frequency) =>
    curve({ 0: frequency * 0.93, 0.025: frequency });
  return blend(
    horn(seconds, spinUp(410), flare),
    horn(seconds, spinUp(508), flare),
    0.9,
  );
}

function kettle() {
  const [rise, unsteady] = [
    curve({ 0: 1450, 0.9: 2050, 2.2: 2250, 2.6: 1800 }),
    wander(9, 2),
  ];
  const pitch = (time) => rise(time) * (1 + 0.008 * unsteady(time));
  const pressure = curve({ 0: 0.1, 0.9: 0.8, 2.2: 1, 2.6: 0 });
  const gainAt = (time) => pressure(time) * (0.85 + 0.15 * wave(17, time));
  return layer([
    { sound: whistle(2.6, pitch, { breath: 0.35, edge: 0.2, gainAt }) },
    {
      sound: whistle(2.6, (time) => 1.21 * pitch(time), { gainAt }),
      gain: 0.35,
    },
    { sound: hiss(2.6, 4000, 0.6, held(2.6, 0.03, 0.4), 3), gain: 0.3 },
  ]);
}

/** Two little pipes on bellows, each after a click of the works. */
function cuckoo() {
  const pipe = (note, seconds) => {
    const puff = curve({ 0: 0.95, 0.03: 1, [seconds]: 0.975 });
    const gainAt = held(seconds, 0.02, seconds / 2);
    return whistle(seconds, (time) => hz(note) * puff(time), {
      breath: 0.25,
      edge: 0.12,
      gainAt,
    });
  };
  return layer([
    { sound: woodBlock(1500, 0.4), gain: 0.25 },
    { at: 0.03, sound: pipe("F5", 0.17) },
    { at: 0.27, sound: pipe("Db5", 0.3) },
  ]);
}

function meow() {
  return voice(0.95, {
    pitch: { 0: 480, 0.22: 760, 0.5: 720, 0.95: 440 },
    vowels: { 0: "m", 0.1: "ee", 0.3: "a", 0.55: "ah", 0.9: "oo" },
    level: { 0: 0, 0.04: 0.3, 0.25: 1, 0.6: 0.9, 0.95: 0 },
    breath: { 0: 0.12 },
    size: 1.9,
    rough: 0.015,
  });
}

function bath(random) {
  const bubbles = Array.from({ length: 70 }, () => {
    const size = random();
    return {
      at: 1.9 * random() ** 1.3,
      sound: bubble(1500 * 0.17 ** size, 0.04 + 0.12 * size),
      gain: 0.2 + 0.8 * size ** 2,
    };
  });
  const splash = hiss(
    0.7,
    curve({ 0: 1200, 0.15: 3200, 0.7: 2000 }),
    0.7,
    curve({ 0: 0.3, 0.05: 1, 0.7: 0 }),
    5,
  );
  return layer([{ sound: splash }, ...bubbles]);
}

/** The soft palate flaps on the way in, and the lips whistle on the way out. */
function snore(seed) {
  const pace = curve({ 0: 26, 0.6: 44, 1.1: 34 });
  const flaps = filtered(clicks(1.1, pace, 0.2, seed), lowPass(1200));
  const swell = curve({ 0: 0.15, 0.7: 1, 1.1: 0 });
  const rattle = shaped(
    resonate(flaps, 7, { 130: 1, 420: 1, 950: 0.5, 2300: 0.12 }),
    swell,
  );
  const out = { breath: 1.2, gainAt: curve({ 0: 0, 0.15: 1, 0.85: 0 }) };
  return layer([
    { sound: rattle },
    { sound: hiss(1.1, 900, 1, swell, seed), gain: 0.25 },
    {
      at: 1.2,
      sound: whistle(0.85, curve({ 0: 1500, 0.85: 850 }), out),
      gain: 0.12,
    },
  ]);
}

function shush() {
  const breath = curve({ 0: 0.1, 0.1: 1, 0.9: 0.75, 1.3: 0 });
  const lips = curve({ 0: 2900, 0.3: 3300, 1.3: 2500 });
  const front = swept(hiss(1.3, 3000, 1, breath, 1), (time) =>
    bandPass(lips(time), 2.5),
  );
  return blend(front, hiss(1.3, 5200, 2.5, breath, 2), 0.22);
}

export default {
  slug: "family",
  name: "Family",
  emoji: "🏡",
  description:
    "Dinner is ready, I'm outside, wake up: say it without shouting upstairs.",
  sounds: [
    {
      label: "Dinner's ready",
      emoji: "🍽️",
      colour: "Orange",
      room: 0.6,
      make: dinnerBell,
    },
    {
      label: "Doorbell",
      emoji: "🏠",
      colour: "Blue",
      room: 0.7,
      make: () => play("E5 C5", 0.55, ringing(chime)),
    },
    {
      label: "Knock knock",
      emoji: "🚪",
      colour: "Brown",
      room: 0.45,
      make: (random) =>
        repeat([0, 0.19, 0.38], () => panel(random.between(150, 162), 1.15)),
    },
    {
      label: "Wake up",
      emoji: "⏰",
      colour: "Red",
      room: 0.4,
      make: (random) => clapper(1.9, 24, [2350, 2790], random, 0.6),
    },
    {
      label: "I'm outside",
      emoji: "🚗",
      colour: "Yellow",
      room: 0.6,
      make: () => repeat([0, 0.27], (index) => carHorn(index ? 0.5 : 0.16)),
    },
    {
      label: "Call me",
      emoji: "☎️",
      colour: "Green",
      room: 0.5,
      make: (random) =>
        repeat([0, 0.62, 1.9, 2.52], () =>
          clapper(0.4, 40, [930, 1170], random, 0.6),
        ),
    },
    {
      label: "Kettle's on",
      emoji: "🫖",
      colour: "Teal",
      room: 0.4,
      make: kettle,
    },
    {
      label: "Happy birthday",
      emoji: "🎂",
      colour: "Pink",
      room: 0.8,
      make: () =>
        blend(
          play(
            "G5:0.75 G5:0.25 A5 G5 C6 B5:2 G5:0.75 G5:0.25 A5 G5 D6 C6",
            0.36,
            ringing(chime, 0.6),
          ),
          play(
            "- C4 E4+G4 E4+G4 G3 D4+F4 D4+F4 G3 F4+B4 F4+B4 C4+E4+G4",
            0.36,
            ringing(marimba),
          ),
          0.45,
        ),
    },
    {
      label: "Look at the time",
      emoji: "🕰️",
      colour: "Lime",
      room: 0.6,
      make: () => repeat(evenly(3, 0.85), cuckoo),
    },
    {
      label: "Feed the cat",
      emoji: "🐱",
      colour: "Purple",
      room: 0.3,
      make: meow,
    },
    { label: "Bath time", emoji: "🛁", colour: "Sky", room: 0.7, make: bath },
    {
      label: "Pocket money",
      emoji: "💰",
      colour: "Green",
      make: () => [{ sample: "perc_till", offset: 0.06 }],
    },
    {
      label: "Fast asleep",
      emoji: "😴",
      colour: "Slate",
      room: 0.3,
      make: () => repeat([0, 2.2], snore),
    },
    { label: "Shh", emoji: "🤫", colour: "Blue", make: shush },
  ],
};
