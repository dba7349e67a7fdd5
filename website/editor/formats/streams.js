/**
 * streams.js
 * Formats whose decoders go only from start to end. They are fed a piece at a
 * time, and what comes out is kept as a WAV.
 */

import { bytesAt } from "./blobs.js";
import { newFlacDecoder } from "./codecs.js";
import { newMpegDecoder } from "./mp3.js";
import { fetched } from "./refusals.js";
import { convertToWav } from "./wav.js";

// Three minutes of the tightest format, AMR.
const PIECE_BYTES = 2 ** 17;

const from = async (loading) => (await fetched(loading)).decoder();

const DECODERS = {
  ac3: () => from(import("@audio/decode-eac3")),
  aiff: () => from(import("@audio/decode-aiff")),
  amr: () => from(import("@audio/decode-amr")),
  caf: () => from(import("@audio/decode-caf")),
  wma: () => from(import("@audio/decode-wma")),
  flac: newFlacDecoder,
  mpeg: newMpegDecoder,
};

async function* decodePieces(file, decoder) {
  try {
    for (let at = 0; at < file.size; at += PIECE_BYTES)
      yield decoder.decode(await bytesAt(file, at, at + PIECE_BYTES));
    if (decoder.flush) yield decoder.flush();
  } finally {
    decoder.free();
  }
}

export const openStream = async (file, kind) =>
  convertToWav(decodePieces(file, await DECODERS[kind]()));
