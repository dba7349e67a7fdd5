/**
 * registrations.js
 * Makes a relay's subscriptions match this device's groups, a call at a time.
 */

import { withoutRegistration } from "../../core/group/members";
import { memberCard, sealCard } from "../../core/wire/messages";
import { randomBytes } from "../device/system/random";
import {
  allGroups,
  getDevice,
  noteOnTopic,
  unreadableGroupIds,
  updateDevice,
} from "../storage/repository";
import { registrationAnswered } from "./events";

// A relay that has not answered in this long is left in peace.
const DEPARTURE_PATIENCE_MS = 7 * 24 * 60 * 60 * 1000;

const cardTexts = new WeakMap();

export const groupsOn = (relay) =>
  allGroups().filter((group) => group.relay === relay);

const isInUse = (relay, topicId) =>
  groupsOn(relay).some((group) => group.topicId === topicId);

/** A group that nobody else knows registers with no card, and so only once. */
function wantedRegistration(group) {
  if (!group.shared) return "";
  const { deviceTag, named } = getDevice();
  if (cardTexts.get(group)?.named !== named) {
    const text = JSON.stringify(memberCard(group, deviceTag, named));
    cardTexts.set(group, { named, text });
  }
  return cardTexts.get(group).text;
}

// Until the stream says whether our subscription stood, registering could hide
// a wiped relay, and its empty list of cards would read as everybody leaving.
const mayRegister = (group, connected) =>
  connected || !group.members.some(({ onRelay }) => onRelay);

async function register({ transport, subscriptionId }, group) {
  const registration = wantedRegistration(group);
  const card = registration
    ? sealCard(JSON.parse(registration), group.keyB64, randomBytes)
    : undefined;
  const { status, message } = await transport.registerTopic(
    group.topicId,
    subscriptionId,
    card,
  );
  const refusal = status === 200 ? undefined : String(message ?? status);
  registrationAnswered.emit(group.id, refusal);
  if (refusal) return false;
  await noteOnTopic(group, (stored) => ({ ...stored, registration }));
  return true;
}

async function unregister({ relay, transport, subscriptionId }, topicId) {
  const { status } = await transport.unregisterTopic(topicId, subscriptionId);
  if (status === 429 || status >= 500) return false;
  await updateDevice(({ departures }) => ({
    departures: departures.filter(
      (other) => other.relay !== relay || other.topicId !== topicId,
    ),
  }));
  return true;
}

export const departuresFrom = (relay) =>
  getDevice().departures.filter(
    (departure) =>
      departure.relay === relay &&
      Date.now() - departure.at < DEPARTURE_PATIENCE_MS,
  );

const departedTopics = (relay) =>
  departuresFrom(relay)
    .map(({ topicId }) => topicId)
    .filter((topicId) => !isInUse(relay, topicId));

/** Says whether the relay took every call. Rejects on a network error. */
export async function syncRegistrations(link, connected) {
  let complete = true;
  for (const topicId of departedTopics(link.relay)) {
    complete = (await unregister(link, topicId)) && complete;
  }
  for (const group of groupsOn(link.relay)) {
    const isStale = group.registration !== wantedRegistration(group);
    if (isStale && mayRegister(group, connected)) {
      complete = (await register(link, group)) && complete;
    }
  }
  return complete;
}

/** Takes the relay's own list of our topics as the truth about what it holds. */
export async function compareWithRelay(relay, topics) {
  for (const group of groupsOn(relay)) {
    if (topics.includes(group.topicId)) continue;
    await noteOnTopic(group, withoutRegistration);
  }
  // A topic that we cannot place may belong to a group that we cannot read.
  if (unreadableGroupIds().length > 0) return;
  const noted = departedTopics(relay);
  const strays = topics
    .filter((topicId) => !isInUse(relay, topicId) && !noted.includes(topicId))
    .map((topicId) => ({ relay, topicId, cursor: null, at: Date.now() }));
  if (strays.length === 0) return;
  await updateDevice(({ departures }) => ({
    departures: [...departures, ...strays],
  }));
}
