/**
 * stutter.js
 * Repeats one moment and then carries on, so the sound gets longer.
 */

import { toFrames } from "../../model/frames.js";
import { copyFrames, join, softenEdges } from "../audio.js";
import { blockLevels, soundingFrames } from "./trimSilence.js";

export default function stutter(channels, { position, size, repeats }) {
  const total = channels[0].length;
  // Counted across what is heard: the silence before a word makes no stutter.
  const { from = 0, to = total } = soundingFrames(blockLevels(channels)) ?? {};
  const heard = Math.min(to, total) - from;
  const frames = Math.min(heard, toFrames(size / 1000));
  const at = from + Math.round(((heard - frames) * position) / 100);
  const piece = (start, end) => softenEdges(copyFrames(channels, start, end));
  const moment = piece(at, at + frames);
  return join([
    piece(0, at + frames),
    ...Array(Math.round(repeats) - 1).fill(moment),
    piece(at, total),
  ]);
}
