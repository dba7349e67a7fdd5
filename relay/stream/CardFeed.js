/**
 * CardFeed.js
 * Sends a topic's cards to the devices that need them. Everyone gets every
 * card, so the work grows with the square of the topic: a large topic rests
 * between rounds, and its changes in the meantime share one frame.
 */

import { setTimeout as sleep } from "node:timers/promises";
import { cardsFrame } from "./frames.js";

// A round of 256 frames of 100 KB earns 2.5 s of rest; a family's earns none.
const BYTES_PER_MS_OF_REST = 10_000;

export default class CardFeed {
  /** For each topic with a round under way, who is owed the next one. */
  #owed = new Map();

  constructor(store, devices, logFault) {
    this.store = store;
    this.devices = devices;
    this.logFault = logFault;
  }

  changed(topicId, to) {
    const owed = this.#owed.get(topicId) ?? new Set();
    for (const subscriptionId of to) {
      const session = this.devices.get(subscriptionId);
      if (session?.replay?.finished === false) {
        session.replay.changedTopics.add(topicId);
      } else if (session) owed.add(session);
    }
    if (owed.size > 0 && !this.#owed.has(topicId)) this.#feed(topicId, owed);
  }

  async #feed(topicId, owed) {
    this.#owed.set(topicId, owed);
    while (owed.size > 0) {
      const sessions = [...owed];
      owed.clear();
      try {
        const restMs = await this.#sendRound(topicId, sessions);
        if (restMs > 0) await sleep(restMs, null, { ref: false });
      } catch (error) {
        this.logFault(error);
        // They get the cards when they reconnect.
        for (const session of sessions) session.drop("unavailable");
      }
    }
    this.#owed.delete(topicId);
  }

  /** Gives the rest that the round has earned. */
  async #sendRound(topicId, sessions) {
    const { memberIds, cards } = await this.store.readTopic(topicId);
    const members = new Set(memberIds);
    let bytes = 0;
    let waitMs = 0;
    for (const session of sessions) {
      if (!members.has(session.subscriptionId)) continue;
      const frame = cardsFrame(topicId, cards, session.subscriptionId);
      waitMs = Math.max(waitMs, session.writeCards(frame));
      bytes += frame.length;
    }
    return Math.floor(Math.max(waitMs, bytes / BYTES_PER_MS_OF_REST));
  }
}
