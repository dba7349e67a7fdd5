/**
 * sending.js
 * Takes a sealed sound to its group's relay.
 */

import { activeMembers, withoutRegistration } from "../../core/group/members";
import { withActivity } from "../../core/group/receive";
import { getDevice, getGroup, noteOnTopic } from "../storage/repository";
import { linkTo } from "./connections";

export const hasOthers = (group) => activeMembers(group).length > 0;

/** A friend may have joined while we were away, so this asks before it answers. */
export async function isSolo(group) {
  if (hasOthers(group)) return false;
  const link = await linkTo(group.relay);
  if (link.isUnreachable()) link.reconnect();
  if (!(await link.caughtUp())) throw new Error("The relay did not answer.");
  return !hasOthers(getGroup(group.id));
}

/** A 403 means that the relay has forgotten us, which one registration mends. */
async function post(group, envelope) {
  const link = await linkTo(group.relay);
  const answer = await link.send(envelope);
  if (answer.status !== 403) return answer;
  await noteOnTopic(group, withoutRegistration);
  await link.syncNow();
  return link.send(envelope);
}

function recordSent(group, soundId, { nonceB64 }) {
  const now = Date.now();
  const entry = {
    id: nonceB64,
    soundId,
    senderTag: getDevice().deviceTag,
    at: now,
    missed: false,
  };
  return noteOnTopic(group, (stored) => ({
    ...withActivity(stored, entry),
    lastSentAt: new Date(now).toISOString(),
  }));
}

/** Gives the relay's answer, and rejects on a network error. */
export async function sendBing(group, soundId, envelope) {
  const answer = await post(group, envelope);
  if (answer.status === 200) {
    await recordSent(group, soundId, envelope).catch(console.warn);
  }
  return answer;
}
