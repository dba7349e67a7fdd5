/**
 * caf.js
 * Apple's Core Audio files, such as the voice messages of an iPhone. Compressed
 * ones list their packets' sizes in a table.
 */

import { bytesAt, findParts, ownCopy, textOf, viewOf } from "./blobs.js";
import { createCodec } from "./codecs.js";
import { packetSound } from "./packets.js";
import { unsupported } from "./refusals.js";
import { openStream } from "./streams.js";

const PLAIN = ["lpcm", "alaw", "ulaw", "ima4"];
const CODECS = { opus: "opus", alac: "alac", "aac ": "aac" };
const AAC_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000,
];
const TABLE_HEADER_BYTES = 24;

const describePart = (view, text) => ({
  kind: text.slice(0, 4),
  header: 12,
  size: Number(view.getBigInt64(4)),
});

/** Numbers of seven bits a byte, in which a set top bit says that more follow. */
function* numbersIn(bytes) {
  let number = 0;
  for (const byte of bytes) {
    number = number * 128 + (byte & 0x7f);
    if (byte < 0x80) {
      yield number;
      number = 0;
    }
  }
}

/** AAC-LC's two bytes of settings, or ALAC's 24, which old files wrap in boxes. */
function settingsOf(codec, cookie, sampleRate, channels) {
  if (codec === "alac")
    return cookie.subarray(textOf(cookie).includes("frma") ? 24 : 0);
  if (codec !== "aac") return undefined;
  const rate = AAC_RATES.indexOf(sampleRate);
  return Uint8Array.of(0x10 | (rate >> 1), (rate << 7) | (channels << 3));
}

export async function openCaf(picked, browser) {
  const parts = await findParts(picked, 8, describePart);
  const part = (kind) => bytesAt(picked, parts[kind].start, parts[kind].end);
  const about = await part("desc");
  const format = textOf(about.subarray(8, 12));
  if (PLAIN.includes(format)) return openStream(picked, "caf");
  const name = CODECS[format];
  if (!name) throw unsupported(`a CAF file with “${format}” sound`);

  const sampleRate = viewOf(about).getFloat64(0);
  const [packetBytes, packetFrames, numberOfChannels] = [16, 20, 24].map((at) =>
    viewOf(about).getUint32(at),
  );
  const cookie = parts.kuki && (await part("kuki"));
  const config = {
    codec: "mp4a.40.2",
    sampleRate,
    numberOfChannels,
    description: settingsOf(name, cookie, sampleRate, numberOfChannels),
    packetSeconds: packetFrames / sampleRate,
  };
  const codec = createCodec(name, config, browser);
  const scale = codec.sampleRate / sampleRate;

  const table = await part("pakt");
  const numbers = numbersIn(table.subarray(TABLE_HEADER_BYTES));
  const packetCount = Number(viewOf(table).getBigInt64(0));
  // The data begins with a count of edits.
  const [offsets, starts] = [[parts.data.start + 4], []];
  let frame = -viewOf(table).getInt32(16);
  while (starts.length < packetCount && offsets.at(-1) < parts.data.end) {
    starts.push(Math.round(frame * scale));
    offsets.push(offsets.at(-1) + (packetBytes || numbers.next().value));
    frame += packetFrames || numbers.next().value;
  }

  const file = await ownCopy(picked);
  async function packetsFrom(first, count) {
    const edges = offsets.slice(first, first + count + 1);
    const bytes = await bytesAt(file, edges[0], edges.at(-1));
    return edges
      .slice(1)
      .map((end, at) => bytes.subarray(edges[at] - edges[0], end - edges[0]));
  }
  const frameCount = Math.round((frame - viewOf(table).getInt32(20)) * scale);
  const index = { starts, frameCount, packetsFrom };
  return { file, ...(await packetSound(codec, index)) };
}
