/**
 * send.js
 * When a device may send, and the words for what a hold came to (hold.js).
 */

import { SEND_INTERVAL_MS } from "../limits.js";
import { membersLacking, membersWho } from "./comparison.js";
import { awaitedMembers } from "./members.js";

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

/** A group's next `lastSentAt`. A hold that is settled late undoes no later one. */
export function laterSend(lastSentAt, sentAt, now) {
  const last = Date.parse(lastSentAt);
  return last > sentAt && last <= now
    ? lastSentAt
    : new Date(sentAt).toISOString();
}

/** Tells the sender the truth: "1 reached now, 1 when they open the app". */
export function describeReach({ recipients, online }) {
  if (recipients === 0)
    return "It reached nobody: no other device is registered";
  const later = recipients - online;
  if (later <= 0) return `${online} reached now`;
  return `${online} reached now, ${later} when they open the app`;
}

const REASONS = {
  offline: "There was no connection",
  busy: "Another sound was still on its way",
  countdown: "One sound every 5 seconds",
  unreachable: "The server did not answer",
  refused: "The server refused it",
};

/** A headline and a line below it, for the group's own Board. */
export function describeHold(group, hold) {
  const { state, reason, soundId, soundTitle } = hold;
  if (state === "pending") return ["Sending…", soundTitle];
  if (state === "unsure")
    return ["Not sure it was sent", `Checking on ${soundTitle}…`];
  if (state === "unknown") {
    return ["Not sure it was sent", `Friends may have heard ${soundTitle}`];
  }
  if (state === "rateLimited")
    return ["Not sent: wait for the countdown", REASONS[reason]];
  if (state === "failed") return [`Not sent: ${soundTitle}`, REASONS[reason]];
  const lacking = membersLacking(group, soundId);
  const recipients = hold.recipients + awaitedMembers(group).length;
  const reach = describeReach({ ...hold, recipients });
  if (lacking.length === 0) return [`Sent ${soundTitle}`, reach];
  const who = membersWho(group, lacking, "doesn't", "don't");
  return [`Sent ${soundTitle}`, `${reach}. ${who} have this sound yet`];
}

/** For a hold that ended any way but sent. It may be read on any screen. */
export function describeFailure({
  state,
  reason,
  message,
  soundTitle,
  groupTitle,
}) {
  return state === "unknown"
    ? {
        title: `Not sure ${soundTitle} reached ${groupTitle}`,
        detail: "If you retry, nobody hears it twice.",
      }
    : {
        title: `Couldn't send ${soundTitle} to ${groupTitle}`,
        detail: message ? String(message) : `${REASONS[reason]}.`,
      };
}
