import assert from "node:assert/strict";
import { test } from "node:test";

import { PACK_IDENTITY } from "../../core/board/board.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents, makeFile, numbered } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";

const suite = appSuite();

/** Runs in the page: controls that are too small for a thumb, or stick out sideways. */
function awkwardControls() {
  const controls =
    "button, a, input, [role=switch], [role=radio], [role=checkbox]";
  return [...document.querySelectorAll(controls)]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 || right > innerWidth;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

test("every screen passes axe, with 44 pt targets, on a small phone", async (t) => {
  const app = await suite.device(t, {
    viewport: { width: 360, height: 640 },
    reducedMotion: "reduce",
  });
  async function check(readyText) {
    await app.sees(readyText);
    await assertAccessible(app.page);
    assert.deepEqual(
      await app.page.evaluate(awkwardControls),
      [],
      String(readyText),
    );
  }

  await check("No groups yet");
  await app.press("Create group");
  await app.press("More emoji");
  await check("Type any emoji");
  await app.back();
  await app.pickFile(Buffer.from("text"));
  await check("isn't a valid");
  await app.back();

  const contents = await makeContents(numbered(12), { name: "W".repeat(40) });
  const friend = await suite.friend(t, contents.board);
  await app.pickFile(await writeGroupFile(contents));
  await check("12 sounds");
  await app.press("Join as new group");
  await app.sees("2 members");
  await friend.send(contents.board.sounds[0].id);
  await check("From 🦊 Fox");
  await app.press("Edit");
  await check("Tap a sound to edit it");
  await app.press("Activity");
  await check("The last 100");
  await app.back();
  await app.press("Share");
  await check("Copy link");
  await app.back();
  await app.press("Group settings");
  await check("Members");
  await app.page.getByRole("button", { name: "Fox" }).click();
  await check("Remove device");
  await app.press("Done");
  await app.press("Delete group");
  await check("Delete group?");

  await app.home();
  await check("12 sounds");
  await app.pickFile(await makeFile(["Ha"], PACK_IDENTITY));
  await app.press("Merge into existing group");
  await check("Which sounds?");
  await app.home();
  await app.context.setOffline(true);
  await app.press("Settings");
  await check("You're offline");
  await app.page.getByRole("button", { name: "Can I be reached?" }).click();
  await check(/test notification/i);
});
