/**
 * wav.js
 * Writes WAV files: 16-bit for people, or 32-bit float to lose nothing.
 */

import { clamp } from "../../../../core/clamp.js";
import { framesOf } from "../audio.js";

const HEADER_BYTES = 44;
const [PCM, IEEE_FLOAT] = [1, 3];

export function encodeWav(audio, { float = false } = {}) {
  const { channels, sampleRate } = audio;
  const sampleBytes = float ? 4 : 2;
  const frameBytes = sampleBytes * channels.length;
  const bytes = new Uint8Array(HEADER_BYTES + framesOf(audio) * frameBytes);
  const view = new DataView(bytes.buffer);
  const writeText = (at, text) => bytes.set(new TextEncoder().encode(text), at);

  writeText(0, "RIFF");
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, "WAVEfmt ");
  view.setUint32(16, 16, true);
  view.setUint16(20, float ? IEEE_FLOAT : PCM, true);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, sampleBytes * 8, true);
  writeText(36, "data");
  view.setUint32(40, bytes.length - HEADER_BYTES, true);

  channels.forEach((samples, index) => {
    let at = HEADER_BYTES + index * sampleBytes;
    for (let i = 0; i < samples.length; i++, at += frameBytes) {
      if (float) view.setFloat32(at, samples[i], true);
      else
        view.setInt16(at, Math.round(clamp(samples[i], -1, 1) * 0x7fff), true);
    }
  });
  return bytes;
}
