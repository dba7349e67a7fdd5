/**
 * guards.test.js
 * What keeps one client from using up the relay. Addresses here are only text
 * in a header: every connection is to this test's own relay on loopback.
 */

import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { clientNetwork } from "../../relay/clientAddress.js";
import RecentMap from "../../relay/RecentMap.js";
import { readSettings } from "../../relay/settings.js";
import Device, {
  newTopic,
  noncesOf,
  sealed,
  Stream,
} from "./support/Device.js";
import { formGroup, startRelay } from "./support/relays.js";
import { until } from "./support/until.js";

const NEVER = 1e-6;
const few = (kind, burst, perSecond = NEVER) => ({
  addressLimits: { [kind]: { burst, perSecond } },
});
const from = (url, address) => new Device(url, { "x-forwarded-for": address });

async function statusesOfRegistering(devices) {
  const statuses = [];
  for (const device of devices)
    statuses.push((await device.register(newTopic())).status);
  return statuses;
}

test("forwarded addresses have separate limits with TRUST_PROXY, and are ignored without", async (t) => {
  const addresses = ["192.0.2.1", "192.0.2.1", "192.0.2.2"];
  for (const [env, expected] of [
    [{ TRUST_PROXY: "1" }, [200, 429, 200]],
    [{}, [200, 429, 429]],
    [{ IP_LIMITS: "2" }, [200, 200, 429]],
    [{ IP_LIMITS: "off" }, [200, 200, 200]],
  ]) {
    const { url } = await startRelay(t, env, few("requests", 1));
    assert.deepEqual(
      await statusesOfRegistering(
        addresses.map((address) => from(url, address)),
      ),
      expected,
    );
  }
});

test("a client cannot choose its own address, and IPv6 counts by /64", () => {
  const networkOf = (TRUST_PROXY, remoteAddress, forwarded) =>
    clientNetwork(
      { socket: { remoteAddress }, headers: { "x-forwarded-for": forwarded } },
      readSettings({ TRUST_PROXY }).trustProxy,
    );
  const chain = "203.0.113.9, 192.0.2.1, 10.0.0.2";
  for (const [trust, peer, forwarded, expected] of [
    ["true", "127.0.0.1", chain, "10.0.0.2"],
    ["2", "127.0.0.1", chain, "192.0.2.1"],
    ["loopback, 10.0.0.0/8", "::ffff:127.0.0.1", chain, "192.0.2.1"],
    ["10.0.0.2", "198.51.100.7", chain, "198.51.100.7"],
    ["false", "127.0.0.1", chain, "127.0.0.1"],
    ["1", "127.0.0.1", "192.0.2.1:5678", "192.0.2.1"],
    ["1", "127.0.0.1", "192.0.2.1, unknown", "127.0.0.1"],
    ["1", "::1", "[2001:db8:0:1::5]:443", "8193:3512:0:1"],
    ["", "2001:db8:0:1:ffff::9", undefined, "8193:3512:0:1"],
    ["", "2001:db8:0:2::9%eth0", undefined, "8193:3512:0:2"],
    ["", "::ffff:192.0.2.1", undefined, "192.0.2.1"],
  ]) {
    assert.equal(networkOf(trust, peer, forwarded), expected);
  }
});

test("an address that is out of requests is told how long to wait, and then gets in", async (t) => {
  const { url } = await startRelay(t, {}, few("requests", 2, 4));
  const device = new Device(url);
  const refused = await until(async () => {
    const answer = await device.register(newTopic());
    return answer.status === 429 && answer;
  });
  assert.equal(refused.body.error, "address_limited");
  assert.ok(refused.body.retryAfterMs > 0 && refused.body.retryAfterMs <= 250);
  assert.equal(refused.headers.get("retry-after"), "1");
  await until(async () => (await device.register(newTopic())).status === 200);
});

test("pages, preflights and health checks use no allowance", async (t) => {
  const extend = (app) => app.get("/*", async () => "page");
  const { url } = await startRelay(t, {}, { ...few("requests", 1), extend });
  for (let round = 0; round < 5; round += 1) {
    assert.equal(await (await fetch(`${url}/app/index.html`)).text(), "page");
    assert.equal((await fetch(`${url}/healthz`)).status, 200);
    assert.equal(
      (await fetch(`${url}/v1/send`, { method: "OPTIONS" })).status,
      204,
    );
  }
  assert.equal((await fetch(`${url}/v1/else`)).status, 404);
  await assert.rejects(Stream.open(url), /429/);
});

