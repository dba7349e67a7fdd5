/**
 * redisFaults.test.js
 * What can go wrong once several relays share a Redis.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import { newTopic, noncesOf, sealed } from "./support/Device.js";
import Follower, { startTraffic } from "./support/Follower.js";
import { freePort, startRelayProcess } from "./support/processes.js";
import { startCluster, startClusterNode, startRedis } from "./support/redis.js";
import { formGroup, startRelay } from "./support/relays.js";
import { until } from "./support/until.js";

const DURABLE = { appendonly: "yes", appendfsync: "always" };

const health = async (url) => (await fetch(`${url}/healthz`)).status;

/** Gives `{redis, urls, logged}` for two relays on the Redis that is starting. */
async function twoRelays(t, starting) {
  const redis = await starting;
  const env = { REDIS_URL: redis.url, IP_LIMITS: "off" };
  const relays = [await startRelay(t, env), await startRelay(t, env)];
  t.after(() => redis.stop());
  return {
    redis,
    urls: relays.map(({ url }) => url),
    logged: relays[0].logged,
  };
}

test("relays killed in turn lose nothing, and their sockets stop counting as online", async (t) => {
  const redis = await startRedis();
  const envs = [await freePort(), await freePort()].map((PORT) => ({
    PORT,
    REDIS_URL: redis.url,
    IP_LIMITS: "off",
  }));
  const relays = await Promise.all(envs.map((env) => startRelayProcess(env)));
  t.after(() => Promise.all([...relays, redis].map((each) => each.stop())));
  const urls = relays.map(({ url }) => url);
  const traffic = await startTraffic(t, urls, 300);
  for (let kills = 0; kills < 6; kills += 1) {
    await traffic.burst(50);
    await relays[kills % 2].stop("SIGKILL");
    relays[kills % 2] = await startRelayProcess(envs[kills % 2]);
  }
  await traffic.finish();

  const [topicId, a, b] = await formGroup(urls, 2);
  await b.connect();
  const sent = await a.send(topicId);
  assert.equal(sent.body.online, 1);
  await relays[1].stop("SIGKILL");
  await until(async () => (await a.send(topicId, sent)).body.online === 0);
});

test("Redis killed under load gives 503s, then comes back with nothing lost", async (t) => {
  const { redis, urls, logged } = await twoRelays(t, startRedis(DURABLE));
  const traffic = await startTraffic(t, urls, 200);
  const [topicId, a] = await formGroup(urls, 1);
  for (let kills = 0; kills < 4; kills += 1) {
    await traffic.burst(50);
    await redis.stop();
    assert.equal((await a.send(topicId)).status, 503);
    assert.equal(await health(urls[1]), 503);
    await assert.rejects(a.connect(), /unavailable/);
    await redis.start();
  }
  await traffic.finish();
  assert.deepEqual(
    [...traffic.statuses].filter((status) => status !== 503),
    [200],
  );
  await until(() => logged.includes("Redis is back."));
  assert.doesNotMatch(logged.join(), /[0-9a-f]{32}|127\.0\.0\.1/);
});

test("a Redis that hangs gives 503, and a retry afterwards is delivered once", async (t) => {
  const { redis, urls } = await twoRelays(t, startRedis());
  const [topicId, a] = await formGroup(urls, 1);
  const b = new Follower(urls.slice(1), [topicId]);
  t.after(() => b.stop());
  await until(() => b.isReady);
  const { stream } = b;

  redis.signal("SIGSTOP");
  const bing = sealed();
  assert.equal((await a.send(topicId, bing)).status, 503);
  assert.deepEqual(await stream.ended(), { code: 1013, reason: "unavailable" });
  redis.signal("SIGCONT");
  await until(async () => (await a.send(topicId, bing)).status === 200);
  await until(() => b.isReady && b.bings.length > 0);
  assert.deepEqual(noncesOf(b.bings), [bing.nonceB64]);
});

