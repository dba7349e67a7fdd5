/**
 * roster.js
 * Who is a member: a device whose card the relay lists. Files and bings give
 * names and times, and make nobody a member.
 *
 * Relays lose data, which adds two clauses. A card that we saw go does not count
 * when it comes back no newer. And once our own card is lost or older than it
 * was, a missing card proves nothing, so its member is awaited for a while.
 */

import { LOST_MEMBER_PATIENCE_MS } from "../limits.js";
import { openCard } from "../wire/messages.js";
import { withEvent } from "./events.js";
import { findMember, withMember } from "./members.js";
import {
  isReplaced,
  isRetired,
  replacesUs,
  retire,
  withHeirs,
  withSuccessor,
} from "./succession.js";

const isListed = ({ inGroup, awaitedUntil }) => inGroup && !awaitedUntil;

/** Whether a list that lacked someone would be read as their leaving. */
export const trustsRelay = (group) =>
  group.ownCardAt !== null && group.members.some(isListed);

/** The relay does not have what we told it. If it once did, it has lost data. */
export function withoutRegistration(group, now = Date.now()) {
  if (group.ownCardAt === null) return { ...group, registration: null };
  const awaitedUntil = now + LOST_MEMBER_PATIENCE_MS;
  return {
    ...group,
    registration: null,
    ownCardAt: null,
    catchUp: true,
    members: group.members.map((member) =>
      isListed(member) ? { ...member, awaitedUntil } : member,
    ),
  };
}

const openCards = (group, sealedCards) =>
  sealedCards
    .map((sealed) => {
      const card = openCard(sealed, group.keyB64);
      return card && { ...card, nonceB64: sealed.nonceB64, at: sealed.at };
    })
    .filter(Boolean)
    .sort((a, b) => a.at - b.at);

/**
 * By device, its newest card that we believe, and the key to pin. Anyone with the
 * group's key can write any tag, so a card must show the pinned key, and no key
 * is pinned while a tag's cards disagree.
 */
function believedCards(group, cards) {
  const believed = new Map();
  for (const card of cards) {
    const member = findMember(group, card.deviceTag);
    const pin = member?.publicKey;
    if (isReplaced(member, card) || (pin && card.publicKey !== pin)) continue;
    const other = believed.get(card.deviceTag);
    const agreed = !other || other.publicKey === card.publicKey;
    const publicKey = agreed ? card.publicKey : null;
    const newest = card.moved && other ? other.card : card;
    believed.set(card.deviceTag, { card: newest, publicKey });
  }
  return believed;
}

// A card stored by 0.1.0 has no time.
const isNewer = (card, known) =>
  !known || (card.nonceB64 !== known.nonceB64 && !(card.at <= known.at));

function withListed(group, { card, publicKey }, now) {
  const { deviceTag } = card;
  const known = findMember(group, deviceTag);
  if (!isNewer(card, known?.card)) {
    const held = { at: card.at, ...known.card };
    const changes = { publicKey, awaitedUntil: 0, card: held };
    return withMember(group, deviceTag, changes, now);
  }
  const changes = {
    card,
    publicKey,
    inGroup: true,
    awaitedUntil: 0,
    hidden: false,
    lastSeenAt: new Date(now).toISOString(),
  };
  const next = withMember(group, deviceTag, changes, now);
  const isNewcomer =
    !known?.card || !isListed(known) || known.card.seat !== card.seat;
  // Our card is written again after a newcomer's, so that a relay that goes
  // back to before the newcomer must go back on our card too.
  if (isNewcomer && group.ownCardAt > 0 && card.at > group.ownCardAt) {
    next.lastNewcomerAt = card.at;
  }
  return (
    withSuccessor(next, card, now) ??
    (group.knowsMembers && !known?.inGroup
      ? withEvent(next, { kind: "joined", deviceTag, at: now })
      : next)
  );
}

function withPredecessorListed(group, cards) {
  const { predecessor } = group;
  if (!predecessor) return group;
  const old = findMember(group, predecessor.deviceTag);
  // A subscription that holds a handover has to stay.
  const listed = cards.some(
    (card) =>
      card.deviceTag === predecessor.deviceTag &&
      isReplaced(old, card) &&
      !card.moved,
  );
  return { ...group, predecessor: { ...predecessor, listed } };
}

/**
 * Applies the relay's whole list of the other subscribers' cards. `ownAt` is the
 * time of our own card there: null for none, undefined if the relay does not say.
 */
export function applyCards(group, sealedCards, context) {
  if (isRetired(group)) return group;
  const { deviceTag: ownTag, now, ownAt } = context;
  const cards = openCards(group, sealedCards).filter(
    ({ deviceTag }) => deviceTag !== ownTag,
  );
  if (cards.some((card) => replacesUs(group, card))) {
    return retire(withHeirs(group, cards, now));
  }
  const wentBack = ownAt !== undefined && (ownAt ?? 0) < group.ownCardAt;
  let next = {
    ...(wentBack ? withoutRegistration(group, now) : group),
    ownTag,
    ownCardAt: ownAt ?? 0,
  };
  const present = new Set();
  for (const listed of believedCards(group, cards).values()) {
    const { deviceTag, moved } = listed.card;
    if (moved) {
      // Its device is on a new channel, and left this card only to show its key.
      next = withMember(next, deviceTag, { publicKey: listed.publicKey }, now);
    } else if (!isReplaced(findMember(next, deviceTag), listed.card)) {
      next = withListed(next, listed, now);
      present.add(deviceTag);
    }
  }
  next = withHeirs(next, cards, now);
  const members = next.members.map((member) =>
    present.has(member.deviceTag) || member.awaitedUntil > now
      ? member
      : { ...member, inGroup: false, awaitedUntil: 0 },
  );
  return withPredecessorListed({ ...next, members, knowsMembers: true }, cards);
}
