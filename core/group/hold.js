/**
 * hold.js
 * What a hold came to. It is "sent" only on the relay's word, and "failed" or
 * "rateLimited" only if no try was stored or ever can be.
 *
 *   pending → sent | failed | rateLimited
 *   pending → unsure → sent | failed | unknown
 *
 * A try that gets no answer leaves a `doubt`: `{since, sendBy}`, the span on the
 * relay's clock in which it may be stored. Every try has the same bytes, which
 * nobody hears twice. Past `giveUpAt`, a try only asks whether the relay has them.
 */

import { SEND_INTERVAL_MS, SEND_PATIENCE_MS } from "../limits.js";

// Holding a sound again within this time means "did it go?", not "once more".
const SAME_HOLD_MS = 60_000;
// The doubt that no answer but a 200 can end.
const FOR_GOOD = { since: 0, sendBy: Infinity };
const ASKING = { since: Infinity, sendBy: 0 };

/** Starts a hold, or starts an earlier one again with its bytes and its doubt. */
export const startHold = ({ reason, message, retryAfterMs, ...hold }, now) => ({
  doubt: null,
  ...hold,
  state: "pending",
  createdAt: new Date(now).toISOString(),
  giveUpAt: now + SEND_PATIENCE_MS,
});

export const isOpen = ({ state }) => state === "pending" || state === "unsure";

/** Leaving a group, or following it to a new channel, cancels its holds. */
export const isOnTopic = (hold, group) =>
  hold.envelope.topicId === group?.topicId;

/** Whether holding `soundId` should repeat `hold`, which friends may have heard. */
export const isRepeatOf = (hold, soundId, now) =>
  hold.soundId === soundId &&
  (isOpen(hold) || hold.state === "unknown") &&
  now - Date.parse(hold.createdAt) < SAME_HOLD_MS;

/** For a hold with no doubt. The reasons are in send.js. */
export const refuseHold = (hold, reason) => ({
  ...hold,
  state: reason === "countdown" ? "rateLimited" : "failed",
  reason,
});

/** After a step that gave no verdict. */
function carryOn(hold, now) {
  const { doubt, giveUpAt } = hold;
  if (now < giveUpAt) return { ...hold, state: doubt ? "unsure" : "pending" };
  if (!doubt) return refuseHold(hold, "unreachable");
  return { ...hold, state: doubt.sendBy < Infinity ? "unsure" : "unknown" };
}

/** `offset` leads from our clock to the relay's, and is null if it takes no deadlines. */
function planTry({ giveUpAt, doubt }, now, offset) {
  if (now >= giveUpAt) return doubt && offset !== null ? ASKING : null;
  if (offset === null) return FOR_GOOD;
  return { since: now + offset, sendBy: giveUpAt + offset };
}

function doubtAfter(doubt, tried, answer) {
  // A proxy's error, or a store's, can follow a write that went through.
  if (!answer || answer.status >= 500) {
    return {
      since: Math.min(tried.since, doubt?.since ?? Infinity),
      sendBy: Math.max(tried.sendBy, doubt?.sendBy ?? 0),
    };
  }
  if (!doubt || answer.status === 429) return doubt;
  if (answer.status !== 410) return FOR_GOOD;
  if (!(answer.now > doubt.sendBy)) return doubt;
  return answer.keptSince <= doubt.since ? null : FOR_GOOD;
}

function refusedBy(hold, { status, message, retryAfterMs = SEND_INTERVAL_MS }) {
  // A longer wait is some other limit, which the countdown cannot explain.
  return status === 429 && retryAfterMs <= SEND_INTERVAL_MS
    ? { ...refuseHold(hold, "countdown"), retryAfterMs }
    : { ...refuseHold(hold, "refused"), message };
}

/** `answer` is the transport's, or null after a network error. */
function afterTry(hold, tried, answer, now) {
  if (answer?.status === 200) {
    const { recipients, online } = answer;
    const sentAt = Math.min(now, hold.giveUpAt);
    return { ...hold, state: "sent", doubt: null, recipients, online, sentAt };
  }
  const next = { ...hold, doubt: doubtAfter(hold.doubt, tried, answer) };
  // While there is time, a 410 means that we had the relay's clock wrong.
  const isFinal = !next.doubt && answer.status !== 410;
  return isFinal ? refusedBy(next, answer) : carryOn(next, now);
}

async function step(hold, world, mayRegister) {
  const offset = await world.clockOffset().catch(() => undefined);
  if (!world.isWanted()) return hold;
  if (offset === undefined) {
    return hold.doubt
      ? carryOn(hold, world.now())
      : refuseHold(hold, "unreachable");
  }
  const tried = planTry(hold, world.now(), offset);
  if (!tried)
    return carryOn({ ...hold, doubt: hold.doubt && FOR_GOOD }, world.now());
  const sendBy = tried === FOR_GOOD ? undefined : tried.sendBy;
  const answer = await world.send(hold.envelope, sendBy).catch(() => null);
  if (answer?.status !== 403 || !mayRegister) {
    return afterTry(hold, tried, answer, world.now());
  }
  // The relay has forgotten us, which one registration mends.
  await world.register();
  return step({ ...hold, doubt: hold.doubt && FOR_GOOD }, world, false);
}

/**
 * Takes an open hold to its end, or as far as it is wanted. `world` has `now()`,
 * `isWanted()`, `onChange(hold)`, and the async `clockOffset()`, `register()`,
 * `send(envelope, sendBy)` and `pause(failures)`.
 */
export async function followHold(hold, world) {
  for (let steps = 0; isOpen(hold); steps += 1) {
    if (steps > 1) await world.pause(steps - 2);
    if (!world.isWanted()) return;
    const next = await step(hold, world, true);
    if (!world.isWanted()) return;
    await world.onChange(next);
    hold = next;
  }
}
