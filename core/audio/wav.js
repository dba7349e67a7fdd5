/**
 * wav.js
 * Writes WAV files: 16-bit for people, or 32-bit float to lose nothing.
 * The loops over samples make no calls, as Hermes interprets every one.
 */

const HEADER_BYTES = 44;
const [PCM, IEEE_FLOAT] = [1, 3];
const PEAK = 32767;

// Unrelated channels keep half of their power in a mean, and a lone one a quarter.
const KEPT_BY_MEAN = 0.3;

/**
 * One channel: the mean of the first two. Where that would lose the sound, as
 * they cancel or one is silent, it is the louder of them.
 */
export function toMono({ sampleRate, channels: [left, right] }) {
  if (!right) return { sampleRate, channels: [left] };
  const mean = new Float32Array(left.length);
  let [inLeft, inRight, inMean] = [0, 0, 0];
  for (let i = 0, count = left.length; i < count; i++) {
    const a = left[i];
    const b = right[i];
    const middle = (mean[i] = (a + b) / 2);
    inLeft += a * a;
    inRight += b * b;
    inMean += middle * middle;
  }
  const keepsSound = inMean >= KEPT_BY_MEAN * Math.max(inLeft, inRight);
  const louder = inLeft >= inRight ? left : right;
  return { sampleRate, channels: [keepsSound ? mean : louder] };
}

function writeHeader(bytes, { sampleRate, channels }, format, sampleBytes) {
  const frameBytes = sampleBytes * channels.length;
  const view = new DataView(bytes.buffer);
  const writeText = (at, text) => bytes.set(new TextEncoder().encode(text), at);

  writeText(0, "RIFF");
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, "WAVEfmt ");
  view.setUint32(16, 16, true);
  view.setUint16(20, format, true);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, sampleBytes * 8, true);
  writeText(36, "data");
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
}

function writeFloats(body, samples, at, step) {
  for (let i = 0, count = samples.length; i < count; i++, at += step) {
    body[at] = samples[i];
  }
}

function writeIntegers(body, samples, at, step) {
  for (let i = 0, count = samples.length; i < count; i++, at += step) {
    const value = samples[i] * PEAK;
    // Storing drops the fraction, so the half makes it round.
    if (value < 0) body[at] = value < -PEAK ? -PEAK : value - 0.5;
    else body[at] = value > PEAK ? PEAK : value + 0.5;
  }
}

/** `audio` is `{sampleRate, channels: Float32Array[]}`. */
export function encodeWav(audio, { float = false } = {}) {
  const { channels } = audio;
  const [format, Samples, write] = float
    ? [IEEE_FLOAT, Float32Array, writeFloats]
    : [PCM, Int16Array, writeIntegers];
  const sampleBytes = Samples.BYTES_PER_ELEMENT;
  const bytes = new Uint8Array(
    HEADER_BYTES + channels[0].length * channels.length * sampleBytes,
  );
  writeHeader(bytes, audio, format, sampleBytes);
  const body = new Samples(bytes.buffer, HEADER_BYTES);
  channels.forEach((samples, at) => write(body, samples, at, channels.length));
  return bytes;
}
