/**
 * Link.js
 * One relay's connections to Redis, which stand or fall together. Pub/sub has
 * no memory, so a link never resumes: at the first doubt it ends, and the relay
 * opens another under a new ID.
 */

import { randomBytes } from "node:crypto";
import { Cluster, Redis } from "ioredis";
import { channelPrefix, SCHEMA_KEY, SCHEMA_VERSION, SHARDS } from "./keys.js";
import { bindScripts } from "./scripts.js";

// For sharded pub/sub and script flags.
const MIN_VERSION = 7;
const PROBE_MS = 2000;
const TIMEOUT_MS = 4000;

// A command fails at once, so that a device gets its 503 instead of a wait.
const NO_RETRIES = {
  lazyConnect: true,
  retryStrategy: null,
  maxRetriesPerRequest: 0,
  connectTimeout: TIMEOUT_MS,
  commandTimeout: TIMEOUT_MS,
  disconnectTimeout: 0,
};

const fault = (code, message) => Object.assign(new Error(message), { code });

export default class Link {
  id = randomBytes(8).toString("hex");
  /** The scripts of scripts.js. */
  run;
  /** The ways in which this Redis is set up to lose data, as sentences. */
  risks;
  #connections = [];
  /** Each subscribed connection, with one of the shards that it carries. */
  #subscribers = [];
  #timer;
  #endedBy = null;
  #on = null;

  /** `on` has `message(text)`, `wiped()` and `lost(error)`. */
  static async open(url, now, on) {
    const link = new Link();
    try {
      await link.#connect(url, now);
      link.#on = on;
      return link;
    } catch (error) {
      // The first fault is the cause. Later ones only say "connection closed".
      link.#end(error);
      throw link.#endedBy;
    }
  }

  close() {
    this.#on = null;
    this.#end(new Error("Closed"));
  }

  #end(error) {
    if (this.#endedBy) return;
    this.#endedBy = error;
    clearTimeout(this.#timer);
    for (const connection of this.#connections) connection.disconnect();
    this.#on?.lost(error);
  }

  async #join(connection) {
    this.#connections.push(connection);
    connection.on("error", (error) => this.#end(error));
    connection.on("end", () => this.#end(fault("ECONNRESET", "It hung up.")));
    if (!this.#endedBy) await connection.connect();
    if (this.#endedBy) throw this.#endedBy;
    return connection;
  }

  async #connect(url, now) {
    const first = await this.#join(new Redis(url, NO_RETRIES));
    const info = await first.info();
    const version = /^redis_version:(\S+)/m.exec(info)[1];
    if (parseInt(version, 10) < MIN_VERSION) {
      throw fault(
        "VERSION",
        `It is ${version}, and ${MIN_VERSION} or later is needed.`,
      );
    }
    this.risks = risksIn(info);

    const clustered = /^cluster_enabled:1/m.test(info);
    const client = clustered ? await this.#joinCluster(first.options) : first;
    await checkSchema(client);
    this.run = bindScripts(client, this.id, now);
    await this.#subscribe(first, clustered ? client.nodes("master") : [first]);
    await this.#probe();
    if (this.#endedBy) throw this.#endedBy;
  }

  #joinCluster({ host, port, username, password, tls }) {
    return this.#join(
      new Cluster([{ host, port }], {
        lazyConnect: true,
        clusterRetryStrategy: () => null,
        enableOfflineQueue: false,
        maxRedirections: 4,
        slotsRefreshTimeout: TIMEOUT_MS,
        redisOptions: { ...NO_RETRIES, username, password, tls },
      }),
    );
  }

  /** Asks each node for every shard that is left. It refuses those that are not its own. */
  async #subscribe(template, nodes) {
    const left = new Set(SHARDS);
    for (const { options } of nodes) {
      const { host, port } = options;
      const subscriber = await this.#join(template.duplicate({ host, port }));
      subscriber.on("smessage", (channel, text) => this.#on?.message(text));
      const taken = [];
      await Promise.all(
        [...left].map((shard) =>
          subscriber.ssubscribe(channelPrefix(shard) + this.id).then(
            () => left.delete(shard) && taken.push(shard),
            (error) => {
              if (!error.message.startsWith("MOVED")) throw error;
            },
          ),
        ),
      );
      subscriber.on("moved", () => this.#end(fault("MOVED", "A slot moved.")));
      if (taken.length > 0) this.#subscribers.push([subscriber, taken[0]]);
    }
    if (left.size > 0) throw fault("CLUSTERDOWN", "Some slots have no node.");
  }

  /** Finds a connection that died in silence, a failover, or a flushed node. */
  async #probe() {
    const answers = await Promise.all(
      this.#subscribers.map(async ([subscriber, shard]) => {
        await subscriber.ping();
        return this.run.probe(shard);
      }),
    );
    if (answers.some(([hearers]) => hearers === 0)) {
      throw fault("MOVED", "Another node took over.");
    }
    if (this.#endedBy) return;
    if (answers.some(([, unknown]) => unknown)) this.#on?.wiped();
    const again = () => this.#probe().catch((error) => this.#end(error));
    this.#timer = setTimeout(again, PROBE_MS);
  }
}

function risksIn(info) {
  const evicts = !/^maxmemory:0|^maxmemory_policy:noeviction/m.test(info);
  return [
    !/^aof_enabled:1/m.test(info) &&
      "Redis has appendonly off, so its restart loses bings that are waiting.",
    evicts &&
      "Redis may evict subscriptions when it is full. Set its maxmemory-policy to noeviction.",
  ].filter(Boolean);
}

async function checkSchema(client) {
  const version = await client.get(SCHEMA_KEY);
  // Each version so far only adds keys, so older data needs no change.
  if (Number(version) < SCHEMA_VERSION)
    await client.set(SCHEMA_KEY, SCHEMA_VERSION);
  else if (Number(version) > SCHEMA_VERSION) {
    throw fault(
      "SCHEMA",
      `It was written by a newer relay (schema ${version}; this one knows ${SCHEMA_VERSION}).`,
    );
  }
}
