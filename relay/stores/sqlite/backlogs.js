/**
 * backlogs.js
 * Reads what a device has missed. openStore.js describes the results.
 */

import { BING_LIFETIME_MS } from "../../../core/limits.js";

/** One statement for all of a device's topics, as most have no news on a reconnect. */
export function readStandings(sql, subscriptionId, knownOf) {
  const rows = sql.standings.all(subscriptionId);
  const [topicIds, current] = [[], []];
  for (const [topicId, newestAt, digest, hasMovers] of rows) {
    const known = knownOf(topicId);
    const hasBings = newestAt !== null && newestAt !== known.cursor;
    if (hasBings || hasMovers || digest !== known.digest)
      topicIds.push(topicId);
    else current.push({ topicId, digest });
  }
  return { topicIds, current, seenAt: rows[0]?.at(-1) };
}

export function readBacklog(sql, { topicId, subscriptionId }, known, now) {
  const found = sql.standing.get(topicId, subscriptionId);
  if (!found) return null;
  const [start, newestAt, digest, hasMovers] = found;
  const moverIds = hasMovers ? sql.moversOf.all(topicId) : [];
  const handled = known.cursor > newestAt ? 0 : known.cursor;
  const after = Math.max(start, handled, now - BING_LIFETIME_MS);
  const bings =
    newestAt > after && !moverIds.includes(subscriptionId)
      ? sql.bingsAfter.all(topicId, after, subscriptionId)
      : [];
  const cards = digest === known.digest ? null : sql.cardsOf.all(topicId);
  return { topicId, digest, cards, moverIds, bings };
}

export function readEarlier(sql, { topicId, subscriptionId }, now) {
  const [start] = sql.standing.get(topicId, subscriptionId) ?? [0];
  const oldest = now - BING_LIFETIME_MS;
  const kept = sql.bingsAfter.all(topicId, oldest, subscriptionId);
  return { now, bings: kept.filter(({ at }) => at <= start) };
}
