import assert from "node:assert/strict";
import { test } from "node:test";
import JSZip from "jszip";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { risingTone } from "../support/ffmpeg.js";

const suite = appSuite();

const names = async (editor) =>
  (await editor.timeline()).map(({ name }) => name.split(",")[0]);

test("the same sound comes back after a reload and after a crash", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Rise.mp3": risingTone(2), "Beep.wav": toneFile(440, 1) });
  await editor.press("Robot");
  const before = await editor.download("Export WAV");
  await editor.saved();
  await editor.reload();
  assert.deepEqual(await editor.download("Export WAV"), before);

  await editor.press("Giant");
  await editor.saved();
  const timeline = await editor.timeline();
  const devtools = await editor.context.newCDPSession(editor.page);
  const crashed = editor.page.waitForEvent("crash");
  devtools.send("Page.crash").catch(() => {});
  await crashed;
  assert.deepEqual(await (await editor.newTab()).timeline(), timeline);
});

test("two tabs never overwrite each other, and a new project leaves the old one saved", async (t) => {
  const first = await editorFor(t, suite);
  await first.add({ "Shared.wav": toneFile(300, 1) });
  await first.saved();
  const second = await first.newTab();
  await first.page.bringToFront();
  await first.add({ "Mine.wav": toneFile(400, 1) });
  await first.saved();
  await second.page.bringToFront();
  await second.add({ "Yours.wav": toneFile(500, 1) });
  await second.sees("this tab carries on in a copy");
  await second.saved();
  await Promise.all([first.reload(), second.reload()]);
  assert.deepEqual(
    [await names(first), await names(second)],
    [
      ["Shared", "Mine"],
      ["Shared", "Yours"],
    ],
  );

  await first.page.bringToFront();
  await first.choose("Project menu", "New project");
  await first.hasClips(0);
  await first.choose("Project menu", "Your projects");
  await first.button("Delete Shared").first().click();
  await assertAccessible(first.page);
  await first.press("Delete");

  // The project that the second tab has open is saved again, audio and all.
  await first.sees("is open in another tab, so it is kept");
  await second.saved();
  await second.reload();
  assert(toneAt(await second.exported(), 500, 0.5) > 0.01);
  await second.page.close();

  await first.page.bringToFront();
  await first.press("Close");
  await first.choose("Project menu", "Your projects");
  await first.button("Delete Shared").first().click();
  await first.press("Delete");
  await until(
    async () =>
      (await first.page.getByRole("dialog").getByRole("listitem").count()) ===
      1,
  );
  await first.page.getByRole("button", { name: /^Shared/ }).click();
  await first.hasClips(2);
  assert.deepEqual(await names(first), ["Shared", "Mine"]);
});

test("full storage says so and loses nothing, and saving resumes when there is room", async (t) => {
  const editor = await editorFor(t, suite);
  const devtools = await editor.context.newCDPSession(editor.page);
  const limitTo = (quotaSize) =>
    devtools.send("Storage.overrideQuotaForOrigin", {
      origin: suite.site.url,
      quotaSize,
    });
  await limitTo(200_000);
  await editor.add({ "Long.wav": toneFile(440, 9) });
  await editor.fault("storage is full");
  await editor.sees("Not saved");
  const fault = await editor.page.getByRole("alert").boundingBox();
  const main = await editor.page.getByRole("main").boundingBox();
  assert(fault.y >= main.y + main.height, "a fault covers no control");
  assert.equal((await editor.exported()).durationMs, 9000);

  await limitTo(undefined);
  await editor.saved();
  assert.equal(await editor.page.getByRole("alert").count(), 0);
  await editor.reload();
  assert.deepEqual(await names(editor), ["Long"]);
});

test("a project file gives the same sound elsewhere, and holds nothing of the group", async (t) => {
  const deviceTag = "0123456789abcdef";
  const contents = await makeContents(["Dinner"], {
    members: [{ deviceTag, nickname: "Grandma" }],
  });
  const editor = await editorFor(t, suite);
  await editor.add({ "Rise.mp3": risingTone(2) });
  await editor.pick({ "Family.bingbong": await writeGroupFile(contents) });
  await editor.button("Save group file").waitFor();
  await editor.openPanel("Voices");
  await editor.press("Alien");
  await editor.press("Project menu");
  const downloading = editor.page.waitForEvent("download");
  await editor.role("menuitem", "Save project file").click();
  const download = await downloading;
  assert.equal(download.suggestedFilename(), "Rise.bingmix");
  const file = Buffer.concat(
    await (await download.createReadStream()).toArray(),
  );

  const zip = await JSZip.loadAsync(file);
  const texts = await Promise.all(
    Object.values(zip.files).map((entry) => entry.async("binarystring")),
  );
  assert(texts.join().includes("Dinner"));
  for (const secret of [
    contents.board.topicId,
    contents.board.keyB64,
    deviceTag,
    "Grandma",
  ]) {
    assert(!texts.join().includes(secret), secret);
  }

  const elsewhere = await editorFor(t, suite);
  await elsewhere.add({ "renamed.zip": file });
  await elsewhere.sees("came from a group, and is now a pack");
  assert.deepEqual(
    await elsewhere.download("Export WAV"),
    await editor.download("Export WAV"),
  );
  await elsewhere.openPanel("Board");
  await elsewhere.button("Save pack").waitFor();
});
