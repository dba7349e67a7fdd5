/**
 * faults.test.js
 * Crashes, cuts, wipes and full disks: no accepted bing is lost, no 200 is
 * false, and the relay recovers by itself.
 */

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import Device, { newTopic, noncesOf, sealed } from "./support/Device.js";
import Follower, { startTraffic } from "./support/Follower.js";
import {
  freePort,
  startRelayProcess,
  tempFolder,
} from "./support/processes.js";
import {
  createClock,
  formGroup,
  onEveryStore,
  startRelay,
} from "./support/relays.js";
import { until } from "./support/until.js";

const health = async (url) => (await fetch(`${url}/healthz`)).status;

const fixedPlace = async () => ({
  DATA_DIR: tempFolder(),
  PORT: await freePort(),
  IP_LIMITS: "off",
});

test("ten kill -9s under load lose no accepted bing and repeat none", async (t) => {
  const env = await fixedPlace();
  let relay = await startRelayProcess(env);
  t.after(() => relay.stop());
  const traffic = await startTraffic(t, [relay.url], 600);
  for (let kills = 0; kills < 10; kills += 1) {
    await traffic.burst(60);
    await relay.stop("SIGKILL");
    relay = await startRelayProcess(env);
  }
  await traffic.finish();
  assert.deepEqual(
    [...traffic.statuses].filter((status) => status !== "cut"),
    [200],
  );
});

test("a restart keeps both 5 s windows and the memory of a nonce", async (t) => {
  const [env, { now, advance }] = [{ DATA_DIR: tempFolder() }, createClock()];
  const first = await startRelay(t, env, { now });
  const [topicId, a, b] = await formGroup([first.url], 2);
  const otherTopic = newTopic();
  await a.register(otherTopic);
  const sent = await a.send(topicId);
  await first.app.close();

  advance(2000);
  const { url } = await startRelay(t, env, { now });
  assert.equal((await b.via(url).send(topicId)).body.retryAfterMs, 3000);
  assert.equal((await a.via(url).send(otherTopic)).body.retryAfterMs, 3000);
  assert.equal((await a.via(url).send(topicId, sent)).status, 200);
});

test("after the database is wiped, devices repair their registrations and old cursors do no harm", async (t) => {
  const env = await fixedPlace();
  let relay = await startRelayProcess(env);
  const [topicId, a] = await formGroup([relay.url], 1);
  const b = new Follower([relay.url], [topicId]);
  t.after(() => b.stop() ?? relay.stop());
  await until(() => b.isReady);
  const before = await a.send(topicId);
  await b.stream.heard(before);

  await relay.stop("SIGKILL");
  relay = await startRelayProcess({ ...env, DATA_DIR: tempFolder() });
  await until(() => b.connects === 2);
  assert.deepEqual(b.stream.ready.topics, []);
  assert.equal(
    (await until(() => a.send(topicId))).body.error,
    "not_subscribed",
  );
  await a.register(topicId);
  const after = await a.send(topicId);
  await b.stream.heard(after);
  assert.deepEqual(noncesOf(b.bings), noncesOf([before, after]));
});

test(
  "a disk that takes no more gives 503 and no delivery, until there is room",
  { skip: process.platform !== "linux" && "needs prlimit" },
  async (t) => {
    const DATA_DIR = tempFolder();
    const relay = await startRelayProcess({ DATA_DIR });
    t.after(() => relay.stop());
    const limitFiles = (bytes) =>
      execFileSync("prlimit", [`--pid=${relay.pid}`, `--fsize=${bytes}:`]);
    const [topicId, a, b] = await formGroup([relay.url], 2);
    const stream = await b.connect();

    limitFiles(0);
    const bing = sealed();
    for (const answer of [
      await a.send(topicId, bing),
      await a.send(topicId),
      await a.register(newTopic()),
    ]) {
      assert.deepEqual(
        [answer.status, answer.body.error],
        [503, "unavailable"],
      );
    }
    assert.equal(await health(relay.url), 503);
    assert.deepEqual((await a.connect()).ready.topics, [topicId]);
    await relay.printed(/SQLITE_IOERR/);
    assert.doesNotMatch(relay.output, /[0-9a-f]{32}/);

    limitFiles("unlimited");
    assert.equal(await health(relay.url), 200);
    assert.equal((await a.send(topicId, bing)).status, 200);
    await stream.heard(bing);
    assert.deepEqual(noncesOf(stream.bings), [bing.nonceB64]);
  },
);

test("the database stops at MAX_DATA_MB, and takes bings again once old ones expire", async (t) => {
  const [DATA_DIR, { now, advance }] = [tempFolder(), createClock()];
  const { url, app } = await startRelay(
    t,
    { DATA_DIR, MAX_DATA_MB: "1" },
    { now, sendIntervalMs: 0 },
  );
  const device = new Device(url);
  const topics = Array.from({ length: 30 }, newTopic);
  await Promise.all(topics.map((topicId) => device.register(topicId)));
  let count = 0;
  const send = () => device.send(topics[count++ % topics.length], sealed(1024));
  let answer;
  do answer = await send();
  while (answer.status === 200 && count < 1500);
  assert.equal(answer.status, 503);
  assert.equal(await health(url), 503);

  advance(4 * 24 * 60 * 60 * 1000);
  // Sends in the same transaction still find no room, and must not stop the sweep.
  const crowding = topics.map((topicId) =>
    app.store.send(device.id, { topicId, ...sealed(1024) }).catch(() => {}),
  );
  await Promise.all([app.store.sweep(), ...crowding]);
  assert.equal(await health(url), 200);
  assert.equal((await send()).status, 200);
  await app.close();
  assert.ok(statSync(join(DATA_DIR, "relay.sqlite")).size <= 1024 * 1024);
});

onEveryStore((deploy) => {
  test("sockets cut while many topics send and replay: no loss, no repeat, no 5xx", async (t) => {
    const { urls } = await deploy(t);
    const traffic = await startTraffic(t, urls, 200);
    for (let cuts = 0; cuts < 8; cuts += 1) {
      await traffic.burst(25);
      for (const { stream } of traffic.followers) stream.socket.terminate();
    }
    await traffic.finish();
    assert.deepEqual([...traffic.statuses], [200]);
  });

  test("400 devices that reconnect at once each get what they missed", async (t) => {
    const { group, urls } = await deploy(t);
    const groups = await Promise.all(
      Array.from({ length: 100 }, () => group(5)),
    );
    const listeners = groups.flatMap(([, , ...others]) => others);
    const old = await Promise.all(listeners.map((device) => device.connect()));
    for (const { socket } of old) socket.terminate();
    const [sent, streams] = await Promise.all([
      Promise.all(groups.map(([topicId, sender]) => sender.send(topicId))),
      Promise.all(listeners.map((device) => device.via(urls[0]).connect())),
    ]);
    for (const [index, stream] of streams.entries()) {
      await stream.heard(sent[Math.floor(index / 4)]);
    }
    assert.ok(streams.every(({ bings }) => bings.length === 1));
    for (const [index, [topicId, sender]] of groups.entries()) {
      assert.equal((await sender.send(topicId, sent[index])).body.online, 4);
    }
  });
});
