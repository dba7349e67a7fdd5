import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  contrast,
  labelColourOn,
  normaliseColour,
  SWATCHES,
} from "../../core/board/colours.js";
import { isQuietTime } from "../../core/group/quietHours.js";
import { newTopic } from "../../core/identity.js";
import {
  fileStem,
  groupNameProblem,
  isEmoji,
  labelProblem,
  tidyText,
} from "../../core/text.js";
import {
  joinLink,
  readJoinLink,
  scannableLink,
  writeJoinFragment,
} from "../../core/wire/joinLink.js";
import { normaliseRelay } from "../../core/wire/relayAddress.js";
import { randomBytes } from "../support/boards.js";

test("characters are counted as people see them", () => {
  assert.equal(labelProblem("👍🏽".repeat(24)), null);
  assert.equal(groupNameProblem("👨‍👩‍👧‍👦".repeat(40)), null);
  assert.match(labelProblem("👍🏽".repeat(25)), /at most 24/);
  assert.match(labelProblem(`a${"\u0301".repeat(1000)}`), /at most 24/);
  assert.match(labelProblem(" \n "), /empty/);
});

test("invisible text is empty, and a letter is no emoji", () => {
  assert.match(groupNameProblem("\u200b \u200d"), /empty/);
  assert.deepEqual(["🎲", "🇧🇷", "1️⃣", "❤️", "a", "家", "1", ""].map(isEmoji), [
    true,
    true,
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
});

test("no name becomes a path or an overlong file name", () => {
  assert.equal(fileStem("../../Mum & Dad: 家族?"), "Mum & Dad 家族");
  assert.equal(fileStem("..."), "Sounds");
  assert(Buffer.byteLength(fileStem("👨‍👩‍👧‍👦".repeat(40))) < 200);
});

test("a label keeps 4.5:1 on the 12 swatches, and on any colour from a file", () => {
  assert.equal(new Set(SWATCHES.map(({ hex }) => hex)).size, 12);
  const anyColour = fc
    .nat(0xffffff)
    .map((n) => `#${n.toString(16).padStart(6, "0")}`);
  fc.assert(
    fc.property(anyColour, (hex) => contrast(hex, labelColourOn(hex)) >= 4.5),
    { seed: 1, numRuns: 2000, examples: SWATCHES.map(({ hex }) => [hex]) },
  );
  assert.equal(normaliseColour("#f80"), "#FF8800");
  assert.equal(normaliseColour("url(x)"), null);
});

test("a relay has one spelling", () => {
  assert.equal(
    normaliseRelay(" Sounds.Example.org/ "),
    "https://sounds.example.org",
  );
  assert.equal(
    normaliseRelay("HTTPS://a.example:443/relay/"),
    "https://a.example/relay",
  );
  assert.equal(normaliseRelay("http://[::1]:8080"), "http://[::1]:8080");
  for (const bad of [
    "",
    "ftp://a",
    "https://good.example@bad.example",
    "http://a:99999",
    "a b",
    null,
  ]) {
    assert.equal(normaliseRelay(bad), null, bad);
  }
});

test("quiet hours may span midnight", () => {
  const at = (hour, minute) => new Date(2027, 0, 6, hour, minute).getTime();
  const night = { enabled: true, from: 22 * 60, to: 7 * 60 };
  const times = [at(21, 59), at(22, 0), at(3, 0), at(6, 59), at(7, 0)];
  assert.deepEqual(
    times.map((time) => isQuietTime(night, time)),
    [false, true, true, true, false],
  );
  assert.equal(isQuietTime({ ...night, enabled: false }, at(3, 0)), false);
  assert.equal(
    isQuietTime({ enabled: true, from: 60, to: 120 }, at(3, 0)),
    false,
  );
});

const invitation = {
  ...newTopic(randomBytes),
  relay: "https://sounds.example.org",
  name: "Mum & Dad #1",
  emoji: "👨‍👩‍👧‍👦",
};

test("a join link carries any name, all in its fragment", () => {
  const names = fc
    .string({ unit: "grapheme", minLength: 1, maxLength: 40 })
    .map(tidyText)
    .filter((name) => !groupNameProblem(name));
  fc.assert(
    fc.property(names, (name) => {
      const link = joinLink("https://site.example", { ...invitation, name });
      assert.equal(link.split("#")[0], "https://site.example/join");
      assert.deepEqual(readJoinLink(` ${link}).`), { ...invitation, name });
    }),
    { seed: 2 },
  );
});

test("a join link opens whatever mail and chat apps add to it or rewrite", () => {
  const link = joinLink("https://site.example", invitation);
  for (const changed of [
    ...["&utm_source=x", "%20", "%3E", "%E3%80%82", "。", "#_=_"].map(
      (end) => link + end,
    ),
    link.replace("#", "%23"),
    link.replace("#", "?fbclid=1.2#"),
  ]) {
    assert.deepEqual(readJoinLink(changed), invitation, changed);
  }
});

test("a join link may say who invites, and a bad name there is left out", () => {
  const read = (from) =>
    readJoinLink(writeJoinFragment({ ...invitation, from }));
  assert.deepEqual(read("Ana"), { ...invitation, from: "Ana" });
  for (const from of [null, 7, " ", "x".repeat(99)]) {
    assert.deepEqual(read(from), invitation);
  }
});

test("the link of a QR code cuts long names between characters", () => {
  const family = "👨‍👩‍👧‍👦";
  const long = {
    ...invitation,
    name: family.repeat(40),
    from: family.repeat(9),
  };
  const link = scannableLink("https://site.example", long);
  const cut = `${family.repeat(2)}…`;
  assert.deepEqual(readJoinLink(link), { ...invitation, name: cut, from: cut });
  const plain = { ...invitation, name: "W".repeat(40) };
  assert.equal(scannableLink("https://s", plain), joinLink("https://s", plain));
});

test("a join link that was cut or changed anywhere is refused", () => {
  const fragment = writeJoinFragment(invitation);
  for (let at = 1; at < fragment.length; at++) {
    const changed =
      fragment.slice(0, at) +
      (fragment[at] === "a" ? "b" : "a") +
      fragment.slice(at + 1);
    assert.throws(() => readJoinLink(changed), /damaged/);
    assert.throws(() => readJoinLink(fragment.slice(0, at)), /damaged/);
  }
  assert.throws(() => readJoinLink(`2${fragment.slice(1)}`), /newer version/);
});
