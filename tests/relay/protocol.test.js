/**
 * protocol.test.js
 * The wire protocol, through real sockets, on every store.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import * as limits from "../../core/limits.js";
import { newTopic, noncesOf, sealed } from "./support/Device.js";
import { onEveryStore } from "./support/relays.js";
import { backlog, sendMany, statusesOf, times } from "./support/steps.js";
import { until } from "./support/until.js";

const WINDOW = limits.SEND_INTERVAL_MS;
const DAY = 24 * 60 * 60 * 1000;

onEveryStore((deploy) => {
  test("a bing reaches the others, not its sender, and the answer says who is online", async (t) => {
    const { group, clock, urls } = await deploy(t);
    const stun = { port: Number(new URL(urls[0]).port) };
    const [topicId, a, b, c] = await group(4);
    const [ownStream, ...streams] = await Promise.all(
      [a, b, c].map((device) => device.connect()),
    );
    assert.deepEqual(ownStream.frames, [
      { type: "cards", topicId, digest: "", ownAt: null, cards: [] },
      { type: "ready", version: 2, now: clock.now(), topics: [topicId], stun },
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
});
