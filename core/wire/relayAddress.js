/**
 * relayAddress.js
 * One spelling for each relay, whether typed or read from a file or link.
 */

const ADDRESS =
  /^(https?):\/\/([a-z0-9_.-]+|\[[0-9a-f:.]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const DEFAULT_PORTS = { http: 80, https: 443 };
const MAX_LENGTH = 200;

/** `https://host[:port][/path]`, or null. With no scheme, HTTPS is meant. */
export function normaliseRelay(text) {
  if (typeof text !== "string" || text.length > MAX_LENGTH) return null;
  const typed = text.trim();
  const parts = ADDRESS.exec(typed.includes("//") ? typed : `https://${typed}`);
  if (!parts) return null;
  const scheme = parts[1].toLowerCase();
  const port = Number(parts[3] ?? DEFAULT_PORTS[scheme]);
  if (port < 1 || port > 65535) return null;
  const suffix = port === DEFAULT_PORTS[scheme] ? "" : `:${port}`;
  return `${scheme}://${parts[2].toLowerCase()}${suffix}${parts[4]}`;
}

export const relayHost = (relay) => relay.split("/")[2];

/** Whether only this very machine can reach it. */
export const isLoopback = (relay) =>
  /^(localhost|127(\.\d+){3}|\[::1])(:|$)/.test(relayHost(relay));
