import assert from "node:assert/strict";
import { test } from "node:test";

import {
  boardDigest,
  createBoard,
  insertSound,
  moveSound,
  putSound,
  removeSound,
  renameBoard,
  visibleSounds,
  waitingSounds,
} from "../../core/board/board.js";
import { addCopies, bringBack, copyBoard } from "../../core/board/copies.js";
import {
  mergeBoards,
  mergeFirstFile,
  previewMerge,
} from "../../core/board/merge.js";
import {
  noteLosses,
  restoreEntry,
  saveEdit,
} from "../../core/board/recentlyDeleted.js";
import { readGroupFile, writeGroupFile } from "../../core/file/groupFile.js";
import { writeManifest } from "../../core/file/manifest.js";
import { newTopic } from "../../core/identity.js";
import * as limits from "../../core/limits.js";
import { randomBytes } from "../support/boards.js";
import {
  boardOf,
  by,
  emptyBoard,
  fromManifest,
  idOf,
  labels,
  sound,
  START,
  upTo,
  viaFile,
  withSounds,
} from "./support.js";

const [A, B] = [1, 2];
const change = (board, name, fields, edit) =>
  putSound(board, { id: idOf(name), durationMs: 300, ...fields }, edit);

/** Each imports the other's file. Gives the board that both then have. */
function swap(a, b) {
  const ends = [mergeBoards(a, viaFile(b)), mergeBoards(b, viaFile(a))];
  assert.deepEqual(writeManifest(ends[0]), writeManifest(ends[1]));
  return ends[0];
}

const PACK = ["p", "q", "r"].map((name) => sound(name));

for (const fields of [
  { audio: "trimmed.mp3", durationMs: 300 },
  { colour: "#006000" },
  { emoji: "🎲" },
]) {
  test(`a new label and a friend's new ${Object.keys(fields)[0]} both stand`, () => {
    for (const seconds of [1, 2, 3]) {
      const a = change(boardOf(2), 0, fields, by(A, seconds));
      const b = change(boardOf(2), 0, { label: "Supper" }, by(B, 2));
      const { place, stamps, ...merged } = swap(a, b).sounds[0];
      assert.deepEqual(merged, sound(0, { label: "Supper", ...fields }));
    }
  });
}

test("the later take wins however much else was edited, and the other can be restored", () => {
  let a = renameBoard(boardOf(2), { name: "Home" }, by(A, 1));
  a = change(a, 0, { audio: "z-by-a.mp3" }, by(A, 2));
  const b = change(boardOf(2), 0, { audio: "by-b.mp3" }, by(B, 60));
  const merged = swap(a, b);
  assert.deepEqual([merged.name, merged.sounds[0].audio], ["Home", "by-b.mp3"]);
  assert.deepEqual(labels(previewMerge(a, b).rerecorded), ["S0"]);
  assert.deepEqual(previewMerge(b, a).rerecorded, []);

  const lost = noteLosses([], a, merged, START);
  const restored = restoreEntry(merged, lost, lost[0].key, by(A, 30));
  assert.equal(swap(restored, b).sounds[0].audio, "z-by-a.mp3");
  assert.deepEqual(
    noteLosses(lost, merged, restored, START).map(({ sound }) => sound.audio),
    ["by-b.mp3"],
  );
});

test("a move and a friend's additions both stand, whichever came first", () => {
  for (const seconds of [1, 9]) {
    const b = withSounds(boardOf(3), ["x", "y"], by(B, 5));
    const move = (name, to) =>
      labels(
        swap(moveSound(boardOf(3), idOf(name), to, by(A, seconds)), b).sounds,
      );
    assert.deepEqual(move(2, 0), ["S2", "S0", "S1", "Sx", "Sy"]);
    assert.deepEqual(move(0, 2), ["S1", "S2", "S0", "Sx", "Sy"]);
  }
});

test("two people's moves both stand, and a sound still fits between them", () => {
  const a = moveSound(boardOf(5), idOf(3), 1, by(A, 1));
  const b = moveSound(boardOf(5), idOf(4), 1, by(B, 1));
  const merged = swap(a, b);
  const [, first, second] = labels(merged.sounds);
  assert.deepEqual([first, second].sort(), ["S3", "S4"]);
  const moved = viaFile(moveSound(merged, idOf(2), 2, by(A, 2)));
  assert.deepEqual(labels(moved.sounds), ["S0", first, "S2", second, "S1"]);
});

