/**
 * frames.js
 * What the relay says on a stream, as finished WebSocket frames: a bing is
 * framed once, however many devices get it.
 */

import { Sender } from "ws";

// Of the protocol. The first sent none.
const VERSION = 2;

const TEXT = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };
const CONTROL_PING = { ...TEXT, opcode: 9 };

const frame = (text, kind = TEXT) =>
  Buffer.concat(Sender.frame(Buffer.from(text, "latin1"), kind));

// IDs and base64 were checked on the way in and need no escaping, which is
// most of what JSON.stringify would spend its time on.
const sealedFields = ({ nonceB64, cipherB64, at }) =>
  `"nonceB64":"${nonceB64}","cipherB64":"${cipherB64}","at":${at}`;

export const bingFrame = (bing) =>
  frame(`{"type":"bing","topicId":"${bing.topicId}",${sealedFields(bing)}}`);

export const handoverFrame = (topicId, handover) =>
  frame(`{"type":"handover","topicId":"${topicId}",${sealedFields(handover)}}`);

/**
 * The cards of everyone but the reader, with no word of whose they are. With no
 * `cards`, it says that the reader's digest still holds.
 */
export function cardsFrame(topicId, { digest, cards }, readerId) {
  const head = `"type":"cards","topicId":"${topicId}","digest":"${digest}"`;
  if (!cards) return frame(`{${head}}`);
  const own = cards.find((card) => card.subscriptionId === readerId);
  const others = cards
    .filter((card) => card !== own)
    .map((card) => `{${sealedFields(card)}}`);
  return frame(`{${head},"ownAt":${own?.at ?? null},"cards":[${others}]}`);
}

export const offerFrame = (offer) =>
  frame(JSON.stringify({ type: "offer", ...offer }));

export const readyFrame = (fields) =>
  frame(JSON.stringify({ type: "ready", version: VERSION, ...fields }));

/** Apps cannot see a WebSocket ping, so a JSON one travels with it. */
export const HEARTBEAT_FRAMES = Buffer.concat([
  frame('{"type":"ping"}'),
  frame("", CONTROL_PING),
]);
