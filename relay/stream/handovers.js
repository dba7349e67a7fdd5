/**
 * handovers.js
 * Sends a topic's handovers to one device. They are large and a topic may have
 * many, so each is read only when the device has taken the one before.
 */

import { handoverFrame } from "./frames.js";

const turns = new WeakMap();

async function sendEach(store, session, topicId, moverIds) {
  for (const subscriptionId of moverIds) {
    if (!session.isOpen) return;
    if (subscriptionId === session.subscriptionId) continue;
    const handover = await store.readHandover({ topicId, subscriptionId });
    if (handover) await session.writeBacklog(handoverFrame(topicId, handover));
  }
}

/** `moverIds` are the subscriptions whose handovers these are. */
export function sendHandovers(store, session, topicId, moverIds) {
  const send = () => sendEach(store, session, topicId, moverIds);
  const turn = turns.get(session)?.then(send) ?? send();
  turns.set(session, turn);
  return turn;
}
