/**
 * scripts.js
 * Makes one Redis script of each public function in lua/, and calls them.
 */

import { readFileSync } from "node:fs";
import * as limits from "../../../core/limits.js";
import { channelPrefix, deviceKeys, shardKeys, topicKeys } from "./keys.js";

const CONSTANTS = {
  KEPT_BINGS: limits.KEPT_BINGS,
  BING_LIFETIME: limits.BING_LIFETIME_MS,
  DEVICE_LIFETIME: limits.SUBSCRIPTION_LIFETIME_MS,
  MAX_MEMBERS: limits.MAX_SUBSCRIPTIONS_PER_TOPIC,
  MAX_TOPICS: limits.MAX_TOPICS_PER_SUBSCRIPTION,
  // How long a record outlives a relay that died before it could remove it.
  LEASE: 4 * limits.HEARTBEAT_MS,
};

/**
 * A Redis that is out of memory refuses the `growing` scripts before they start,
 * and runs the `always` ones, so devices can still read and leave.
 */
const FILES = {
  device: {
    keysOf: deviceKeys,
    growing: ["addTopic", "takeWindow"],
    always: [
      "removeTopic",
      "giveBackWindow",
      "connect",
      "confirm",
      "disconnect",
      "lapsedTopics",
    ],
  },
  topic: {
    keysOf: topicKeys,
    growing: ["register", "putHandover", "send"],
    always: [
      "unregister",
      "catchUp",
      "stopListening",
      "readTopic",
      "readHandover",
      "readEarlier",
      "listOnline",
      "passOffer",
      "expireBings",
    ],
  },
  shard: {
    keysOf: shardKeys,
    growing: ["checkWritable"],
    always: ["due", "probe", "time"],
  },
};

const read = (file) =>
  readFileSync(new URL(`lua/${file}.lua`, import.meta.url), "utf8");

const PRELUDE = Object.entries(CONSTANTS)
  .map(([name, value]) => `local ${name} = ${value}\n`)
  .join("")
  .concat(read("common"));

const SCRIPTS = Object.entries(FILES).flatMap(
  ([file, { keysOf, growing, always }]) =>
    [...growing, ...always].map((name) => ({
      name,
      keysOf,
      lua: [
        growing.includes(name) ? "#!lua" : "#!lua flags=allow-oom",
        PRELUDE,
        read(file),
        `return ${name}(unpack(ARGV, 5))`,
      ].join("\n"),
    })),
);

/**
 * Gives an object with a method for each script. Its first argument is the
 * device, topic or shard, and the rest go to the Lua function of that name.
 */
export function bindScripts(client, linkId, now) {
  const methods = {};
  for (const { name, keysOf, lua } of SCRIPTS) {
    const command = `${name}Script`;
    client.defineCommand(command, { lua, numberOfKeys: keysOf("").length });
    methods[name] = (id, ...rest) =>
      client[command](
        ...keysOf(id),
        id,
        channelPrefix(id),
        linkId,
        now?.() ?? "",
        ...rest,
      );
  }
  return methods;
}
