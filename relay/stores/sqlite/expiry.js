/**
 * expiry.js
 * Deletes what has expired, a batch in each transaction.
 */

import {
  BING_LIFETIME_MS,
  SUBSCRIPTION_LIFETIME_MS,
} from "../../../core/limits.js";
import { unsubscribe } from "./subscriptions.js";

// Small enough that sends slip in between the batches of a sweep.
const SWEEP_BINGS = 500;
const SWEEP_DEVICES = 20;

/** Gives whether there may be `more`, and `[topicId, members]` to `tell` of cards. */
export function expireDevices(sql, connected, now) {
  const cutoff = now - SUBSCRIPTION_LIFETIME_MS;
  const unseen = sql.unseenSince.all(cutoff, SWEEP_DEVICES);
  const tell = [];
  for (const subscriptionId of unseen) {
    if (connected.has(subscriptionId)) {
      sql.see.run(now, subscriptionId);
      continue;
    }
    for (const topicId of sql.topicsOf.all(subscriptionId)) {
      tell.push([topicId, unsubscribe(sql, { topicId, subscriptionId })]);
    }
    sql.deleteDevice.run(subscriptionId);
  }
  return { more: unseen.length === SWEEP_DEVICES, tell };
}

/** Gives the last row that it looked at, or null at the end. */
export function expireBings(sql, afterId, now) {
  const lastId = sql.endOfBatch.get(afterId, SWEEP_BINGS);
  sql.expireBings.run(afterId, lastId, now - BING_LIFETIME_MS);
  return lastId;
}
