/**
 * offers.test.js
 * Who is online, and sealed offers between two subscribers, on every store.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import { OFFER_BYTES, TAG_BYTES } from "../../core/limits.js";
import { newTopic, sealed } from "./support/Device.js";
import { formGroup, onEveryStore, startRelay } from "./support/relays.js";
import { times } from "./support/steps.js";
import { until } from "./support/until.js";

const SIZE = OFFER_BYTES + TAG_BYTES;

/** Gives `receiver` a card and a stream, and gives `[stream, handle]`. */
async function comeOnline(topicId, receiver, asker) {
  await receiver.register(topicId, sealed());
  const stream = await receiver.connect();
  return [stream, (await asker.online(topicId)).body.online[0].handle];
}

onEveryStore((deploy) => {
  test("the list has the other subscribers with a stream and a card", async (t) => {
    const { group, device, urls } = await deploy(t);
    const [topicId, ann, bob, away, cardless] = await group(4);
    const card = sealed();
    await bob.register(topicId, card);
    for (const one of [ann, away]) await one.register(topicId, sealed());
    const [stream] = await Promise.all(
      [bob, ann, cardless].map((one) => one.connect()),
    );
    const { online } = (await ann.online(topicId)).body;
    assert.deepEqual(online, [{ handle: online[0].handle, ...card }]);
    assert.match(online[0].handle, /^[0-9a-f]{32}$/);
    assert.notEqual(online[0].handle, bob.id);
    const elsewhere = await ann.via(urls.at(-1)).online(topicId);
    assert.deepEqual(elsewhere.body.online, online);

    const other = newTopic();
    await Promise.all([ann.register(other), bob.register(other, card)]);
    const [{ handle }] = (await ann.online(other)).body.online;
    assert.notEqual(handle, online[0].handle);

    const { status, body } = await device().online(topicId);
    assert.deepEqual([status, body.error], [403, "not_subscribed"]);
    await stream.close();
    await until(async () => !(await ann.online(topicId)).body.online.length);
  });

  test("an offer reaches one device, can be answered, and is not kept", async (t) => {
    const { group, device } = await deploy(t);
    const [topicId, ann, bob, cat] = await group(3);
    const [anns, cats] = await Promise.all([ann.connect(), cat.connect()]);
    const [bobs, handle] = await comeOnline(topicId, bob, ann);

    const offer = sealed(SIZE);
    const sent = await ann.offer(topicId, handle, offer);
    assert.deepEqual(sent.body, { delivered: true });
    const { from, ...frame } = await until(() => bobs.all("offer")[0]);
    assert.deepEqual(frame, { type: "offer", topicId, ...offer });
    await bob.offer(topicId, from, sealed(SIZE));
    assert.equal((await until(() => anns.all("offer")[0])).from, handle);

    const stranger = await device().offer(topicId, handle, offer);
    assert.equal(stranger.body.error, "not_subscribed");
    for (const to of [from, bob.id]) {
      assert.equal((await ann.offer(topicId, to, offer)).body.delivered, false);
    }
    await bobs.close();
    await until(
      async () => !(await ann.offer(topicId, handle, offer)).body.delivered,
    );
    assert.deepEqual((await bob.connect()).all("offer"), []);
    assert.deepEqual(cats.all("offer"), []);
  });
});

test("an offer has one size and exactly its fields", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, ann] = await formGroup([url], 1);
  for (const [to, body, reason] of [
    [newTopic(), sealed(SIZE - 1), /cipherB64 must be 3088 bytes/],
    [newTopic(), sealed(SIZE + 1), /cipherB64 must be 3088 bytes/],
    [newTopic(), sealed(2 * SIZE), /at most 5120 bytes/],
    [newTopic(), { ...sealed(SIZE), label: "Hi" }, /must be exactly/],
    ["Bob", sealed(SIZE), /to must be 32/],
  ]) {
    assert.match((await ann.offer(topicId, to, body)).body.message, reason);
  }
});

test("offers are limited by device and by address", async (t) => {
  const addressLimits = { offers: { burst: 1000, perSecond: 0.001 } };
  const { url } = await startRelay(t, {}, { addressLimits });
  const [topicId, ...devices] = await formGroup([url], 18);
  const flood = async (device, count) => {
    const calls = times(count, () =>
      device.offer(topicId, topicId, sealed(SIZE)),
    );
    return (await Promise.all(calls)).map(({ body }) => body.error);
  };
  const errors = await flood(devices.pop(), 300);
  assert.ok(errors.filter((error) => !error).length >= 60);
  assert.ok(errors.includes("too_many_offers"));
  for (const device of devices) errors.push(...(await flood(device, 60)));
  assert.equal(errors.filter((error) => !error).length, 1000);
  assert.equal(errors.at(-1), "address_limited");
});

test("offers to a device that is not reading never cost it its stream", async (t) => {
  const { app, url } = await startRelay(t);
  const [topicId, ann, bob] = await formGroup([url], 2);
  const [stream, from] = await comeOnline(topicId, bob, ann);
  stream.socket.pause();
  // Past the rate limits, and far more than the system's buffers hold.
  const offer = { topicId, from, ...sealed(SIZE) };
  for (let i = 0; i < 10_000; i += 1) await app.store.passOffer(offer, bob.id);
  const bing = await ann.send(topicId);
  stream.socket.resume();
  await stream.heard(bing);
  assert.equal(stream.closed, null);
  assert.ok(stream.all("offer").length < 10_000);
});
