/**
 * groupFile.js
 * Reading and writing `.bingbong` files. Their contents are `{board, audio}`:
 * a board (board.js) with its `topicId`, `keyB64`, `relay` and `members`, and
 * a Map from each sound's `audio` name to its bytes.
 */

import { audioName } from "../audio/audioName.js";
import { probeAudio } from "../audio/audioProbe.js";
import { PACK_IDENTITY } from "../board/board.js";
import { UserError } from "../errors.js";
import {
  MAX_ARCHIVE_ENTRIES,
  MAX_GROUP_FILE_BYTES,
  MAX_MANIFEST_BYTES,
  MAX_SHARED_FILE_BYTES,
  MAX_SOUND_BYTES,
  MAX_SOUND_MS,
  MEGABYTE,
  MAX_DECODED_SOUND_MS,
} from "../limits.js";
import { fileStem } from "../text.js";
import {
  buildArchive,
  countEntries,
  entryKey,
  inflate,
  openArchive,
  TOO_LARGE,
} from "./archive.js";
import { invalidFile } from "./invalidFile.js";
import { readManifest, writeManifest } from "./manifest.js";

const MANIFEST = "manifest.json";
// Two zip headers, each with a 68-character name.
const ENTRY_OVERHEAD_BYTES = 256;

export const isPack = (board) => board.topicId === PACK_IDENTITY.topicId;

export function groupFileName({ name, part }) {
  const suffix = part ? ` (part ${part.number} of ${part.of})` : "";
  return `${fileStem(name)}${suffix}.bingbong`;
}

const tooLarge = (what, limit) =>
  new UserError(`${what} is over the limit of ${limit}.`);

const fileTooLarge = () =>
  tooLarge("This file", `${MAX_GROUP_FILE_BYTES / MEGABYTE} MB`);

/** Zipping a folder puts the manifest one level down, so the shallowest counts. */
const manifestPath = (entries) =>
  [...entries.keys()]
    .filter((key) => key === MANIFEST || key.endsWith(`/${MANIFEST}`))
    .sort((a, b) => a.length - b.length)[0];

async function openEntries(bytes) {
  if (bytes.length > MAX_GROUP_FILE_BYTES) throw fileTooLarge();
  if (countEntries(bytes) > MAX_ARCHIVE_ENTRIES) {
    throw invalidFile(`It holds more than ${MAX_ARCHIVE_ENTRIES} files.`);
  }
  return openArchive(bytes).catch(() => {
    throw invalidFile("It is another kind of file, or was cut short.");
  });
}

/** Mail programs and people zip a group file once more. This takes off one such layer. */
async function unwrap(entries) {
  const inner = [...entries].filter(([key]) => /\.(bingbong|zip)$/.test(key));
  if (manifestPath(entries) || inner.length === 0) return entries;
  if (inner.length > 1) {
    throw invalidFile("It is a zip of several files. Unzip it, and open each.");
  }
  const bytes = await inflate(inner[0][1], MAX_GROUP_FILE_BYTES);
  if (bytes === TOO_LARGE) throw fileTooLarge();
  if (!bytes) throw invalidFile("The file inside this zip is damaged.");
  return openEntries(bytes);
}

async function findManifest(entries) {
  const path = manifestPath(entries);
  if (!path) throw invalidFile(`It has no ${MANIFEST}.`);
  const bytes = await inflate(entries.get(path), MAX_MANIFEST_BYTES);
  if (bytes === TOO_LARGE) {
    const limit = `${MAX_MANIFEST_BYTES / MEGABYTE} MB`;
    throw tooLarge("This group's list of sounds", limit);
  }
  return { bytes, folder: path.slice(0, -MANIFEST.length) };
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    throw invalidFile(`Its ${MANIFEST} is damaged, or is not UTF-8 JSON.`);
  }
}

export const parseManifest = (bytes) => readManifest(parseJson(bytes));

/**
 * Gives `read(bytes, label)`, which checks one sound's audio, puts it in `audio`
 * and gives `{audio, durationMs}`. All that it reads shares one budget.
 */
export function createAudioReader(audio, hashAudio) {
  let size = 0;
  return async (bytes, label) => {
    const what = `The sound "${label}"`;
    if (bytes === TOO_LARGE) {
      throw tooLarge(what, `${MAX_SOUND_BYTES / MEGABYTE} MB`);
    }
    size += bytes?.length ?? MAX_SOUND_BYTES;
    if (size > MAX_GROUP_FILE_BYTES) throw fileTooLarge();
    const probe = bytes && probeAudio(bytes);
    if (!probe) return { audio: null };
    if (probe.durationMs > MAX_DECODED_SOUND_MS) {
      throw tooLarge(what, `${MAX_SOUND_MS / 1000} s`);
    }
    const name = await audioName(bytes, probe.format, hashAudio);
    audio.set(name, bytes);
    const durationMs = Math.min(MAX_SOUND_MS, Math.round(probe.durationMs));
    return { audio: name, durationMs };
  };
}

/** Rejects with a UserError. Damaged or missing audio only marks its sound. */
export async function readGroupFile(bytes, { hashAudio } = {}) {
  const entries = await unwrap(await openEntries(bytes));
  const { bytes: manifest, folder } = await findManifest(entries);
  const board = parseManifest(manifest);
  const audio = new Map();
  const read = createAudioReader(audio, hashAudio);
  const found = new Map([[undefined, { audio: null }]]);
  const sounds = [];
  for (const { file, ...sound } of board.sounds) {
    const entry = entries.get(folder + entryKey(file));
    if (!found.has(entry)) {
      const content = await inflate(entry, MAX_SOUND_BYTES);
      found.set(entry, await read(content, sound.label));
    }
    sounds.push({ ...sound, ...found.get(entry) });
  }
  return { board: { ...board, sounds }, audio };
}

export const manifestBytes = (board) =>
  new TextEncoder().encode(JSON.stringify(writeManifest(board)));

/** The file's bytes. A sound with nothing in `audio` is written as damaged. */
export async function writeGroupFile({ board, audio }) {
  const manifest = manifestBytes(board);
  const names = new Set(board.sounds.map((sound) => sound.audio));
  const files = [...audio].filter(([name]) => names.has(name));
  return buildArchive([[MANIFEST, manifest], ...files]);
}

/**
 * Contents that each fit the sharing limit: the same one if it does. Each part
 * is a whole group file with some of the sounds, so they merge in any order.
 */
export function splitForSharing({ board, audio }) {
  const room =
    MAX_SHARED_FILE_BYTES - manifestBytes(board).length - ENTRY_OVERHEAD_BYTES;
  const parts = [{ sounds: [], size: 0 }];
  for (const sound of board.sounds) {
    const size = (audio.get(sound.audio)?.length ?? 0) + ENTRY_OVERHEAD_BYTES;
    if (parts[0].size + size > room) parts.unshift({ sounds: [], size: 0 });
    parts[0].sounds.push(sound);
    parts[0].size += size;
  }
  if (parts.length === 1) return [{ board, audio }];
  return parts.reverse().map(({ sounds }, index) => ({
    board: { ...board, sounds, part: { number: index + 1, of: parts.length } },
    audio,
  }));
}
