import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { createGroup, groupName } from "../../core/group/group.js";
import {
  activeMembers,
  applyFileMembers,
  hasListeners,
  memberName,
  withMember,
} from "../../core/group/members.js";
import { numberNamesakes } from "../../core/group/namesakes.js";
import { receiveBings } from "../../core/group/receive.js";
import { applyCards, withoutRegistration } from "../../core/group/roster.js";
import {
  LOST_MEMBER_PATIENCE_MS,
  MAX_KNOWN_DEVICES,
} from "../../core/limits.js";
import { memberCard, sealBing, sealCard } from "../../core/wire/messages.js";
import { randomBytes } from "../support/boards.js";
import { emptyBoard, idOf } from "./support.js";

const [ME, FOX, PANDA] = ["ff", "00", "01"].map((start) =>
  start.padEnd(16, "a"),
);
const now = Date.UTC(2027, 0, 6);
const self = { deviceTag: ME, now };
const family = createGroup(emptyBoard, { id: idOf("family"), now });

let clock = 0;
const card = (tag) => ({
  ...sealCard(memberCard(family, tag), family.keyB64, randomBytes),
  at: ++clock,
});
const tags = (group) => activeMembers(group).map(({ deviceTag }) => deviceTag);

function hear(group, senderTag) {
  const bing = { soundId: idOf("sound"), senderTag, now };
  const frame = { ...sealBing(group, bing, randomBytes), at: now };
  return receiveBings(group, [frame], { ...self, relayNow: now }).group;
}

test("a member goes with its card, and no file, bing or old card brings it back", () => {
  const [fox, panda] = [card(FOX), card(PANDA)];
  const both = applyCards(family, [fox, panda, card(ME), {}], self);
  assert.deepEqual(tags(both), [FOX, PANDA]);
  const left = applyCards(both, [panda], self);
  for (const group of [
    left,
    applyFileMembers(left, [{ deviceTag: FOX, nickname: null }], self),
    hear(left, FOX),
    applyCards(left, [fox, panda], self),
  ]) {
    assert.deepEqual(tags(group), [PANDA]);
  }
  const back = applyCards(left, [card(FOX), panda], self);
  assert.deepEqual(tags(back), [FOX, PANDA]);
  assert.deepEqual(
    back.events.map(({ kind, deviceTag }) => [kind, deviceTag]),
    [FOX, PANDA, FOX].map((tag) => ["joined", tag]),
  );
});

test("when the relay has lost our card, or has an older one, the missing are awaited for a while", () => {
  const both = applyCards(family, [card(FOX), card(PANDA)], {
    ...self,
    ownAt: 100,
  });
  const wiped = applyCards(withoutRegistration(both, now), [], self);
  const restored = applyCards(both, [], { ...self, ownAt: 99 });
  for (const group of [wiped, restored]) {
    assert.deepEqual([tags(group), group.catchUp], [[FOX, PANDA], true]);
    const later = { ...self, now: now + LOST_MEMBER_PATIENCE_MS, ownAt: 101 };
    const after = applyCards(group, [card(PANDA)], later);
    assert.deepEqual([tags(after), after.events], [[PANDA], both.events]);
  }
});

test("a removed device still listens, and is hidden until a new bing or a newer card", () => {
  const fox = card(FOX);
  const listed = applyCards(family, [fox], self);
  const removed = withMember(listed, FOX, { hidden: true }, now);
  assert(hasListeners(removed));
  assert.deepEqual(tags(applyCards(removed, [fox], self)), []);
  assert.deepEqual(tags(applyCards(removed, [card(FOX)], self)), [FOX]);
  assert.deepEqual(tags(hear(removed, FOX)), [FOX]);
});

test("a device's own file updates its nickname, and a local name beats both", () => {
  const named = (group, ...members) =>
    applyFileMembers(
      group,
      members.map(([deviceTag, nickname]) => ({ deviceTag, nickname })),
      self,
    );
  const joining = { ...family, knowsMembers: false };
  const first = named(joining, [FOX, "Ana"], [PANDA, "Bo"], [ME, "Me"]);
  const second = named(first, [PANDA, "Bob"], [FOX, "Stale"]);
  assert.deepEqual(
    tags(second).map((tag) => memberName(second, tag)),
    ["Ana", "Bob"],
  );
  assert.equal(
    memberName(withMember(second, FOX, { localName: "Mum" }, now), FOX),
    "Mum",
  );
});

test("members' names differ, however alike their tags and nicknames", () => {
  const device = fc.record({
    deviceTag: fc.stringMatching(/^0[01]0[01]000[01]{9}$/),
    nickname: fc.constantFrom(null, "Mia", "🦊 Fox", "🦊 Brave Fox"),
  });
  const devices = fc.uniqueArray(device, {
    minLength: 2,
    selector: ({ deviceTag }) => deviceTag,
  });
  const property = fc.property(devices, ([own, ...others]) => {
    const group = applyFileMembers({ ...family, knowsMembers: false }, others, {
      ...own,
      now,
    });
    const names = [own.deviceTag, ...tags(group)].map((tag) =>
      memberName(group, tag),
    );
    assert.equal(new Set(names).size, others.length + 1);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test("made-up senders cannot fill the list, or push a member off it", () => {
  let group = applyCards(family, [card(FOX)], self);
  for (let i = 0; i < 600; i++) {
    group = withMember(group, `${i}`.padStart(16, "0"), {}, now);
  }
  assert.deepEqual(
    [group.members.length, tags(group)],
    [MAX_KNOWN_DEVICES, [FOX]],
  );
});

test("groups that look the same are numbered, oldest first", () => {
  const groups = [
    ["2", "🏠", "family"],
    ["1", "🏠", "Family"],
    ["3", "🐈", "Family"],
  ].map(([id, emoji, name]) => ({ id, createdAt: id, emoji, name }));
  const numbers = numberNamesakes(groups);
  assert.deepEqual(
    groups.map((one) => groupName({ ...one, namesake: numbers.get(one.id) })),
    ["family (2)", "Family", "Family"],
  );
});
