/**
 * CardFeed.js
 * Sends a topic's cards to the devices that need them. Everyone gets every
 * card, so the work grows with the square of the topic: a large topic rests
 * between rounds, and its changes in the meantime share one frame. Handovers
 * follow the cards, as a device needs the mover's card to trust one.
 */

import { setTimeout as sleep } from "node:timers/promises";
import { cardsFrame } from "./frames.js";
import { sendHandovers } from "./handovers.js";

// A round of 256 frames of 240 KB earns 6 s of rest; a family's earns none.
const BYTES_PER_MS_OF_REST = 10_000;

const addTo = (map, key, values) =>
  map.set(key, new Set([...(map.get(key) ?? []), ...values]));

export default class CardFeed {
  /** For each topic with a round under way, who is owed the next one, and whose handovers. */
  #owed = new Map();

  constructor(store, devices, logFault) {
    this.store = store;
    this.devices = devices;
    this.logFault = logFault;
  }

  changed(topicId, to, moverIds = []) {
    const owed = this.#owed.get(topicId) ?? new Map();
    for (const subscriptionId of to) {
      const session = this.devices.get(subscriptionId);
      if (session?.replay?.finished === false) {
        addTo(session.replay.changedTopics, topicId, moverIds);
      } else if (session) addTo(owed, session, moverIds);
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
        for (const [session] of sessions) this.#fail(session, error);
      }
    }
    this.#owed.delete(topicId);
  }

  /** The device gets what it is owed when it reconnects. */
  #fail(session, error) {
    this.logFault(error);
    session.drop("unavailable");
  }

  /** Gives the rest that the round has earned. */
  async #sendRound(topicId, sessions) {
    const { memberIds, ...topic } = await this.store.readTopic(topicId);
    const members = new Set(memberIds);
    let bytes = 0;
    let waitMs = 0;
    for (const [session, moverIds] of sessions) {
      if (!members.has(session.subscriptionId)) continue;
      const frame = cardsFrame(topicId, topic, session.subscriptionId);
      waitMs = Math.max(waitMs, session.writeCards(frame));
      bytes += frame.length;
      if (moverIds.size === 0) continue;
      sendHandovers(this.store, session, topicId, moverIds).catch((error) =>
        this.#fail(session, error),
      );
    }
    return Math.floor(Math.max(waitMs, bytes / BYTES_PER_MS_OF_REST));
  }
}
