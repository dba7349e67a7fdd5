/**
 * mutes.js
 * A mute covers what was sent while it lasted, however late that arrives. So a
 * group keeps `muteSpans`: `{target, from, until}`, where the target is a sound's
 * ID, a member's tag or WHOLE_GROUP, and `until` is null while it has no end.
 */

import { findSound } from "../board/board.js";
import { BING_LIFETIME_MS } from "../limits.js";
import { isGroupMuted } from "./group.js";
import { findMember } from "./members.js";

const WHOLE_GROUP = "group";

/** By target, when each mute that is switched on ends. */
function mutesOf({ muted, mutedUntil, sounds, members }) {
  const endless = [...sounds, ...members].filter((one) => one.muted);
  const ends = new Map(endless.map((one) => [one.deviceTag ?? one.id, null]));
  if (muted) ends.set(WHOLE_GROUP, mutedUntil && Date.parse(mutedUntil));
  return ends;
}

/** A mute that came with no span, as from release 0.1.0, has always been on. */
function spansOf(group) {
  const unnoted = [...mutesOf(group)].filter(
    ([target]) => !group.muteSpans.some((span) => span.target === target),
  );
  return [
    ...group.muteSpans,
    ...unnoted.map(([target, until]) => ({ target, from: 0, until })),
  ];
}

/** Gives `after`, with the mutes that it ends and starts noted. */
export function withMuteSpans(before, after, now) {
  const [old, next] = [mutesOf(before), mutesOf(after)];
  const hasChanged = (target) => old.get(target) !== next.get(target);
  const kept = spansOf(before)
    .map((span) =>
      hasChanged(span.target)
        ? { ...span, until: Math.min(span.until ?? now, now) }
        : span,
    )
    .filter(({ until }) => (until ?? now) > now - BING_LIFETIME_MS);
  const started = [...next]
    .filter(([target]) => hasChanged(target))
    .map(([target, until]) => ({ target, from: now, until }));
  return { ...after, muteSpans: [...kept, ...started] };
}

/** Whether a bing is muted now, or was when it was sent. */
export function isBingMuted(group, { soundId, senderTag }, { sentAt, now }) {
  const targets = [WHOLE_GROUP, soundId, senderTag];
  return (
    isGroupMuted(group, now) ||
    findSound(group, soundId)?.muted ||
    findMember(group, senderTag)?.muted ||
    // Not for a live bing, which a clock that was set back could put inside a span.
    (sentAt < now &&
      spansOf(group).some(
        ({ target, from, until }) =>
          targets.includes(target) && sentAt >= from && sentAt < until,
      ))
  );
}
