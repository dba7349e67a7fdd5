/**
 * group.js
 * A group is a board plus what only this device knows about it.
 */

import { findSound } from "../board/board.js";

/** All that belongs to one topic, and so starts again under a new one. */
export const freshTopicState = () => ({
  shared: false,
  needsFile: false,
  members: [],
  // What the relay has accepted: null, or the card's text ("" for none).
  registration: null,
  cursor: null,
  handledNonces: [],
  activity: [],
  unread: false,
});

/** Gives each sound of an edited or merged group its local fields. */
export function withLocalSounds(group, previous, { now, sources = {} }) {
  const sounds = group.sounds.map((sound, position) => {
    const old = previous && findSound(previous, sound.id);
    const unchanged =
      old?.revision === sound.revision && old.audio === sound.audio;
    return {
      ...sound,
      groupId: group.id,
      filePath: sound.audio && `${group.id}/${sound.audio}`,
      muted: old?.muted ?? false,
      position,
      source: sources[sound.id] ?? old?.source ?? "imported",
      updatedAt: unchanged ? old.updatedAt : new Date(now).toISOString(),
    };
  });
  return { ...group, sounds };
}

/** A new group round a board, which must bring its `topicId`, `keyB64` and `relay`. */
export function createGroup(board, { id, now, isDemo = false }) {
  const { part, ...content } = board;
  return {
    ...content,
    ...freshTopicState(),
    id,
    isDemo,
    muted: false,
    mutedUntil: null,
    playHere: false,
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
  return group.removed.includes(soundId)
    ? "Removed sound"
    : "New sound — ask for the updated group file";
}
