/**
 * steps.js
 * Steps that the protocol and retention tests share.
 */

import assert from "node:assert/strict";
import { SEND_INTERVAL_MS } from "../../../core/limits.js";
import { noncesOf } from "./Device.js";

export const times = (count, make) =>
  Array.from({ length: count }, (_, i) => make(i));
export const statusesOf = (answers) =>
  answers.map(({ status }) => status).sort();

/** Sends `count` bings, each after the window of the last. */
export async function sendMany(clock, device, topicId, count) {
  const sent = [];
  while (sent.length < count) {
    clock.advance(SEND_INTERVAL_MS);
    sent.push(await device.send(topicId));
    assert.equal(sent.at(-1).status, 200);
  }
  return sent;
}

/** The nonces that a fresh socket is replayed. */
export async function backlog(device, since) {
  const stream = await device.connect(since);
  await stream.close();
  return noncesOf(stream.bings);
}
