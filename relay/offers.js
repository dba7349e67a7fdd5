/**
 * offers.js
 * The calls by which two subscribers of a topic find each other and pass
 * sealed connection offers. Nothing here is stored.
 */

import { hash } from "node:crypto";
import { Allowance } from "./addressLimits.js";
import { Refusal } from "./errors.js";
import { readId, readOffer } from "./protocol.js";

// Enough for a device that comes online in several busy groups at once.
const OFFERS_PER_DEVICE = { burst: 60, perSecond: 5 };
// An offer in base64, with its other fields.
const MAX_OFFER_REQUEST_BYTES = 5 * 1024;

/** Names a subscription within one topic. It cannot be traced to the ID, or to another topic. */
const handleOf = (topicId, subscriptionId) =>
  hash("sha256", `handle ${topicId} ${subscriptionId}`).slice(0, 32);

export default async function offers(app, { store, limits, signed }) {
  const byDevice = new Allowance(OFFERS_PER_DEVICE, 1);

  app.get("/topics/:topicId/online", signed, async (request, reply) => {
    const { subscriptionId, params, network } = request;
    const topicId = readId(params.topicId, "topicId");
    const ids = await store.listOnline({ topicId, subscriptionId });
    const { cards } = await store.readTopic(topicId);
    const online = cards
      .filter((card) => ids.includes(card.subscriptionId))
      .map((card) => ({
        handle: handleOf(topicId, card.subscriptionId),
        nonceB64: card.nonceB64,
        cipherB64: card.cipherB64,
      }));
    const answer = JSON.stringify({ online });
    limits.chargeReplay(network, answer.length);
    reply.type("application/json").header("cache-control", "no-store");
    return answer;
  });

  const large = { ...signed, bodyLimit: MAX_OFFER_REQUEST_BYTES };
  app.post("/offers", large, async ({ body, subscriptionId, network }) => {
    const { topicId, to, nonceB64, cipherB64 } = readOffer(body);
    const retryAfterMs = byDevice.take(subscriptionId);
    if (retryAfterMs) throw new Refusal("too_many_offers", { retryAfterMs });
    limits.offers.spend(network);

    const ids = await store.listOnline({ topicId, subscriptionId });
    const receiver = ids.find((id) => handleOf(topicId, id) === to);
    if (!receiver) return { delivered: false };
    const from = handleOf(topicId, subscriptionId);
    const offer = { topicId, from, nonceB64, cipherB64 };
    return { delivered: await store.passOffer(offer, receiver) };
  });
}
