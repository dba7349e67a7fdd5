/**
 * receive.js
 * The rules of receiving, the same on every platform: what is dropped, what is
 * listed, what is shown, and what may make a sound.
 */

import { findSound } from "../board/board.js";
import { ACTIVITY_LENGTH, FRESH_BING_MS, KEPT_BINGS } from "../limits.js";
import { openBing } from "../wire/messages.js";
import { describeSound, groupTitle } from "./group.js";
import { memberName, withMember } from "./members.js";
import { isBingMuted } from "./mutes.js";

// Ten times what a relay keeps, and so can replay.
const REMEMBERED_NONCES = 10 * KEPT_BINGS;

/** Lists `{id, soundId, senderTag, at, missed}` first in the group's Activity. */
export const withActivity = (group, entry) => ({
  ...group,
  activity: [
    entry,
    ...group.activity.filter(({ id }) => id !== entry.id),
  ].slice(0, ACTIVITY_LENGTH),
});

/** Takes the missed mark off a sound's entries, or with no `soundId` off all. */
export const withoutMissed = (group, soundId) => ({
  ...group,
  activity: group.activity.map((entry) =>
    entry.soundId === (soundId ?? entry.soundId)
      ? { ...entry, missed: false }
      : entry,
  ),
});

function withSender(group, senderTag, { at }) {
  const changes = { hidden: false, lastSeenAt: new Date(at).toISOString() };
  return withMember(group, senderTag, changes, at);
}

/**
 * Applies a topic's frames, oldest first. `relayNow` is the relay's clock.
 * Gives the new group, and in `arrivals` the bings that the user should learn of.
 */
export function receiveBings(group, frames, context) {
  const { deviceTag, now, relayNow, backlog, quiet } = context;
  const arrivals = [];
  let next = group;
  for (const frame of frames) {
    next = { ...next, cursor: frame.at };
    if (next.handledNonces.includes(frame.nonceB64)) continue;
    const bing = openBing(frame, group.keyB64);
    if (!bing || bing.senderTag === deviceTag) continue;
    const at = now - Math.max(0, relayNow - frame.at);
    next = withSender(next, bing.senderTag, { at });
    next.handledNonces = [...next.handledNonces, frame.nonceB64].slice(
      -REMEMBERED_NONCES,
    );
    if (isBingMuted(next, bing, { sentAt: at, now })) continue;
    const entry = { id: frame.nonceB64, ...bing, at, missed: backlog || quiet };
    // The user has looked at the Board since the earlier ones, so they are old news.
    if (entry.missed && !next.unread) next = withoutMissed(next);
    next = { ...withActivity(next, entry), unread: true };
    arrivals.push(entry);
  }
  return { group: next, arrivals };
}

/** The notification for one sound of a group. */
export function describeArrival(group, { soundId, senderTag }, more = 0) {
  const sound = findSound(group, soundId);
  return {
    groupId: group.id,
    title: groupTitle(group),
    body: describeSound(group, soundId) + (more > 0 ? ` +${more} more` : ""),
    subtitle: memberName(group, senderTag),
    sound: sound?.audio ? sound : null,
  };
}

/**
 * One notification for each `{group, arrivals}`, naming its newest sound,
 * oldest first. Only the newest of all may sound, and only while fresh.
 */
export function planNotifications(results, { now, mayPlay }) {
  const newest = results
    .filter(({ arrivals }) => arrivals.length > 0)
    .map(({ group, arrivals }) => ({
      group,
      entry: arrivals[arrivals.length - 1],
      more: arrivals.length - 1,
    }))
    .sort((a, b) => a.entry.at - b.entry.at);
  return newest.map(({ group, entry, more }, index) => ({
    ...describeArrival(group, entry, more),
    silent:
      !mayPlay || index < newest.length - 1 || now - entry.at >= FRESH_BING_MS,
  }));
}
