import assert from "node:assert/strict";
import { test } from "node:test";

import { readGroupFile, writeGroupFile } from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import { toneFile } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents } from "../support/boards.js";

const suite = appSuite();

const hasFocusOn = (editor, selector) =>
  editor.page.locator(`${selector}:focus`).waitFor();

test("keys act on the clip that has the focus, which is never lost, and what changed stays in view", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.keys("r");
  await editor.hasRecorded(0.5);
  await editor.keys("Enter");
  await hasFocusOn(editor, "[aria-label^='Recording,']");

  await editor.add({ "Beep.wav": toneFile(440, 2) });
  await editor.clips.last().focus();
  await editor.keys("Shift+Tab", "Delete");
  assert.deepEqual(await editor.spans(), [[0, 2]]);
  await hasFocusOn(editor, "[aria-label=Clips]");

  async function lastIsInView() {
    const lanes = await editor.role("group", "Clips").boundingBox();
    const { x, width } = await editor.clips.last().boundingBox();
    return width > 0 && x >= lanes.x && x + width <= lanes.x + lanes.width;
  }
  await editor.keys("Tab", ...Array(3).fill("Control+d"));
  assert.deepEqual((await editor.spans()).at(-1), [6, 8]);
  await hasFocusOn(editor, "[aria-label$='to 0:08.00']");
  await until(lastIsInView);
  await editor.keys(...Array(3).fill("Control+z"));
  await editor.hasClips(1);
  await until(lastIsInView);

  await editor.clips.first().click({ button: "right" });
  await editor.page.getByRole("menuitemcheckbox", { name: "Reverse" }).click();
  await hasFocusOn(editor, "[aria-label^='Beep, Reversed']");

  await editor.openPanel("Remix");
  await editor.setValue("Bars", 4);
  await editor.setValue("Tempo", 60);
  assert.equal(await editor.role("textbox", "Bars value").inputValue(), "2");
  await editor
    .button("Keep")
    .and(editor.page.locator(":enabled"))
    .press("Enter");
  await editor.sees("The remix is now a clip");
  await hasFocusOn(editor, "[role=tabpanel]");
  await editor.openPanel("Board");
  await editor.button("Add to board").press("Enter");
  await editor.sees("is on the board");
  await hasFocusOn(editor, "[role=tabpanel]");
});

test("a value field takes units, Escape and undo, and an error goes once later work succeeds", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.pick({ "Notes.mp3": "not audio", "Beep.wav": toneFile(440, 2) });
  await editor.hasClips(1);
  await editor.fault("Notes.mp3");
  await editor.download("Export WAV");
  await editor.page.getByRole("alert").waitFor({ state: "detached" });

  await editor.openPanel("Effects");
  const field = editor.role("textbox", "Fade in value");
  async function after(text, ...keys) {
    await field.fill(text);
    await editor.keys(...keys);
    return field.inputValue();
  }
  assert.equal(await after("500 ms", "Enter"), "0.5 s");
  assert.equal(await after("1", "Escape", "Tab"), "0.5 s");
  assert.equal(await after("1", "Enter", "Control+z"), "0.5 s");
  assert.equal(await after("2 kg", "Enter"), "0.5 s");
  await editor.sees("Type a value from 0 s to 2 s");
});

test("offline, an address with a query opens, a group's last sound can be removed, and the app is said to be out of reach", async (t) => {
  const contents = await makeContents(["Dinner"]);
  const editor = await editorFor(t, suite, { serviceWorkers: "allow" });
  await until(() =>
    editor.page.evaluate(() => Boolean(navigator.serviceWorker.controller)),
  );
  await editor.context.setOffline(true);
  await editor.home("?x=1");
  await editor.pick({ "Family.bingbong": await writeGroupFile(contents) });
  for (const name of ["Dinner", "Edit Dinner", "Remove", "Open in the app"])
    await editor.press(name);
  await editor.fault("The app can't be reached");
  const { board } = await readGroupFile(
    await editor.download("Save group file"),
  );
  assert.deepEqual(
    [board.sounds, Object.keys(board.removed)],
    [[], [contents.board.sounds[0].id]],
  );
});
