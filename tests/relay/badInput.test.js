/**
 * badInput.test.js
 * Malformed, oversized and unauthorised input gets its documented answer, and
 * the relay carries on.
 */

import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { connect } from "node:net";
import { json, text } from "node:stream/consumers";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_REQUEST_BYTES } from "../../core/limits.js";
import { REFUSALS } from "../../relay/errors.js";
import { newTopic, sealed, Stream } from "./support/Device.js";
import { formGroup, onEveryStore, startRelay } from "./support/relays.js";

const SEED = 20270106;

async function assertDelivers(topicId, sender, receiver) {
  const stream = await receiver.connect();
  await stream.heard(await sender.send(topicId));
}

/** Sends exactly these bytes, and gives all that comes back. */
async function rawCall(url, bytes) {
  const socket = connect(new URL(url).port, "127.0.0.1");
  socket.write(bytes);
  return text(socket);
}

test("each bad request gets its status and a message that names the cause", async (t) => {
  const { url, logged } = await startRelay(t);
  const [topicId, a, b] = await formGroup([url], 2);
  const bing = { topicId, ...sealed() };
  const post = (body, headers) => a.call("POST", "/v1/send", body, headers);
  const put = (body, path = a.path(topicId)) => a.call("PUT", path, body);
  const signed = (authorization) => post(bing, { authorization });

  for (const [answer, status, cause] of [
    [post(undefined), 400, /JSON/],
    [post("{"), 400, /JSON/],
    [post("null"), 400, /exactly/],
    [post([bing]), 400, /exactly/],
    [post({ ...bing, label: "Boo" }), 400, /exactly/],
    [post(`{"__proto__":${JSON.stringify(bing)}}`), 400, /exactly/],
    [post({ ...bing, topicId: [topicId] }), 400, /topicId/],
    [post({ ...bing, topicId: `${topicId}\n` }), 400, /topicId/],
    [post({ ...bing, nonceB64: "AAAA" }), 400, /nonceB64/],
    [post({ ...bing, nonceB64: "A".repeat(15) + '"' }), 400, /nonceB64/],
    [post({ ...bing, cipherB64: 7 }), 400, /cipherB64/],
    [post({ ...bing, cipherB64: bing.cipherB64.slice(1) }), 400, /cipherB64/],
    [post({ topicId, ...sealed(15) }), 400, /cipherB64/],
    [post({ topicId, ...sealed(1025) }), 400, /cipherB64/],
    [post(bing, { "content-type": ";;" }), 400, /malformed/],
    [post(JSON.stringify(bing).padEnd(MAX_REQUEST_BYTES + 1)), 413, /2048/],
    [put("[]"), 400, /exactly/],
    [put({ nonceB64: bing.nonceB64 }), 400, /exactly/],
    [put({ ...sealed(), nickname: "Sam" }), 400, /exactly/],
    [put("{}".padEnd(MAX_REQUEST_BYTES + 1)), 413, /2048/],
    [put({}, a.path("z".repeat(32))), 400, /topicId/],
    [put({}, a.path("a".repeat(3000))), 400, /topicId/],
    [put({}, `${a.path(topicId)}0`), 400, /subscriptionId/],
    [put({}, a.path("%zz")), 400, /malformed/],
    [put({}, b.path(topicId)), 403, /another device/],
    [signed(""), 401, /Bearer/],
    [signed(a.secret), 401, /Bearer/],
    [signed(`Bearer ${a.id}`), 401, /Bearer/],
    [a.call("GET", "/v1/stream"), 400, /Upgrade header/],
    [a.call("GET", "/v1/send"), 404, /no such/],
  ]) {
    const { body, headers, ...rest } = await answer;
    assert.deepEqual(
      [rest.status, Object.keys(body)],
      [status, ["error", "message"]],
      body.message,
    );
    assert.match(body.message, cause);
    assert.equal(headers.get("access-control-allow-origin"), "*");
  }

  assert.equal((await put("{}".padEnd(MAX_REQUEST_BYTES))).status, 200);
  await assertDelivers(topicId, a, b);
  assert.deepEqual(logged, []);
});

test("a body with no stated length is cut off too, and broken HTTP harms nothing", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, a, b] = await formGroup([url], 2);
  const chunked = `POST /v1/send HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${a.secret}\r\nTransfer-Encoding: chunked\r\n\r\n1000\r\n${"x".repeat(0x1000)}\r\n`;
  assert.match(await rawCall(url, chunked), /^HTTP\/1.1 413 /);
  assert.match(
    await rawCall(url, "\x16\x03\x01 hello\r\n\r\n"),
    /^HTTP\/1.1 400 /,
  );
  assert.match(
    await rawCall(
      url,
      "GET /v1/stream HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    ),
    /^HTTP\/1.1 400 .*"error":"bad_request"/s,
  );
  await assertDelivers(topicId, a, b);
});

test("a call that offers to upgrade to HTTP/2 is served as it is", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, a] = await formGroup([url], 2);
  const headers = {
    authorization: `Bearer ${a.secret}`,
    connection: "Upgrade",
    upgrade: "h2c",
  };
  const call = request(`${url}/v1/send`, { method: "POST", headers });
  const [response] = await once(
    call.end(JSON.stringify({ topicId, ...sealed() })),
    "response",
  );
  assert.deepEqual(await json(response), { recipients: 1, online: 0 });
});

