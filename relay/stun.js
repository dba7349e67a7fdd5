/**
 * stun.js
 * Tells a device its public address, so that members can connect directly.
 * Of STUN (RFC 8489) it speaks only the binding request and its answer.
 */

import { createSocket } from "node:dgram";
import { once } from "node:events";
import { isIPv6 } from "node:net";
import { networkOf, parseAddress } from "./clientAddress.js";

const HEADER_BYTES = 20;
const BINDING_REQUEST = 0x0001;
const BINDING_SUCCESS = 0x0101;
const MAGIC_COOKIE = 0x2112a442;
const XOR_MAPPED_ADDRESS = 0x0020;
const FAMILIES = { ipv4: 1, ipv6: 2 };

const isBindingRequest = (packet) =>
  packet.length >= HEADER_BYTES &&
  packet.length % 4 === 0 &&
  packet.readUInt16BE(0) === BINDING_REQUEST &&
  packet.readUInt16BE(2) === packet.length - HEADER_BYTES &&
  packet.readUInt32BE(4) === MAGIC_COOKIE;

/** One attribute and no more, so a forged sender gains 12 bytes, or 24 on IPv6. */
function bindingAnswer(request, { address, port }) {
  const ip = parseAddress(address);
  const bytes = ip.toByteArray();
  const answer = Buffer.alloc(HEADER_BYTES + 8 + bytes.length);
  request.copy(answer, 4, 4, HEADER_BYTES);
  answer.writeUInt16BE(BINDING_SUCCESS, 0);
  answer.writeUInt16BE(answer.length - HEADER_BYTES, 2);
  answer.writeUInt16BE(XOR_MAPPED_ADDRESS, 20);
  answer.writeUInt16BE(4 + bytes.length, 22);
  answer.writeUInt16BE(FAMILIES[ip.kind()], 24);
  answer.writeUInt16BE(port ^ (MAGIC_COOKIE >>> 16), 26);
  // The mask is the cookie, followed by the transaction ID.
  answer.set(
    bytes.map((byte, i) => byte ^ request[4 + i]),
    28,
  );
  return answer;
}

function answerRequests(socket, allowance) {
  socket.on("message", (packet, sender) => {
    if (!isBindingRequest(packet) || sender.port === 0) return;
    if (allowance.take(networkOf(sender.address))) return;
    // With a callback, an address that cannot be answered is no error of ours.
    const answer = bindingAnswer(packet, sender);
    socket.send(answer, sender.port, sender.address, () => {});
  });
}

/**
 * Answers STUN while `app` listens, and has `hub` tell devices where. `stun` is
 * `{host, port, announced}`, each of which defaults to what HTTP uses.
 */
export function addStun(app, { stun, hub, log }) {
  let socket;
  app.server.once("listening", async () => {
    const http = app.server.address();
    const [host, port] = [stun.host ?? http.address, stun.port ?? http.port];
    socket = createSocket(isIPv6(host) ? "udp6" : "udp4");
    answerRequests(socket, hub.limits.stun);
    socket.on("error", ({ code }) =>
      log.warn(
        `STUN cannot use UDP port ${port} of ${host} (${code}), so members may have to swap sounds by file. Set STUN_HOST or STUN_PORT.`,
      ),
    );
    await once(socket.bind(port, host), "listening").then(
      () => (hub.stun = { port: socket.address().port, ...stun.announced }),
      () => {},
    );
  });
  app.addHook("onClose", async () => void socket?.close());
}
