import assert from "node:assert/strict";
import { test } from "node:test";

import { probeAudio } from "../../core/audio/audioProbe.js";
import { cutM4a } from "../../core/audio/m4aCut.js";
import {
  assertNear,
  decode,
  rawDurationMs,
  risingTone,
  toneSeconds,
} from "../support/ffmpeg.js";
import { contains } from "../support/mp3Samples.js";

const BOUND = { maxMs: 10050 };
// With no edit list, the encoder's 23 ms of silence count as part of the take.
const TOLERANCE = 0.04;

for (const options of ["-use_editlist 0", "-ac 2 -ar 48000"]) {
  const take = risingTone(10.6, `${options} -metadata title=Grandma`, "m4a");

  test(`a cut holds only the chosen part, and no tags (${options})`, async () => {
    const { bytes, durationMs } = await cutM4a(take, 2500, 5200, BOUND);
    const decoded = decode(bytes);
    assertNear(durationMs, 2700, 15);
    assertNear(decoded.durationMs, 2700, 15);
    assertNear(toneSeconds(decoded, 1), 3.5, TOLERANCE);
    assert(bytes.length < take.length / 3);
    assert(contains(take, "Grandma") && !contains(bytes, "Grandma"));
    assert.deepEqual(probeAudio(bytes), { format: "m4a", durationMs });

    const again = await cutM4a(bytes, 1000, 2000, BOUND);
    assertNear(toneSeconds(decode(again.bytes), 0.5), 4, TOLERANCE);
  });

  test(`10 s never play past the bound (${options})`, async () => {
    for (const start of [0, 110, 520]) {
      const cut = await cutM4a(take, start, start + 10000, BOUND);
      assertNear(cut.durationMs, 10000, 25);
      assertNear(rawDurationMs(cut.bytes), 10020, 30);
    }
  });
}
