import assert from "node:assert/strict";
import { test } from "node:test";

import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { inspect } from "../engine/ffmpeg.js";
import { difference, frequency, part } from "../engine/signals.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import {
  assertNear,
  ffmpeg,
  risingTone,
  toneSeconds,
} from "../support/ffmpeg.js";

const suite = appSuite();

async function editorWith(t, files) {
  const editor = await editorFor(t, suite);
  await editor.add(files);
  return editor;
}

test("each gesture is one step of undo, Escape takes a drag back, and 200 steps are kept", async (t) => {
  const editor = await editorWith(t, { "Beep.wav": toneFile(440, 2) });
  const clip = editor.clips.first();
  const second = await editor.secondPixels();
  await editor.drag(clip, { from: 1, dx: -second + 4 });
  assert.deepEqual(await editor.spans(), [[0, 1]], "it snaps to the grid");
  await editor.drag(clip, { dx: second / 2 });
  await editor.drag(clip, {
    dx: second / 2,
    beforeLifting: () => editor.keys("Escape"),
  });
  assert.deepEqual(await editor.spans(), [[0.5, 1.5]]);

  await editor.keys("Control+d", "Control+c", "Home", "Control+v", "Shift+L");
  assert.deepEqual(await editor.spans(), [
    [0.5, 1.5],
    [0.5, 2.5],
    [1.5, 2.5],
  ]);
  await editor.keys(...Array(4).fill("Control+z"));
  assert.deepEqual(await editor.spans(), [[0, 1]]);

  await clip.focus();
  await editor.keys(...Array(200).fill("ArrowRight"));
  assert.deepEqual(await editor.spans(), [[2, 3]]);
  await editor.keys(...Array(199).fill("Control+z"));
  assert.deepEqual(await editor.spans(), [[0.01, 1.01]]);
  await editor.keys("Control+Shift+z");
  assert.deepEqual(await editor.spans(), [[0.02, 1.02]]);
});

test("a waveform shows where the sound is, also far into an MP3 and after a reverse", async (t) => {
  const burst = "aevalsrc=0.8*between(t\\,45\\,54)*sin(3000*t):d=60";
  const editor = await editorWith(t, {
    "Late.mp3": ffmpeg(`-f lavfi -i ${burst} out.mp3`),
  });
  const isLoudBetween = async (from, to) => {
    const edges = await editor.page
      .locator("[data-waveform]")
      .evaluate((outline) => {
        const points = [...outline.points];
        const loud = points.filter(({ y }) => y < 200).map(({ x }) => x);
        const width = Math.max(...points.map(({ x }) => x));
        return [Math.min(...loud), Math.max(...loud)].map(
          (x) => (60 * x) / width,
        );
      });
    return Math.abs(edges[0] - from) < 0.3 && Math.abs(edges[1] - to) < 0.3;
  };
  await editor.keys("Shift+F");
  await until(() => isLoudBetween(45, 54));
  await editor.keys("Shift+R");
  // The window went with the part that it was on.
  await editor.role("slider", "Export window").press("Home");
  await editor.keys("Shift+F");
  await until(() => isLoudBetween(6, 15));

  // Deleting a long source frees it, so undo has to open it again.
  await editor.keys("Delete");
  await editor.hasClips(0);
  await editor.keys("Control+z");
  await until(() => isLoudBetween(6, 15));
  assert(toneAt(await editor.exported("WAV"), 3000 / (2 * Math.PI), 8) > 0.05);
});

test("what is played is what is exported, at the promised level", async (t) => {
  const editor = await editorWith(t, { "Beep.wav": toneFile(440, 2, 0.02) });
  await editor.openPanel("Effects");
  await editor.setValue("Pitch", 12);
  await editor.hasPlayed(1);
  const heard = await editor.page.evaluate(() => [
    ...window.lastBuffer.getChannelData(0),
  ]);
  const [saved] = (await editor.exported("WAV")).channels;
  assert(difference(Float32Array.from(heard), saved) < 1e-4);
  assertNear(frequency(part(saved, 0.5, 1.5)), 880, 2);

  await editor.setValue("Speed", 2);
  const mp3 = await inspect(await editor.download("Export MP3"));
  assertNear(mp3.seconds, 1, 0.005);
  assertNear(frequency(part(mp3.samples, 0.25, 0.75)), 880, 2);
  assertNear(mp3.loudness, -16, 1);
});

test("mute, solo, track volume, fades and the envelope reach the export, and clipping shows", async (t) => {
  const editor = await editorWith(t, {
    "Low.wav": toneFile(300, 2, 0.7),
    "High.wav": toneFile(1000, 2, 0.7),
  });
  const clipping = editor.page.getByRole("button", { name: /^Clipping/ });
  async function balance(time = 1) {
    const sound = await editor.exported("WAV");
    return toneAt(sound, 300, time) / toneAt(sound, 1000, time);
  }
  await clipping.waitFor();
  assertNear(await balance(), 1, 0.01);
  await editor.press("Solo Track 1");
  assert((await balance()) > 100);
  await clipping.waitFor({ state: "detached" });
  await editor.press("Mute Track 1");
  await editor.press("Export MP3");
  await editor.fault("There is no sound in the export window");
  await editor.keys("Control+z", "Control+z");

  await editor.role("slider", "Track 1 volume").fill("-6");
  assertNear(await balance(), 0.5, 0.01);
  await editor.keys("Control+z");

  const low = editor.clips.first();
  const second = await editor.secondPixels();
  await low.click();
  await editor.drag(editor.page.getByTitle("Fade in").first(), { dx: second });
  assertNear(await balance(0.5), Math.SQRT1_2, 0.02);

  await editor.press("Draw volume");
  const box = await low.boundingBox();
  await editor.page.mouse.click(box.x + 1.5 * second, box.y + box.height - 2);
  assert((await balance(1.5)) < 0.15);
  await editor.role("slider", "Volume point 2 of Low").click();
  assertNear(await balance(1.5), 1, 0.01);
});

