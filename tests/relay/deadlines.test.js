/**
 * deadlines.test.js
 * A send with a deadline is stored in time or never, and a repeat tells which.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import { BING_LIFETIME_MS, KEPT_BINGS } from "../../core/limits.js";
import { noncesOf, sealed } from "./support/Device.js";
import { onEveryStore } from "./support/relays.js";
import { backlog, sendMany } from "./support/steps.js";

onEveryStore((deploy) => {
  test("past its deadline a send is refused, unless it was stored", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const { now: began } = (await a.call("GET", "/v1/time")).body;
    assert.equal(began, clock.now());
    const [stored, late, sendBy] = [sealed(), sealed(), began + 1000];
    clock.advance(1000);
    assert.equal((await a.send(topicId, stored, sendBy)).status, 200);
    clock.advance(5000);
    assert.equal((await a.send(topicId, stored, sendBy)).status, 200);
    const { status, body } = await a.send(topicId, late, sendBy);
    assert.deepEqual(
      [status, body.error, body.now, body.keptSince],
      [410, "too_late", clock.now(), began],
    );
    assert.deepEqual(await backlog(b), noncesOf([stored]));
    // The refusal took no window, and a new deadline is a new try.
    assert.equal((await a.send(topicId, late, clock.now())).status, 200);
    assert.equal((await a.send(topicId, late, "soon")).status, 400);
  });

  test("the refusal says how far back the relay can be sure", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const [bing, sentAt] = [sealed(), clock.now()];
    const keptSince = async () =>
      (await a.send(topicId, bing, sentAt)).body.keptSince;
    await a.send(topicId, bing, sentAt);
    await sendMany(clock, b, topicId, KEPT_BINGS);
    assert.equal(await keptSince(), sentAt + 5000);
    clock.advance(2 * BING_LIFETIME_MS);
    assert.equal(await keptSince(), clock.now() - BING_LIFETIME_MS);
  });
});
