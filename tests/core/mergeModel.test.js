import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  findSound,
  moveSound,
  putSound,
  removeSound,
  renameBoard,
  roomLeft,
} from "../../core/board/board.js";
import { addCopies } from "../../core/board/copies.js";
import { mergeBoards } from "../../core/board/merge.js";
import { noteLosses, restoreEntry } from "../../core/board/recentlyDeleted.js";
import { writeManifest } from "../../core/file/manifest.js";
import { boardOf, by, sound, START, upTo, viaFile } from "./support.js";

const YEAR = 365 * 24 * 3600;
const DEVICES = upTo(4);

/**
 * Devices that edit and swap, beside a record of what was done that knows
 * nothing of stamps: each edit, and which others its device had heard of.
 */
class World {
  edits = [];
  deleted = new Set();
  seconds = 0;

  constructor(size, skews) {
    const board = boardOf(size);
    this.everAdded = new Set(board.sounds.map(({ id }) => id));
    this.devices = skews.map((skew, number) => ({
      ...{ number, skew, board, bin: [] },
      heard: new Set(),
      held: new Set(board.sounds.map(({ audio }) => audio)),
    }));
  }

  /** As the app stores any change. */
  store(device, board) {
    device.bin = noteLosses(device.bin, device.board, board, START);
    device.board = board;
    for (const { id, audio } of board.sounds) {
      this.everAdded.add(id);
      if (audio) device.held.add(audio);
    }
  }

  edit(device, id, part, change) {
    const itemOf = (board) => (id ? findSound(board, id) : board);
    const board = change(device.board, this.by(device));
    if (itemOf(board)[part] === itemOf(device.board)[part]) return;
    const edit = { id, part, value: itemOf(board)[part], device };
    this.edits.push(Object.assign(edit, { after: new Set(device.heard) }));
    device.heard.add(edit);
    this.store(device, board);
  }

  by = ({ number, skew }) => by(number, this.seconds + skew);

  merge(device, from, damagedId) {
    this.store(
      device,
      mergeBoards(device.board, viaFile(from.board, damagedId)),
    );
    for (const edit of from.heard) {
      if (edit.id !== damagedId || edit.part !== "audio")
        device.heard.add(edit);
    }
  }

  step({ kind, number, a, b }) {
    this.seconds += 1;
    const device = this.devices[number];
    const { board, bin } = device;
    const id = board.sounds[a % board.sounds.length]?.id;
    const fresh = `n${this.seconds}`;
    const add = (adding) =>
      roomLeft(board) > 0 && this.store(device, adding(this.by(device)));
    const change = (part, value) =>
      id &&
      this.edit(device, id, part, (old, edit) =>
        putSound(old, { id, durationMs: 1, [part]: value }, edit),
      );
    const restore = (entry) => (edit) =>
      restoreEntry(board, bin, entry.key, edit);
    const actions = {
      add: () => add((edit) => putSound(board, sound(fresh), edit)),
      pack: () => add((edit) => addCopies(board, [sound(`p${b}`)], edit)),
      label: () => change("label", fresh),
      emoji: () => change("emoji", ["🎲", "🏠", "🍝", "🔔"][b]),
      colour: () => change("colour", `#00000${b}`),
      record: () => change("audio", `${fresh}.mp3`),
      move: () =>
        id &&
        this.edit(device, id, "place", (old, edit) =>
          moveSound(old, id, b, edit),
        ),
      rename: () =>
        this.edit(device, null, "name", (old, edit) =>
          renameBoard(old, { name: fresh }, edit),
        ),
      remove: () =>
        id &&
        this.deleted.add(id) &&
        this.store(device, removeSound(board, id, this.by(device))),
      restore: () => {
        const entry = bin[a % bin.length];
        if (!entry) return;
        if (!findSound(board, entry.sound.id)) return add(restore(entry));
        this.edit(device, entry.sound.id, "audio", (old, edit) =>
          restore(entry)(edit),
        );
      },
      swap: () => this.merge(device, this.devices[b]),
      damagedSwap: () => this.merge(device, this.devices[b], id),
    };
    actions[kind]();
  }

  /** Each takes the others' files as they are now, in an order of its own. */
  finish(orders) {
    const sources = this.devices.map((device) => ({ ...device }));
    for (const device of this.devices) {
      for (const from of orders[device.number])
        this.merge(device, sources[from]);
    }
    return this.devices[0].board;
  }

  /** For each part that was edited, its edits in the order of real time. */
  editsByPart() {
    const parts = new Map();
    for (const edit of this.edits.filter(({ id }) => !this.deleted.has(id))) {
      const key = `${edit.id} ${edit.part}`;
      parts.set(key, [...(parts.get(key) ?? []), edit]);
    }
    return [...parts.values()];
  }
}

const KINDS =
  "add pack label emoji colour record move rename remove restore swap swap swap damagedSwap";
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS.split(" ")),
    number: fc.nat(3),
    a: fc.oneof(fc.nat(2), fc.nat(60)),
    b: fc.nat(3),
  }),
  { maxLength: 70, size: "max" },
);
const order = fc.shuffledSubarray([...DEVICES, ...DEVICES], { minLength: 8 });
const fourOf = (one) => fc.tuple(one, one, one, one);

function forAnyHistory(skew, check) {
  const sizes = fc.constantFrom(0, 2, 3, 46);
  const property = fc.property(
    ...[sizes, fourOf(skew), steps, fourOf(order)],
    (size, skews, history, orders) => {
      const world = new World(size, skews);
      history.forEach((step) => world.step(step));
      check(world, world.finish(orders));
    },
  );
  fc.assert(property, { seed: 5, numRuns: 200 });
}

const wrongClock = fc.constantFrom(0, 0.3, -5, 3600, -YEAR, 10 * YEAR);
const valueIn = (board, { id, part }) =>
  (id ? findSound(board, id) : board)[part];

test("with wrong clocks and any order of swaps, boards agree and hold every sound not deleted", () => {
  forAnyHistory(wrongClock, (world, end) => {
    for (const { board } of world.devices) {
      assert.deepEqual(writeManifest(board), writeManifest(end));
    }
    assert.deepEqual(
      end.sounds.map(({ id }) => id).sort(),
      [...world.everAdded].filter((id) => !world.deleted.has(id)).sort(),
    );
    assert(end.sounds.every(({ audio }) => audio));
  });
});

test("with wrong clocks, a part ends as an edit that nobody replaced after seeing it", () => {
  forAnyHistory(wrongClock, (world, end) => {
    for (const edits of world.editsByPart()) {
      const standing = edits.filter(
        (edit) => !edits.some(({ after }) => after.has(edit)),
      );
      const values = standing.map(({ value }) => value);
      assert(values.includes(valueIn(end, edits[0])));
    }
  });
});

test("with right clocks, each part ends as its latest edit", () => {
  forAnyHistory(fc.constant(0), (world, end) => {
    for (const edits of world.editsByPart()) {
      assert.equal(valueIn(end, edits[0]), edits.at(-1).value);
    }
  });
});

test("all audio that a device ever had is on its board, or can be restored there", () => {
  forAnyHistory(wrongClock, (world) => {
    for (const { board, bin, held } of world.devices) {
      const has = ({ sounds }, audio) =>
        sounds.some((one) => one.audio === audio);
      // A full board takes a restored sound only once there is room.
      const roomy = { ...board, sounds: board.sounds.slice(0, 47) };
      for (const audio of [...held].filter((one) => !has(board, one))) {
        const { key } = bin.find((entry) => entry.sound.audio === audio);
        assert(has(restoreEntry(roomy, bin, key, by(0, 0)), audio));
      }
    }
  });
});
