/**
 * funny.js
 * Punchlines, pratfalls and rude noises.
 */

import { lowPass } from "../../studio/engine/dsp/biquad.js";
import { shaped } from "../../studio/engine/dsp/oscillator.js";
import {
  blend,
  clicks,
  curve,
  decay,
  evenly,
  filtered,
  held,
  hz,
  layer,
  play,
  repeat,
  resonate,
  saturate,
  wander,
  wave,
} from "../instruments/kit.js";
import { panel, timpani, woodBlock } from "../instruments/struck.js";
import { chirp, dwindle } from "../instruments/things.js";
import { voice } from "../instruments/voice.js";
import {
  brass,
  horn,
  plunger,
  section,
  twang,
  whistle,
} from "../instruments/winds.js";

function sadTrombone() {
  const trombone = { bell: 600, vibrato: 0, force: () => 1 };
  const wah = (note) =>
    plunger(
      brass(hz(note), 0.46, trombone),
      curve({ 0: 0.05, 0.16: 0.95, 0.44: 0.15 }),
    );
  const droop = curve({ 0: 1, 1: 0.995, 1.6: 0.93 });
  const opening = curve({ 0: 0.05, 0.18: 0.8, 1.1: 0.6, 1.6: 0.1 });
  const shake = (time) => Math.min(1, time / 0.35) * wave(6, time);
  const last = plunger(
    brass(
      (time) => hz("B3") * droop(time) * (1 + 0.018 * shake(time)),
      1.6,
      trombone,
    ),
    (time) => opening(time) + 0.2 * shake(time),
  );
  const notes = [...["D4", "C#4", "C4"].map(wah), last];
  return repeat(evenly(4, 0.5), (index) => notes[index]);
}

/** Rubber lips that flap slower as the air runs out, then splutter. */
function whoopeeCushion() {
  const rate = curve({
    0: 150,
    0.08: 118,
    0.45: 92,
    0.75: 60,
    0.95: 22,
    1.08: 30,
    1.2: 165,
  });
  const flutter = wander(22, 3);
  const flaps = clicks(
    1.25,
    (time) => rate(time) * (1 + 0.13 * flutter(time)),
    0.16,
    5,
  );
  const rubber = resonate(flaps, 2.5, {
    170: 1,
    390: 1,
    820: 0.45,
    1900: 0.12,
  });
  const air = curve({
    0: 0.6,
    0.04: 1,
    0.7: 0.8,
    0.98: 0.45,
    1.15: 0.7,
    1.25: 0,
  });
  return shaped(saturate(filtered(rubber, lowPass(3200)), 2.5), air);
}

function boing() {
  const rise = curve({ 0: 105, 0.09: 175, 1.1: 215 });
  const spring = (time) => Math.exp(-1.4 * time) * wave(13, time);
  const mouth = curve({ 0: 380, 0.07: 650, 0.3: 1500, 1.1: 2000 });
  return twang(
    1.1,
    (time) => rise(time) * (1 + 0.14 * spring(time)),
    (time) => mouth(time) * (1 + 0.35 * spring(time)),
    decay(1.5),
  );
}

/** A bulb horn goes sharp as it is squeezed. */
function honk(seconds, frequency) {
  const squeeze = curve({
    0: 0.8,
    0.04: 1,
    [seconds - 0.05]: 1.02,
    [seconds]: 0.86,
  });
  return horn(seconds, (time) => frequency * squeeze(time), {
    950: 1,
    1900: 0.8,
    3100: 0.4,
  });
}

/** Each chirp is a few strokes of one wing over the other. */
function cricket(frequency, times) {
  return repeat(times, () =>
    repeat(evenly(4, 0.034), () =>
      chirp(0.024, frequency * 1.02, frequency * 0.97),
    ),
  );
}

function quack(seconds, pitch) {
  return saturate(
    voice(seconds, {
      pitch: { 0: pitch * 0.85, 0.04: pitch, [seconds]: pitch * 0.78 },
      vowels: { 0: "w", 0.045: "a", [seconds]: "ah" },
      level: { 0: 0, 0.02: 1, [seconds * 0.7]: 0.8, [seconds]: 0 },
      size: 1.55,
      rough: 0.07,
    }),
    3,
  );
}

function evilLaugh() {
  const mwa = voice(0.62, {
    pitch: { 0: 95, 0.3: 150, 0.62: 175 },
    vowels: { 0: "m", 0.14: "w", 0.32: "ah" },
    level: { 0: 0, 0.03: 0.6, 0.35: 1, 0.5: 0.9, 0.62: 0 },
    size: 0.92,
    rough: 0.03,
  });
  const ha = (index) => {
    const [top, seconds] = [180 - 15 * index, index === 5 ? 0.6 : 0.21];
    return voice(seconds, {
      pitch: { 0: top * 0.92, 0.09: top, [seconds]: top * 0.76 },
      vowels: { 0: "ah" },
      breath: { 0.03: 0.95, 0.07: 0.2, [seconds]: 0.5 },
      level: { 0: 0, 0.03: 0.5, 0.09: 1, [seconds]: 0 },
      size: 0.92,
      rough: 0.04,
      seed: index,
    });
  };
  return layer([
    { sound: mwa },
    { at: 0.62, sound: dwindle(evenly(6, 0.215), 0.93, ha) },
  ]);
}

