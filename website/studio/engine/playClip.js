/**
 * playClip.js
 * The first stage of a clip: the right part of its source, reversed, pitched,
 * timed and looped. Only what the asked frames need is read.
 */

import { toFrames } from "../model/frames.js";
import { passDuration } from "../model/timing.js";
import { mixInto, silence, softenEdges } from "./audio.js";
import { resampleReach } from "./dsp/resample.js";
import pitchAndSpeed from "./effects/pitchAndSpeed.js";
import reverse from "./effects/reverse.js";

const SEAM_FRAMES = toFrames(0.002);

/** Frames `from` to `to` of one pass through the clip's part of its source. */
async function playPass(read, clip, from, to) {
  const { pitch, speed } = clip;
  const margin = resampleReach(speed);
  const first = Math.floor(from * speed) - margin;
  const last = Math.ceil(to * speed) + margin;
  const edge = toFrames(clip.offset + (clip.reverse ? clip.length : 0));
  const channels = clip.reverse
    ? reverse(await read(edge - last, edge - first))
    : await read(edge + first, edge + last);
  return pitchAndSpeed(channels, {
    pitch,
    speed,
    from: from * speed - first,
    frames: to - from,
  });
}

/**
 * Frames `from` to `to`, counted from the clip's start. `read(from, to)`
 * resolves to frames of its source.
 */
export async function playClip(read, clip, from, to) {
  if (!clip.loop) return playPass(read, clip, from, to);

  const pass = Math.max(1, toFrames(passDuration(clip)));
  async function part(first, last) {
    const channels = await playPass(read, clip, first, last);
    return softenEdges(
      channels,
      first === 0 ? SEAM_FRAMES : 0,
      last === pass ? SEAM_FRAMES : 0,
    );
  }
  const frames = to - from;
  const whole = pass <= frames ? await part(0, pass) : null;
  let output = null;
  for (
    let at = -((toFrames(clip.loop.skip) + from) % pass);
    at < frames;
    at += pass
  ) {
    const skipped = whole ? 0 : Math.max(0, -at);
    const piece = whole ?? (await part(skipped, Math.min(pass, frames - at)));
    output = mixInto(
      output ?? silence(piece.length, frames),
      piece,
      at + skipped,
    );
  }
  return output;
}
