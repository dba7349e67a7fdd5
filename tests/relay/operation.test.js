/**
 * operation.test.js
 * Starting, watching and stopping the real command.
 */

import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { homedir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { readSettings } from "../../relay/settings.js";
import Device, { newTopic, noncesOf, sealed } from "./support/Device.js";
import {
  freePort,
  launchRelay,
  startRelayProcess,
  tempFolder,
} from "./support/processes.js";
import { startRedis } from "./support/redis.js";
import { formGroup } from "./support/relays.js";
import { until } from "./support/until.js";

/** Asserts that the relay ends with status 1 and one line, which it gives. */
async function assertRefusesToStart(env, reason) {
  const relay = launchRelay(env);
  assert.equal((await until(() => relay.exit)).code, 1);
  assert.match(relay.output, /^Group Soundboard could not start\. .*\n$/);
  assert.match(relay.output, reason);
  return relay.output;
}

test("the defaults are safe, and an empty variable is an unset one", () => {
  const settings = readSettings({ PORT: "", REDIS_URL: " " });
  const { port, host, redisUrl, trustProxy, ipLimitFactor, metrics } = settings;
  assert.deepEqual(
    [port, host, redisUrl, trustProxy, ipLimitFactor, metrics],
    [8080, "127.0.0.1", null, null, 1, null],
  );
  assert.ok(settings.dataDir.startsWith(homedir()));
});

test("a bad setting is named", () => {
  for (const [name, values] of Object.entries({
    PORT: ["http", "-1", "65536", "80.5", "1e3"],
    METRICS_PORT: ["on"],
    REDIS_URL: ["localhost:6379", "http://host", "redis://", "redis://host/db"],
    TRUST_PROXY: ["maybe", "11", "10.0.0.0/33", "10.0.0.1,"],
    IP_LIMITS: ["of", "-2"],
    MAX_DATA_MB: ["0", "1GB"],
    MAX_SOCKETS: ["many"],
    STUN_PORT: ["on", "65536"],
    STUN_HOST: ["example.com"],
    STUN_PUBLIC: ["stun:host:1", "host:0", "::1"],
  })) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        new RegExp(`^Error: ${name} must be`),
        value,
      );
    }
  }
});

test("a fault at start is one clear line", async (t) => {
  const DATA_DIR = tempFolder();
  const running = await startRelayProcess({ DATA_DIR });
  t.after(() => running.stop());
  const [newer, damaged] = [tempFolder(), tempFolder()];
  new Database(join(newer, "relay.sqlite"))
    .exec("PRAGMA user_version = 99")
    .close();
  writeFileSync(join(damaged, "relay.sqlite"), "Not a database. ".repeat(100));

  await Promise.all([
    assertRefusesToStart({ PORT: "eighty" }, /PORT must be a port number/),
    assertRefusesToStart({ PORT: running.port }, /already in use.* set PORT/),
    assertRefusesToStart({ METRICS_PORT: running.port }, /set METRICS_PORT/),
    assertRefusesToStart({ DATA_DIR }, /Another relay is already using it/),
    assertRefusesToStart({ DATA_DIR: newer }, /newer relay \(schema 99/),
    assertRefusesToStart({ DATA_DIR: damaged }, /DATA_DIR .* not a database/),
    assertRefusesToStart(
      { DATA_DIR: join(damaged, "relay.sqlite") },
      /DATA_DIR .* cannot be used/,
    ),
  ]);
  assert.equal((await fetch(`${running.url}/healthz`)).status, 200);
});

test("a Redis that cannot be used is explained, without its password", async (t) => {
  const redis = await startRedis();
  t.after(() => redis.stop());
  await redis.call("SET", "sb:schema", 99);
  await redis.call(
    "ACL",
    "SETUSER",
    "relay",
    "on",
    ">right",
    "~sb:*",
    "&sb:*",
    "+@all",
  );
  const at = (port, password) => ({
    REDIS_URL: `redis://relay:${password}@127.0.0.1:${port}`,
  });
  const lines = await Promise.all([
    assertRefusesToStart(
      at(await freePort(), "hunter2"),
      /REDIS_URL .* ECONNREFUSED/,
    ),
    assertRefusesToStart(at(redis.port, "hunter2"), /WRONGPASS/),
    assertRefusesToStart(at("x", "hunter2"), /REDIS_URL must be/),
    assertRefusesToStart(at(redis.port, "right"), /newer relay \(schema 99/),
  ]);
  assert.doesNotMatch(lines.join(), /hunter2/);
});

test("a signal closes sockets, finishes calls under way and keeps the data", async () => {
  const env = { DATA_DIR: tempFolder(), PORT: await freePort() };
  const relay = await startRelayProcess(env);
  const [topicId, a, b] = await formGroup([relay.url], 2);
  const stream = await b.connect();
  const bing = { topicId, ...sealed() };
  const headers = {
    authorization: `Bearer ${a.secret}`,
    expect: "100-continue",
  };
  const call = request(`${relay.url}/v1/send`, { method: "POST", headers });
  await once(call, "continue");

  relay.signal("SIGINT");
  assert.deepEqual(await stream.ended(), {
    code: 1001,
    reason: "shutting_down",
  });
  relay.signal("SIGINT");
  const [response] = await once(call.end(JSON.stringify(bing)), "response");
  assert.equal(response.resume().statusCode, 200);
  assert.deepEqual(await until(() => relay.exit), { code: 0, signal: null });

  const again = await startRelayProcess(env);
  assert.deepEqual(noncesOf((await until(() => b.connect())).bings), [
    bing.nonceB64,
  ]);
  await again.stop();
});

test("metrics have their own port, and no secret, ID or address is kept or shown", async (t) => {
  const DATA_DIR = tempFolder();
  const relay = await startRelayProcess({
    DATA_DIR,
    METRICS_PORT: "0",
    TRUST_PROXY: "1",
  });
  t.after(() => relay.stop());
  const [, port] = await relay.printed(/Metrics are on port (\d+)/);
  const [address, topicId] = ["192.0.2.77", newTopic()];
  const [a, b] = [0, 1].map(
    () => new Device(relay.url, { "x-forwarded-for": address }),
  );
  await Promise.all([a.register(topicId, sealed()), b.register(topicId)]);
  await b.connect();
  const stream = await b.connect();
  await stream.heard(await a.send(topicId));
  await a.call("POST", "/v1/send", "{");
  await a.call("GET", `/v1/${topicId}`);

  const metrics = await until(async () => {
    const lines = await (
      await fetch(`http://127.0.0.1:${port}/metrics`)
    ).text();
    return lines.includes("\nrelay_sockets 1\n") && lines;
  });
  for (const line of [
    "relay_store_up 1",
    'relay_bings_total{kind="live"} 1',
    'relay_drops_total{reason="replaced"} 1',
    'relay_request_seconds_count{method="POST",route="/v1/send",status="200"} 1',
    'relay_request_seconds_count{method="POST",route="/v1/send",status="400"} 1',
  ]) {
    assert.ok(metrics.includes(`\n${line}\n`), line);
  }
  assert.equal((await fetch(`${relay.url}/metrics`)).status, 404);

  const stored = readdirSync(DATA_DIR)
    .map((name) => readFileSync(join(DATA_DIR, name), "latin1"))
    .join();
  assert.ok(stored.includes(topicId));
  assert.doesNotMatch(
    stored,
    new RegExp([a.secret, b.secret, address].join("|")),
  );
  assert.doesNotMatch(
    metrics + relay.output,
    new RegExp(`[0-9a-f]{32}|${address}`),
  );
});
