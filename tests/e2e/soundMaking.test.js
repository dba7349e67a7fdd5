import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { inspect } from "../engine/ffmpeg.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeFile, numbered, tone } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { assertNear, ffmpeg, risingTone } from "../support/ffmpeg.js";
import { soundEditor } from "../support/soundEditor.js";

// A quiet voice in input 2 of an interface, after 1.5 s of silence.
const folder = mkdtempSync(join(tmpdir(), "soundboard-"));
const microphone = join(folder, "microphone.wav");
writeFileSync(
  microphone,
  ffmpeg(
    "-f lavfi -i aevalsrc='0|0.02*sin(2*PI*300*t)*between(t,1.5,2.5)':d=12:s=48000 out.wav",
  ),
);
after(() => rmSync(folder, { recursive: true }));

const suite = appSuite([`--use-file-for-fake-audio-capture=${microphone}`]);

async function onBoard(t) {
  const app = await suite.device(t);
  await app.createGroup("Family");
  return { app, editor: soundEditor(app) };
}

async function assertLevelled({ bytes }) {
  const { loudness, truePeak } = await inspect(bytes);
  assertNear(loudness, -16, 1);
  assert(truePeak <= -0.9, `${truePeak} dB`);
}

const mp3 = (name, bytes) => ({
  name,
  mimeType: "audio/mpeg",
  buffer: Buffer.from(bytes),
});

test("four presses and the label make a trimmed, levelled recording", async (t) => {
  const { app, editor } = await onBoard(t);
  await app.page.evaluate(() => {
    window.presses = 0;
    window.addEventListener("click", () => window.presses++, true);
  });
  await editor.open();
  await editor.record(4);
  await app.page.keyboard.type("Pizza time");
  await app.page.getByTestId("tile").getByText("🍕").waitFor();
  await editor.save();
  assert.equal(await app.page.evaluate(() => window.presses), 4);

  const [sound] = (await editor.exported()).sounds;
  assert.deepEqual([sound.label, sound.emoji], ["Pizza time", "🍕"]);
  assert(sound.durationMs <= 1500, `${sound.durationMs} ms`);
  await assertLevelled(sound);
});

test("an idea fills in the look, and a take is replaced only after a question", async (t) => {
  const { app, editor } = await onBoard(t);
  await assertAccessible(app.page);
  await app.press('Say "Good night"');
  await editor.record(0.6);
  await app.press("Record");
  await assertAccessible(app.page);
  await app.press("Keep it");
  await editor.pick(tone(1));
  await app.press("Keep it");
  await app.sees("Your recording");
  await editor.pick(tone(1));
  await app.press("Replace");
  await app.sees("song.mp3");
  await editor.save();
  const [sound] = (await editor.exported()).sounds;
  assert.deepEqual([sound.label, sound.emoji], ["Good night", "🌙"]);
});

test("an import is named and levelled, and what the user chose stays", async (t) => {
  const { app, editor } = await onBoard(t);
  await editor.open();
  await editor.importMp3(tone(1), "01_dog-bark.mp3");
  await app.page.getByTestId("tile").getByText("🐶").waitFor();
  await app.role("radio", "🎲").click();
  await editor.importMp3(risingTone(2, "-af volume=-30dB"), "cat_meow.mp3");
  await editor.save();
  const [sound] = (await editor.exported()).sounds;
  assert.deepEqual([sound.label, sound.emoji], ["Cat meow", "🎲"]);
  await assertLevelled(sound);
});

test("many files are checked in one list and saved together, without the bad one", async (t) => {
  const { app, editor } = await onBoard(t);
  await editor.open();
  await editor.chooseFile([
    mp3("thunder.mp3", risingTone(1, "-af volume=-25dB")),
    mp3("diary.mp3", "Dear diary"),
    mp3("long.mp3", risingTone(14)),
    mp3("longer.mp3", risingTone(16)),
    mp3("spare.mp3", tone(2)),
  ]);
  await app.sees("diary.mp3: This file isn't an MP3.");
  await app.press("Remove spare.mp3");
  await app.press("Hear thunder.mp3");
  await app.hasPlayed(1);
  await app.press("Trim long.mp3");
  await editor.slider("Trim end").press("Home");
  await editor.slider("Trim end").press("PageUp");
  await assertAccessible(app.page);
  assert(await app.button("Save all").isDisabled());
  await app.press("Trim all to 10 s");
  const label = app.role("textbox", "Label for longer.mp3");
  await label.fill("");
  assert(await app.button("Save all").isDisabled());
  await label.fill("Applause");
  await app.back();
  await app.press("Keep editing");
  await app.button("Save all").dblclick();
  await app.onBoard();

  const { sounds } = await editor.exported();
  assert.deepEqual(
    sounds.map(({ label, durationMs }) => [
      label,
      Math.round(durationMs / 200),
    ]),
    [
      ["Thunder", 5],
      ["Long", 6],
      ["Applause", 50],
    ],
  );
  assert.equal(sounds[2].emoji, "👏");
  assert.equal(new Set(sounds.map(({ colour }) => colour)).size, 3);
  for (const sound of sounds) await assertLevelled(sound);
});

