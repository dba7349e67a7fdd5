import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";

import { clockOf } from "../../core/board/stamps.js";
import {
  isPack,
  readGroupFile,
  writeGroupFile,
} from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { scratchFolder } from "../site/scratch.js";
import { AppTab, until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeContents } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { assertNear, decode } from "../support/ffmpeg.js";

// Chromium's own microphone only beeps now and then, so a piece of a take could be silent.
const microphone = join(
  scratchFolder({ "hum.wav": toneFile(440, 1) }),
  "hum.wav",
);
const suite = appSuite([`--use-file-for-fake-audio-capture=${microphone}`]);

test("a recording becomes a remixed button that plays on a second device, and nothing is uploaded", async (t) => {
  const requests = [];
  const sockets = [];
  const editor = await editorFor(t, suite, {
    serviceWorkers: "allow",
    prepare({ context, page }) {
      context.on("request", (request) => requests.push(request));
      page.on("websocket", (socket) => sockets.push(socket));
    },
  });
  await editor.record(2);
  const [take] = await editor.timeline();
  await editor.press("Chipmunk");
  assertNear((await editor.timeline())[0].end, take.end / 1.25, 0.02);
  await editor.add({ "Drone.wav": toneFile(330, 4, 0.1) });

  await editor.clips.first().click();
  await editor.openPanel("Remix");
  await editor.press("Pad 2");
  await editor.press("Step 2");
  await editor.setValue("Tempo", 120);
  await editor.press("Keep");
  await editor.sees("The remix is now a clip");
  assert.match((await editor.timeline())[0].name, /^Recording \(beat\)/);
  assert.deepEqual(await editor.spans(), [
    [0, 4],
    [0, 4],
  ]);

  await editor.press("Make a button");
  await editor.role("textbox", "Label").fill("<b>Squeak</b>");
  await editor.role("radio", "🎉").check();
  await editor.role("radio", "Purple").check();
  await editor.press("Add to board");
  const file = await editor.download("Save pack");
  await editor.download("Export MP3");
  await editor.keys("Control+s");
  await editor.saved();

  const { board, audio } = await readGroupFile(file);
  const [{ label, emoji, colour, durationMs, audio: name }] = board.sounds;
  assert(isPack(board));
  assert.deepEqual(
    [label, emoji, colour, durationMs],
    ["<b>Squeak</b>", "🎉", "#7B3FD1", 4000],
  );
  assert(
    toneAt(decode(audio.get(name)), 330, 3.9) > 0.01,
    "the second track is in it",
  );

  const fetchesOwnFile = (request) =>
    request.method() === "GET" &&
    !request.postData() &&
    new RegExp(
      `^(blob:${suite.site.url}/.*|${suite.site.url}/(editor|packs)/[\\w./-]*(\\?__WB_REVISION__=\\w+)?)$`,
    ).test(request.url());
  assert(requests.length > 10);
  assert.deepEqual(
    requests.filter((one) => !fetchesOwnFile(one)).map((one) => one.url()),
    [],
  );
  assert.deepEqual(sockets, []);

  const [a, b] = [await suite.device(t), await suite.device(t)];
  await a.join(file);
  await b.join(await a.shareFile());
  await b.playSoundsHere();
  await a.sees("2 members");
  await b.stopClock();
  await a.hold(label);
  const [heard] = await b.hasPlayed(1);
  await b.page.getByRole("alert").filter({ hasText: label }).waitFor();
  await a.tap(label);
  assert.equal(heard.sound, (await a.hasPlayed(1))[0].sound);
});

test("an opened group comes back as a newer revision, which Open in the app merges", async (t) => {
  const contents = await makeContents(["Dinner", "Hurry", "Bed"]);
  const original = await writeGroupFile(contents);
  const editor = await editorFor(t, suite);
  const app = new AppTab(await editor.context.newPage(), editor);
  await app.home();
  await app.press("Skip");
  await app.join(original);
  await app.page.close();

  await editor.pick({ "Family.bingbong.bin": original });
  await editor.press("Hurry");
  await editor.press("Edit Hurry");
  await assertAccessible(editor.page);
  await editor.press("Remove");
  await editor.press("Dinner");
  await editor.press("Remix Dinner");
  await editor.press("Slow motion");
  await editor.press("Make a button");
  await editor.press("Replace Dinner");
  await editor.sees("“Dinner” is on the board");
  await editor.saved();
  await editor.reload();
  await editor.openPanel("Board");

  const { board } = await readGroupFile(
    await editor.download("Save group file"),
  );
  const [dinner, hurry, bed] = contents.board.sounds;
  assert.equal(board.keyB64, contents.board.keyB64);
  assert.deepEqual(Object.keys(board.removed), [hurry.id]);
  assert.deepEqual(
    [board.sounds[0].id, board.sounds[0].durationMs],
    [dinner.id, 600],
  );
  assert.deepEqual(
    [board.sounds[1].audio, board.sounds[1].stamps],
    [bed.audio, bed.stamps],
  );
  assert(
    isPack(
      (await readGroupFile(await editor.download("Save a pack, with no key")))
        .board,
    ),
  );

  const opening = editor.context.waitForEvent("page");
  await editor.press("Open in the app");
  const opened = new AppTab(await opening, editor);
  await opened.press("Merge into existing group");
  await opened.onBoard();
  assert.deepEqual(await opened.soundNames(), ["Dinner", "Bed"]);

  await editor.page.bringToFront();
  await editor.pick({ "Family.bingbong": original });
  await editor.sees("undo starts afresh");
  await editor.press("Bed");
  await editor.press("Edit Bed");
  await editor.press("Remove");
  const again = await readGroupFile(await editor.download("Save group file"));
  assert(clockOf(again.board) > clockOf(board));
});

