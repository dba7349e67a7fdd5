/**
 * audioDecoder.js
 * Turns an MP3 or m4a into samples on phones, in native code.
 */

let library;
// The native side reads these on another thread without holding on to them.
const beingRead = new Set();

/** Loading it starts an audio engine, which most launches never need. */
function loadLibrary() {
  if (!library) {
    library = require("react-native-audio-api");
    // expo-audio owns the audio session.
    library.AudioManager.disableSessionManagement();
  }
  return library;
}

function refuse(cause) {
  const error = new Error("The audio cannot be decoded.", { cause });
  throw Object.assign(error, { name: "EncodingError" });
}

/**
 * Gives `{sampleRate, channels: Float32Array[]}`, resampled to `sampleRate`.
 * As in a browser, an EncodingError means that the audio is at fault.
 */
export async function decodeAudio(bytes, sampleRate) {
  // A copy, since it reads a whole buffer and not a view of one.
  const { buffer } = new Uint8Array(bytes);
  beingRead.add(buffer);
  try {
    const decoded = await loadLibrary()
      .decodeAudioData(buffer, sampleRate)
      .catch(refuse);
    const channels = Array.from({ length: decoded.numberOfChannels }, (_, i) =>
      decoded.getChannelData(i),
    );
    return { sampleRate: decoded.sampleRate, channels };
  } finally {
    beingRead.delete(buffer);
  }
}
