import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  createPeaks,
  extremesBetween,
  addOutline,
  magnification,
  outlineOf,
  peaksOf,
} from "../../website/editor/audio/peaks.js";
import { CHUNK_FRAMES } from "../../website/editor/limits.js";
import {
  readSource,
  shelveSource,
} from "../../website/editor/workers/sourceShelf.js";
import { assertNear, difference, mono, sine } from "../engine/signals.js";
import { decode, ffmpeg } from "../support/ffmpeg.js";
import { sharedMp3s } from "../support/mp3Samples.js";

const SEEDED = { seed: 5, numRuns: 20 };

const noise = (seconds, options) => ({
  name: `${seconds} s, ${options}`,
  bytes: ffmpeg(
    `-f lavfi -i anoisesrc=d=${seconds}:c=pink:a=0.4:seed=1 ${options} out.mp3`,
  ),
});

const MP3S = [
  noise(14, "-ar 44100 -ac 2 -b:a 128k"),
  noise(13, "-ar 48000 -q:a 6 -write_xing 0"),
  noise(40, "-ar 8000 -b:a 8k"),
  ...sharedMp3s().filter(({ name }) => /gapless|xing/.test(name)),
];

for (const { name, bytes } of MP3S) {
  test(`any part of an MP3 reads as it does from the whole file: ${name}`, async () => {
    const { frameCount, channelCount } = await shelveSource(
      name,
      new Blob([bytes]),
    );
    const whole = decode(bytes).channels;
    assert.deepEqual(
      [frameCount, channelCount],
      [whole[0].length, whole.length],
    );
    const frame = fc.integer({ min: 0, max: frameCount - 1 });
    const check = fc.asyncProperty(frame, frame, async (a, b) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b) + 1];
      const read = await readSource(
        { id: name, channelCount },
        start,
        end - start,
      );
      read.forEach((samples, channel) =>
        assert(difference(samples, whole[channel].subarray(start, end)) < 1e-3),
      );
    });
    await fc.assert(check, {
      ...SEEDED,
      numRuns: 4,
      examples: [[0, frameCount - 1]],
    });
  });
}

test("a single loud sample shows at every zoom, and only near where it is", () => {
  const [frames, rate] = [2.5 * CHUNK_FRAMES, 44100];
  const property = fc.property(
    fc.integer({ min: 0, max: frames - 1 }),
    fc.integer({ min: 8, max: 50_000 }),
    (at, perColumn) => {
      const peaks = createPeaks(frames, rate);
      const samples = new Float32Array(frames);
      samples[at] = -1;
      for (const chunk of [2, 0, 1]) {
        const start = chunk * CHUNK_FRAMES;
        const part = samples.subarray(start, start + CHUNK_FRAMES);
        addOutline(peaks, outlineOf([part], peaks.scales[0].frames), start);
      }
      const lit = [];
      for (let column = 0; column * perColumn < frames; column++) {
        const [low] = extremesBetween(
          peaks,
          (column * perColumn) / rate,
          ((column + 1) * perColumn) / rate,
        );
        if (low === -1) lit.push(column);
      }
      assert(lit.length > 0);
      for (const column of lit)
        assert(Math.abs(column - Math.floor(at / perColumn)) <= 1);
    },
  );
  fc.assert(property, SEEDED);
});

test("a quiet source is drawn half as high as its clip, click or no click, and a loud one as it is", () => {
  const quiet = sine(200, 8, 0.01);
  quiet[5000] = 1;
  assertNear(0.01 * magnification(peaksOf(mono(quiet))), 0.5, 0.02);
  assert.equal(magnification(peaksOf(mono(sine(200, 8, 0.8)))), 1);
  assert.equal(magnification(peaksOf(mono(sine(200, 8, 0)))), 1);
});
