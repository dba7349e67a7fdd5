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

// In version 1 a group was one record, so each first step takes its part of that.
export const MIGRATIONS = {
  device: [(device) => ({ ...device, named: device.nickname ? 1 : 0 })],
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
      members: group.members.map((member) => ({
        ...pick(member, "deviceTag nickname status card onRelay heardFrom"),
        named: 0,
      })),
    }),
  ],
  preferences: [
    (group) => ({
      ...pick(group, "muted mutedUntil playHere"),
      swapDirectly: null,
      muteSpans: [],
      mutedSounds: group.sounds.filter((one) => one.muted).map(({ id }) => id),
      devices: byDevice(group, (member) => pick(member, "localName muted")),
    }),
  ],
  inbox: [
    (group) => ({
      ...pick(group, "activity cursor handledNonces unread lastSentAt"),
      newSounds: [],
      lastSeen: byDevice(group, ({ lastSeenAt }) => lastSeenAt),
    }),
  ],
};
