import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";

import { putSound } from "../../core/board/board.js";
import { mergeBoards } from "../../core/board/merge.js";
import { stampByRevision } from "../../core/board/revisions.js";
import { isPack } from "../../core/file/groupFile.js";
import { migrate } from "../../core/migrations.js";
import { DRAFT_MIGRATIONS } from "../../website/editor/storage/draftMigrations.js";
import { soundDigest } from "../../website/studio/model/button.js";
import { listBoard } from "../../website/studio/model/listedBoard.js";
import { parseProject } from "../../website/studio/model/projectSchema.js";
import { byFriend } from "../support/boards.js";
import { fixtureJson } from "../support/release.js";

const [[, DRAFT]] = fixtureJson("editor.json").databases[0].stores[0].entries;
const { board: LIST } = DRAFT.saved.project;
const OPENED = stampByRevision(DRAFT.group.board);

function migrated(list, group = DRAFT.group) {
  const project = { ...DRAFT.saved.project, board: { ...LIST, ...list } };
  const saved = { ...DRAFT.saved, project };
  return migrate(DRAFT_MIGRATIONS, 1, { ...DRAFT, saved, group });
}

const looks = ({ entries }) => entries.map(({ id, ...entry }) => entry);

test("a draft's group with no unsaved change is as it was, and its sound is still on its button", () => {
  const { board, placed, saved } = migrated();
  assert.deepEqual(board, OPENED);
  assert.deepEqual(placed, {
    soundId: board.sounds[4].id,
    audio: board.sounds[4].audio,
    digest: soundDigest(parseProject(saved)),
  });
});

test("a draft with no group keeps its buttons as a pack", () => {
  const { board } = migrated({}, null);
  assert(isPack(board));
  assert.deepEqual(listBoard(board), LIST);
  assert.equal(migrated({ entries: [] }, null).board, null);
});

test("whatever the list had unsaved, undone removals included, a member's merge shows it", () => {
  const more = [randomUUID(), ...DRAFT.group.board.removed].map((id) => ({
    ...LIST.entries[0],
    id,
    label: id.slice(0, 8),
  }));
  const property = fc.property(
    fc.shuffledSubarray([...LIST.entries, ...more]),
    fc.constantFrom("", "!"),
    (some, mark) => {
      const entries = some.map((one) => ({ ...one, label: one.label + mark }));
      const list = { name: `Us${mark}`, entries };
      const merged = listBoard(mergeBoards(OPENED, migrated(list).board));
      assert.deepEqual([merged.name, looks(merged)], [list.name, looks(list)]);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test("only what the list changed is stamped, so a friend's edit survives", () => {
  const theirs = { id: LIST.entries[1].id, label: "Theirs" };
  const friends = putSound(OPENED, theirs, { ...byFriend(), now: 1 });
  const entries = LIST.entries.with(0, { ...LIST.entries[0], label: "Mine" });
  const { sounds } = mergeBoards(friends, migrated({ entries }).board);
  assert.deepEqual([sounds[0].label, sounds[1].label], ["Mine", "Theirs"]);
});

test("a sound that the list never showed is not taken for removed", () => {
  const [waiting, ...entries] = LIST.entries;
  const shownIds = entries.map(({ id }) => id);
  const { board } = migrated({ entries }, { ...DRAFT.group, shownIds });
  assert.equal(board.sounds.at(-1).id, waiting.id);
});
