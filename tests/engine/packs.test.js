import assert from "node:assert/strict";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { isPack, readGroupFile } from "../../core/file/groupFile.js";
import { buildSounds } from "../../website/sounds/build.node.js";
import { hz } from "../../website/sounds/instruments/kit.js";
import { harp } from "../../website/sounds/instruments/strings.js";
import demo from "../../website/sounds/packs/demo.js";
import { renderPack } from "../../website/sounds/renderPack.node.js";
import { inspect } from "./ffmpeg.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  levelAt,
  part,
  peak,
  RATE,
  rms,
} from "./signals.js";

const dist = await mkdtemp(path.join(tmpdir(), "packs-test-"));
after(() => rm(dist, { recursive: true }));
await buildSounds(dist);
const built = (file) => readFile(path.join(dist, "packs", file));
const index = JSON.parse(await built("index.json"));
const demoFile = await readFile(
  new URL("../../src/assets/demo.bingbong", import.meta.url),
);

async function open(bytes) {
  const { board, audio } = await readGroupFile(bytes);
  const sounds = await Promise.all(
    board.sounds.map(async (sound) => ({
      ...sound,
      bytes: audio.get(sound.audio),
      ...(await inspect(audio.get(sound.audio))),
    })),
  );
  return { board, sounds };
}

const packs = [];
for (const { file } of index) packs.push(await open(await built(file)));
const demoPack = await open(demoFile);
const everySound = [...packs, demoPack].flatMap((pack) => pack.sounds);

test("there are four packs of twelve or more, with no topic of their own", () => {
  assert.deepEqual(
    index.map(({ slug }) => slug),
    ["funny", "relationship", "family", "group-chats"],
  );
  for (const { board } of packs)
    assert.ok(isPack(board) && board.sounds.length >= 12, board.name);
});

test("the index lists each pack's very sounds, with credits", async () => {
  for (const [number, { sounds }] of index.entries()) {
    assert.equal(sounds.length, packs[number].sounds.length);
    for (const [place, { file, credit, ...listed }] of sounds.entries()) {
      const { label, emoji, colour, durationMs, bytes } =
        packs[number].sounds[place];
      assert.deepEqual(listed, { label, emoji, colour, durationMs });
      assert.ok((await built(file)).equals(bytes), file);
      assert.match(credit, /^Synthesised|CC0\)$/);
    }
  }
});

test("no two sounds share an ID, a label or their audio", () => {
  for (const field of ["id", "label", "audio"]) {
    assert.equal(
      new Set(everySound.map((sound) => sound[field])).size,
      everySound.length,
      field,
    );
  }
});

test("all sounds are within 3 LU of each other, and none clips", () => {
  const loudest = Math.max(...everySound.map((sound) => sound.loudness));
  assertNear(loudest, -16, 0.5);
  for (const { label, loudness, truePeak } of everySound) {
    assertNear(loudness, loudest, 3, `loudness of ${label}`);
    assertBelow(truePeak, -0.85, `true peak of ${label}`);
  }
});

test("every sound starts at once and ends softly, with no offset", () => {
  for (const { label, samples, seconds } of everySound) {
    assertBelow(
      samples.findIndex((x) => Math.abs(x) > 0.01) / RATE,
      0.025,
      `silence before ${label}`,
    );
    assertBelow(peak(samples.subarray(-40)), 0.005, `end of ${label}`);
    assertNear(
      samples.reduce((sum, x) => sum + x) / samples.length,
      0,
      0.002,
      `offset of ${label}`,
    );
    assertBelow(seconds, 7, `length of ${label}`);
  }
});

test("every sound carries on a phone's speaker, which has no bass", () => {
  for (const { label, samples } of everySound) {
    const rest = samples.slice();
    for (let pass = 0; pass < 2; pass++) {
      let bass = 0;
      rest.forEach(
        (x, i) =>
          (rest[i] -= bass += (x - bass) * ((2 * Math.PI * 250) / RATE)),
      );
    }
    assertBelow(decibels(rms(samples) / rms(rest)), 13, `loss of ${label}`);
  }
});

test("tunes play their notes", () => {
  const strongest = (samples, notes) =>
    notes.reduce((a, b) =>
      levelAt(samples, hz(a)) > levelAt(samples, hz(b)) ? a : b,
    );
  const notesOf = (label, times, notes) => {
    const { samples } = everySound.find((sound) => sound.label === label);
    return times.map((at) =>
      strongest(part(samples, at + 0.1, at + 0.4), notes),
    );
  };
  const falling = ["D4", "C#4", "C4", "B3"];
  assert.deepEqual(notesOf("Sad trombone", [0, 0.5, 1, 1.5], falling), falling);
  assert.deepEqual(notesOf("Doorbell", [0, 0.55], ["C5", "D5", "E5"]), [
    "E5",
    "C5",
  ]);
  const string = part(harp(hz("A6")), 0, 0.3);
  assert.ok(
    levelAt(string, 1760) >
      Math.max(levelAt(string, 1756), levelAt(string, 1764)),
  );
});

test("the bundled demo group is what its recipes make", async () => {
  const { file } = await renderPack(demo);
  assert.deepEqual((await renderPack(demo)).file, file);
  assert.deepEqual(
    [demoPack.board.name, isPack(demoPack.board), demoPack.sounds.length],
    ["Demo group", true, 6],
  );
  // By sound, since the last bit of a sine differs between versions of Node.
  (await open(file)).sounds.forEach(
    ({ label, emoji, colour, samples }, place) => {
      const bundled = demoPack.sounds[place];
      assert.deepEqual(
        [label, emoji, colour],
        [bundled.label, bundled.emoji, bundled.colour],
      );
      assertBelow(
        difference(samples, bundled.samples),
        0.05,
        `change in ${label}`,
      );
    },
  );
});
