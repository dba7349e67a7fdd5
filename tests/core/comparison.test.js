import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createBoard,
  putSound,
  removeSound,
  renameBoard,
} from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import {
  compareBoards,
  describeDifferences,
  membersLacking,
  withWaitingOver,
} from "../../core/group/comparison.js";
import { createGroup } from "../../core/group/group.js";
import { applyFileMembers } from "../../core/group/members.js";
import { applyCards } from "../../core/group/roster.js";
import { CARD_BYTES, MAX_COUNTER } from "../../core/limits.js";
import { memberCard, sealCard } from "../../core/wire/messages.js";
import { randomBytes } from "../support/boards.js";
import { boardOf, by, emptyBoard, idOf, upTo, withSounds } from "./support.js";

const NAMES = ["Ben", "Cleo"];
const tagOf = (index) => `${index + 1}`.repeat(16);
const self = { deviceTag: "f".repeat(16), now: 0 };
const groupOf = (board) => ({
  ...createGroup(board, { id: idOf("group"), now: 0 }),
  needsFile: Boolean(board.needsFile),
});
const cardOf = (board, index = 0) => memberCard(groupOf(board), tagOf(index));

function withCards(ours, cards) {
  const sealed = cards.map((card) => sealCard(card, ours.keyB64, randomBytes));
  const members = cards.map(({ deviceTag }, index) => ({
    deviceTag,
    nickname: NAMES[index],
  }));
  const group = applyCards(groupOf(ours), sealed, self);
  return applyFileMembers(group, members, self);
}

function notice(ours, ...theirs) {
  const group = withCards(ours, theirs.map(cardOf));
  return describeDifferences(group, compareBoards(group))?.title;
}

const bothWays = (a, b) => [notice(a, b), notice(b, a)];
const base = boardOf(3);
const CHANGES = [
  "Ben doesn't have your latest changes",
  "Ben has changes that you don't",
];

test("each side is told who lacks which sounds", () => {
  const more = withSounds(base, ["x", "y"], by(1, 1));
  assert.deepEqual(bothWays(base, base), [undefined, undefined]);
  assert.deepEqual(bothWays(more, base), [
    "Ben doesn't have 2 of your sounds",
    "Ben has 2 sounds that you don't",
  ]);
  assert.deepEqual(bothWays(more, withSounds(base, ["z"], by(2, 1))), [
    "Ben doesn't have 2 of your sounds",
    "Ben doesn't have 1 of your sounds",
  ]);
  assert.equal(
    notice(more, base, boardOf(1)),
    "Ben and 1 other don't have some of your sounds",
  );
});

test("a rename, a new label or a deletion is a change, in the right direction", () => {
  for (const changed of [
    renameBoard(base, { name: "Home" }, by(1, 1)),
    putSound(base, { id: idOf(0), label: "New" }, by(1, 1)),
    removeSound(base, idOf(0), by(1, 1)),
  ]) {
    assert.deepEqual(bothWays(changed, base), CHANGES);
  }
});

test("when both changed, one file goes first and then the other", () => {
  const a = putSound(base, { id: idOf(0), label: "A" }, by(1, 9));
  const b = putSound(base, { id: idOf(1), label: "B" }, by(2, 1));
  assert.deepEqual(bothWays(a, b), CHANGES);
  assert.deepEqual(bothWays(mergeBoards(b, a), a), CHANGES);
});

test("someone who has only had a link needs the file, and lacks every sound", () => {
  const linked = {
    ...createBoard({ ...emptyBoard, revision: 0 }),
    needsFile: true,
  };
  const waits = (ours, theirs) =>
    withWaitingOver(withCards(ours, [cardOf(theirs)])).needsFile;
  const withOwn = withSounds(linked, ["x"], by(2, 1));
  assert.deepEqual(
    [waits(linked, base), waits(linked, linked), waits(withOwn, emptyBoard)],
    [true, true, false],
  );
  assert.equal(notice(base, linked), "Ben doesn't have 3 of your sounds");
  const group = withCards(base, [cardOf(linked), cardOf(boardOf(1), 1)]);
  const lacking = (name) => membersLacking(group, idOf(name)).length;
  assert.deepEqual([lacking(0), lacking(2)], [1, 2]);
});

test("a card of release 0.1.0 is compared by its revision, and taken to have a sound", () => {
  const { has, gone, weight, ...old } = cardOf(boardOf(5));
  const group = withCards(base, [old]);
  const { title } = describeDifferences(group, compareBoards(group));
  assert.deepEqual([title, membersLacking(group, idOf(0))], [CHANGES[1], []]);
});

test("the fullest card is as long as the emptiest", () => {
  const removed = Object.fromEntries(upTo(99).map((n) => [idOf(-n - 1), n]));
  const full = withSounds({ ...emptyBoard, removed }, upTo(48), by(1, 1e11));
  const cards = [
    memberCard(
      groupOf({ ...full, revision: MAX_COUNTER }),
      tagOf(0),
      MAX_COUNTER,
    ),
    cardOf(emptyBoard),
  ];
  for (const card of cards) {
    const { cipherB64 } = sealCard(card, full.keyB64, randomBytes);
    assert.equal(Buffer.from(cipherB64, "base64").length, CARD_BYTES + 16);
  }
});

test("the fresher nickname wins, whoever passes it on", () => {
  const named = (group, nickname, at) =>
    applyFileMembers(
      group,
      [{ deviceTag: tagOf(1) }, { deviceTag: tagOf(0), nickname, named: at }],
      self,
    );
  const nameIn = (group) =>
    group.members.find(({ deviceTag }) => deviceTag === tagOf(0)).nickname;
  const second = named(named(groupOf(base), "Ben", 1), "Benny", 2);
  assert.deepEqual(
    [second, named(second, "Ben", 1), named(second, null, 3)].map(nameIn),
    ["Benny", "Benny", null],
  );
});

test("nobody is told to fetch what they have deleted, or have waiting off the board", () => {
  const thinned = upTo(20).reduce(
    (board, n) => removeSound(board, idOf(n), by(1, n)),
    boardOf(28),
  );
  assert.equal(notice(thinned, boardOf(28)), CHANGES[0]);
  const [a, b] = ["a", "b"].map((name, n) =>
    withSounds(boardOf(47), [name], by(1, n + 1)),
  );
  assert.equal(
    notice(mergeBoards(a, b), b),
    "Ben doesn't have 1 of your sounds",
  );
});
