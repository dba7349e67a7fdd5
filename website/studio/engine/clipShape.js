/**
 * clipShape.js
 * A clip's volume over time: fades, crossfades, its envelope, and the short
 * easing that keeps its cuts from clicking.
 */

import { envelopeGainAt } from "../model/envelope.js";
import { clipFades, rampGain } from "../model/fades.js";
import { SAMPLE_RATE, toFrames } from "../model/frames.js";
import {
  clipDuration,
  clipEnd,
  INSTANT,
  sourceTimeAt,
} from "../model/timing.js";
import {
  applyGains,
  copyFrames,
  DECLICK_FRAMES,
  softenEdges,
} from "./audio.js";
import { sortEffects } from "./effects/index.js";

// A source's own beginning is often an attack, which must stay sharp.
const ATTACK_FRAMES = toFrames(0.0005);
// The curve is worked out this often and ramped in between, so even an
// envelope that jumps does not click.
const BLOCK = DECLICK_FRAMES;

const near = (a, b) => Math.abs(a - b) < INSTANT;

function isUncoloured({ pitch, speed, effects }) {
  const colouring = Object.keys(sortEffects(effects).colouring);
  return pitch === 0 && speed === 1 && colouring.length === 0;
}

/** True for the halves of a split, which need no easing where they meet. */
function runsInto(first, second) {
  const duration = clipDuration(first);
  return (
    near(clipEnd(first), second.start) &&
    ["trackId", "sourceId", "reverse", "gain"].every(
      (key) => first[key] === second[key],
    ) &&
    near(sourceTimeAt(first, duration), sourceTimeAt(second, 0)) &&
    near(
      envelopeGainAt(first.envelope, duration),
      envelopeGainAt(second.envelope, 0),
    ) &&
    first.fadeOut + second.fadeIn === 0 &&
    [first, second].every(isUncoloured) &&
    JSON.stringify(first.effects) === JSON.stringify(second.effects)
  );
}

/** All that decides the clip's volume over time, as plain data. */
export function describeShape(project, clip) {
  const attack = !clip.reverse && sourceTimeAt(clip, 0) === 0;
  const easeIn = attack ? ATTACK_FRAMES : DECLICK_FRAMES;
  return {
    ...clipFades(project, clip),
    envelope: clip.envelope,
    frames: toFrames(clipDuration(clip)),
    head: project.clips.some((other) => runsInto(other, clip)) ? 0 : easeIn,
    tail: project.clips.some((other) => runsInto(clip, other))
      ? 0
      : DECLICK_FRAMES,
  };
}

function gainAt({ fadeIn, fadeOut, before, after, envelope, frames }, frame) {
  const time = frame / SAMPLE_RATE;
  const left = Math.max(0, frames - frame) / SAMPLE_RATE;
  return (
    envelopeGainAt(envelope, time) *
    rampGain(time, fadeIn, before) *
    rampGain(left, fadeOut, after)
  );
}

/** A shaped copy of `channels`, which begin `from` frames into the clip. */
export function withShape(channels, shape, from) {
  const output = copyFrames(channels);
  const frames = output[0].length;
  if (shape.fadeIn > 0 || shape.fadeOut > 0 || shape.envelope.length > 0) {
    const gains = new Float32Array(frames);
    let gain = gainAt(shape, from);
    for (let at = 0; at < frames; at += BLOCK) {
      const end = Math.min(frames, at + BLOCK);
      const slope = (gainAt(shape, from + end) - gain) / (end - at);
      for (let i = at; i < end; i++, gain += slope) gains[i] = gain;
    }
    applyGains(output, gains);
  }
  return softenEdges(
    output,
    from === 0 ? shape.head : 0,
    from + frames === shape.frames ? shape.tail : 0,
  );
}
