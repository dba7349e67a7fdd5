/**
 * files.js
 * Files that come from, or go to, other apps on the phone.
 */

import { copyFile, read } from "@dr.pogodin/react-native-fs";
import { base64 } from "@scure/base";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { MEGABYTE } from "../../../core/limits";
import { refuseOver, unreadable } from "./fileErrors";
import {
  discard,
  explainWriteFailure,
  pathOf,
  scratchFile,
  uniqueName,
  writeScratchFile,
} from "./scratchFiles";

// Content decides what a file is. Android types what it does not know, such as
// a download, as octet-stream, and greys out whatever the filter leaves out.
const TYPES = { mp3: ["audio/*", "application/octet-stream"], any: ["*/*"] };
// Android's Java heap, through which each read passes, is smaller than a long MP3.
const CHUNK_BYTES = 8 * MEGABYTE;

/** Gives `[{name, ...fileAt(uri)}]`, which is empty if the picker is closed. */
export async function pickFiles({ kind, multiple = false }) {
  const { assets } = await getDocumentAsync({
    type: TYPES[kind],
    multiple,
    // Android would copy even a huge file first, on the main thread.
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ name, uri }) => ({
    name,
    ...fileAt(uri),
  }));
}

/** Android may give less than was asked for, and fails at the end of the file. */
async function readSlice(uri, offset, length) {
  const bytes = new Uint8Array(length);
  let filled = 0;
  while (filled < length) {
    const text = await read(
      pathOf(uri),
      length - filled,
      offset + filled,
      "base64",
    ).catch(() => "");
    if (!text) break;
    const part = base64.decode(text);
    bytes.set(part, filled);
    filled += part.length;
  }
  return bytes.subarray(0, filled);
}

/** A file to `read` whole, or to `slice(offset, length)` and then `release`. */
export const fileAt = (uri) => ({
  read: (limit) => readFile(uri, limit),
  slice: (offset, length) => readSlice(uri, offset, length),
  release: () => clearFromInbox(uri),
});

async function readInChunks(file) {
  const bytes = new Uint8Array(file.size);
  const handle = file.open();
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      bytes.set(handle.readBytes(CHUNK_BYTES), at);
      if (at > 0) await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
  }
  return bytes;
}

/** iOS copies a file that another app opens here into Inbox, which is backed up. */
function clearFromInbox(uri) {
  const inbox = `${pathOf(Paths.document.uri)}Inbox/`;
  if (pathOf(uri).includes(inbox)) discard(new File(uri));
}

/** Reads a `file://` or `content://` URI. */
export async function readFile(uri, { maxBytes }) {
  let copy;
  try {
    // Messengers' URIs tell no size, so ask for the byte past the limit.
    // Where there is none, Android fails and iOS gives nothing.
    const extra = await read(pathOf(uri), 1, maxBytes, "base64").catch(
      () => "",
    );
    if (extra) refuseOver(maxBytes, maxBytes + 1);
    // expo-file-system opens only the app's own files.
    copy = scratchFile(uniqueName(""));
    await copyFile(pathOf(uri), pathOf(copy.uri)).catch((error) => {
      throw explainWriteFailure(error, 0);
    });
    refuseOver(maxBytes, copy.size);
    const bytes = await readInChunks(copy);
    clearFromInbox(uri);
    return bytes;
  } catch (error) {
    throw unreadable(error);
  } finally {
    if (copy) discard(copy);
  }
}

/** The file outlives the share sheet, as the other app reads it later. */
const openShareSheet = (file) =>
  shareAsync(file.uri, {
    mimeType: "application/octet-stream",
    dialogTitle: file.name,
  });

export async function shareFile(name, bytes) {
  await openShareSheet(writeScratchFile(name, bytes));
}

/** Makes a file from what `produce(write)` writes, and gives the way to share it. */
export async function prepareToShare(name, produce) {
  const file = scratchFile(name);
  try {
    file.create();
    const handle = file.open();
    await produce((bytes) => handle.writeBytes(bytes)).finally(() =>
      handle.close(),
    );
  } catch (error) {
    const explained = explainWriteFailure(error, 0);
    discard(file);
    throw explained;
  }
  return () => openShareSheet(file);
}

/** Nothing is dropped on a phone. */
export const onFileDropped = () => () => {};
