/**
 * migrations.js
 * For each kind of record, the steps from version 1 to today's. A released step
 * never changes: a new shape takes one more.
 */

import { stampByRevision } from "../../core/board/revisions";

const pick = (data, fields) =>
  Object.fromEntries(fields.split(" ").map((field) => [field, data[field]]));

const byDevice = ({ members }, valueOf) =>
  Object.fromEntries(members.map((one) => [one.deviceTag, valueOf(one)]));

const FORTNIGHT_MS = 14 * 24 * 60 * 60 * 1000;

// Version 1 counted devices that the relay did not list. They get time to show up.
function memberOfVersion2(member) {
  const { status, onRelay, lastSeenAt } = member;
  const inGroup = status === "active" || (status === "removed" && onRelay);
  return {
    ...pick(member, "deviceTag nickname card"),
    named: 0,
    hidden: status === "removed",
    inGroup,
    awaitedUntil:
      inGroup && !onRelay ? Date.parse(lastSeenAt) + FORTNIGHT_MS : 0,
    publicKey: null,
    replacedSeat: null,
  };
}

// In version 1 a group was one record, so each first step takes its part of that.
export const MIGRATIONS = {
  device: [
    (device) => ({ ...device, named: device.nickname ? 1 : 0, keySeed: null }),
  ],
  board: [
    (group) =>
      stampByRevision({
        ...pick(group, "id name emoji isDemo createdAt revision order removed"),
        ...pick(group, "nameRevision emojiRevision orderRevision"),
        sounds: group.sounds.map(
          ({ groupId, filePath, position, muted, ...sound }) => sound,
        ),
        recentlyDeleted: [],
      }),
  ],
  channel: [
    (group) => ({
      ...pick(group, "relay topicId keyB64 shared needsFile registration"),
      knownCards: null,
      members: group.members.map(memberOfVersion2),
      origin: null,
      moves: 0,
      catchUp: false,
      ownTag: null,
      knowsMembers: !group.shared || group.members.some((one) => one.heardFrom),
      ownCardAt: group.members.some(({ onRelay }) => onRelay) ? 0 : null,
      lastNewcomerAt: 0,
      offers: [],
      lastMove: null,
      handovers: [],
      self: null,
      predecessor: null,
      retired: false,
    }),
  ],
  preferences: [
    (group) => ({
      ...pick(group, "muted mutedUntil playHere"),
      swapDirectly: null,
      muteSpans: [],
      namesake: 1,
      mutedSounds: group.sounds.filter((one) => one.muted).map(({ id }) => id),
      devices: byDevice(group, (member) => pick(member, "localName muted")),
    }),
  ],
  inbox: [
    (group) => ({
      ...pick(group, "activity cursor handledNonces unread lastSentAt"),
      newSounds: [],
      events: [],
      lastSeen: byDevice(group, ({ lastSeenAt }) => lastSeenAt),
    }),
  ],
};
