import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { removeSound } from "../../core/board/board.js";
import { createGroup, withLocalSounds } from "../../core/group/group.js";
import { withMember } from "../../core/group/members.js";
import { withMuteSpans } from "../../core/group/mutes.js";
import { planNotifications, receiveBings } from "../../core/group/receive.js";
import { blockedUntil } from "../../core/group/send.js";
import { newTopic } from "../../core/identity.js";
import { sealBing } from "../../core/wire/messages.js";
import { byFriend, makeContents, randomBytes } from "../support/boards.js";

const [ME, FOX, PANDA] = ["ff", "00", "01"].map((start) =>
  start.padEnd(16, "a"),
);
const now = Date.UTC(2027, 0, 6);
const MINUTE = 60000;
const self = { deviceTag: ME, now };

async function makeGroup(name) {
  const { board } = await makeContents(["Dinner", "Hurry"], { name });
  return withLocalSounds(createGroup(board, { id: randomUUID(), now }), null, {
    now,
  });
}

const family = await makeGroup("Family");
const [dinner, hurry] = family.sounds;
const frame = (soundId, { group = family, senderTag = FOX, age = 0 } = {}) => ({
  ...sealBing(group, { soundId, senderTag, now }, randomBytes),
  at: now - age,
});
const receive = (group, frames, context) =>
  receiveBings(group, frames, {
    ...self,
    relayNow: now,
    backlog: false,
    quiet: false,
    ...context,
  });
const plan = (...results) => planNotifications(results, { now, mayPlay: true });

test("a bing gives the group's title, the sound's label and its sender", () => {
  const result = receive(family, [frame(dinner.id)]);
  assert.deepEqual(plan(result), [
    {
      groupId: family.id,
      title: "🏠 Family",
      body: "🔔 Dinner",
      subtitle: "🦊 Fox",
      sound: dinner,
      silent: false,
    },
  ]);
  assert.deepEqual(
    [result.group.unread, result.group.cursor, result.group.members.length],
    [true, now, 1],
  );
});

test("our own, repeated and foreign bings show nothing, but move the cursor", () => {
  const first = frame(dinner.id);
  const { group } = receive(family, [first]);
  const frames = [
    first,
    frame(dinner.id, { senderTag: ME }),
    frame(dinner.id, { group: { ...family, ...newTopic(randomBytes) } }),
    { nonceB64: 1, at: now + 9 },
  ];
  const result = receive(JSON.parse(JSON.stringify(group)), frames);
  assert.deepEqual(
    [result.arrivals, result.group.activity.length, result.group.cursor],
    [[], 1, now + 9],
  );
});

test("a muted group, sound or device is not shown or listed", () => {
  const heard = (group) =>
    receive(group, [
      frame(dinner.id),
      frame(hurry.id, { senderTag: PANDA }),
    ]).group.activity.map(({ soundId }) => soundId);
  const until = (time) => ({
    ...family,
    muted: true,
    mutedUntil: new Date(time).toISOString(),
  });
  assert.deepEqual(heard({ ...family, muted: true }), []);
  assert.deepEqual(heard(until(now + 1)), []);
  assert.deepEqual(heard(until(now)), [hurry.id, dinner.id]);
  assert.deepEqual(
    heard({ ...family, sounds: [{ ...dinner, muted: true }, hurry] }),
    [hurry.id],
  );
  assert.deepEqual(heard(withMember(family, PANDA, { muted: true }, now)), [
    dinner.id,
  ]);
});

test("what was sent during a timed mute stays muted after it", () => {
  const group = {
    ...family,
    muted: true,
    mutedUntil: new Date(now - 2 * MINUTE).toISOString(),
  };
  const frames = [
    frame(dinner.id, { age: 3 * MINUTE }),
    frame(hurry.id, { age: MINUTE }),
  ];
  assert.deepEqual(
    plan(receive(group, frames, { backlog: true })).map(({ body }) => body),
    ["🔔 Hurry"],
  );
});

