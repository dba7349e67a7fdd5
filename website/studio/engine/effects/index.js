/**
 * index.js
 * Runs a clip's effects. Each is `(channels, values, firstFrame)` and works in
 * place; `firstFrame` is how far into the clip the channels begin.
 */

import { clampEffects, findEffect } from "../../model/effects.js";
import { toFrames } from "../../model/frames.js";

import { clipTail } from "../../model/timing.js";
import { copyFrames, softenEdges } from "../audio.js";
import bitCrush from "./bitCrush.js";
import compressor from "./compressor.js";
import distortion from "./distortion.js";
import echo from "./echo.js";
import eq from "./eq.js";
import filter from "./filter.js";
import gate from "./gate.js";
import reverb from "./reverb.js";
import ringMod from "./ringMod.js";
import vibrato from "./vibrato.js";

const PROCESSORS = {
  bitCrush,
  compressor,
  distortion,
  echo,
  eq,
  filter,
  gate,
  reverb,
  ringMod,
  vibrato,
};
const TAIL_FADE = 0.1;

/** `effects` as two sets: those that colour the sound, and those that ring on. */
export function sortEffects(effects) {
  const [colouring, ringing] = [{}, {}];
  for (const [id, values] of Object.entries(clampEffects(effects))) {
    (findEffect(id).tail ? ringing : colouring)[id] = values;
  }
  return { colouring, ringing };
}

/** New channels with `effects` applied, longer by the effects' tail. */
export function withEffects(channels, effects, firstFrame = 0) {
  const { colouring, ringing } = sortEffects(effects);
  const tail = toFrames(clipTail({ effects: ringing }));
  const output = copyFrames(channels, 0, channels[0].length + tail);
  for (const [id, values] of Object.entries({ ...colouring, ...ringing })) {
    PROCESSORS[id](output, values, firstFrame);
  }
  return softenEdges(output, 0, Math.min(tail, toFrames(TAIL_FADE)));
}
