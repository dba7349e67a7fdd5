/**
 * stutter.js
 * Repeats one moment and then carries on, so the sound gets longer. Past 10 s
 * the repeats play over what follows, and the ending is kept.
 */

import { MAX_EXPORT } from "../../model/exportWindow.js";
import { toFrames } from "../../model/frames.js";
import { copyFrames, join, softenEdges } from "../audio.js";
import heardFrames from "./heardFrames.js";

/** `from` and `to` are the frames that are heard: the silence before a word makes no stutter. */
export default function stutter(
  channels,
  { position, size, repeats },
  { from, to } = heardFrames(channels),
) {
  const total = channels[0].length;
  const heard = to - from;
  const frames = Math.min(heard, toFrames(size / 1000));
  const longer = total + frames * Math.round(repeats);
  const skipped = Math.max(0, longer - toFrames(MAX_EXPORT));
  const wanted = from + Math.round(((heard - frames) * position) / 100);
  const at = Math.min(wanted, total - skipped);
  const piece = (start, end) => softenEdges(copyFrames(channels, start, end));
  const moment = piece(at, at + frames);
  return join([
    piece(0, at + frames),
    ...Array(Math.round(repeats) - 1).fill(moment),
    piece(at + skipped, total),
  ]);
}