test("a mute covers what was sent while it lasted, and nothing before or after", () => {
  const known = withMember(family, FOX, {}, now);
  const mutes = {
    group: (group, muted) => ({ ...group, muted }),
    sound: (group, muted) => ({
      ...group,
      sounds: [{ ...dinner, muted }, hurry],
    }),
    member: (group, muted) => withMember(group, FOX, { muted }, now),
  };
  const frames = [9, 7, 5, 3, 1].map((age) =>
    frame(dinner.id, { age: age * MINUTE }),
  );
  const agesHeard = (group) =>
    receive(group, frames, { backlog: true }).arrivals.map(
      ({ at }) => (now - at) / MINUTE,
    );
  for (const [name, set] of Object.entries(mutes)) {
    const turn = (group, muted, age) =>
      withMuteSpans(group, set(group, muted), now - age * MINUTE);
    const twice = [8, 6, 4, 2].reduce(
      (group, age, i) => turn(group, i % 2 === 0, age),
      known,
    );
    assert.deepEqual(agesHeard(twice), [9, 5, 1], name);
    // As stored by 0.1.0, with no start.
    assert.deepEqual(agesHeard(turn(set(known, true), false, 4)), [3, 1], name);
    assert.deepEqual(
      withMuteSpans(twice, twice, now + 5000 * MINUTE).muteSpans,
      [],
    );
  }
  const mutedUntil = new Date(now - 4 * MINUTE).toISOString();
  const timed = withMuteSpans(
    known,
    { ...known, muted: true, mutedUntil },
    now - 8 * MINUTE,
  );
  assert.deepEqual(agesHeard(timed), [9, 3, 1]);
});

test("missed sounds add up until the Board has been seen, and then start again", () => {
  const miss = (group) =>
    receive(group, [frame(dinner.id)], { backlog: true }).group;
  const missed = ({ activity }) => activity.map((entry) => entry.missed);
  const two = miss(miss(family));
  assert.deepEqual(missed(two), [true, true]);
  assert.deepEqual(missed(miss({ ...two, unread: false })), [
    true,
    false,
    false,
  ]);
});

test("an unknown or removed sound is named as such, with the default tone", () => {
  const told = (soundId) =>
    plan(
      receive(removeSound(family, hurry.id, byFriend()), [frame(soundId)]),
    ).map(({ body, sound, silent }) => [body, sound, silent]);
  assert.deepEqual(told(randomUUID()), [
    ["New sound — ask for the updated group file", null, false],
  ]);
  assert.deepEqual(told(hurry.id), [["Removed sound", null, false]]);
});

test("a backlog gives one notification a group, and one sound at most", async () => {
  const trip = await makeGroup("Trip");
  const backlog = (group, ages, context) =>
    receive(
      group,
      ages.map((age, index) =>
        frame(group.sounds[index % 2].id, { group, age: age * MINUTE }),
      ),
      { backlog: true, ...context },
    );
  const told = (...results) =>
    plan(...results).map(({ title, body, silent }) => [title, body, silent]);
  assert.deepEqual(told(backlog(family, [50, 9, 8, 1]), backlog(trip, [2])), [
    ["🏠 Trip", "🔔 Dinner", true],
    ["🏠 Family", "🔔 Hurry +3 more", false],
  ]);
  assert.deepEqual(told(backlog(family, [10])), [
    ["🏠 Family", "🔔 Dinner", true],
  ]);
  // Age is by the relay's clock, however wrong this device's is.
  assert.equal(
    told(backlog(family, [-60], { relayNow: now + 75 * MINUTE }))[0][2],
    true,
  );
  assert.equal(
    told(backlog(family, [60], { relayNow: now - 59 * MINUTE }))[0][2],
    false,
  );
});

test("Activity keeps the last 100", () => {
  const frames = Array.from({ length: 120 }, () => frame(dinner.id));
  const { activity } = receive(family, frames).group;
  assert.deepEqual(
    [activity.length, activity[0].id],
    [100, frames.at(-1).nonceB64],
  );
});

test("a send in any group blocks the device for 5 s, even if the clock is set back", () => {
  const groups = [
    family,
    { ...family, lastSentAt: new Date(now).toISOString() },
  ];
  assert.equal(blockedUntil(groups, undefined, now + 4999), now + 5000);
  assert.equal(blockedUntil(groups, undefined, now + 5000), 0);
  assert.equal(blockedUntil(groups, now + 7000, now + 3000), now + 7000);
  assert.equal(blockedUntil(groups, now + 7000, now - 60 * MINUTE), 0);
});
