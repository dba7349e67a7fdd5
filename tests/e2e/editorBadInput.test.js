import assert from "node:assert/strict";
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { readGroupFile } from "../../core/file/groupFile.js";
import { MEGABYTE } from "../../core/limits.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt, toneFile } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { makeFile, zipOf } from "../support/boards.js";
import { assertNear, ffmpeg } from "../support/ffmpeg.js";
import { misleadingVbr, sharedMp3s } from "../support/mp3Samples.js";
import { needsSharedCases, readShared } from "../support/sharedCases.js";
import { lastTake, watchTakes } from "../support/takes.js";

const suite = appSuite();

const silence = (seconds, rest) =>
  ffmpeg(`-f lavfi -i anullsrc=r=8000:cl=mono -t ${seconds} ${rest}`);

test("a file that can't be used is named with the cause, and the project is untouched", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Beep.wav": toneFile(440, 1) });
  const group = await makeFile(["Dinner"]);
  const minute = silence(60, "-b:a 8k -write_xing 0 -id3v2_version 0 out.mp3");
  const cases = [
    ["notes.wav", "not a sound", /not a kind of sound/],
    ["<img src=x>.mp3", "not a sound", /not a kind of sound/],
    ["empty.mp3", "", /It is empty/],
    ["hollow.wav", toneFile(440, 1).subarray(0, 44), /a WAV file.* damaged/],
    ["song.wv", silence(1, "out.wv"), /a WavPack file.*Convert it/],
    [
      "book.mp3",
      Buffer.concat(Array(190).fill(minute)),
      /longer than the limit of 3 hours/,
    ],
    ["text.bingbong", "hello", /isn't a valid group file/],
    ["half.bingbong", group.subarray(0, group.length / 2), /cut short/],
    [
      "future.bingmix",
      await zipOf({ "project.json": '{"format":99}' }),
      /newer version/,
    ],
  ];
  for (const [name, bytes, cause] of cases) {
    await editor.pick({ [name]: bytes });
    const alert = editor.page
      .getByRole("alert")
      .filter({ hasText: `“${name}”` });
    assert.match(await alert.textContent(), cause);
    await alert.getByRole("button").click();
  }

  const folder = mkdtempSync(join(tmpdir(), "editor-test-"));
  t.after(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, "huge.wav"), "");
  truncateSync(join(folder, "huge.wav"), 5000 * MEGABYTE);
  await editor.pick(join(folder, "huge.wav"));
  await editor.fault(/“huge.wav”.* 5000 MB.* 4096 MB/);

  assert.deepEqual(await editor.spans(), [[0, 1]]);
  assert.match(await editor.button("Undo").getAttribute("title"), /Add Beep/);
});

test("sample rates, channel counts and formats mix, whether picked or dropped", async (t) => {
  const editor = await editorFor(t, suite);
  const make = (hz, rest) => ffmpeg(`-f lavfi -i sine=f=${hz}:d=1 ${rest}`);
  const files = {
    "8k.mp3": make(300, "-ar 8000 out.mp3"),
    "48k.mp3": make(500, "-ar 48000 -ac 2 out.mp3"),
    "96k.flac": make(700, "-ar 96000 -ac 2 out.flac"),
    "surround.wav": make(900, "-ac 6 out.wav"),
    "not-really.mp3": make(1100, "out.opus"),
  };
  await editor.add(files);
  const dropped = await editor.page.evaluateHandle(
    (bytes) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], "dropped.m4a"));
      return data;
    },
    [...make(1300, "out.m4a")],
  );
  const lane = editor.page.locator("[data-lane]").nth(6);
  const { x, y } = await lane.boundingBox();
  await lane.dispatchEvent("drop", {
    dataTransfer: dropped,
    clientX: x + 1,
    clientY: y + 1,
  });
  await editor.hasClips(6);
  assert.match((await editor.timeline())[5].name, /^dropped, Track 7/);

  for (const [, end] of await editor.spans()) assertNear(end, 1, 0.03);
  const mix = await editor.exported("WAV");
  assert.equal(mix.channels.length, 2);
  for (const hz of [300, 500, 700, 900, 1100, 1300]) {
    assert(
      toneAt(mix, hz, 0.5) > 20 * toneAt(mix, hz + 100, 0.5),
      `${hz} Hz is in the mix, in tune`,
    );
  }
});

