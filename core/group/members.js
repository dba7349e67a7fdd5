/**
 * members.js
 * The other devices that a group knows, present or past, and what to call them.
 * roster.js decides who is `inGroup`. `hidden` is the user's "Remove device".
 */

import { MAX_KNOWN_DEVICES } from "../limits.js";
import { counted } from "../text.js";

// Fixed for good: every device must pick the same animal for a tag.
const ANIMALS = (
  "🦊 Fox,🐼 Panda,🦉 Owl,🐙 Octopus,🦁 Lion,🐧 Penguin,🐢 Turtle,🦄 Unicorn," +
  "🐨 Koala,🐸 Frog,🐬 Dolphin,🦔 Hedgehog,🐝 Bee,🦋 Butterfly,🐳 Whale,🦒 Giraffe," +
  "🐯 Tiger,🐰 Rabbit,🐻 Bear,🦆 Duck,🦓 Zebra,🐘 Elephant,🦀 Crab,🐺 Wolf," +
  "🦜 Parrot,🦦 Otter,🦥 Sloth,🦩 Flamingo,🐞 Ladybird,🦘 Kangaroo,🐹 Hamster,🦌 Deer"
).split(",");

const TRAITS = (
  "Brave,Calm,Clever,Cosy,Daring,Eager,Fancy,Gentle,Happy,Jolly,Keen,Kind,Lively,Lucky,Merry,Mighty," +
  "Nimble,Noble,Perky,Proud,Quick,Quiet,Shy,Sleepy,Snappy,Sunny,Swift,Tidy,Tiny,Wild,Wise,Witty"
).split(",");

const byteOf = (deviceTag, index) =>
  parseInt(deviceTag.slice(2 * index, 2 * index + 2), 16);

export const animalName = (deviceTag) =>
  ANIMALS[byteOf(deviceTag, 0) % ANIMALS.length];

export const findMember = (group, tag) =>
  group.members.find(({ deviceTag }) => deviceTag === tag);

/** A device's names, from the plainest to one that no other device can have. */
function namesOf({ deviceTag, localName, nickname }) {
  const given = localName ?? nickname;
  const animal = animalName(deviceTag);
  const trait = TRAITS[byteOf(deviceTag, 1) % TRAITS.length];
  const closer = animal.replace(" ", ` ${trait} `);
  const animals = [
    closer,
    `${closer} ${deviceTag.slice(4, 7)}`,
    `${closer} ${deviceTag}`,
  ];
  return given
    ? [given, ...animals.map((one) => `${given} (${one})`)]
    : [animal, ...animals];
}

/** The plainest name that no other member has, this device included. */
export function memberName(group, deviceTag) {
  const others = [
    ...group.members.filter(({ inGroup }) => inGroup),
    ...(group.ownTag ? [{ deviceTag: group.ownTag }] : []),
  ].filter((other) => other.deviceTag !== deviceTag);
  const names = namesOf(findMember(group, deviceTag) ?? { deviceTag });
  const taken = new Set(others.flatMap(namesOf));
  return names.find((name) => !taken.has(name)) ?? names[names.length - 1];
}

/** "Ana", "Ana and Bo", or "Ana, Bo and 2 others". */
export function listNames(group, tags) {
  const shown = tags.length > 3 ? 2 : 3;
  const names = tags.slice(0, shown).map((tag) => memberName(group, tag));
  if (tags.length > shown) names.push(counted(tags.length - shown, "other"));
  const last = names.pop();
  return names.length > 0 ? `${names.join(", ")} and ${last}` : last;
}

export const activeMembers = (group) =>
  group.members.filter(({ inGroup, hidden }) => inGroup && !hidden);

export const hiddenMembers = (group) =>
  group.members.filter(({ inGroup, hidden }) => inGroup && hidden);

/** Counted, though the relay does not list them: they get sounds when they return. */
export const awaitedMembers = (group) =>
  group.members.filter(({ inGroup, awaitedUntil }) => inGroup && awaitedUntil);

/** Whether a hold has anyone to go to. A removed device can still listen. */
export const hasListeners = (group) =>
  group.members.some(({ inGroup }) => inGroup);

/** Counts this device too, as people would. */
export const describeMembership = (group) =>
  counted(activeMembers(group).length + 1, "member");

export const unlisted = (member) => ({
  ...member,
  inGroup: false,
  awaitedUntil: 0,
  card: null,
});

/** Forgets the first-met device that has gone, when too many are known. */
function withRoom(members) {
  if (members.length < MAX_KNOWN_DEVICES) return members;
  const forgotten = members.find(({ inGroup }) => !inGroup);
  return members.filter((member) => member !== forgotten);
}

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
    hidden: false,
    inGroup: false,
    awaitedUntil: 0,
    card: null,
    publicKey: null,
    replacedSeat: null,
    lastSeenAt: known?.lastSeenAt ?? new Date(now).toISOString(),
    ...known,
    ...changes,
  };
  const members = known
    ? group.members.map((other) => (other === known ? member : other))
    : [...withRoom(group.members), member];
  return { ...group, members };
}

/**
 * Learns nicknames from a file. The higher `named` is the fresher nickname.
 * Where they are level, the first member listed wrote the file, so only its
 * nickname is sure to be fresher than one that we have. The file's devices are
 * counted only until the relay has said who is there.
 */
export function applyFileMembers(group, members, { deviceTag: ownTag, now }) {
  return members.reduce(
    (next, { deviceTag, nickname, named = 0 }, index) => {
      if (deviceTag === ownTag) return next;
      const known = findMember(next, deviceTag);
      const lead = named - (known?.named ?? 0);
      const isFresher =
        lead > 0 ||
        (lead === 0 && nickname && (index === 0 || !known?.nickname));
      const changes = {
        ...(isFresher && { nickname, named }),
        ...(!group.knowsMembers && { inGroup: true }),
      };
      return withMember(next, deviceTag, changes, now);
    },
    { ...group, ownTag },
  );
}
