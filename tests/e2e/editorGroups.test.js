import assert from "node:assert/strict";
import { test } from "node:test";

import { readGroupFile } from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import {
  appRecords,
  editorBeside,
  savedBoard,
  storedBoard,
} from "../editor/support/groups.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { AppTab, until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeFile } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { assertNear } from "../support/ffmpeg.js";
import { fixtureBytes } from "../support/release.js";

const suite = appSuite();
const DESKTOP = { viewport: { width: 1280, height: 800 } };

const label = (editor, text) => editor.role("textbox", "Label").fill(text);
const changedParts = (before, after) =>
  Object.keys(after.stamps).filter(
    (part) => String(after.stamps[part]) !== String(before.stamps[part]),
  );

test("a button goes straight into the app's group, once, and a remix stamps only what changed", async (t) => {
  const app = await suite.device(t, DESKTOP);
  await app.createGroup("Work");
  await app.home();
  await app.join(await makeFile(["Boing", "Hurry"]));
  const first = await storedBoard(app, "Family");
  const editor = await editorBeside(t, app, `#group=${first.id}`);
  await editor.sees("🏠 Family");
  await editor.add({ "Beep.wav": toneFile(880, 1) });
  await editor.press("Make a button");
  await label(editor, "Dinner");
  await assertAccessible(editor.page);
  await editor.button("Add to Family").evaluate((add) => {
    add.click();
    add.click();
  });
  await editor.sees("“Dinner” is in Family");
  await until(async () => (await app.soundNames()).length === 3);

  await editor.saved();
  await editor.reload();
  await editor.openPanel("Board");
  await editor.sees("“Dinner” is in Family");
  assert.equal(await editor.button("Add to Family").count(), 0);
  const added = await storedBoard(app, "Family");
  assert.deepEqual(added.sounds.slice(0, 2), first.sounds);
  assert.deepEqual(
    added.sounds.slice(2).map((one) => [one.label, one.durationMs]),
    [["Dinner", 1000]],
  );

  // A label alone leaves the audio as it is, and hearing another button changes no aim.
  await editor.press("Boing");
  await editor.press("Remix Boing");
  await editor.press("Make a button");
  await label(editor, "Boink");
  await editor.press("Hurry");
  await editor.press("Replace Boing");
  await editor.sees("“Boink” is in Family");
  const [boink, hurry] = (await storedBoard(app, "Family")).sounds;
  assert.deepEqual(changedParts(first.sounds[0], boink), ["label"]);
  assert.deepEqual([boink.label, hurry], ["Boink", first.sounds[1]]);

  await editor.home(`#group=${first.id}&sound=${hurry.id}`);
  await until(async () => /^Hurry/.test((await editor.timeline())[0].name));
  await editor.press("Slow motion");
  await editor.press("Make a button");
  await editor.press("Replace Hurry");
  await editor.sees("“Hurry” is in Family");
  const last = await storedBoard(app, "Family");
  assert.deepEqual(changedParts(hurry, last.sounds[1]), ["audio"]);
  assertNear(last.sounds[1].durationMs, 2 * hurry.durationMs, 60);
  assert.equal(last.recentlyDeleted[0].sound.audio, hurry.audio);

  await editor.role("combobox", "Group").selectOption({ index: 0 });
  await editor.press("Add to Work");
  await editor.sees("“Hurry” is in Work");
  await editor.press("Hurry");
  await editor.press("Edit Hurry");
  await editor.press("Remove");
  await editor.press("Bring it back");
  await editor.button("Hurry").waitFor();
  const [copy, ...others] = (await storedBoard(app, "Work")).sounds;
  assert.deepEqual([copy.audio, others], [last.sounds[1].audio, []]);
});

test("looking writes nothing of the app's, an unknown link just opens the editor, and later groups show", async (t) => {
  const editor = await editorFor(t, suite, { hash: "#group=none&sound=none" });
  await editor.text("Your groups").click();
  await editor.sees("No buttons yet");
  assert.deepEqual(await appRecords(editor), {});
  assert.equal(await editor.page.getByRole("alert").count(), 0);

  const app = new AppTab(await editor.context.newPage(), editor);
  await app.home();
  await app.press("Skip");
  await app.createGroup("Work");
  await editor.role("heading", /Work/).waitFor();
  await app.page.close();
  const records = await appRecords(editor);
  await editor.reload();
  await editor.text("Your groups").click();
  await editor.role("heading", /Work/).waitFor();
  assert.deepEqual(await appRecords(editor), records);
});

