/**
 * Follower.js
 * A device that behaves as the protocol asks: it reconnects, to any of the
 * relays, resumes from its cursors and repairs its registrations.
 */

import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import Device, { newTopic, sealed } from "./Device.js";
import { until } from "./until.js";

export default class Follower {
  /** Every bing received, on all its sockets, in order. */
  bings = [];
  stream = null;
  connects = 0;
  #since = {};
  #stopped = false;

  constructor(urls, topicIds) {
    this.urls = urls;
    this.topicIds = topicIds;
    this.device = new Device(urls[0]);
    this.#follow();
  }

  get isReady() {
    return this.stream?.repaired && !this.stream.closed;
  }

  stop() {
    this.#stopped = true;
    this.stream?.socket.terminate();
  }

  async #follow() {
    for (let attempt = 0; !this.#stopped; attempt += 1) {
      const device = this.device.via(this.urls[attempt % this.urls.length]);
      await this.#listen(device).catch(() => this.stream?.socket.terminate());
      await sleep(20);
    }
  }

  async #listen(device) {
    const stream = (this.stream = await device.greet(this.#since));
    const closed = new Promise((resolve) => stream.socket.on("close", resolve));
    stream.socket.on("message", () => {
      const frame = stream.frames.at(-1);
      if (frame.type !== "bing") return;
      this.bings.push(frame);
      this.#since[frame.topicId] = frame.at;
    });
    if (this.#stopped) stream.socket.terminate();
    await until(() => stream.ready ?? stream.closed);
    for (const topicId of this.topicIds) {
      if (stream.ready.topics.includes(topicId)) continue;
      assert.equal((await device.register(topicId)).status, 200);
    }
    stream.repaired = true;
    this.connects += 1;
    await closed;
  }
}

/**
 * A steady flow of bings through `urls`, for a test to disturb. Each has its
 * own sender and topic, so the real 5 s limits stay on. `finish` asserts that
 * every follower got every accepted bing, once.
 */
export async function startTraffic(t, urls, size) {
  const topicIds = Array.from({ length: size }, newTopic);
  const followers = [];
  for (let i = 0; i < size; i += 100) {
    for (const order of [urls, urls.toReversed()]) {
      followers.push(new Follower(order, topicIds.slice(i, i + 100)));
    }
  }
  let stopped = false;
  t.after(() => {
    stopped = true;
    followers.forEach((follower) => follower.stop());
  });
  const senders = topicIds.map(() => new Device(urls[0]));
  await Promise.all(senders.map((sender, i) => sender.register(topicIds[i])));
  const ready = () => until(() => followers.every((each) => each.isReady));
  await ready();

  const accepted = new Map();
  const statuses = new Set();

  async function sendUntilAccepted(index) {
    const bing = sealed();
    for (let attempt = index; !stopped; attempt += 1) {
      const sender = senders[index].via(urls[attempt % urls.length]);
      const { status } = await sender
        .send(topicIds[index], bing)
        .catch(() => ({ status: "cut" }));
      statuses.add(status);
      if (status === 200) return accepted.set(topicIds[index], bing.nonceB64);
      await sleep(20);
    }
  }

  const sending = [];
  return {
    followers,
    statuses,
    /** Starts `count` sends, and resolves when a third are accepted and the rest in flight. */
    async burst(count) {
      await ready();
      const some = Array.from({ length: count }, (_, i) =>
        sendUntilAccepted(sending.length + i),
      );
      sending.push(...some);
      await some[Math.floor(count / 3)];
    },
    async finish() {
      await until(() => accepted.size === sending.length);
      for (const follower of followers) {
        const expected = follower.topicIds.flatMap(
          (id) => accepted.get(id) ?? [],
        );
        await until(() => follower.bings.length >= expected.length);
        assert.deepEqual(
          follower.bings.map((bing) => bing.nonceB64).sort(),
          expected.sort(),
        );
      }
    },
  };
}