test("sounds added at once keep the order in which they were added", () => {
  const a = withSounds(boardOf(1), ["c", "a", "b"], by(A, 1));
  const b = withSounds(boardOf(1), ["z", "x", "y"], by(B, 2));
  assert.equal(labels(swap(a, b).sounds).join(), "S0,Sc,Sa,Sb,Sz,Sx,Sy");
});

test("a pack added while waiting on a link comes after the owner's sounds", () => {
  const owner = moveSound(boardOf(3), idOf(2), 0, by(A, 1));
  const linked = createBoard({ ...emptyBoard, revision: 0 });
  const merged = swap(owner, addCopies(linked, PACK, by(B, 2)));
  assert.equal(labels(merged.sounds).join(), "S2,S0,S1,Sp,Sq,Sr");
  const slow = addCopies(linked, PACK, by(B, -3600));
  const joined = swap(owner, mergeFirstFile(slow, owner, by(B, -3599)));
  assert.deepEqual(labels(joined.sounds), labels(merged.sounds));
});

test("the same pack added by both is there once, with the edits made meanwhile", () => {
  let a = addCopies(boardOf(1), PACK, by(A, 1));
  a = putSound(a, { id: a.sounds[1].id, label: "Mine" }, by(A, 2));
  a = moveSound(a, a.sounds[3].id, 0, by(A, 3));
  const b = addCopies(boardOf(1), PACK, by(B, 60));
  assert.equal(labels(swap(a, b).sounds).join(), "Sr,S0,Mine,Sq");
  const followed = withSounds(a, ["own"], by(A, 4));
  assert.deepEqual(labels(swap(followed, b).sounds), labels(followed.sounds));

  const fromPack = copyBoard(
    { ...emptyBoard, sounds: PACK },
    emptyBoard,
    by(A, 1),
  );
  const linked = addCopies(emptyBoard, PACK, by(B, 2));
  assert.equal(labels(swap(fromPack, linked).sounds).join(), "Sp,Sq,Sr");
});

test("a deleted pack sound can be added again, and a present one twice", () => {
  const first = addCopies(emptyBoard, PACK, by(A, 1));
  const deleted = removeSound(first, first.sounds[0].id, by(A, 2));
  const again = addCopies(deleted, PACK.slice(0, 2), by(A, 3));
  assert.equal(labels(swap(again, first).sounds).join(), "Sq,Sr,Sp,Sq");
});

test("a removal beats any edit, and the preview names each kind of change", () => {
  let a = renameBoard(boardOf(3), { name: "Home", emoji: "🏠" }, by(A, 5));
  a = removeSound(a, idOf(0), by(A, 5));
  let b = renameBoard(boardOf(3), { name: "Family", emoji: "🎲" }, by(B, 9));
  for (const name of [0, 1]) b = change(b, name, { label: "Edited" }, by(B, 9));
  const merged = swap(a, b);
  assert.deepEqual(
    [merged.name, merged.emoji, labels(merged.sounds), merged.revision],
    ["Home", "🎲", ["Edited", "S2"], b.revision],
  );
  const { added, changed, removed, renamed, reordered } = previewMerge(
    boardOf(3),
    withSounds(merged, [9], by(A, 10)),
  );
  assert.deepEqual(
    [...[added, changed, removed].map(labels), renamed, reordered],
    [["S9"], ["Edited"], ["S0"], true, false],
  );
});

test("an earlier file offers a deleted sound, which comes back once and in its place", () => {
  const earlier = viaFile(boardOf(3));
  const deleted = removeSound(boardOf(3), idOf(1), by(A, 1));
  const { deletedSince } = previewMerge(deleted, earlier);
  assert.deepEqual(labels(deletedSince), ["S1"]);
  const [a, b] = [A, B].map((who) =>
    bringBack(deleted, deletedSince, by(who, 2)),
  );
  assert.equal(labels(swap(a, b).sounds).join(), "S0,S1,S2");
  assert.deepEqual(previewMerge(a, earlier).deletedSince, []);
});

test("an earlier take goes back on its button, also after that was deleted and restored", () => {
  let [board, bin] = [boardOf(2), []];
  for (const edit of [
    () => change(board, 0, { audio: "short.mp3" }, by(A, 1)),
    () => removeSound(board, idOf(0), by(A, 2)),
    () => restoreEntry(board, bin, bin[0].key, by(A, 3)),
    () => restoreEntry(board, bin, bin[0].key, by(A, 4)),
  ]) {
    const next = edit();
    [board, bin] = [next, noteLosses(bin, board, next, START)];
  }
  const audioOf = (sounds) => sounds.map(({ audio }) => audio);
  assert.deepEqual(audioOf(board.sounds), ["0.mp3", "1.mp3"]);
  assert.deepEqual(audioOf(bin.map(({ sound }) => sound)), ["short.mp3"]);
});

