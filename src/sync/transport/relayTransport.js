/**
 * relayTransport.js
 * The PushTransport that talks to a relay. Every PushTransport has:
 *  - registerTopic(topicId, subscriptionId, card?, {catchUp}?). With `catchUp`,
 *    its answer is `{now, bings}`: those kept from before the subscription
 *  - putHandover(topicId, subscriptionId, sealed), whose answer is `{at}`
 *  - unregisterTopic(topicId, subscriptionId)
 *  - send({topicId, nonceB64, cipherB64}, sendBy?), with a deadline on the relay's clock
 *  - readTime(), whose answer is `{now}`, or 404 where there are no deadlines
 *  - listOnline(topicId), whose answer is `{online: [{handle, nonceB64, cipherB64}]}`
 *  - sendOffer({topicId, to, nonceB64, cipherB64}), whose answer is `{delivered}`
 *    These give `{status, ...answer}`, and reject on a network error.
 *  - listen(listener), which gives `{reconnect, close}`: see relayStream.js.
 */

import { openRelayStream } from "./relayStream.js";

// Past this, a person has stopped waiting and should be offered a retry.
const REQUEST_DEADLINE_MS = 8000;

export function createRelayTransport({ relay, secret, timing }) {
  async function request(method, path, body, headers) {
    const abort = new AbortController();
    const deadline = setTimeout(() => abort.abort(), REQUEST_DEADLINE_MS);
    try {
      const response = await fetch(`${relay}/v1${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${secret}`,
          ...(body && { "Content-Type": "application/json" }),
          ...headers,
        },
        body: body && JSON.stringify(body),
        credentials: "omit",
        signal: abort.signal,
      });
      // A captive portal's 200 is not JSON, and so counts as a network error.
      return { ...(await response.json()), status: response.status };
    } finally {
      clearTimeout(deadline);
    }
  }

  const subscription = (topicId, subscriptionId) =>
    `/topics/${topicId}/subscriptions/${subscriptionId}`;

  return {
    registerTopic: (topicId, subscriptionId, card = {}, options) =>
      request(
        "PUT",
        subscription(topicId, subscriptionId) +
          (options?.catchUp ? "?catchUp=true" : ""),
        card,
      ),
    putHandover: (topicId, subscriptionId, { nonceB64, cipherB64 }) =>
      request("PUT", `${subscription(topicId, subscriptionId)}/handover`, {
        nonceB64,
        cipherB64,
      }),
    unregisterTopic: (topicId, subscriptionId) =>
      request("DELETE", subscription(topicId, subscriptionId)),
    send: ({ topicId, nonceB64, cipherB64 }, sendBy) =>
      request(
        "POST",
        "/send",
        { topicId, nonceB64, cipherB64 },
        sendBy === undefined ? {} : { "Send-By": String(Math.floor(sendBy)) },
      ),
    readTime: () => request("GET", "/time"),
    listOnline: (topicId) => request("GET", `/topics/${topicId}/online`),
    sendOffer: ({ topicId, to, nonceB64, cipherB64 }) =>
      request("POST", "/offers", { topicId, to, nonceB64, cipherB64 }),
    listen: (listener) => openRelayStream({ relay, secret, timing }, listener),
  };
}
