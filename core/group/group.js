/**
 * group.js
 * A group is a board plus what only this device knows about it.
 */

import { findSound, isRemoved, soundContent } from "../board/board.js";
import { unlisted } from "./members.js";

/** All that belongs to one subscription, before the relay has heard of it. */
export const noSubscription = {
  // What the relay has accepted: null, or the card's text ("" for none).
  registration: null,
  // When the relay got our card, as of its last list: 0 for no card or no word.
  ownCardAt: null,
  knownCards: null,
  cursor: null,
};

/** All that belongs to one company of members, and so starts again on leaving it. */
export const freshTopicState = () => ({
  shared: false,
  needsFile: false,
  // See channel.js.
  origin: null,
  moves: 0,
  ...noSubscription,
  // Whether to ask for the bings from before our subscription.
  catchUp: false,
  handledNonces: [],
  unread: false,
  // See roster.js.
  knowsMembers: true,
  lastNewcomerAt: 0,
  // See moves.js.
  offers: [],
  lastMove: null,
  // See succession.js.
  self: null,
  predecessor: null,
  retired: false,
});

/** A board of one's own under `channel`. Activity stays, with the names in it. */
export const leaveMembers = (group, channel) => ({
  ...group,
  ...freshTopicState(),
  ...channel,
  playHere: false,
  events: group.events.map((event) => ({ ...event, seen: true })),
  members: group.members.map((member) => ({
    ...unlisted(member),
    // A device has another key pair in another group.
    publicKey: null,
    replacedSeat: null,
    heirOf: undefined,
  })),
});

/** Where a sound's audio is stored, or null if it has none. */
export const audioPath = (groupId, { audio }) => audio && `${groupId}/${audio}`;

/** The fields of a sound that follow from where it stands. */
export const locateSound = (groupId, sound, position) => ({
  ...sound,
  groupId,
  filePath: audioPath(groupId, sound),
  position,
});

/**
 * Gives each sound of an edited or merged group its local fields. `sources`
 * says, by audio name, where new audio came from.
 */
export function withLocalSounds(group, previous, { now, sources = {} }) {
  const sounds = group.sounds.map((sound, position) => {
    const old = previous && findSound(previous, sound.id);
    const unchanged = old && soundContent(old) === soundContent(sound);
    return {
      ...locateSound(group.id, sound, position),
      muted: old?.muted ?? false,
      source:
        old?.audio === sound.audio
          ? old.source
          : (sources[sound.audio] ?? "imported"),
      updatedAt: unchanged ? old.updatedAt : new Date(now).toISOString(),
    };
  });
  return { ...group, sounds };
}

/** A new group round a board, which must bring its `topicId`, `keyB64` and `relay`. */
export function createGroup(board, { id, now, isDemo = false }) {
  const { part, unstamped, ...content } = board;
  return {
    ...content,
    ...freshTopicState(),
    origin: content.origin ?? null,
    moves: content.moves ?? 0,
    members: [],
    ownTag: null,
    handovers: [],
    activity: [],
    events: [],
    namesake: 1,
    id,
    isDemo,
    recentlyDeleted: [],
    muted: false,
    mutedUntil: null,
    muteSpans: [],
    playHere: false,
    // Null until the user has been asked.
    swapDirectly: null,
    newSounds: [],
    createdAt: new Date(now).toISOString(),
    lastSentAt: null,
  };
}

/** `mutedUntil` ends a timed mute; without it the mute lasts until turned off. */
export const isGroupMuted = ({ muted, mutedUntil }, now) =>
  muted && (mutedUntil === null || now < Date.parse(mutedUntil));

/** The relays that these groups listen to. */
export const sharedRelays = (groups) => [
  ...new Set(
    groups
      .filter(({ shared, relay }) => shared && relay)
      .map(({ relay }) => relay),
  ),
];

/** Numbered, if an older group on this device looks the same. */
export const groupName = ({ name, namesake }) =>
  namesake > 1 ? `${name} (${namesake})` : name;

export const groupTitle = (group) => `${group.emoji} ${groupName(group)}`;

export const soundTitle = ({ emoji, label }) => `${emoji} ${label}`;

/** What to call a sound that a bing names, whether or not we have it. */
export function describeSound(group, soundId) {
  const sound = findSound(group, soundId);
  if (sound) return soundTitle(sound);
  return isRemoved(group, soundId)
    ? "Removed sound"
    : "New sound — ask for the updated group file";
}
