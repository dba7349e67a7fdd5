/**
 * groupChats.js
 * Verdicts, hype and props for game night.
 */

import { lowPass } from "../../studio/engine/dsp/biquad.js";
import {
  noise,
  oscillator,
  shaped,
} from "../../studio/engine/dsp/oscillator.js";
import { generate } from "../../studio/engine/generators/index.js";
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
import {
  chime,
  gong,
  panel,
  ringing,
  woodBlock,
} from "../instruments/struck.js";
import { horn, section, whistle } from "../instruments/winds.js";

/** Each bounce comes sooner than the last, until the die rattles to rest. */
function die(random, pitch) {
  const bounces = [];
  let [at, gap, gain] = [0, random.between(0.15, 0.19), 1];
  while (gap > 0.016) {
    const clack = woodBlock(pitch * random.between(0.85, 1.15), 0.4);
    bounces.push({ at, gain, sound: blend(clack, panel(260, 0.5), 0.6) });
    at += gap * random.between(0.75, 1.25);
    gap *= 0.82;
    gain *= random.between(0.78, 0.98);
  }
  return layer(bounces);
}

function rollingDice(random) {
  const rattle = () =>
    repeat([0, random.between(0.012, 0.025), random.between(0.035, 0.06)], () =>
      woodBlock(random.between(2600, 3900), 0.15),
    );
  return layer([
    { sound: repeat(evenly(4, 0.135), rattle), gain: 0.4 },
    { at: 0.72, sound: die(random, 2300) },
    { at: 0.775, sound: die(random, 2900), gain: 0.85 },
  ]);
}

function airHorn(seconds) {
  const blow = curve({
    0: 0.86,
    0.045: 1,
    [seconds - 0.04]: 1,
    [seconds]: 0.93,
  });
  const trumpets = [442, 447, 556].map((frequency) => ({
    sound: horn(seconds, (time) => frequency * blow(time), {
      900: 0.8,
      1500: 1,
      2700: 0.9,
    }),
  }));
  return filtered(saturate(layer(trumpets), 2.2), lowPass(7000));
}

/** Everyone has their own hands, their own pace and their own time to stop. */
function applause(random) {
  const people = Array.from({ length: 26 }, (_, person) => {
    const [pace, until] = [random.between(0.19, 0.3), random.between(1.9, 3.2)];
    const [cupped, near] = [random.between(750, 2600), random.between(0.25, 1)];
    const claps = [];
    for (
      let at = person * 0.014;
      at < until;
      at += pace * random.between(0.9, 1.1)
    ) {
      const sound = hiss(
        0.05,
        cupped * random.between(0.9, 1.1),
        1.8,
        decay(0.045),
        random() * 1e6,
      );
      claps.push({ at, sound, gain: near * Math.min(1, 0.35 + until - at) });
    }
    return claps;
  });
  return layer(people.flat());
}

function boom() {
  const closing = (time) => 140 + 5000 * Math.exp(-5 * time);
  const blast = levelled(
    swept(noise("pink", 2.4, 7), (time) => lowPass(closing(time))),
  );
  const drop = oscillator(
    "sine",
    2.4,
    (time) => 42 + 110 * Math.exp(-9 * time),
  );
  const debris = resonate(
    clicks(2.4, (time) => 90 * Math.exp(-time), 0.95, 3),
    1.5,
    { 900: 1, 2400: 0.7 },
  );
  const all = layer([
    { sound: blast },
    { sound: shaped(drop, decay(1.6)), gain: 0.5 },
    { sound: debris, gain: 0.12 },
  ]);
  return shaped(saturate(all, 3), decay(2.8));
}

function partyHorn() {
  const unroll = curve({ 0: 330, 0.12: 505, 0.6: 540, 0.85: 380 });
  const paper = (time) =>
    held(0.85, 0.02, 0.1)(time) * (0.85 + 0.15 * wave(47, time));
  const reed = horn(
    0.85,
    unroll,
    { 1500: 0.8, 2900: 1, 4600: 0.6 },
    { drive: 4, gainAt: paper },
  );
  const crinkle = resonate(clicks(0.2, 260, 0.9, 2), 1, { 4500: 1 });
  return layer([
    { sound: reed },
    { sound: crinkle, gain: 0.5 },
    { at: 0.8, sound: shaped(crinkle.slice(), decay(0.4)), gain: 0.6 },
  ]);
}

/** The pea circles the chamber and chops the tone each time round. */
function referee(seconds) {
  const pea = (time) => wave(38, time);
  return whistle(
    seconds,
    (time) => 2850 - 300 * Math.exp(-40 * time) + 130 * pea(time),
    {
      breath: 0.3,
      edge: 0.1,
      gainAt: (time) =>
        held(seconds, 0.012, 0.04)(time) * (0.7 + 0.3 * pea(time)),
    },
  );
}

