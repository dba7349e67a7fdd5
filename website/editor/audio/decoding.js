/**
 * decoding.js
 * The browser's own decoders, which work off the main thread. They take a whole
 * file at once, so they are only given small ones.
 */

import { SAMPLE_RATE } from "../../studio/model/frames.js";

/** Gives an AudioBuffer at `sampleRate`. It takes `arrayBuffer` away from the caller. */
export const decodeAudio = (arrayBuffer, sampleRate = SAMPLE_RATE) =>
  new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(arrayBuffer);

export const channelsOf = (buffer) =>
  Array.from({ length: buffer.numberOfChannels }, (_, number) =>
    buffer.getChannelData(number),
  );

/** For the audio worker, which has no such decoders. */
export async function decodeForWorker(bytes, sampleRate) {
  const buffer = await decodeAudio(bytes.buffer, sampleRate);
  // Copies, as they are handed over and the buffer's own are the browser's.
  const channels = channelsOf(buffer).map((samples) => samples.slice());
  return { audio: { sampleRate, channels } };
}