test("MP3s without a length header, or with odd wrapping, have their true length", async (t) => {
  const editor = await editorFor(t, suite);
  const samples = [
    ...[14, 8].map((seconds) => ({
      name: `vbr-${seconds}.mp3`,
      bytes: misleadingVbr(seconds),
      durationMs: 1000 * seconds,
    })),
    ...sharedMp3s(),
  ];
  for (const { name, bytes, durationMs, refusal } of samples) {
    await editor.pick({ [name]: bytes });
    // The app refuses an MP3 that changes its kind, and the editor opens it.
    if (refusal && name !== "mode-switching.mp3") {
      await editor.fault(refusal);
      continue;
    }
    await editor.hasClips(1);
    assertNear(1000 * (await editor.timeline())[0].end, durationMs, 100);
    await editor.keys("Control+z");
  }
});

test(
  "group files as people save them open, and a damaged sound stays marked",
  needsSharedCases,
  async (t) => {
    const editor = await editorFor(t, suite);
    for (const name of [
      "rezipped-on-macos",
      "unusual-text",
      "spec-fields-only",
      "damaged-audio",
    ]) {
      const bytes = readShared(`group-files/${name}.bingbong`);
      // Only the reader's note that a file came with no history may differ.
      const { unstamped, ...board } = (await readGroupFile(bytes)).board;
      await editor.pick({ [name]: bytes });
      await until(async () => {
        const saved = await readGroupFile(
          await editor.download("Save group file"),
        );
        assert.deepEqual(saved.board, board);
        return true;
      });
    }
    await editor.press("Dinner");
    await editor.fault("Can't play this sound");
  },
);

test("a silent file is called silent, and leaving during a take asks first", async (t) => {
  const editor = await editorFor(t, suite);
  await editor.add({ "Nothing.wav": toneFile(440, 1, 0) });
  await editor.press("Export MP3");
  await editor.fault("The audio in the export window is silent.");
  await editor.saved();
  await editor.press("Record");
  await editor.hasRecorded(0.4);
  const asking = editor.page.waitForEvent("dialog");
  await editor.page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await editor.press("Stop");
  await editor.hasClips(2);
});

test("a blocked microphone says so, and adding a file still works", async (t) => {
  const editor = await editorFor(t, suite, { permissions: [] });
  await editor.press("Record");
  await editor.fault("The microphone is blocked.");
  await editor.add({ "Beep.wav": toneFile(440, 1) });
});

test("takes that stop at once are too short and free the microphone, and the next has its true length", async (t) => {
  const editor = await editorFor(t, suite);
  await watchTakes(editor.page);
  await editor.page.evaluate(() => {
    window.takes = [];
    window.quickTakes = 5;
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      start.call(this);
      const take = { stream: this.stream };
      window.takes.push(take);
      this.addEventListener("stop", () => (take.stopped = true));
      // Pressed from inside the page, so that a busy machine cannot make it late.
      if (window.quickTakes-- > 0)
        document.querySelector("[data-autofocus]").click();
    };
  });
  for (let take = 1; take <= 5; take++) {
    await editor.press("Record");
    await until(() =>
      editor.page.evaluate((count) => window.takes[count - 1].stopped, take),
    );
    await editor.sees("That recording was too short.");
  }
  await editor.record(3);
  const live = await editor.page.evaluate(() =>
    window.takes.map(({ stream }) => stream.active),
  );
  assert.deepEqual(live, Array(6).fill(false));
  const [{ end }, ...others] = await editor.timeline();
  assert.deepEqual(others, []);
  const { openMs, caughtMs } = await lastTake(editor.page);
  assert(openMs > 2900 && 1000 * end < openMs + 500, `${openMs} ms, ${end} s`);
  assertNear(1000 * end, caughtMs, 150);

  await editor.drag(editor.clips.first(), {
    from: 1,
    dx: -(end - 1) * (await editor.secondPixels()),
  });
  await editor.press("Make a button");
  await editor.press("Add to board");
  const { board } = await readGroupFile(await editor.download("Save pack"));
  assert.equal(board.sounds[0].durationMs, 1000);
});
