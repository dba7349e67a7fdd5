/**
 * routes.js
 * The relay's HTTP calls, as a Fastify plugin. Its hooks, parser and error
 * handler reach nothing else that shares the port.
 */

import { MAX_HANDOVER_BYTES, MAX_REQUEST_BYTES } from "../core/limits.js";
import { limited } from "./addressLimits.js";
import { Refusal } from "./errors.js";
import offers from "./offers.js";
import {
  readAuthorization,
  readBing,
  readCard,
  readHandover,
  readId,
  readSendBy,
} from "./protocol.js";

const SUBSCRIPTION = "/topics/:topicId/subscriptions/:subscriptionId";
// A handover in base64, with its nonce.
const MAX_HANDOVER_REQUEST_BYTES = (MAX_HANDOVER_BYTES * 4) / 3 + 1024;

// Any origin may call: there are no cookies, so a page can only act as itself.
const ANY_ORIGIN = {
  "access-control-allow-origin": "*",
  "access-control-expose-headers": "Retry-After",
};
const PREFLIGHT = {
  "access-control-allow-methods": "GET, PUT, POST, DELETE",
  "access-control-allow-headers": "Authorization, Content-Type, Send-By",
  // The longest that any browser honours. A preflight doubles a hold's delay.
  "access-control-max-age": "86400",
};

export function refuse(reply, { status, headers, body }) {
  reply.code(status).headers(ANY_ORIGIN).headers(headers).send(body);
}

/** Fastify's own complaints are the device's fault; anything else is ours. */
function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const message = `A request body takes at most ${request.routeOptions.bodyLimit} bytes.`;
    return new Refusal("too_large", { message });
  }
  if (error.statusCode < 500) return new Refusal("bad_request");
}

function ownSubscription({ params, subscriptionId }) {
  const topicId = readId(params.topicId, "topicId");
  if (readId(params.subscriptionId, "subscriptionId") !== subscriptionId) {
    throw new Refusal("wrong_subscription");
  }
  return { topicId, subscriptionId };
}

function authenticate(request, reply, done) {
  request.subscriptionId = readAuthorization(request.headers.authorization);
  done();
}

async function calls(app, { store, limits }) {
  const signed = { onRequest: authenticate, bodyLimit: MAX_REQUEST_BYTES };

  app.decorateRequest("network", "").decorateRequest("subscriptionId", "");
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(ANY_ORIGIN);
    // A browser hides a refused preflight from the page, so only calls count.
    if (request.method !== "OPTIONS") {
      request.network = limits.networkOf(request.raw);
      limits.requests.spend(request.network);
    }
    done();
  });

  app.put(SUBSCRIPTION, signed, async (request) => {
    const subscription = ownSubscription(request);
    const card = readCard(request.body);
    // An address that is out of new subscriptions may still renew its old ones.
    const waitMs = limits.subscriptions.take(request.network);
    let outcome;
    try {
      outcome = await store.register(subscription, card, waitMs === 0);
    } finally {
      if (waitMs === 0 && outcome !== "created") {
        limits.subscriptions.giveBack(request.network);
      }
    }
    if (outcome === "absent") throw limited(waitMs);
    if (request.query.catchUp !== "true") return {};
    const earlier = await store.readEarlier(subscription);
    limits.chargeReplay(request.network, JSON.stringify(earlier).length);
    return earlier;
  });

  const large = { ...signed, bodyLimit: MAX_HANDOVER_REQUEST_BYTES };
  app.put(`${SUBSCRIPTION}/handover`, large, async (request) => {
    const subscription = ownSubscription(request);
    const handover = readHandover(request.body);
    const { network, body } = request;
    limits.handoverBytes.spend(network, body.length);
    let put;
    try {
      put = await store.putHandover(subscription, handover);
    } finally {
      if (!put?.changed) limits.handoverBytes.giveBack(network, body.length);
    }
    return { at: put.at };
  });

  app.delete(SUBSCRIPTION, signed, async (request) => {
    await store.unregister(ownSubscription(request));
    return {};
  });

  app.post("/send", signed, async (request) => {
    const bing = readBing(request.body);
    const sendBy = readSendBy(request.headers["send-by"]);
    limits.sends.spend(request.network);
    try {
      return await store.send(request.subscriptionId, bing, sendBy);
    } catch (error) {
      limits.sends.giveBack(request.network);
      throw error;
    }
  });

  app.get("/time", async (request, reply) => {
    reply.header("cache-control", "no-store");
    return { now: await store.time() };
  });

  app.register(offers, { store, limits, signed });

  app.get("/stream", () => {
    throw new Refusal("upgrade_required");
  });
  app.options("/*", preflight);
  // A route, so that a catch-all for static files cannot answer under /v1.
  app.get("/*", notFound);
  app.setNotFoundHandler(notFound);
}

function preflight(request, reply) {
  reply.code(204).headers(ANY_ORIGIN).headers(PREFLIGHT).send();
}

function notFound() {
  throw new Refusal("not_found");
}

export default async function routes(app, { store, limits, logFault }) {
  // Bodies are JSON whatever their type says, and protocol.js parses them.
  const asText = (request, bytes, done) => done(null, bytes.toString());
  app.removeAllContentTypeParsers();
  for (const type of ["application/json", "*"]) {
    app.addContentTypeParser(type, { parseAs: "buffer" }, asText);
  }

  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, request);
    if (!refusal) logFault(error);
    refuse(reply, refusal ?? new Refusal("unavailable"));
  });

  app.options("/healthz", preflight);
  app.get("/healthz", async (request, reply) => {
    reply.headers(ANY_ORIGIN).header("cache-control", "no-store");
    await store.check();
    return { ok: true };
  });

  app.register(calls, { prefix: "/v1", store, limits });
}
