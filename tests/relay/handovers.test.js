/**
 * handovers.test.js
 * Telling a topic that its group has moved, and catching up on the new one.
 */

import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BING_LIFETIME_MS,
  MAX_HANDOVER_BYTES,
  SUBSCRIPTION_LIFETIME_MS,
} from "../../core/limits.js";
import { noncesOf, sealed } from "./support/Device.js";
import { formGroup, onEveryStore, startRelay } from "./support/relays.js";
import { backlog, sendMany } from "./support/steps.js";
import { until } from "./support/until.js";

const typesOf = (stream) => stream.frames.map(({ type }) => type);

onEveryStore((deploy) => {
  test("a handover comes live, at connect and on registering, after the cards", async (t) => {
    const { group, device, clock } = await deploy(t);
    const [topicId, mover, live, away] = await group(3);
    const late = device(1);
    const [own, lives, lates] = await Promise.all(
      [mover, live, late].map((one) => one.connect()),
    );
    const handover = sealed(MAX_HANDOVER_BYTES);
    const at = clock.now();
    assert.deepEqual((await mover.handOver(topicId, handover)).body, { at });
    const frames = [{ type: "handover", topicId, ...handover, at }];

    await late.register(topicId);
    const aways = await away.connect();
    assert.deepEqual(typesOf(aways), ["cards", "handover", "ready"]);
    for (const stream of [lives, lates, aways]) {
      await until(() => stream.all("handover")[0]);
      assert.deepEqual(stream.all("handover"), frames);
      assert.equal(
        typesOf(stream)[typesOf(stream).indexOf("handover") - 1],
        "cards",
      );
    }
    assert.deepEqual(own.all("handover"), []);
  });

  test("a repeat keeps its time, and two moves at once have an order", async (t) => {
    const { group, clock } = await deploy(t);
    const [topicId, a, b, c] = await group(3);
    const [first, second, third] = [sealed(), sealed(), sealed()];
    const timeOf = async (mover, handover) =>
      (await mover.handOver(topicId, handover)).body.at;
    const told = async (one) => noncesOf((await one.connect()).all("handover"));
    const at = await timeOf(a, first);
    assert.equal(await timeOf(b, second), at + 1);
    clock.advance(1000);
    assert.equal(await timeOf(a, first), at);
    assert.deepEqual(await told(c), noncesOf([first, second]));
    assert.deepEqual(await told(a), noncesOf([second]));
    assert.equal(await timeOf(a, third), at + 1000);
    assert.deepEqual(await told(c), noncesOf([second, third]));
  });

  test("a mover keeps its card, and is no longer a recipient", async (t) => {
    const { group } = await deploy(t);
    const [topicId, sender, mover, other] = await group(3);
    await mover.register(topicId, sealed());
    const [movers, others] = await Promise.all([
      mover.connect(),
      other.connect(),
    ]);
    const [{ handle }] = (await sender.online(topicId)).body.online;
    await mover.handOver(topicId, sealed());

    const sent = await sender.send(topicId);
    assert.deepEqual(sent.body, { recipients: 1, online: 1 });
    await others.heard(sent);
    assert.deepEqual((await sender.online(topicId)).body.online, []);
    const offered = await sender.offer(topicId, handle, sealed(3088));
    assert.equal(offered.body.delivered, false);
    assert.deepEqual([movers.bings, await backlog(mover)], [[], []]);
    assert.equal((await sender.connect()).cards(topicId).length, 1);
  });

  test("a handover lasts as long as its subscription", async (t) => {
    const { group, device, clock, sweep } = await deploy(t);
    const [topicId, leaver, lapser, stayer] = await group(3);
    const count = async () => (await stayer.connect()).all("handover").length;
    for (const one of [leaver, lapser]) await one.handOver(topicId, sealed());
    clock.advance(SUBSCRIPTION_LIFETIME_MS - 1);
    await sweep();
    assert.equal(await count(), 2);
    await leaver.unregister(topicId);
    await leaver.register(topicId);
    assert.equal(await count(), 1);
    clock.advance(2);
    await sweep();
    assert.equal(await count(), 0);
    assert.equal((await stayer.send(topicId)).body.recipients, 1);
    const { body } = await device().handOver(topicId, sealed());
    assert.equal(body.error, "not_subscribed");
  });

  test("registering can ask for the kept bings from before it", async (t) => {
    const { group, device, clock } = await deploy(t);
    const [topicId, sender] = await group(1);
    const late = device(1);
    const catchUp = async () =>
      (await late.call("PUT", `${late.path(topicId)}?catchUp=true`, {})).body;
    await sendMany(clock, sender, topicId, 1);
    clock.advance(BING_LIFETIME_MS);
    const earlier = await sendMany(clock, sender, topicId, 2);
    const { now, bings } = await catchUp();
    assert.deepEqual([now, noncesOf(bings)], [clock.now(), noncesOf(earlier)]);
    assert.deepEqual(Object.keys(bings[0]).sort(), [
      "at",
      "cipherB64",
      "nonceB64",
      "topicId",
    ]);
    const later = await sendMany(clock, sender, topicId, 1);
    assert.deepEqual((await catchUp()).bings, bings);
    assert.deepEqual(await backlog(late), noncesOf(later));
  });
});

test("handovers are bounded in size, and charged to the address", async (t) => {
  const addressLimits = { handoverBytes: { burst: 70_000, perSecond: 0.001 } };
  const { url } = await startRelay(t, {}, { addressLimits });
  const [topicId, a, b] = await formGroup([url], 2);
  const large = () => sealed(MAX_HANDOVER_BYTES);
  const first = large();
  const answers = [await b.call("PUT", `${a.path(topicId)}/handover`, first)];
  for (const body of [
    sealed(MAX_HANDOVER_BYTES + 1),
    sealed(30_000),
    {},
    first,
    first,
    first,
    large(),
    large(),
  ]) {
    answers.push(await a.handOver(topicId, body));
  }
  assert.deepEqual(
    answers.map(({ status }) => status),
    [403, 400, 413, 400, 200, 200, 200, 200, 429],
  );
});

test("a topic full of handovers costs a slow reader nothing but time", async (t) => {
  const { url } = await startRelay(t, { IP_LIMITS: "off" });
  const [topicId, reader, ...movers] = await formGroup([url], 256);
  const stream = await reader.connect();
  stream.socket.pause();
  for (const mover of movers)
    await mover.handOver(topicId, sealed(MAX_HANDOVER_BYTES));
  stream.socket.resume();
  await until(() => stream.closed ?? stream.all("handover").length === 255);
  assert.equal(stream.closed, null);
});
