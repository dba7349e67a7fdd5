import assert from "node:assert/strict";
import { test } from "node:test";

import { searchSounds } from "../../core/board/search.js";
import { describeMissingParts, partsAfter } from "../../core/group/parts.js";

test("a search ignores case, accents, apostrophes and the order of words", () => {
  const sounds = [
    { label: "Café crème", emoji: "☕" },
    { label: "Dinner's ready", emoji: "🍽️" },
    { label: "晚安", emoji: "🌙" },
  ];
  const found = (query) =>
    searchSounds(sounds, query).map((one) => sounds.indexOf(one));
  assert.deepEqual(
    ["CREME caf", "dinner’s", "dinners ", "🍽", "安", "re", "(", ""].map(found),
    [[0], [1], [1], [1], [2], [0, 1], [], [0, 1, 2]],
  );
});

test("the parts of a file are counted in any order, until all or a whole file have come", () => {
  const part = (number, of, revision = 5) => ({
    part: { number, of },
    sounds: [{ id: number }],
    revision,
  });
  const take = (group, file) => ({
    parts: partsAfter(group, file),
    sounds: [...group.sounds, ...file.sounds],
  });
  const whole = (revision) => ({ revision, sounds: [{ id: 1 }, { id: 2 }] });
  const after = (...files) =>
    describeMissingParts(files.reduce(take, { sounds: [] }).parts);
  assert.equal(after(part(2, 2)), "Part 1 of 2 is missing");
  assert.equal(after(part(2, 2), part(2, 2)), "Part 1 of 2 is missing");
  assert.equal(after(part(2, 2), part(1, 2)), null);
  assert.equal(after(part(3, 3)), "2 of 3 parts are missing");
  assert.equal(after(part(3, 3), part(1, 3)), "Part 2 of 3 is missing");
  assert.equal(after(part(2, 2), part(1, 2, 6)), "Part 2 of 2 is missing");
  assert.equal(after(part(2, 2), whole(4)), "Part 1 of 2 is missing");
  assert.equal(after(part(2, 2), whole(5)), null);
  assert.equal(after(whole(5), part(2, 2)), null);
});
