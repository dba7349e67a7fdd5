/**
 * muxing.js
 * Puts packets into a file of their own, without decoding them.
 */

import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  StreamTarget,
} from "mediabunny";

import { checkSoundBytes } from "../limits.js";

async function mux(target, codec, decoderConfig, packets) {
  const format =
    codec === "vorbis"
      ? new OggOutputFormat()
      : new Mp4OutputFormat({ fastStart: false });
  const output = new Output({ format, target });
  const track = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(track);
  await output.start();
  for await (const packet of packets)
    await track.add(packet, { decoderConfig });
  await output.finalize();
}

/** The bytes of a small file, for a decoder that takes only files. */
export async function wrapPackets(codec, config, packets, seconds = 0) {
  const target = new BufferTarget();
  const timed = packets.map(
    (bytes, index) => new EncodedPacket(bytes, "key", index * seconds, seconds),
  );
  await mux(target, codec, config, timed);
  return new Uint8Array(target.buffer);
}

/** A Blob of a track's packets, built without holding them all. */
export async function copyPackets(codec, config, packets) {
  let file = new Blob();
  const writable = new WritableStream({
    write({ data, position }) {
      const after = file.slice(position + data.length);
      file = new Blob([file.slice(0, position), data, after]);
      checkSoundBytes(file.size);
    },
  });
  const target = new StreamTarget(writable, { chunked: true });
  await mux(target, codec, config, packets);
  return file;
}
