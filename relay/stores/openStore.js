/**
 * openStore.js
 * Chooses the store, and says what both of them promise.
 *
 * A `subscription` is `{topicId, subscriptionId}`. Every method is async. It
 * rejects with a Refusal if the protocol says no, and with any other error if
 * the store failed. A write has been committed by the time it resolves.
 *
 *   register(subscription, card, mayCreate)  "created", "kept" or "absent"
 *   unregister(subscription)
 *   putHandover(subscription, sealed)  {at, changed}. It is now a mover, which
 *                                  gets no bings or offers
 *   readHandover(subscription)     {nonceB64, cipherB64, at}, if it has one
 *   send(subscriptionId, bing, sendBy)  {recipients, online}
 *   connect(subscriptionId, knownOf)  {now, topicIds, current}; the device's socket
 *                                  is here. Topics that need no catchUp may be
 *                                  in `current` instead, as {topicId, digest}
 *   catchUp(subscription, {cursor, digest})
 *                                  {topicId, digest, cards, moverIds, bings}, or
 *                                  null if it has lapsed. `cards` is null if the
 *                                  digest matched. Every later bing is announced
 *   readEarlier(subscription)      {now, bings} from before it subscribed
 *   confirm(subscriptionId)        "here", "moved" or "forgotten"; counts as seen
 *   disconnect(subscriptionId)
 *   readTopic(topicId)             {memberIds, digest, cards}
 *   listOnline(subscription)       the IDs of the others who have a socket
 *   passOffer(offer, subscriptionId)  whether that device had a socket
 *   sweep()                        deletes what has expired
 *   time(), check(), close()
 *
 * A store is also an EventEmitter. `to` lists subscription IDs.
 *
 *   "bing" (bing, to)         after the commit, in order of `at` within a topic
 *   "cards" (topicId, to)     these devices need the topic's cards
 *   "handovers" ({topicId, moverIds}, to)  they need these movers' handovers
 *   "offer" (offer, to)       for one device, and never stored
 *   "moved" (subscriptionId)  the device may have connected to another process
 *   "lost" ()                 announcements may have been missed
 */

/** `options` holds `sendIntervalMs`, `log` and, in tests, the clock `now`. */
export async function openStore(settings, options) {
  const { default: Store } = settings.redisUrl
    ? await import("./redis/RedisStore.js")
    : await import("./sqlite/SqliteStore.js");
  return Store.open(settings, options);
}
