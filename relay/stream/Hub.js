/**
 * Hub.js
 * The sockets of this process. It hands what the store announces to the devices
 * that are here, and keeps nothing about topics: the store names the recipients.
 */

import CardFeed from "./CardFeed.js";
import { bingFrame, offerFrame } from "./frames.js";
import Replay from "./Replay.js";

export default class Hub {
  closed = false;
  /** Where devices find STUN, as `{port, host?}`, while it is on. */
  stun;
  counts = { live: 0, replayed: 0 };
  drops = new Map();
  #sessions = new Set();
  #devices = new Map();
  #store;
  #cards;
  #logFault;

  constructor({ store, limits, heartbeatMs, helloMs, logFault }) {
    this.limits = limits;
    this.heartbeatMs = heartbeatMs;
    this.helloMs = helloMs;
    this.#store = store;
    this.#logFault = logFault;
    this.#cards = new CardFeed(store, this.#devices, logFault);
    store.on("bing", (bing, to) => this.#deliver(bing, to));
    store.on("cards", (topicId, to) => this.#cards.changed(topicId, to));
    store.on("handovers", ({ topicId, moverIds }, to) =>
      this.#cards.changed(topicId, to, moverIds),
    );
    store.on("offer", (offer, [id]) =>
      this.#devices.get(id)?.writeIfIdle(offerFrame(offer)),
    );
    store.on("moved", (id) => this.confirm(this.#devices.get(id)));
    store.on("lost", () => this.#dropAll("unavailable"));
  }

  get size() {
    return this.#sessions.size;
  }

  add(session) {
    this.#sessions.add(session);
  }

  /** Makes `session` its device's one socket, and replays what the device missed. */
  async greet(session, knownOf) {
    const { subscriptionId } = session;
    const previous = this.#devices.get(subscriptionId);
    this.#devices.set(subscriptionId, session);
    previous?.drop("replaced");

    const replay = (session.replay = new Replay(session));
    try {
      const replayed = await replay.run(this.#store, knownOf, this.stun);
      this.counts.replayed += replayed;
    } catch (error) {
      if (session.isOpen) this.#logFault(error);
      return session.drop("unavailable");
    }
    if (replay.replayedUpTo.size === 0) session.replay = null;
    for (const [topicId, moverIds] of replay.changedTopics) {
      this.#cards.changed(topicId, [subscriptionId], moverIds);
    }
  }

  /** Tells the store that the device is still here, and drops it if the store disagrees. */
  async confirm(session) {
    if (!session?.isOpen) return;
    try {
      const standing = await this.#store.confirm(session.subscriptionId);
      if (standing === "moved") session.drop("replaced");
      if (standing === "forgotten") session.drop("unavailable");
    } catch (error) {
      this.#logFault(error);
    }
  }

  /** Stops counting the device as online, unless it has a newer socket. */
  release(session) {
    const { subscriptionId } = session;
    if (this.#devices.get(subscriptionId) !== session) return;
    this.#devices.delete(subscriptionId);
    this.#store.disconnect(subscriptionId).catch(this.#logFault);
  }

  remove(session) {
    this.release(session);
    this.#sessions.delete(session);
  }

  countDrop(reason) {
    this.drops.set(reason, (this.drops.get(reason) ?? 0) + 1);
  }

  close() {
    this.closed = true;
    // The store forgets all of this process's sockets when it closes.
    this.#devices.clear();
    this.#dropAll("shutting_down");
  }

  #dropAll(reason) {
    for (const session of this.#sessions) session.drop(reason);
  }

  #deliver(bing, to) {
    let frame;
    for (const subscriptionId of to) {
      const session = this.#devices.get(subscriptionId);
      if (!session) continue;
      frame ??= bingFrame(bing);
      if (session.replay) session.replay.pass(bing, frame);
      else session.write(frame);
      this.counts.live += 1;
    }
  }
}
