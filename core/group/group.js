/**
 * group.js
 * A group is a board plus what only this device knows about it.
 */

import { findSound, isRemoved, soundContent } from "../board/board.js";

/** All that belongs to one topic, and so starts again under a new one. */
export const freshTopicState = () => ({
  shared: false,
  needsFile: false,
  members: [],
  // What the relay has accepted: null, or the card's text ("" for none).
  registration: null,
  knownCards: null,
  cursor: null,
  handledNonces: [],
  activity: [],
  unread: false,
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

export const groupTitle = ({ emoji, name }) => `${emoji} ${name}`;

export const soundTitle = ({ emoji, label }) => `${emoji} ${label}`;

/** What to call a sound that a bing names, whether or not we have it. */
export function describeSound(group, soundId) {
  const sound = findSound(group, soundId);
  if (sound) return soundTitle(sound);
  return isRemoved(group, soundId)
    ? "Removed sound"
    : "New sound — ask for the updated group file";
}