test("saving a sound that a friend deleted meanwhile brings it back with the edit", () => {
  const deleted = removeSound(boardOf(2), idOf(0), by(A, 1));
  const bin = noteLosses([], boardOf(2), deleted, START);
  const take = { id: idOf(0), audio: "take.mp3", durationMs: 300 };
  const { sounds } = swap(deleted, saveEdit(deleted, bin, take, by(B, 2)));
  assert.deepEqual(
    [labels(sounds), sounds[0].audio],
    [["S0", "S1"], "take.mp3"],
  );
});

test("Recently deleted keeps audio for 30 days, and the newest 480 sounds", () => {
  const board = boardOf(2);
  const lost = noteLosses([], board, removeSound(board, idOf(0), by(A, 1)), 0);
  const after = (ms) => noteLosses(lost, emptyBoard, emptyBoard, ms).length;
  assert.deepEqual([after(30 * 864e5 - 1), after(30 * 864e5)], [1, 0]);

  const many = { sounds: upTo(480).map((name) => sound(`m${name}`)) };
  const full = noteLosses(lost, many, emptyBoard, 1);
  assert.deepEqual([full.length, full.at(-1).sound.label], [480, "Sm479"]);
});

test("a slow clock still beats what its device has seen", () => {
  const a = change(boardOf(1), 0, { label: "Zebra" }, by(A, 1e8));
  const b = change(viaFile(a), 0, { label: "Ant" }, by(B, -1e8));
  assert.deepEqual(labels(swap(a, b).sounds), ["Ant"]);
});

test("good audio stands in for damaged audio, until the real audio comes", () => {
  const newer = change(
    boardOf(1),
    0,
    { label: "New", audio: "!.mp3" },
    by(A, 1),
  );
  const patched = mergeBoards(boardOf(1), viaFile(newer, idOf(0)));
  assert.deepEqual(
    [patched.sounds[0].label, patched.sounds[0].audio],
    ["New", "0.mp3"],
  );
  assert.equal(mergeBoards(viaFile(patched), newer).sounds[0].audio, "!.mp3");
});

test("a file with only the spec's fields updates a group just when its revision is higher", () => {
  const ours = change(boardOf(3), 0, { label: "Ours" }, by(A, 1));
  const { format, topicId, keyB64 } = writeManifest(ours);
  const sounds = [sound(2), sound(0, { label: "Theirs" }), sound(1), sound(3)];
  const mergeAt = (revision) =>
    mergeBoards(
      ours,
      fromManifest({
        ...{ format, topicId, keyB64, revision, name: "Ours", emoji: "🎲" },
        sounds: sounds.map(({ audio, ...one }) => ({ ...one, file: audio })),
      }),
    );
  const updated = mergeAt(ours.revision + 1);
  assert.deepEqual(
    [updated.emoji, labels(updated.sounds)],
    ["🎲", labels(sounds)],
  );
  assert.equal(boardDigest(swap(updated, ours)), boardDigest(updated));
  assert(labels(mergeAt(ours.revision).sounds).includes("Ours"));
});

/** What a reader that knows only revisions passes on, after `edit(manifest, revision)`. */
function throughRevisions(board, edit) {
  const manifest = JSON.parse(JSON.stringify(writeManifest(board)));
  for (const item of [manifest, ...manifest.sounds]) delete item.stamps;
  edit?.(manifest, ++manifest.revision);
  return fromManifest(manifest);
}

test("a member who has only revisions loses no edit, and undoes none by passing a file on", () => {
  const theirs = throughRevisions(boardOf(3), (manifest, revision) => {
    Object.assign(manifest.sounds[0], { label: "Theirs", revision });
    manifest.sounds.push({ ...sound("new"), file: "new.mp3", revision });
    manifest.orderRevision = revision;
  });
  let ours = withSounds(boardOf(3), ["x", "y"], by(A, 1));
  ours = moveSound(ours, idOf(2), 0, by(A, 2));
  assert.equal(
    labels(mergeBoards(ours, theirs).sounds).join(),
    "S2,Theirs,S1,Sx,Sy,Snew",
  );

  const third = change(
    boardOf(3),
    1,
    { label: "Third", audio: "t.mp3" },
    by(B, 1),
  );
  const { sounds } = mergeBoards(third, throughRevisions(ours));
  assert.equal(labels(sounds).join(), "S2,S0,Third,Sx,Sy");
  assert.equal(sounds[2].audio, "t.mp3");
});