function swordFight(random) {
  const swish = hiss(
    0.2,
    curve({ 0: 700, 0.2: 3200 }),
    2,
    curve({ 0: 0.1, 0.15: 1, 0.2: 0 }),
    1,
  );
  const clash = (sustain) =>
    layer([
      ...[1150, 1720, 2480].map((blade) => ({
        sound: gong(blade * random.between(0.92, 1.08), sustain),
      })),
      { sound: hiss(0.18, 6500, 0.8, decay(0.18), 2), gain: 1.6 },
    ]);
  return layer([
    { sound: swish },
    { at: 0.18, sound: clash(0.4) },
    { at: 0.46, sound: clash(0.35), gain: 0.8 },
    { at: 0.66, sound: swish },
    { at: 0.85, sound: clash(1.1) },
  ]);
}

export default {
  slug: "group-chats",
  name: "Group chats",
  emoji: "🎲",
  description: "Verdicts, hype and everything that game night needs.",
  sounds: [
    {
      label: "Drum roll",
      emoji: "🥁",
      colour: "Red",
      room: 0.7,
      make: () => [
        {
          sample: "drum_roll",
          offset: 0.5,
          length: 2.1,
          fadeOut: 0.04,
          envelope: [
            { time: 0, gain: 0.4 },
            { time: 2.1, gain: 1.5 },
          ],
        },
        { sample: "drum_bass_hard", start: 2.1, gain: -9 },
        { sample: "drum_snare_hard", start: 2.1, gain: -6 },
        { sample: "drum_cymbal_hard", start: 2.1, gain: -6 },
        { sample: "drum_splash_hard", start: 2.1, gain: -4 },
      ],
    },
    {
      label: "Roll the dice",
      emoji: "🎲",
      colour: "Green",
      room: 0.35,
      make: rollingDice,
    },
    {
      label: "Air horn",
      emoji: "📣",
      colour: "Orange",
      room: 1,
      make: () =>
        repeat([0, 0.3, 0.47, 0.64], (index) =>
          airHorn([0.24, 0.13, 0.13, 1][index]),
        ),
    },
    {
      label: "Applause",
      emoji: "👏",
      colour: "Yellow",
      room: 1,
      make: applause,
    },
    {
      label: "Correct",
      emoji: "✅",
      colour: "Lime",
      room: 0.5,
      make: () => play("C6 E6 C6 E6+G6", 0.1, ringing(chime, 0.45)),
    },
    {
      label: "Wrong",
      emoji: "❌",
      colour: "Slate",
      room: 0.4,
      make() {
        const cone = { 330: 1, 780: 1, 1700: 0.6 };
        const buzz = (seconds) =>
          blend(
            horn(seconds, 104, cone, { drive: 5 }),
            horn(seconds, 147, cone, { drive: 5 }),
            0.7,
          );
        return repeat([0, 0.25], (index) => buzz(index ? 0.65 : 0.18));
      },
    },
    {
      label: "Ta-da",
      emoji: "🎉",
      colour: "Purple",
      room: 1.1,
      make: () =>
        play(
          "C3+G3+E4+G4+C5 -:0.3 C3+G3+E4+G4+C5+E5:9",
          0.13,
          section({ bell: 1100 }),
        ),
    },
    {
      label: "Level up",
      emoji: "⭐",
      colour: "Sky",
      make: () => [
        {
          sound: generate("arcade", { kind: "powerUp", seed: 2 }).channels[0],
          effects: { echo: { delay: 110, feedback: 25, level: 30 } },
        },
      ],
    },
    {
      label: "Mind blown",
      emoji: "🤯",
      colour: "Brown",
      room: 1.2,
      make: boom,
    },
    {
      label: "We're waiting",
      emoji: "⏳",
      colour: "Teal",
      room: 0.45,
      make: () =>
        repeat(evenly(8, 0.36), (index) =>
          blend(woodBlock(index % 2 ? 820 : 1180, 1.3), gong(3100, 0.06), 0.2),
        ),
    },
    {
      label: "Red alert",
      emoji: "🚨",
      colour: "Red",
      room: 0.9,
      make() {
        const whoop = () =>
          horn(
            0.62,
            curve({ 0: 420, 0.55: 1050 }),
            { 900: 1, 1800: 0.7, 2800: 0.3 },
            { gainAt: held(0.62, 0.04, 0.05) },
          );
        return repeat(evenly(3, 0.78), whoop);
      },
    },
    {
      label: "Party time",
      emoji: "🥳",
      colour: "Pink",
      room: 0.4,
      make: partyHorn,
    },
    {
      label: "Foul!",
      emoji: "🟨",
      colour: "Blue",
      room: 0.7,
      make: () => repeat([0, 0.24], (index) => referee(index ? 0.7 : 0.15)),
    },
    {
      label: "En garde",
      emoji: "⚔️",
      colour: "Slate",
      room: 0.8,
      make: swordFight,
    },
  ],
};
