/**
 * m4aCut.js
 * Cuts an m4a by copying its packets into a new file, which has no tags.
 * mediabunny is large: load this module only when it is needed.
 */

import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

import { amplifyAac } from "./frameGain.js";
import { m4aDurationMs } from "./m4aProbe.js";

/** The packets from `start` to `end` in seconds, after one that the decoder needs to settle. */
async function choosePackets(track, start, end, maxSeconds) {
  const sink = new EncodedPacketSink(track);
  const chosen = [];
  let packet = await sink.getFirstPacket();
  // Only a file's last packet is listed as shorter than it decodes.
  const maxPackets = Math.floor(maxSeconds / packet.duration);
  for (; packet; packet = await sink.getNextPacket(packet)) {
    if (packet.timestamp + packet.duration <= start) chosen.length = 0;
    else if (packet.timestamp + packet.duration / 2 > end) break;
    chosen.push(packet);
  }
  return chosen.slice(0, maxPackets);
}

/**
 * Gives `{bytes, durationMs}`. No player plays the result for longer than `maxMs`.
 * It is `steps` louder: see frameGain.js.
 */
export async function cutM4a(
  bytes,
  startMs,
  endMs,
  { maxMs = Infinity, steps = 0 } = {},
) {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  const track = await input.getPrimaryAudioTrack();
  const start = startMs / 1000;
  const packets = await choosePackets(track, start, endMs / 1000, maxMs / 1000);
  const decoderConfig = await track.getDecoderConfig();

  const source = new EncodedAudioPacketSource("aac");
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "in-memory" }),
    target: new BufferTarget(),
  });
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) {
    // What falls before zero is decoded but not played.
    const timestamp = packet.timestamp - start;
    const data = amplifyAac(packet.data, steps);
    await source.add(packet.clone({ timestamp, data }), { decoderConfig });
  }
  await output.finalize();

  const cut = new Uint8Array(output.target.buffer);
  return { bytes: cut, durationMs: m4aDurationMs(cut) };
}
