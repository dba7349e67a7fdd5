import assert from "node:assert/strict";
import { test } from "node:test";

import { amplifyMp3, levellingSteps } from "../../core/audio/frameGain.js";
import { cutM4a } from "../../core/audio/m4aCut.js";
import { takeRange } from "../../core/audio/takeRange.js";
import { inspect } from "../engine/ffmpeg.js";
import { assertNear, decode, ffmpeg } from "../support/ffmpeg.js";
import { sharedMp3s } from "../support/mp3Samples.js";
import { needsSharedCases } from "../support/sharedCases.js";

const noise = (decibels, options) =>
  ffmpeg(
    `-f lavfi -i anoisesrc=d=2:c=pink:seed=1,volume=${decibels}dB ${options}`,
  );

async function level(bytes, isMp3 = true) {
  const steps = levellingSteps(decode(bytes));
  if (isMp3) return amplifyMp3(bytes, steps);
  return (await cutM4a(bytes, 0, 2000, { steps })).bytes;
}

for (const [decibels, options] of [
  [-18, "-ac 1 -ar 48000 out.mp3"],
  [-30, "-ac 2 -ar 44100 -q:a 2 out.mp3"],
  [4, "-ac 2 -ar 32000 -joint_stereo 0 out.mp3"],
  [-18, "-ac 1 -ar 8000 out.mp3"],
  [-18, "-ac 2 -ar 22050 out.mp3"],
  [-30, "-ac 1 -ar 44100 -b:a 96k out.m4a"],
  [4, "-ac 1 -ar 44100 -b:a 96k out.m4a"],
]) {
  test(`${options} at ${decibels} dB is levelled with no encoder`, async () => {
    const levelled = await level(noise(decibels, options), /mp3/.test(options));
    const { loudness, truePeak } = await inspect(levelled);
    assertNear(loudness, -16, 1);
    assert(truePeak <= -0.9, `${truePeak} dB`);
  });
}

test("a sharp sound is raised only as far as it does not clip, and silence not at all", async () => {
  const clap = ffmpeg(
    "-f lavfi -i aevalsrc=0.05*sin(2*PI*900*t)*exp(-300*t):d=1 out.mp3",
  );
  assertNear((await inspect(await level(clap))).truePeak, -1.75, 0.85);
  const silence = { sampleRate: 8000, channels: [new Float32Array(8000)] };
  assert.equal(levellingSteps(silence), 0);
});

test("stereo AAC, whose gain fields cannot all be found, is left whole", async () => {
  const stereo = noise(-20, "-ac 2 out.m4a");
  assert.deepEqual(
    await cutM4a(stereo, 0, 2000, { steps: 5 }),
    await cutM4a(stereo, 0, 2000),
  );
});

test(
  "four steps down halve every sample of the public MP3s",
  needsSharedCases,
  () => {
    // A frame with a wrong checksum is dropped.
    const strictly = (bytes) =>
      decode(bytes, undefined, "-t 1 -err_detect crccheck+explode").channels[0];
    for (const { name, bytes, refusal } of sharedMp3s()) {
      if (refusal) continue;
      const [before, after] = [bytes, amplifyMp3(bytes, -4)].map(strictly);
      assert.equal(after.length, before.length, name);
      assert(
        before.every((one, i) => Math.abs(one / 2 - after[i]) < 1e-4),
        name,
      );
    }
  },
);

/** A take of `ms` in a faintly humming room, with each `[startMs, endMs, level]` in it. */
function rangeOf(ms, ...sounds) {
  const samples = Float32Array.from({ length: 8 * ms }, (_, i) => {
    const sound = sounds.find(([from, to]) => i >= 8 * from && i < 8 * to);
    return (sound?.[2] ?? 0.001) * Math.sin(i);
  });
  return Object.values(
    takeRange({ sampleRate: 8000, channels: [samples] }, ms),
  );
}

test("a take's handles leave out silence and the taps on Record and Stop", () => {
  const words = [
    [1050, 1500, 0.05],
    [1900, 2480, 0.05],
  ];
  assert.deepEqual(rangeOf(4000, ...words), [1000, 2600]);
  const click = [
    [3700, 3720, 0.9],
    [3800, 3820, 0.6],
  ];
  assert.deepEqual(
    rangeOf(4000, [0, 40, 0.5], ...words, ...click),
    [1000, 2600],
  );
  assert.deepEqual(rangeOf(2800, ...words, [2630, 2660, 0.9]), [1000, 2600]);
});

test("they keep a last word, a clap well before Stop, a lone clap and a take of nothing", () => {
  const first = [550, 1000, 0.1];
  assert.deepEqual(rangeOf(2000, first, [1600, 2000, 0.1]), [500, 2000]);
  assert.deepEqual(rangeOf(3000, first, [1900, 1950, 0.9]), [500, 2100]);
  assert.deepEqual(rangeOf(2000, [1980, 2000, 0.9]), [1800, 2000]);
  assert.deepEqual(rangeOf(2000), [0, 2000]);
});
