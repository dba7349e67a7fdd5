/**
 * generators.js
 * The sounds that engine/generators/ makes from nothing.
 */

import { choice, slider } from "./params.js";

const duration = slider("duration", "Length", [0.05, 1, 10], "s", {
  step: 0.05,
});
const shape = choice("shape", "Shape", {
  steady: "Steady",
  struck: "Dying away",
  swell: "Swelling",
});

export const GENERATORS = [
  {
    id: "tone",
    label: "Tone",
    hint: "A beep, a drone or a slide",
    params: [
      choice("wave", "Wave", {
        sine: "Sine",
        triangle: "Triangle",
        square: "Square",
        saw: "Saw",
      }),
      slider("frequency", "Frequency", [30, 440, 4000], "Hz", { scale: "log" }),
      slider("slide", "Slide", [-24, 0, 24], "st"),
      duration,
      shape,
    ],
  },
  {
    id: "noise",
    label: "Noise",
    hint: "Hiss, rain or rumble",
    params: [
      choice("colour", "Colour", {
        white: "White",
        pink: "Pink",
        brown: "Brown",
      }),
      duration,
      shape,
    ],
  },
  {
    id: "arcade",
    label: "Arcade",
    hint: "Sounds from an old video game",
    params: [
      choice("kind", "Kind", {
        coin: "Coin",
        laser: "Laser",
        jump: "Jump",
        powerUp: "Power-up",
        hit: "Hit",
        explosion: "Explosion",
        gameOver: "Game over",
      }),
      slider("seed", "Variation", [1, 1, 99], ""),
    ],
  },
];
