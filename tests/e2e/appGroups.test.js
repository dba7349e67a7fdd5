import assert from "node:assert/strict";
import { test } from "node:test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { writeGroupFile } from "../../core/file/groupFile.js";
import { MEGABYTE } from "../../core/limits.js";
import { writeJoinFragment } from "../../core/wire/joinLink.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import {
  makeContents,
  makeFile,
  manifestOf,
  numbered,
  padded,
  tone,
} from "../support/boards.js";

const suite = appSuite();
test("acceptance 1: a fresh install has no groups, and three ways to add one", async (t) => {
  const app = await suite.device(t);
  await app.sees("No groups yet");
  const buttons = await app.page
    .getByRole("main")
    .getByRole("button")
    .allInnerTexts();
  assert.deepEqual(buttons, ["Create group", "Import file", "Add demo group"]);
});

test("acceptance 12: the demo group can be deleted, and the app works from empty", async (t) => {
  const app = await suite.device(t);
  await app.addDemoGroup();
  assert.equal((await app.soundNames()).length, 6);
  await app.press("Group settings");
  await app.press("Delete group");
  await app.press("Delete");
  await app.sees("No groups yet");
  await until(() => app.requests.some((one) => one.method() === "DELETE"));
  await app.page.reload();
  await app.sees("No groups yet");
  await app.createGroup("After");
  await app.sees("No sounds yet");
});

test("a group needs a name, registers its topic, and can be renamed", async (t) => {
  const app = await suite.device(t);
  await app.press("Create group");
  await app.press("Save");
  await app.sees("The group name is empty.");
  await app.role("textbox", "Group name").fill("x".repeat(41));
  await app.sees("at most 40 characters");
  await app.back();
  await app.press("Keep editing");
  await app.role("textbox", "Group name").fill("<b>Us</b>");
  await app.role("radio", "🏠").click();
  await app.page.keyboard.press("ArrowRight");
  await app.press("Save");
  await app.sees("🎲 <b>Us</b>");
  await until(() => app.requests.some((one) => one.method() === "PUT"));

  await app.press("Group settings");
  await app.page.getByRole("button", { name: "Rename" }).click();
  await app.role("textbox", "Group name").fill("Them");
  await app.press("Save");
  await app.button("Delete group").waitFor();
  await app.page.goBack();
  await app.sees("🎲 Them");
  await app.page.reload();
  await app.sees("🎲 Them");
});

for (const touch of [false, true]) {
  test(`edit mode reorders by dragging and by picking up, by ${touch ? "touch" : "mouse"}`, async (t) => {
    const app = await suite.device(t, { touch });
    await app.join(await makeFile(["A", "B", "C", "D", "E"]));
    await app.press("Edit");
    const [from, to] = [
      await app.button("Edit A").boundingBox(),
      await app.button("Edit E").boundingBox(),
    ];
    const handle = await app.touchDown("Move A");
    for (const share of [0.1, 0.5, 1])
      await handle.move((to.x - from.x) * share, (to.y - from.y) * share);
    // A finger that comes to rest, or Chromium takes the next tap for ending a fling.
    await app.passTime(200);
    await handle.lift();
    await until(
      async () => (await app.button("Edit B").boundingBox()).x === from.x,
    );
    await app.tap("Move D");
    await app.tap("Put it at place 1, now B");
    await app.button("Edit D").waitFor();
    await app.press("Done");
    await app.hasSounds(["D", "B", "C", "E", "A"]);
    assert.deepEqual(await app.played(), []);
  });
}

test("a playing sound can be stopped, and a 49th sound is refused", async (t) => {
  const app = await suite.device(t);
  await app.join(await makeFile(numbered(48), { audioOf: () => tone(0) }));
  await app.repeatSounds();
  await app.tap("Sound 1");
  await app.press("Stop playing");
  await app.button("Stop playing").waitFor({ state: "detached" });
  await app.press("Add sound");
  await app.sees("A group holds at most 48 sounds.");
});

