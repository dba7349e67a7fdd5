/**
 * networkCheck.js
 * Whether members could reach this device directly, as far as one STUN server can tell.
 */

import { linkTo } from "../connections";
import { startAttempt } from "./attempt";
import { createConnection } from "./connection";

const portsOf = (sdp, type) =>
  [...sdp.matchAll(/ udp \d+ \S+ (\d+) typ (\w+)/gi)]
    .filter((candidate) => candidate[2] === type)
    .map((candidate) => candidate[1]);

/**
 * Gives "open"; "strict" for a router that changes ports, as those do that let
 * nobody in; "found" if the browser hides which of the two it is;
 * "local" if no outside address was learnt; or "unable" with no WebRTC.
 */
export async function checkNetwork(relay) {
  const attempt = startAttempt();
  try {
    const stunUrl = (await linkTo(relay)).stunUrl();
    const sdp = await (await createConnection(stunUrl, attempt)).offer();
    const [inside, outside] = [portsOf(sdp, "host"), portsOf(sdp, "srflx")];
    if (outside.length === 0) return "local";
    if (inside.length === 0) return "found";
    return outside.some((port) => inside.includes(port)) ? "open" : "strict";
  } catch {
    return "unable";
  } finally {
    attempt.end("dropped");
  }
}
