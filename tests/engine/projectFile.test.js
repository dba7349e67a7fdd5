import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import JSZip from "jszip";

import { UserError } from "../../core/errors.js";
import { exportRange } from "../../website/studio/model/exportWindow.js";
import { packOfList } from "../../website/studio/model/listedBoard.js";
import {
  dropUnusedSources,
  storedIds,
} from "../../website/studio/model/project.js";
import {
  parseProject,
  serialiseProject,
} from "../../website/studio/model/projectSchema.js";
import { readProjectFile, writeProjectFile } from "./projectBytes.js";
import { edits, entry, projectWith, runEdits, SEEDED } from "./projects.js";

const bytesOf = (id) => new TextEncoder().encode(`audio of ${id}`);
const asJson = (value) => JSON.parse(JSON.stringify(value));
const packOf = (...entries) => packOfList({ name: "Us", emoji: "💞", entries });
const PROJECT = projectWith({
  envelope: [{ time: 1, gain: 1 }],
  effects: { echo: {} },
});
const BOARD = packOf(entry(2), entry(1));
const FILE = await writeProjectFile(
  { project: PROJECT, board: BOARD },
  bytesOf,
);

async function altered(change) {
  const zip = await JSZip.loadAsync(FILE, { checkCRC32: true });
  const stored = JSON.parse(await zip.file("project.json").async("string"));
  change(stored, zip);
  if (zip.file("project.json"))
    zip.file("project.json", JSON.stringify(stored));
  return zip.generateAsync({ type: "uint8array" });
}

const refuses = (bytes, words) =>
  assert.rejects(
    readProjectFile(bytes),
    (error) =>
      error instanceof UserError &&
      words.test(`${error.message} ${error.detail}`),
  );

test("whatever edits make passes the checks of a stored project", () => {
  fc.assert(
    fc.property(edits, (steps) => {
      for (const project of runEdits(steps)) {
        assert.deepEqual(
          parseProject(asJson(serialiseProject(project))),
          asJson(project),
        );
      }
    }),
    SEEDED,
  );
});

test("a saved project opens as it was, with just the audio that it uses", async () => {
  await fc.assert(
    fc.asyncProperty(edits, async (steps) => {
      const project = runEdits(steps).at(-1);
      const opened = await readProjectFile(
        await writeProjectFile({ project, board: BOARD }, bytesOf),
      );
      assert.deepEqual(opened.board, BOARD);
      const used = dropUnusedSources(project);
      assert.deepEqual(opened.project, asJson(used));
      assert.deepEqual(
        opened.files,
        new Map(
          storedIds({ project: used, board: BOARD }).map((id) => [
            id,
            bytesOf(id),
          ]),
        ),
      );
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test("a project file holds no topic, key or members", async () => {
  const group = {
    topicId: "SECRET",
    keyB64: "SECRET",
    relay: "SECRET",
    members: [{ nickname: "SECRET" }],
  };
  const board = {
    ...BOARD,
    ...group,
    sounds: [{ ...BOARD.sounds[0], ...group }],
  };
  const text = new TextDecoder().decode(
    await writeProjectFile(
      { project: { ...PROJECT, ...group }, board },
      bytesOf,
    ),
  );
  assert.match(text, /"name":"Us"/);
  assert.doesNotMatch(text, /SECRET/);
});

test("a board sound whose audio was damaged is saved without any", async () => {
  const board = packOf({ ...entry(1), audioId: null });
  const opened = await readProjectFile(
    await writeProjectFile({ project: PROJECT, board }, bytesOf),
  );
  assert.deepEqual([...opened.files.keys()], ["voice"]);
  assert.equal(opened.board.sounds[0].audio, null);
});

test("a project unpacked and zipped again on a Mac opens the same", async () => {
  const [original, rezipped] = [await JSZip.loadAsync(FILE), new JSZip()];
  rezipped.file("__MACOSX/Mix/._project.json", "junk");
  for (const file of original.file(/./))
    rezipped.file(`Mix/${file.name}`, await file.async("uint8array"));
  const bytes = await rezipped.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
  });
  assert.deepEqual(await readProjectFile(bytes), await readProjectFile(FILE));
});

test("a bad file is refused with its cause", async () => {
  await refuses(bytesOf("text"), /another kind of file/);
  await refuses(FILE.subarray(0, FILE.length - 40), /cut short/);
  for (const [change, words] of [
    [(stored) => (stored.format = 3), /newer version/],
    [(stored) => delete stored.format, /no format/],
    [(_, zip) => zip.remove("project.json"), /no project\.json/],
    [(_, zip) => zip.remove("audio/voice"), /audio of "Voice 🎤"/],
    [(_, zip) => zip.remove("audio/sound-1.mp3"), /audio of "Sound 1"/],
    [({ project }) => (project.fades.fadeOut = 11), /fades\.fadeOut/],
    [
      ({ project }) => (project.clips[0].effects.echo.feedback = 200),
      /echo\.feedback/,
    ],
    [({ project }) => (project.clips[0].offset = 3), /outside/],
    [({ project }) => (project.clips[0].sourceId = "constructor"), /outside/],
    [({ project }) => project.clips.push(project.clips[0]), /share an ID/],
    [({ project }) => (project.board.entries[0].audioId = "../x"), /audioId/],
  ]) {
    await refuses(await altered(change), words);
  }
});

test("a damaged byte never opens as something else", async () => {
  const intact = await readProjectFile(FILE);
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(FILE.length - 1)),
      fc.integer({ min: 1, max: 255 }),
      async (at, flip) => {
        const result = await readProjectFile(
          FILE.with(at, FILE[at] ^ flip),
        ).catch((error) => error);
        if (!(result instanceof UserError)) assert.deepEqual(result, intact);
      },
    ),
    SEEDED,
  );
});

test("any value in any place is either refused clearly or usable", () => {
  const placesIn = (value, path) =>
    value && typeof value === "object"
      ? Object.keys(value).flatMap((key) => [
          [...path, key],
          ...placesIn(value[key], [...path, key]),
        ])
      : [];
  const stored = serialiseProject(PROJECT);
  for (const path of placesIn(stored, [])) {
    for (const value of [undefined, null, -1, 0, 1e308, "text", true, [], {}]) {
      const copy = asJson(stored);
      path.slice(0, -1).reduce((owner, key) => owner[key], copy)[path.at(-1)] =
        value;
      let project;
      try {
        project = parseProject(asJson(copy));
      } catch (error) {
        assert.ok(error instanceof UserError, `${path.join(".")}: ${error}`);
        continue;
      }
      const range = exportRange(project);
      assert.ok(
        range === null || range.end - range.start <= 10,
        path.join("."),
      );
    }
  }
});
