/**
 * mp3Encode.js
 * Turns samples into an MP3 with LAME. The caller loads LAME, which is large
 * and which each bundler fetches in its own way.
 */

import { concatBytes } from "@noble/hashes/utils.js";

import { DECODER_DELAY, frameSize } from "./mp3Frames.js";
import { writeLengthHeader } from "./mp3Header.js";

const ENCODER_DELAY = 576;
const FRAME_SAMPLES = 1152;

function splitFrames(bytes) {
  const frames = [];
  for (let at = 0; at < bytes.length; at += frames.at(-1).length) {
    frames.push(bytes.subarray(at, at + frameSize(bytes, at)));
  }
  return frames;
}

/**
 * `lame` is an encoder of wasm-media-encoders, the audio is at 32, 44.1 or
 * 48 kHz, and `quality` is `{bitrate}` or `{vbrQuality}`. The file's header
 * tells players to skip the codec's own padding.
 */
export function encodeMp3(lame, { sampleRate, channels }, quality) {
  lame.configure({
    sampleRate,
    outputSampleRate: sampleRate,
    channels: channels.length,
    ...quality,
  });
  // The encoder reuses the memory that it gives back.
  const body = concatBytes(lame.encode(channels).slice(), lame.finalize());
  const frames = splitFrames(body);
  const skipStart = ENCODER_DELAY + DECODER_DELAY;
  const skipEnd =
    frames.length * FRAME_SAMPLES - skipStart - channels[0].length;
  return concatBytes(writeLengthHeader(frames, { skipStart, skipEnd }), body);
}
