import assert from "node:assert/strict";
import { test } from "node:test";

import { formatValue } from "../../website/editor/utils/format.js";
import parseValue from "../../website/editor/utils/parseValue.js";

test("a typed value is converted from its unit, and one in a unit that makes no sense is refused", () => {
  for (const [text, unit, value] of [
    ["500 ms", "s", 0.5],
    ["1,5", "s", 1.5],
    ["0.25s", "ms", 250],
    ["150%", "×", 1.5],
    ["2x", "×", 2],
    ["1.2k", "Hz", 1200],
    ["1,200 Hz", "Hz", 1200],
    ["10%", "dB", -20],
    ["-1 octave", "st", -12],
    ["50 cents", "st", 0.5],
    ["2.6", "", 3],
    ["3 kg", "s", NaN],
    ["50%", "s", NaN],
    ["1.2.3", "s", NaN],
    ["loud", "dB", NaN],
  ])
    assert.equal(parseValue(text, { unit, step: 1 }), value, text);
});

test("what a field shows reads back as the same value", () => {
  for (const unit of [
    "s",
    "ms",
    "Hz",
    "×",
    "dB",
    "st",
    "%",
    ":1",
    "BPM",
    "bits",
    "",
  ]) {
    const param = { unit, min: -9000, max: 9000, step: 0.5 };
    for (const value of [-6.5, 0, 12, 8000])
      assert.equal(parseValue(formatValue(value, param), param), value);
  }
});
