/**
 * redis.js
 * Real Redis servers for tests: one alone, or three as a cluster.
 * REDIS_SERVER names another program to run, such as valkey-server.
 */

import { Redis } from "ioredis";
import { freePort, launch, tempFolder } from "./processes.js";
import { until } from "./until.js";

const PROGRAM = process.env.REDIS_SERVER ?? "redis-server";
const SLOTS = 16384;

/** Gives `{url, port, pid, call, start, stop, signal}`. `start` runs it again on the same data. */
export async function startRedis(config = {}) {
  const port = await freePort();
  const args = Object.entries({
    port,
    bind: "127.0.0.1",
    dir: tempFolder(),
    save: "",
    ...config,
  }).flatMap(([name, value]) => [`--${name}`, String(value)]);
  let server;
  const redis = {
    port,
    url: `redis://127.0.0.1:${port}`,
    async call(...command) {
      const client = new Redis(redis.url, { retryStrategy: null, protocol: 2 });
      client.on("error", () => {});
      return client.call(...command).finally(() => client.disconnect());
    },
    async start() {
      server = launch(PROGRAM, args);
      redis.pid = server.pid;
      await server.printed(/Ready to accept connections/);
    },
    stop: () => server.stop("SIGKILL"),
    signal: (name) => server.signal(name),
  };
  await redis.start();
  redis.nodes = [redis];
  return redis;
}

export async function startClusterNode() {
  const busPort = await freePort();
  const node = await startRedis({
    "cluster-enabled": "yes",
    "cluster-port": busPort,
    "repl-diskless-sync-delay": 0,
  });
  node.id = await node.call("CLUSTER", "MYID");
  node.meet = (other) =>
    other.call("CLUSTER", "MEET", "127.0.0.1", node.port, busPort);
  return node;
}

/** Gives `{url, nodes, stop}`. */
export async function startCluster() {
  const nodes = [];
  for (let index = 0; index < 3; index += 1) {
    const node = await startClusterNode();
    const [first, next] = [index, index + 1].map((n) =>
      Math.floor((n * SLOTS) / 3),
    );
    await node.call("CLUSTER", "SET-CONFIG-EPOCH", index + 1);
    await node.call("CLUSTER", "ADDSLOTSRANGE", first, next - 1);
    for (const other of nodes) await node.meet(other);
    nodes.push(node);
  }
  for (const node of nodes) {
    await until(async () =>
      /cluster_state:ok/.test(await node.call("CLUSTER", "INFO")),
    );
  }
  return {
    url: nodes[0].url,
    nodes,
    stop: () => Promise.all(nodes.map((node) => node.stop())),
  };
}
