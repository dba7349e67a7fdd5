import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";

import { findSound, moveSound, putSound } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import {
  boardToPanel,
  panelToGroup,
} from "../../website/editor/workers/boardRevision.js";
import { byFriend, makeContents, numbered } from "../support/boards.js";

const { board } = await makeContents(numbered(5));
const NOW = Date.now();
const labelsOf = (items) => items.map(({ label }) => label);

test("after any series of saves, undone removals included, a member's merge shows the panel", () => {
  const { panel, group: opened } = boardToPanel(board);
  const pool = [
    ...panel.entries,
    ...numbered(3, "New").map((label) => ({
      ...panel.entries[0],
      id: randomUUID(),
      label,
    })),
  ];
  const save = fc.record({
    entries: fc.shuffledSubarray(pool),
    mark: fc.constantFrom("", "!"),
    name: fc.constantFrom("Family", "Us"),
  });
  const property = fc.property(
    fc.array(save, { minLength: 1, maxLength: 4 }),
    (saves) => {
      let [group, member] = [opened, board];
      for (const { entries, mark, name } of saves) {
        const shown = entries.map((entry) => ({
          ...entry,
          label: entry.label + mark,
        }));
        group = panelToGroup({ ...panel, name, entries: shown }, group, NOW);
        member = mergeBoards(member, group.board);
        assert.deepEqual(
          [member.name, labelsOf(member.sounds)],
          [name, labelsOf(shown)],
        );
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test("saving stamps only what changed, so a friend's edit meanwhile survives", () => {
  const { panel, group } = boardToPanel(board);
  assert.deepEqual(panelToGroup(panel, group, NOW).board, board);
  const friends = putSound(
    board,
    { ...board.sounds[1], label: "Theirs" },
    byFriend(),
  );
  const entries = panel.entries.with(0, { ...panel.entries[0], label: "Mine" });
  const merged = mergeBoards(
    friends,
    panelToGroup({ ...panel, entries }, group, NOW).board,
  );
  assert.deepEqual(labelsOf(merged.sounds).slice(0, 2), ["Mine", "Theirs"]);
});

test("moving one button stamps only its place, so a friend's earlier move stands", () => {
  const { panel, group } = boardToPanel(board);
  const friends = moveSound(board, board.sounds[3].id, 1, byFriend());
  const entries = [...panel.entries.slice(1), panel.entries[0]];
  const mine = panelToGroup({ ...panel, entries }, group, NOW + 60000).board;
  assert.deepEqual(
    labelsOf(mergeBoards(friends, mine).sounds),
    [4, 2, 3, 5, 1].map((number) => `Sound ${number}`),
  );
});

test("a save that began from an older file wins over an earlier save", () => {
  const { panel, group } = boardToPanel(board);
  function save(label, now) {
    const entries = panel.entries.with(0, { ...panel.entries[0], label });
    return panelToGroup({ ...panel, entries }, group, now).board;
  }
  for (const [one, two] of [
    ["Aa", "Zz"],
    ["Zz", "Aa"],
  ]) {
    const first = save(one, NOW + 1000);
    const second = save(two, NOW + 2000);
    assert.equal(mergeBoards(second, first).sounds[0].label, two);
    assert.equal(mergeBoards(first, second).sounds[0].label, two);
  }
});

test("a sound waiting off a full board is never taken for removed", async () => {
  const full = (await makeContents(numbered(48))).board;
  const waiting = { ...full.sounds[0], id: randomUUID(), label: "Waiting" };
  const { panel, group } = boardToPanel({
    ...full,
    sounds: [...full.sounds, waiting],
  });
  const shorter = { ...panel, entries: panel.entries.slice(1) };
  const twice = panelToGroup(shorter, panelToGroup(shorter, group, NOW), NOW);
  assert.equal(findSound(twice.board, waiting.id).label, "Waiting");
});
