/**
 * mp3Samples.js
 * MP3s as people really have them: tagged, with cover art, and other people's.
 */

import { ffmpeg, risingTone } from "./ffmpeg.js";
import { needsSharedCases, readShared } from "./sharedCases.js";

export const SECRET = "Grandma's kitchen";

export const join = (...parts) =>
  new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));

export const contains = (bytes, text) => Buffer.from(bytes).includes(text);

/** Sound and nothing else: no tag and no length header. */
export const bareTone = (seconds, options = "") =>
  risingTone(seconds, `${options} -id3v2_version 0 -write_xing 0`);

export function id3v2(body, { footer = false } = {}) {
  const size = [21, 14, 7, 0].map((shift) => (body.length >> shift) & 0x7f);
  const fields = [4, 0, footer ? 0x10 : 0, ...size];
  return join("ID3", fields, body, footer ? join("3DI", fields) : []);
}

export const id3v1 = () => join(`TAG${SECRET}`.padEnd(128, "\0"));

export function apeTag(body, { header = true } = {}) {
  const edge = (flags) => {
    const bytes = Buffer.from("APETAGEX".padEnd(32, "\0"));
    bytes.writeUInt32LE(2000, 8);
    bytes.writeUInt32LE(body.length + 32, 12);
    bytes[23] = flags;
    return bytes;
  };
  return header ? join(edge(0xa0), body, edge(0x80)) : join(body, edge(0));
}

/** A `risingTone` with a title and a JPEG of over a megabyte. */
export function toneWithCover(seconds) {
  const noise = "color=gray:s=1400x1400,noise=alls=100";
  const cover = ffmpeg(`-f lavfi -i ${noise} -frames:v 1 -q:v 1 cover.jpg`);
  return ffmpeg(
    "-i in.mp3 -i cover.jpg -map 0 -map 1 -c copy -metadata title=Grandma -write_id3v1 1 out.mp3",
    { "in.mp3": risingTone(seconds, "-ac 2"), "cover.jpg": cover },
  );
}

/** Variable bitrate with no length header, starting with silence: the first frame misleads. */
export const misleadingVbr = (seconds) =>
  ffmpeg(
    `-f lavfi -i aevalsrc=gt(t\\,2)*(random(0)-0.5):d=${seconds} -q:a 2 -write_xing 0 out.mp3`,
  );

const REFUSALS = {
  "free-format.mp3": /free-format/,
  "mode-switching.mp3": /switches between mono and stereo/,
};

/** `[{name, bytes, durationMs, refusal}]`, or none where the samples are absent. */
export function sharedMp3s() {
  if (needsSharedCases.skip) return [];
  const table = Buffer.from(readShared("mp3/index.tsv")).toString();
  const [columns, ...rows] = table
    .trim()
    .split("\n")
    .map((row) => row.split("\t"));
  return rows.map((row) => ({
    name: row[0],
    bytes: readShared(`mp3/${row[0]}`),
    durationMs: Number(row[columns.indexOf("decoded_ms_ffmpeg")]),
    refusal: REFUSALS[row[0]],
  }));
}
