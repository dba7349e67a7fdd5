import assert from "node:assert/strict";
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeFile } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import {
  assertNear,
  decode,
  rawDurationMs,
  risingTone,
  toneSeconds,
} from "../support/ffmpeg.js";
import {
  contains,
  misleadingVbr,
  sharedMp3s,
  toneWithCover,
} from "../support/mp3Samples.js";
import { needsSharedCases } from "../support/sharedCases.js";
import { soundEditor } from "../support/soundEditor.js";

const suite = appSuite();

async function newSound(t, options) {
  const app = await suite.device(t, options);
  await app.createGroup("Family");
  const editor = soundEditor(app);
  await editor.open();
  return { app, editor };
}

/** The stored sound must be that part of a `risingTone`, and fit the limit. */
function assertPart({ bytes, durationMs }, [startMs, endMs]) {
  const decoded = decode(bytes);
  assertNear(decoded.durationMs, endMs - startMs, 50);
  assertNear(durationMs, decoded.durationMs, 1);
  assertNear(toneSeconds(decoded, 0.15), startMs / 1000 + 0.15, 0.02);
  assert(rawDurationMs(bytes) <= 10050);
}

test("acceptance 3: a 14 s MP3 cannot be saved until it is trimmed to 10 s", async (t) => {
  const { app, editor } = await newSound(t);
  await editor.importMp3(toneWithCover(14));
  await app.role("textbox", "Label").fill("Chorus");
  assert.deepEqual(await editor.shownTimes(), ["0.0 s", "14.0 s", "14.0 s"]);
  assert(await app.button("Save").isDisabled());
  await assertAccessible(app.page);

  for (const key of ["PageUp", "PageUp", "PageUp", "ArrowLeft", "PageUp"]) {
    await editor.slider("Trim start").press(key);
  }
  assert.deepEqual(await editor.shownTimes(), ["3.9 s", "14.0 s", "10.1 s"]);
  assert(await app.button("Save").isDisabled());
  await editor.slider("Trim start").press("ArrowRight");
  assert(await app.button("Save").isEnabled());

  await app.repeatSounds();
  await app.press("Preview");
  await app.press("Stop preview");
  await editor.save();
  await app.tap("Chorus");
  const [previewed, saved] = await app.hasPlayed(2);
  assert.equal(saved.sound, previewed.sound);

  const [stored] = (await editor.exported()).sounds;
  assertPart(stored, [4000, 14000]);
  assert(stored.bytes.length < 200_000);
  assert(!contains(stored.bytes, "Grandma") && !contains(stored.bytes, "ID3"));
});

for (const touch of [false, true]) {
  test(`handles dragged by ${touch ? "finger" : "mouse"} stay in order and within the limit`, async (t) => {
    const { app, editor } = await newSound(t, { touch });
    await editor.importMp3(risingTone(30));
    await app.press("Trim to 10 s");
    await editor.drag("Chosen part", 50);
    const [startMs] = await editor.range();
    assert(startMs > 1500 && startMs < 3500, `${startMs} ms`);

    await editor.drag("Trim end", 900);
    assert.deepEqual(await editor.range(), [startMs, startMs + 10000]);
    await editor.drag("Trim end", -900);
    assert.deepEqual(await editor.range(), [startMs, startMs + 200]);
    await editor.drag("Trim start", 900);
    assert.deepEqual(await editor.range(), [startMs, startMs + 200]);
    await editor.drag("Trim end", 80);
    await editor.drag("Trim start", -20);

    const shown = (await editor.shownTimes()).map(
      (text) => 1000 * parseFloat(text),
    );
    assert(shown[0] < startMs && shown[2] > 4000, String(shown));
    await editor.save("Part");
    assertPart((await editor.exported()).sounds[0], shown);
  });
}

test("in a long song the 10 s window slides by tap, drag and keys", async (t) => {
  const { app, editor } = await newSound(t, { touch: true });
  await editor.importMp3(risingTone(240, "-compression_level 9"));
  await app.press("Trim to 10 s");
  const place = editor.slider("Place in the file");
  const startsNear = (ms) =>
    until(async () => Math.abs((await editor.range())[0] - ms) < 3000);

  await place.tap();
  await startsNear(115_000);
  await editor.drag("Place in the file", 900);
  assert.deepEqual(await editor.shownTimes(), ["3:50.0", "4:00.0", "10.0 s"]);
  // A finger that scrolls the page drifts a little, and moves nothing.
  await editor.drag("Place in the file", -12, -100);
  assert.deepEqual(await editor.range(), [230_000, 240_000]);
  await place.press("Home");
  await place.press("PageUp");
  await editor.slider("Chosen part").press("Shift+ArrowRight");
  assert.deepEqual(await editor.range(), [31_000, 41_000]);
  assert.equal(await place.getAttribute("aria-valuetext"), "31.0 s to 41.0 s");
  await until(
    async () => (await app.page.getByTestId("waveform").count()) === 2,
  );
  await assertAccessible(app.page);

  await editor.save("Verse");
  assertPart((await editor.exported()).sounds[0], [31_000, 41_000]);
});

