/**
 * messages.js
 * The two things that members tell each other: bings and member cards.
 */

import { boardDigest } from "../board/board.js";
import { summarise } from "../board/summary.js";
import { isDeviceTag, isRevision, isUuid } from "../identity.js";
import { CARD_BYTES, MAX_COUNTER } from "../limits.js";
import { seal, unseal } from "./encryption.js";

/** The body of a send: `{topicId, nonceB64, cipherB64}`. */
export function sealBing(group, { soundId, senderTag, now }, randomBytes) {
  const bing = {
    v: 1,
    soundId,
    revision: group.revision,
    senderTag,
    sentAt: new Date(now).toISOString(),
  };
  return { topicId: group.topicId, ...seal(bing, group.keyB64, randomBytes) };
}

/** `{soundId, senderTag}`, or null if it does not decrypt to a bing. */
export function openBing(sealed, keyB64) {
  const bing = unseal(sealed, keyB64);
  const valid =
    bing?.v === 1 &&
    isUuid(bing.soundId) &&
    isRevision(bing.revision) &&
    isDeviceTag(bing.senderTag);
  if (!valid) return null;
  return {
    soundId: bing.soundId.toLowerCase(),
    senderTag: bing.senderTag.toLowerCase(),
  };
}

/**
 * `named` goes up when the nickname changes, which itself travels only in files.
 * `knows` is the latest such change of another member that this device has had.
 */
export const memberCard = (group, deviceTag, named = 0) => ({
  v: 1,
  deviceTag,
  revision: group.revision,
  digest: boardDigest(group),
  needsFile: group.needsFile,
  swaps: group.swapDirectly === true,
  named,
  knows: Math.max(
    0,
    ...(group.members ?? []).map((member) => member.named ?? 0),
  ),
  ...summarise(group),
  key: group.self?.publicKey,
  seat: group.self?.seat,
  replaces: group.predecessor?.claim,
});

export const sealCard = (card, keyB64, randomBytes) =>
  seal(card, keyB64, randomBytes, CARD_BYTES);

const textOrNull = (value) => (typeof value === "string" ? value : null);

const isClaim = (value) =>
  Array.isArray(value) && value.length === 3 && value.every(textOrNull);

/** The card's fields, or null if it does not decrypt to a card. */
export function openCard(sealed, keyB64) {
  const card = unseal(sealed, keyB64);
  const valid =
    card?.v === 1 && isDeviceTag(card.deviceTag) && isRevision(card.revision);
  if (!valid) return null;
  return {
    deviceTag: card.deviceTag.toLowerCase(),
    revision: card.revision,
    digest: textOrNull(card.digest),
    needsFile: card.needsFile === true,
    swaps: card.swaps === true,
    named: isRevision(card.named) ? card.named : 0,
    knows: isRevision(card.knows) ? card.knows : MAX_COUNTER,
    has: textOrNull(card.has),
    gone: textOrNull(card.gone),
    weight: Number.isFinite(card.weight) ? card.weight : 0,
    publicKey: textOrNull(card.key),
    seat: textOrNull(card.seat),
    replaces: isClaim(card.replaces) ? card.replaces : null,
    moved: card.moved === true,
  };
}
