/**
 * SendWindows.js
 * The two 5 s limits of a single relay. They live in memory, and are rebuilt
 * from the newest bings at start.
 */

import RecentMap from "../../RecentMap.js";

export default class SendWindows {
  constructor(intervalMs) {
    this.intervalMs = intervalMs;
    this.topics = new RecentMap(intervalMs);
    this.devices = new RecentMap(intervalMs);
  }

  /** `bings` runs from the newest back. */
  restore(bings, now) {
    for (const { topic, sender, at } of bings) {
      if (this.#left(at, now) === 0) break;
      this.topics.set(topic, this.topics.get(topic) ?? at, now);
      this.devices.set(sender, this.devices.get(sender) ?? at, now);
    }
  }

  /** The milliseconds until both windows are over. */
  waitMs(topicId, subscriptionId, now) {
    return Math.max(
      this.#left(this.topics.get(topicId), now),
      this.#left(this.devices.get(subscriptionId), now),
    );
  }

  start(topicId, subscriptionId, now) {
    this.topics.set(topicId, now, now);
    this.devices.set(subscriptionId, now, now);
  }

  cancel(topicId, subscriptionId) {
    this.topics.delete(topicId);
    this.devices.delete(subscriptionId);
  }

  // A start in the future means that the clock stepped back, which locks nobody out.
  #left(startedAt = -Infinity, now) {
    return startedAt > now ? 0 : Math.max(startedAt + this.intervalMs - now, 0);
  }
}
