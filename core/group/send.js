/**
 * send.js
 * The rules of sending, and the states of an outgoing bing:
 * pending → sent | failed | rateLimited.
 */

import { SEND_INTERVAL_MS } from "../limits.js";

/** A moment further off than one window means that the clock was set back. */
const stillAhead = (until, now) =>
  until > now && until - now <= SEND_INTERVAL_MS ? until : 0;

/**
 * When this device may next send to a topic, or 0 for now. Its own last send
 * in any group counts, and so does the topic's window, `topicBusyUntil`.
 */
export function blockedUntil(groups, topicBusyUntil, now) {
  const own = groups.map(({ lastSentAt }) =>
    stillAhead(Date.parse(lastSentAt) + SEND_INTERVAL_MS, now),
  );
  return Math.max(stillAhead(topicBusyUntil, now), ...own);
}

export const startBing = ({ groupId, soundId, blocked, now }) => ({
  groupId,
  soundId,
  state: blocked ? "rateLimited" : "pending",
  createdAt: new Date(now).toISOString(),
});

/** `answer` is the transport's, or null after a network error. */
export function settleBing(bing, answer) {
  if (bing.state !== "pending") return bing;
  if (answer?.status === 200) {
    const { recipients, online } = answer;
    return { ...bing, state: "sent", recipients, online };
  }
  const retryAfterMs = answer?.retryAfterMs ?? SEND_INTERVAL_MS;
  // A longer wait is some other limit, which the countdown cannot explain.
  return answer?.status === 429 && retryAfterMs <= SEND_INTERVAL_MS
    ? { ...bing, state: "rateLimited", retryAfterMs }
    : { ...bing, state: "failed" };
}

/** Tells the sender the truth: "1 reached now, 1 when they open the app". */
export function describeReach({ recipients, online }) {
  if (recipients === 0)
    return "It reached nobody: no other device is registered";
  const later = recipients - online;
  if (later <= 0) return `${online} reached now`;
  return `${online} reached now, ${later} when they open the app`;
}
