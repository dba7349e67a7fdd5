/**
 * sessions.js
 * The swaps that are under way: one for each member at most, and few in all.
 */

import { openOffer } from "../../../core/wire/offers";
import { getDevice, getGroup, groupOnTopic } from "../../storage/repository";
import { startAttempt, SwapFailure } from "./attempt";
import { answerKnock, answerOffer, decline, knock, passReply } from "./calls";
import { exchange } from "./exchange";
import { standingOf } from "./standing";

// Calls leave room for being called, so that two busy devices still meet.
export const MAX_CALLS = 3;
const MAX_SESSIONS = 5;
const REMEMBERED_KNOCKS = 1000;

const sessions = new Map();
const knocks = new Set();

const keyOf = ({ group, deviceTag }) => `${group.id} ${deviceTag}`;

export const swapsDirectly = (group) =>
  Boolean(group?.shared && group.relay && group.swapDirectly);

/** The group as it is now, unless it has since changed channel or stopped swapping. */
export function stillSwapping({ id, topicId }) {
  const group = getGroup(id);
  return swapsDirectly(group) && group.topicId === topicId ? group : null;
}

export function dropForbiddenSessions() {
  for (const { peer, attempt } of sessions.values()) {
    if (!stillSwapping(peer.group)) attempt.end("dropped");
  }
}

function run(peer, isCaller, swap) {
  const standing = standingOf(peer.group.id);
  const session = {
    peer,
    isCaller,
    isKnocking: isCaller,
    attempt: startAttempt(),
  };

  // Read off the sessions, since an ended one may still be storing what had come.
  function showProgress(progress) {
    session.progress = progress;
    const own = [...sessions.values()].filter(
      (one) => one.peer.group.id === peer.group.id && one.progress,
    );
    if (stillSwapping(peer.group))
      standing.setProgress(own[0]?.progress ?? null);
  }

  function exchangeOver(pipe) {
    // The manifest of a group that has moved would give away its new key.
    const group = stillSwapping(peer.group);
    if (!group) throw new SwapFailure("dropped");
    return exchange(pipe, group, {
      onProgress: showProgress,
      isFetching: () => Boolean(standing.progress),
    });
  }

  async function finish() {
    try {
      standing.succeeded(peer.deviceTag, await swap(session, exchangeOver));
    } catch ({ reason = "broken" }) {
      if (reason !== "dropped") standing.failed(peer.deviceTag, reason);
    }
    session.attempt.end("dropped");
    if (sessions.get(keyOf(peer)) === session) sessions.delete(keyOf(peer));
    showProgress(null);
  }

  sessions.set(keyOf(peer), session);
  dropForbiddenSessions();
  return (session.finished = finish());
}

const ownCalls = () => [...sessions.values()].filter((one) => one.isCaller);

/** Resolves when a swap with this member has ended, however it went. */
export async function swapWith(peer) {
  while (!sessions.has(keyOf(peer)) && ownCalls().length >= MAX_CALLS) {
    await Promise.race(ownCalls().map(({ finished }) => finished));
  }
  if (!sessions.has(keyOf(peer))) {
    run(peer, true, async (session, exchangeOver) => {
      const offer = await knock(peer, session.attempt);
      session.isKnocking = false;
      return exchangeOver(await answerOffer(peer, offer, session.attempt));
    });
  }
  while (sessions.has(keyOf(peer))) await sessions.get(keyOf(peer)).finished;
}

function isReplay({ id }) {
  if (knocks.has(id)) return true;
  knocks.add(id);
  if (knocks.size > REMEMBERED_KNOCKS) knocks.delete([...knocks][0]);
  return false;
}

/** Resolves to the group if its knock led to a swap, well or badly. */
export async function takeOffer(relay, frame) {
  const group = groupOnTopic(frame.topicId);
  if (!swapsDirectly(group) || group.relay !== relay) return null;
  const { deviceTag } = getDevice();
  const message = openOffer(frame, group.keyB64, deviceTag);
  if (!message) return null;
  if (message.step !== "knock") return passReply(group, message);
  if (isReplay(message)) return null;

  const peer = { group, deviceTag: message.from, handle: frame.from };
  const current = sessions.get(keyOf(peer));
  // Of two that knock at once, the lower tag stays the caller.
  if (current?.isKnocking && deviceTag < peer.deviceTag) return null;
  const standing = standingOf(group.id);
  const isBusy = current
    ? !current.isKnocking
    : sessions.size >= MAX_SESSIONS ||
      standing.progress ||
      standing.isShunned(peer.deviceTag);
  if (isBusy) return decline(peer, message);
  current?.attempt.end("dropped");
  await run(peer, false, async ({ attempt }, exchangeOver) =>
    exchangeOver(await answerKnock(peer, message, attempt)),
  );
  return group;
}
