/**
 * support.js
 * A real relay in this process, and a listener that keeps what it is told.
 */

import { WebSocket } from "ws";

import { startRelay as startWithSettings } from "../relay/support/relays.js";

// Node 20 has none of its own.
globalThis.WebSocket = WebSocket;

export async function startRelay(t, overrides) {
  const { app, url } = await startWithSettings(t, {}, overrides);
  return { url, stop: () => app.close() };
}

export function listenTo(t, transport, cursors = {}) {
  const heard = {
    states: [],
    cards: {},
    known: {},
    readies: [],
    bings: [],
    offers: [],
    handovers: [],
  };
  const stream = transport.listen({
    getCursors: () => cursors,
    getKnownCards: () => heard.known,
    onState: (state) => heard.states.push(state),
    onCards(topicId, cards, ownAt, digest) {
      heard.cards[topicId] = cards;
      heard.known = { ...heard.known, [topicId]: { digest, cards, ownAt } };
    },
    onReady: (ready) => heard.readies.push(ready),
    onOffer: (frame) => heard.offers.push(frame),
    onHandover: (frame) => heard.handovers.push(frame),
    onBing: (frame) => heard.bings.push(frame),
  });
  t.after(stream.close);
  return Object.assign(heard, { stream });
}
