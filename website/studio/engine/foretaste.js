/**
 * foretaste.js
 * The first moments of an edited project, to play while all of it is rendered.
 * How loud that will be is not known yet, so they are made as loud as the same
 * material was before the edit.
 */

import {
  measureLoudness,
  MAX_TRUE_PEAK,
} from "../../../core/audio/loudness.js";
import { keepRange } from "../model/arrange.js";
import { toFrames } from "../model/frames.js";
import {
  amplify,
  DECLICK_FRAMES,
  peakOf,
  softenEdges,
  toDecibels,
  toGain,
} from "./audio.js";

/** `now` and `before` are `{project, start, end}`, and `before` has its mix's `gainDb`. */
export async function foretaste(renderer, now, before) {
  const { project, start, end } = now;
  const audio = await renderer.render(keepRange(project, { start, end }), now);
  const was = await renderer.render(before.project, before);
  const [old, fresh] = [was, audio].map((one) =>
    measureLoudness(one, -Infinity),
  );
  const change = Number.isFinite(old - fresh) ? old - fresh : 0;
  const headroom = MAX_TRUE_PEAK - toDecibels(peakOf(audio));
  const gainDb = Math.min(before.gainDb + change, headroom);
  const fadeIn = Math.max(DECLICK_FRAMES, toFrames(project.fades.fadeIn));
  softenEdges(amplify(audio.channels, toGain(gainDb)), fadeIn);
  return { audio, start, end, gainDb };
}
