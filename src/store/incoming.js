/**
 * incoming.js
 * Reads a file or join link from anywhere into `incoming`, for the Import
 * screen: `{id, reading}`, then `{id, contents, isLink, from, movedGroupId}`,
 * `{id, backup}`, `{id, mp3}` or `{id, error}`.
 */

import { frameSize } from "../../core/audio/mp3Frames";
import { spells } from "../../core/audio/mp3Tags";
import { createBoard } from "../../core/board/board";
import { isBackup } from "../../core/file/backupFile";
import { readGroupFile } from "../../core/file/groupFile";
import { compareChannels } from "../../core/group/channel";
import { MAX_GROUP_FILE_BYTES } from "../../core/limits";
import { readJoinLink } from "../../core/wire/joinLink";
import { MAX_MP3_BYTES } from "../device/audio/clips";
import { hashAudio } from "../device/files/audioFiles";
import { fileAt, onFileDropped, pickFiles } from "../device/files/files";
import { forgetLink, watchLinks } from "../device/system/links";
import { openBackup } from "../storage/backup";
import { groupWithIdentity } from "../storage/repository";
import { useAppStore } from "./appStore";

const LIMIT = { maxBytes: MAX_GROUP_FILE_BYTES };
let lastId = 0;

async function receive(read) {
  const id = ++lastId;
  useAppStore.setState({ incoming: { id, reading: true } });
  const outcome = await read().catch((error) => ({ error }));
  if (useAppStore.getState().incoming?.id !== id) return;
  useAppStore.setState({ incoming: { id, ...outcome } });
}

/**
 * A file or link from before one of our groups moved is read as if of its present
 * channel, so that it merges. One from after it moved gives `movedGroupId`.
 */
function place(contents) {
  const group = groupWithIdentity(contents.board);
  const standing = group && compareChannels(group, contents.board);
  if (standing === "moved") return { contents, movedGroupId: group.id };
  if (standing !== "earlier") return { contents };
  const { topicId, keyB64 } = group;
  const board = { ...contents.board, topicId, keyB64 };
  return { contents: { ...contents, board } };
}

const startsAsMp3 = (head) => spells(head, 0, "ID3") || frameSize(head, 0) > 0;

/** Content decides whether it is a backup, an MP3 or a group file. */
const receiveFile = ({ name = "Shared sound", read, slice, release }) =>
  receive(async () => {
    if (slice && (await isBackup(slice))) {
      return { backup: await openBackup(slice), release };
    }
    if (slice && startsAsMp3(await slice(0, 4))) {
      // Now, while the other app's leave to read it lasts.
      const bytes = await read({ maxBytes: MAX_MP3_BYTES });
      return { mp3: { name, read: async () => bytes } };
    }
    return place(await readGroupFile(await read(LIMIT), { hashAudio }));
  });

export const openJoinLink = (text) =>
  receive(async () => {
    const { from, ...invitation } = readJoinLink(text);
    const board = createBoard({ ...invitation, revision: 0 });
    const contents = { board: { ...board, members: [] }, audio: new Map() };
    return { ...place(contents), isLink: true, from };
  });

export async function pickGroupFile() {
  const [file] = await pickFiles({ kind: "any" });
  if (file) await receiveFile(file);
}

export function discardIncoming() {
  forgetLink();
  useAppStore.getState().incoming?.release?.();
  useAppStore.setState({ incoming: null });
}

/** Listens for links, intents and drops. Gives the way to stop. */
export function watchIncoming() {
  const stops = [
    watchLinks({
      onJoinLink: openJoinLink,
      onFile: (uri) => receiveFile(fileAt(uri)),
    }),
    onFileDropped(receiveFile),
  ];
  return () => stops.forEach((stop) => stop());
}
