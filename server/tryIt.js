/**
 * tryIt.js
 * Where another device can open the app, for someone trying it on a phone.
 */

import { isIPv6 } from "node:net";
import QRCode from "qrcode";
import { isLoopback } from "../core/wire/relayAddress.js";

const EVERY_ADDRESS = ["0.0.0.0", "::"];

/** Takes the server's `address()` and `os.networkInterfaces()`. Gives "" if only this machine can reach it. */
export async function describeTrial({ address, port }, interfaces) {
  const hosts = EVERY_ADDRESS.includes(address)
    ? Object.values(interfaces)
        .flat()
        .filter(({ family }) => family === "IPv4")
        .map((one) => one.address)
    : [isIPv6(address) ? `[${address}]` : address];
  const [first, ...others] = hosts
    .map((host) => `http://${host}:${port}/app/`)
    .filter((url) => !isLoopback(url));
  if (!first) return "";
  return [
    `On a phone in the same network, scan this or open ${first}`,
    await QRCode.toString(first, { type: "terminal", small: true }),
    ...others.map(
      (url) => `Or, from another of this machine's networks, ${url}`,
    ),
    "Recording and notifications need HTTPS: see docs/hosting.md.",
  ].join("\n");
}
