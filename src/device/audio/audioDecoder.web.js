/**
 * audioDecoder.web.js
 * Turns an audio file into samples, with the browser's own decoders.
 */

/** Decoding empties the buffer that it is given, so this gives it a copy. */
export const decodeToBuffer = (bytes, context) =>
  context.decodeAudioData(bytes.slice().buffer);

/** Gives `{sampleRate, channels: Float32Array[]}`. */
export async function decodeAudio(bytes, sampleRate) {
  const context = new OfflineAudioContext(1, 1, sampleRate);
  const buffer = await decodeToBuffer(bytes, context);
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, i) =>
    buffer.getChannelData(i),
  );
  return { sampleRate, channels };
}
