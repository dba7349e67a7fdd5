/**
 * SqliteStore.js
 * The store of a single relay, in one file. openStore.js describes its methods.
 */

import { EventEmitter } from "node:events";
import {
  BING_LIFETIME_MS,
  KEPT_BINGS,
  MAX_SUBSCRIPTIONS_PER_TOPIC,
  MAX_TOPICS_PER_SUBSCRIPTION,
  SUBSCRIPTION_LIFETIME_MS,
} from "../../../core/limits.js";
import { Refusal } from "../../errors.js";
import { openDatabase } from "./database.js";
import GroupCommit from "./GroupCommit.js";
import { prepareQueries } from "./queries.js";
import SendWindows from "./SendWindows.js";

// "Seen" is measured in months, so it is not worth a write on every call.
const SEEN_PRECISION_MS = 6 * 60 * 60 * 1000;
// Small enough that sends slip in between the batches of a sweep.
const SWEEP_BINGS = 500;
const SWEEP_DEVICES = 20;
const TRIAL_BYTES = 64 * 1024;

export default class SqliteStore extends EventEmitter {
  #connected = new Set();
  #closed = false;
  #database;
  #sql;
  #writes;
  #windows;
  #now;

  static async open(settings, options) {
    return new SqliteStore(openDatabase(settings, options.log), options);
  }

  constructor(database, { now = () => Date.now(), sendIntervalMs }) {
    super();
    this.#database = database;
    this.#now = now;
    this.#sql = prepareQueries(database.db);
    this.#writes = new GroupCommit(database.db);
    this.#windows = new SendWindows(sendIntervalMs);
    this.#windows.restore(this.#sql.latestBings.iterate(), now());
  }

