import assert from "node:assert/strict";
import { test } from "node:test";

import { readGroupFile } from "../../core/file/groupFile.js";
import { editorFor } from "../editor/support/editor.js";
import {
  editorBeside,
  savedBoard,
  storedBoard,
} from "../editor/support/groups.js";
import { toneFile } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeFile } from "../support/boards.js";
import { assertAccessible } from "../support/browser.js";
import { assertNear, risingVideo, toneSeconds } from "../support/ffmpeg.js";

const suite = appSuite();
const UPRIGHT = { width: 360, height: 640 };
const ON_ITS_SIDE = { width: 740, height: 300 };

const phoneFor = (t, viewport, options) =>
  editorFor(t, suite, { touch: true, viewport, ...options });

async function assertOnScreen(editor, ...locators) {
  const { width, height } = editor.page.viewportSize();
  for (const locator of locators) {
    const box = await locator.boundingBox();
    const fits =
      box.x >= 0 &&
      box.x + box.width <= width + 1 &&
      box.y >= 0 &&
      box.y + box.height <= height + 1;
    assert(fits, `${locator} is at ${JSON.stringify(box)}`);
  }
}

test("by touch, a video becomes a button that another member plays, in eight presses and with no file", async (t) => {
  const file = await makeFile(["Dinner"]);
  const ana = await suite.device(t, { touch: true, viewport: UPRIGHT });
  const ben = await suite.device(t);
  for (const app of [ana, ben]) await app.join(file);
  await ana.sees("2 members");
  const editor = await editorBeside(t, ana);
  const downloads = [];
  for (const { page } of [ana, ben, editor])
    page.on("download", (one) => downloads.push(one));
  await editor.page.evaluate(() => {
    window.presses = 0;
    // Picking the file is a press too.
    addEventListener(
      "change",
      ({ target }) => target.files && window.presses++,
      true,
    );
    addEventListener(
      "pointerdown",
      ({ pointerType }) => pointerType === "touch" && window.presses++,
      true,
    );
  });

  const choosing = editor.page.waitForEvent("filechooser");
  await editor.tap("Add audio");
  const buffer = Buffer.from(risingVideo(30));
  await (
    await choosing
  ).setFiles({ name: "Party.webm", mimeType: "video/webm", buffer });
  await editor.role("slider", "Export window").tap();
  await editor.drag(editor.role("slider", "Export end"), { dx: -120 });
  await editor.tap("Next");
  await editor.tap("Chipmunk");
  await editor.tap("Make a button");
  await editor.page.locator("input:focus").waitFor();
  await editor.page.keyboard.type("Cheers");
  // Or two taps in one place would be taken for a double tap.
  await editor.passTime(500);
  await editor.tap("Add to Family");
  await editor.sees("“Cheers” is in Family");
  const presses = await editor.page.evaluate(() => window.presses);
  assert(presses > 5 && presses <= 8, `${presses} presses`);

  await ben.hasSounds(["Dinner", "Cheers"]);
  const [made, got] = await Promise.all(
    [editor, ben].map(
      async (tab) => (await storedBoard(tab, "Family")).sounds[1],
    ),
  );
  assert.equal(got.audio, made.audio);
  await ben.page.getByRole("button", { name: /^Cheers/ }).click();
  const [{ sound }] = await ben.hasPlayed(1);
  const rate = await ben.page.evaluate(() => new AudioContext().sampleRate);
  assertNear((1000 * parseInt(sound)) / rate, made.durationMs, 60);

  // With the app closed, the next one waits here until it is opened.
  await ana.page.goto("about:blank");
  await editor.page.bringToFront();
  await editor.tap("Make another");
  await editor.pick({ "Beep.wav": toneFile(440, 1) });
  for (const name of ["Name", "Add to Family"]) await editor.tap(name);
  await editor.sees("once it is open in this browser");
  await editor.tap("Open the app");
  await ben.hasSounds(["Dinner", "Cheers", "Beep"]);
  assert.deepEqual(downloads, []);
});

