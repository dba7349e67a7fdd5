/**
 * mp3.js
 * Encodes with LAME and levels the result as a player will decode it, because
 * encoding moves peaks. Heavy: import it only when it is needed.
 */

import { MPEGDecoder } from "mpg123-decoder";
import { createEncoder } from "wasm-media-encoders";

import { DECODER_DELAY, frameSize } from "../../../../core/audio/mp3Frames.js";
import { writeLengthHeader } from "../../../../core/audio/mp3Header.js";
import { SAMPLE_RATE } from "../../model/frames.js";
import { amplify, audioOf, copyFrames, durationOf, toGain } from "../audio.js";
import { levelling, MAX_TRUE_PEAK } from "../loudness.js";

// Transparent to most ears, and 48 stereo sounds of 10 s still fit in 15 MB.
const QUALITY = 2;
const ENCODER_DELAY = 576;
const FRAME_SAMPLES = 1152;
// Aiming this far under the ceiling usually saves encoding a second time.
const PEAK_MARGIN = 0.3;
// A result this close to the best level is kept, if the ceiling holds.
const CLOSE_ENOUGH = 0.7;
// A sound that loses more than this lies above what an MP3 can hold.
const MAX_RAISE = 3;

function splitFrames(bytes) {
  const frames = [];
  for (let at = 0; at < bytes.length; at += frames.at(-1).length) {
    frames.push(bytes.subarray(at, at + frameSize(bytes, at)));
  }
  return frames;
}

function concatenate(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** The change of gain that levels `measured`, keeping the margin. */
function correction({ gainDb, truePeak }) {
  return gainDb - Math.max(0, truePeak - (MAX_TRUE_PEAK - PEAK_MARGIN));
}

/**
 * `wasm` is the address or the bytes of LAME's module. Resolves to
 * `async encode(audio)`, which gives `{bytes, durationMs, loudness, truePeak}`.
 */
export async function createMp3Encoder(wasm) {
  const encoder = await createEncoder("audio/mpeg", wasm);

  /** With a header that tells players to skip the codec's own padding. */
  function compress(channels) {
    encoder.configure({
      sampleRate: SAMPLE_RATE,
      outputSampleRate: SAMPLE_RATE,
      channels: channels.length,
      vbrQuality: QUALITY,
    });
    const body = concatenate(
      encoder.encode(channels).slice(),
      encoder.finalize(),
    );
    const frames = splitFrames(body);
    const skipStart = ENCODER_DELAY + DECODER_DELAY;
    const skipEnd =
      frames.length * FRAME_SAMPLES - skipStart - channels[0].length;
    return concatenate(writeLengthHeader(frames, { skipStart, skipEnd }), body);
  }

  async function measure(bytes, channelCount) {
    const decoder = new MPEGDecoder();
    await decoder.ready;
    const { channelData } = decoder.decode(bytes);
    decoder.free();
    return levelling(audioOf(channelData.slice(0, channelCount)));
  }

  return async function encode(audio) {
    let gain = correction(levelling(audio));
    // After the first try the gain only falls, so this ends.
    for (let first = true; ; first = false) {
      const bytes = compress(amplify(copyFrames(audio.channels), toGain(gain)));
      const measured = await measure(bytes, audio.channels.length);
      const truePeak = measured.truePeak - measured.gainDb;
      const tooLoud =
        truePeak > MAX_TRUE_PEAK || measured.gainDb < -CLOSE_ENOUGH;
      const tooQuiet = first && measured.gainDb > CLOSE_ENOUGH;
      if (!tooLoud && !tooQuiet) {
        return {
          bytes,
          durationMs: Math.max(1, Math.round(durationOf(audio) * 1000)),
          loudness: measured.loudness - measured.gainDb,
          truePeak,
        };
      }
      gain += Math.min(MAX_RAISE, correction(measured));
    }
  };
}
