/**
 * reshape.js
 * Changes to one clip's extent that keep its fades, envelope and pick in step.
 */

import { clamp } from "../../../core/clamp.js";
import { cropEnvelope } from "./envelope.js";
import { movedPick } from "./pickedPart.js";
import { clipDuration, MAX_TIME, passDuration } from "./timing.js";

/** Shortens the fades until both fit in the clip. */
export function fitFades(clip) {
  const duration = clipDuration(clip);
  const scale = Math.min(1, duration / (clip.fadeIn + clip.fadeOut));
  return {
    ...clip,
    fadeIn: clip.fadeIn * scale,
    fadeOut: clip.fadeOut * scale,
  };
}

/**
 * The part of a clip from `from` to `to` seconds into it, in the same place on
 * the timeline. The times may lie outside the clip, as far as its source goes.
 */
export function partOf(clip, from, to) {
  const part = {
    ...clip,
    start: clamp(clip.start + from, 0, MAX_TIME),
    envelope: cropEnvelope(clip.envelope, from, to),
    picked: movedPick(clip.picked, (time) => time - from),
  };
  if (clip.loop) {
    const pass = passDuration(clip);
    const skip = (((clip.loop.skip + from) % pass) + pass) % pass;
    return fitFades({ ...part, loop: { skip, duration: to - from } });
  }
  const skipped = clip.reverse
    ? clip.length - to * clip.speed
    : from * clip.speed;
  return fitFades({
    ...part,
    offset: Math.max(0, clip.offset + skipped),
    length: (to - from) * clip.speed,
  });
}

/** At another speed, fades, envelope, loop and pick stay on the same audio. */
export function atSpeed(clip, speed) {
  if (speed === clip.speed) return clip;
  const scale = clip.speed / speed;
  return {
    ...clip,
    speed,
    fadeIn: clip.fadeIn * scale,
    fadeOut: clip.fadeOut * scale,
    envelope: clip.envelope.map(({ time, gain }) => ({
      time: time * scale,
      gain,
    })),
    picked: movedPick(clip.picked, (time) => time * scale),
    loop: clip.loop && {
      skip: clip.loop.skip * scale,
      duration: clip.loop.duration * scale,
    },
  };
}