test("by keyboard alone: record, edit, choose a voice and save a button", async (t) => {
  const editor = await editorFor(t, suite);
  const { page } = editor;
  async function tabTo(locator) {
    await locator.waitFor();
    for (let presses = 0; presses < 120; presses++) {
      if (
        await locator.evaluate((element) => element === document.activeElement)
      )
        return;
      await editor.keys("Tab");
    }
    assert.fail(`Tab never reaches ${locator}`);
  }

  await tabTo(editor.button("Record"));
  await editor.keys("Enter");
  await editor.hasRecorded(1.5);
  await editor.keys("Enter");
  await tabTo(editor.clips.first());
  await editor.keys("Shift+ArrowRight", "ArrowDown");
  assert.match((await editor.timeline())[0].name, /Track 2, 0:00.10/);
  // Only just inside the clip, as a busy machine records less than its clock says.
  while ((await editor.position()) < 0.2) await editor.keys(">");
  await editor.keys("s");
  await editor.hasClips(2);
  await editor.keys("Delete");
  await editor.hasClips(1);

  await editor.keys("?");
  await editor.sees("Trim start to playhead");
  await assertAccessible(page);
  await editor.keys("Escape", "Shift+Digit1");
  await tabTo(editor.button("Robot"));
  await editor.keys("Space");
  await editor.hasPlayed(1);
  await editor.keys("Shift+Digit5");
  await tabTo(editor.role("textbox", "Label"));
  await page.keyboard.type("sir, a robot");
  await editor.keys("Enter");
  await editor.button("sir, a robot").waitFor();
  await tabTo(editor.button("Save pack"));
  const downloading = page.waitForEvent("download");
  await editor.keys("Enter");
  assert.equal((await downloading).suggestedFilename(), "My sounds.bingbong");
  assert.equal(await editor.clips.count(), 1, "typing ran no shortcut");
});

test("by touch at 390 px: every panel fits and is accessible, and clips move, trim and zoom", async (t) => {
  const editor = await editorFor(t, suite, { touch: true });
  const { page } = editor;
  await assertAccessible(page);
  await editor.pick({ "Beep.wav": toneFile(440, 2) });
  await editor.tap("Tracks");
  await editor.hasClips(1);
  const second = await editor.secondPixels();
  await editor.drag(editor.clips.first(), { from: 1, dx: -second });
  assert.deepEqual(await editor.spans(), [[0, 1]]);
  await editor.drag(editor.clips.first(), { dx: second / 2, dy: 76 });
  assert.match(
    (await editor.timeline())[0].name,
    /Track 2, 0:00.50 to 0:01.50/,
  );

  const { y } = await editor.clips.first().boundingBox();
  await editor.touchPath(
    [30, 35, 40, 45].map((gap) => [
      { x: 190 - gap, y: y + 40, id: 1 },
      { x: 190 + gap, y: y + 40, id: 2 },
    ]),
  );
  await until(async () => (await editor.secondPixels()) > second * 1.4);
  assert.deepEqual(await editor.spans(), [[0.5, 1.5]]);

  await editor.tap("Track 2 settings");
  await assertAccessible(page);
  await editor.tap("Close");
  const lastParts = {
    Voices: "Next door",
    Effects: "Reverb",
    Remix: "Hear the beat",
    Sounds: "Boing",
    Board: "Add to board",
  };
  for (const [panel, text] of Object.entries(lastParts)) {
    await editor.role("tab", panel).tap();
    await editor.sees(text);
    await assertAccessible(page);
    const spilling = await page
      .locator("button:visible, input:visible")
      .evaluateAll((all) =>
        all
          .filter((one) => one.getBoundingClientRect().right > 390)
          .map((one) => one.outerHTML),
      );
    assert.deepEqual(spilling, []);
  }
});

test("after one visit it works offline: example, library, generators, remixes, packs and export", async (t) => {
  const editor = await editorFor(t, suite, { serviceWorkers: "allow" });
  await until(() =>
    editor.page.evaluate(() => Boolean(navigator.serviceWorker.controller)),
  );
  const devtools = await editor.context.newCDPSession(editor.page);
  await devtools.send("Network.clearBrowserCache");
  await editor.context.setOffline(true);
  await editor.reload();

  await editor.text("Try an example").click();
  await editor.hasClips(3);
  await editor.openPanel("Sounds");
  await editor.role("textbox", "Search the library").fill("boing");
  await editor.press("Add Boing");
  await editor.role("radio", "Arcade").check();
  await editor.press("Add to timeline");
  await editor.hasClips(5);
  await editor.openPanel("Remix");
  await editor.role("radio", "Surprise me").check();
  await editor.page.getByRole("button", { name: /^Keep/ }).first().click();
  await editor.sees("The remix is now a clip");
  await assertAccessible(editor.page);
  const [start, end] = await editor.exportTimes();
  assertNear((await editor.exported()).durationMs, 1000 * (end - start), 10);

  await editor.home("#pack=funny");
  await editor.button("Sad trombone").waitFor();
  assert.equal(await editor.clips.count(), 0);
  assert.equal(new URL(editor.page.url()).hash, "");

  await editor.press("Boing");
  await editor.press("Remix Boing");
  await editor.press("Giant");
  await editor.press("Make a button");
  await editor.press("Replace Boing");
  await editor.sees("“Boing” is on the board");
  await editor.press("Burp");
  await editor.press("Remix Burp");
  await until(async () => /^Burp/.test((await editor.timeline())[0].name));
  await editor.hasClips(1);
  await editor.openPanel("Board");
  await editor.press("Boing");
  await editor.press("Add Boing to the mix");
  await editor.hasClips(2);
});
