/**
 * calls.js
 * Connects to one member, by calling or by being called. core/wire/offers.js has
 * the steps. A `peer` is `{group, deviceTag, handle}`, the last being the relay's
 * name for that device.
 */

import { newUuid } from "../../../core/identity";
import { sealOffer } from "../../../core/wire/offers";
import { randomBytes } from "../../device/system/random";
import { getDevice } from "../../storage/repository";
import { linkTo } from "../connections";
import { SwapFailure } from "./attempt";
import { createConnection } from "./connection";

// Time for the other side to load WebRTC and find its addresses.
const REPLY_MS = 8000;

// By the ID of a step that was sent: who should reply, and how to pass that on.
const awaited = new Map();

async function tell({ group, deviceTag, handle }, message) {
  const link = await linkTo(group.relay);
  const addressed = { from: getDevice().deviceTag, to: deviceTag, ...message };
  const { status, delivered } = await link.sendOffer({
    topicId: group.topicId,
    to: handle,
    ...sealOffer(addressed, group.keyB64, randomBytes),
  });
  if (status === 429) throw new SwapFailure("busy");
  if (!delivered) throw new SwapFailure("away");
}

const reply = (peer, { id }, message) =>
  tell(peer, { id: newUuid(randomBytes), replyTo: id, ...message });

/** Sends a step, and gives the one that replies to it. */
async function ask(peer, attempt, message) {
  const id = newUuid(randomBytes);
  const replied = new Promise((resolve) => awaited.set(id, { peer, resolve }));
  attempt.deadline(REPLY_MS, "silent");
  try {
    await attempt.wait(tell(peer, { id, ...message }));
    const answer = await attempt.wait(replied);
    if (answer.step === "busy") throw new SwapFailure("busy");
    attempt.deadline(REPLY_MS, "blocked");
    return answer;
  } finally {
    awaited.delete(id);
  }
}

/** Hands a reply to the call that waits for it. Any other is a replay, or too late. */
export function passReply(group, message) {
  const { peer, resolve } = awaited.get(message.replyTo) ?? {};
  if (peer?.group.id === group.id && peer.deviceTag === message.from) {
    resolve(message);
  }
}

const connectionFor = async ({ group }, attempt) =>
  createConnection((await linkTo(group.relay)).stunUrl(), attempt);

/** Gives their offer. */
export const knock = (peer, attempt) => ask(peer, attempt, { step: "knock" });

/** These two give an open pipe. */
export async function answerOffer(peer, offer, attempt) {
  const connection = await connectionFor(peer, attempt);
  const sdp = await attempt.wait(connection.answer(offer.sdp));
  await attempt.wait(reply(peer, offer, { step: "answer", sdp }));
  return connection.open();
}

export async function answerKnock(peer, { id }, attempt) {
  attempt.deadline(REPLY_MS, "blocked");
  const connection = await connectionFor(peer, attempt);
  const sdp = await attempt.wait(connection.offer());
  const offer = { step: "offer", replyTo: id, sdp };
  await attempt.wait(connection.accept((await ask(peer, attempt, offer)).sdp));
  return connection.open();
}

export const decline = (peer, theirKnock) =>
  reply(peer, theirKnock, { step: "busy" }).catch(() => {});
