import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { cutMp3 } from "../../core/audio/mp3Cut.js";
import { indexMp3 } from "../../core/audio/mp3Index.js";
import {
  assertNear,
  decode,
  ffmpeg,
  rawDurationMs,
  risingTone,
} from "../support/ffmpeg.js";
import {
  apeTag,
  bareTone,
  contains,
  id3v1,
  join,
  SECRET,
  sharedMp3s,
  toneWithCover,
} from "../support/mp3Samples.js";
import { needsSharedCases } from "../support/sharedCases.js";

const BOUND = { maxMs: 10050 };

/** The cut must decode to just what that range of the whole file does. */
function assertExact(index, whole, startMs, endMs) {
  const toSamples = (ms) => Math.round((ms * index.sampleRate) / 1000);
  const cut = decode(cutMp3(index, startMs, endMs).bytes);
  cut.channels.forEach((samples, channel) => {
    const expected = whole.channels[channel].subarray(
      toSamples(startMs),
      toSamples(endMs),
    );
    assert.equal(samples.length, expected.length);
    assert(samples.every((value, i) => Math.abs(value - expected[i]) < 1e-5));
  });
}

// Noise at a low bitrate leans hardest on the bit reservoir.
const noise = (options) =>
  ffmpeg(`-f lavfi -i anoisesrc=d=3:seed=1,tremolo=f=7:d=1 ${options} out.mp3`);

for (const options of [
  "-ar 44100 -ac 2 -b:a 64k",
  "-ar 48000 -ac 1 -q:a 2 -write_xing 0",
  "-ar 32000 -ac 2 -b:a 320k",
  "-ar 22050 -ac 2 -q:a 7",
  "-ar 8000 -ac 1 -b:a 8k -write_xing 0",
]) {
  test(`any cut has exactly the chosen samples (${options})`, () => {
    const bytes = noise(options);
    const [index, whole] = [indexMp3(bytes), decode(bytes)];
    const start = fc.integer({ min: 0, max: 2700 });
    fc.assert(
      fc.property(start, fc.integer({ min: 200, max: 3000 }), (from, length) =>
        assertExact(index, whole, from, Math.min(3000, from + length)),
      ),
      { seed: 3, numRuns: 4, examples: [[0, 3000]], endOnFailure: true },
    );
  });
}

test("every public sample can be cut", needsSharedCases, () => {
  for (const { bytes, refusal } of sharedMp3s()) {
    if (refusal) continue;
    const index = indexMp3(bytes);
    const { durationMs } = index;
    assertExact(index, decode(bytes), 0.3 * durationMs, 0.8 * durationMs);
  }
});

for (const [rate, frameMs] of [
  [44100, 26.2],
  [48000, 24],
  [32000, 36],
  [8000, 72],
]) {
  test(`a bounded cut at ${rate} Hz never plays past its bound`, () => {
    const index = indexMp3(risingTone(25, `-ar ${rate}`));
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 15000 }), (start) => {
        const cut = cutMp3(index, start, start + 10000, BOUND);
        const again = indexMp3(cut.bytes);
        assert((again.offsets.length * again.samplesPerFrame) / rate <= 10.05);
        assert.equal(again.durationMs, cut.durationMs);
        assertNear(cut.durationMs, 10000, 2 * frameMs);
      }),
      { seed: 3, numRuns: 100 },
    );
    const { bytes } = cutMp3(index, 3333, 13333, BOUND);
    assertNear(rawDurationMs(bytes), 10025, 25);
  });
}

test("no tag or cover art reaches the cut", () => {
  const whole = (bytes) => cutMp3(indexMp3(bytes), 0, Infinity).bytes;
  const fromCover = whole(toneWithCover(3));
  assert(fromCover.length < 60_000);
  assert(!contains(fromCover, "Grandma") && !contains(fromCover, "ID3"));

  const tone = bareTone(1);
  assert.deepEqual(
    whole(join(tone, apeTag(join(SECRET)), id3v1())),
    whole(tone),
  );
  // A last frame that was cut short ends somewhere in the tags behind it.
  for (let missing = 1; missing < 200; missing++) {
    const bytes = join(tone.subarray(0, -missing), id3v1());
    assert(!contains(whole(bytes), "TAG"), `${missing} bytes missing`);
  }
});
