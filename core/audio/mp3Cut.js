/**
 * mp3Cut.js
 * Cuts an MP3 by copying frames: no encoder, no loss of quality and no tags.
 */

import { clamp } from "../clamp.js";
import {
  DECODER_DELAY,
  describeFrame,
  frameSize,
  silentFrame,
} from "./mp3Frames.js";
import { writeLengthHeader } from "./mp3Header.js";

// A decoder needs half a frame of overlap and its filter's history to settle.
const WARM_UP_SAMPLES = 576 + DECODER_DELAY;

function frameAt({ bytes, offsets }, number) {
  const at = offsets[number];
  return bytes.subarray(at, at + frameSize(bytes, at));
}

/**
 * A frame may keep part of its sound in the frames before it (the bit
 * reservoir). This gives a silent frame that carries just those bytes.
 */
function reservoirFrames(index, first) {
  const frame = frameAt(index, first);
  let missing = describeFrame(frame, 0).borrowed;
  if (missing === 0) return [];
  const carrier = silentFrame(frame, 0, missing);
  let end = carrier.length;
  for (let number = first - 1; number >= 0 && missing > 0; number--) {
    const earlier = frameAt(index, number);
    const { dataAt } = describeFrame(earlier, 0);
    const part = earlier.subarray(Math.max(dataAt, earlier.length - missing));
    missing -= part.length;
    end -= part.length;
    carrier.set(part, end);
  }
  return [carrier];
}

/**
 * Gives `{bytes, durationMs}`: an MP3 of its own from `startMs` to `endMs`
 * (fractions count) of an index from `indexMp3`. Players that read its length
 * header give exactly those samples; others add up to three frames.
 * With `maxMs`, not even those play for longer, at the cost of the last frames.
 */
export function cutMp3(index, startMs, endMs, { maxMs = Infinity } = {}) {
  const { sampleRate, samplesPerFrame, skipStart, sampleCount } = index;
  const toSamples = (ms) => Math.round((ms * sampleRate) / 1000);
  const start = skipStart + clamp(toSamples(startMs), 0, sampleCount - 1);
  const end = clamp(
    skipStart + toSamples(endMs),
    start + 1,
    skipStart + sampleCount,
  );
  const maxFrames = Math.floor((maxMs * sampleRate) / 1000 / samplesPerFrame);
  const last = Math.ceil(end / samplesPerFrame);

  let first = Math.floor(
    Math.max(0, start - WARM_UP_SAMPLES) / samplesPerFrame,
  );
  if (last - first >= maxFrames) first = Math.floor(start / samplesPerFrame);
  const frames = reservoirFrames(index, first);
  // A header cannot ask to skip less than the decoder's delay.
  if (frames.length === 0 && start - first * samplesPerFrame < DECODER_DELAY) {
    frames.push(silentFrame(frameAt(index, first), 0, 0));
  }
  const origin = (first - frames.length) * samplesPerFrame;
  for (let n = first; n < last && frames.length < maxFrames; n++) {
    frames.push(frameAt(index, n));
  }

  const framesEnd = origin + frames.length * samplesPerFrame;
  const keptEnd = Math.min(end, framesEnd);
  const header = writeLengthHeader(frames, {
    skipStart: start - origin,
    skipEnd: framesEnd - keptEnd,
  });
  return {
    bytes: join([header, ...frames]),
    durationMs: Math.round(((keptEnd - start) * 1000) / sampleRate),
  };
}

function join(parts) {
  const whole = new Uint8Array(parts.reduce((n, { length }) => n + length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
