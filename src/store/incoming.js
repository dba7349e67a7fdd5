/**
 * incoming.js
 * Reads a file or join link from anywhere into `incoming`, for the Import
 * screen: `{id, reading}`, then `{id, contents, isLink}` or `{id, error}`.
 */

import { createBoard } from "../../core/board/board";
import { readGroupFile } from "../../core/file/groupFile";
import { MAX_GROUP_FILE_BYTES } from "../../core/limits";
import { readJoinLink } from "../../core/wire/joinLink";
import { hashAudio } from "../device/files/audioFiles";
import { onFileDropped, pickFile, readFile } from "../device/files/files";
import { watchLinks } from "../device/system/links";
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

const receiveFile = (readBytes) =>
  receive(async () => ({
    contents: await readGroupFile(await readBytes(), { hashAudio }),
  }));

export const openJoinLink = (text) =>
  receive(async () => {
    const board = createBoard({ ...readJoinLink(text), revision: 0 });
    return {
      contents: { board: { ...board, members: [] }, audio: new Map() },
      isLink: true,
    };
  });

export async function pickGroupFile() {
  const picking = pickFile({ ...LIMIT, kind: "any" });
  const cancelled = await picking.then(
    (file) => !file,
    () => false,
  );
  if (!cancelled) await receiveFile(async () => (await picking).bytes);
}

export function discardIncoming() {
  useAppStore.setState({ incoming: null });
}

/** Listens for links, intents and drops. Gives the way to stop. */
export function watchIncoming() {
  const stops = [
    watchLinks({
      onJoinLink: openJoinLink,
      onFile: (uri) => receiveFile(() => readFile(uri, LIMIT)),
    }),
    onFileDropped((file) => receiveFile(() => file.read(LIMIT))),
  ];
  return () => stops.forEach((stop) => stop());
}
