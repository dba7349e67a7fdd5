/**
 * codecs.js
 * The codecs whose packets can be decoded from anywhere in a file.
 *
 * Each is `(config, browser) => {sampleRate, framesIn, lead, decode}`, where
 * `config` is WebCodecs' with `packetSeconds`, a usual packet's length.
 * - `framesIn(bytes)` is a packet's length. Without it the timestamps tell.
 * - `lead` is how many packets the decoder needs to settle.
 * - `decode(packets)` resolves to the channels of a row of packets' bytes. With
 *   `skips`, that many at its start give nothing.
 */

import { copyFrames, join } from "../../studio/engine/audio.js";
import { viewOf } from "./blobs.js";
import { newMpegDecoder } from "./mp3.js";
import { fetched } from "./refusals.js";

const OPUS_RATE = 48000;
const AAC_FRAMES = 1024;

// For each number of channels, where a WAV's speakers are in the codec's order.
const VORBIS_ORDER = {
  3: [0, 2, 1],
  5: [0, 2, 1, 3, 4],
  6: [0, 2, 1, 5, 3, 4],
  7: [0, 2, 1, 6, 5, 3, 4],
  8: [0, 2, 1, 7, 5, 6, 3, 4],
};
const ALAC_ORDER = {
  3: [1, 2, 0],
  5: [1, 2, 0, 3, 4],
  6: [1, 2, 0, 5, 3, 4],
  7: [1, 2, 0, 6, 5, 3, 4],
  8: [3, 4, 0, 7, 5, 6, 1, 2],
};
const inOrder = (orders, channels) =>
  orders[channels.length]?.map((index) => channels[index]) ?? channels;

const concatenated = async (parts) =>
  new Uint8Array(await new Blob(parts).arrayBuffer());

async function whenReady(decoder) {
  await decoder.ready;
  return decoder;
}

async function using(starting, work) {
  const decoder = await starting;
  try {
    return (await work(decoder)).channelData;
  } finally {
    decoder.free();
  }
}

export async function newFlacDecoder() {
  const { FLACDecoder } = await fetched(import("@wasm-audio-decoders/flac"));
  return whenReady(new FLACDecoder());
}

const wrapped = async (...what) =>
  (await import("./muxing.js")).wrapPackets(...what);

/** The browser's, as no other decoder's licence lets it be shipped here. */
function aac(config, browser) {
  const ticks = config.packetSeconds * config.sampleRate;
  const seconds =
    (AAC_FRAMES * (ticks > 1.5 * AAC_FRAMES ? 2 : 1)) / config.sampleRate;
  // HE-AAC may state half of its rate, and not that it is HE-AAC.
  const sampleRate = config.sampleRate * (config.sampleRate > 24000 ? 1 : 2);
  const frames = Math.round(seconds * sampleRate);
  return {
    sampleRate,
    framesIn: () => frames,
    lead: 6,
    async decode(packets) {
      const file = await wrapped("aac", config, packets, seconds);
      const channels = await browser.decode(file, sampleRate);
      // Some browsers drop an encoder's usual silence from the start.
      const end = channels[0].length;
      return copyFrames(channels, end - packets.length * frames, end);
    },
  };
}

/** RFC 6716, section 3.1. */
function opusFrames([first, second]) {
  const mode = first >> 3;
  const milliseconds =
    mode < 12
      ? [10, 20, 40, 60][mode % 4]
      : mode < 16
        ? [10, 20][mode % 2]
        : [2.5, 5, 10, 20][mode % 4];
  const count = [1, 2, 2, second & 0x3f][first & 3];
  return (count * milliseconds * OPUS_RATE) / 1000;
}

function opus({ description: head, numberOfChannels: channels }) {
  const streams = head?.[18] && {
    streamCount: head[19],
    coupledStreamCount: head[20],
    channelMappingTable: [...head.subarray(21, 21 + channels)],
  };
  return {
    sampleRate: OPUS_RATE,
    framesIn: opusFrames,
    lead: 25,
    async decode(packets) {
      const { OpusDecoder } = await fetched(import("opus-decoder"));
      const starting = whenReady(new OpusDecoder({ channels, ...streams }));
      const found = await using(starting, (one) => one.decodeFrames(packets));
      return inOrder(VORBIS_ORDER, found);
    },
  };
}

const vorbis = (config) => ({
  lead: 2,
  skips: 1,
  async decode(packets) {
    const { OggVorbisDecoder } = await fetched(
      import("@wasm-audio-decoders/ogg-vorbis"),
    );
    const file = await wrapped("vorbis", config, packets);
    const starting = whenReady(new OggVorbisDecoder());
    const found = await using(starting, (one) => one.decodeFile(file));
    return inOrder(VORBIS_ORDER, found);
  },
});

function flac({ description }) {
  const [shortest, longest] = [8, 10].map((at) =>
    viewOf(description).getUint16(at),
  );
  return {
    framesIn: shortest === longest ? () => longest : undefined,
    lead: 0,
    decode: (packets) =>
      using(newFlacDecoder(), (one) => one.decodeFrames(packets)),
  };
}

const alac = ({ description }) => ({
  lead: 0,
  async decode(packets) {
    // This one file is under the Apache licence. The rest of its package is GPL.
    const { createALAC } = await fetched(
      import("../../../node_modules/@audio/decode-aac/alac.js"),
    );
    const { decodeFrame } = createALAC(description);
    const pieces = packets.map((bytes) => decodeFrame(bytes).channelData);
    return inOrder(ALAC_ORDER, join(pieces));
  },
});

const mp3 = ({ sampleRate, numberOfChannels }) => {
  const frames = sampleRate < 32000 ? 576 : 1152;
  return {
    framesIn: () => frames,
    lead: 16,
    async decode(packets) {
      const found = await using(newMpegDecoder(), (one) =>
        one.decodeFrames(packets),
      );
      return found.slice(0, numberOfChannels);
    },
  };
};

const ac3 = () => ({
  framesIn: () => 1536,
  lead: 1,
  async decode(packets) {
    const { default: decode } = await fetched(import("@audio/decode-eac3"));
    return (await decode(await concatenated(packets))).channelData;
  },
});

const amr = (sampleRate, signature) => () => ({
  sampleRate,
  lead: 25,
  async decode(packets) {
    const { default: decode } = await fetched(import("@audio/decode-amr"));
    const file = await concatenated([signature, ...packets]);
    return (await decode(file)).channelData;
  },
});

const CODECS = {
  aac,
  ac3,
  alac,
  eac3: ac3,
  flac,
  mp3,
  opus,
  vorbis,
  samr: amr(8000, "#!AMR\n"),
  sawb: amr(16000, "#!AMR-WB\n"),
};

export const canDecode = (codec) => Object.hasOwn(CODECS, codec);

export const createCodec = (codec, config, browser) => ({
  sampleRate: config.sampleRate,
  skips: 0,
  ...CODECS[codec](config, browser),
});
