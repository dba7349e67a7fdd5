import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { newRelayIdentity } from "../../core/identity.js";
import { OFFER_BYTES, TAG_BYTES } from "../../core/limits.js";
import { createLocalHub } from "../../src/sync/transport/localTransport.js";
import { createRelayTransport } from "../../src/sync/transport/relayTransport.js";
import { newTopic, sealed } from "../relay/support/Device.js";
import { until } from "../relay/support/until.js";
import { randomBytes } from "../support/boards.js";
import { listenTo, startRelay } from "./support.js";

const BACKENDS = {
  async relay(t, now) {
    const { url, stop } = await startRelay(t, { now });
    return {
      open: ({ secret }) => createRelayTransport({ relay: url, secret }),
      breakNetwork: stop,
    };
  },
  async local(t, now) {
    const hub = createLocalHub({ now });
    return {
      open: ({ pushSubscriptionId }) => hub.transportFor(pushSubscriptionId),
      breakNetwork: () => hub.setOffline(true),
    };
  },
};

for (const [name, startBackend] of Object.entries(BACKENDS)) {
  /** Two devices that listen on one topic, and a clock to move. */
  async function setUp(t) {
    const clock = { now: Date.now() };
    const backend = await startBackend(t, () => clock.now);
    const topicId = newTopic();
    async function device() {
      const identity = newRelayIdentity(randomBytes);
      const transport = backend.open(identity);
      const id = identity.pushSubscriptionId;
      assert.equal((await transport.registerTopic(topicId, id)).status, 200);
      const heard = listenTo(t, transport);
      await until(() => heard.states.includes("connected"));
      return { ...transport, id, heard };
    }
    const bing = (topic = topicId) => ({ topicId: topic, ...sealed() });
    return {
      a: await device(),
      b: await device(),
      topicId,
      bing,
      clock,
      backend,
    };
  }

  describe(`the ${name} PushTransport`, () => {
    if (name === "relay") {
      test("hands over, and catches up", async (t) => {
        const { a, b, bing, clock } = await setUp(t);
        const [topicId, handover] = [newTopic(), sealed(2000)];
        await a.registerTopic(topicId, a.id);
        const earlier = bing(topicId);
        await a.send(earlier);
        const { at } = await a.putHandover(topicId, a.id, handover);
        assert.deepEqual(
          await b.registerTopic(topicId, b.id, undefined, { catchUp: true }),
          {
            status: 200,
            now: clock.now,
            bings: [{ ...earlier, at: clock.now }],
          },
        );
        assert.deepEqual(await until(() => b.heard.handovers[0]), {
          type: "handover",
          topicId,
          ...handover,
          at,
        });
      });

      test("finds who is online, passes an offer, and says where STUN is", async (t) => {
        const { a, b, topicId } = await setUp(t);
        await b.registerTopic(topicId, b.id, sealed());
        const [{ handle: to }] = (await a.listOnline(topicId)).online;
        const offer = sealed(OFFER_BYTES + TAG_BYTES);
        assert.deepEqual(await a.sendOffer({ topicId, to, ...offer }), {
          status: 200,
          delivered: true,
        });
        const { cipherB64 } = await until(() => b.heard.offers[0]);
        assert.equal(cipherB64, offer.cipherB64);
        assert.match(a.heard.readies[0].stunUrl, /^stun:127\.0\.0\.1:\d+$/);
      });
    }

    test("delivers to the others and not to the sender", async (t) => {
      const { a, b, bing, topicId } = await setUp(t);
      const envelope = bing();
      assert.deepEqual(await a.send(envelope), {
        status: 200,
        recipients: 1,
        online: 1,
      });
      const { type, at, ...delivered } = await until(() => b.heard.bings[0]);
      assert.deepEqual(delivered, envelope);
      assert.deepEqual(
        [a.heard.bings, a.heard.readies[0].topics],
        [[], [topicId]],
      );
    });

    test("gives 429 to the same device or topic within 5 s, then 200", async (t) => {
      const { a, b, bing, clock } = await setUp(t);
      const other = newTopic();
      await a.registerTopic(other, a.id);
      await a.send(bing());
      clock.now += 4000;
      for (const answer of [await b.send(bing()), await a.send(bing(other))]) {
        assert.deepEqual([answer.status, answer.retryAfterMs], [429, 1000]);
      }
      clock.now += 1000;
      assert.equal((await b.send(bing())).status, 200);
    });

    test("accepts a retry without delivering it twice", async (t) => {
      const { a, b, bing, clock } = await setUp(t);
      const [first, second] = [bing(), bing()];
      await a.send(first);
      assert.equal((await a.send(first)).status, 200);
      clock.now += 5000;
      await a.send(second);
      await until(() => b.heard.bings.length >= 2);
      assert.deepEqual(
        b.heard.bings.map(({ nonceB64 }) => nonceB64),
        [first.nonceB64, second.nonceB64],
      );
    });

    test("tells of cards, and of unregistering", async (t) => {
      const { a, b, bing, topicId } = await setUp(t);
      const card = sealed();
      await b.registerTopic(topicId, b.id, card);
      assert.equal(
        (await until(() => a.heard.cards[topicId]?.[0])).cipherB64,
        card.cipherB64,
      );
      assert.equal((await a.unregisterTopic(topicId, b.id)).status, 403);
      assert.equal((await b.unregisterTopic(topicId, b.id)).status, 200);
      await until(() => a.heard.cards[topicId].length === 0);
      assert.equal((await b.send(bing())).status, 403);
      assert.equal((await a.send(bing())).recipients, 0);
    });

    test("rejects on a network error", async (t) => {
      const { a, bing, backend } = await setUp(t);
      await backend.breakNetwork();
      await assert.rejects(a.send(bing()));
    });
  });
}
