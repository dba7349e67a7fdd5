/**
 * backupFile.js
 * The frame of a backup: a line that names the format, then parts, each with
 * its length and CRC-32. Unlike a zip it is written and read a part at a time,
 * so a backup never has to fit in memory. See docs/file-format.md.
 */

import CRC32 from "crc-32";

import { UserError } from "../errors.js";
import {
  BACKUP_FORMAT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_JSON_BYTES,
  MAX_SOUND_BYTES,
} from "../limits.js";

const MARK = "Group Soundboard backup ";
const MARK_BYTES = 32;
const HEAD_BYTES = 8;

const encode = (text) => new TextEncoder().encode(text);
const decode = (bytes) => new TextDecoder().decode(bytes);

export const damagedBackup = () =>
  new UserError(
    "This backup is damaged.",
    "Part of it is missing or changed, so nothing was restored.",
  );

/**
 * Gives `write(bytes)` the whole file, in order. Each of `groups` lists its
 * `audio` names, and `readAudio(group, name)` gives the bytes, or null if lost.
 */
export async function writeBackup({ about, groups, readAudio }, write) {
  let size = MARK_BYTES;
  async function writePart(bytes) {
    size += HEAD_BYTES + bytes.length;
    if (size > MAX_BACKUP_BYTES) {
      throw new UserError(
        "This is too much for one backup, which holds 2 GB.",
        "Empty Recently deleted, or save some groups as group files and delete them.",
      );
    }
    const head = new DataView(new ArrayBuffer(HEAD_BYTES));
    head.setUint32(0, bytes.length);
    head.setInt32(4, CRC32.buf(bytes));
    await write(new Uint8Array(head.buffer));
    await write(bytes);
  }
  const writeJson = (value) => writePart(encode(JSON.stringify(value)));

  await write(encode(`${MARK}${BACKUP_FORMAT}`.padEnd(MARK_BYTES - 1) + "\n"));
  await writeJson({ ...about, groupCount: groups.length });
  for (const group of groups) {
    await writeJson(group);
    for (const name of group.audio) {
      await writePart((await readAudio(group, name)) ?? new Uint8Array(0));
    }
  }
  await writeJson("end");
}

/** `slice(offset, length)` gives bytes of the file, and fewer at its end. */
export const isBackup = async (slice) =>
  decode(await slice(0, MARK.length)) === MARK;

async function checkFormat(slice) {
  const format = Number(decode(await slice(0, MARK_BYTES)).slice(MARK.length));
  if (format > BACKUP_FORMAT) {
    throw new UserError(
      "This backup needs a newer version of the app.",
      "Update the app, then open the file again.",
    );
  }
  if (format !== BACKUP_FORMAT) throw damagedBackup();
}

/**
 * Reads all but the audio. Gives `{about, groups}`, where a group's `audio` has
 * become `[name, read]` pairs: `read()` gives the bytes, and rejects if damaged.
 */
export async function readBackup(slice) {
  await checkFormat(slice);
  let offset = MARK_BYTES;

  async function nextPart(maxBytes) {
    const bytes = await slice(offset, HEAD_BYTES);
    if (bytes.length < HEAD_BYTES) throw damagedBackup();
    const head = new DataView(bytes.buffer, bytes.byteOffset);
    const [start, length] = [offset + HEAD_BYTES, head.getUint32(0)];
    if (length > maxBytes) throw damagedBackup();
    offset = start + length;
    async function read() {
      const part = await slice(start, length);
      if (CRC32.buf(part) !== head.getInt32(4)) throw damagedBackup();
      return part;
    }
    return { length, read };
  }

  async function nextJson() {
    const bytes = await (await nextPart(MAX_BACKUP_JSON_BYTES)).read();
    try {
      return JSON.parse(decode(bytes));
    } catch {
      throw damagedBackup();
    }
  }

  const about = await nextJson();
  const groups = [];
  while (groups.length < about?.groupCount) {
    const group = await nextJson();
    if (!Array.isArray(group?.audio)) throw damagedBackup();
    const audio = [];
    for (const name of group.audio) {
      const { length, read } = await nextPart(MAX_SOUND_BYTES);
      if (length > 0) audio.push([name, read]);
    }
    groups.push({ ...group, audio });
  }
  if ((await nextJson()) !== "end") throw damagedBackup();
  return { about, groups };
}
