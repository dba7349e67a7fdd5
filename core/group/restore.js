/**
 * restore.js
 * What a backed-up group becomes on the device that restores it.
 */

import { mergeBoards } from "../board/merge.js";
import { noteLosses } from "../board/recentlyDeleted.js";
import { newTopic } from "../identity.js";
import { publicKeyOf } from "../wire/keyPair.js";
import { identityOf } from "./channel.js";
import { locateSound, noSubscription } from "./group.js";
import { findMember, withMember } from "./members.js";
import { succeed, withSelf } from "./succession.js";

/** Without all that was true only of the old device's subscription. */
function transplant(saved, { id, device, oldTag, randomBytes }) {
  const isOwn = oldTag === device.deviceTag;
  const asOurs = (tag) => (tag === oldTag ? device.deviceTag : tag);
  return {
    ...saved,
    // Nobody else has this key, and the old device goes on using the topic.
    ...(!saved.shared && !saved.retired && newTopic(randomBytes)),
    id,
    origin: saved.shared ? saved.origin : identityOf(saved),
    self: null,
    predecessor: isOwn ? saved.predecessor : null,
    handovers: isOwn ? saved.handovers : [],
    ...noSubscription,
    members: saved.members
      .filter(({ deviceTag }) => deviceTag !== device.deviceTag)
      .map((member) => ({ ...member, groupId: id })),
    activity: saved.activity.map((entry) => ({
      ...entry,
      senderTag: asOurs(entry.senderTag),
    })),
    events: saved.events.map((event) => ({
      ...event,
      deviceTag: asOurs(event.deviceTag),
    })),
  };
}

const withNames = (group, other, now) =>
  other.members.reduce((next, { deviceTag, nickname, localName, muted }) => {
    const known = findMember(next, deviceTag);
    const changes = {
      nickname: known?.nickname ?? nickname,
      localName: known?.localName ?? localName,
      muted: Boolean(known?.muted || muted),
    };
    return withMember(next, deviceTag, changes, now);
  }, group);

/** `group`, with the sounds, mutes and names of another copy of it. */
function combine(group, other, now) {
  const merged = mergeBoards(group, other);
  const both = [...group.sounds, ...other.sounds];
  const deleted = new Map(
    [...other.recentlyDeleted, ...group.recentlyDeleted].map((one) => [
      one.key,
      one,
    ]),
  );
  const newestFirst = [...deleted.values()].sort((a, b) => b.at - a.at);
  return {
    ...withNames(merged, other, now),
    ...(!group.muted && { muted: other.muted, mutedUntil: other.mutedUntil }),
    needsFile: group.needsFile && other.needsFile,
    sounds: merged.sounds.map((sound) => ({
      ...sound,
      muted: both.some(({ id, muted }) => muted && id === sound.id),
    })),
    recentlyDeleted: noteLosses(
      noteLosses(newestFirst, other, merged, now),
      group,
      merged,
      now,
    ),
  };
}

/**
 * `present` is this device's copy of the group, or null. `old` is the device that
 * was backed up, as succession.js takes it. Nothing of either copy is lost.
 */
export function restoreGroup(present, saved, old, context) {
  const { device, now, randomBytes } = context;
  const arrived = transplant(saved, { ...context, oldTag: old.deviceTag });
  const keepsChannel = present && (present.shared || !saved.shared);
  const [main, other] = keepsChannel ? [present, arrived] : [arrived, present];
  const group = other ? combine(main, other, now) : main;
  const placed = {
    ...group,
    sounds: group.sounds.map((sound, at) => locateSound(group.id, sound, at)),
  };
  // Anyone can write a backup in a member's name, but not with its key.
  const pin = present && findMember(present, old.deviceTag)?.publicKey;
  const isGenuine = !pin || pin === publicKeyOf(old.secretKey);
  return saved.shared && isGenuine && old.deviceTag !== device.deviceTag
    ? succeed(withSelf(placed, device, randomBytes), old, now)
    : placed;
}
