/**
 * handover.js
 * The message that takes a group to a new channel. Anyone with the old key can
 * read who moved, who stays and who is out. Only those who stay can read where to.
 */

import { concatBytes } from "@noble/hashes/utils.js";
import { base64, hex } from "@scure/base";

import { UserError } from "../errors.js";
import { isDeviceTag, isRevision, isTopicId } from "../identity.js";
import { KEY_BYTES, MAX_COUNTER, MAX_HANDOVER_BYTES } from "../limits.js";
import { seal, unseal } from "./encryption.js";
import { isSigned, sign, unwrap, wrapForEach } from "./keyPair.js";
import { normaliseRelay } from "./relayAddress.js";

const TAG_BYTES = 8;
// A tag, then the new key with the 8 bytes that wrapping adds.
const BOX_BYTES = TAG_BYTES + KEY_BYTES + 8;
// Room for the longest relay address.
const PLACE_BYTES = 384;
const PADDING_STEP = 1024;

const signedPart = (topicId, { mover, out, ephemeral, boxes, place }) => [
  "handover",
  topicId,
  mover,
  out,
  ephemeral,
  boxes,
  place.nonceB64,
  place.cipherB64,
];

/**
 * `from` and `to` are channels, `stay` has `{deviceTag, publicKey}`, and `out`
 * has tags. Gives `{sealed, stay}`, with the tags that it could seal to.
 */
export function sealHandover(move, secretKey, randomBytes) {
  const { from, to, mover, stay, out } = move;
  const { ephemeral, wrapped } = wrapForEach(
    base64.decode(to.keyB64),
    stay.map(({ publicKey }) => publicKey),
    randomBytes,
  );
  const boxes = stay
    .map(({ deviceTag }, index) => [deviceTag, wrapped[index]])
    .filter(([, key]) => key);
  const { topicId, relay, moves } = to;
  const fields = {
    mover,
    out,
    ephemeral,
    boxes: base64.encode(
      concatBytes(...boxes.flatMap(([tag, key]) => [hex.decode(tag), key])),
    ),
    place: seal({ topicId, relay, moves }, to.keyB64, randomBytes, PLACE_BYTES),
  };
  const signature = sign(signedPart(from.topicId, fields), secretKey);
  const message = { v: 1, ...fields, signature };
  const size =
    Math.ceil(JSON.stringify(message).length / PADDING_STEP) * PADDING_STEP;
  if (size >= MAX_HANDOVER_BYTES) {
    throw new UserError("This group has too many devices to move them all.");
  }
  return {
    sealed: seal(message, from.keyB64, randomBytes, size),
    stay: boxes.map(([tag]) => tag),
  };
}

function readBoxes(text) {
  const bytes = base64.decode(text);
  const boxes = new Map();
  for (let at = 0; at + BOX_BYTES <= bytes.length; at += BOX_BYTES) {
    const tag = hex.encode(bytes.subarray(at, at + TAG_BYTES));
    boxes.set(tag, bytes.slice(at + TAG_BYTES, at + BOX_BYTES));
  }
  return boxes;
}

function readChannel({ ephemeral, place }, box, secretKey) {
  const keyB64 = base64.encode(unwrap(box, ephemeral, secretKey));
  const { topicId, relay, moves } = unseal(place, keyB64);
  const valid =
    isTopicId(topicId) &&
    isRevision(moves) &&
    moves <= MAX_COUNTER &&
    normaliseRelay(relay);
  if (!valid) throw new RangeError("The new channel is not valid.");
  return {
    topicId: topicId.toLowerCase(),
    keyB64,
    relay: normaliseRelay(relay),
    moves,
  };
}

/**
 * Gives `{mover, stay, out, channel}`, or null unless the mover's pinned key,
 * `pinOf(tag)`, signed it. `secretKeys` maps our tags to their secret keys, and
 * `channel` is null if it is sealed to none of them.
 */
export function openHandover(sealed, from, { pinOf, secretKeys }) {
  try {
    const message = unseal(sealed, from.keyB64);
    const { v, mover, out, signature } = message;
    const valid =
      v === 1 &&
      out.every(isDeviceTag) &&
      isSigned(signedPart(from.topicId, message), signature, pinOf(mover));
    if (!valid) return null;
    const boxes = readBoxes(message.boxes);
    const own = [...secretKeys.keys()].find((tag) => boxes.has(tag));
    const channel = own
      ? readChannel(message, boxes.get(own), secretKeys.get(own))
      : null;
    return { mover, stay: [...boxes.keys()], out, channel };
  } catch {
    return null;
  }
}
