/**
 * protocol.test.js
 * The wire protocol, through real sockets, on every store.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import * as limits from "../../core/limits.js";
import { newTopic, noncesOf, sealed } from "./support/Device.js";
import { onEveryStore } from "./support/relays.js";
import { until } from "./support/until.js";

const WINDOW = limits.SEND_INTERVAL_MS;
const DAY = 24 * 60 * 60 * 1000;

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const statusesOf = (answers) => answers.map(({ status }) => status).sort();

/** Sends `count` bings, each after the window of the last. */
async function sendMany(clock, device, topicId, count) {
  const sent = [];
  while (sent.length < count) {
    clock.advance(WINDOW);
    sent.push(await device.send(topicId));
    assert.equal(sent.at(-1).status, 200);
  }
  return sent;
}

/** The nonces that a fresh socket is replayed. */
async function backlog(device, since) {
  const stream = await device.connect(since);
  await stream.close();
  return noncesOf(stream.bings);
}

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
  test("a bing reaches the others, not its sender, and the answer says who is online", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b, c] = await group(4);
    const [ownStream, ...streams] = await Promise.all(
      [a, b, c].map((device) => device.connect()),
    );
    assert.deepEqual(ownStream.frames, [
      { type: "cards", topicId, cards: [] },
      { type: "ready", now: clock.now(), topics: [topicId] },
    ]);

    const { status, body, nonceB64, cipherB64 } = await a.send(topicId);
    assert.deepEqual([status, body], [200, { recipients: 3, online: 2 }]);
    for (const stream of streams) {
      assert.deepEqual(await stream.heard({ nonceB64 }), {
        type: "bing",
        topicId,
        nonceB64,
        cipherB64,
        at: clock.now(),
      });
    }

    const [answer] = await sendMany(clock, b, topicId, 1);
    await ownStream.heard(answer);
    assert.deepEqual(noncesOf(ownStream.bings), [answer.nonceB64]);
    assert.deepEqual(await backlog(a), [answer.nonceB64]);
  });

  test("a device stops counting as online when its socket closes", async (t) => {
    const [topicId, a, b] = await (await deploy(t)).group(2);
    const stream = await b.connect();
    const sent = await a.send(topicId);
    assert.equal(sent.body.online, 1);
    await stream.close();
    await until(async () => (await a.send(topicId, sent)).body.online === 0);
  });

  test("an open socket follows registrations made through any relay", async (t) => {
    const { group, device, urls, clock } = await deploy(t);
    const [topicId, a] = await group(1);
    const [otherTopic, c] = await group(1);
    const b = device(1);
    const stream = await b.connect();
    assert.deepEqual(stream.ready.topics, []);
    await b.via(urls[0]).register(topicId);
    await b.register(otherTopic);
    const first = await a.send(topicId);
    assert.deepEqual(first.body, { recipients: 1, online: 1 });

    for (const attempt of [1, 2]) {
      assert.equal(
        (await b.via(urls[0]).unregister(topicId)).status,
        200,
        `DELETE ${attempt}`,
      );
    }
    const [unheard] = await sendMany(clock, a, topicId, 1);
    assert.deepEqual(unheard.body, { recipients: 0, online: 0 });
    const last = await c.send(otherTopic);
    await stream.heard(last);
    assert.deepEqual(
      noncesOf(stream.bings).sort(),
      noncesOf([first, last]).sort(),
    );
  });

  test("only a subscriber may send, and only a device's own secret changes its subscription", async (t) => {
    const { group, device } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const stranger = device();
    const sent = await a.send(topicId);
    for (const answer of [
      await stranger.send(topicId),
      await stranger.send(topicId, sent),
      await stranger.call("PUT", b.path(topicId), sealed()),
      await stranger.call("DELETE", b.path(topicId)),
    ]) {
      assert.equal(answer.status, 403);
    }
    assert.deepEqual(await backlog(stranger, { [topicId]: 0 }), []);
    assert.deepEqual(await backlog(b), [sent.nonceB64]);
  });

  test("the topic and the device each have a window, and a refusal restarts neither", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const [second, third] = [newTopic(), newTopic()];
    await Promise.all([a.register(second), b.register(third)]);
    await a.send(topicId);

    clock.advance(1500);
    for (const refused of [await b.send(topicId), await a.send(second)]) {
      assert.equal(refused.status, 429);
      assert.equal(refused.body.retryAfterMs, 3500);
      assert.equal(refused.headers.get("retry-after"), "4");
    }
    assert.equal((await b.send(third)).status, 200);
    assert.equal((await b.send(topicId)).body.retryAfterMs, WINDOW);
    clock.advance(3499);
    assert.equal((await a.send(topicId)).body.retryAfterMs, 1);
    clock.advance(1);
    assert.equal((await a.send(topicId)).status, 200);
  });

  test("of 50 racing sends one wins, for a topic and for a device", async (t) => {
    const { group, device, urls } = await deploy(t);
    const oneWinner = [200, ...times(49, () => 429)];
    const [topicId, ...members] = await group(50);
    const byMany = await Promise.all(
      members.map((member) => member.send(topicId)),
    );
    assert.deepEqual(statusesOf(byMany), oneWinner);

    const one = device();
    const topics = times(50, newTopic);
    await Promise.all(topics.map((topic) => one.register(topic)));
    const toMany = await Promise.all(
      topics.map((topic, i) => one.via(urls[i % urls.length]).send(topic)),
    );
    assert.deepEqual(statusesOf(toMany), oneWinner);
  });

  test("a retry gets 200, is delivered once and spends no window, even in a race", async (t) => {
    const { group, clock, urls } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const otherTopic = newTopic();
    await a.register(otherTopic);
    const stream = await b.connect();
    const bing = sealed();
    const answers = await Promise.all(
      times(20, (i) => a.via(urls[i % urls.length]).send(topicId, bing)),
    );
    for (const { status, body } of answers) {
      assert.deepEqual([status, body], [200, { recipients: 1, online: 1 }]);
    }
    assert.equal((await a.send(otherTopic)).status, 429);

    clock.advance(WINDOW);
    assert.equal((await a.send(topicId, bing)).status, 200);
    const next = await a.send(topicId);
    assert.equal((await a.send(topicId, bing)).status, 200);
    await stream.heard(next);
    assert.deepEqual(noncesOf(stream.bings), noncesOf([bing, next]));
  });

  test("replay follows the cursor, and one that is missing or ahead gives all that is kept", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const nonces = noncesOf(await sendMany(clock, a, topicId, 3));
    const newest = clock.now();
    const from = (cursor) => backlog(b, { [topicId]: cursor });
    assert.deepEqual(await from(newest), []);
    assert.deepEqual(await from(newest - 1), nonces.slice(2));
    assert.deepEqual(await from(newest - 2 * WINDOW), nonces.slice(1));
    for (const cursor of [undefined, newest + 1, 1e300, -5, null, "soon"]) {
      assert.deepEqual(await from(cursor), nonces, `cursor ${cursor}`);
    }
  });

  test("nothing comes from before the subscription, and a repeated PUT keeps its start", async (t) => {
    const { group, device, clock } = await deploy(t);
    const [topicId, a] = await group(1);
    const b = device(1);
    await a.send(topicId);
    await b.register(topicId);
    const missed = await sendMany(clock, a, topicId, 1);
    await b.register(topicId, sealed());
    assert.deepEqual(await backlog(b), noncesOf(missed));
    await b.unregister(topicId);
    await b.register(topicId);
    assert.deepEqual(await backlog(b), []);
  });

  test("bings missed while away come before one sent during the reconnect", async (t) => {
    const { group, clock, urls } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const since = {};
    for (let round = 0; round < 10; round += 1) {
      const missed = await sendMany(clock, a, topicId, 2);
      const [stream, [racing]] = await Promise.all([
        b.via(urls[round % urls.length]).connect(since),
        sendMany(clock, a, topicId, 1),
      ]);
      const [last] = await sendMany(clock, a, topicId, 1);
      since[topicId] = (await stream.heard(last)).at;
      assert.deepEqual(
        noncesOf(stream.bings),
        noncesOf([...missed, racing, last]),
      );
      stream.socket.terminate();
    }
  });

  test("a device's new socket replaces its old one, on any relay", async (t) => {
    const { group, urls } = await deploy(t);
    const [topicId, a, b] = await group(2);
    let stream = await b.connect();
    for (const url of [b.url, ...urls]) {
      const old = stream;
      stream = await b.via(url).connect();
      assert.deepEqual(await old.ended(), { code: 4000, reason: "replaced" });
    }
    const sent = await a.send(topicId);
    assert.equal(sent.body.online, 1);
    await stream.heard(sent);
  });

  test("cards come at connect, on registering and on each change, and never one's own", async (t) => {
    const { device, clock } = await deploy(t);
    const [topicId, a, b] = [newTopic(), device(0), device(1)];
    const [first, second, ofB] = times(3, () => sealed());
    await a.register(topicId, first);
    const firstAt = clock.now();
    const [streamA, streamB] = [await a.connect(), await b.connect()];
    assert.deepEqual(streamA.cards(topicId), []);

    clock.advance(1000);
    await b.register(topicId, ofB);
    assert.deepEqual(await until(() => streamB.cards(topicId)), [
      { ...first, at: firstAt },
    ]);
    await until(() => streamA.cards(topicId)[0].nonceB64 === ofB.nonceB64);

    await a.register(topicId, {});
    await a.register(topicId, first);
    const again = await b.connect();
    assert.deepEqual(again.cards(topicId), [{ ...first, at: firstAt }]);

    clock.advance(-DAY);
    await a.register(topicId, second);
    await until(() => again.all("cards").length === 2);
    assert.deepEqual(again.cards(topicId), [{ ...second, at: firstAt + 1 }]);
    await a.unregister(topicId);
    await until(() => again.cards(topicId).length === 0);
  });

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
