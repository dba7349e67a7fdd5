/**
 * release.test.js
 * Today's relay on the stores that 0.1.0 left, with its clock set to that day.
 */

import assert from "node:assert/strict";
import { copyFileSync } from "node:fs";
import { describe, test } from "node:test";
import { BING_LIFETIME_MS } from "../../core/limits.js";
import { fixtureJson, fixturePath, sha256 } from "../support/release.js";
import Device, { noncesOf, sealed } from "./support/Device.js";
import { tempFolder } from "./support/processes.js";
import { startRedis } from "./support/redis.js";
import { createClock, startRelay } from "./support/relays.js";
import { backlog } from "./support/steps.js";

const { savedAt, secrets, topics, cards, bings } = fixtureJson("relay.json");
const [anaFirst, anaSecond, fromBen, inPair] = bings;

const STORES = {
  SQLite(t, overrides) {
    const DATA_DIR = tempFolder();
    copyFileSync(fixturePath("relay.sqlite"), `${DATA_DIR}/relay.sqlite`);
    return startRelay(t, { DATA_DIR }, overrides);
  },
  async Redis(t, overrides) {
    const redis = await startRedis();
    try {
      for (const command of fixtureJson("redis.json")) {
        await redis.call(...command);
      }
      return await startRelay(t, { REDIS_URL: redis.url }, overrides);
    } finally {
      // Added last, so that the relay closes first.
      t.after(redis.stop);
    }
  },
};

for (const [name, start] of Object.entries(STORES)) {
  async function reopen(t) {
    const clock = createClock(savedAt + 60_000);
    const { app, url } = await start(t, { now: clock.now });
    const devices = Object.entries(secrets).map(([who, secret]) => {
      const id = sha256(secret).slice(0, 32);
      return [who, Object.assign(new Device(url), { secret, id })];
    });
    return { app, clock, ...Object.fromEntries(devices) };
  }

  describe(`a ${name} store from 0.1.0`, () => {
    test("gives a device with its old secret its topics, cards and backlog", async (t) => {
      const { ben } = await reopen(t);
      const stream = await ben.connect();
      assert.deepEqual(
        stream.ready.topics.toSorted(),
        Object.values(topics).sort(),
      );
      assert.deepEqual(
        stream
          .cards(topics.family)
          .map(({ nonceB64, cipherB64 }) => ({ nonceB64, cipherB64 })),
        [cards.ana],
      );
      assert.deepEqual(
        stream.bings
          .map(({ topicId, nonceB64, cipherB64, at }) => {
            return { topicId, nonceB64, cipherB64, at };
          })
          .sort((a, b) => a.at - b.at),
        [anaFirst, anaSecond, inPair],
      );
    });

    test("honours old cursors, and when each device joined", async (t) => {
      const { ben, late } = await reopen(t);
      const since = { [topics.family]: anaFirst.at, [topics.pair]: inPair.at };
      assert.deepEqual(await backlog(ben, since), noncesOf([anaSecond]));
      assert.deepEqual(await backlog(late), noncesOf([fromBen]));
    });

    test("passes on new bings with no new registration, and a repeated one only once", async (t) => {
      const { ana, late } = await reopen(t);
      assert.equal((await ana.send(topics.family, anaSecond)).status, 200);
      const sent = await ana.send(topics.family);
      assert.deepEqual([sent.status, sent.body.recipients], [200, 2]);
      assert.deepEqual(await backlog(late), noncesOf([fromBen, sent]));
    });

    test("gives its cards a digest, and takes a handover", async (t) => {
      const { ana, ben } = await reopen(t);
      const { digest } = (await ben.connect())
        .all("cards")
        .find(({ topicId }) => topicId === topics.family);
      assert.match(digest, /^[0-9a-f]{16}$/);
      const handover = sealed();
      await ana.handOver(topics.family, handover);
      const digests = { [topics.family]: digest };
      const stream = await ben.connect({}, { digests });
      assert.equal(stream.cards(topics.family), undefined);
      assert.deepEqual(noncesOf(stream.all("handover")), [handover.nonceB64]);
    });

    test("lets its bings expire when they always would", async (t) => {
      const { app, clock, ben } = await reopen(t);
      clock.advance(anaSecond.at + BING_LIFETIME_MS - clock.now());
      await app.store.sweep();
      assert.deepEqual(await backlog(ben), noncesOf([inPair]));
    });
  });
}
