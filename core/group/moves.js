/**
 * moves.js
 * Taking a group to a new channel, which shuts a device out or changes relay,
 * and following another member there.
 *
 * An offer is a handover that we have opened: `{id, at, mover, stay, out,
 * channel, ignored}`. Of two moves from one channel, the one that reached the
 * relay first is shown first to everybody, the later mover included.
 */

import { countOn } from "../board/stamps.js";
import { newTopic } from "../identity.js";
import { SUBSCRIPTION_LIFETIME_MS } from "../limits.js";
import { openHandover, sealHandover } from "../wire/handover.js";
import { secretKeyFor } from "../wire/keyPair.js";
import { memberCard, sealCard } from "../wire/messages.js";
import { identityOf } from "./channel.js";
import { withEvent } from "./events.js";
import { noSubscription } from "./group.js";
import { awaitedMembers, findMember } from "./members.js";

const tagsOf = (members) => members.map(({ deviceTag }) => deviceTag);

/** It takes a pinned key, whose secret half no device that stays behind has restored. */
export const canBeSentKey = (group, { deviceTag, publicKey }, keepTags) =>
  Boolean(publicKey) &&
  group.members.every(
    (other) =>
      !other.heirOf?.includes(deviceTag) ||
      (other.inGroup && keepTags.includes(other.deviceTag)),
  );

function planMove(group, keepTags) {
  const present = group.members.filter(({ inGroup }) => inGroup);
  const kept = present.filter(({ deviceTag }) => keepTags.includes(deviceTag));
  return {
    // Sealed to us too, for a backup of this device that is older than the move.
    stay: [group.self, ...kept].filter((one) =>
      canBeSentKey(group, one, keepTags),
    ),
    kept: tagsOf(kept),
    out: tagsOf(present.filter((member) => !kept.includes(member))),
  };
}

/**
 * Members who are still on the old channel have yet to follow, and are awaited.
 * Others who stay have followed or left, which the new channel's cards will tell.
 */
function enterChannel(group, channel, { stay, mover, now }) {
  const members = group.members.map((member) => {
    const stays =
      stay.includes(member.deviceTag) &&
      (member.inGroup || !member.replacedSeat);
    const isBehind = stays && member.inGroup && member.deviceTag !== mover;
    return {
      ...member,
      card: null,
      inGroup: stays,
      // A handover on the new channel is of no use without that channel's key.
      heirOf: stay.includes(member.deviceTag) ? member.heirOf : undefined,
      awaitedUntil: isBehind ? now + SUBSCRIPTION_LIFETIME_MS : 0,
    };
  });
  return {
    ...group,
    ...channel,
    origin: identityOf(group),
    members,
    ...noSubscription,
    catchUp: true,
    offers: [],
    lastMove: null,
  };
}

const withMoveEvent = (group, before, { mover, out, now }) =>
  withEvent(group, {
    kind: "moved",
    deviceTag: mover,
    at: now,
    out,
    relay: group.relay === before.relay ? null : group.relay,
  });

/** The group on a new channel, with the handover that is to wait on the old one. */
export function moveGroup(group, { relay, keepTags }, context) {
  const { device, now, randomBytes } = context;
  const mover = device.deviceTag;
  const plan = planMove(group, keepTags);
  const { out } = plan;
  const to = { ...newTopic(randomBytes), relay, moves: countOn(group.moves) };
  const { sealed, stay } = sealHandover(
    { from: group, to, mover, stay: plan.stay, out },
    secretKeyFor(device.keySeed, identityOf(group)),
    randomBytes,
  );
  const farewell = { ...memberCard(group, mover), swaps: false, moved: true };
  const handover = {
    relay: group.relay,
    topicId: group.topicId,
    card: sealCard(farewell, group.keyB64, randomBytes),
    sealed,
    madeAt: now,
    at: null,
  };
  const moved = {
    ...enterChannel(group, to, { stay, mover, now }),
    ownTag: mover,
    handovers: [...liveHandovers(group, now), handover],
    lastMove: {
      relay: group.relay,
      topicId: group.topicId,
      keyB64: group.keyB64,
      out,
      needLink: plan.kept.filter((tag) => !stay.includes(tag)),
    },
    offers: group.offers.filter((offer) => isRival(offer, out)),
  };
  return withMoveEvent(moved, group, { mover, out, now });
}

