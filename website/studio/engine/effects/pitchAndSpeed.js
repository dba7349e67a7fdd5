/**
 * pitchAndSpeed.js
 * Pitch and speed, each without the other: stretching sets the length, and
 * resampling sets the pitch.
 */

import { copyFrames, toRatio } from "../audio.js";
import { hasHarmony } from "../dsp/harmony.js";
import { resample } from "../dsp/resample.js";
import { splice } from "../dsp/splice.js";
import { vocode } from "../dsp/vocoder.js";

// About 90 ms: long enough to tell the notes of a low chord apart.
const WINDOW = 4096;

/**
 * New channels. `frames` of output and `from`, a fractional frame of the input,
 * pick a part; without them all of the input is played.
 */
export default function pitchAndSpeed(channels, settings) {
  const { pitch = 0, speed = 1, from = 0 } = settings;
  const { frames = Math.round(channels[0].length / speed) } = settings;
  const step = toRatio(pitch);
  // When pitch follows speed, as on a tape, nothing needs stretching.
  if (Math.abs(step - speed) < 1e-9)
    return resample(channels, speed, frames, from);
  const first = Math.round(from);
  const part = copyFrames(channels, first, first + Math.round(frames * speed));
  const stretched = Math.ceil(frames * step);
  if (!hasHarmony(part)) return resample(splice(part, stretched), step, frames);
  if (step <= 1) return resample(vocode(part, stretched, WINDOW), step, frames);
  // Going up, resampling first leaves the vocoder less to do.
  const raised = resample(part, step, Math.round(part[0].length / step));
  return vocode(raised, frames, WINDOW / 2 ** Math.round(Math.log2(step)));
}
