import assert from "node:assert/strict";
import { test } from "node:test";
import { createMp3Encoder } from "wasm-media-encoders";

import { probeAudio } from "../../core/audio/audioProbe.js";
import { encodeMp3 } from "../../core/audio/mp3Encode.js";
import { encodeWav, toMono } from "../../core/audio/wav.js";
import { assertNear, decode } from "../support/ffmpeg.js";

const audioOf = (sampleRate, ...channels) => ({
  sampleRate,
  channels: channels.map((samples) => Float32Array.from(samples)),
});
const integersIn = (wav) =>
  decode(wav).channels.map((samples) => [...samples.map((x) => x * 32768)]);

test("a 16-bit WAV rounds, clips, and keeps its channels apart", () => {
  const step = 1 / 32767;
  const left = [0.6 * step, 0.4 * step, 1, 3, NaN];
  const wav = encodeWav(
    audioOf(
      22050,
      left,
      left.map((x) => -x),
    ),
  );
  assert.equal(decode(wav).sampleRate, 22050);
  assert.deepEqual(integersIn(wav), [
    [1, 0, 32767, 32767, 0],
    [-1, 0, -32767, -32767, 0],
  ]);
});

test("a float WAV loses nothing, even above full scale", () => {
  const audio = audioOf(48000, [0.1, -2.5, 1e-9], [3, 0, -0.7]);
  const { channels } = decode(encodeWav(audio, { float: true }));
  assert.deepEqual(channels, audio.channels);
});

test("mono is the mean of two channels, or the only one", () => {
  const mono = audioOf(44100, [0.5, 0]);
  assert.deepEqual(toMono(audioOf(44100, [0.75, 0.25], [0.25, -0.25])), mono);
  assert.deepEqual(toMono(mono), mono);
});

test("mono keeps the sound of channels that cancel, or of which one is silent", () => {
  const mono = audioOf(44100, [0.5, -1]);
  assert.deepEqual(toMono(audioOf(44100, [0.5, -1], [-0.5, 1])), mono);
  assert.deepEqual(toMono(audioOf(44100, [0, 0], [0.5, -1])), mono);
});

for (const [sampleRate, count, quality] of [
  [48000, 1, { bitrate: 128 }],
  [44100, 2, { vbrQuality: 2 }],
]) {
  test(`an MP3 at ${sampleRate} Hz has exactly the length of its samples`, async () => {
    const tone = Array.from(
      { length: sampleRate * 1.5 },
      (_, i) => Math.sin(i / 20) / 2,
    );
    const audio = audioOf(sampleRate, ...Array(count).fill(tone));
    const bytes = encodeMp3(await createMp3Encoder(), audio, quality);
    const heard = decode(bytes);
    assert.equal(heard.durationMs, 1500);
    assert.equal(heard.channels.length, count);
    assertNear(heard.channels[0][5000], tone[5000], 0.05);
    assert.equal(probeAudio(bytes).durationMs, 1500);
  });
}
