/**
 * boards.js
 * Boards and group files for tests, made with core/ and ffmpeg.
 */

import { randomBytes as nodeRandomBytes, randomUUID } from "node:crypto";
import JSZip from "jszip";

import { audioName } from "../../core/audio/audioName.js";
import { createBoard, putSound } from "../../core/board/board.js";
import { SWATCHES } from "../../core/board/colours.js";
import { writeGroupFile } from "../../core/file/groupFile.js";
import { newTopic } from "../../core/identity.js";
import { ffmpeg } from "./ffmpeg.js";

export const randomBytes = (count) => new Uint8Array(nodeRandomBytes(count));

/** An edit that a friend makes now. */
export const byFriend = () => ({ author: "00000000000000f1", now: Date.now() });

const tones = new Map();

/** An MP3 of one tone. Different `index`es differ in pitch and length. */
export function tone(index, seconds = 0.3 + index / 10, options = "") {
  const command = `-f lavfi -i sine=f=${300 + 50 * index}:d=${seconds} ${options} out.mp3`;
  if (!tones.has(command)) tones.set(command, ffmpeg(command));
  return tones.get(command);
}

/** The same MP3 under a tag of `size` random bytes: another file, and a larger one. */
export function padded(mp3, size) {
  const length = [21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f);
  const tag = Buffer.from([0x49, 0x44, 0x33, 3, 0, 0, ...length]);
  const filler = randomBytes(size).fill(0, 0, 10);
  return new Uint8Array(Buffer.concat([tag, filler, mp3]));
}

/** The contents with one more sound. */
export async function withSound({ board, audio }, label, bytes, fields) {
  const name = await audioName(bytes, "mp3");
  const sound = {
    id: randomUUID(),
    label,
    emoji: "🔔",
    colour: SWATCHES[board.sounds.length % SWATCHES.length].hex,
    durationMs: 300,
    audio: name,
    ...fields,
  };
  return {
    board: putSound(board, sound, byFriend()),
    audio: new Map([...audio, [name, bytes]]),
  };
}

/** Contents of a group file with a sound for each label. */
export async function makeContents(
  labels,
  { audioOf = (index) => tone(index % 4), ...fields } = {},
) {
  const board = createBoard({
    name: "Family",
    emoji: "🏠",
    ...newTopic(randomBytes),
    ...fields,
  });
  let contents = { board, audio: new Map() };
  for (const [index, label] of labels.entries()) {
    contents = await withSound(contents, label, audioOf(index));
  }
  return contents;
}

export const makeFile = async (labels, fields) =>
  writeGroupFile(await makeContents(labels, fields));

export const numbered = (count, word = "Sound") =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export async function manifestOf(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  return JSON.parse(await zip.file("manifest.json").async("string"));
}

/** A zip of `{name: content}`, as another program might write it. */
export function zipOf(files) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
