/**
 * release.test.js
 * A project file that 0.1.0 saved opens whole, and sounds as it did.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { createRenderer } from "../../website/studio/engine/renderer.js";
import { exportRange } from "../../website/studio/model/exportWindow.js";
import { decode } from "../support/ffmpeg.js";
import {
  assertSameSound,
  fixtureBytes,
  fixtureJson,
  sha256,
} from "../support/release.js";
import { readProjectFile, writeProjectFile } from "./projectBytes.js";

const SAMPLE_RATE = 44100;
const { clips, buttons, rendered } = fixtureJson("project.json");

async function assertWhole({ project, board, files }) {
  assert.deepEqual(
    project.clips.map(({ name }) => name),
    clips,
  );
  assert.deepEqual(
    board.sounds.map(({ label, emoji, colour, audio }) => {
      return { label, emoji, colour, audio: sha256(files.get(audio)) };
    }),
    buttons,
  );
  const renderer = createRenderer({
    readSource: async ({ id }, from, frames) =>
      decode(files.get(id), SAMPLE_RATE).channels.map((samples) =>
        samples.subarray(from, from + frames),
      ),
  });
  const { channels } = await renderer.render(project, exportRange(project));
  assertSameSound(channels, rendered);
}

test("a 0.1.0 project file has its clips, buttons and sound, also once saved again", async () => {
  const opened = await readProjectFile(fixtureBytes("project.bingmix"));
  await assertWhole(opened);
  const saved = await writeProjectFile(opened, (id) => opened.files.get(id));
  await assertWhole(await readProjectFile(saved));
});
