import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer, request } from "node:http";
import { test } from "node:test";

import { backoffMs } from "../../src/sync/transport/backoff.js";
import { createRelayTransport } from "../../src/sync/transport/relayTransport.js";
import Device, { newTopic, noncesOf } from "../relay/support/Device.js";
import { until } from "../relay/support/until.js";
import { listenTo, startRelay } from "./support.js";

async function setUp(t, timing) {
  const { url } = await startRelay(t, { sendIntervalMs: 0 });
  const [sender, receiver, topicId] = [
    new Device(url),
    new Device(url),
    newTopic(),
  ];
  await sender.register(topicId);
  await receiver.register(topicId);
  const open = (relay = url) =>
    createRelayTransport({ relay, secret: receiver.secret, timing });
  return { url, open, topicId, send: () => sender.send(topicId) };
}

test("what was sent while away comes as one backlog, from the cursor on", async (t) => {
  const { open, send, topicId } = await setUp(t);
  const cursors = {};
  const heard = listenTo(t, open(), cursors);
  await until(() => heard.readies[0]);
  await send();
  cursors[topicId] = (await until(() => heard.bings[0])).at;
  heard.stream.close();
  const missed = [await send(), await send()];
  heard.stream.reconnect();
  assert.deepEqual(
    noncesOf((await until(() => heard.readies[1])).backlog),
    noncesOf(missed),
  );
});

test("frames that waited in a sleeping device's socket come as a backlog", async (t) => {
  const { open, send } = await setUp(t, { lateMs: -Infinity });
  const heard = listenTo(t, open());
  await until(() => heard.readies[0]);
  const late = await send();
  assert.deepEqual(noncesOf((await until(() => heard.readies[1])).backlog), [
    late.nonceB64,
  ]);
  assert.deepEqual(heard.bings, []);
});

test("a socket that falls silent is replaced", async (t) => {
  const { open } = await setUp(t, { silenceMs: 50 });
  const heard = listenTo(t, open());
  await until(() => heard.readies[1]);
  assert.deepEqual(heard.states.slice(0, 4), [
    "connecting",
    "connected",
    "connecting",
    "connected",
  ]);
});

test("behind a proxy that strips Upgrade, it says so and backs off", async (t) => {
  const { open, url } = await setUp(t);
  const proxy = createServer((incoming, outgoing) => {
    const { upgrade, connection, ...headers } = incoming.headers;
    incoming.pipe(
      request(url + incoming.url, { headers }, (answer) =>
        answer.pipe(outgoing.writeHead(answer.statusCode)),
      ),
    );
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  t.after(() => proxy.close());
  const timers = t.mock.method(globalThis, "setTimeout");
  const heard = listenTo(t, open(`http://127.0.0.1:${proxy.address().port}`));
  await until(() => heard.states.length >= 4);
  assert.deepEqual(heard.states.slice(0, 4), [
    "connecting",
    "unreachable",
    "unreachable",
    "unreachable",
  ]);
  const waits = timers.mock.calls
    .filter(({ arguments: [run] }) => run.name === "connect")
    .map(({ arguments: [, ms] }) => ms);
  assert(waits[0] >= 250 && waits[1] >= 500 && waits[2] >= 1000, `${waits}`);
});

test("the wait doubles up to 20 s, with jitter", () => {
  const range = (failures) => [
    backoffMs(failures, { random: () => 0 }),
    backoffMs(failures, { random: () => 1 }),
  ];
  assert.deepEqual([0, 1, 2000].map(range), [
    [250, 500],
    [500, 1000],
    [10000, 20000],
  ]);
});
