/**
 * stun.test.js
 * The relay's STUN port, over real UDP on loopback.
 */

import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { test } from "node:test";
import fc from "fast-check";
import Device from "./support/Device.js";
import { startRelay } from "./support/relays.js";
import { times } from "./support/steps.js";
import { until } from "./support/until.js";

const request = (head = "000100002112a442") =>
  Buffer.concat([Buffer.from(head, "hex"), randomBytes(12)]);

const announced = async (url) => (await new Device(url).connect()).ready.stun;

async function udpSocket(t, address) {
  const socket = createSocket(address.includes(":") ? "udp6" : "udp4");
  t.after(() => socket.close());
  await once(socket.bind(0, address), "listening");
  return socket;
}

/** Sends each packet, and gives the answers up to the one for the last. */
async function exchange(socket, port, packets) {
  const answers = [];
  socket.on("message", (answer) => answers.push(answer));
  for (const packet of packets) {
    socket.send(packet, port, socket.address().address);
  }
  const id = packets.at(-1).subarray(4, 20);
  await until(() => answers.at(-1)?.includes(id));
  return answers;
}

const ADDRESSES = {
  "127.0.0.1": ["0101000c", "002000080001", "7f000001"],
  "::1": ["01010018", "002000140002", "1".padStart(32, "0")],
};

async function assertAnswers(t, address, port) {
  const socket = await udpSocket(t, address);
  const asked = request();
  const [answer] = await exchange(socket, port, [asked]);
  const hex = (from, to) => answer.toString("hex", from, to);
  const ip = answer.subarray(28).map((byte, i) => byte ^ asked[4 + i]);
  assert.deepEqual(
    [hex(0, 4), hex(20, 26), ip.toString("hex")],
    ADDRESSES[address],
  );
  assert.equal(answer.readUInt16BE(26) ^ 0x2112, socket.address().port);
}

test("with no setting, it answers on the HTTP port's number", async (t) => {
  const { url } = await startRelay(t);
  const port = Number(new URL(url).port);
  assert.deepEqual(await announced(url), { port });
  await assertAnswers(t, "127.0.0.1", port);
});

const hasIPv6 = Object.values(networkInterfaces())
  .flat()
  .some(({ address }) => address === "::1");

test("it answers on IPv6", { skip: !hasIPv6 }, async (t) => {
  const { url } = await startRelay(t, { STUN_HOST: "::1", STUN_PORT: "0" });
  await assertAnswers(t, "::1", (await announced(url)).port);
});

test(
  "an IPv4 device on an IPv6 socket is told its IPv4 address",
  { skip: !hasIPv6 },
  async (t) => {
    const { url } = await startRelay(t, {
      STUN_HOST: "::ffff:127.0.0.1",
      STUN_PORT: "0",
    });
    await assertAnswers(t, "127.0.0.1", (await announced(url)).port);
  },
);

test("anything but a binding request goes unanswered", async (t) => {
  const { url } = await startRelay(t, { STUN_PORT: "0" });
  const packets = [
    ...fc.sample(fc.uint8Array({ maxLength: 64 }), { seed: 1, numRuns: 50 }),
    request().subarray(0, 19),
    // An answer, a TURN allocation, a false length and no cookie.
    ...["010100002112a442", "000300002112a442"].map(request),
    ...["000100042112a442", "0001000000000000"].map(request),
    request(),
  ];
  const socket = await udpSocket(t, "127.0.0.1");
  const { port } = await announced(url);
  assert.equal((await exchange(socket, port, packets)).length, 1);
});

test(
  "an address gets only so many answers",
  { skip: process.platform !== "linux" },
  async (t) => {
    const addressLimits = { stun: { burst: 3.5, perSecond: 0.001 } };
    const { url } = await startRelay(t, { STUN_PORT: "0" }, { addressLimits });
    const { port } = await announced(url);
    const [greedy, other] = await Promise.all(
      ["127.0.0.2", "127.0.0.1"].map((address) => udpSocket(t, address)),
    );
    let answers = 0;
    greedy.on("message", () => (answers += 1));
    const ask = (sent) => greedy.send(request(), port, "127.0.0.1", sent);
    await Promise.all(times(20, () => new Promise(ask)));
    await exchange(other, port, [request()]);
    assert.equal(answers, 3);
  },
);

test("it can be off, or announced elsewhere", async (t) => {
  const off = await startRelay(t, { STUN_PORT: "off" });
  assert.equal(await announced(off.url), undefined);
  const moved = await startRelay(t, {
    STUN_PUBLIC: "stun.example:3478",
    STUN_PORT: "0",
  });
  assert.deepEqual(await announced(moved.url), {
    host: "stun.example",
    port: 3478,
  });
});

test("a port that is taken is a line in the log, and the relay runs", async (t) => {
  const STUN_PORT = (await udpSocket(t, "127.0.0.1")).address().port;
  const { url, logged } = await startRelay(t, { STUN_PORT });
  assert.equal(await announced(url), undefined);
  assert.match(logged.join(), /STUN cannot use .*EADDRINUSE.*STUN_PORT/);
});
