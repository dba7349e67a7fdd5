/**
 * relays.js
 * Relays inside the test's own process, on each kind of store.
 */

import { after, before, describe } from "node:test";
import { createRelay } from "../../../relay/createRelay.js";
import { readSettings } from "../../../relay/settings.js";
import Device, { newTopic } from "./Device.js";
import { tempFolder } from "./processes.js";
import { startCluster, startRedis } from "./redis.js";

/** A clock that stands still until it is moved. */
export function createClock(time = Date.UTC(2030, 0, 1)) {
  return { now: () => time, advance: (ms) => (time += ms) };
}

/** Gives `{app, url, logged}`, and closes the relay when test `t` ends. */
export async function startRelay(t, env, { extend, ...overrides } = {}) {
  const logged = [];
  const keep = (line) => logged.push(line);
  const app = await createRelay(
    readSettings({ DATA_DIR: tempFolder(), ...env }),
    {
      log: { info: keep, warn: keep },
      ...overrides,
    },
  );
  t.after(() => app.close());
  extend?.(app);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return { app, url, logged };
}

/** Gives `[topicId, ...devices]`, all subscribed, each on the next of `urls` in turn. */
export async function formGroup(urls, size) {
  const topicId = newTopic();
  const devices = Array.from(
    { length: size },
    (_, index) => new Device(urls[index % urls.length]),
  );
  for (const device of devices) await device.register(topicId);
  return [topicId, ...devices];
}

/**
 * Declares the same tests for SQLite, Redis and a Redis cluster. `declare` gets
 * `deploy(t, overrides)`, which gives an empty service with a stopped clock: one
 * relay on SQLite, two on Redis, with neighbouring devices on different relays.
 */
export function onEveryStore(declare) {
  const stores = {
    SQLite: null,
    Redis: startRedis,
    "Redis cluster": startCluster,
  };
  for (const [name, start] of Object.entries(stores)) {
    describe(name, () => {
      let redis;
      before(async () => (redis = await start?.()));
      after(() => redis?.stop());

      declare(async function deploy(t, overrides) {
        for (const node of redis?.nodes ?? []) await node.call("FLUSHALL");
        const clock = createClock();
        const env = {
          REDIS_URL: redis?.url,
          DATA_DIR: tempFolder(),
          IP_LIMITS: "off",
        };
        const relays = [];
        while (relays.length < (redis ? 2 : 1)) {
          relays.push(
            await startRelay(t, env, { now: clock.now, ...overrides }),
          );
        }
        const urls = relays.map((relay) => relay.url);
        return {
          clock,
          relays,
          urls,
          redis,
          dataDir: env.DATA_DIR,
          device: (index = 0) => new Device(urls[index % urls.length]),
          group: (size) => formGroup(urls, size),
          sweep: () => relays[0].app.store.sweep(),
        };
      });
    });
  }
}
