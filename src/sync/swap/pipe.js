/**
 * pipe.js
 * Whole messages over a data channel: four bytes of length, then chunks. The
 * reader sets the pace by receipts, since a phone's `bufferedAmount` lags, and
 * so neither side ever holds more than it has asked for.
 */

import { SwapFailure } from "./attempt.js";

// The largest message that every WebRTC library takes.
export const CHUNK_BYTES = 16 * 1024;
// More would be quicker, but a friend's sound would queue behind them.
export const CHUNKS_AHEAD = 16;
const CHUNKS_PER_RECEIPT = 4;
const RECEIPT = "+";
// Chunks must be full, so a trickle cannot keep a swap alive.
export const STALL_MS = 15000;

export function openPipe(channel, attempt) {
  const unread = [];
  let credit = CHUNKS_AHEAD;
  let read = 0;
  let waiters = [];

  channel.binaryType = "arraybuffer";
  channel.onmessage = ({ data }) => {
    if (data === RECEIPT) credit += CHUNKS_PER_RECEIPT;
    else unread.push(new Uint8Array(typeof data === "string" ? 0 : data));
    const floods =
      credit > CHUNKS_AHEAD ||
      unread.length > CHUNKS_AHEAD ||
      data.byteLength > CHUNK_BYTES;
    if (floods) return attempt.end("broken");
    attempt.deadline(STALL_MS, "broken");
    waiters.forEach((wake) => wake());
    waiters = [];
  };

  async function until(isReady) {
    while (!isReady()) {
      await attempt.wait(new Promise((wake) => waiters.push(wake)));
    }
  }

  async function put(chunk) {
    await until(() => credit > 0);
    credit -= 1;
    channel.send(chunk);
  }

  async function take(size) {
    await until(() => unread.length > 0);
    const chunk = unread.shift();
    if (chunk.length !== size) throw new SwapFailure("broken");
    if (++read % CHUNKS_PER_RECEIPT === 0) channel.send(RECEIPT);
    return chunk;
  }

  return {
    async send(bytes) {
      const length = new Uint8Array(4);
      new DataView(length.buffer).setUint32(0, bytes.length);
      await put(length);
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        await put(bytes.subarray(at, at + CHUNK_BYTES));
      }
    },

    async receive(maxBytes) {
      const length = new DataView((await take(4)).buffer).getUint32(0);
      if (length > maxBytes) throw new SwapFailure("broken");
      const bytes = new Uint8Array(length);
      for (let at = 0; at < length; at += CHUNK_BYTES) {
        bytes.set(await take(Math.min(CHUNK_BYTES, length - at)), at);
      }
      return bytes;
    },
  };
}
