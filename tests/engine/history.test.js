import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  cancelGesture,
  createHistory,
  endGesture,
  MAX_STEPS,
  record,
  redo,
  redoLabel,
  undo,
  undoLabel,
} from "../../website/studio/model/history.js";
import { edits, runEdits, SEEDED } from "./projects.js";

const drag = (history, ...states) =>
  states.reduce(
    (so, state) => record(so, state, { label: "Move", gesture: "drag" }),
    history,
  );

test("undo walks back through every edit, and redo forward again", () => {
  fc.assert(
    fc.property(edits, (steps) => {
      const all = runEdits(steps);
      let history = all.reduce(
        (so, state) => record(so, state),
        createHistory(all[0]),
      );
      const states = all.filter((state, index) => state !== all[index - 1]);
      for (const [order, step] of [
        [states.toReversed(), undo],
        [states, redo],
      ]) {
        for (const state of order) {
          assert.equal(history.present, state);
          history = step(history);
        }
      }
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

test("more than 200 steps are kept, and the oldest go first", () => {
  let history = createHistory(0);
  for (let state = 1; state <= MAX_STEPS + 30; state++)
    history = record(history, state);
  while (undoLabel(history)) history = undo(history);
  assert.equal(history.present, 30);
  assert.ok(history.future.length > 200);
});

test("a gesture is one step, and the next gesture another", () => {
  const history = drag(
    endGesture(drag(createHistory("a"), "b", "c", "d")),
    "e",
    "f",
  );
  assert.deepEqual(
    [undo(history).present, undo(undo(history)).present],
    ["d", "a"],
  );
  assert.deepEqual(
    [undoLabel(history), redoLabel(history), redoLabel(undo(history))],
    ["Move", null, "Move"],
  );
});

test("a cancelled gesture, or one that ends where it began, costs no redo", () => {
  const history = undo(record(createHistory("a"), "b"));
  const dragging = drag(history, "c", "d");
  assert.equal(redoLabel(dragging), null);
  assert.deepEqual(cancelGesture(dragging), history);
  assert.deepEqual(drag(dragging, "a"), history);
});