test("only new subscriptions and accepted sends count against an address", async (t) => {
  const addressLimits = {
    ...few("subscriptions", 2).addressLimits,
    ...few("sends", 2).addressLimits,
  };
  let time = Date.now();
  const { url } = await startRelay(t, {}, { addressLimits, now: () => time });
  const [topicId, a] = await formGroup([url], 1);
  await a.register(topicId);
  assert.deepEqual(await statusesOfRegistering([a, a]), [200, 429]);
  assert.equal((await a.register(topicId, sealed())).status, 200);

  const errors = [];
  for (const stepMs of [0, 0, 0, 5000, 5000]) {
    time += stepMs;
    errors.push((await a.send(topicId)).body.error);
  }
  assert.deepEqual(errors, [
    undefined,
    "rate_limited",
    "rate_limited",
    undefined,
    "address_limited",
  ]);
});

test("a large replay costs its address more than a small one", async (t) => {
  const { url } = await startRelay(
    t,
    { TRUST_PROXY: "1" },
    { ...few("requests", 3), sendIntervalMs: 0 },
  );
  const [topicId, a, b] = [
    newTopic(),
    from(url, "192.0.2.1"),
    from(url, "192.0.2.2"),
  ];
  await Promise.all([a.register(topicId), b.register(topicId)]);
  for (let count = 0; count < 50; count += 1) {
    a.headers["x-forwarded-for"] = `198.51.100.${count}`;
    await a.send(topicId, sealed(1024));
  }
  await a.connect();
  await a.connect();
  assert.equal((await b.connect()).bings.length, 50);
  await assert.rejects(b.connect(), /429/);
});

test("sockets are capped for an address and for the relay, and a close makes room", async (t) => {
  const { url } = await startRelay(
    t,
    { TRUST_PROXY: "1", MAX_SOCKETS: "3" },
    { addressLimits: { sockets: 2 } },
  );
  const open = (address) => from(url, address).connect();
  const [first] = [await open("192.0.2.1"), await open("192.0.2.1")];
  await assert.rejects(open("192.0.2.1"), /429/);
  await open("192.0.2.2");
  await assert.rejects(open("192.0.2.3"), /503/);
  await first.close();
  await until(() => open("192.0.2.1"));
});

test("idle connections are capped for an address", async (t) => {
  const { url } = await startRelay(
    t,
    {},
    { addressLimits: { connections: 2 } },
  );
  const sockets = [];
  while (sockets.length < 3) {
    sockets.push(connect(new URL(url).port, "127.0.0.1").resume());
    await once(sockets.at(-1), "connect");
  }
  await until(() => sockets[2].closed);
  assert.deepEqual(
    sockets.map((socket) => socket.closed),
    [false, false, true],
  );
  for (const socket of sockets) socket.destroy();
  await until(async () => (await fetch(`${url}/healthz`)).ok);
});

test("the table of addresses stays bounded, and keeps an entry for its lifetime", () => {
  const map = new RecentMap(1000, 10);
  for (let key = 0; key < 100; key += 1) map.set(key, true, 0);
  assert.deepEqual([map.get(79), map.get(80)], [undefined, true]);
  map.set("kept", true, 999);
  for (const time of [1000, 1999]) map.set("other", true, time);
  assert.ok(map.get("kept"));
  map.set("other", true, 2999);
  assert.equal(map.get("kept"), undefined);
});

test("a socket that never says hello, or never stops talking, is closed", async (t) => {
  const silent = await Stream.open(
    (await startRelay(t, {}, { helloMs: 50 })).url,
  );
  assert.deepEqual(await silent.ended(), { code: 1008, reason: "no_hello" });

  const { url } = await startRelay(t);
  for (const method of ["send", "pong"]) {
    const stream = await new Device(url).connect();
    for (let count = 0; count < 200; count += 1) stream.socket[method]("");
    assert.deepEqual(await stream.ended(), {
      code: 1008,
      reason: "too_many_frames",
    });
  }
});