  register({ topicId, subscriptionId }, card, mayCreate) {
    return this.#writes.run((job) => {
      const sql = this.#sql;
      const now = this.#now();
      const members = sql.membersOf.all(topicId);
      const isNew = !members.includes(subscriptionId);
      if (isNew) {
        if (!mayCreate) return "absent";
        if (
          sql.topicsOf.all(subscriptionId).length >= MAX_TOPICS_PER_SUBSCRIPTION
        ) {
          throw new Refusal("too_many_topics");
        }
        if (members.length >= MAX_SUBSCRIPTIONS_PER_TOPIC) {
          throw new Refusal("topic_full");
        }
        sql.addDevice.run(subscriptionId, now);
        sql.subscribe.run(
          topicId,
          subscriptionId,
          sql.newestAt.get(topicId) ?? 0,
        );
        members.push(subscriptionId);
      }
      this.#see(subscriptionId, now);
      const cardChanged =
        card &&
        sql.putCard.run(
          topicId,
          subscriptionId,
          now,
          card.nonceB64,
          card.cipherB64,
        ).changes;
      job.committed = () =>
        this.emit("cards", topicId, cardChanged ? members : [subscriptionId]);
      return isNew ? "created" : "kept";
    });
  }

  unregister({ topicId, subscriptionId }) {
    return this.#writes.run((job) => {
      job.committed = this.#remove(topicId, subscriptionId);
    });
  }

  send(sender, { topicId, nonceB64, cipherB64 }) {
    return this.#writes.run((job) => {
      const sql = this.#sql;
      const now = this.#now();
      const to = this.#othersIn(topicId, sender);
      const reach = { recipients: to.length, online: 0 };
      for (const id of to) if (this.#connected.has(id)) reach.online += 1;

      const [count, oldestAt, newestAt, heldAt] = sql.history.get(
        nonceB64,
        topicId,
      );
      if (heldAt !== null && heldAt > now - BING_LIFETIME_MS) return reach;
      const retryAfterMs = this.#windows.waitMs(topicId, sender, now);
      if (retryAfterMs > 0) throw new Refusal("rate_limited", { retryAfterMs });

      const at = Math.max(now, (newestAt ?? sql.latestStart.get(topicId)) + 1);
      sql.addBing.run(topicId, at, sender, nonceB64, cipherB64);
      if (count >= KEPT_BINGS) sql.deleteBing.run(topicId, oldestAt);
      this.#see(sender, now);

      this.#windows.start(topicId, sender, now);
      job.undo = () => this.#windows.cancel(topicId, sender);
      job.committed = () =>
        this.emit("bing", { topicId, nonceB64, cipherB64, at }, to);
      return reach;
    });
  }

  async connect(subscriptionId) {
    this.#connected.add(subscriptionId);
    // A full disk must not stop a device from reading. Its heartbeat tries again.
    this.confirm(subscriptionId).catch(() => {});
    const topicIds = this.#sql.topicsOf.all(subscriptionId);
    return { now: this.#now(), topicIds };
  }

  async catchUp({ topicId, subscriptionId }, cursor) {
    const sql = this.#sql;
    const found = sql.startAndNewest.get(topicId, subscriptionId);
    if (!found) return null;
    const [start, newestAt] = found;
    const handled = cursor > newestAt ? 0 : cursor;
    const after = Math.max(start, handled, this.#now() - BING_LIFETIME_MS);
    const bings =
      newestAt > after
        ? sql.bingsAfter.all(topicId, after, subscriptionId)
        : [];
    return { topicId, cards: sql.cardsOf.all(topicId), bings };
  }

  async confirm(subscriptionId) {
    if (this.#isStale(subscriptionId, this.#now())) {
      await this.#writes.run(() => this.#see(subscriptionId, this.#now()));
    }
    return "here";
  }

  async disconnect(subscriptionId) {
    this.#connected.delete(subscriptionId);
  }

  async readTopic(topicId) {
    const memberIds = this.#sql.membersOf.all(topicId);
    return { memberIds, cards: this.#sql.cardsOf.all(topicId) };
  }

  async listOnline({ topicId, subscriptionId }) {
    const others = this.#othersIn(topicId, subscriptionId);
    return others.filter((id) => this.#connected.has(id));
  }

  async passOffer(offer, subscriptionId) {
    this.emit("offer", offer, [subscriptionId]);
    return this.#connected.has(subscriptionId);
  }

  async sweep() {
    const batch = (work) => !this.#closed && this.#writes.run(work);
    while (await batch((job) => this.#expireDevices(job)));
    let lastId = 0;
    do lastId = await batch(() => this.#expireBings(lastId));
    while (lastId);
  }

  async check() {
    this.#sql.seenAt.get("");
    if (!this.#writes.failing) return;
    // Only a write that needs new pages shows that there is room again.
    await this.#writes.run(() => {
      this.#sql.addBing.run("", 0, "", "", " ".repeat(TRIAL_BYTES));
      this.#sql.deleteBings.run("");
    });
    this.#writes.failing = false;
  }

  async close() {
    this.#closed = true;
    this.#writes.flush();
    await this.#database.close();
  }

  #othersIn(topicId, subscriptionId) {
    const members = this.#sql.membersOf.all(topicId);
    if (!members.includes(subscriptionId)) throw new Refusal("not_subscribed");
    return members.filter((id) => id !== subscriptionId);
  }

  #isStale(subscriptionId, now) {
    const seenAt = this.#sql.seenAt.get(subscriptionId);
    return Math.abs(now - seenAt) > SEEN_PRECISION_MS;
  }

  #see(subscriptionId, now) {
    if (this.#isStale(subscriptionId, now))
      this.#sql.see.run(now, subscriptionId);
  }

  /** Deletes a subscription. If its card went too, gives the function that says so. */
  #remove(topicId, subscriptionId) {
    const sql = this.#sql;
    sql.unsubscribe.run(topicId, subscriptionId);
    const hadCard = sql.deleteCard.run(topicId, subscriptionId).changes > 0;
    if (!sql.topicsOf.get(subscriptionId)) sql.deleteDevice.run(subscriptionId);
    const members = sql.membersOf.all(topicId);
    if (members.length === 0) sql.deleteBings.run(topicId);
    if (hadCard) return () => this.emit("cards", topicId, members);
  }

  /** Gives whether there may be more. */
  #expireDevices(job) {
    const now = this.#now();
    const cutoff = now - SUBSCRIPTION_LIFETIME_MS;
    const unseen = this.#sql.unseenSince.all(cutoff, SWEEP_DEVICES);
    const announcements = [];
    for (const id of unseen) {
      if (this.#connected.has(id)) {
        this.#see(id, now);
        continue;
      }
      for (const topicId of this.#sql.topicsOf.all(id)) {
        announcements.push(this.#remove(topicId, id));
      }
      this.#sql.deleteDevice.run(id);
    }
    job.committed = () => announcements.forEach((announce) => announce?.());
    return unseen.length === SWEEP_DEVICES;
  }

  /** Gives the last row that it looked at, or null at the end. */
  #expireBings(afterId) {
    const lastId = this.#sql.endOfBatch.get(afterId, SWEEP_BINGS);
    this.#sql.expireBings.run(afterId, lastId, this.#now() - BING_LIFETIME_MS);
    return lastId;
  }
}
