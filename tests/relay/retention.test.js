/**
 * retention.test.js
 * What every store keeps, how much of it, and for how long.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import * as limits from "../../core/limits.js";
import { newTopic, noncesOf, sealed } from "./support/Device.js";
import { onEveryStore } from "./support/relays.js";
import { backlog, sendMany, statusesOf, times } from "./support/steps.js";
import { until } from "./support/until.js";

const WINDOW = limits.SEND_INTERVAL_MS;
const DAY = 24 * 60 * 60 * 1000;

/** Names what the store still holds about topics and devices. */
async function leftovers({ redis, dataDir }) {
  if (redis) {
    const keys = await Promise.all(
      redis.nodes.map((node) => node.call("KEYS", "*")),
    );
    // Windows and links expire by themselves.
    return keys.flat().filter((key) => !/schema|window|links/.test(key));
  }
  const db = new Database(`${dataDir}/relay.sqlite`, { readonly: true });
  const tables = ["devices", "subscriptions", "cards", "bings"];
  const used = tables.filter((name) =>
    db.prepare(`SELECT 1 FROM ${name}`).get(),
  );
  db.close();
  return used;
}

onEveryStore((deploy) => {
  test("a topic keeps its last 50 bings for 72 hours", async (t) => {
    const service = await deploy(t);
    const { group, clock, sweep } = service;
    const [topicId, a, b] = await group(2);
    const nonces = noncesOf(await sendMany(clock, a, topicId, 53));
    assert.deepEqual(await backlog(b), nonces.slice(3));
    clock.advance(limits.BING_LIFETIME_MS - WINDOW);
    assert.deepEqual(await backlog(b), nonces.slice(-1));
    await sweep();
    assert.deepEqual(await backlog(b), nonces.slice(-1));
    clock.advance(WINDOW);
    assert.deepEqual(await backlog(b), []);
    await sweep();
    assert.doesNotMatch(
      (await leftovers(service)).join(),
      /bings|nonces|oldest/,
    );
  });

  test("a subscription goes after 180 days unseen, and a socket, PUT or send is a sighting", async (t) => {
    const { group, clock, sweep } = await deploy(t);
    const [topicId, listener, sender, renewer, visitor, absent] =
      await group(5);
    await absent.register(topicId, sealed());
    const stream = await listener.connect();
    clock.advance(179 * DAY);
    await sweep();
    assert.equal((await sender.send(topicId)).body.recipients, 4);
    await renewer.register(topicId);
    await backlog(visitor);

    clock.advance(2 * DAY);
    await sweep();
    assert.deepEqual((await sender.send(topicId)).body, {
      recipients: 3,
      online: 1,
    });
    assert.equal((await absent.send(topicId)).status, 403);
    await until(() => stream.cards(topicId).length === 0);
  });

  test("nothing is left once everyone has gone or lapsed", async (t) => {
    const service = await deploy(t);
    const [topicId, ...members] = await service.group(60);
    await members[0].register(topicId, sealed());
    await members[0].send(topicId);
    await members[0].unregister(topicId);
    assert.notDeepEqual(await leftovers(service), []);
    service.clock.advance(181 * DAY);
    await service.sweep();
    assert.deepEqual(await leftovers(service), []);
  });

  test("when the clock steps back, `at` still rises and nobody is locked out", async (t) => {
    const { group, device, clock } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const before = await a.send(topicId);
    const cursor = clock.now();
    clock.advance(-DAY);
    const late = device(1);
    await late.register(topicId);
    const after = await sendMany(clock, a, topicId, 2);
    assert.equal((await b.send(topicId)).body.retryAfterMs, WINDOW);

    const { bings } = await b.connect();
    assert.deepEqual(noncesOf(bings), noncesOf([before, ...after]));
    assert.deepEqual(
      bings.map(({ at }) => at - cursor),
      [0, 1, 2],
    );
    assert.deepEqual(await backlog(b, { [topicId]: cursor }), noncesOf(after));
    assert.deepEqual(await backlog(late), noncesOf(after));
  });

  test("a topic takes 256 devices and a device 200 topics, even in a race", async (t) => {
    const { device } = await deploy(t);
    const topicId = newTopic();
    const crowd = times(260, device);
    const joined = await Promise.all(
      crowd.map((member) => member.register(topicId)),
    );
    assert.deepEqual(
      statusesOf(joined),
      times(260, (i) => (i < 256 ? 200 : 403)),
    );
    const [inside, outside] = [200, 403].map(
      (status) => crowd[joined.findIndex((answer) => answer.status === status)],
    );
    assert.equal((await inside.register(topicId)).status, 200);
    assert.equal((await outside.register(topicId)).body.error, "topic_full");

    const added = await Promise.all(
      times(205, () => outside.register(newTopic())),
    );
    assert.deepEqual(
      statusesOf(added),
      times(205, (i) => (i < 200 ? 200 : 403)),
    );
    const { topics } = (await outside.connect()).ready;
    assert.equal(topics.length, 200);
    assert.equal((await outside.register(topics[0])).status, 200);
    await Promise.all([
      outside.unregister(topics[0]),
      inside.unregister(topicId),
    ]);
    assert.equal((await outside.register(topicId)).status, 200);
  });

  test("racing PUTs and DELETEs leave a device wholly in or wholly out", async (t) => {
    const { group, device, urls } = await deploy(t);
    const [topicId, a] = await group(1);
    const probe = await a.send(topicId);
    const b = device();
    for (let round = 0; round < 20; round += 1) {
      const calls = [
        () => b.register(topicId),
        () => b.via(urls.at(-1)).unregister(topicId),
      ];
      await Promise.all(
        (round % 2 ? calls : calls.reverse()).map((call) => call()),
      );
      const { recipients } = (await a.send(topicId, probe)).body;
      assert.equal((await b.connect()).ready.topics.length, recipients);
    }
  });
});
