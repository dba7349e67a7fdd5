/**
 * editorFormats.test.js
 * The decoders as the built editor loads them. tests/editor/formats.test.js has
 * many more formats.
 */

import assert from "node:assert/strict";
import { appendFileSync, mkdtempSync, rmSync, truncateSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { MEGABYTE } from "../../core/limits.js";
import { peakOf } from "../../website/studio/engine/audio.js";
import { editorFor } from "../editor/support/editor.js";
import { toneAt } from "../editor/support/sounds.js";
import { until } from "../support/app.js";
import { appSuite } from "../support/appSuite.js";
import { assertNear, ffmpeg } from "../support/ffmpeg.js";

const suite = appSuite();

const PICTURE = "-f lavfi -i testsrc=d=1:s=160x120:r=5";
const tone = (hz, rest, seconds = 1) =>
  ffmpeg(`-f lavfi -i sine=f=${hz}:d=${seconds} ${rest}`);

test("each decoder loads when needed, and what it opened is there after a reload", async (t) => {
  const editor = await editorFor(t, suite);
  const files = Object.entries({
    "memo.m4a": "-c:a alac out.m4a",
    "sound.aiff": "out.aiff",
    "film.mp4": `${PICTURE} -c:a ac3 out.mp4`,
    "old.wma": "out.wma",
    "game.ogg": "-c:a libvorbis out.ogg",
    "message.caf": "-c:a libopus out.caf",
    "low.aac": "-ar 16000 out.aac",
  }).map(([name, rest], index) => [name, rest, 300 + 200 * index]);
  await editor.add(
    Object.fromEntries(files.map(([name, rest, hz]) => [name, tone(hz, rest)])),
  );
  await editor.saved();
  await editor.reload();
  const mix = await editor.exported("WAV");
  for (const [name, , hz] of files)
    assert(toneAt(mix, hz, 0.5) > 20 * toneAt(mix, hz + 100, 0.5), name);
});

test("of a 3.9 GB video only the sound is kept, and its chunks join without a click", async (t) => {
  const folder = mkdtempSync(join(tmpdir(), "editor-test-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "Holiday.mp4");
  const film = tone(440, `${PICTURE} -ar 48000 out.mp4`, 9);
  // A box of nothing, which takes no room on the disk.
  const filler = Buffer.from("....free");
  filler.writeUInt32BE(3900 * MEGABYTE);
  appendFileSync(path, Buffer.concat([film, filler]));
  truncateSync(path, film.length + 3900 * MEGABYTE);

  const editor = await editorFor(t, suite);
  await editor.pick(path);
  await editor.hasClips(1);
  rmSync(path);
  await editor.saved();
  await editor.reload();
  const { channels, durationMs } = await editor.exported("WAV");
  assertNear(durationMs, 9000, 25);
  // What is left of a steady tone when each sample is foretold from the last two.
  const [samples] = channels;
  const twice = 2 * Math.cos((2 * Math.PI * 440) / 44100);
  const rest = samples
    .subarray(44100, 8 * 44100)
    .map((value, i, all) =>
      i < 2 ? 0 : value - twice * all[i - 1] + all[i - 2],
    );
  assert(peakOf({ channels: [rest] }) < 0.01 * peakOf({ channels }));
});

test("the offline copy has the usual decoders, and a rare one once it is used", async (t) => {
  const editor = await editorFor(t, suite, { serviceWorkers: "allow" });
  await until(() =>
    editor.page.evaluate(() => Boolean(navigator.serviceWorker.controller)),
  );
  await editor.reload();
  const keptDecoders = () =>
    editor.page.evaluate(async () => {
      const all = await Promise.all(
        (await caches.keys()).map(async (name) =>
          (await caches.open(name)).keys(),
        ),
      );
      return all
        .flat()
        .flatMap(({ url }) => /decoders\/(.*)/.exec(url)?.[1] ?? []);
    });
  assert.deepEqual(await keptDecoders(), []);
  await editor.add({ "one.wma": tone(300, "out.wma") });
  await until(async () => /^decode-wma[^,]*$/.test(await keptDecoders()));

  await editor.saved();
  await editor.context.setOffline(true);
  await editor.reload();
  await editor.add({
    "two.wma": tone(400, "out.wma"),
    "memo.m4a": tone(500, "out.m4a"),
    "note.opus": tone(600, "out.opus"),
  });
});
