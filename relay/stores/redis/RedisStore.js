/**
 * RedisStore.js
 * The store that any number of relays share. openStore.js describes its methods.
 * A device and a topic may be on different nodes, so each call is a few atomic
 * steps, in an order that is safe to interrupt and to interleave.
 */

import { EventEmitter } from "node:events";
import { Refusal } from "../../errors.js";
import { tooLate } from "../tooLate.js";
import { SHARDS } from "./keys.js";
import LinkKeeper from "./LinkKeeper.js";
import { parseBings, parseCards, parseHandover, SUBJECTS } from "./replies.js";

const SWEEP_BATCH = 50;

const anyShard = () => SHARDS[Math.floor(Math.random() * SHARDS.length)];

export default class RedisStore extends EventEmitter {
  #connected = new Set();
  #keeper;
  #sendIntervalMs;

  static async open({ redisUrl }, options) {
    const store = new RedisStore(redisUrl, options);
    await store.#keeper.start();
    return store;
  }

  constructor(url, options) {
    super();
    this.#sendIntervalMs = options.sendIntervalMs;
    this.#keeper = new LinkKeeper(url, options, {
      message: (text) => this.#hear(text),
      wiped: () => this.#connected.forEach((id) => this.emit("moved", id)),
      lost: () => {
        this.#connected.clear();
        this.emit("lost");
      },
    });
  }

  async register({ topicId, subscriptionId }, card, mayCreate) {
    const { run } = this.#keeper;
    const [room, link] = await run.addTopic(
      subscriptionId,
      topicId,
      mayCreate ? "checked" : "existing",
    );
    if (room !== "ok") throw new Refusal(room);
    const cardText = card ? `${card.nonceB64} ${card.cipherB64}` : "";
    const outcome = await run.register(
      topicId,
      subscriptionId,
      cardText,
      mayCreate,
      link,
    );
    if (outcome === "topic_full") {
      await run.removeTopic(subscriptionId, topicId);
      throw new Refusal(outcome);
    }
    if (outcome === "created")
      await run.addTopic(subscriptionId, topicId, "again");
    return outcome;
  }

  // This and register each repeat their first step. However the two interleave,
  // no topic is then left with a member whose own list lacks it.
  async unregister({ topicId, subscriptionId }) {
    const { run } = this.#keeper;
    await run.unregister(topicId, subscriptionId);
    await run.removeTopic(subscriptionId, topicId);
    await run.unregister(topicId, subscriptionId);
  }

  async putHandover({ topicId, subscriptionId }, { nonceB64, cipherB64 }) {
    const { run } = this.#keeper;
    const put = await run.putHandover(
      topicId,
      subscriptionId,
      `${nonceB64} ${cipherB64}`,
    );
    if (!put) throw new Refusal("not_subscribed");
    return { at: put[0], changed: put[1] === 1 };
  }

  async readHandover({ topicId, subscriptionId }) {
    const { run } = this.#keeper;
    return parseHandover(await run.readHandover(topicId, subscriptionId));
  }

  /** Takes the device's window first, and gives it back unless the topic takes the bing. */
  async send(sender, { topicId, nonceB64, cipherB64 }, sendBy) {
    const { run } = this.#keeper;
    const interval = this.#sendIntervalMs;
    const [window, waitMs, takenAt] = await run.takeWindow(
      sender,
      topicId,
      nonceB64,
      interval,
    );
    if (window === "not_subscribed") throw new Refusal(window);
    let spent = false;
    try {
      const [outcome, ...answer] = await run.send(
        topicId,
        sender,
        nonceB64,
        cipherB64,
        interval,
        waitMs,
        sendBy ?? "",
      );
      if (outcome === "not_subscribed") throw new Refusal(outcome);
      if (outcome === "rate_limited")
        throw new Refusal(outcome, { retryAfterMs: answer[0] });
      if (outcome === "too_late") {
        const [now, count, oldestAt] = answer;
        const { watchedMs } = this.#keeper;
        throw tooLate({ now, watchedMs, count, oldestAt });
      }
      const [recipients, online, heldAt] = answer;
      // A repeat spends the window only if its twin got in after it was taken.
      spent = outcome === "sent" || heldAt >= takenAt;
      return { recipients, online };
    } finally {
      if (window === "taken" && !spent) {
        await run.giveBackWindow(sender, topicId, nonceB64, takenAt);
      }
    }
  }

  async connect(subscriptionId) {
    const { run } = this.#keeper;
    this.#connected.add(subscriptionId);
    const [now, topicIds] = await run.connect(subscriptionId);
    // Each topic must learn of the socket, so none can be skipped.
    return { now, topicIds, current: [] };
  }

  async catchUp(subscription, { cursor, digest: known = "none" }) {
    const { topicId, subscriptionId } = subscription;
    const { run } = this.#keeper;
    const found = await run.catchUp(topicId, subscriptionId, cursor, known);
    if (!found) return null;
    const [digest, cards, moverIds, texts] = found;
    const bings = parseBings(texts, subscription);
    return {
      topicId,
      digest,
      cards: cards && parseCards(cards),
      moverIds,
      bings,
    };
  }

  async readEarlier(subscription) {
    const { topicId, subscriptionId } = subscription;
    const [now, texts] = await this.#keeper.run.readEarlier(
      topicId,
      subscriptionId,
    );
    return { now, bings: parseBings(texts, subscription) };
  }

  async time() {
    return this.#keeper.run.time(anyShard());
  }

  async confirm(subscriptionId) {
    return this.#keeper.run.confirm(subscriptionId);
  }

  async disconnect(subscriptionId) {
    if (!this.#connected.delete(subscriptionId)) return;
    const { run } = this.#keeper;
    const topicIds = await run.disconnect(subscriptionId);
    if (this.#connected.has(subscriptionId)) return;
    await Promise.all(
      topicIds.map((topicId) => run.stopListening(topicId, subscriptionId)),
    );
  }

  async readTopic(topicId) {
    const [memberIds, digest, cards] =
      await this.#keeper.run.readTopic(topicId);
    return { memberIds, digest, cards: parseCards(cards) };
  }

  async listOnline({ topicId, subscriptionId }) {
    const ids = await this.#keeper.run.listOnline(topicId, subscriptionId);
    if (!ids) throw new Refusal("not_subscribed");
    return ids;
  }

  async passOffer({ topicId, from, nonceB64, cipherB64 }, subscriptionId) {
    const text = `${from} ${nonceB64} ${cipherB64}`;
    const { run } = this.#keeper;
    return (await run.passOffer(topicId, subscriptionId, text)) > 0;
  }

  /** Every relay sweeps. Two at once only repeat each other's work. */
  async sweep() {
    const { run } = this.#keeper;
    for (const shard of SHARDS) {
      let more = true;
      while (more) {
        const [devices, topics] = await run.due(shard, SWEEP_BATCH);
        await Promise.all([
          ...topics.map((topicId) => run.expireBings(topicId)),
          ...devices.map((id) => this.#expireDevice(id)),
        ]);
        more = Math.max(devices.length, topics.length) === SWEEP_BATCH;
      }
    }
  }

  async check() {
    const { run } = this.#keeper;
    await run.checkWritable(anyShard());
  }

  async close() {
    this.#connected.clear();
    this.#keeper.close();
  }

  async #expireDevice(subscriptionId) {
    for (const topicId of await this.#keeper.run.lapsedTopics(subscriptionId)) {
      await this.unregister({ topicId, subscriptionId });
    }
  }

  /** Reads "moved <device>", or "<kind> <topic> … <to>" for a kind in SUBJECTS. */
  #hear(text) {
    const words = text.split(" ");
    const [kind, id, ...rest] = words;
    if (kind === "moved") return this.emit(kind, id);
    const to = words.at(-1).split(",");
    this.emit(kind, SUBJECTS[kind]?.(id, rest), to);
    // A registration that crossed with a disconnect leaves a listener behind.
    for (const device of to) {
      if (!this.#connected.has(device))
        this.#forgetListener(id, device).catch(() => {});
    }
  }

  async #forgetListener(topicId, subscriptionId) {
    await this.#keeper.run.stopListening(topicId, subscriptionId);
  }
}