test("a manifest edited by hand to a higher revision updates the group", () => {
  const ours = change(boardOf(1), 0, { label: "Middle" }, by(A, 1));
  for (const label of ["Apple", "Zebra"]) {
    const manifest = writeManifest(ours);
    Object.assign(manifest, { name: label, revision: ours.revision + 1 });
    manifest.sounds[0].label = label;
    const merged = swap(mergeBoards(ours, fromManifest(manifest)), ours);
    assert.deepEqual([merged.name, ...labels(merged.sounds)], [label, label]);
  }
});

test("past 48, the last sounds wait, travel in files, and return when there is room", () => {
  assert.throws(() => withSounds(boardOf(48), [99], by(A, 1)), /at most 48/);
  const merged = swap(
    withSounds(boardOf(47), [98], by(A, 1)),
    withSounds(boardOf(47), [99], by(B, 2)),
  );
  assert.deepEqual(labels(waitingSounds(viaFile(merged))), ["S99"]);
  const freed = removeSound(merged, idOf(0), by(A, 3));
  assert.equal(visibleSounds(freed).at(-1).label, "S99");
});

const crowded = (fields) =>
  upTo(480).reduce(
    (board, name) => insertSound(board, sound(name, fields), by(A, 0)),
    emptyBoard,
  );

async function assertShareable(board) {
  const file = await writeGroupFile({ board, audio: new Map() });
  const read = (await readGroupFile(file)).board;
  assert.deepEqual(labels(read.sounds), labels(board.sounds));
  assert.deepEqual(read.removed, board.removed);
}

test("a 481st sound is deleted, and is restorable where it was", async () => {
  const one = withSounds(emptyBoard, ["last"], by(B, 9));
  const merged = swap(crowded(), one);
  assert.equal(merged.sounds.length, 480);
  await assertShareable(merged);
  assert.deepEqual(labels(previewMerge(crowded(), one).overflowing), ["Slast"]);
  assert.equal(noteLosses([], one, merged, START)[0].sound.label, "Slast");
});

test("6,500 removals can be shared, and a private copy has none", async () => {
  const removed = Object.fromEntries(upTo(6500).map((n) => [idOf(-n - 1), n]));
  const board = swap(boardOf(2), { ...emptyBoard, removed });
  assert.equal(Object.keys(board.removed).length, 6500);
  await assertShareable(board);
  const copy = copyBoard(board, newTopic(randomBytes), by(A, 1));
  assert.deepEqual([labels(copy.sounds), copy.removed], [["S0", "S1"], {}]);
});

test("a board at every limit at once can still be edited and shared", async () => {
  // A lone surrogate is the longest thing in JSON.
  const longest = `\ud800${"\u20d0".repeat(15)}`;
  const label = longest.repeat(24);
  const { MAX_COUNTER, MAX_REMOVALS, MAX_PLACE_DIGITS } = limits;
  const full = crowded({ label, emoji: longest });
  const stamp = [MAX_COUNTER, by(A, 0).author, MAX_COUNTER];
  const board = {
    ...full,
    revision: MAX_COUNTER,
    removed: Object.fromEntries(
      upTo(MAX_REMOVALS).map((n) => [idOf(-n - 1), MAX_COUNTER - 1]),
    ),
    members: upTo(256).map(() => ({ deviceTag: stamp[1], nickname: label })),
    sounds: full.sounds.map((one) => ({
      ...one,
      place: one.place.padEnd(MAX_PLACE_DIGITS, "f"),
      stamps: { ...one.stamps, label: stamp },
    })),
  };
  const edited = removeSound(board, idOf(0), by(A, 1));
  assert(idOf(0) in edited.removed);
  assert.equal(Object.keys(edited.removed).length, MAX_REMOVALS);
  await assertShareable(moveSound(edited, idOf(5), 1, by(A, 2)));
});

test("any number of moves into one gap gives the order that was asked for", () => {
  let board = boardOf(4);
  for (let move = 0; move < 1500; move++) {
    const [first, second, third, last] = labels(board.sounds);
    board = viaFile(moveSound(board, board.sounds[2].id, 1, by(A, move)));
    assert.deepEqual(labels(board.sounds), [first, third, second, last]);
  }
});