test("a range can be cut out, silenced, kept or exported", async (t) => {
  const editor = await editorWith(t, { "Rise.wav": risingTone(4, "", "wav") });
  const second = await editor.secondPixels();
  await editor.press("Select a range");
  async function withRange(action) {
    await editor.drag(editor.clips.first(), { from: 0.25, dx: second });
    await editor.press(action);
    const result = [await editor.spans(), await editor.exported("WAV")];
    await editor.keys("Control+z", "Shift+F");
    return result;
  }
  const [closed, joined] = await withRange("Cut out");
  assert.deepEqual(closed, [
    [0, 1],
    [1, 3],
  ]);
  assertNear(toneSeconds(joined, 1.5), 2.5, 0.02);
  assert.deepEqual((await withRange("Silence"))[0], [
    [0, 1],
    [2, 4],
  ]);
  assert.deepEqual((await withRange("Keep only"))[0], [[1, 2]]);
  const [whole, excerpt] = await withRange("Export this");
  assert.deepEqual([whole, excerpt.durationMs], [[[0, 4]], 1000]);
  assertNear(toneSeconds(excerpt, 0.5), 1.5, 0.02);
});

test("a range changes only its own tracks, and can become a clip with its own voice", async (t) => {
  const editor = await editorWith(t, {
    "Low.wav": toneFile(300, 4),
    "High.wav": toneFile(1000, 4),
  });
  const second = await editor.secondPixels();
  await editor.press("Select a range");
  await editor.drag(editor.clips.first(), { from: 0.25, dx: second, dy: 84 });
  await editor.press("Cut out");
  assert.deepEqual(await editor.spans(), [
    [0, 1],
    [0, 1],
    [1, 3],
    [1, 3],
  ]);
  await editor.keys("Control+z");

  await editor.drag(editor.clips.first(), { from: 0.25, dx: second });
  await editor.press("Change only the range");
  await editor.press("Robot");
  assert.deepEqual(
    (await editor.timeline()).map(({ name }) => name),
    [
      "Low, Track 1, 0:00.00 to 0:01.00",
      "High, Track 2, 0:00.00 to 0:04.00",
      "Low, Robot, Track 1, 0:01.00 to 0:02.00",
      "Low, Track 1, 0:02.00 to 0:04.00",
    ],
  );
});

test("the export window never passes 10 s or turns over, and its times are those of the file", async (t) => {
  const editor = await editorWith(t, { "Rise.mp3": risingTone(30) });
  const handle = (edge) => editor.role("slider", `Export ${edge}`);
  async function checkExport() {
    const [start, end] = await editor.exportTimes();
    const sound = await editor.exported();
    assert(start < end && sound.durationMs <= 10_000);
    assertNear(sound.durationMs, 1000 * (end - start), 11);
    if (end - start > 1) assertNear(toneSeconds(sound, 0.5), start + 0.5, 0.02);
    return [start, end];
  }

  await editor.drag(handle("end"), { dx: 1500 });
  assert.deepEqual(await checkExport(), [0, 10]);
  await editor.drag(editor.role("slider", "Export window"), {
    from: 0.15,
    dx: 300,
  });
  const [picked] = await checkExport();
  assert(picked > 12);
  await editor.drag(handle("end"), { dx: -740 });
  assertNear((await checkExport())[1], picked + 0.05, 0.011);
  await editor.keys("Control+z");
  await editor.drag(editor.role("slider", "Export window"), { dx: 1500 });
  assert.deepEqual(await checkExport(), [20, 30]);
});

test("playback loops the export without a gap, takes up edits, and goes on outside the window", async (t) => {
  const editor = await editorWith(t, { "Rise.mp3": risingTone(30) });
  await editor.role("slider", "Export end").focus();
  await editor.keys(...Array(19).fill("Shift+ArrowLeft"));
  await editor.keys("l", "Space");
  const [first, second] = await editor.hasPlayed(2);
  assertNear(first.seconds, 0.5, 1e-6);
  assertNear(second.when, first.when + 0.5, 1e-6);
  await editor.keys("Shift+ArrowRight");
  await until(async () =>
    (await editor.played()).some(({ length }) => length === 44100),
  );

  await editor.keys("Space", "l", "Shift+F", "End", "<");
  const from = await editor.position();
  assert(from > 20);
  await Promise.all([
    // Paused from inside the page, before the sound can run out.
    editor.page.waitForFunction((time) => {
      const named = (name) => document.querySelector(`[aria-label=${name}]`);
      if (named("Position").textContent.slice(2) <= time) return false;
      named("Pause").click();
      return true;
    }, from + 0.2),
    editor.keys("Space"),
  ]);
  await editor.keys("w");
  assert((await editor.exportTimes())[0] > from);

  // The clip goes in the same moment as Play, while its sound is still on its way.
  await editor.page.evaluate(() => {
    for (const key of [" ", "Delete"])
      document.body.dispatchEvent(
        new KeyboardEvent("keydown", { key, bubbles: true }),
      );
  });
  await editor.hasClips(0);
  await editor.keys("Control+z");
  await editor.button("Play").waitFor();
});
