/**
 * tapeStop.js
 * Slows the end of a sound evenly to a halt, its pitch falling with it.
 */

import { sampleAt } from "../../../../core/audio/interpolate.js";
import { toFrames } from "../../model/frames.js";
import { copyFrames, softenEdges } from "../audio.js";
import { blockLevels, soundingFrames } from "./trimSilence.js";

// A tape's output fades as it slows, which also keeps a halt from thumping.
const FADING_SHARE = 0.25;

export default function tapeStop(channels, { time }) {
  const total = channels[0].length;
  const end = Math.min(
    total,
    soundingFrames(blockLevels(channels))?.to ?? total,
  );
  // Slowing evenly covers half the tape that full speed would.
  const frames = Math.min(toFrames(time), 2 * end);
  const at = end - Math.ceil(frames / 2);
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
