/**
 * wav.js
 * Writes samples as a WAV file.
 */

const HEADER_BYTES = 44;
const PCM = 1;
const PEAK = 32767;

/** 16-bit PCM in one channel, the mean of the first two. */
export function encodeMonoWav({ sampleRate, channels: [left, right = left] }) {
  const bytes = new Uint8Array(HEADER_BYTES + 2 * left.length);
  const header = new DataView(bytes.buffer);
  const text = new TextEncoder();
  bytes.set(text.encode("RIFF"), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(text.encode("WAVEfmt "), 8);
  header.setUint32(16, 16, true);
  header.setUint16(20, PCM, true);
  header.setUint16(22, 1, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, 2 * sampleRate, true);
  header.setUint16(32, 2, true);
  header.setUint16(34, 16, true);
  bytes.set(text.encode("data"), 36);
  header.setUint32(40, 2 * left.length, true);

  // No calls in this loop, as Hermes interprets every one.
  const samples = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let i = 0, count = left.length; i < count; i++) {
    const value = (left[i] + right[i]) * (PEAK / 2);
    samples[i] = value > PEAK ? PEAK : value < -PEAK ? -PEAK : value;
  }
  return bytes;
}
