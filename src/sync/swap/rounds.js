/**
 * rounds.js
 * When to swap, and with whom. A round asks the relay who is online, and calls
 * those whose board differs.
 */

import { boardDigest } from "../../../core/board/board";
import { boardDiffers, cardedMembers } from "../../../core/group/comparison";
import { openCard } from "../../../core/wire/messages";
import { allGroups, getDevice, storedChanged } from "../../storage/repository";
import { linkTo } from "../connections";
import { offerArrived, relayStateChanged, swapWanted } from "../events";
import { backoffMs } from "../transport/backoff";
import {
  dropForbiddenSessions,
  MAX_CALLS,
  stillSwapping,
  swapsDirectly,
  swapWith,
  takeOffer,
} from "./sessions";
import { forgetStanding, standingOf } from "./standing";

// Whoever changed a card is online and will call. The others follow up later,
// spread out so that a large group does not all call at once.
const FOLLOW_UP_MS = 1000;
const SPREAD_MS_PER_MEMBER = 100;
// A relay that cannot say who is online is asked again after some 10 s.
const RELAY_FAILURES = 5;

// By group ID: `{group, timer, dueAt}`, with the group as last seen.
const watched = new Map();

function anyNeedsSwap(group) {
  const digest = boardDigest(group);
  return cardedMembers(group).some(({ deviceTag, card }) =>
    standingOf(group.id).needsSwap(group, deviceTag, card, digest),
  );
}

/** The online members' `{handle, card}`, or null if the relay passes no offers. */
async function findOnline(link, { topicId, keyB64 }) {
  const { status, online } = await link.listOnline(topicId);
  if (status === 404) return null;
  return online
    .map((one) => ({ handle: one.handle, card: openCard(one, keyB64) }))
    .filter(({ card }) => card && card.deviceTag !== getDevice().deviceTag);
}

/** `hindranceOf(deviceTag)` may name a new one for a member whose board differs. */
function noteHindrances(group, hindranceOf) {
  const standing = standingOf(group.id);
  const digest = boardDigest(group);
  for (const { deviceTag, card } of cardedMembers(group)) {
    const hindrance = hindranceOf(deviceTag);
    if (!boardDiffers(group, card, digest)) standing.hinder(deviceTag, null);
    else if (hindrance) standing.hinder(deviceTag, hindrance);
  }
  standing.report();
}

async function callAll(started, online, senderTag) {
  const standing = standingOf(started.id);
  // In a random order, so that news spreads through a large group like gossip.
  const queue = online
    .map((one) => [one.card.deviceTag === senderTag ? -1 : Math.random(), one])
    .sort(([a], [b]) => a - b)
    .map(([, one]) => one);
  async function work() {
    for (let group; queue.length > 0 && (group = stillSwapping(started));) {
      const { handle, card } = queue.shift();
      const { deviceTag } = card;
      const isSender = deviceTag === senderTag && card.swaps;
      if (!isSender && !standing.needsSwap(group, deviceTag, card)) continue;
      if (isSender || standing.waitMs(deviceTag) <= 0) {
        await swapWith({ group, deviceTag, handle });
      }
      const waitMs = standing.waitMs(deviceTag);
      if (waitMs > 0) schedule(group, waitMs);
    }
  }
  await Promise.all(Array.from({ length: MAX_CALLS }, work));
}

/** `senderTag` has just sent a sound that we lack, whatever its card says so far. */
async function round(started, senderTag) {
  const link = await linkTo(started.relay);
  const group = stillSwapping(started);
  if (!group || !link.isConnected()) return;
  if (!senderTag && !group.needsFile && !anyNeedsSwap(group)) {
    return noteHindrances(group, () => null);
  }
  try {
    const online = await findOnline(link, group);
    const present = new Set(online?.map(({ card }) => card.deviceTag));
    noteHindrances(group, (tag) =>
      online ? !present.has(tag) && "away" : "blocked",
    );
    await callAll(group, online ?? [], senderTag);
  } catch {
    schedule(group, backoffMs(RELAY_FAILURES));
  }
}

/** Has a round start within `ms`. */
function schedule({ id }, ms) {
  const watch = watched.get(id);
  if (!watch || (watch.timer && watch.dueAt <= Date.now() + ms)) return;
  clearTimeout(watch.timer);
  watch.dueAt = Date.now() + ms;
  watch.timer = setTimeout(() => {
    watch.timer = null;
    round(watch.group).catch(console.warn);
  }, ms);
}

function followUp(group) {
  const spread = group.members.length * SPREAD_MS_PER_MEMBER;
  schedule(group, FOLLOW_UP_MS + Math.random() * spread);
}

const cardsIn = (group) =>
  cardedMembers(group)
    .map(({ card }) => [card.digest, card.named, card.swaps])
    .join();

function followGroups() {
  dropForbiddenSessions();
  for (const [id, { group, timer }] of watched) {
    if (stillSwapping(group)) continue;
    clearTimeout(timer);
    watched.delete(id);
    forgetStanding(id);
  }
  for (const group of allGroups().filter(swapsDirectly)) {
    const watch = watched.get(group.id) ?? {};
    const before = watch.group;
    if (before === group) continue;
    watched.set(group.id, Object.assign(watch, { group }));
    // The relay has taken our new card: the board has changed, or we have joined.
    if (group.registration !== before?.registration) schedule(group, 0);
    else if (cardsIn(group) !== cardsIn(before)) followUp(group);
  }
}

export function startSwapping() {
  followGroups();
  storedChanged.listen(followGroups);
  relayStateChanged.listen((relay, state) => {
    for (const { group } of watched.values()) {
      if (state !== "connected" || group.relay !== relay) continue;
      standingOf(group.id).forgive();
      schedule(group, 0);
    }
  });
  offerArrived.listen(async (relay, frame) => {
    const group = await takeOffer(relay, frame);
    if (group) followUp(group);
  });
  swapWanted.listen(round);
}