test("dropped files that do not fit the board wait until they do", async (t) => {
  const app = await suite.device(t);
  const bytes = tone(0);
  await app.join(await makeFile(numbered(46), { audioOf: () => bytes }));
  await soundEditor(app).open();
  await app.button("Record").evaluate(
    (target, bytes) => {
      const dataTransfer = new DataTransfer();
      for (const name of ["a.mp3", "b.mp3", "c.mp3"]) {
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      target.dispatchEvent(
        new DragEvent("drop", { dataTransfer, bubbles: true }),
      );
    },
    [...bytes],
  );
  await app.sees("A group holds at most 48 sounds. Remove 1 sound.");
  assert(await app.button("Save all").isDisabled());
  await app.press("Remove b.mp3");
  await app.press("Save all");
  await app.onBoard();
  assert.deepEqual((await app.soundNames()).slice(46), ["A", "C"]);
});

test("pack sounds are heard and ticked across packs, and are one button for two members", async (t) => {
  const made = [];
  for (const offlineFirst of [true, false]) {
    const { app, editor } = await onBoard(t);
    await editor.open();
    await app.context.setOffline(offlineFirst);
    await app.press("From a pack");
    if (offlineFirst) {
      await app.sees("Couldn't fetch the packs.");
      await app.context.setOffline(false);
      await app.press("Try again");
    }
    await app.role("radio", "Funny").click();
    await app.press("Hear Boing");
    await app.hasPlayed(1);
    await app.press("All");
    await app.button("Add 14 sounds to Family").waitFor();
    await app.press("None");
    await app.role("checkbox", "Boing").click();
    await app.role("radio", "Family").click();
    await app.role("heading", "Family").last().waitFor();
    await app.page.getByRole("checkbox").first().click();
    if (offlineFirst) await assertAccessible(app.page);
    await app.press("Add 2 sounds to Family");
    await app.onBoard();
    made.push((await editor.exported()).sounds.map(({ id }) => id));
  }
  assert.equal(made[0].length, 2);
  assert.deepEqual(made[0], made[1]);
});

test("a new group starts from a pack, on a site that has them", async (t) => {
  const app = await suite.device(t);
  await app.press("Create group");
  await app.role("textbox", "Group name").fill("Us");
  await app.page.route(
    "**/packs/index.json",
    (route) => route.fulfill({ status: 404 }),
    { times: 1 },
  );
  await app.press("From a pack");
  await app.sees(/There are no packs at/);
  await app.press("Try again");
  await app.page.getByRole("radio", { name: "Funny" }).click();
  await assertAccessible(app.page);
  await app.press("Save");
  await until(async () => (await app.soundNames()).includes("Boing"));
  await app.sees(/Us$/);
});

test("a refused video and a saved button lead to the web editor", async (t) => {
  const { app, editor } = await onBoard(t);
  async function opened(name) {
    const opening = app.context.waitForEvent("request", (request) =>
      request.isNavigationRequest(),
    );
    const tab = app.context.waitForEvent("page");
    await app.press(name);
    assert.equal((await opening).url(), `${app.url}/editor/`);
    await app.onBoard();
    return tab;
  }
  await editor.open();
  await editor.pick(risingTone(1, "", "m4a"), "holiday.mp4");
  await app.sees(/This is an M4A or MP4 file/);
  const first = await opened("Open the editor");
  await first.close();

  await editor.open();
  await editor.importMp3(tone(5), "Hoot.mp3");
  await editor.save();
  await app.press("Edit");
  await app.press("Edit Hoot");
  const opening = app.context.waitForEvent("page");
  await app.press("Remix in the editor");
  await (
    await opening
  )
    .getByText("Hoot")
    .filter({ visible: true })
    .first()
    .waitFor();
});
