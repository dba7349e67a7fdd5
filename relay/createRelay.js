/**
 * createRelay.js
 * Puts a relay together: a store, the HTTP calls and the stream.
 */

import { maxHeaderSize } from "node:http";
import Fastify from "fastify";
import { HEARTBEAT_MS, SEND_INTERVAL_MS } from "../core/limits.js";
import { createAddressLimits } from "./addressLimits.js";
import { Refusal } from "./errors.js";
import { createFaultLog, log as consoleLog } from "./log.js";
import routes, { refuse } from "./routes.js";
import { openStore } from "./stores/openStore.js";
import Hub from "./stream/Hub.js";
import { acceptStreams, StreamAwareRequest } from "./stream/upgrade.js";
import { addStun } from "./stun.js";

// Long enough for a phone on a poor network, too short to park a socket.
const HELLO_MS = 10_000;
const REQUEST_MS = 15_000;
const SWEEP_MS = 60 * 60 * 1000;
// How long requests under way get to finish at shutdown.
const GRACE_MS = 3000;
const IDLE_CHECK_MS = 20;

/** Node would keep a connection alive after its last answer, and wait for it. */
function hangUpWhenDone(server) {
  const timers = [
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref(),
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref(),
  ];
  server.once("close", () => timers.forEach(clearTimeout));
}

/**
 * Gives a Fastify instance that is not yet listening. `overrides` are for tests
 * and benchmarks: `now` (a clock in ms), `sendIntervalMs`, `heartbeatMs`,
 * `helloMs`, `addressLimits` and `log`.
 */
export async function createRelay(settings, overrides = {}) {
  const {
    now,
    sendIntervalMs = SEND_INTERVAL_MS,
    heartbeatMs = HEARTBEAT_MS,
    helloMs = HELLO_MS,
    log = consoleLog,
  } = overrides;
  const logFault = createFaultLog(log);
  const limits = createAddressLimits(settings, overrides.addressLimits);
  const store = await openStore(settings, { now, sendIntervalMs, log });
  const hub = new Hub({ store, limits, heartbeatMs, helloMs, logFault });

  const app = Fastify({
    requestTimeout: REQUEST_MS,
    http: {
      IncomingMessage: StreamAwareRequest,
      headersTimeout: REQUEST_MS,
      connectionsCheckingInterval: REQUEST_MS / 3,
    },
    // An ID of any length reaches its route, which says what is wrong with it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: (error, request, reply) =>
      refuse(reply, new Refusal("bad_request")),
    // A call that arrives during shutdown is served, as the store closes last.
    return503OnClosing: false,
  });
  app.server.on("connection", limits.admitConnection);
  acceptStreams(app.server, hub, settings.maxSockets);
  app.register(routes, { store, limits, logFault });

  const sweep = () =>
    store.sweep().catch((error) => hub.closed || logFault(error));
  const sweeper = setInterval(sweep, SWEEP_MS).unref();
  sweep();
  app.decorate("store", store);

  app.addHook("preClose", async () => {
    clearInterval(sweeper);
    hub.close();
    hangUpWhenDone(app.server);
  });
  app.addHook("onClose", () => store.close());

  if (settings.stun) addStun(app, { stun: settings.stun, hub, log });
  if (settings.metrics) {
    const { addMetrics } = await import("./metrics.js");
    addMetrics(app, { address: settings.metrics, hub, store });
  }
  return app;
}
