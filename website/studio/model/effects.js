/**
 * effects.js
 * The effects that a clip can have, in the order in which they are applied.
 * Each has a module of the same name in engine/effects/. Those with a `tail`
 * ring on for that many seconds, and come after the clip's fades.
 */

import { clampParams, slider } from "./params.js";

const LOG = { scale: "log" };
const FINE = { step: 0.1 };
const MAX_ECHO_TAIL = 8;
// An echo this far below the first one is no longer heard.
const LAST_ECHO = 0.004;

const mix = (initial) => slider("mix", "Mix", [0, initial, 100], "%");
const band = (id, label) => slider(id, label, [-18, 0, 18], "dB");

export const EFFECTS = [
  {
    id: "gate",
    label: "Noise gate",
    hint: "Silences the hiss between words",
    params: [
      slider("threshold", "Threshold", [-90, -40, -10], "dB"),
      slider("release", "Release", [10, 80, 400], "ms"),
    ],
  },
  {
    id: "vibrato",
    label: "Wobble",
    hint: "Shakes the pitch up and down",
    params: [
      slider("rate", "Rate", [1, 6, 20], "Hz", FINE),
      slider("depth", "Depth", [0, 1, 4], "st", FINE),
    ],
  },
  {
    id: "ringMod",
    label: "Ring modulation",
    hint: "Makes it metallic",
    params: [
      slider("frequency", "Frequency", [5, 60, 2000], "Hz", LOG),
      mix(100),
    ],
  },
  {
    id: "bitCrush",
    label: "Bit crush",
    hint: "Sounds like an old games console",
    params: [
      slider("bits", "Depth", [2, 6, 16], "bits"),
      slider("rate", "Sample rate", [1000, 8000, 44100], "Hz", LOG),
    ],
  },
  {
    id: "distortion",
    label: "Distortion",
    hint: "Adds grit",
    params: [slider("drive", "Drive", [0, 20, 48], "dB"), mix(100)],
  },
  {
    id: "filter",
    label: "Filter",
    hint: "Cuts the lows, the highs or both",
    params: [
      slider("lowCut", "Cut below", [20, 20, 8000], "Hz", LOG),
      slider("highCut", "Cut above", [100, 2000, 20000], "Hz", LOG),
      slider("resonance", "Resonance", [0, 0, 100], "%"),
    ],
  },
  {
    id: "eq",
    label: "EQ",
    hint: "Turns bass, middle and treble up or down",
    params: [
      band("low", "Bass"),
      band("mid", "Middle"),
      band("high", "Treble"),
    ],
  },
  {
    id: "compressor",
    label: "Compressor",
    hint: "Evens out loud and quiet parts",
    params: [
      slider("threshold", "Threshold", [-60, -24, 0], "dB"),
      slider("ratio", "Ratio", [1, 4, 20], ":1", { step: 0.5 }),
      slider("attack", "Attack", [1, 2, 100], "ms", LOG),
      slider("release", "Release", [20, 120, 400], "ms", LOG),
      slider("makeUp", "Make-up", [0, 6, 24], "dB"),
    ],
  },
  {
    id: "echo",
    label: "Echo",
    hint: "Repeats it, quieter each time",
    params: [
      slider("delay", "Delay", [5, 250, 1000], "ms", LOG),
      slider("feedback", "Feedback", [0, 35, 90], "%"),
      slider("level", "Level", [0, 50, 100], "%"),
    ],
    tail({ delay, feedback }) {
      const repeats = Math.log(LAST_ECHO) / Math.log(feedback / 100);
      return Math.min(
        MAX_ECHO_TAIL,
        (delay / 1000) * (1 + Math.floor(repeats)),
      );
    },
  },
  {
    id: "reverb",
    label: "Reverb",
    hint: "Puts it in a room",
    params: [
      slider("decay", "Decay", [0.2, 1.5, 6], "s", FINE),
      slider("damping", "Damping", [0, 40, 100], "%"),
      mix(30),
    ],
    // `decay` is the time to fall 60 dB, and 48 dB is enough.
    tail: ({ decay }) => 0.05 + 0.8 * decay,
  },
];

/** The known ones of `effects` in their order, each with all its values allowed. */
export function clampEffects(effects) {
  const present = EFFECTS.filter(({ id }) => effects[id]);
  return Object.fromEntries(
    present.map(({ id, params }) => [id, clampParams(params, effects[id])]),
  );
}

export function findEffect(id) {
  return EFFECTS.find((effect) => effect.id === id);
}
