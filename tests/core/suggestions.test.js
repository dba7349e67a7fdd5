import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import fc from "fast-check";

import {
  createEmojiFinder,
  labelForFile,
} from "../../core/board/suggestions.js";
import { countCharacters, emojiProblem } from "../../core/text.js";
import categories from "../../src/constants/emoji.js";

const emojiFor = createEmojiFinder(
  createRequire(import.meta.url)("emojilib"),
  categories.flatMap(({ emoji }) => emoji),
);

test("a file's name becomes a label", () => {
  const labels = {
    "03_dog-bark-104512.mp3": "Dog bark",
    "12345__bob__door-creak.mp3": "Door creak",
    "AirHorn.MP3": "Air horn",
    "10 green bottles.mp3": "10 green bottles",
    "8-bit jump 2.mp3": "8 bit jump 2",
    "Thunder Sound Effect (HD).mp3": "Thunder",
    "Grandma calls everybody to the table.mp3": "Grandma calls everybody",
    "(1).mp3": "(1)",
    "e\u0301clair.mp3": "Éclair",
  };
  for (const [name, label] of Object.entries(labels)) {
    assert.equal(labelForFile(name), label);
  }
});

test("a label suggests an emoji, or none", () => {
  const emoji = {
    "Dog bark": "🐶",
    "Dinner’s ready!": "🍽️",
    "HAPPY BIRTHDAY": "🎂",
    Crickets: "🦗",
    "Thank you": "🙏",
    "Pizza 🛵": "🛵",
    "It is on": null,
    constructor: null,
    "": null,
  };
  for (const [label, one] of Object.entries(emoji)) {
    assert.equal(emojiFor(label), one, label);
  }
});

test("whatever a file is called, its suggestions fit the limits", () => {
  const names = fc.string({ unit: "grapheme", maxLength: 60 });
  fc.assert(
    fc.property(names, (name) => {
      const label = labelForFile(name);
      assert(countCharacters(label) <= 24);
      assert.equal(emojiProblem(emojiFor(label) ?? "🔔"), null);
    }),
    { seed: 1 },
  );
});
