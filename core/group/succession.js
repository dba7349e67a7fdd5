/**
 * succession.js
 * A device that restores a backup takes the old one's place in each group. Its
 * card says so, signed with the old key pair: `replaces: [tag, seat, signature]`.
 *
 * A seat is one stay of a device in a group. The claim names it, so that the old
 * device can join again later as a member of its own.
 */

import { hex } from "@scure/base";

import { isSigned, publicKeyOf, secretKeyFor, sign } from "../wire/keyPair.js";
import { identityOf } from "./channel.js";
import { withEvent } from "./events.js";
import { noSubscription } from "./group.js";
import { findMember, unlisted, withMember } from "./members.js";

/** Gives the group `self`: what this device's card says about who it is. */
export function withSelf(group, { deviceTag, keySeed }, randomBytes) {
  if (!keySeed || group.self?.deviceTag === deviceTag) return group;
  const publicKey = publicKeyOf(secretKeyFor(keySeed, identityOf(group)));
  const seat = hex.encode(randomBytes(4));
  return { ...group, self: { deviceTag, publicKey, seat } };
}

const claimed = ([oldTag, seat], { deviceTag, publicKey }) => [
  "replaces",
  oldTag,
  seat,
  deviceTag,
  publicKey,
];

/** `old` is `{deviceTag, seat, secretKey, relays}`, from the backup. */
export function succeed(group, old, now) {
  const place = [old.deviceTag, old.seat];
  const signature = sign(claimed(place, group.self), old.secretKey);
  const changes = {
    localName: "Your old device",
    publicKey: publicKeyOf(old.secretKey),
    inGroup: false,
    awaitedUntil: 0,
    replacedSeat: old.seat,
  };
  return {
    ...withMember(group, old.deviceTag, changes, now),
    predecessor: { ...old, claim: [...place, signature], listed: false },
  };
}

/** Whether the card proves that its device replaces the holder of this key. */
const replaces = (card, oldKey) =>
  isSigned(claimed(card.replaces, card), card.replaces[2], oldKey);

export function replacesUs(group, card) {
  const [tag, seat] = card.replaces ?? [];
  const { self } = group;
  return (
    Boolean(self) &&
    tag === self.deviceTag &&
    seat === self.seat &&
    replaces(card, self.publicKey)
  );
}

/**
 * Notes in `heirOf` whose backup each card's device has restored, and so whose
 * secret key it holds. A later card that says no more does not undo that.
 */
export const withHeirs = (group, cards, now) =>
  cards.reduce((next, card) => {
    const [oldTag] = card.replaces ?? [];
    const heirOf = findMember(next, card.deviceTag)?.heirOf ?? [];
    const old =
      oldTag === next.self?.deviceTag ? next.self : findMember(next, oldTag);
    return old && !heirOf.includes(oldTag) && replaces(card, old.publicKey)
      ? withMember(next, card.deviceTag, { heirOf: [...heirOf, oldTag] }, now)
      : next;
  }, group);

/** The group keeps its sounds, and is no longer listened to. */
export const retire = (group) => ({
  ...group,
  retired: true,
  shared: false,
  self: null,
  predecessor: null,
  ...noSubscription,
  knowsMembers: false,
  offers: [],
  members: group.members.map(unlisted),
});

/** Sharing the group again, or merging its file, ends that. */
export const isRetired = ({ retired, shared }) => retired && !shared;

/** A card from before key pairs names no seat, and is the old device's too. */
export const isReplaced = (member, card) =>
  Boolean(member?.replacedSeat) &&
  (card.seat ?? member.replacedSeat) === member.replacedSeat;

/** Hands a member's names and mute to the device that has replaced it, or gives null. */
export function withSuccessor(group, card, now) {
  const [oldTag, seat] = card.replaces ?? [];
  const old = findMember(group, oldTag);
  const isNews = old?.publicKey && old.replacedSeat !== seat;
  if (!isNews || !replaces(card, old.publicKey)) return null;
  const { nickname, localName, muted } = old;
  const known = findMember(group, card.deviceTag);
  const inherited = {
    nickname: known.nickname ?? nickname,
    localName: known.localName ?? localName,
    muted: known.muted || muted,
  };
  const hasRejoined = (old.card?.seat ?? seat) !== seat;
  const gone = {
    replacedSeat: seat,
    ...(!hasRejoined && { inGroup: false, awaitedUntil: 0 }),
  };
  const next = withMember(group, oldTag, gone, now);
  return withEvent(withMember(next, card.deviceTag, inherited, now), {
    kind: "changedDevice",
    deviceTag: card.deviceTag,
    at: now,
  });
}
