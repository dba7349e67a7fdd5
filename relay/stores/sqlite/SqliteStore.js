/**
 * SqliteStore.js
 * The store of a single relay, in one file. openStore.js describes its methods.
 */

import { EventEmitter } from "node:events";
import { BING_LIFETIME_MS, KEPT_BINGS } from "../../../core/limits.js";
import { Refusal } from "../../errors.js";
import { tooLate } from "../tooLate.js";
import { readBacklog, readEarlier, readStandings } from "./backlogs.js";
import { openDatabase } from "./database.js";
import { expireBings, expireDevices } from "./expiry.js";
import GroupCommit from "./GroupCommit.js";
import { prepareQueries } from "./queries.js";
import SendWindows from "./SendWindows.js";
import {
  putCard,
  putHandover,
  subscribe,
  unsubscribe,
} from "./subscriptions.js";

// "Seen" is measured in months, so it is not worth a write on every call.
const SEEN_PRECISION_MS = 6 * 60 * 60 * 1000;
const TRIAL_BYTES = 64 * 1024;

const isStale = (seenAt, now) => Math.abs(now - seenAt) > SEEN_PRECISION_MS;

export default class SqliteStore extends EventEmitter {
  #connected = new Set();
  #closed = false;
  #database;
  #sql;
  #writes;
  #windows;
  #now;
  #openedAt;

  static async open(settings, options) {
    return new SqliteStore(openDatabase(settings, options.log), options);
  }

  constructor(database, { now = () => Date.now(), sendIntervalMs }) {
    super();
    this.#database = database;
    this.#now = now;
    this.#openedAt = now();
    this.#sql = prepareQueries(database.db);
    this.#writes = new GroupCommit(database.db);
    this.#windows = new SendWindows(sendIntervalMs);
    this.#windows.restore(this.#sql.latestBings.iterate(), now());
  }

  register(subscription, card, mayCreate) {
    const { topicId, subscriptionId } = subscription;
    return this.#writes.run((job) => {
      const [sql, now] = [this.#sql, this.#now()];
      const members = sql.membersOf.all(topicId);
      const isNew = !members.includes(subscriptionId);
      if (isNew) {
        if (!mayCreate) return "absent";
        subscribe(sql, subscription, members.length, now);
        members.push(subscriptionId);
      }
      this.#see(subscriptionId, now);
      const changed = card && putCard(sql, subscription, card, now);
      const moverIds = sql.moversOf.all(topicId);
      job.committed = () => {
        this.emit("cards", topicId, changed ? members : [subscriptionId]);
        if (moverIds.length === 0) return;
        this.emit("handovers", { topicId, moverIds }, [subscriptionId]);
      };
      return isNew ? "created" : "kept";
    });
  }

  unregister(subscription) {
    return this.#writes.run((job) => {
      const to = unsubscribe(this.#sql, subscription);
      job.committed = () => this.emit("cards", subscription.topicId, to);
    });
  }

  putHandover(subscription, sealed) {
    const { topicId, subscriptionId } = subscription;
    return this.#writes.run((job) => {
      const to = this.#othersIn(topicId, subscriptionId);
      const put = putHandover(this.#sql, subscription, sealed, this.#now());
      const news = { topicId, moverIds: [subscriptionId] };
      if (put.changed) job.committed = () => this.emit("handovers", news, to);
      return put;
    });
  }

  async readHandover({ topicId, subscriptionId }) {
    return this.#sql.handover.get(topicId, subscriptionId);
  }

  send(sender, { topicId, nonceB64, cipherB64 }, sendBy) {
    return this.#writes.run((job) => {
      const sql = this.#sql;
      const now = this.#now();
      const to = this.#recipientsIn(topicId, sender);
      const reach = { recipients: to.length, online: 0 };
      for (const id of to) if (this.#connected.has(id)) reach.online += 1;

      const [count, oldestAt, newestAt, heldAt] = sql.history.get(
        nonceB64,
        topicId,
      );
      if (heldAt !== null && heldAt > now - BING_LIFETIME_MS) return reach;
      if (now > sendBy) {
        const watchedMs = now - this.#openedAt;
        throw tooLate({ now, watchedMs, count, oldestAt });
      }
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

  async connect(subscriptionId, knownOf) {
    this.#connected.add(subscriptionId);
    const now = this.#now();
    const { topicIds, current, seenAt } = readStandings(
      this.#sql,
      subscriptionId,
      knownOf,
    );
    // A full disk must not stop a device from reading. Its heartbeat tries again.
    if (isStale(seenAt, now)) this.confirm(subscriptionId).catch(() => {});
    return { now, topicIds, current };
  }

  async catchUp(subscription, known) {
    return readBacklog(this.#sql, subscription, known, this.#now());
  }

  async readEarlier(subscription) {
    return readEarlier(this.#sql, subscription, this.#now());
  }

  async time() {
    return this.#now();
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
    const digest = this.#sql.digestOf.get(topicId) ?? "";
    return { memberIds, digest, cards: this.#sql.cardsOf.all(topicId) };
  }

  async listOnline({ topicId, subscriptionId }) {
    const others = this.#recipientsIn(topicId, subscriptionId);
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
    do lastId = await batch(() => expireBings(this.#sql, lastId, this.#now()));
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

  #recipientsIn(topicId, subscriptionId) {
    const movers = this.#sql.moversOf.all(topicId);
    const others = this.#othersIn(topicId, subscriptionId);
    return others.filter((id) => !movers.includes(id));
  }

  #isStale(subscriptionId, now) {
    return isStale(this.#sql.seenAt.get(subscriptionId), now);
  }

  #see(subscriptionId, now) {
    if (this.#isStale(subscriptionId, now))
      this.#sql.see.run(now, subscriptionId);
  }

  /** Gives whether there may be more. */
  #expireDevices(job) {
    const { more, tell } = expireDevices(
      this.#sql,
      this.#connected,
      this.#now(),
    );
    job.committed = () => tell.forEach((news) => this.emit("cards", ...news));
    return more;
  }
}
