/**
 * offers.js
 * What two members say through the relay to connect directly:
 *
 *   caller: "knock"  →  other: "offer" with its `sdp`, or "busy"  →  caller: "answer"
 *
 * An SDP names the fingerprint of its channel, so only a holder of the key can
 * be at the other end. Each step repeats the random `id` of the one before and
 * adds its own, so a recorded step fits no later call.
 */

import { isDeviceTag, isUuid } from "../identity.js";
import { OFFER_BYTES } from "../limits.js";
import { seal, unseal } from "./encryption.js";

const STEPS = ["knock", "offer", "busy", "answer"];
const LAST_CANDIDATE = /a=candidate:[^\n]*\n(?![^]*a=candidate:)/;
const TCP_CANDIDATES = /a=candidate:\S+ \d+ tcp [^\n]*\n/gi;
const HOST_CANDIDATE = /a=candidate:[^\n]* typ host[^\n]*\n/;

/** A device with many networks gives up local addresses until the rest fit. */
function fitted(message) {
  if (JSON.stringify(message).length <= OFFER_BYTES) return message;
  const spare = [TCP_CANDIDATES, HOST_CANDIDATE, LAST_CANDIDATE].find(
    (pattern) => message.sdp.search(pattern) !== -1,
  );
  return fitted({ ...message, sdp: message.sdp.replace(spare, "") });
}

/** Takes `{step, from, to, id, replyTo, sdp}`, where `from` and `to` are device tags. */
export const sealOffer = (message, keyB64, randomBytes) =>
  seal(fitted({ v: 1, ...message }), keyB64, randomBytes, OFFER_BYTES);

/** The message, or null if it does not decrypt to one for this device. */
export function openOffer(sealed, keyB64, deviceTag) {
  const message = unseal(sealed, keyB64);
  const valid =
    message?.v === 1 &&
    STEPS.includes(message.step) &&
    message.to === deviceTag &&
    isDeviceTag(message.from) &&
    isUuid(message.id);
  return valid ? message : null;
}
