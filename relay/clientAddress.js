/**
 * clientAddress.js
 * Decides whose allowance a request comes out of.
 */

import { isIP, isIPv4 } from "node:net";
import ipaddr from "ipaddr.js";

// Some proxies write "1.2.3.4:567" or "[::1]:567".
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

export const parseAddress = (address) => ipaddr.process(address.split("%")[0]);

function isTrusted(address, hop, { hops, ranges }) {
  if (hops) return hop < hops;
  const parsed = parseAddress(address);
  return ranges.some(
    (range) => range[0].kind() === parsed.kind() && parsed.match(range),
  );
}

/** An IPv4 address stands for itself. One IPv6 customer holds a whole /64. */
export function networkOf(address) {
  if (isIPv4(address)) return address;
  const parsed = parseAddress(address);
  return parsed.kind() === "ipv4"
    ? parsed.toString()
    : parsed.parts.slice(0, 4).join(":");
}

/** The peer of a socket. One that has already gone no longer has an address. */
export const peerOf = (socket) => socket.remoteAddress ?? "0.0.0.0";

/**
 * Gives the network that a request came from. X-Forwarded-For is read from the
 * right, and only as far as trusted proxies wrote it.
 */
export function clientNetwork(request, trustProxy) {
  let address = peerOf(request.socket);
  const forwarded = trustProxy && request.headers["x-forwarded-for"];
  const entries = forwarded ? forwarded.split(",").reverse() : [];
  for (const [hop, entry] of entries.entries()) {
    const next = entry.trim().replace(WITH_PORT, "$1$2");
    if (!isTrusted(address, hop, trustProxy) || !isIP(next)) break;
    address = next;
  }
  return networkOf(address);
}
