/**
 * transforms.js
 * Remix effects. They change a sound's timing, so they make new audio and are
 * not settings of a clip. Each has a module in engine/effects/.
 */

import { slider } from "./params.js";

export const TRANSFORMS = [
  {
    id: "stutter",
    label: "Stutter",
    hint: "R-r-repeats one moment",
    params: [
      slider("position", "Where", [0, 0, 100], "%"),
      slider("size", "Size", [20, 120, 500], "ms", { step: 5 }),
      slider("repeats", "Repeats", [1, 3, 16], ""),
    ],
  },
  {
    id: "tapeStop",
    label: "Tape stop",
    hint: "Winds the ending down to a halt",
    params: [slider("time", "Time", [0.1, 0.8, 3], "s", { step: 0.1 })],
  },
];
