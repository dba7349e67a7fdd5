/**
 * keys.js
 * Where things live in Redis. The first two digits of an ID are its shard, and
 * a shard's keys and channels share a cluster slot, so one script can store a
 * bing and publish it.
 */

export const SCHEMA_KEY = "sb:schema";
export const SCHEMA_VERSION = 2;

export const SHARDS = Array.from({ length: 256 }, (_, index) =>
  index.toString(16).padStart(2, "0"),
);

const shardOf = (id) => `sb:{${id.slice(0, 2)}}:`;

/** A relay's link ID completes this to the channel on which it hears of `id`. */
export const channelPrefix = (id) => `${shardOf(id)}to:`;

// Each list is in the order that its Lua file expects.

export function deviceKeys(id) {
  const device = `${shardOf(id)}d:${id}:`;
  return [
    `${device}topics`,
    `${device}socket`,
    `${device}window`,
    `${shardOf(id)}seen`,
  ];
}

export function topicKeys(id) {
  const topic = `${shardOf(id)}t:${id}:`;
  return [
    `${topic}members`,
    `${topic}cards`,
    `${topic}listeners`,
    `${topic}state`,
    `${topic}bings`,
    `${topic}nonces`,
    `${topic}movers`,
    `${topic}handovers`,
    `${shardOf(id)}oldest`,
  ];
}

export const shardKeys = (shard) =>
  ["seen", "oldest", "links"].map((name) => shardOf(shard) + name);
