/**
 * pitchAndSpeed.js
 * Pitch and speed, each without the other: stretching sets the length, then
 * one resampling sets both the pitch and the sample rate.
 */

import { SAMPLE_RATE } from "../../model/frames.js";
import { copyFrames, toRatio } from "../audio.js";
import { resample } from "../dsp/resample.js";
import { stretch } from "../dsp/stretch.js";

/**
 * New channels at the engine's rate. `frames` and `from`, a fractional frame
 * of the input, pick a part; without them all of `audio` is played.
 */
export default function pitchAndSpeed({ sampleRate, channels }, settings) {
  const { pitch = 0, speed = 1, from = 0 } = settings;
  const advance = (speed * sampleRate) / SAMPLE_RATE;
  const { frames = Math.round(channels[0].length / advance) } = settings;
  const step = (toRatio(pitch) * sampleRate) / SAMPLE_RATE;
  // When pitch follows speed, as on a tape, nothing needs stretching.
  if (Math.abs(step / advance - 1) < 1e-9)
    return resample(channels, advance, frames, from);
  const first = Math.round(from);
  const part = copyFrames(
    channels,
    first,
    first + Math.round(frames * advance),
  );
  return resample(
    stretch(part, Math.ceil(frames * step), sampleRate),
    step,
    frames,
  );
}
