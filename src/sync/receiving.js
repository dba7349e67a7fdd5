/**
 * receiving.js
 * The one path from a relay's frames to a notification. It needs no screen.
 */

import { withWaitingOver } from "../../core/group/comparison";
import { isQuietTime } from "../../core/group/quietHours";
import { planNotifications, receiveBings } from "../../core/group/receive";
import { applyCards } from "../../core/group/roster";
import { isRetired } from "../../core/group/succession";
import { SEND_INTERVAL_MS } from "../../core/limits";
import { stayAwakeBriefly } from "../device/system/wakeLock";
import { getDevice, groupOnTopic, noteOnTopic } from "../storage/repository";
import { noteDeparture } from "./departures";
import { soundArrived, topicBusy } from "./events";
import { awaitSound, isFetchable } from "./swap/awaitSound";

// Backlogs from several relays arrive together, and share one sound.
const BACKLOG_SOUND_GAP_MS = 3000;
let lastBacklogSoundAt = 0;
let fetching = null;

/** A relay speaks only for the groups that use it. */
function listenedGroup(relay, topicId) {
  const group = groupOnTopic(topicId);
  return group?.relay === relay ? group : null;
}

export async function receiveCards(relay, topicId, cards, ownAt) {
  const group = listenedGroup(relay, topicId);
  if (!group) return;
  const context = { deviceTag: getDevice().deviceTag, now: Date.now(), ownAt };
  const next = await noteOnTopic(group, (stored) =>
    withWaitingOver(applyCards(stored, cards, context)),
  );
  if (next && isRetired(next) && !isRetired(group)) await noteDeparture(next);
}

async function record(group, frames, context) {
  let result = { group, arrivals: [] };
  await noteOnTopic(group, (stored) => {
    result = receiveBings(stored, frames, context);
    return result.group;
  });
  return result;
}

function startCountdown(group, frames, { now, relayNow }) {
  const age = Math.max(0, relayNow - frames[frames.length - 1].at);
  if (age >= SEND_INTERVAL_MS) return;
  topicBusy.emit(group.id, now + SEND_INTERVAL_MS - age);
}

function announce(results, { now, backlog, quiet }) {
  const crowded =
    backlog && Math.abs(now - lastBacklogSoundAt) < BACKLOG_SOUND_GAP_MS;
  const notifications = planNotifications(results, {
    now,
    mayPlay: !quiet && !crowded,
  });
  if (backlog && notifications.some(({ silent }) => !silent)) {
    lastBacklogSoundAt = now;
  }
  return Promise.all(notifications.map((one) => soundArrived.emit(one)));
}

const newestOf = ({ arrivals }) => arrivals[arrivals.length - 1];

const lacksNewest = (result) =>
  result.arrivals.length > 0 && isFetchable(result.group, newestOf(result));

/** Apart from the frames' turn, since the swap needs the connection to go on. */
function announceOnceFetched(results, context) {
  const fetch = async (result) =>
    lacksNewest(result)
      ? { ...result, group: await awaitSound(result.group, newestOf(result)) }
      : result;
  const announced = Promise.all(results.map(fetch)).then((fuller) =>
    announce(fuller, context),
  );
  fetching = Promise.all([fetching, announced]).then(() => {}, console.warn);
}

export const whenAnnounced = () => fetching;

/** Takes one live frame, or a whole backlog. */
export async function receiveFrames(relay, frames, { relayNow, backlog }) {
  if (frames.length > 0) stayAwakeBriefly();
  const now = Date.now();
  const { deviceTag, quietHours } = getDevice();
  const quiet = isQuietTime(quietHours, now);
  const context = { deviceTag, now, relayNow, backlog, quiet };
  const byGroup = new Map();
  for (const frame of frames) {
    const group = listenedGroup(relay, frame.topicId);
    if (group && !byGroup.has(group)) byGroup.set(group, []);
    byGroup.get(group)?.push(frame);
  }
  const results = [];
  for (const [group, own] of byGroup) {
    results.push(await record(group, own, context));
  }
  if (results.some(lacksNewest)) announceOnceFetched(results, context);
  else await announce(results, context);
  for (const [group, own] of byGroup) startCountdown(group, own, context);
}
