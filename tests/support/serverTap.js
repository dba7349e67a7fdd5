/**
 * serverTap.js
 * A real relay in this process, and every byte that reaches it by TCP or UDP.
 */

import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "../relay/support/processes.js";
import { startRelay } from "../relay/support/relays.js";

const REQUEST = /^([A-Z]+) (\S+) HTTP\/1\.1\r\n([^]*?)\r\n\r\n/;

/** Takes one connection's bytes apart, leaving nothing over. */
function parse(text) {
  if (text === "") return [];
  const [head, method, path, headers] = REQUEST.exec(text);
  const isStream = /^upgrade: websocket/im.test(headers);
  const length = isStream
    ? Infinity
    : Number(/^content-length: (\d+)/im.exec(headers)?.[1] ?? 0);
  const body = text.slice(head.length, head.length + length);
  const rest = text.slice(head.length + length);
  return [{ method, path, head, body }, ...parse(rest)];
}

export async function tapRelay(t) {
  const dataDir = tempFolder();
  const connections = [];
  const packets = [];
  const onUdp = ({ socket }) =>
    socket.on("message", (one) => packets.push(one));
  function onConnection(socket) {
    const chunks = [];
    connections.push(chunks);
    socket.on("data", (chunk) => chunks.push(chunk));
  }
  subscribe("udp.socket", onUdp);
  t.after(() => unsubscribe("udp.socket", onUdp));
  const { url } = await startRelay(
    t,
    { DATA_DIR: dataDir },
    { extend: (app) => app.server.on("connection", onConnection) },
  );
  return {
    url,
    packets,
    /** `{method, path, head, body}`. A stream's body is all that it carried. */
    requests: () =>
      connections.flatMap((chunks) =>
        parse(Buffer.concat(chunks).toString("latin1")),
      ),
    stored: () =>
      readdirSync(dataDir)
        .map((name) => readFileSync(join(dataDir, name), "latin1"))
        .join(""),
  };
}
