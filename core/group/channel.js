/**
 * channel.js
 * A group's channel is `{relay, topicId, keyB64, moves}`, where `moves` counts
 * the channels before it. Its identity, `origin`, outlives them all.
 */

import { fingerprint, isRevision, isTopicId } from "../identity.js";
import { MAX_COUNTER } from "../limits.js";

/** Of a group, file or link. Until its first move a group names no origin. */
export const identityOf = ({ origin, topicId }) =>
  origin ?? fingerprint(`origin ${topicId}`);

/** The two optional fields of a file or link, or neither. */
export const readOrigin = (origin, moves) =>
  isTopicId(origin) && isRevision(moves) && moves <= MAX_COUNTER
    ? { origin: origin.toLowerCase(), moves }
    : {};

/**
 * How a file or link of this group stands to it: "same", "earlier" (from before
 * a move), "moved" (it leads to another channel) or "conflict".
 */
export function compareChannels(group, incoming) {
  if (incoming.topicId === group.topicId) {
    return incoming.keyB64 === group.keyB64 ? "same" : "conflict";
  }
  return (incoming.moves ?? 0) < group.moves ? "earlier" : "moved";
}
