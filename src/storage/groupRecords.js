/**
 * groupRecords.js
 * A group is stored as four records that change at different rates, so that an
 * arriving sound rewrites only the inbox. In memory it is one object.
 */

import { locateSound } from "../../core/group/group";
import { isKey, isTopicId } from "../../core/identity";
import {
  encodeRecord,
  parseRecord,
  UnreadableRecord,
  upgradeRecord,
} from "./recordFormat";

// A group exists while its board does. So the board is written last and
// removed first, and a kill in between leaves no half of a group in sight.
const KINDS = ["preferences", "channel", "inbox", "board"];

const keyOf = (kind, groupId) =>
  `${kind === "board" ? "group" : kind}:${groupId}`;

export const boardKey = (groupId) => keyOf("board", groupId);

export const groupIdOf = (key) =>
  /^(?:group|channel|preferences|inbox):(.+)$/.exec(key)?.[1];

const byDevice = (members, valueOf) =>
  Object.fromEntries(members.map((one) => [one.deviceTag, valueOf(one)]));

const PREFERENCE_FIELDS =
  "muted mutedUntil muteSpans playHere swapDirectly namesake".split(" ");
const INBOX_FIELDS =
  "activity events cursor handledNonces unread lastSentAt newSounds".split(" ");
const CHANNEL_FIELDS = (
  "relay topicId keyB64 origin moves shared needsFile registration catchUp " +
  "ownTag knowsMembers ownCardAt lastNewcomerAt offers lastMove handovers " +
  "self predecessor retired knownCards"
).split(" ");

/** Gives those fields, and the rest. */
const takeFields = (data, fields) => [
  Object.fromEntries(fields.map((field) => [field, data[field]])),
  Object.fromEntries(
    Object.entries(data).filter(([field]) => !fields.includes(field)),
  ),
];

function split(group) {
  const { sounds, members } = group;
  const [choices, notPreferred] = takeFields(group, PREFERENCE_FIELDS);
  const [received, lasting] = takeFields(notPreferred, INBOX_FIELDS);
  const [channel, board] = takeFields(lasting, CHANNEL_FIELDS);
  return {
    preferences: {
      ...choices,
      mutedSounds: sounds.filter((one) => one.muted).map(({ id }) => id),
      devices: byDevice(members, ({ localName, muted }) => ({
        localName,
        muted,
      })),
    },
    channel: {
      ...channel,
      members: members.map(
        ({ groupId, localName, muted, lastSeenAt, ...member }) => member,
      ),
    },
    inbox: {
      ...received,
      lastSeen: byDevice(members, ({ lastSeenAt }) => lastSeenAt),
    },
    board: {
      ...board,
      members: undefined,
      sounds: sounds.map(
        ({ groupId, filePath, position, muted, ...sound }) => sound,
      ),
    },
  };
}

function join({ preferences, channel, inbox, board }) {
  const { mutedSounds, devices, ...choices } = preferences;
  const { lastSeen, ...received } = inbox;
  return {
    ...board,
    ...channel,
    ...choices,
    ...received,
    sounds: board.sounds.map((sound, position) => ({
      ...locateSound(board.id, sound, position),
      muted: mutedSounds.includes(sound.id),
    })),
    members: channel.members.map((member) => ({
      ...member,
      groupId: board.id,
      localName: null,
      muted: false,
      ...devices[member.deviceTag],
      lastSeenAt: lastSeen[member.deviceTag] ?? board.createdAt,
    })),
  };
}

const isGroup = (group) =>
  isTopicId(group.topicId) &&
  isKey(group.keyB64) &&
  Boolean(group.stamps && group.removed) &&
  "activity events handledNonces recentlyDeleted offers handovers"
    .split(" ")
    .every((list) => Array.isArray(group[list]));

/** Throws rather than give an empty state, which would then be saved over it. */
function decode(texts) {
  const textOf = (kind) => texts[KINDS.indexOf(kind)];
  if (textOf("board") === null) return null;
  const board = parseRecord(textOf("board"));
  // At version 1 it is the whole group, and stays the truth until it is replaced.
  const recordOf = (kind) =>
    kind === "board" || board.version === 1 ? board : parseRecord(textOf(kind));
  const group = join(
    Object.fromEntries(
      KINDS.map((kind) => [kind, upgradeRecord(kind, recordOf(kind))]),
    ),
  );
  if (!isGroup(group)) throw new UnreadableRecord();
  return group;
}

export function groupRecords(groupId) {
  const keys = KINDS.map((kind) => keyOf(kind, groupId));
  function encode(group) {
    if (!group) return keys.map((key) => [key, null]).reverse();
    const parts = split(group);
    return KINDS.map((kind, at) => [keys[at], encodeRecord(kind, parts[kind])]);
  }
  return { groupId, keys, encode, decode };
}