test("the QR code in a screenshot joins the group, and the file follows", async (t) => {
  const [a, b] = [await suite.device(t), await suite.device(t)];
  await a.press("Settings");
  await a.role("textbox", "Nickname").fill("Ana");

  await a.back();
  await a.addDemoGroup();
  const sounds = await a.soundNames();
  await a.press("Share");
  await a.role("img", "QR code of the join link").scrollIntoViewIfNeeded();
  const { data, width, height } = PNG.sync.read(await a.page.screenshot());
  const link = jsQR(new Uint8ClampedArray(data), width, height).data;
  await a.sees(link);
  await a.back();

  await b.page.goto(link);
  await b.toggleSwapping();
  await b.press("Join as new group");
  await b.sees("Ask a member for the group file");
  assert(!b.page.url().includes("#"));
  await a.sees(/doesn't have \d+ of your sounds/);
  await a.press("Send the file");
  const file = await a.download("Share file");
  await a.back();
  await b.pickFile(file);
  await b.sees("Adds 6 sounds");
  await b.press("Merge into existing group");
  await b.hasSounds(sounds);
  await a.text("of your sounds").waitFor({ state: "hidden" });
  await b.press("Group settings");
  await b.page.getByRole("button", { name: /^Ana/ }).waitFor();
});

test("two tabs that edit one sound keep both changes", async (t) => {
  const app = await suite.device(t);
  await app.join(await makeFile(["Dinner"]));
  const other = await app.newTab();
  await other.openGroup("Family");
  for (const tab of [app, other]) {
    await tab.press("Edit");
    await tab.press("Edit Dinner");
  }
  await app.role("textbox", "Label").fill("Supper");
  await other.role("radio", "Pink").click();
  for (const tab of [other, app]) {
    await tab.press("Save");
    await tab.onBoard();
  }
  const [{ label, colour }] = (await manifestOf(await app.shareFile())).sounds;
  assert.deepEqual([label, colour], ["Supper", "#FF8FC0"]);
});

test("a join link opened in a tab with unsaved work asks only after joining", async (t) => {
  const app = await suite.device(t);
  await app.press("Create group");
  await app.role("textbox", "Group name").fill("Half typed");
  const { board } = await makeContents([], { relay: app.url });
  await app.page.evaluate(
    (hash) => (location.hash = hash),
    writeJoinFragment(board),
  );
  await app.press("Join as new group");
  await app.press("Discard");
  await app.sees("Ask a member for the group file");
});

test("an edit tells both sides that their boards differ, until the file is merged", async (t) => {
  const [a, b] = [await suite.device(t), await suite.device(t)];
  const file = await makeFile(["A", "B"]);
  for (const app of [a, b]) await app.join(file, { byFileOnly: true });
  await a.press("Edit");
  await a.press("Move B");
  await a.press("Put it at place 1, now A");
  await a.sees("doesn't have your latest changes");
  await b.sees("has changes that you don't");
  await b.back();
  await b.pickFile(await a.shareFile());
  await b.sees("Its sounds will change order.");
  await b.press("Merge into existing group");
  await b.hasSounds(["B", "A"]);
  for (const app of [a, b])
    await app.text("changes").waitFor({ state: "hidden" });
});

test("leaving keeps the sounds under a new topic, and so does a private copy", async (t) => {
  const contents = await makeContents(["Dinner"]);
  const { topicId, keyB64 } = contents.board;
  const { stream } = await suite.friend(t, contents.board);
  const app = await suite.device(t);
  await app.join(await writeGroupFile(contents));
  await until(() => stream.cards(topicId)?.length === 1);

  for (const [action, confirm] of [
    ["Make a private copy", "Make the copy"],
    ["Leave group", "Leave"],
  ]) {
    await app.openGroup("2 members");
    await app.press("Group settings");
    await app.press(action);
    await app.press(confirm);
    await app.sees("1 member");
    await app.tap("Dinner");
    await app.hasPlayed(1);
    const manifest = await manifestOf(await app.shareFile());
    assert(manifest.topicId !== topicId && manifest.keyB64 !== keyB64);
    assert.equal(manifest.members.length, 1);
  }
  await until(() => stream.cards(topicId).length === 0);
});

test("over 15 MB, sharing gives an error and parts that import in any order", async (t) => {
  const [a, b] = [await suite.device(t), await suite.device(t)];
  const labels = numbered(9);
  await a.join(
    await makeFile(labels, { audioOf: () => padded(tone(0), 1.9 * MEGABYTE) }),
  );
  await a.press("Share");
  await a.toggleSwapping();
  await a.press("Share file");
  await a.sees("over 15 MB");
  await b.join(await a.download("Share part 2 of 2"));
  await b.page.reload();
  await b.sees("Part 1 of 2 is missing");
  await b.back();
  await b.pickFile(await a.download("Share part 1 of 2"));
  await b.sees("Part 1 of 2");
  await b.press("Merge into existing group");
  await b.hasSounds(labels);
  assert.equal(await b.text("is missing").count(), 0);
});