for (const viewport of [UPRIGHT, ON_ITS_SIDE]) {
  const size = `${viewport.width} by ${viewport.height}`;

  test(`at ${size}, a video's picture follows the part, and the button is that part`, async (t) => {
    const editor = await phoneFor(t, viewport);
    const picture = editor.page.getByLabel("The video's picture");
    const edge = async (name) =>
      Number(
        await editor
          .role("slider", `Export ${name}`)
          .getAttribute("aria-valuenow"),
      );
    const shows = (seconds) =>
      until(
        async () =>
          Math.abs(
            (await picture.evaluate((video) => video.currentTime)) - seconds,
          ) < 0.05,
      );

    await editor.pick({ "Party.webm": risingVideo(30) });
    await picture.waitFor();
    const whole = editor.role("slider", "Export window");
    await assertOnScreen(
      editor,
      picture,
      whole,
      editor.button("Next"),
      editor.button("Tracks"),
    );
    await whole.tap();
    const start = await edge("start");
    assert(start > 5);
    await shows(start);
    await editor.drag(editor.role("slider", "Export end"), { dx: -120 });
    const end = await edge("end");
    assert(end < start + 8);
    await shows(end);
    await assertAccessible(editor.page);

    await editor.tap("Next");
    await editor.button("Robot").waitFor();
    await editor.tap("Name");
    await editor.role("textbox", "Label").waitFor();
    await assertOnScreen(
      editor,
      editor.role("textbox", "Label"),
      editor.button("Add to board"),
    );
    await assertAccessible(editor.page);
    await editor.tap("Add to board");
    await editor.sees("“Party” is on the board");
    await editor.saved();
    await editor.reload();
    await editor.sees("“Party” is on the board");
    await assertAccessible(editor.page);
    const { sounds, heard } = await savedBoard(editor, "Save pack");
    assert.equal(sounds.length, 1);
    assertNear(sounds[0].durationMs, 1000 * (end - start), 10);
    assertNear(toneSeconds(heard(0), 1), start + 1, 0.1);
  });

  test(`at ${size}, Tracks has the screen, and its panel can be put away`, async (t) => {
    const editor = await phoneFor(t, viewport);
    await editor.pick({ "Beep.wav": toneFile(440, 2) });
    await editor.tap("Tracks");
    await editor.hasClips(1);
    const trackArea = () =>
      editor.role("group", "Clips").locator("..").boundingBox();
    const whole = await trackArea();
    assert(whole.height > 0.45 * viewport.height, `${whole.height} px high`);
    assert(whole.width > 0.8 * viewport.width, `${whole.width} px wide`);
    const names = ["Back", "Undo", "Split", "Record", "Play", "Loop playback"];
    await assertOnScreen(
      editor,
      ...names.map(editor.button),
      editor.role("tab", "Board"),
    );
    await assertAccessible(editor.page);

    await editor.role("tab", "Voices").tap();
    await editor.tap("Chipmunk");
    assert.deepEqual(await editor.spans(), [[0, 1.6]]);
    await assertOnScreen(
      editor,
      editor.clips.first(),
      editor.button("Put the panel away"),
    );
    await editor.tap("Put the panel away");
    assert.deepEqual(await trackArea(), whole);
    await editor.tap("Back");
    await editor.sees("1.60 s from");
  });
}

test("a pack goes to the share sheet, or is downloaded where the browser refuses to share it", async (t) => {
  function shareSheet() {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (window.shared)
        throw new DOMException("Permission denied", "NotAllowedError");
      window.shared = [
        file.name,
        [...new Uint8Array(await file.arrayBuffer())],
      ];
    };
  }
  const editor = await phoneFor(t, UPRIGHT, {
    prepare: ({ context }) => context.addInitScript(shareSheet),
  });
  await editor.pick({ "Beep.wav": toneFile(440, 1) });
  for (const name of ["Name", "Add to board", "Save pack"])
    await editor.press(name);
  const [name, bytes] = await until(() =>
    editor.page.evaluate(() => window.shared),
  );
  const { board } = await readGroupFile(new Uint8Array(bytes));
  assert.deepEqual(
    [name, board.sounds[0].label],
    ["My sounds.bingbong", "Beep"],
  );
  assert.deepEqual((await savedBoard(editor, "Save pack")).labels, ["Beep"]);
});