test("a page on any origin may call, and its preflight is cached", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, a] = await formGroup([url], 1);
  for (const path of ["/v1/send", a.path(topicId), "/healthz"]) {
    const { status, headers } = await fetch(url + path, { method: "OPTIONS" });
    assert.equal(status, 204);
    assert.equal(headers.get("access-control-allow-origin"), "*");
    assert.match(
      headers.get("access-control-allow-methods"),
      /PUT, POST, DELETE/,
    );
    assert.match(headers.get("access-control-allow-headers"), /Authorization/);
    assert.equal(headers.get("access-control-max-age"), "86400");
  }
  const { headers } = await a.send(topicId);
  assert.equal(headers.get("access-control-expose-headers"), "Retry-After");
});

test("a bad first frame closes the socket, and later frames change nothing", async (t) => {
  const { url } = await startRelay(t);
  const [topicId, a, b] = await formGroup([url], 2);
  const hello = (changes) =>
    JSON.stringify({ type: "hello", secret: b.secret, since: {}, ...changes });
  for (const [frame, code] of [
    ["hello", 1008],
    ["null", 1008],
    [hello({ type: "bing" }), 1008],
    [hello({ secret: b.id }), 1008],
    [hello({ since: [] }), 1008],
    [Buffer.from(hello()), 1008],
    [hello().padEnd(33 * 1024), 1009],
  ]) {
    const stream = await Stream.open(url);
    stream.socket.send(frame);
    assert.equal((await stream.ended()).code, code);
    assert.deepEqual(stream.frames, []);
  }

  const stream = await b.connect(
    Object.fromEntries(
      Array.from({ length: 200 }, () => [newTopic(), Date.now()]),
    ),
  );
  stream.socket.send(Buffer.alloc(0));
  stream.socket.send(hello({ secret: a.secret }));
  await stream.heard(await a.send(topicId));
  assert.equal(stream.all("ready").length, 1);
});

onEveryStore((deploy) => {
  test("random requests get a documented answer, never a 5xx", async (t) => {
    const { group, clock, relays } = await deploy(t);
    const [topicId, a, b] = await group(2);
    const mostly = (usual, odd) =>
      fc.oneof({ arbitrary: usual, weight: 5 }, odd);
    const base64 = (minLength, maxLength) =>
      fc
        .uint8Array({ minLength, maxLength })
        .map((bytes) => Buffer.from(bytes).toString("base64"));
    const card = {
      nonceB64: mostly(base64(12, 12), fc.jsonValue()),
      cipherB64: mostly(base64(16, 300), fc.jsonValue()),
    };
    const topic = mostly(
      fc.constant(topicId),
      fc.string({ unit: "grapheme", minLength: 3 }),
    );
    const junk = fc.oneof(
      fc.json(),
      fc.string({ unit: "binary", maxLength: 3000, size: "max" }),
    );
    const path = topic.map((id) => a.path(encodeURIComponent(id)));
    const call = fc.oneof(
      fc.tuple(
        fc.constant("POST"),
        fc.constant("/v1/send"),
        mostly(fc.record({ topicId: topic, ...card }), junk),
      ),
      fc.tuple(fc.constant("PUT"), path, mostly(fc.record(card), junk)),
      fc.tuple(fc.constantFrom("DELETE", "PATCH", "POST", "PUT"), path, junk),
    );

    const seen = new Set();
    await fc.assert(
      fc.asyncProperty(
        call,
        fc.integer({ min: -2000, max: 3000 }),
        async (args, step) => {
          clock.advance(step);
          const { status, body } = await a.call(...args);
          seen.add(status);
          if (status !== 200) assert.equal(REFUSALS[body.error][0], status);
        },
      ),
      { seed: SEED, numRuns: 400 },
    );
    assert.deepEqual([...seen].sort(), [200, 400, 403, 404, 413, 429]);

    clock.advance(60_000);
    await a.register(topicId);
    await assertDelivers(topicId, a, b);
    assert.deepEqual(
      relays.flatMap(({ logged }) =>
        logged.filter((line) => /could not/.test(line)),
      ),
      [],
    );
  });

  test("random frames and bytes end at worst their own socket", async (t) => {
    const { group } = await deploy(t);
    const [topicId, a, b, c] = await group(3);
    const bystander = await c.connect();
    const hello = fc.record({
      type: fc.constant("hello"),
      secret: fc.oneof(fc.constant(b.secret), fc.jsonValue()),
      since: fc.oneof(
        fc.record({ [topicId]: fc.oneof(fc.double(), fc.jsonValue()) }),
        fc.jsonValue(),
      ),
    });
    const frames = fc.array(
      fc.oneof(hello.map(JSON.stringify), fc.json(), fc.uint8Array()),
      { minLength: 1, maxLength: 3 },
    );

    await fc.assert(
      fc.asyncProperty(frames, fc.uint8Array(), async (messages, bytes) => {
        const stream = await Stream.open(b.url);
        for (const message of messages) stream.socket.send(message);
        stream.socket._socket.end(bytes);
        assert.notEqual((await stream.ended()).code, 1013);
      }),
      { seed: SEED, numRuns: 150 },
    );
    await bystander.heard(await a.send(topicId));
  });
});
