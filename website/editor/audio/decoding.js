/**
 * decoding.js
 * The browser's own decoders, which work off the main thread.
 */

import { SAMPLE_RATE } from "../../studio/model/frames.js";

/** Gives an AudioBuffer at `sampleRate`. It takes `arrayBuffer` away from the caller. */
export const decodeAudio = (arrayBuffer, sampleRate = SAMPLE_RATE) =>
  new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(arrayBuffer);

/** Frames of a buffer in one or two channels. Surround sound becomes mono. */
export function channelsOf(buffer, start = 0, end = buffer.length) {
  const count = buffer.numberOfChannels;
  const channels = Array.from({ length: count }, (_, number) =>
    buffer.getChannelData(number).subarray(start, end),
  );
  if (count <= 2) return channels;
  const mono = new Float32Array(channels[0].length);
  for (const samples of channels) {
    for (let at = 0; at < mono.length; at++) mono[at] += samples[at] / count;
  }
  return [mono];
}

/** A file's length without decoding it, or 0 if the browser cannot tell. */
export function probeDuration(blob) {
  const element = new Audio();
  return new Promise((resolve) => {
    element.ondurationchange = () => {
      if (Number.isFinite(element.duration)) resolve(element.duration);
      // A browser's own recordings state no length until their end is sought.
      else element.currentTime = Number.MAX_SAFE_INTEGER;
    };
    element.onerror = element.onseeked = () => resolve(0);
    // iOS loads no metadata outside a tap.
    setTimeout(resolve, 2000, 0);
    element.preload = "metadata";
    element.src = URL.createObjectURL(blob);
  }).finally(() => URL.revokeObjectURL(element.src));
}
