import assert from "node:assert/strict";
import { test } from "node:test";

import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertAccessible } from "../support/browser.js";
import {
  assertNear,
  decode,
  rawDurationMs,
  risingTone,
} from "../support/ffmpeg.js";
import { soundEditor } from "../support/soundEditor.js";
import { lastTake, watchTakes } from "../support/takes.js";

const suite = appSuite();

/** Runs in the page: keeps every microphone track, and the meter's peak. */
function watchMicrophone() {
  Object.assign(window, { tracks: [], loudest: 0 });
  new MutationObserver(() => {
    const meter = document.querySelector(
      "[role=meter][aria-label='Microphone level']",
    );
    window.loudest = Math.max(window.loudest, meter?.ariaValueNow ?? 0);
  }).observe(document, { subtree: true, attributeFilter: ["aria-valuenow"] });
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
}

async function newSound(t, options) {
  const app = await suite.device(t, options);
  await app.page.evaluate(watchMicrophone);
  await watchTakes(app.page);
  await app.createGroup("Family");
  const editor = soundEditor(app);
  await editor.open();
  const microphoneIsFree = () =>
    until(() =>
      app.page.evaluate(() =>
        window.tracks.every(({ readyState }) => readyState === "ended"),
      ),
    );
  return { app, editor, microphoneIsFree };
}

test("acceptance 2: a recorded sound gets a button in its colour, and a tap plays it", async (t) => {
  const { app, editor, microphoneIsFree } = await newSound(t);
  assert(await app.button("Save").isDisabled());
  await assertAccessible(app.page);

  await editor.record(3);
  await microphoneIsFree();
  assert((await app.page.evaluate(() => window.loudest)) > 50);

  const [startMs, endMs] = await editor.range();
  const shownMs = endMs - startMs;
  const { openMs, caughtMs } = await lastTake(app.page);
  assert(openMs > 2900, `${openMs} ms`);
  const takenMs = await editor.slider("Trim end").getAttribute("aria-valuemax");
  assertNear(Number(takenMs), caughtMs, 150);
  await app.role("radio", "Purple").click();
  await app.role("radio", "🎉").click();
  await assertAccessible(app.page);
  await editor.save("Hooray");

  const face = app.button("Hooray").getByText("🎉").locator("..");
  const colour = await face.evaluate(
    (tile) => getComputedStyle(tile).backgroundColor,
  );
  assert.equal(colour, "rgb(123, 63, 209)");
  await app.tap("Hooray");
  const [{ sound }] = await app.hasPlayed(1);
  assert(Number(sound.split(":")[1]) > 0, "it is not silence");
  assert.deepEqual(app.sends(), []);

  const [stored] = (await editor.exported()).sounds;
  assert.match(stored.file, /\.mp3$/);
  assert.equal(stored.durationMs, shownMs);
  assertNear(decode(stored.bytes).durationMs, shownMs, 1);
});

test("a take stops by itself at 10 s, and can be saved as it is", async (t) => {
  const { app, editor, microphoneIsFree } = await newSound(t);
  await app.press("Record");
  await editor.hasRecorded(0.5);
  await assertAccessible(app.page);
  await editor.slider("Trim end").waitFor();
  await microphoneIsFree();
  await editor.slider("Trim start").press("Home");
  await editor.slider("Trim end").press("End");
  await editor.save("Speech");
  const [{ bytes, durationMs }] = (await editor.exported()).sounds;
  const { openMs, caughtMs } = await lastTake(app.page);
  assert(openMs >= 10000 && durationMs <= 10000, `${openMs}, ${durationMs} ms`);
  assertNear(durationMs, Math.min(caughtMs, 10000), 150);
  assert(rawDurationMs(bytes) <= 10050);
});

test("takes that are stopped at once are too short, and block nothing", async (t) => {
  const { app, editor, microphoneIsFree } = await newSound(t);
  for (let take = 0; take < 5; take++) {
    // Timed in the page, so that a busy machine cannot make the take longer.
    await app.button("Record").evaluate(async (button) => {
      button.click();
      await new Promise((resolve) => setTimeout(resolve, 60));
      button.click();
    });
    await app.sees("That recording was too short.");
    await microphoneIsFree();
  }
  await editor.record(1);
  await editor.slider("Trim end").press("End");
  await editor.drag("Trim start", 60);
  const [startMs, endMs] = await editor.range();
  assert(startMs > 0);
  await editor.save("At last");
  const [stored] = (await editor.exported()).sounds;
  assert.equal(stored.durationMs, endMs - startMs);
});

test("without the microphone there is a message, and import still works", async (t) => {
  const { app, editor } = await newSound(t, { permissions: [] });
  await app.press("Record");
  await app.sees("The microphone is blocked.");
  await app.sees(/site settings/);
  await assertAccessible(app.page);
  await editor.importMp3(risingTone(2));
  await editor.save("Tone");
  assert.deepEqual(await app.soundNames(), ["Tone"]);
});

test("leaving asks first, and lets go of the microphone", async (t) => {
  const { app, editor, microphoneIsFree } = await newSound(t);
  await editor.record(0.6);
  await app.back();
  await app.press("Keep editing");
  await app.page.evaluate(() => history.back());
  await app.press("Keep editing");
  const asking = app.page.waitForEvent("dialog");
  await app.page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await editor.slider("Trim end").waitFor();

  await app.press("Record");
  await app.press("Replace");
  await editor.hasRecorded(0.2);
  await app.back();
  await app.press("Discard");
  await app.onBoard();
  await microphoneIsFree();
  assert.deepEqual(await app.soundNames(), []);
});

test("the encoder is fetched by the editor alone, and again if that fails", async (t) => {
  const app = await suite.device(t);
  await app.createGroup("Family");
  const scripts = app.requests.filter((one) => one.resourceType() === "script");
  assert.equal(scripts.length, 1);

  const editor = soundEditor(app);
  await app.context.setOffline(true);
  await editor.open();
  await app.press("Record");
  await app.sees("Couldn't load the recorder.");
  await app.context.setOffline(false);
  await editor.record(0.6);
  await editor.save("Back again");
});
