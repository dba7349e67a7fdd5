import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  fitToLimit,
  formatTime,
  isTooLong,
  lengthOf,
  MIN_CLIP_MS,
  moveEnd,
  moveStart,
  slideTo,
  viewOf,
  wholeRange,
} from "../../core/audio/trimRange.js";

test("whatever is dragged, the range stays in order, in the file and in view", () => {
  const duration = fc.oneof(
    fc.integer({ min: 50, max: 25_000 }),
    fc.integer({ min: 50, max: 3_600_000 }),
  );
  const moves = fc.array(
    fc.tuple(
      fc.constantFrom(moveStart, moveEnd, slideTo, fitToLimit),
      fc.double({ min: -0.5, max: 1.5, noNaN: true }),
    ),
  );
  fc.assert(
    fc.property(duration, moves, (durationMs, drags) => {
      let range = wholeRange(durationMs);
      let view;
      for (const [move, share] of drags) {
        const fitted = !isTooLong(range) || move === fitToLimit;
        range = move(range, share * durationMs, durationMs);
        view = viewOf(range, durationMs, view);
        assert(0 <= view.startMs && view.startMs <= range.startMs);
        assert(range.endMs <= view.endMs && view.endMs <= durationMs);
        assert(lengthOf(range) >= Math.min(MIN_CLIP_MS, durationMs));
        assert(!(fitted && isTooLong(range)));
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test("a 10 s file with its encoder's padding fits, and 10.1 s does not", () => {
  assert(!isTooLong(wholeRange(10_031)));
  assert(isTooLong(wholeRange(10_100)));
});

test("times are rounded to tenths before they are split", () => {
  assert.deepEqual([0, 3249, 59_960, 245_000, 3_723_400].map(formatTime), [
    "0.0 s",
    "3.2 s",
    "1:00.0",
    "4:05.0",
    "1:02:03.4",
  ]);
});
