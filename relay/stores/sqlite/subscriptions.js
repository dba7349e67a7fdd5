/**
 * subscriptions.js
 * The changes to a topic's subscriptions, cards and handovers. Each runs inside
 * a transaction, and refuses before it writes.
 */

import {
  MAX_SUBSCRIPTIONS_PER_TOPIC,
  MAX_TOPICS_PER_SUBSCRIPTION,
} from "../../../core/limits.js";
import { Refusal } from "../../errors.js";

/** `memberCount` is how many the topic has already. */
export function subscribe(sql, { topicId, subscriptionId }, memberCount, now) {
  if (sql.topicsOf.all(subscriptionId).length >= MAX_TOPICS_PER_SUBSCRIPTION) {
    throw new Refusal("too_many_topics");
  }
  if (memberCount >= MAX_SUBSCRIPTIONS_PER_TOPIC) {
    throw new Refusal("topic_full");
  }
  sql.addDevice.run(subscriptionId, now);
  sql.subscribe.run(topicId, subscriptionId, sql.newestAt.get(topicId) ?? 0);
}

function renewDigest(sql, topicId) {
  sql.deleteDigest.run(topicId);
  sql.addDigest.run(topicId);
}

/** Gives whether the card changed. */
export function putCard(sql, { topicId, subscriptionId }, card, now) {
  const { nonceB64, cipherB64 } = card;
  const { changes } = sql.putCard.run(
    topicId,
    subscriptionId,
    now,
    nonceB64,
    cipherB64,
  );
  if (changes) renewDigest(sql, topicId);
  return changes > 0;
}

/** Gives `{at, changed}`. */
export function putHandover(sql, { topicId, subscriptionId }, sealed, now) {
  const { nonceB64, cipherB64 } = sealed;
  const old = sql.handover.get(topicId, subscriptionId);
  if (old?.nonceB64 === nonceB64 && old.cipherB64 === cipherB64) {
    return { at: old.at, changed: false };
  }
  const at = Math.max(now, sql.newestHandoverAt.get(topicId) + 1);
  sql.putHandover.run(topicId, subscriptionId, at, nonceB64, cipherB64);
  return { at, changed: true };
}

/** Gives the members who must be told, which is nobody unless a card went. */
export function unsubscribe(sql, { topicId, subscriptionId }) {
  sql.unsubscribe.run(topicId, subscriptionId);
  sql.deleteHandover.run(topicId, subscriptionId);
  const hadCard = sql.deleteCard.run(topicId, subscriptionId).changes > 0;
  if (hadCard) renewDigest(sql, topicId);
  if (!sql.topicsOf.get(subscriptionId)) sql.deleteDevice.run(subscriptionId);
  const members = sql.membersOf.all(topicId);
  if (members.length === 0) sql.deleteBings.run(topicId);
  return hadCard ? members : [];
}
