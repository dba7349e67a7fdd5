/**
 * localTransport.js
 * The PushTransport that delivers in memory, to listeners on this device.
 * Groups use it while no relay is set. See relayTransport.js for the calls.
 */

import { SEND_INTERVAL_MS } from "../../../core/limits.js";

/** `transportFor(subscriptionId)` gives one device's transport on this hub. */
export function createLocalHub({ now = Date.now } = {}) {
  const topics = new Map();
  const listeners = new Map();
  const windowEnds = new Map();
  let offline = false;

  function topicOf(topicId) {
    if (!topics.has(topicId)) {
      topics.set(topicId, { cards: new Map(), nonces: new Set() });
    }
    return topics.get(topicId);
  }

  const othersIn = (topicId, self) =>
    [...topicOf(topicId).cards.keys()].filter((id) => id !== self);

  function tellCards(topicId, subscriptionId) {
    const cards = othersIn(topicId, subscriptionId)
      .map((id) => topicOf(topicId).cards.get(id))
      .filter(Boolean);
    const ownAt = topicOf(topicId).cards.get(subscriptionId)?.at ?? null;
    listeners.get(subscriptionId)?.onCards(topicId, cards, ownAt);
  }

  function changeSubscription(topicId, change) {
    const { cards } = topicOf(topicId);
    change(cards);
    for (const id of cards.keys()) tellCards(topicId, id);
    return { status: 200 };
  }

  function deliver(sender, envelope) {
    const { topicId, nonceB64 } = envelope;
    const { cards, nonces } = topicOf(topicId);
    if (!cards.has(sender)) return { status: 403 };
    const recipients = othersIn(topicId, sender);
    const online = recipients.filter((id) => listeners.has(id));
    if (!nonces.has(nonceB64)) {
      const at = now();
      const windows = [`device ${sender}`, `topic ${topicId}`];
      const retryAfterMs = Math.max(
        ...windows.map((key) => (windowEnds.get(key) ?? 0) - at),
      );
      if (retryAfterMs > 0) return { status: 429, retryAfterMs };
      for (const key of windows) windowEnds.set(key, at + SEND_INTERVAL_MS);
      nonces.add(nonceB64);
      for (const id of online) {
        listeners.get(id).onBing({ type: "bing", ...envelope, at }, at);
      }
    }
    return {
      status: 200,
      recipients: recipients.length,
      online: online.length,
    };
  }

  function listen(self, listener) {
    function reconnect() {
      listeners.set(self, listener);
      const own = [...topics.keys()].filter((id) =>
        topicOf(id).cards.has(self),
      );
      for (const topicId of own) tellCards(topicId, self);
      listener.onReady({ topics: own, backlog: [], relayNow: now() });
      listener.onState("connected");
    }
    reconnect();
    return { reconnect, close: () => listeners.delete(self) };
  }

  async function call(allowed, answer) {
    if (offline) throw new TypeError("Network request failed");
    return allowed ? answer() : { status: 403 };
  }

  return {
    /** While on, every call rejects as on a network error. */
    setOffline: (value) => (offline = value),
    transportFor: (self) => ({
      registerTopic: (topicId, subscriptionId, card) =>
        call(subscriptionId === self, () =>
          changeSubscription(topicId, (cards) =>
            cards.set(self, card ? { ...card, at: now() } : cards.get(self)),
          ),
        ),
      unregisterTopic: (topicId, subscriptionId) =>
        call(subscriptionId === self, () =>
          changeSubscription(topicId, (cards) => cards.delete(self)),
        ),
      send: (envelope) => call(true, () => deliver(self, envelope)),
      readTime: () => call(true, () => ({ status: 404 })),
      // Nobody on this hub is another device, so there is nobody to tell or swap with.
      putHandover: () => call(true, () => ({ status: 200, at: now() })),
      listOnline: () => call(true, () => ({ status: 200, online: [] })),
      sendOffer: () => call(true, () => ({ status: 200, delivered: false })),
      listen: (listener) => listen(self, listener),
    }),
  };
}