test("a cut to only the pub/sub connection loses nothing", async (t) => {
  const { redis, urls } = await twoRelays(t, startRedis());
  const traffic = await startTraffic(t, urls, 100);
  for (let cuts = 0; cuts < 3; cuts += 1) {
    await traffic.burst(30);
    await redis.call("CLIENT", "KILL", "TYPE", "pubsub");
  }
  await traffic.finish();
});

test("a flushed Redis is noticed, so that listening devices repair themselves", async (t) => {
  const { redis, urls } = await twoRelays(t, startRedis());
  const topicId = newTopic();
  const [a, b] = urls.map((url) => new Follower([url], [topicId]));
  t.after(() => [a, b].forEach((follower) => follower.stop()));
  await until(() => a.isReady && b.isReady);
  await redis.call("FLUSHALL");
  await until(() => a.connects === 2 && b.connects === 2);
  await b.stream.heard(await a.device.send(topicId));
});

test("a Redis out of memory refuses writes whole, and still lets devices read", async (t) => {
  const { redis, urls } = await twoRelays(t, startRedis());
  const [topicId, a, b] = await formGroup(urls, 2);
  await redis.call("CONFIG", "SET", "maxmemory", 1);
  assert.equal((await a.send(topicId)).status, 503);
  assert.equal((await a.register(newTopic())).status, 503);
  assert.equal(await health(urls[0]), 503);
  const stream = await b.connect();

  await redis.call("CONFIG", "SET", "maxmemory", 0);
  assert.equal(await health(urls[0]), 200);
  const sent = await a.send(topicId);
  await stream.heard(sent);
  assert.deepEqual(noncesOf(stream.bings), [sent.nonceB64]);
});

test("a Redis that is set up to lose data is reported at start", async (t) => {
  const careless = { maxmemory: "100mb", "maxmemory-policy": "allkeys-lru" };
  const { logged } = await twoRelays(t, startRedis(careless));
  assert.match(logged.join("\n"), /appendonly off.*\n.*noeviction/);
  assert.deepEqual((await twoRelays(t, startRedis(DURABLE))).logged, []);
});

test("a cluster's failover and a moved slot lose nothing", async (t) => {
  const { redis, urls } = await twoRelays(t, startCluster());
  const [master, ...others] = redis.nodes;
  const replica = await startClusterNode();
  t.after(() => replica.stop());
  for (const node of redis.nodes) await replica.meet(node);
  await until(() => replica.call("CLUSTER", "REPLICATE", master.id));
  for (const node of redis.nodes) {
    await until(async () => /slave/.test(await node.call("CLUSTER", "NODES")));
  }
  await until(async () =>
    /master_link_status:up/.test(await replica.call("INFO", "replication")),
  );

  const traffic = await startTraffic(t, urls, 200);
  await traffic.burst(50);
  await replica.call("CLUSTER", "FAILOVER");
  await until(async () => (await replica.call("ROLE"))[0] === "master");
  await traffic.burst(50);
  await traffic.finish();

  const [source, target] = others;
  let slot;
  let keys = [];
  for (const topicId of traffic.followers[2].topicIds) {
    slot = await source.call("CLUSTER", "KEYSLOT", topicId.slice(0, 2));
    keys = await source.call("CLUSTER", "GETKEYSINSLOT", slot, 1000);
    if (keys.length > 0) break;
  }
  await target.call("CLUSTER", "SETSLOT", slot, "IMPORTING", source.id);
  await source.call("CLUSTER", "SETSLOT", slot, "MIGRATING", target.id);
  await until(async () => {
    keys = await source.call("CLUSTER", "GETKEYSINSLOT", slot, 1000);
    if (keys.length === 0) return true;
    await source.call(
      "MIGRATE",
      "127.0.0.1",
      target.port,
      "",
      0,
      5000,
      "KEYS",
      ...keys,
    );
  });
  for (const node of [target, source])
    await node.call("CLUSTER", "SETSLOT", slot, "NODE", target.id);
  await traffic.burst(100);
  await traffic.finish();
});
