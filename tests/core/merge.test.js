import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  boardDigest,
  createBoard,
  moveSound,
  putSound,
  removeSound,
  renameBoard,
  roomLeft,
  visibleSounds,
  waitingSounds,
} from "../../core/board/board.js";
import { describeChanges, mergeBoards } from "../../core/board/merge.js";
import { readManifest, writeManifest } from "../../core/file/manifest.js";
import { newTopic } from "../../core/identity.js";
import { randomBytes } from "../support/boards.js";

const idOf = (n) =>
  `${((n * 2654435761) >>> 0).toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;
const sound = (n, fields) => ({
  id: idOf(n),
  label: `S${n}`,
  emoji: "🔔",
  colour: "#E12504",
  durationMs: 500,
  audio: `${n}.mp3`,
  ...fields,
});
const empty = createBoard({
  name: "Family",
  emoji: "🏠",
  ...newTopic(randomBytes),
});
const boardOf = (count) =>
  Array.from({ length: count }, (_, n) => sound(n)).reduce(putSound, empty);
const labels = (sounds) => sounds.map(({ label }) => label);

/** The board as a friend gets it through a manifest, perhaps with one sound's audio lost. */
function viaFile(board, damagedId) {
  const read = readManifest(JSON.parse(JSON.stringify(writeManifest(board))));
  const sounds = read.sounds.map(({ file, ...fields }) => ({
    ...fields,
    audio: file === "missing.mp3" || fields.id === damagedId ? null : file,
  }));
  return { ...read, sounds };
}

test("additions made at the same revision all survive", () => {
  const [a, b] = [
    putSound(boardOf(2), sound(10)),
    putSound(boardOf(2), sound(11)),
  ];
  assert.deepEqual(labels(mergeBoards(a, b).sounds).sort(), [
    "S0",
    "S1",
    "S10",
    "S11",
  ]);
  assert.equal(boardDigest(mergeBoards(a, b)), boardDigest(mergeBoards(b, a)));
});

test("each part takes its own newest change, and a removal beats any edit", () => {
  const a = removeSound(
    renameBoard(boardOf(3), { name: "Home", emoji: "🏠" }),
    idOf(0),
  );
  let b = renameBoard(boardOf(3), { name: "Family", emoji: "🎲" });
  for (const n of [0, 0, 1]) b = putSound(b, sound(n, { label: "Edited" }));
  const merged = mergeBoards(a, b);
  assert.deepEqual(
    [merged.name, merged.emoji, labels(merged.sounds)],
    ["Home", "🎲", ["Edited", "S2"]],
  );
  assert.equal(merged.revision, b.revision);
  const { added, changed, removed, renamed, reordered } = describeChanges(
    boardOf(3),
    putSound(merged, sound(9)),
  );
  assert.deepEqual([added, changed, removed].map(labels), [
    ["S9"],
    ["Edited"],
    ["S0"],
  ]);
  assert.deepEqual([renamed, reordered], [true, false]);
});

test("a tie never pairs one friend's label with another's audio", () => {
  const dog = putSound(
    boardOf(1),
    sound(0, { label: "Dog", audio: "a-bark.mp3" }),
  );
  const cat = putSound(
    boardOf(1),
    sound(0, { label: "Cat", audio: "z-meow.mp3" }),
  );
  const [{ label, audio }] = mergeBoards(cat, dog).sounds;
  assert.deepEqual([label, audio], ["Dog", "a-bark.mp3"]);
});

test("a friend's later rename keeps a new recording, and a replaced one is named", () => {
  const recorded = putSound(boardOf(2), sound(0, { audio: "!new.mp3" }));
  const renamed = ["Tea", "Supper"].reduce(
    (board, label) => putSound(board, sound(0, { label })),
    boardOf(2),
  );
  const merged = mergeBoards(recorded, viaFile(renamed));
  assert.deepEqual(
    [merged.sounds[0].label, merged.sounds[0].audio],
    ["Supper", "!new.mp3"],
  );
  assert.deepEqual(labels(describeChanges(recorded, merged).rerecorded), []);
  assert.deepEqual(labels(describeChanges(renamed, merged).rerecorded), [
    "Supper",
  ]);
});

test("good audio stands in for damaged audio, until the real audio comes", () => {
  const newer = putSound(
    boardOf(1),
    sound(0, { label: "New", audio: "!new.mp3" }),
  );
  const patched = mergeBoards(boardOf(1), viaFile(newer, idOf(0)));
  assert.deepEqual(
    [patched.sounds[0].label, patched.sounds[0].audio],
    ["New", "0.mp3"],
  );
  assert.equal(
    mergeBoards(viaFile(patched), newer).sounds[0].audio,
    "!new.mp3",
  );
});

test("past 48, the last sounds wait, travel in files, and return when there is room", () => {
  assert.throws(() => putSound(boardOf(48), sound(99)), /at most 48/);
  const merged = viaFile(
    mergeBoards(
      putSound(boardOf(47), sound(98)),
      putSound(boardOf(47), sound(99)),
    ),
  );
  assert.equal(visibleSounds(merged).length, 48);
  const [waiting] = waitingSounds(merged);
  assert.equal(visibleSounds(removeSound(merged, idOf(0))).at(-1), waiting);
});

const step = fc.record({
  kind: fc.constantFrom(
    "add",
    "add",
    "edit",
    "record",
    "remove",
    "move",
    "rename",
    "swap",
    "swap",
    "damagedSwap",
  ),
  device: fc.nat(3),
  a: fc.nat(60),
  b: fc.nat(3),
});

/** Runs random steps on four devices, noting each sound added and removed. */
function play(start, steps) {
  const boards = Array(4).fill(boardOf(start));
  const alive = new Set(boards[0].sounds.map(({ id }) => id));
  steps.forEach(({ kind, device, a, b }, index) => {
    const board = boards[device];
    const picked = board.sounds[a % board.sounds.length];
    const actions = {
      add: () =>
        roomLeft(board) > 0 &&
        alive.add(idOf(100 + index)) &&
        putSound(board, sound(100 + index)),
      edit: () => picked && putSound(board, { ...picked, label: `L${b}` }),
      record: () =>
        picked && putSound(board, { ...picked, audio: `take${b}.mp3` }),
      remove: () =>
        picked && (alive.delete(picked.id), removeSound(board, picked.id)),
      move: () => picked && moveSound(board, picked.id, b),
      rename: () =>
        renameBoard(board, { name: `N${a % 3}`, emoji: ["🏠", "🎲"][b % 2] }),
      swap: () => mergeBoards(board, viaFile(boards[b])),
      damagedSwap: () =>
        mergeBoards(
          board,
          viaFile(boards[b], boards[b].sounds[a % boards[b].sounds.length]?.id),
        ),
    };
    boards[device] = actions[kind]() || board;
  });
  return { boards, alive };
}

test("devices that edit at random and swap files in any order agree, and lose nothing", () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
  fc.assert(
    fc.property(
      fc.constantFrom(0, 2, 46),
      fc.array(step, { maxLength: 60, size: "max" }),
      fc.tuple(order, order, order, order),
      (start, steps, orders) => {
        const { boards, alive } = play(start, steps);
        const files = boards.map((board) => viaFile(board));
        const ends = boards.map((board, device) =>
          orders[device].reduce(
            (mine, from) => mergeBoards(mine, files[from]),
            board,
          ),
        );
        for (const end of ends) {
          assert.deepEqual(writeManifest(end), writeManifest(ends[0]));
          assert.deepEqual(new Set(end.sounds.map(({ id }) => id)), alive);
          assert(end.sounds.every(({ audio }) => audio));
        }
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});
