/**
 * Connecting over a slow or broken network, and with cards that are already known.
 */

import assert from "node:assert/strict";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { connect, createServer } from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { KEPT_BINGS } from "../../core/limits.js";
import { createRelayTransport } from "../../src/sync/transport/relayTransport.js";
import Device, { newTopic, noncesOf, sealed } from "../relay/support/Device.js";
import { tempFolder } from "../relay/support/processes.js";
import {
  formGroup,
  onEveryStore,
  startRelay,
} from "../relay/support/relays.js";
import { times } from "../relay/support/steps.js";
import { until } from "../relay/support/until.js";
import { listenTo } from "./support.js";

const SLICE_BYTES = 1600;

/** Passes a relay's bytes down at `bitsPerSecond`, and cuts each connection after `cutAfter`. */
async function narrowLine(
  t,
  url,
  { bitsPerSecond = Infinity, cutAfter = Infinity },
) {
  const line = { bytes: 0 };
  const server = createServer(async (device) => {
    const relay = connect(new URL(url).port, "127.0.0.1");
    for (const socket of [device, relay]) socket.on("error", () => {});
    device.pipe(relay);
    let left = cutAfter;
    for await (const chunk of relay) {
      for (let i = 0; i < chunk.length && left > 0; i += SLICE_BYTES) {
        const slice = chunk.subarray(i, i + SLICE_BYTES);
        await sleep((slice.length * 8000) / bitsPerSecond);
        line.bytes += slice.length;
        left -= slice.length;
        device.write(slice);
      }
      if (left <= 0) break;
    }
    device.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  return Object.assign(line, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}

const listenAs = (t, { secret }, relay) =>
  listenTo(t, createRelayTransport({ relay, secret }));

/** A device that has missed all that 8 topics keep, and then listens over a narrow line. */
async function catchUp(t, narrowing) {
  const { url } = await startRelay(t, {}, { sendIntervalMs: 0 });
  const [sender, away] = [new Device(url), new Device(url)];
  const sent = [];
  for (const topicId of times(8, newTopic)) {
    await Promise.all([sender.register(topicId), away.register(topicId)]);
    sent.push(
      ...(await Promise.all(times(KEPT_BINGS, () => sender.send(topicId)))),
    );
  }
  const heard = listenAs(t, away, (await narrowLine(t, url, narrowing)).url);
  const began = Date.now();
  const ready = await until(() => heard.readies[0]);
  assert.deepEqual(noncesOf(ready.backlog).sort(), noncesOf(sent).sort());
  return { ...heard, ready, began };
}

test("8 groups of 50 arrive at 128 kbit/s, timed by the relay's clock as it is by then", async (t) => {
  const { states, ready, began } = await catchUp(t, { bitsPerSecond: 128_000 });
  assert.deepEqual(states, ["connecting", "connected"]);
  // Their 190 KB take 12 s on that line.
  assert(ready.relayNow > began + 10_000);
});

test("a backlog that is cut off carries on from where it was", async (t) => {
  const { states } = await catchUp(t, { cutAfter: 80_000 });
  assert(states.includes("unreachable"));
});

onEveryStore((deploy) => {
  test("connecting again sends only the topics whose cards changed", async (t) => {
    const { group, urls } = await deploy(t);
    const [topicId, reader, ...others] = await group(6);
    const cards = others.map(() => sealed(656));
    await Promise.all(others.map((one, i) => one.register(topicId, cards[i])));
    const line = await narrowLine(t, urls[0], {});
    const heard = listenAs(t, reader, line.url);
    await until(() => heard.readies[0]);

    /** Gives whether the cards came over the line. */
    async function comesAgainAfter(change) {
      heard.stream.close();
      await change();
      Object.assign(heard, { readies: [], cards: {} });
      line.bytes = 0;
      heard.stream.reconnect();
      await until(() => heard.readies[0]);
      assert.deepEqual(
        noncesOf(heard.cards[topicId]).sort(),
        noncesOf(cards).sort(),
      );
      return line.bytes > 656;
    }
    for (const [comes, change] of [
      [false, () => others[0].register(topicId, cards[0])],
      [true, () => others[0].register(topicId, (cards[0] = sealed(656)))],
      [true, () => cards.pop() && others.pop().unregister(topicId)],
      [true, () => reader.register(topicId, sealed())],
      [false, () => {}],
    ]) {
      assert.equal(await comesAgainAfter(change), comes, `${change}`);
    }
    assert(heard.known[topicId].ownAt > 0);
  });
});

test("a digest from before a restore or a wipe hides nothing", async (t) => {
  const [DATA_DIR, backup] = [tempFolder(), tempFolder()];
  const now = () => 1e12;
  const first = await startRelay(t, { DATA_DIR }, { now });
  const [topicId, reader, other] = await formGroup([first.url], 2);
  await other.register(topicId, sealed());
  await first.app.close();
  cpSync(DATA_DIR, backup, { recursive: true });

  // Each history makes one change, at the same instant, so only the content differs.
  let digests;
  for (const folder of [DATA_DIR, backup, tempFolder()]) {
    const { url } = await startRelay(t, { DATA_DIR: folder }, { now });
    const card = sealed();
    await reader.via(url).register(topicId);
    await other.via(url).register(topicId, card);
    const [frame] = (await reader.via(url).connect({}, { digests })).frames;
    assert.deepEqual(noncesOf(frame.cards), [card.nonceB64]);
    digests = { [topicId]: frame.digest };
  }
});
