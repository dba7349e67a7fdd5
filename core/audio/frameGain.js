/**
 * frameGain.js
 * Changes the volume of MP3 and AAC with no encoder and no loss: each frame
 * has an 8-bit field that scales all of its samples.
 */

import { clamp } from "../clamp.js";
import { toDecibels } from "./levels.js";
import { levelling, MAX_TRUE_PEAK } from "./loudness.js";
import { describeFrame } from "./mp3Frames.js";
import { indexMp3 } from "./mp3Index.js";

// About 1.5 dB, in both formats.
const STEP_DB = toDecibels(2 ** 0.25);
// What needs more than this is a quiet room, and would come out as a roar.
const MAX_RAISE_DB = 40;
const [AAC_MONO, AAC_FILL] = [0, 6];

/** The steps that bring decoded audio nearest to the common loudness, without clipping. */
export function levellingSteps(audio) {
  const { gainDb, truePeak } = levelling(audio);
  const headroom = MAX_TRUE_PEAK - (truePeak - gainDb);
  return Math.min(
    Math.round(Math.min(gainDb, MAX_RAISE_DB) / STEP_DB),
    Math.floor(headroom / STEP_DB),
  );
}

/** Up to 16 bits, from bit `at`. */
function readBits(bytes, at, count) {
  const i = at >> 3;
  const window = (bytes[i] << 16) | (bytes[i + 1] << 8) | bytes[i + 2];
  return (window >> (24 - (at & 7) - count)) & ((1 << count) - 1);
}

function addToField(bytes, at, steps) {
  const old = readBits(bytes, at, 8);
  const flips = (old ^ clamp(old + steps, 0, 255)) << (8 - (at & 7));
  bytes[at >> 3] ^= flips >> 8;
  bytes[(at >> 3) + 1] ^= flips;
}

/** The CRC-16 of a frame's last two header bytes and its side information. */
function renewChecksum(bytes, at, dataAt) {
  let sum = 0xffff;
  for (let i = at + 2; i < dataAt; i += i === at + 3 ? 3 : 1) {
    sum ^= bytes[i] << 8;
    for (let bit = 0; bit < 8; bit++) {
      sum = ((sum << 1) ^ (sum & 0x8000 ? 0x8005 : 0)) & 0xffff;
    }
  }
  bytes.set([sum >> 8, sum], at + 4);
}

/** A copy of an MP3 that is `steps` louder. */
export function amplifyMp3(original, steps) {
  const bytes = new Uint8Array(original);
  for (const at of indexMp3(bytes).offsets) {
    const { channels, samplesPerFrame, sideSize, dataAt } = describeFrame(
      bytes,
      at,
    );
    // The side information ends with one record for each granule and channel.
    const [records, bits] =
      samplesPerFrame === 1152 ? [2 * channels, 59] : [channels, 63];
    for (let left = records; left > 0; left--) {
      const record = 8 * dataAt - left * bits;
      const holdsSound = readBits(bytes, record, 12) > 0;
      if (holdsSound) addToField(bytes, record + 21, steps);
    }
    if (dataAt - sideSize > at + 4) renewChecksum(bytes, at, dataAt);
  }
  return bytes;
}

/**
 * A copy of an AAC packet that is `steps` louder, if it is mono, as recordings
 * are. A second channel's field lies behind all of the first one's sound.
 */
export function amplifyAac(original, steps) {
  const packet = new Uint8Array(original);
  let at = 0;
  // An encoder may put its name or padding first.
  while (readBits(packet, at, 3) === AAC_FILL) {
    const count = readBits(packet, at + 3, 4);
    at += 7 + 8 * (count < 15 ? count : 15 + readBits(packet, at + 7, 8));
  }
  if (readBits(packet, at, 3) === AAC_MONO) addToField(packet, at + 7, steps);
  return packet;
}
