/**
 * The rule of a hold against a model relay, in made-up time. Requests stall and
 * are lost, answers are lost, and the relay is away, wiped and restored.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { followHold, startHold } from "../../core/group/hold.js";
import { describeReach } from "../../core/group/send.js";
import { SEND_PATIENCE_MS } from "../../core/limits.js";
import { tooLate } from "../../relay/stores/tooLate.js";

const TIMEOUT_MS = 8000;
const FATES = [
  "fine",
  "away",
  "lostRequest",
  "lostAnswer",
  "stalled",
  "failsAfterWrite",
  "friendFirst",
];
const EVENTS = ["restart", "wipe", "backup", "restore", "leave"];

const turns = fc.array(
  fc.record({
    fate: fc.constantFrom(...FATES),
    event: fc.option(fc.constantFrom(...EVENTS), { freq: 2 }),
    ms: fc.oneof(fc.nat(300), fc.nat(30_000)),
  }),
  { maxLength: 14, size: "max" },
);
const stories = fc.record({
  turns,
  takesDeadlines: fc.constantFrom(true, true, true, false),
  // From the device's clock to the relay's, and how far behind its guess is.
  offset: fc.integer({ min: -1e7, max: 1e7 }),
  lagMs: fc.oneof(fc.nat(200), fc.nat(20_000)),
  retries: fc.nat(2),
});

function createWorld({ turns, takesDeadlines, offset, lagMs }) {
  const script = [...turns];
  let [time, stalled] = [1e12, []];
  let data = { subscribed: true, holds: false };
  let [backup, openedAt] = [data, 0];
  const seen = {
    stores: [],
    losses: 0,
    breaks: 0,
    left: false,
    afterLeaving: 0,
    states: [],
  };

  function arrive(sendBy, isBusy) {
    const now = time + offset;
    if (!data.subscribed) return { status: 403 };
    if (!data.holds) {
      if (takesDeadlines && now > sendBy) {
        const { status, body } = tooLate({
          now,
          watchedMs: time - openedAt,
          count: 0,
        });
        return { status, ...body };
      }
      if (isBusy) return { status: 429, retryAfterMs: 3000 };
      data = { ...data, holds: true };
      seen.stores.push(time);
    }
    return { status: 200, recipients: 1, online: 1 };
  }

  function pass(ms) {
    const end = time + ms;
    for (const { at, sendBy } of stalled.sort((a, b) => a.at - b.at)) {
      if (at > end) break;
      time = at;
      arrive(sendBy);
    }
    stalled = stalled.filter(({ at }) => at > end);
    time = end;
  }

  function nextTurn() {
    const { event, ...turn } = script.shift() ?? { fate: "fine", ms: 50 };
    pass(1);
    if (event === "leave") seen.left = true;
    else if (event === "backup") backup = data;
    else if (event) {
      openedAt = time;
      seen.breaks += 1;
      if (event !== "restart") seen.losses += 1;
      if (event === "wipe") data = { subscribed: false, holds: false };
      if (event === "restore") data = backup;
    }
    return turn;
  }

  return {
    seen,
    pass,
    now: () => time,
    isWanted: () => !seen.left,
    onChange(hold) {
      seen.hold = hold;
      assert(seen.states.push(hold.state) < 200, "It never settles.");
    },
    pause: async (failures) => pass(Math.min(250 * 2 ** failures, 20_000)),
    register: async () => (data = { ...data, subscribed: true }),
    async clockOffset() {
      if (nextTurn().fate === "away") throw new Error("Away");
      return takesDeadlines ? offset - lagMs : null;
    },
    async send(envelope, sendBy) {
      if (seen.left) seen.afterLeaving += 1;
      if (!takesDeadlines) assert.equal(sendBy, undefined);
      const { fate, ms } = nextTurn();
      if (fate === "stalled") stalled.push({ at: time + ms, sendBy });
      pass(fate === "stalled" ? TIMEOUT_MS : Math.min(ms, TIMEOUT_MS));
      if (["away", "lostRequest", "stalled"].includes(fate))
        throw new Error(fate);
      const answer = arrive(sendBy, fate === "friendFirst");
      if (fate === "lostAnswer") throw new Error(fate);
      return fate === "failsAfterWrite" ? { status: 503 } : answer;
    },
  };
}

async function check(story, endings) {
  const world = createWorld(story);
  const { seen } = world;
  const pressedAt = [];
  do {
    pressedAt.push(world.now());
    await followHold(startHold(seen.hold ?? {}, world.now()), world);
    if (seen.left) break;
    const { state } = seen.hold;
    endings.add(`${seen.states.includes("unsure") ? "unsure, " : ""}${state}`);
    if (state === "sent") break;
    // Whatever is still on its way arrives.
    world.pass(60_000);
    if (state === "unknown") assert(seen.breaks > 0 || !story.takesDeadlines);
    else assert.deepEqual(seen.stores, [], `It was called ${state}.`);
  } while (pressedAt.length <= story.retries);
  world.pass(60_000);

  assert.equal(seen.afterLeaving, 0);
  if (seen.hold?.state === "sent") assert(seen.stores.length > 0);
  assert(seen.stores.length <= 1 + seen.losses);
  if (!story.takesDeadlines) return;
  for (const at of seen.stores) {
    assert(
      pressedAt.some((press) => at >= press && at <= press + SEND_PATIENCE_MS),
    );
  }
}

test("a hold is called only what it came to, is never late, and is settled whenever it can be", async () => {
  const endings = new Set();
  await fc.assert(
    fc.asyncProperty(stories, (story) => check(story, endings)),
    { seed: 12, numRuns: 10_000 },
  );
  for (const ending of [
    "sent",
    "failed",
    "rateLimited",
    "unsure, sent",
    "unsure, failed",
    "unsure, unknown",
  ]) {
    assert(endings.has(ending), ending);
  }
});

test("a refusal ends a hold at once, and only the 5 s window is a countdown", async () => {
  const ended = [];
  for (const answer of [
    { status: 429 },
    { status: 429, retryAfterMs: 60000 },
    { status: 403 },
  ]) {
    const world = createWorld({
      turns: [],
      takesDeadlines: true,
      offset: 0,
      lagMs: 0,
    });
    await followHold(startHold({}, world.now()), {
      ...world,
      send: async () => answer,
    });
    ended.push(world.seen.states);
  }
  assert.deepEqual(ended, [["rateLimited"], ["failed"], ["failed"]]);
});

test("the sender is told who has it now, and who will later", () => {
  assert.equal(
    describeReach({ recipients: 2, online: 1 }),
    "1 reached now, 1 when they open the app",
  );
});
