/**
 * levelledMp3.js
 * Encodes with LAME and levels the result as a player will decode it, because
 * encoding moves peaks. Heavy: import it only when it is needed.
 */

import { MPEGDecoder } from "mpg123-decoder";
import { createEncoder } from "wasm-media-encoders";

import { levelling, MAX_TRUE_PEAK } from "../../../core/audio/loudness.js";
import { encodeMp3 } from "../../../core/audio/mp3Encode.js";
import { amplify, audioOf, copyFrames, durationOf, toGain } from "./audio.js";

// Transparent to most ears, and 48 stereo sounds of 10 s still fit in 15 MB.
const QUALITY = { vbrQuality: 2 };
// Aiming this far under the ceiling usually saves encoding a second time.
const PEAK_MARGIN = 0.3;
// A result this close to the best level is kept, if the ceiling holds.
const CLOSE_ENOUGH = 0.7;
// A sound that loses more than this lies above what an MP3 can hold.
const MAX_RAISE = 3;

/** The change of gain that levels `measured`, keeping the margin. */
function correction({ gainDb, truePeak }) {
  return gainDb - Math.max(0, truePeak - (MAX_TRUE_PEAK - PEAK_MARGIN));
}

/**
 * `wasm` is the address or the bytes of LAME's module. Resolves to
 * `async encode(audio)`, which gives `{bytes, durationMs, loudness, truePeak}`.
 */
export async function createMp3Encoder(wasm) {
  const lame = await createEncoder("audio/mpeg", wasm);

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
      const louder = amplify(copyFrames(audio.channels), toGain(gain));
      const bytes = encodeMp3(lame, audioOf(louder), QUALITY);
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
