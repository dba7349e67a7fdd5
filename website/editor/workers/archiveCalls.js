/**
 * archiveCalls.js
 * Group files and project files, inside the files worker. `files` is a Map
 * from a stored ID to its Blob.
 */

import { PACK_IDENTITY } from "../../../core/board/board.js";
import { copyBoard } from "../../../core/board/copies.js";
import { BY_NOBODY } from "../../../core/board/stamps.js";
import {
  groupFileName,
  readGroupFile,
  splitForSharing,
  writeGroupFile,
} from "../../../core/file/groupFile.js";
import {
  holdsProject,
  MAX_PROJECT_BYTES,
  PROJECT_EXTENSION,
  readProjectFile,
  writeProjectFile,
} from "../../studio/model/projectFile.js";
import { checkSize } from "../limits.js";

// Browsers add ".zip" to the name of a download whose type is a zip's.
const toBlob = (bytes) =>
  new Blob([bytes], { type: "application/octet-stream" });
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const toBlobs = (map) =>
  new Map([...map].map(([id, bytes]) => [id, toBlob(bytes)]));

/** Gives `{board, files}`, and for a project file also `project` and `fromGroup`. */
export async function read(file) {
  checkSize(file, MAX_PROJECT_BYTES);
  if (file.name?.endsWith(PROJECT_EXTENSION) || (await holdsProject(file)))
    return readProjectFile(file);
  const { board, audio } = await readGroupFile(await bytesOf(file));
  return { board, files: toBlobs(audio) };
}

export const writeProject = (contents, files) =>
  writeProjectFile(contents, (id) => files.get(id));

/**
 * Gives `[{name, file}]`: a pack, or the group's file. Unless that is wanted
 * `whole`, it comes in parts that the app can share.
 */
export async function writeBoard(shown, files, { asPack, whole }) {
  const board = asPack ? copyBoard(shown, PACK_IDENTITY, BY_NOBODY) : shown;
  const audio = new Map();
  for (const [id, blob] of files) audio.set(id, await bytesOf(blob));
  const contents = { board, audio };
  const parts = [];
  for (const part of whole || asPack ? [contents] : splitForSharing(contents)) {
    const file = toBlob(await writeGroupFile(part));
    parts.push({ name: groupFileName(part.board), file });
  }
  return parts;
}
