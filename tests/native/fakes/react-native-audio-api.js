/**
 * react-native-audio-api.js
 * Decodes with ffmpeg. Like the real one, it takes a buffer and not a view.
 */

import { decode } from "../../support/ffmpeg";

export const AudioManager = { disableSessionManagement() {} };

export async function decodeAudioData(input, sampleRate) {
  if (ArrayBuffer.isView(input)) {
    throw new TypeError("Input must be a module, uri or ArrayBuffer");
  }
  const decoded = decode(new Uint8Array(input), sampleRate);
  return {
    sampleRate: decoded.sampleRate,
    numberOfChannels: decoded.channels.length,
    getChannelData: (channel) => decoded.channels[channel],
  };
}
