/**
 * upgrade.js
 * Turns GET /v1/stream into a WebSocket, if the limits allow one more.
 */

import { IncomingMessage, STATUS_CODES } from "node:http";
import { WebSocketServer } from "ws";
import { Refusal } from "../errors.js";
import Session from "./Session.js";

const STREAM_PATH = /^\/v1\/stream(\?|$)/;
// A hello with a cursor for each of 200 topics takes 10 KB.
const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_HANDSHAKE_MS = 2000;

/**
 * Node hands every request with an Upgrade header to the upgrade listener.
 * Some HTTP clients offer "h2c" on ordinary calls, which must reach their routes.
 */
export class StreamAwareRequest extends IncomingMessage {
  get upgrade() {
    return this.offersUpgrade && STREAM_PATH.test(this.url);
  }

  set upgrade(offered) {
    this.offersUpgrade = offered;
  }
}

function refuseUpgrade(socket, { status, headers, body }) {
  const text = JSON.stringify(body);
  const lines = Object.entries({
    ...headers,
    connection: "close",
    "content-type": "application/json; charset=utf-8",
    "content-length": Buffer.byteLength(text),
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  socket.on("error", () => socket.destroy());
  socket.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${lines.join("")}\r\n${text}`,
    () => socket.destroy(),
  );
}

export function acceptStreams(server, hub, maxSockets) {
  const { limits } = hub;
  const streams = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_HANDSHAKE_MS,
    WebSocket: Session,
  });
  streams.on("wsClientError", ({ message }, socket) =>
    refuseUpgrade(socket, new Refusal("bad_request", { message })),
  );

  server.on("upgrade", (request, socket, head) => {
    const network = limits.networkOf(request);
    try {
      if (hub.closed || hub.size >= maxSockets) {
        throw new Refusal("unavailable");
      }
      limits.requests.spend(network);
      limits.admitSocket(network, socket);
    } catch (refusal) {
      return refuseUpgrade(socket, refusal);
    }
    streams.handleUpgrade(request, socket, head, (session) =>
      session.begin(hub, socket, network),
    );
  });
}
