/**
 * members.js
 * The other devices of a group, as learnt from cards, bings and files.
 *
 * `status` is "active", "left" (its card went) or "removed" (hidden here).
 * `onRelay` says that its card was seen during our present subscription, and
 * `heardFrom` that we know it from more than a file.
 */

import { counted } from "../text.js";
import { openCard } from "../wire/messages.js";

// Fixed for good: every device must pick the same animal for a tag.
const ANIMALS = (
  "🦊 Fox,🐼 Panda,🦉 Owl,🐙 Octopus,🦁 Lion,🐧 Penguin,🐢 Turtle,🦄 Unicorn," +
  "🐨 Koala,🐸 Frog,🐬 Dolphin,🦔 Hedgehog,🐝 Bee,🦋 Butterfly,🐳 Whale,🦒 Giraffe," +
  "🐯 Tiger,🐰 Rabbit,🐻 Bear,🦆 Duck,🦓 Zebra,🐘 Elephant,🦀 Crab,🐺 Wolf," +
  "🦜 Parrot,🦦 Otter,🦥 Sloth,🦩 Flamingo,🐞 Ladybird,🦘 Kangaroo,🐹 Hamster,🦌 Deer"
).split(",");

export const animalName = (deviceTag) =>
  ANIMALS[parseInt(deviceTag.slice(0, 2), 16) % ANIMALS.length];

export const findMember = (group, tag) =>
  group.members.find(({ deviceTag }) => deviceTag === tag);

export function memberName(group, deviceTag) {
  const member = findMember(group, deviceTag);
  return member?.localName ?? member?.nickname ?? animalName(deviceTag);
}

export const activeMembers = (group) =>
  group.members.filter(({ status }) => status === "active");

/** Counts this device too, as people would. */
export const describeMembership = (group) =>
  counted(activeMembers(group).length + 1, "member");

/** Changes a member, adding it first if it is new. */
export function withMember(group, deviceTag, changes, now) {
  const known = findMember(group, deviceTag);
  const member = {
    groupId: group.id,
    deviceTag,
    nickname: null,
    named: 0,
    localName: null,
    muted: false,
    status: "active",
    card: null,
    onRelay: false,
    heardFrom: false,
    lastSeenAt: known?.lastSeenAt ?? new Date(now).toISOString(),
    ...known,
    ...changes,
  };
  const members = known
    ? group.members.map((other) => (other === known ? member : other))
    : [...group.members, member];
  return { ...group, members };
}

/** Applies the relay's full list of the other subscribers' cards. */
export function applyCards(group, sealedCards, { deviceTag: ownTag, now }) {
  const present = new Set();
  let next = group;
  for (const sealed of sealedCards) {
    const opened = openCard(sealed, group.keyB64);
    if (!opened || opened.deviceTag === ownTag) continue;
    const { deviceTag, ...card } = opened;
    const known = findMember(next, deviceTag);
    const isNews = known?.card?.nonceB64 !== sealed.nonceB64;
    const changes = {
      card: { ...card, nonceB64: sealed.nonceB64 },
      onRelay: true,
      heardFrom: true,
      status: known?.status === "removed" && !isNews ? "removed" : "active",
      ...(isNews && { lastSeenAt: new Date(now).toISOString() }),
    };
    next = withMember(next, deviceTag, changes, now);
    present.add(deviceTag);
  }
  const members = next.members.map((member) =>
    member.onRelay && !present.has(member.deviceTag)
      ? { ...member, status: "left", onRelay: false, card: null }
      : member,
  );
  return { ...next, members };
}

/** The relay forgot us, so a card that is missing next proves nothing. */
export const withoutRegistration = (group) => ({
  ...group,
  registration: null,
  members: group.members.map((member) => ({ ...member, onRelay: false })),
});

/**
 * Learns devices and nicknames from a file. The higher `named` is the fresher
 * nickname. Where they are level, the first member listed wrote the file, so
 * only its nickname is sure to be fresher than one that we have.
 */
export function applyFileMembers(group, members, { deviceTag: ownTag, now }) {
  return members.reduce((next, { deviceTag, nickname, named = 0 }, index) => {
    if (deviceTag === ownTag) return next;
    const known = findMember(next, deviceTag);
    const lead = named - (known?.named ?? 0);
    const isFresher =
      lead > 0 || (lead === 0 && nickname && (index === 0 || !known?.nickname));
    return withMember(
      next,
      deviceTag,
      isFresher ? { nickname, named } : {},
      now,
    );
  }, group);
}