/** Ours, on channels that we have moved the group from. */
export const liveHandovers = ({ handovers }, now) =>
  handovers.filter(({ madeAt }) => now - madeAt < SUBSCRIPTION_LIFETIME_MS);

/** The handover of this device's own move to the present channel, if it made that. */
export const lastHandover = ({ handovers, lastMove }) =>
  handovers.find(({ topicId }) => topicId === lastMove?.topicId);

/** The tags of those whom our last move has not reached, and so a new link must. */
export function needingLink(group) {
  const untold = lastHandover(group)?.at === null ? awaitedMembers(group) : [];
  const keyless = (group.lastMove?.needLink ?? []).filter(
    (tag) => !findMember(group, tag)?.inGroup,
  );
  return { untold: tagsOf(untold), keyless };
}

// Whoever we shut out has no say in where we go.
const isRival = ({ channel, mover }, out) => channel && !out.includes(mover);

/** Takes a handover from the group's topic, or from the one that we moved it from. */
export function receiveHandover(group, frame, device) {
  const from = [group, group.lastMove].find(
    (channel) => channel?.topicId === frame.topicId,
  );
  const id = frame.nonceB64;
  if (!from || group.offers.some((offer) => offer.id === id)) return group;
  const { self, predecessor } = group;
  const secretKeys = new Map(
    [
      self && [self.deviceTag, secretKeyFor(device.keySeed, identityOf(group))],
      predecessor && [predecessor.deviceTag, predecessor.secretKey],
    ].filter(Boolean),
  );
  const pinOf = (tag) => findMember(group, tag).publicKey;
  const opened = openHandover(frame, from, { pinOf, secretKeys });
  if (!opened || (from !== group && !isRival(opened, from.out))) return group;
  const offer = {
    ...opened,
    id,
    at: frame.at,
    fromTopicId: frame.topicId,
    ignored: false,
  };
  // A member leaves a channel once, so a second handover in its name is a copy.
  const twin = group.offers.find(
    (other) =>
      other.mover === offer.mover && other.fromTopicId === offer.fromTopicId,
  );
  if (twin && twin.at <= offer.at) return group;
  const others = group.offers.filter((other) => other !== twin);
  return { ...group, offers: [...others, offer], unread: true };
}

/** What the user has to answer: those that can be followed first, earliest first. */
export function openOffers(group) {
  const ownAt = lastHandover(group)?.at ?? 0;
  return group.offers
    .filter(({ ignored }) => !ignored)
    .filter(
      ({ fromTopicId, at }) => fromTopicId === group.topicId || at < ownAt,
    )
    .sort((a, b) => !a.channel - !b.channel || a.at - b.at);
}

export const ignoreOffer = (group, offerId) => ({
  ...group,
  offers: group.offers.map((offer) =>
    offer.id === offerId ? { ...offer, ignored: true } : offer,
  ),
});

export function followOffer(group, offer, now) {
  const { channel, fromTopicId, mover, stay, out } = offer;
  const followed = {
    ...enterChannel(group, channel, { stay, mover, now }),
    // Our own later move from that channel is withdrawn.
    handovers: group.handovers.filter(({ topicId }) => topicId !== fromTopicId),
  };
  return withMoveEvent(followed, group, { mover, out, now });
}

/** A link or file does not say who stays, so the new channel's cards decide. */
export function followInvitation(group, invitation, now) {
  const { topicId, keyB64, relay, moves = 0 } = invitation;
  const channel = { topicId, keyB64, relay: relay ?? group.relay, moves };
  const followed = {
    ...enterChannel(group, channel, { stay: [], now }),
    knowsMembers: false,
    shared: true,
  };
  return withMoveEvent(followed, group, { mover: null, out: [], now });
}
