/**
 * identity.js
 * Making and recognising IDs, keys and secrets.
 * `randomBytes(count)` must come from the platform's secure generator.
 */

import { sha256 } from "@noble/hashes/sha2.js";
import { base64, base64urlnopad, hex } from "@scure/base";

import { KEY_BYTES } from "./limits.js";

const matches = (pattern) => (text) =>
  typeof text === "string" && pattern.test(text);

export const isUuid = matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i);
export const isTopicId = matches(/^[0-9a-f]{32}$/i);
export const isDeviceTag = matches(/^[0-9a-f]{16}$/i);
export const isKey = matches(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);
export const isRevision = (value) => Number.isSafeInteger(value) && value >= 0;

export function newUuid(randomBytes) {
  const bytes = randomBytes(16);
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** The same text always gives the same UUID. */
export const uuidFrom = (text) =>
  newUuid((count) => sha256(new TextEncoder().encode(text)).slice(0, count));

export const newTopic = (randomBytes) => ({
  topicId: hex.encode(randomBytes(16)),
  keyB64: base64.encode(randomBytes(KEY_BYTES)),
});

export const newDeviceTag = (randomBytes) => hex.encode(randomBytes(8));

/** What a device derives its key pairs from. */
export const newKeySeed = (randomBytes) =>
  base64urlnopad.encode(randomBytes(KEY_BYTES));

/** The first 32 hex digits of a text's SHA-256. */
export const fingerprint = (text) =>
  hex.encode(sha256(new TextEncoder().encode(text))).slice(0, 32);

/** What a device needs to use one relay. */
export function newRelayIdentity(randomBytes) {
  const secret = hex.encode(randomBytes(32));
  return { secret, pushSubscriptionId: fingerprint(secret) };
}
