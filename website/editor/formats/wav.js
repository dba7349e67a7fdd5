/**
 * wav.js
 * A WAV file as a sound, read by the block. Formats that cannot be entered
 * half way are also decoded into one, once.
 */

import decodeWav from "@audio/decode-wav";

import { encodeWav } from "../../../core/audio/wav.js";
import { copyFrames } from "../../studio/engine/audio.js";
import { checkSoundBytes, checkSourceSeconds } from "../limits.js";
import { bytesAt, findParts, ownCopy, viewOf } from "./blobs.js";
import { openMp3 } from "./mp3.js";
import { unsupported } from "./refusals.js";

const HEADER_BYTES = 44;
const MP3_TAG = 0x55;
// PCM, Microsoft ADPCM, float, A-law, µ-law, IMA ADPCM, and a wrapper of these.
const KNOWN_TAGS = [1, 2, 3, 6, 7, 0x11, 0xfffe];
const CODEC_NAMES = { 0x31: "GSM", 0x45: "G.726", 0x50: "MP2", 0x2000: "AC-3" };

function describePart(view, text) {
  const [kind, size] = [text.slice(0, 4), view.getUint32(4, true)];
  // A recorder that was cut off never came back to write the size.
  if (kind === "data") return { kind, header: 8, size: size || -1 };
  return { kind, header: 8, size: size + (size % 2) };
}

export async function openWav(picked) {
  const { "fmt ": format, data } = await findParts(picked, 12, describePart);
  const about = viewOf(await bytesAt(picked, format.start, format.end));
  const [tag, blockBytes] = [0, 12].map((at) => about.getUint16(at, true));
  if (tag === MP3_TAG) return openMp3(picked);
  if (!KNOWN_TAGS.includes(tag)) {
    const codec = CODEC_NAMES[tag] ?? `codec 0x${tag.toString(16)}`;
    throw unsupported(`a WAV file with ${codec} sound`);
  }

  const file = await ownCopy(picked);
  const blockCount = Math.floor((data.end - data.start) / blockBytes);
  async function decodeBlocks(first, end) {
    const [from, to] = [first, Math.min(end, blockCount)].map(
      (block) => data.start + block * blockBytes,
    );
    const part = new Blob([
      file.slice(0, 12),
      file.slice(format.start - 8, format.end),
      "data\0\0\0\0",
      file.slice(from, to),
    ]);
    return decodeWav(await part.arrayBuffer());
  }

  const { sampleRate, channelData } = await decodeBlocks(0, 1);
  const blockFrames = channelData[0].length;
  async function read(start, count) {
    const first = Math.floor(start / blockFrames);
    const end = Math.ceil((start + count) / blockFrames);
    const { channelData } = await decodeBlocks(first, end);
    const skipped = start - first * blockFrames;
    return copyFrames(channelData, skipped, skipped + count);
  }
  return {
    file,
    sampleRate,
    channelCount: channelData.length,
    frameCount: blockCount * blockFrames,
    read,
  };
}

/** One sound of `pieces`, an async row of `{sampleRate, channelData}`. */
export async function convertToWav(pieces) {
  const parts = [];
  let [header, channelCount, bytes, seconds] = [null, 0, 0, 0];
  for await (const { sampleRate, channelData } of pieces) {
    if (!(channelData[0]?.length > 0)) continue;
    channelCount ||= channelData.length;
    const channels = Array.from(
      { length: channelCount },
      (_, index) => channelData[index] ?? channelData[0],
    );
    const wav = encodeWav({ sampleRate, channels });
    header ??= wav.slice(0, HEADER_BYTES);
    parts.push(new Blob([wav.subarray(HEADER_BYTES)]));
    checkSoundBytes((bytes += parts.at(-1).size));
    checkSourceSeconds((seconds += channels[0].length / sampleRate));
  }
  viewOf(header).setUint32(4, HEADER_BYTES - 8 + bytes, true);
  viewOf(header).setUint32(HEADER_BYTES - 4, bytes, true);
  return openWav(new Blob([header, ...parts]));
}
