/**
 * sending.js
 * Takes a hold to its group's relay, by the rule in core/group/hold.js.
 */

import { followHold } from "../../core/group/hold";
import { hasListeners } from "../../core/group/members";
import { withActivity } from "../../core/group/receive";
import { withoutRegistration } from "../../core/group/roster";
import { laterSend } from "../../core/group/send";
import { getDevice, getGroup, noteOnTopic } from "../storage/repository";
import { linkTo } from "./connections";
import { relayStateChanged } from "./events";
import { backoffMs } from "./transport/backoff";

// How long a hold on a board with nobody else waits to hear of a newcomer.
const SOLO_CHECK_MS = 1500;

/** Waits for `ms`, or until `subscribe(wake)` wakes it. That gives the way to stop. */
function waitAtMost(ms, subscribe) {
  return new Promise((resolve) => {
    const timer = setTimeout(wake, ms);
    const stop = subscribe(wake);
    function wake() {
      clearTimeout(timer);
      stop?.();
      resolve();
    }
  });
}

/** A friend may have joined while we were away, so this asks if it can. */
export async function isSolo(group) {
  if (hasListeners(group)) return false;
  const link = await linkTo(group.relay);
  if (link.isUnreachable()) link.reconnect();
  await waitAtMost(SOLO_CHECK_MS, (wake) => void link.caughtUp().then(wake));
  return !hasListeners(getGroup(group.id) ?? group);
}

function recordSent(group, { envelope, soundId, sentAt }) {
  const entry = {
    id: envelope.nonceB64,
    soundId,
    senderTag: getDevice().deviceTag,
    at: sentAt,
    missed: false,
  };
  return noteOnTopic(group, (stored) => ({
    ...withActivity(stored, entry),
    lastSentAt: laterSend(stored.lastSentAt, sentAt, Date.now()),
  }));
}

/** Calls `onChange(hold)` at each step, for as long as `isWanted()`. */
export async function sendHold(group, hold, { isWanted, onChange }) {
  const link = await linkTo(group.relay);
  await followHold(hold, {
    now: () => Date.now(),
    isWanted,
    clockOffset: link.clockOffset,
    send: link.send,
    async register() {
      await noteOnTopic(group, withoutRegistration);
      await link.syncNow();
    },
    pause: (failures) =>
      waitAtMost(backoffMs(failures), (wake) =>
        relayStateChanged.listen((relay, state) => {
          if (relay === group.relay && state === "connected") wake();
        }),
      ),
    async onChange(next) {
      if (next.state === "sent")
        await recordSent(group, next).catch(console.warn);
      onChange(next);
    },
  });
}
