/**
 * editorVoices.test.js
 * Cleaning up a take, gating it and giving it a voice, measured in what is exported.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { measureLoudness } from "../../core/audio/loudness.js";
import { encodeWav } from "../../core/audio/wav.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { hiss, mono, part, RATE, rms, sineAt } from "../engine/signals.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertNear } from "../support/ffmpeg.js";

const suite = appSuite();

/** Two quiet notes, 10 s apart and 10 dB apart, over hiss and after a knock. */
const TAKE = encodeWav(
  mono(
    hiss(14, 0.001).map((noise, frame) => {
      const time = frame / RATE;
      const note = (from, hz, level) =>
        time > from && time < from + 1 ? level * sineAt(hz, time) : 0;
      const knock = time > 0.5 && time < 0.505 ? 0.9 : 0;
      return noise + knock + note(1, 400, 0.03) + note(12, 600, 0.01);
    }),
  ),
);

test("one press cleans up a take, a second changes little, and undo brings it back", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Take.wav": TAKE });
  const length = async () => (await editor.spans()).map(([a, b]) => b - a)[0];
  await editor.press("Clean up voice");
  await until(async () => (await length()) < 3);
  const clean = await editor.exported("WAV");
  assertNear(clean.durationMs, 2540, 100);
  assertNear(measureLoudness(clean), -16, 0.5);
  assertNear(toneAt(clean, 400, 0.5) / toneAt(clean, 600, 1.8), 1, 0.15);

  await editor.press("Clean up voice");
  await editor.hasPlayed(2);
  assertNear(await length(), 2.54, 0.15);
  await editor.keys("Control+z", "Control+z");
  await until(async () => (await length()) === 14);
});

test("the gate starts just over the take's own noise, in one step of undo", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Take.wav": TAKE });
  await editor.openPanel("Effects");
  const gate = editor.role("switch", "Noise gate");
  await gate.check();
  await editor.hasPlayed(1);
  const threshold = editor.role("textbox", "Noise gate threshold value");
  assert.match(await threshold.inputValue(), /^[-−]5[3-5]\b/);
  const gated = await editor.exported("WAV");
  assert(toneAt(gated, 400, 1.5) > 0.02);
  assert.equal(rms(part(gated.channels[0], 4, 9)), 0);
  await editor.press("Undo");
  await until(async () => !(await gate.isChecked()));
});

test("a voice on a long sound starts with a foretaste, and the finished sound takes over", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Long.wav": toneFile(440, 8) });
  await editor.exported("WAV");
  await editor.press("Alien");
  const [first, second] = await editor.hasPlayed(2);
  const { channels } = await editor.exported("WAV");
  assert.deepEqual(
    [first.length, second.length],
    [1.2 * RATE, channels[0].length],
  );
  assert(second.offset <= 1.2);
});
