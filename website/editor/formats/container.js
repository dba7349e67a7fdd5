/**
 * container.js
 * The sound in a container that Mediabunny reads. Of a video, the sound's
 * packets are copied out once, and the picture is never read into memory.
 */

import {
  ADTS,
  AudioSampleSink,
  BlobSource,
  EncodedPacketSink,
  FLAC,
  Input,
  MATROSKA,
  MP4,
  MPEG_TS,
  OGG,
  PCM_AUDIO_CODECS,
  QTFF,
  WAVE,
  WEBM,
} from "mediabunny";

import { MEGABYTE } from "../../../core/limits.js";
import { join, silence } from "../../studio/engine/audio.js";
import { checkSourceSeconds, CHUNK_FRAMES } from "../limits.js";
import { bytesAt, findParts, ownCopy } from "./blobs.js";
import { canDecode, createCodec } from "./codecs.js";
import { copyPackets } from "./muxing.js";
import { packetSound } from "./packets.js";
import { notSound, unsupported } from "./refusals.js";
import { convertToWav } from "./wav.js";

const FORMATS = [MP4, QTFF, WEBM, MATROSKA, OGG, FLAC, WAVE, ADTS, MPEG_TS];
const CODEC_NAMES = { dts: "DTS", truehd: "TrueHD", drms: "copy-protected" };

const inputOf = (file) =>
  new Input({
    formats: FORMATS,
    source: new BlobSource(file, {
      maxCacheSize: MEGABYTE,
      useStreamReader: false,
    }),
  });

const isPcm = (codec) => PCM_AUDIO_CODECS.includes(codec);

/** The main sound track, or else another that can be decoded, as `{track, codec}`. */
async function chooseTrack(input, name) {
  const main = await input.getPrimaryAudioTrack();
  if (!main && (await input.getPrimaryVideoTrack()))
    throw notSound("a video without sound");
  let refused;
  for (const track of [main, ...(await input.getAudioTracks())]) {
    const codec =
      (await track.getCodec()) ?? (await track.getInternalCodecId());
    if (canDecode(codec) || isPcm(codec)) return { track, codec };
    refused ??= CODEC_NAMES[codec] ?? `“${codec}”`;
  }
  throw unsupported(`${name} with ${refused} sound`);
}

function describeBox(view, text) {
  const [kind, size] = [text.slice(4, 8), view.getUint32(0)];
  return size === 1
    ? { kind, header: 16, size: Number(view.getBigUint64(8)) - 16 }
    : { kind, header: 8, size: size - 8 };
}

/** Mediabunny gives ALAC's packets, but not the 24 bytes that set up its decoder. */
async function alacSettings(file) {
  const { moov } = await findParts(file, 0, describeBox);
  const bytes = await bytesAt(file, moov.start, moov.end);
  const at = new TextDecoder("latin1").decode(bytes).indexOf("\0\0\0$alac");
  return bytes.slice(at + 12, at + 36);
}

async function configOf(file, { track, codec }) {
  const { averagePacketRate } = await track.computePacketStats(32);
  return {
    sampleRate: await track.getSampleRate(),
    ...(codec === "alac" && { description: await alacSettings(file) }),
    ...(await track.getDecoderConfig()),
    packetSeconds: 1 / averagePacketRate,
  };
}

/**
 * Walks the packets, since a header's length may be wrong. Where a codec says
 * how long a packet is, that counts: recorders' timestamps jitter.
 */
async function indexPackets(sink, { sampleRate, framesIn }, withBytes) {
  const toFrames = (seconds) => Math.round(seconds * sampleRate);
  const [times, starts] = [[], []];
  let [next, end] = [0, 0];
  const options = { metadataOnly: !withBytes };
  for await (const packet of sink.packets(undefined, undefined, options)) {
    const { timestamp, duration, data } = packet;
    // What lies before zero is the encoder's own silence.
    if (times.length === 0) next = toFrames(Math.min(0, timestamp));
    const start = framesIn
      ? next
      : (starts[0] ?? next) + toFrames(timestamp - (times[0] ?? timestamp));
    const frames = framesIn?.(data) ?? Infinity;
    next = start + frames;
    end = start + Math.min(frames, toFrames(duration) || frames);
    times.push(timestamp);
    starts.push(start);
    checkSourceSeconds(start / sampleRate);
  }
  return { times, starts, frameCount: end < Infinity ? end : starts.at(-1) };
}

async function trackSound(file, chosen, browser) {
  const { track, codec: name } = chosen;
  const codec = createCodec(name, await configOf(file, chosen), browser);
  const sink = new EncodedPacketSink(track);
  const { times, ...index } = await indexPackets(sink, codec, name === "opus");

  async function packetsFrom(first, count) {
    const packets = [];
    let packet = await (first === 0
      ? sink.getFirstPacket()
      : sink.getPacket(times[first]));
    while (packet && packets.length < count) {
      packets.push(packet.data);
      packet = await sink.getNextPacket(packet);
    }
    return packets;
  }
  return packetSound(codec, { ...index, packetsFrom });
}

async function* pcmPieces(track) {
  const sampleRate = await track.getSampleRate();
  let [held, frames] = [[], 0];
  for await (const sample of new AudioSampleSink(track).samples()) {
    const channels = silence(sample.numberOfChannels, sample.numberOfFrames);
    channels.forEach((samples, planeIndex) =>
      sample.copyTo(samples, { planeIndex, format: "f32-planar" }),
    );
    sample.close();
    held.push(channels);
    if ((frames += channels[0].length) < CHUNK_FRAMES) continue;
    yield { sampleRate, channelData: join(held) };
    [held, frames] = [[], 0];
  }
  if (frames > 0) yield { sampleRate, channelData: join(held) };
}

async function* soundPieces({ sampleRate, frameCount, read }) {
  for (let at = 0; at < frameCount; at += CHUNK_FRAMES) {
    const count = Math.min(CHUNK_FRAMES, frameCount - at);
    yield { sampleRate, channelData: await read(at, count) };
  }
}

/** A file of the sound alone, or null if that takes decoding it. */
async function soundFile(picked, input, { track, codec }) {
  const alone = (await input.getTracks()).length === 1;
  // Only in an Ogg file are Vorbis's timestamps exact.
  const timed = codec !== "vorbis" || (await input.getFormat()) === OGG;
  if (alone && timed) return ownCopy(picked);
  const config = await track.getDecoderConfig();
  const packets = new EncodedPacketSink(track).packets();
  return config && copyPackets(codec, config, packets);
}

export async function openContainer(picked, browser, name) {
  const input = inputOf(picked);
  try {
    const chosen = await chooseTrack(input, name);
    if (isPcm(chosen.codec)) return await convertToWav(pcmPieces(chosen.track));
    const file = await soundFile(picked, input, chosen);
    if (!file) {
      const sound = await trackSound(picked, chosen, browser);
      return await convertToWav(soundPieces(sound));
    }
    const alone = await chooseTrack(inputOf(file), name);
    return { file, ...(await trackSound(file, alone, browser)) };
  } finally {
    input.dispose();
  }
}
