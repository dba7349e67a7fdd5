/**
 * registrations.js
 * Makes a relay's subscriptions match this device's groups, a call at a time.
 */

import { trustsRelay, withoutRegistration } from "../../core/group/roster";
import { isRetired, withSelf } from "../../core/group/succession";
import { memberCard, sealCard } from "../../core/wire/messages";
import { randomBytes } from "../device/system/random";
import {
  allGroups,
  getDevice,
  noteOnTopic,
  unreadableGroupIds,
} from "../storage/repository";
import {
  depart,
  departuresFrom,
  hasJustLeft,
  noteDeparture,
  unsubscribe,
} from "./departures";
import { registrationAnswered } from "./events";
import {
  doubtHandovers,
  handoversOn,
  leaveHandovers,
  relaysWithMoves,
} from "./handovers";
import { createRelayTransport } from "./transport/relayTransport";

const wanted = new WeakMap();

export const groupsOn = (relay) =>
  allGroups().filter((group) => group.relay === relay && !isRetired(group));

export const isListenedTo = (relay) =>
  groupsOn(relay).some(({ shared }) => shared) ||
  relaysWithMoves().includes(relay);

/** Whether a call that failed should be tried again before the next start or network. */
export const isPressing = (relay) =>
  groupsOn(relay).length > 0 || isListenedTo(relay) || hasJustLeft(relay);

const isInUse = (relay, topicId) =>
  [...groupsOn(relay), ...handoversOn(relay).map((one) => one.handover)].some(
    (one) => one.topicId === topicId,
  );

/** A group that nobody else knows registers with no card, and so only once. */
function wantedRegistration(group) {
  if (!group.shared) return { text: "" };
  const { deviceTag, named } = getDevice();
  if (wanted.get(group)?.named !== named) {
    const card = memberCard(group, deviceTag, named);
    const text = JSON.stringify([card, group.lastNewcomerAt]);
    wanted.set(group, { named, card, text });
  }
  return wanted.get(group);
}

async function register({ relay, transport, subscriptionId }, group) {
  const { card, text } = wantedRegistration(group);
  const { status, message } = await transport.registerTopic(
    group.topicId,
    subscriptionId,
    card && sealCard(card, group.keyB64, randomBytes),
    { catchUp: group.catchUp },
  );
  const refusal = status === 200 ? undefined : String(message ?? status);
  registrationAnswered.emit(group.id, refusal);
  if (refusal) return false;
  await noteOnTopic(group, (stored) =>
    stored.relay === relay
      ? {
          ...stored,
          registration: text,
          catchUp: stored.catchUp && !group.catchUp,
        }
      : stored,
  );
  return true;
}

/** The device whose backup we restored may be lost, so we unsubscribe for it. */
async function dismissPredecessor(group) {
  const { relay, predecessor } = group;
  const { secret, pushSubscriptionId } = predecessor.relays[relay] ?? {};
  const link = secret && {
    transport: createRelayTransport({ relay, secret }),
    subscriptionId: pushSubscriptionId,
  };
  if (link && !(await unsubscribe(link, group.topicId))) return false;
  await noteOnTopic(group, (stored) => ({
    ...stored,
    predecessor: stored.predecessor && { ...stored.predecessor, listed: false },
  }));
  return true;
}

async function introduce(relay) {
  const device = getDevice();
  for (const group of groupsOn(relay)) {
    if (!group.shared || group.self?.deviceTag === device.deviceTag) continue;
    await noteOnTopic(group, (stored) => withSelf(stored, device, randomBytes));
  }
}

const departedTopics = (relay) =>
  departuresFrom(relay)
    .map(({ topicId }) => topicId)
    .filter((topicId) => !isInUse(relay, topicId));

/** Says whether the relay took every call. Rejects on a network error. */
export async function syncRegistrations(link, connected) {
  const { relay } = link;
  const taken = [];
  await introduce(relay);
  for (const topicId of departedTopics(relay)) {
    taken.push(await depart(link, topicId));
  }
  for (const group of groupsOn(relay)) {
    const isStale = group.registration !== wantedRegistration(group).text;
    // Before the stream has told what the relay holds, a new card would hide
    // that it has lost data, and missing members would seem to have left.
    if (isStale && (connected || !trustsRelay(group))) {
      taken.push(await register(link, group));
    } else if (!isStale && group.predecessor?.listed) {
      taken.push(await dismissPredecessor(group));
    }
  }
  taken.push(await leaveHandovers(link));
  return taken.every(Boolean);
}

/** Takes the relay's own list of our topics as the truth about what it holds. */
export async function compareWithRelay(relay, topics) {
  doubtHandovers(relay);
  for (const group of groupsOn(relay)) {
    if (topics.includes(group.topicId)) continue;
    await noteOnTopic(group, withoutRegistration);
  }
  // A topic that we cannot place may belong to a group that we cannot read.
  if (unreadableGroupIds().length > 0) return;
  const noted = departedTopics(relay);
  for (const topicId of topics) {
    if (isInUse(relay, topicId) || noted.includes(topicId)) continue;
    await noteDeparture({ relay, topicId });
  }
}
