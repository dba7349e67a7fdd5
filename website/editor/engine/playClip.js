/**
 * playClip.js
 * The first stage of a clip: the right part of its source, reversed, pitched,
 * timed and looped. Only what the asked frames need is read.
 */

import { SAMPLE_RATE, toFrames } from "../model/frames.js";
import { clamp } from "../model/params.js";
import { passDuration } from "../model/timing.js";
import { copyFrames, mixInto, silence, softenEdges } from "./audio.js";
import { downmix } from "./dsp/downmix.js";
import { resampleReach } from "./dsp/resample.js";
import pitchAndSpeed from "./effects/pitchAndSpeed.js";
import reverse from "./effects/reverse.js";

// Far above full scale. A damaged float file can hold anything at all.
const MAX_SAMPLE = 64;
const SEAM_FRAMES = toFrames(0.002);

function dropWildSamples(channels) {
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) {
      if (!(Math.abs(samples[i]) <= MAX_SAMPLE)) samples[i] = 0;
    }
  }
  return channels;
}

/** Frames `from` to `to` of a source, silent where they lie outside it. */
async function readPadded(readSource, source, from, to) {
  const total = toFrames(source.duration, source.sampleRate);
  const [first, last] = [clamp(from, 0, total), clamp(to, 0, total)];
  if (first === last)
    return silence(Math.min(2, source.channelCount), to - from);
  const read = await readSource(source, first, last - first);
  return downmix(dropWildSamples(copyFrames(read, from - first, to - first)));
}

/** Frames `from` to `to` of one pass through the clip's part of its source. */
async function playPass(readSource, source, clip, from, to) {
  const { sampleRate } = source;
  const advance = (clip.speed * sampleRate) / SAMPLE_RATE;
  const margin = resampleReach(advance);
  const first = Math.floor(from * advance) - margin;
  const last = Math.ceil(to * advance) + margin;
  const edge = toFrames(
    clip.offset + (clip.reverse ? clip.length : 0),
    sampleRate,
  );
  const channels = clip.reverse
    ? reverse(await readPadded(readSource, source, edge - last, edge - first))
    : await readPadded(readSource, source, edge + first, edge + last);
  return pitchAndSpeed(
    { sampleRate, channels },
    {
      pitch: clip.pitch,
      speed: clip.speed,
      from: from * advance - first,
      frames: to - from,
    },
  );
}

/** Frames `from` to `to`, counted from the clip's start. */
export async function playClip(readSource, source, clip, from, to) {
  if (!clip.loop) return playPass(readSource, source, clip, from, to);

  const pass = Math.max(1, toFrames(passDuration(clip)));
  async function part(first, last) {
    const channels = await playPass(readSource, source, clip, first, last);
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
