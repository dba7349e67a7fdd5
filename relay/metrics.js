/**
 * metrics.js
 * Prometheus metrics on a port of their own. No label holds an ID or address.
 */

import Fastify from "fastify";
import client from "prom-client";
import { listen } from "./listen.js";

const SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 5];

/** Measures `app`. Once it is ready, `app.metrics.port` serves /metrics. */
export function addMetrics(app, { address, hub, store }) {
  const registry = new client.Registry();
  client.collectDefaultMetrics({ register: registry });
  const metric = (Kind, name, help, rest) =>
    new Kind({ name: `relay_${name}`, help, registers: [registry], ...rest });

  const requests = metric(client.Histogram, "request_seconds", "HTTP calls.", {
    labelNames: ["method", "route", "status"],
    buckets: SECONDS,
  });
  metric(client.Gauge, "sockets", "Open streams.", {
    collect() {
      this.set(hub.size);
    },
  });
  metric(client.Gauge, "store_up", "1 while the store answers.", {
    async collect() {
      this.set(
        await store.check().then(
          () => 1,
          () => 0,
        ),
      );
    },
  });
  metric(client.Counter, "bings_total", "Bings written to streams.", {
    labelNames: ["kind"],
    collect() {
      this.reset();
      this.inc({ kind: "live" }, hub.counts.live);
      this.inc({ kind: "replayed" }, hub.counts.replayed);
    },
  });
  metric(client.Counter, "drops_total", "Streams that the relay ended.", {
    labelNames: ["reason"],
    collect() {
      this.reset();
      for (const [reason, count] of hub.drops) this.inc({ reason }, count);
    },
  });

  app.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url;
    if (route?.startsWith("/v1/")) {
      const labels = {
        method: request.method,
        route,
        status: reply.statusCode,
      };
      requests.observe(labels, reply.elapsedTime / 1000);
    }
    done();
  });

  const server = Fastify({ forceCloseConnections: true });
  server.get("/metrics", (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.decorate("metrics", { port: null });
  app.addHook("onReady", async () => {
    await listen(server, address, "METRICS_PORT");
    app.metrics.port = server.server.address().port;
  });
  app.addHook("onClose", () => server.close());
}
