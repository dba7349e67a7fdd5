/**
 * tapeStop.js
 * Slows the end of a sound evenly to a halt, its pitch falling with it. The
 * halt comes within 10 s.
 */

import { sampleAt } from "../../../../core/audio/interpolate.js";
import { MAX_EXPORT } from "../../model/exportWindow.js";
import { toFrames } from "../../model/frames.js";
import { copyFrames, softenEdges } from "../audio.js";
import heardFrames from "./heardFrames.js";

// A tape's output fades as it slows, which also keeps a halt from thumping.
const FADING_SHARE = 0.25;

/** `to` is the frame at which the sound itself ends. */
export default function tapeStop(
  channels,
  { time },
  { to } = heardFrames(channels),
) {
  // Slowing evenly covers half the tape that full speed would.
  const frames = Math.min(toFrames(time), 2 * to);
  const at = Math.min(
    to - Math.ceil(frames / 2),
    toFrames(MAX_EXPORT) - frames,
  );
  const output = copyFrames(channels, 0, at + frames);
  channels.forEach((samples, index) => {
    for (let i = 0; i < frames; i++) {
      output[index][at + i] = sampleAt(
        samples,
        at + i - (i * i) / (2 * frames),
      );
    }
  });
  return softenEdges(output, 0, frames * FADING_SHARE);
}
