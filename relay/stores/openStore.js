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
 *   send(subscriptionId, bing)     {recipients, online}
 *   connect(subscriptionId)        {now, topicIds}; the device's socket is here
 *   catchUp(subscription, cursor)  {topicId, cards, bings}, or null if it has
 *                                  lapsed. Every later bing is announced
 *   confirm(subscriptionId)        "here", "moved" or "forgotten"; counts as seen
 *   disconnect(subscriptionId)
 *   readTopic(topicId)             {memberIds, cards}
 *   listOnline(subscription)       the IDs of the others who have a socket
 *   passOffer(offer, subscriptionId)  whether that device had a socket
 *   sweep()                        deletes what has expired
 *   check(), close()
 *
 * A store is also an EventEmitter. `to` lists subscription IDs.
 *
 *   "bing" (bing, to)         after the commit, in order of `at` within a topic
 *   "cards" (topicId, to)     these devices need the topic's cards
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
