import assert from "node:assert/strict";
import { test } from "node:test";

import { PACK_IDENTITY } from "../../core/board/board.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, makeFile, tone } from "../support/boards.js";
import { soundEditor } from "../support/soundEditor.js";

const suite = appSuite();
const family = () =>
  makeContents(["Dinner", "Hurry", "Bed"], { audioOf: (n) => tone(n, 2) });

async function member(t, contents) {
  const app = await suite.device(t);
  await app.join(await writeGroupFile(contents), { byFileOnly: true });
  return app;
}

/** From the Board and back to it. */
async function editSound(app, label, change) {
  await app.press("Edit");
  await app.press(`Edit ${label}`);
  await change(soundEditor(app));
  await app.onBoard();
  await app.press("Done");
}

const trim = (app, label) =>
  editSound(app, label, async (editor) => {
    await editor.drag("Trim end", -120);
    await editor.save();
  });

const remove = (app, label) =>
  editSound(app, label, async () => {
    await app.press("Delete sound");
    await app.press("Delete");
  });

async function pick(app, file) {
  await app.home();
  await app.pickFile(file);
}

async function merge(app, file) {
  await pick(app, file);
  await app.press("Merge into existing group");
  await app.onBoard();
}

async function swap(a, b) {
  const [fromA, fromB] = [await a.shareFile(), await b.shareFile()];
  await Promise.all([merge(a, fromB), merge(b, fromA)]);
}

async function openRecentlyDeleted(app) {
  await app.press("Group settings");
  await app.press("Recently deleted");
}

const restoreButton = (app, label) =>
  app.role("group", label).getByRole("button", { name: "Restore" });

const exported = async (app) =>
  (await soundEditor(app).exported()).sounds.map(({ label, durationMs }) => [
    label,
    durationMs < 1900 ? "trimmed" : "whole",
  ]);

test("a trim and a friend's new label both stand, and the longer take can be restored for all", async (t) => {
  const contents = await family();
  const [a, b] = await Promise.all([member(t, contents), member(t, contents)]);
  await editSound(b, "Dinner", (editor) => editor.save("Supper"));
  await trim(a, "Dinner");
  await swap(a, b);
  for (const app of [a, b]) {
    assert.deepEqual((await exported(app))[0], ["Supper", "trimmed"]);
  }

  await openRecentlyDeleted(b);
  await b.sees("Earlier take · 2.0 s");
  await restoreButton(b, "Supper").dblclick();
  await b.sees("Restored");
  await b.openGroup("Family");
  await swap(a, b);
  for (const app of [a, b]) {
    assert.deepEqual((await exported(app))[0], ["Supper", "whole"]);
  }
});

test("a deleted sound can be heard and restored after a reload, and the list emptied", async (t) => {
  const app = await member(t, await family());
  await remove(app, "Hurry");
  await remove(app, "Dinner");
  await openRecentlyDeleted(app);
  await app.page.reload();
  await app.page.getByRole("button", { name: "Play Hurry" }).click();
  await app.hasPlayed(1);
  await restoreButton(app, "Dinner").dblclick();
  await app.sees("Restored");
  await app.press("Delete all for good");
  await app.press("Delete");
  await app.sees("Nothing here");
  await app.openGroup("Family");
  assert.deepEqual(await app.soundNames(), ["Dinner", "Bed"]);
  await app.tap("Dinner");
  await app.hasPlayed(1);
});

test("an earlier file offers to bring a deleted sound back, and does so only if asked", async (t) => {
  const contents = await family();
  const earlier = await writeGroupFile(contents);
  const app = await member(t, contents);
  await remove(app, "Hurry");
  await merge(app, earlier);
  assert.deepEqual(await app.soundNames(), ["Dinner", "Bed"]);

  await pick(app, earlier);
  await app.sees("Bring back 1 deleted sound?");
  await app.page.getByRole("checkbox", { name: "Hurry" }).click();
  await app.press("Merge into existing group");
  await app.onBoard();
  assert.deepEqual(await app.soundNames(), ["Dinner", "Hurry", "Bed"]);
  await openRecentlyDeleted(app);
  await app.sees("Nothing here");
  await pick(app, earlier);
  await app.sees("Its sounds stay as they are");
});

test("a pack that both add is there once", async (t) => {
  const contents = await family();
  const pack = await makeFile(["Ha", "Boo"], PACK_IDENTITY);
  const [a, b] = await Promise.all([member(t, contents), member(t, contents)]);
  for (const app of [a, b]) {
    await pick(app, pack);
    await app.press("Merge into existing group");
    await app.press("Add 2 sounds to Family");
    await app.onBoard();
  }
  await swap(a, b);
  for (const app of [a, b]) {
    assert.equal((await app.soundNames()).join(), "Dinner,Hurry,Bed,Ha,Boo");
  }
});