test("a half-open socket is dropped after two missed pongs, and a live one stays", async (t) => {
  const { url } = await startRelay(t, {}, { heartbeatMs: 200 });
  const [topicId, a, b, c] = await formGroup([url], 3);
  const live = await b.connect();
  const deaf = await c.connect({}, { autoPong: false });
  assert.equal((await deaf.ended()).code, 1006);
  assert.deepEqual(deaf.all("ping"), [{ type: "ping" }, { type: "ping" }]);
  await until(() => live.all("ping").length >= 4);
  assert.deepEqual((await a.send(topicId)).body, { recipients: 2, online: 1 });
});

test("a reader that stops reading is dropped, and holds nobody up", async (t) => {
  const { url, app } = await startRelay(t, {}, { sendIntervalMs: 0 });
  const [topicId, a, b] = await formGroup([url], 2);
  const stalled = await b.connect();
  stalled.socket.pause();
  // The system's buffers take megabytes first, so the store is called directly.
  const send = () => app.store.send(a.id, { topicId, ...sealed(1024) });
  await until(
    async () =>
      (await Promise.all(Array.from({ length: 500 }, send))).at(-1).online ===
      0,
  );
  stalled.socket.terminate();
  assert.equal((await b.connect()).bings.length, 50);
});

test("the largest backlog arrives whole, before a bing and a card that came meanwhile", async (t) => {
  const { url, app } = await startRelay(
    t,
    { IP_LIMITS: "off" },
    { sendIntervalMs: 0 },
  );
  const [a, b] = [new Device(url), new Device(url)];
  const topics = Array.from({ length: 200 }, newTopic).sort();
  await Promise.all(
    topics.flatMap((topicId) =>
      [a, b].map((device) => device.register(topicId)),
    ),
  );
  await Promise.all(
    topics.flatMap((topicId) =>
      Array.from({ length: 50 }, () =>
        app.store.send(a.id, { topicId, ...sealed(1024) }),
      ),
    ),
  );

  const stream = await b.greet();
  await once(stream.socket, "message");
  stream.socket.pause();
  const [first, last, card] = [topics[0], topics.at(-1), sealed()];
  const [early, late] = [await a.send(first), await a.send(last)];
  await a.register(first, card);
  stream.socket.resume();
  await until(() => stream.cards(first)[0].nonceB64 === card.nonceB64);
  const end = await a.send(first);
  await stream.heard(end);

  const inTopic = (topicId) =>
    noncesOf(stream.bings.filter((bing) => bing.topicId === topicId));
  assert.deepEqual(inTopic(first).slice(50), noncesOf([early, end]));
  assert.deepEqual(
    inTopic(last).filter((nonce) => nonce === late.nonceB64),
    [late.nonceB64],
  );
  assert.ok(topics.every((topicId) => inTopic(topicId).length >= 50));
  const readyAt = stream.frames.indexOf(stream.ready);
  assert.ok(
    stream.frames.findIndex((frame) => frame.nonceB64 === early.nonceB64) >
      readyAt,
  );
});

test("card changes in a large topic share frames, and end with the right cards", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, changer, ...others] = await formGroup([url], 100);
  await Promise.all(
    others.map((device) => device.register(topicId, sealed(1024))),
  );
  const [stream] = await Promise.all(
    others.slice(0, 50).map((device) => device.connect()),
  );
  let card;
  for (let count = 0; count < 40; count += 1)
    await changer.register(topicId, (card = sealed()));
  await until(() => noncesOf(stream.cards(topicId)).includes(card.nonceB64));
  assert.ok(stream.all("cards").length < 40);
});

test("an address that is out of card bytes waits for its cards, and another does not", async (t) => {
  const { url } = await startRelay(
    t,
    { TRUST_PROXY: "1" },
    few("cardBytes", 1000, 1),
  );
  async function watchedCard(address, bytes) {
    const [topicId, watcher, changer] = [
      newTopic(),
      from(url, address),
      new Device(url),
    ];
    await watcher.register(topicId);
    const stream = await watcher.connect();
    const first = sealed(bytes);
    await changer.register(topicId, first);
    await until(() => stream.cards(topicId)?.length);
    const second = sealed(16);
    await changer.register(topicId, second);
    return { first, second, seen: () => noncesOf(stream.cards(topicId))[0] };
  }
  const greedy = await watchedCard("192.0.2.1", 1024);
  const modest = await watchedCard("192.0.2.2", 16);
  await until(() => modest.seen() === modest.second.nonceB64);
  assert.equal(greedy.seen(), greedy.first.nonceB64);
});