test("a misleading VBR file shows its true length", async (t) => {
  const { app, editor } = await newSound(t);
  await editor.importMp3(misleadingVbr(14), "long.mp3");
  assertNear((await editor.range())[1], 14000, 100);
  assert(await app.button("Save").isDisabled());
  await editor.importMp3(misleadingVbr(8), "short.mp3");
  assertNear((await editor.range())[1], 8000, 100);
  await editor.save("Short");
});

test(
  "every public sample shows its length and saves a clip that plays",
  needsSharedCases,
  async (t) => {
    const { app, editor } = await newSound(t);
    let saved = 0;
    for (const { name, bytes, durationMs, refusal } of sharedMp3s()) {
      if (refusal) {
        await editor.pick(bytes, name);
        await app.sees(refusal);
        continue;
      }
      await editor.importMp3(bytes, name);
      assertNear(
        1000 * parseFloat((await editor.shownTimes())[2]),
        durationMs,
        100,
      );
      if (durationMs > 10050) await app.press("Trim to 10 s");
      await editor.save(`Sample ${++saved}`);
      await app.tap(`Sample ${saved}`);
      await app.hasPlayed(saved);
      await editor.open();
    }
  },
);

test("a file that cannot be used says why, and the audio before it stays", async (t) => {
  const { app, editor } = await newSound(t);
  await editor.importMp3(risingTone(2), "<b>good</b>.mp3");
  await editor.pick(Buffer.from("Dear diary"));
  await app.sees("This file isn't an MP3.");
  await editor.pick(risingTone(1, "", "wav"));
  await app.sees(/This is a WAV file/);

  const folder = mkdtempSync(join(tmpdir(), "soundboard-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const huge = join(folder, "huge.mp3");
  writeFileSync(huge, "");
  truncateSync(huge, 301 * 1024 * 1024);
  await editor.chooseFile(huge);
  await app.sees("This file is too large. The limit is 300 MB.");

  await app.sees("<b>good</b>.mp3");
  await app.role("textbox", "Label").fill("");
  await app.press("Save");
  await app.sees("The label is empty.");
  await editor.save("Good");
  assertPart((await editor.exported()).sounds[0], [0, 2000]);
});

test("an MP3 that is dropped on the editor opens in it", async (t) => {
  const { app, editor } = await newSound(t);
  await app.button("Record").evaluate(
    (target, bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], "dropped.mp3"));
      target.dispatchEvent(
        new DragEvent("drop", { dataTransfer, bubbles: true }),
      );
    },
    [...risingTone(1)],
  );
  await app.sees("dropped.mp3");
  assert.deepEqual(await editor.range(), [0, 1000]);
});

test("a saved sound is renamed, trimmed again and deleted, under one ID", async (t) => {
  const { app, editor } = await newSound(t);
  async function edit(label) {
    if (await app.button("Edit").isVisible()) await app.press("Edit");
    await app.press(`Edit ${label}`);
    await editor.slider("Trim end").waitFor();
  }
  await editor.importMp3(risingTone(4));
  await editor.save("One");
  const first = await editor.exported();

  await edit("One");
  await editor.save("Two");
  const renamed = await editor.exported();
  assert.equal(renamed.revision, first.revision + 1);
  assert.deepEqual(renamed.sounds[0].bytes, first.sounds[0].bytes);

  await edit("Two");
  await editor.slider("Trim start").press("PageUp");
  await editor.save();
  const [trimmed] = (await editor.exported()).sounds;
  assert.equal(trimmed.id, first.sounds[0].id);
  assertPart(trimmed, [1000, 4000]);

  await edit("Two");
  await app.press("Delete sound");
  await app.press("Cancel");
  await app.press("Delete sound");
  await app.press("Delete");
  await app.sees("No sounds yet");
});

test("a phone's m4a is trimmed in the browser, and damaged audio is replaced", async (t) => {
  const audio = [risingTone(4, "", "m4a"), new Uint8Array(500)];
  const app = await suite.device(t);
  const editor = soundEditor(app);
  await app.join(
    await makeFile(["Phone", "Broken"], { audioOf: (i) => audio[i] }),
  );
  await app.press("Edit");
  await app.press("Edit Phone");
  await editor.slider("Trim start").press("PageUp");
  await editor.save();

  await app.page.getByRole("button", { name: "Edit Broken" }).click();
  await app.sees("Can't play this sound");
  await editor.importMp3(risingTone(1));
  await editor.save();

  const [phone, mended] = (await editor.exported()).sounds;
  assert.match(phone.file, /\.m4a$/);
  assertNear(phone.durationMs, 3000, 25);
  assertNear(toneSeconds(decode(phone.bytes), 1), 2, 0.02);
  assertPart(mended, [0, 1000]);
});