function squeak(seconds, low, high) {
  const pitch = curve({ 0: low, [seconds * 0.35]: high, [seconds]: low * 1.1 });
  return horn(
    seconds,
    pitch,
    { 1900: 1, 3600: 0.6 },
    { drive: 1.2, gainAt: held(seconds, 0.03, 0.06) },
  );
}

export default {
  slug: "funny",
  name: "Funny",
  emoji: "🤡",
  description: "Punchlines, pratfalls and a few rude noises.",
  sounds: [
    {
      label: "Ba dum tss",
      emoji: "🥁",
      colour: "Red",
      room: 0.5,
      make: () => [
        { sample: "drum_snare_hard" },

        {
          sample: "drum_tom_mid_hard",
          start: 0.15,
          length: 0.45,
          fadeOut: 0.25,
          effects: { eq: { low: -6, mid: 8 } },
        },
        { sample: "drum_bass_hard", start: 0.58, gain: -12 },
        {
          sample: "drum_splash_hard",
          start: 0.58,
          gain: -1,
          length: 1.2,
          fadeOut: 0.7,
        },
      ],
    },
    {
      label: "Sad trombone",
      emoji: "😞",
      colour: "Blue",
      room: 0.6,
      make: sadTrombone,
    },
    {
      label: "Clown horn",
      emoji: "🤡",
      colour: "Orange",
      room: 0.4,
      make: () => repeat([0, 0.27], (index) => honk(0.19 + 0.1 * index, 420)),
    },
    {
      label: "Dun dun dunnn",
      emoji: "😱",
      colour: "Purple",
      room: 1.5,
      make: () =>
        blend(
          play(
            "Eb2+Eb3+Eb4 -:0.4 C2+C3+C4 -:0.6 F#2+F#3+C4+Eb4+F#4:6",
            0.27,
            section({ bell: 700, vibrato: 0.012 }),
          ),
          play("Eb2:1.4 C2:1.6 F#2", 0.27, (frequency) => timpani(frequency)),
          1.4,
        ),
    },
    {
      label: "Whoopee cushion",
      emoji: "💨",
      colour: "Brown",
      room: 0.3,
      make: whoopeeCushion,
    },
    { label: "Boing", emoji: "🦘", colour: "Lime", make: boing },
    {
      label: "Slide whistle",
      emoji: "🍌",
      colour: "Yellow",
      room: 0.4,
      make() {
        const slide = curve({ 0: 560, 0.42: 1900, 1.15: 470 });
        const pitch = (time) => slide(time) * (1 + 0.012 * wave(7, time));
        return whistle(1.15, pitch, { breath: 0.2, edge: 0.1 });
      },
    },
    {
      label: "Crickets",
      emoji: "🦗",
      colour: "Green",
      room: 0.9,
      make: () =>
        blend(
          cricket(4300, evenly(5, 0.56)),
          cricket(4850, [0.3, 1.02, 1.74]),
          0.25,
        ),
    },
    {
      label: "Record scratch",
      emoji: "💿",
      colour: "Slate",
      make: () => [
        { sample: "vinyl_scratch" },
        {
          sample: "vinyl_backspin",
          start: 0.2,
          offset: 0.1,
          length: 0.54,
          fadeOut: 0.1,
        },
      ],
    },
    {
      label: "Burp",
      emoji: "🫢",
      colour: "Teal",
      room: 0.3,
      make: () => [
        { sample: "misc_burp", offset: 0.19, speed: 0.7, pitch: -1 },
      ],
    },
    {
      label: "Bonk",
      emoji: "🔨",
      colour: "Sky",
      room: 0.6,
      make() {
        const hollow = twang(
          0.4,
          curve({ 0: 520, 0.06: 330, 0.4: 300 }),
          curve({ 0: 1100, 0.1: 620 }),
          decay(0.4),
        );
        return layer([
          { sound: woodBlock(640, 2.4) },
          { sound: panel(210, 0.6), gain: 0.5 },
          { sound: hollow, gain: 0.7 },
        ]);
      },
    },
    {
      label: "Quack",
      emoji: "🦆",
      colour: "Yellow",
      make: () =>
        dwindle([0, 0.33, 0.58], 0.85, (index) =>
          quack(0.25 - 0.035 * index, 250 - 12 * index),
        ),
    },
    {
      label: "Squeaky toy",
      emoji: "🐤",
      colour: "Pink",
      make: () =>
        repeat([0, 0.2, 0.42, 0.62], (index) =>
          index % 2 ? squeak(0.17, 1500, 2050) : squeak(0.15, 1150, 1600),
        ),
    },
    {
      label: "Evil laugh",
      emoji: "😈",
      colour: "Red",
      room: 1.4,
      make: evilLaugh,
    },
  ],
};
