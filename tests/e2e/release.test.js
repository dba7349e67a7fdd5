/**
 * release.test.js
 * A browser that last ran 0.1.0 opens today's app and editor, and has lost nothing.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { boardDigest } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { readGroupFile } from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertNear } from "../support/ffmpeg.js";
import {
  appRecords,
  assertSameSound,
  describeFile,
  fixtureBytes,
  fixtureJson,
  restoreSubscriptions,
  seedBrowser,
} from "../support/release.js";
import { startRelay } from "../sync/support.js";

const suite = appSuite();
const FAMILY = ["Bravo", "Supper", "Hurry", "Bed, muted", "Kiss", "Mine"];

const buttonLike = (app, name) => app.page.getByRole("button", { name });
const hasSounds = (app, names) =>
  until(async () => (await app.soundNames()).join() === names.join());

/** The app on Groups, a few hours after 0.1.0 was closed. */
async function upgraded(t) {
  const relay = await startRelay(t, { sendIntervalMs: 0 });
  const records = appRecords("browser", relay.url);
  const send = await restoreSubscriptions(records);
  const app = await suite.device(t, { locale: "en-US" });
  await seedBrowser(app.page, app.url, records);
  await app.page.clock.setSystemTime(records.reopenedAt);
  const framesSent = [];
  app.page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => framesSent.push(payload)),
  );
  await app.home();
  const hello = JSON.parse(await until(() => framesSent[0]));
  return { app, records, send, hello };
}

const LATEST_SOUND = /(?<=members?), .*\d:\d\d[^,]*/;

test("0.1.0's groups, mutes, names, Activity and settings are all shown", async (t) => {
  const { app, records } = await upgraded(t);
  await buttonLike(app, /^Family, .*unread/).waitFor();
  assert.deepEqual(
    (
      await buttonLike(app, /sounds? · /).evaluateAll((all) =>
        all.map((one) => one.ariaLabel),
      )
    ).map((name) => name.replace(LATEST_SOUND, "")),
    [
      `${records.groups[0].file.name}, 6 sounds · 1 member`,
      "Family, 6 sounds · 5 members, unread",
      "Work, 1 sound · 1 member, muted",
      "Old flat, 1 sound · 1 member",
      "Street, 0 sounds · 1 member",
    ],
  );

  await app.press("Settings");
  const typed = (name) => app.role("textbox", name).inputValue();
  assert.equal(await typed("Nickname"), "Zoë");
  assert.equal(await typed("Default relay"), records.relay);
  await buttonLike(app, /^From 1:30\sPM/).waitFor();
  await buttonLike(app, /^Until 3:00\sPM/).waitFor();

  await app.openGroup(/^Family/);
  await hasSounds(app, FAMILY);
  await app.sees("You missed 1 sound");
  await app.press("Activity");
  await app.sees("The last 100");
  assert.match(
    await app.page.getByRole("main").filter({ visible: true }).innerText(),
    /Hurry\s+Mia · .*Bravo\s+You · .*Removed sound\s+Dad · .*Supper\s+Mia · /s,
  );
  await app.back();
  await app.press("Group settings");
  for (const member of [/^Mia Last/, /^Dad Last/, /^Cleo Muted/, /^Gran List/])
    await buttonLike(app, member).waitFor();

  await app.openGroup(/^Work/);
  await app.sees(/Muted until .*\d/);
  await app.page.clock.fastForward("08:00:00");
  await app.button("Unmute").waitFor({ state: "detached" });
});

test("each of 0.1.0's sounds plays, and each group shares the file that it did", async (t) => {
  const { app, records } = await upgraded(t);
  for (const { file, digest, durationsMs } of records.groups) {
    await app.openGroup(new RegExp(`^${file.name},`));
    for (const [index, { label }] of file.sounds.entries()) {
      await buttonLike(app, new RegExp(`^${label}(, muted)?$`)).click();
      const { sound } = (await app.hasPlayed(index + 1))[index];
      const rate = await app.page.evaluate(() => new AudioContext().sampleRate);
      assertNear((1000 * parseInt(sound)) / rate, durationsMs[index], 60);
    }
    const shared = await app.shareFile();
    assert.deepEqual(await describeFile(shared), file);
    assert.equal(boardDigest((await readGroupFile(shared)).board), digest);
  }
});

test("it carries on with the relay where 0.1.0 stopped", async (t) => {
  const { app, records, send, hello } = await upgraded(t);
  const { topicId } = records.bings.alreadyHeard;
  assert.equal(hello.secret, records.secret);
  assert.equal(hello.since[topicId], records.cursor);
  await until(() =>
    app.requests.some(
      (one) =>
        one.method() === "DELETE" &&
        one.url().includes(records.departedTopicId),
    ),
  );

  await buttonLike(app, /^Family/).click();
  await app.onBoard();
  // Only the last is news, and not muted.
  for (const bing of Object.values(records.bings)) await send(bing);
  await app.sees("From Dad");
  await app.hasPlayed(1);
  await until(async () => (await app.notified()).length);
  assert.deepEqual(
    (await app.notified()).map(({ body }) => body.split("\n")[0]),
    ["😘 Kiss"],
  );
  assert.equal(await app.text(/doesn't have|that you don't/).count(), 0);
});

test("files from friends on 0.1.0 add their sounds, and undo none of this device's edits", async (t) => {
  const { app, records } = await upgraded(t);
  await app.pickFile(fixtureBytes("family-update.bingbong"));
  await app.press("Merge into existing group");
  await hasSounds(app, [...FAMILY, "Tea"]);
  const { sounds } = await describeFile(await app.shareFile());
  assert.deepEqual(sounds.slice(0, -1), records.groups[1].file.sounds);

  await app.openGroup(/^Street/);
  await app.sees("Ask a member for the group file");
  await app.back();
  await app.pickFile(fixtureBytes("street.bingbong"));
  await app.press("Merge into existing group");
  await hasSounds(app, ["Parcel"]);
  await app.text("Ask a member").waitFor({ state: "hidden" });
});

test("a 0.1.0 draft exports the same sound, and saves a group file that updates its group", async (t) => {
  const draft = fixtureJson("editor.json");
  const editor = await editorFor(t, suite, {
    prepare: ({ page, url }) => seedBrowser(page, url, draft),
  });
  async function assertWhole() {
    await editor.hasClips(draft.timeline.length);
    assert.deepEqual(await editor.timeline(), draft.timeline);
    assertSameSound((await editor.exported("WAV")).channels, draft.exported);
    await editor.openPanel("Board");
    const saved = await editor.download("Save group file");
    assert.deepEqual(await describeFile(saved), draft.file);
    const { board } = await readGroupFile(saved);
    const opened = await readGroupFile(fixtureBytes("group.bingbong"));
    assert.equal(
      boardDigest(mergeBoards(opened.board, board)),
      boardDigest(board),
    );
  }
  await assertWhole();

  // A change and its undoing make today's editor store the draft.
  await editor.clips.first().click();
  await editor.keys("Delete");
  await editor.hasClips(draft.timeline.length - 1);
  await editor.keys("Control+z");
  await editor.hasClips(draft.timeline.length);
  await editor.saved();
  await editor.reload();
  await assertWhole();
});
