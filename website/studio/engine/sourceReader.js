/**
 * sourceReader.js
 * Reads any part of any source as one or two channels at the engine's rate.
 * Other rates are converted a second at a time and cached, so that trimming
 * converts nothing twice and the halves of a split meet exactly.
 */

import { clamp } from "../../../core/clamp.js";
import { SAMPLE_RATE, toFrames } from "../model/frames.js";
import { copyFrames, mixInto, silence } from "./audio.js";
import { downmix } from "./dsp/downmix.js";
import { resample, resampleReach } from "./dsp/resample.js";

// Far above full scale. A damaged float file can hold anything at all.
const MAX_SAMPLE = 64;

function dropWildSamples(channels) {
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) {
      if (!(Math.abs(samples[i]) <= MAX_SAMPLE)) samples[i] = 0;
    }
  }
  return channels;
}

const silenceFor = (source, frames) =>
  silence(Math.min(2, source.channelCount), frames);

/** Gives `async (source, from, to)`. Frames outside the source are silent. */
export function createSourceReader(readSource, remember) {
  async function readAtOwnRate(source, from, to) {
    const total = toFrames(source.duration, source.sampleRate);
    const [first, last] = [clamp(from, 0, total), clamp(to, 0, total)];
    if (first === last) return silenceFor(source, to - from);
    const read = await readSource(source, first, last - first);
    return downmix(dropWildSamples(copyFrames(read, from - first, to - first)));
  }

  async function convertSecond(source, second) {
    const { sampleRate } = source;
    const step = sampleRate / SAMPLE_RATE;
    const margin = resampleReach(step);
    const from = second * sampleRate - margin;
    const read = await readAtOwnRate(
      source,
      from,
      from + sampleRate + 2 * margin,
    );
    return resample(read, step, SAMPLE_RATE, margin);
  }

  return async function read(source, from, to) {
    if (source.sampleRate === SAMPLE_RATE)
      return readAtOwnRate(source, from, to);
    const output = silenceFor(source, to - from);
    const first = Math.max(0, Math.floor(from / SAMPLE_RATE));
    for (let second = first; second * SAMPLE_RATE < to; second++) {
      const converted = await remember([source.id, second], () =>
        convertSecond(source, second),
      );
      mixInto(output, converted, second * SAMPLE_RATE - from);
    }
    return output;
  };
}
