/**
 * mp3Tags.js
 * Recognises what an MP3 file holds besides sound, so that it can be skipped.
 */

/** Whether the bytes at `at` spell the ASCII `text`. */
export function spells(bytes, at, text) {
  for (let i = 0; i < text.length; i++) {
    if (bytes[at + i] !== text.charCodeAt(i)) return false;
  }
  return true;
}

const APE_HEADER_SIZE = 32;
const ID3V1_SIZE = 128;

function id3v2Size(bytes, at) {
  const digits = bytes.subarray(at + 6, at + 10);
  if (digits.length < 4 || digits.some((digit) => digit > 0x7f)) return 0;
  const footer = bytes[at + 5] & 0x10 ? 10 : 0;
  return 10 + digits.reduce((size, digit) => size * 128 + digit) + footer;
}

function apeSize(bytes, at) {
  // A footer looks like a header, but its size counts what came before it.
  const isHeader = bytes[at + 23] & 0x20;
  if (!isHeader) return APE_HEADER_SIZE;
  const digits = bytes.subarray(at + 12, at + 16);
  return APE_HEADER_SIZE + digits.reduceRight((size, d) => size * 256 + d);
}

/** The size of the ID3 or APE tag that starts at `at`, or 0 if none does. */
export function tagSize(bytes, at) {
  if (spells(bytes, at, "ID3")) return id3v2Size(bytes, at);
  if (spells(bytes, at, "APETAGEX")) return apeSize(bytes, at);
  if (spells(bytes, at, "TAG")) return ID3V1_SIZE;
  return 0;
}

/** Leaves out a final ID3v1 tag, which can just fill a frame that was cut short. */
export const withoutLastTag = (bytes) =>
  spells(bytes, bytes.length - ID3V1_SIZE, "TAG")
    ? bytes.subarray(0, -ID3V1_SIZE)
    : bytes;

/** The name of the format, if the file starts like one that is not MP3. */
export function otherFormat(bytes) {
  if (spells(bytes, 0, "RIFF")) {
    const holdsMp3 =
      spells(bytes, 8, "RMP3") ||
      (spells(bytes, 8, "WAVEfmt ") && bytes[20] === 0x55);
    if (holdsMp3) return null;
    return spells(bytes, 8, "WAVE") ? "a WAV file" : "a video or picture";
  }
  if (spells(bytes, 4, "ftyp")) return "an M4A or MP4 file";
  if (spells(bytes, 0, "OggS")) return "an Ogg file";
  if (spells(bytes, 0, "fLaC")) return "a FLAC file";
  if (spells(bytes, 0, "FORM")) return "an AIFF file";
  if (spells(bytes, 0, "\x1a\x45\xdf\xa3")) return "a WebM file";
  if (spells(bytes, 0, "PK\x03\x04")) return "a zip or group file";
  return null;
}
