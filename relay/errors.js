/**
 * errors.js
 * Every way in which the relay says no: HTTP refusals and WebSocket closes.
 */

import {
  MAX_SUBSCRIPTIONS_PER_TOPIC,
  MAX_TOPICS_PER_SUBSCRIPTION,
  SEND_INTERVAL_MS,
} from "../core/limits.js";

export const REFUSALS = {
  bad_request: [400, "The request is malformed."],
  upgrade_required: [
    400,
    "This address takes a WebSocket. A proxy in front of the relay must pass on the Upgrade header.",
  ],
  unauthorized: [401, "Send Authorization: Bearer <secret of 64 hex digits>."],
  wrong_subscription: [403, "That subscription ID is another device's."],
  not_subscribed: [403, "This device is not subscribed to that topic."],
  topic_full: [
    403,
    `A topic takes at most ${MAX_SUBSCRIPTIONS_PER_TOPIC} devices.`,
  ],
  too_many_topics: [
    403,
    `A device takes at most ${MAX_TOPICS_PER_SUBSCRIPTION} topics.`,
  ],
  not_found: [404, "The relay has no such call."],
  too_late: [410, "The send did not arrive before its deadline."],
  too_large: [413, "The request body is too large."],
  rate_limited: [
    429,
    `A device and a topic each take one send in ${SEND_INTERVAL_MS / 1000} seconds.`,
  ],
  too_many_offers: [429, "This device is sending offers too quickly."],
  address_limited: [429, "Too much is coming from this network address."],
  unavailable: [503, "The relay cannot do this just now. Try again."],
};

/** A request that is turned down. `code` is a key of REFUSALS. */
export class Refusal extends Error {
  constructor(code, { message, retryAfterMs, details } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage);
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterMs = retryAfterMs && Math.ceil(retryAfterMs);
  }

  get headers() {
    if (this.status === 401) return { "www-authenticate": "Bearer" };
    if (!this.retryAfterMs) return {};
    return { "retry-after": Math.ceil(this.retryAfterMs / 1000) };
  }

  get body() {
    const { code: error, message, retryAfterMs } = this;
    return { error, message, retryAfterMs, ...this.details };
  }
}

/** Why the relay ends a stream, with the close code. The name is the reason sent. */
export const CLOSE_CODES = {
  shutting_down: 1001,
  bad_hello: 1008,
  no_hello: 1008,
  too_many_frames: 1008,
  unavailable: 1013,
  replaced: 4000,
};