test("a named sound is in the saved file, and Remix and Make another start clean", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Old.wav": toneFile(900, 2) });
  await editor.pick({ "Family.bingbong": await makeFile(["Dinner"]) });
  await label(editor, "Named");
  await editor.role("button", "More emoji").first().click();
  await editor.role("textbox", "Or type any emoji").fill("🦆");
  await editor.role("textbox", "Or type any emoji").fill("x");
  let saved = await savedBoard(editor, "Save group file");
  assert.deepEqual(saved.labels, ["Dinner", "Named"]);
  assert.equal(saved.sounds[1].emoji, "🦆");
  assert(toneAt(saved.heard(1), 900, 1.5) > 0.05);

  await editor.press("Solo Track 2");
  await editor.press("Mute Track 1");
  await editor.press("Dinner");
  await editor.press("Remix Dinner");
  await editor.sees("“Old” is kept in Your projects");
  await editor.press("Slow motion");
  await editor.press("Make a button");
  await label(editor, "Supper");
  await editor.press("Replace Dinner");
  await editor.press("Make another");
  await editor.hasClips(0);
  await editor.add({ "New.wav": toneFile(1200, 1) });
  await editor.press("Make a button");
  await editor.press("Add to Family");
  saved = await savedBoard(editor, "Save group file");
  assert.deepEqual(saved.labels, ["Supper", "Named", "New"]);
  assert.deepEqual(
    saved.sounds.map(({ durationMs }) => durationMs),
    [600, 2000, 1000],
  );
  for (const [index, hz] of [
    [0, 150],
    [2, 1200],
  ]) {
    assert(
      toneAt(saved.heard(index), 900, 0.3) < 0.005,
      "the old sound is out",
    );
    assert(toneAt(saved.heard(index), hz, 0.3) > 0.05);
  }

  await editor.choose("Project menu", "Your projects");
  await editor.page.getByRole("button", { name: /^Old 1 clip/ }).click();
  await until(async () => /^Old/.test((await editor.timeline())[0].name));
});

test("a second voice makes a second button, and a sound after a deleted one is no remix", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Beep.wav": toneFile(440, 2) });
  for (const voice of ["Chipmunk", "Slow motion"]) {
    await editor.openPanel("Voices");
    await editor.press(voice);
    await editor.press("Make a button");
    await label(editor, voice);
    await editor.keys("Enter");
    await editor.sees(`“${voice}” is on the board`);
  }
  await editor.press("Chipmunk");
  await editor.press("Remix Chipmunk");
  await editor.button("Robot").waitFor();
  await editor.press("Delete");
  await editor.add({ "Other.wav": toneFile(900, 1) });
  await editor.openPanel("Board");
  const { sounds } = await savedBoard(editor, "Save pack");
  assert.deepEqual(
    sounds.map((one) => [one.label, one.durationMs]),
    [
      ["Chipmunk", 1600],
      ["Slow motion", 4000],
    ],
  );
});

test("a full group with sounds waiting is edited and saved, and refuses only one more", async (t) => {
  const editor = await editorFor(t, suite);
  const crowd = fixtureBytes("crowd.bingbong");
  const [removed, ...kept] = (await readGroupFile(crowd)).board.sounds;
  await editor.pick({ "Crowd.bingbong": crowd });
  await editor.sees("48 of 48, and 2 sounds waiting");
  await editor.press(removed.label);
  await editor.press(`Edit ${removed.label}`);
  await editor.press("Remove");
  await editor.add({ "Beep.wav": toneFile(440, 1) });
  await editor.press("Add to " + (await readGroupFile(crowd)).board.name);
  await editor.fault("at most 48 sounds");
  assert.deepEqual((await savedBoard(editor, "Save group file")).sounds, kept);
});

test("several files become one button each, and a silent one is named", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({
    "Low.wav": toneFile(300, 1),
    "Nothing.wav": toneFile(300, 1, 0),
    "A name that is too long for a label.wav": toneFile(700, 12),
  });
  await editor.press("Make a button of each");
  await editor.role("textbox", "Low, 1.00 s").fill("Hum");
  await assertAccessible(editor.page);
  await editor.press("Add 3 to board");
  await editor.sees("Added 2 buttons");
  await editor.fault("“Nothing” was left out.");
  const saved = await savedBoard(editor, "Save pack");
  assert.deepEqual(
    saved.sounds.map((one) => [one.label, one.durationMs]),
    [
      ["Hum", 1000],
      ["A name that is too long", 10000],
    ],
  );
  assert(
    toneAt(saved.heard(0), 300, 0.5) > 50 * toneAt(saved.heard(0), 700, 0.5),
  );
  assert(
    toneAt(saved.heard(1), 700, 0.5) > 50 * toneAt(saved.heard(1), 300, 0.5),
  );
});

test("the library is searched whatever the apostrophe", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.text("Browse the library").click();
  await editor.role("textbox", "Search the library").fill("DINNER’S");
  await editor.button("Add Dinner's ready").waitFor();
});
