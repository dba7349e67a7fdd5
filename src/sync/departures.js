/**
 * departures.js
 * Topics that this device has left, until their relay has heard of it.
 */

import { getDevice, updateDevice } from "../storage/repository";

const MINUTE_MS = 60 * 1000;
// Long enough to outlast a relay's restart. Later it is tried at each start.
const URGENT_MS = 15 * MINUTE_MS;
// A relay that has not answered in this long is left in peace.
const PATIENCE_MS = 7 * 24 * 60 * MINUTE_MS;

const without = (departures, relay, topicId) =>
  departures.filter((one) => one.relay !== relay || one.topicId !== topicId);

/** Noted first, so that the relay is told even if the app is killed or offline. */
export async function noteDeparture({ relay, topicId, cursor = null }) {
  await updateDevice(({ departures }) => ({
    departures: [
      ...without(departures, relay, topicId),
      { relay, topicId, cursor, at: Date.now() },
    ],
  }));
}

export const departuresFrom = (relay) =>
  getDevice().departures.filter(
    (one) => one.relay === relay && Date.now() - one.at < PATIENCE_MS,
  );

export const hasJustLeft = (relay) =>
  departuresFrom(relay).some(({ at }) => Date.now() - at < URGENT_MS);

/** Whether the relay is done with this subscription. */
export async function unsubscribe({ transport, subscriptionId }, topicId) {
  const { status } = await transport.unregisterTopic(topicId, subscriptionId);
  return status !== 429 && status < 500;
}

export async function depart(link, topicId) {
  if (!(await unsubscribe(link, topicId))) return false;
  await updateDevice(({ departures }) => ({
    departures: without(departures, link.relay, topicId),
  }));
  return true;
}
