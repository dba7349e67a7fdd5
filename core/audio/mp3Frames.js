/**
 * mp3Frames.js
 * The layout of one MPEG Layer III frame: a 4-byte header, an optional
 * checksum, side information, then the coded sound.
 */

const MPEG1 = 3;
const SAMPLE_RATES = {
  0: [11025, 12000, 8000],
  2: [22050, 24000, 16000],
  [MPEG1]: [44100, 48000, 32000],
};
const MPEG1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];

/** Every decoder's output lags its input by this many samples. */
export const DECODER_DELAY = 529;

// Frame sizes by the header's second and third bytes; 0 where they are no
// Layer III header. A table keeps an hour of frames quick without a JIT.
let sizes;

function tabulateSizes() {
  const table = new Uint16Array(0x10000);
  for (const [version, rates] of Object.entries(SAMPLE_RATES)) {
    const [factor, kbps] =
      Number(version) === MPEG1 ? [144000, MPEG1_KBPS] : [72000, MPEG2_KBPS];
    for (let third = 0x10; third < 0xf0; third++) {
      const rate = rates[(third >> 2) & 3];
      if (!rate) continue;
      const padding = (third >> 1) & 1;
      const size = Math.floor((factor * kbps[third >> 4]) / rate) + padding;
      const second = 0xe2 | (version << 3);
      table[(second << 8) | third] = size;
      table[((second | 1) << 8) | third] = size;
    }
  }
  return table;
}

/** The size of the frame whose header is at `at`, or 0 if there is none. */
export function frameSize(bytes, at) {
  if (bytes[at] !== 0xff) return 0;
  sizes ??= tabulateSizes();
  return sizes[(bytes[at + 1] << 8) | bytes[at + 2]];
}

/** Equal for frames with the same sample rate and number of channels. */
export function frameKind(bytes, at) {
  const mono = bytes[at + 3] >= 0xc0 ? 1 : 0;
  return ((bytes[at + 1] & 0x18) << 2) | (bytes[at + 2] & 0x0c) | mono;
}

/** `dataAt` is where the coded sound starts; `borrowed` bytes of it lie in earlier frames. */
export function describeFrame(bytes, at) {
  const version = (bytes[at + 1] >> 3) & 3;
  const isMpeg1 = version === MPEG1;
  const channels = bytes[at + 3] >= 0xc0 ? 1 : 2;
  const sideAt = at + (bytes[at + 1] & 1 ? 4 : 6);
  const sideSize = (isMpeg1 ? [17, 32] : [9, 17])[channels - 1];
  return {
    sampleRate: SAMPLE_RATES[version][(bytes[at + 2] >> 2) & 3],
    channels,
    samplesPerFrame: isMpeg1 ? 1152 : 576,
    sideSize,
    dataAt: sideAt + sideSize,
    borrowed: isMpeg1
      ? (bytes[sideAt] << 1) | (bytes[sideAt + 1] >> 7)
      : bytes[sideAt],
  };
}

/** A silent frame of the same kind as the one at `at`, with at least `room` spare bytes. */
export function silentFrame(bytes, at, room) {
  const header = Uint8Array.from(bytes.subarray(at, at + 4));
  const needed = 4 + describeFrame(bytes, at).sideSize + room;
  header[1] |= 1; // No checksum.
  header[2] &= 0x0c;
  do header[2] += 0x10;
  while (frameSize(header, 0) < needed);
  const frame = new Uint8Array(frameSize(header, 0));
  frame.set(header);
  return frame;
}
