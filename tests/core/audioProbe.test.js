import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { probeAudio } from "../../core/audio/audioProbe.js";
import { cutMp3 } from "../../core/audio/mp3Cut.js";
import { indexMp3 } from "../../core/audio/mp3Index.js";
import { assertNear, ffmpeg, risingTone } from "../support/ffmpeg.js";
import { join } from "../support/mp3Samples.js";

const mp3 = risingTone(0.5, "-b:a 32k");
const m4a = risingTone(0.5, "-b:a 16k -movflags +faststart", "m4a");

test("content gives the format and the length", () => {
  assert.deepEqual(probeAudio(mp3), { format: "mp3", durationMs: 500 });
  assert.deepEqual(probeAudio(m4a), { format: "m4a", durationMs: 500 });
  const withoutEdits = risingTone(3, "-use_editlist 0", "m4a");
  assertNear(probeAudio(withoutEdits).durationMs, 3000, 25);
});

test("a view into a larger buffer is read as itself", () => {
  for (const bytes of [mp3, m4a]) {
    const view = join("before", bytes, "after").subarray(6, -5);
    assert.deepEqual(probeAudio(view), probeAudio(bytes));
  }
});

test("what cannot be played gives null", () => {
  for (const bytes of [
    join(""),
    join("not audio"),
    risingTone(1, "", "wav"),
    risingTone(1, "-c:a alac", "m4a"),
    ffmpeg("-f lavfi -i testsrc=d=0.2 -c:v mpeg4 out.mp4"),
  ]) {
    assert.equal(probeAudio(bytes), null);
  }
  for (let length = 0; length < m4a.length; length++) {
    assert.equal(probeAudio(m4a.subarray(0, length)), null, `${length} bytes`);
  }
});

test("random bytes are never audio", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 5000, size: "max" }), (bytes) => {
      assert.equal(probeAudio(bytes), null);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test("damage gives null or a whole number, and an MP3 that is left can be cut", () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    maxLength: 40,
    size: "max",
  });
  fc.assert(
    fc.property(fc.constantFrom(mp3, m4a), damage, (original, changes) => {
      const bytes = original.slice();
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      const probe = probeAudio(bytes);
      if (probe === null) return;
      assert(Number.isInteger(probe.durationMs) && probe.durationMs > 0);
      if (probe.format !== "mp3") return;
      const cut = cutMp3(indexMp3(bytes), 100, 400);
      assert(cut.durationMs >= 0 && cut.durationMs <= 300);
    }),
    { seed: 3, numRuns: 3000 },
  );
});
