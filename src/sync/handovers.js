/**
 * handovers.js
 * Leaves this device's handovers on the channels that it moved groups from, and
 * takes in those of others.
 */

import { describeOffer } from "../../core/group/describeMoves";
import { groupTitle, isGroupMuted } from "../../core/group/group";
import { awaitedMembers } from "../../core/group/members";
import {
  liveHandovers,
  openOffers,
  receiveHandover,
} from "../../core/group/moves";
import { allGroups, getDevice, noteOnTopic } from "../storage/repository";
import { groupMoved } from "./events";

const HOUR_MS = 60 * 60 * 1000;
// A relay that has not taken a handover in this long is left in peace.
const PATIENCE_MS = 7 * 24 * HOUR_MS;

// By nonce, those that the relay has taken since we last connected to it.
const confirmed = new Set();

/** Each as `{group, handover}`. */
export const handoversOn = (relay) =>
  allGroups().flatMap((group) =>
    liveHandovers(group, Date.now())
      .filter((handover) => handover.relay === relay)
      .map((handover) => ({ group, handover })),
  );

/** Until it is left, and a little after, to learn of a move made at the same time. */
const isUnderWay = ({ at, madeAt }) =>
  Date.now() - madeAt < (at === null ? PATIENCE_MS : HOUR_MS);

/** The relays that a move keeps us talking to, though no group may be on them. */
export const relaysWithMoves = () =>
  allGroups()
    .flatMap(({ handovers }) => handovers.filter(isUnderWay))
    .map(({ relay }) => relay);

/** A relay that has been away may have lost them. */
export function doubtHandovers(relay) {
  for (const { handover } of handoversOn(relay)) {
    confirmed.delete(handover.sealed.nonceB64);
  }
}

function isOwed({ group, handover }) {
  if (handover.at === null) return true;
  const someoneIsBehind = awaitedMembers(group).some(({ card }) => !card);
  return someoneIsBehind && !confirmed.has(handover.sealed.nonceB64);
}

async function leave({ transport, subscriptionId }, { group, handover }) {
  const { topicId, card, sealed } = handover;
  // The card brings our public key, to a member who has never seen it.
  const registered = await transport.registerTopic(
    topicId,
    subscriptionId,
    card,
  );
  if (registered.status !== 200) return false;
  const { status, at } = await transport.putHandover(
    topicId,
    subscriptionId,
    sealed,
  );
  if (status !== 200) return false;
  confirmed.add(sealed.nonceB64);
  await noteOnTopic(group, (stored) => ({
    ...stored,
    handovers: stored.handovers.map((one) =>
      one.topicId === topicId ? { ...one, at: one.at ?? at } : one,
    ),
  }));
  return true;
}

/** Says whether the relay took every one. Rejects on a network error. */
export async function leaveHandovers(link) {
  let complete = true;
  for (const owed of handoversOn(link.relay).filter(isOwed)) {
    complete = (await leave(link, owed)) && complete;
  }
  return complete;
}

function concerns(group, relay, topicId) {
  const channel = [group, group.lastMove].find(
    (one) => one?.topicId === topicId,
  );
  return group.shared && channel?.relay === relay;
}

/** Members have to follow before they hear anything more, so they are told at once. */
export async function takeHandover(relay, frame) {
  const group = allGroups().find((one) => concerns(one, relay, frame.topicId));
  if (!group) return;
  const before = openOffers(group).length;
  const next = await noteOnTopic(group, (stored) =>
    receiveHandover(stored, frame, getDevice()),
  );
  const offers = next ? openOffers(next) : [];
  if (offers.length <= before || !offers[0].channel) return;
  if (isGroupMuted(next, Date.now())) return;
  await groupMoved.emit({
    groupId: next.id,
    title: groupTitle(next),
    body: describeOffer(next, offers[0]).title,
  });
}
