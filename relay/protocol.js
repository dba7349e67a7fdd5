/**
 * protocol.js
 * Checks everything that a device sends. Each reader gives the value or
 * throws a Refusal that names the fault.
 */

import { hash } from "node:crypto";
import {
  MAX_HANDOVER_BYTES,
  NONCE_BYTES,
  OFFER_BYTES,
  TAG_BYTES,
} from "../core/limits.js";
import { Refusal } from "./errors.js";

// Room for a longer payload than today's.
export const MAX_CIPHER_BYTES = 1024;
const OFFER_CIPHER_BYTES = OFFER_BYTES + TAG_BYTES;

const ID = /^[0-9a-f]{32}$/;
const SECRET = /^[0-9a-f]{64}$/i;
const BEARER = /^Bearer +([0-9a-f]{64})$/i;
const DIGEST = /^[0-9a-f]{0,16}$/;
const TIME = /^\d{1,15}$/;
const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;

const CARD_FIELDS = ["nonceB64", "cipherB64"];
const SEND_FIELDS = ["topicId", ...CARD_FIELDS];
const OFFER_FIELDS = ["topicId", "to", ...CARD_FIELDS];

const malformed = (message) => new Refusal("bad_request", { message });

const matches = (pattern, value) =>
  typeof value === "string" && pattern.test(value);

const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const hasExactly = (value, fields) =>
  isObject(value) &&
  Object.keys(value).length === fields.length &&
  fields.every((field) => Object.hasOwn(value, field));

const base64Bytes = (value) =>
  matches(BASE64, value) && value.length % 4 === 0
    ? Buffer.byteLength(value, "base64")
    : 0;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw malformed("The body must be JSON.");
  }
}

function checkSealed(
  { nonceB64, cipherB64 },
  most = MAX_CIPHER_BYTES,
  least = TAG_BYTES,
) {
  if (base64Bytes(nonceB64) !== NONCE_BYTES) {
    throw malformed(`nonceB64 must be ${NONCE_BYTES} bytes in base64.`);
  }
  const size = base64Bytes(cipherB64);
  if (size < least || size > most) {
    const sizes = least === most ? most : `${least} to ${most}`;
    throw malformed(`cipherB64 must be ${sizes} bytes in base64.`);
  }
}

function readExactly(text, fields) {
  const body = parseJson(text);
  if (hasExactly(body, fields)) return body;
  throw malformed(`The body must be exactly {${fields.join(", ")}}.`);
}

const subscriptionIdOf = (secret) => hash("sha256", secret).slice(0, 32);

/** Gives the subscription ID that an Authorization header speaks for. */
export function readAuthorization(header = "") {
  const secret = BEARER.exec(header)?.[1];
  if (!secret) throw new Refusal("unauthorized");
  return subscriptionIdOf(secret);
}

export function readId(value, name) {
  if (matches(ID, value)) return value;
  throw malformed(`${name} must be 32 lower-case hex digits.`);
}

/** Gives the member card in a PUT's body, or null for `{}`. */
export function readCard(text) {
  const body = parseJson(text);
  if (hasExactly(body, [])) return null;
  if (!hasExactly(body, CARD_FIELDS)) {
    throw malformed("The body must be {} or exactly {nonceB64, cipherB64}.");
  }
  checkSealed(body);
  return body;
}

export function readBing(text) {
  const body = readExactly(text, SEND_FIELDS);
  readId(body.topicId, "topicId");
  checkSealed(body);
  return body;
}

/** Gives the time in a Send-By header, if there is one. */
export function readSendBy(header) {
  if (header === undefined) return;
  if (matches(TIME, header)) return Number(header);
  throw malformed("Send-By must be a time in milliseconds since 1970.");
}

export function readHandover(text) {
  const body = readExactly(text, CARD_FIELDS);
  checkSealed(body, MAX_HANDOVER_BYTES);
  return body;
}

export function readOffer(text) {
  const body = readExactly(text, OFFER_FIELDS);
  readId(body.topicId, "topicId");
  readId(body.to, "to");
  checkSealed(body, OFFER_CIPHER_BYTES, OFFER_CIPHER_BYTES);
  return body;
}

/**
 * Gives `{subscriptionId, knownOf(topicId)}`, and that gives `{cursor, digest}`.
 * One that is unusable counts as missing.
 */
export function readHello(text) {
  const frame = parseJson(text);
  const since = frame?.since ?? {};
  if (
    frame?.type !== "hello" ||
    !matches(SECRET, frame.secret) ||
    !isObject(since)
  ) {
    throw malformed("The first frame must be {type, secret, since}.");
  }
  return {
    subscriptionId: subscriptionIdOf(frame.secret),
    knownOf(topicId) {
      const [cursor, digest] = [since[topicId], frame.digests?.[topicId]];
      return {
        cursor: Number.isSafeInteger(cursor) ? cursor : 0,
        digest: matches(DIGEST, digest) ? digest : undefined,
      };
    },
  };
}
