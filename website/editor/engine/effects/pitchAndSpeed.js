/**
 * pitchAndSpeed.js
 * Pitch and speed, each without the other: stretching sets the length, and
 * resampling then sets the pitch.
 */

import { copyFrames, toRatio } from "../audio.js";
import { resample } from "../dsp/resample.js";
import { stretch } from "../dsp/stretch.js";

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
  return resample(stretch(part, Math.ceil(frames * step)), step, frames);
}
