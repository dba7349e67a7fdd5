/**
 * packets.js
 * A row of compressed packets as a sound, of which any part can be decoded.
 */

import { UserError } from "../../../core/errors.js";
import { copyFrames, silence } from "../../studio/engine/audio.js";

// Enough for any decoder to say what it gives.
const PROBE_PACKETS = 8;

/** The last of the rising `starts` that is not after `frame`. */
function packetAt(starts, frame) {
  let [low, high] = [0, starts.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle] <= frame) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * `starts` holds each packet's first frame, and `packetsFrom(first, count)`
 * resolves to the bytes of up to `count` packets.
 */
export async function packetSound(codec, { starts, frameCount, packetsFrom }) {
  const probe = await codec.decode(await packetsFrom(0, PROBE_PACKETS));
  if (!(probe[0]?.length > 0)) throw new Error("The decoder gave nothing.");

  async function read(start, count) {
    const first = Math.max(0, packetAt(starts, start) - codec.lead);
    // One more at the end keeps a resampler's edge out of what is used.
    const end = packetAt(starts, start + count) + 2;
    const packets = await packetsFrom(first, end - first);
    const decoded = await codec.decode(packets).catch((error) => {
      if (error instanceof UserError) throw error;
      // A damaged stretch is silent, and the rest still plays.
      return silence(1, 0);
    });
    const from = start - starts[first + codec.skips];
    const channels = probe.map((_, index) => decoded[index] ?? decoded[0]);
    return copyFrames(channels, from, from + count);
  }

  const { sampleRate } = codec;
  return { sampleRate, channelCount: probe.length, frameCount, read };
}
