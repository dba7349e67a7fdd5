/**
 * dcOffset.js
 * Takes a constant offset out of sources. It cannot be heard, but it would use
 * up the headroom that levelling needs, and thump at every cut.
 */

import { toFrames } from "../model/frames.js";
import { peakOf } from "./audio.js";

const PROBE_SECONDS = 4;
const BLOCK_SECONDS = 0.1;
const MIN_BLOCKS = 3;
// As a share of the peak: about a quarter of a decibel of headroom.
const NEGLIGIBLE = 0.03;

/** Zero unless nearly all blocks lean the same way, which bass does not do. */
function offsetOf(samples, block) {
  const means = new Float64Array(Math.floor(samples.length / block));
  if (means.length < MIN_BLOCKS) return 0;
  // Tapered, so that part of a low note's cycle does not count as a lean.
  const weights = Float64Array.from(
    { length: block },
    (_, i) => (1 - Math.cos((2 * Math.PI * i) / block)) / block,
  );
  for (let index = 0; index < means.length; index++) {
    const from = index * block;
    for (let i = 0; i < block; i++)
      means[index] += samples[from + i] * weights[i];
  }
  means.sort();
  const at = (share) => means[Math.floor(share * means.length)];
  const least = NEGLIGIBLE * peakOf({ channels: [samples] });
  const steady = at(0.2) > least || at(0.8) < -least;
  return steady && Number.isFinite(at(0.5)) ? at(0.5) : 0;
}

/** Wraps the renderer's `readSource`. One offset serves a whole source, so its parts still join. */
export function withoutOffset(readSource) {
  const known = new Map();
  async function measure(source) {
    const { duration, sampleRate } = source;
    const frames = toFrames(Math.min(duration, PROBE_SECONDS), sampleRate);
    const block = toFrames(BLOCK_SECONDS, sampleRate);
    const channels = await readSource(source, 0, frames);
    return channels.map((samples) => offsetOf(samples, block));
  }
  return async (source, from, frames) => {
    if (!known.has(source.id)) known.set(source.id, await measure(source));
    const offsets = known.get(source.id);
    return (await readSource(source, from, frames)).map((samples, index) => {
      const offset = offsets[index];
      return offset ? samples.map((sample) => sample - offset) : samples;
    });
  };
}
