import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { indexMp3 } from "../../core/audio/mp3Index.js";
import { assertNear, ffmpeg, risingTone } from "../support/ffmpeg.js";
import {
  apeTag,
  bareTone,
  id3v1,
  id3v2,
  join,
  misleadingVbr,
  sharedMp3s,
  toneWithCover,
} from "../support/mp3Samples.js";
import { needsSharedCases } from "../support/sharedCases.js";

const tone = bareTone(2, "-q:a 4");
const clean = indexMp3(tone);

function refuses(bytes, message) {
  assert.throws(() => indexMp3(bytes), { name: "UserError", message });
}

test(
  "public samples give their true length, or the cause",
  needsSharedCases,
  () => {
    for (const { bytes, durationMs, refusal } of sharedMp3s()) {
      if (refusal) refuses(bytes, refusal);
      else assertNear(indexMp3(bytes).durationMs, durationMs, 30);
    }
  },
);

test("a gapless header gives the exact length at every sample rate", () => {
  for (const rate of [
    8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000,
  ]) {
    const index = indexMp3(risingTone(1.5, `-ar ${rate}`));
    assert.deepEqual([index.sampleRate, index.durationMs], [rate, 1500]);
  }
});

test("variable bitrate without a header has its true length", () => {
  assertNear(indexMp3(misleadingVbr(14)).durationMs, 14000, 60);
  assertNear(indexMp3(misleadingVbr(8)).durationMs, 8000, 60);
});

test("large cover art is skipped", () => {
  const bytes = toneWithCover(3);
  assert(bytes.length > 1_000_000);
  assert.equal(indexMp3(bytes).durationMs, 3000);
});

test("any tags, even ones that hold MP3 frames, leave the same sound", () => {
  const body = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc.constant(tone.subarray(0, 3000)),
  );
  const tags = fc.array(
    fc.oneof(
      fc.tuple(body, fc.boolean()).map(([b, footer]) => id3v2(b, { footer })),
      body.map((bytes) => apeTag(bytes)),
      fc.constant(id3v1()),
    ),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(tags, tags, (before, after) => {
      const { offsets } = indexMp3(join(...before, tone, ...after));
      const shift = join(...before).length;
      assert.deepEqual(
        offsets,
        clean.offsets.map((at) => at + shift),
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});

test("junk round or inside the sound costs at most the frame that it touches", () => {
  const junk = fc.uint8Array({ maxLength: 2000, size: "max" });
  const frame = fc.integer({ min: 5, max: clean.offsets.length - 6 });
  fc.assert(
    fc.property(junk, junk, frame, (before, inside, number) => {
      const at = clean.offsets[number];
      const bytes = join(
        before,
        tone.subarray(0, at),
        inside,
        tone.subarray(at),
        apeTag(before, { header: false }),
      );
      assertNear(indexMp3(bytes).offsets.length, clean.offsets.length - 1, 1);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test("files joined end to end, or cut short, are measured and not believed", () => {
  const whole = risingTone(2);
  assertNear(indexMp3(join(whole, whole)).durationMs, 4000, 100);
  const half = whole.subarray(0, whole.length / 2);
  assertNear(indexMp3(half).durationMs, 1000, 100);
});

test("what is not a usable MP3 is refused with its cause", () => {
  const made = (format, options = "") => risingTone(1, options, format);
  refuses(join(""), /empty/);
  refuses(join("Dear diary\n".repeat(500)), /isn't an MP3/);
  refuses(ffmpeg("-f lavfi -i testsrc -frames:v 1 out.jpg"), /isn't an MP3/);
  refuses(new Uint8Array(20_000_000).fill(0xff), /isn't an MP3/);
  refuses(made("wav"), /a WAV file/);
  // No advice to convert it: the screen offers the web editor.
  refuses(made("m4a"), /an M4A or MP4 file, not an MP3\.$/);
  refuses(made("ogg"), /an Ogg file/);
  refuses(made("flac"), /a FLAC file/);
  refuses(made("aac"), /an AAC file/);
  refuses(made("mp2"), /an MP2 file/);
  refuses(made("avi", "-c:a mp3"), /a video/);
  refuses(join("PK\x03\x04", tone), /a zip/);
  refuses(id3v2(new Uint8Array(500)), /no MP3 sound/);
  refuses(join(tone, bareTone(1, "-ac 2")), /between mono and stereo/);
  refuses(join(tone, bareTone(1, "-ar 22050")), /between sample rates/);
});
