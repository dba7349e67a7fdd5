/**
 * archiveCalls.js
 * Group files and project files, inside the files worker. `files` is a Map
 * from a stored ID to its Blob.
 */

import { openArchive } from "../../../core/file/archive.js";
import {
  groupFileName,
  isPack,
  readGroupFile,
  splitForSharing,
  writeGroupFile,
} from "../../../core/file/groupFile.js";
import {
  MAX_PROJECT_BYTES,
  PROJECT_EXTENSION,
  readProjectFile,
  writeProjectFile,
} from "../../studio/model/projectFile.js";
import { checkSize } from "../limits.js";
import { boardToPanel, panelToGroup, panelToPack } from "./boardRevision.js";

// Browsers add ".zip" to the name of a download whose type is a zip's.
const toBlob = (bytes) =>
  new Blob([bytes], { type: "application/octet-stream" });
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const toBlobs = (map) =>
  new Map([...map].map(([id, bytes]) => [id, toBlob(bytes)]));

async function holdsProject(bytes) {
  const entries = await openArchive(bytes).catch(() => new Map());
  return [...entries.keys()].some((key) => `/${key}`.endsWith("/project.json"));
}

/** Gives `{project, files}` or `{board, group, files}`, as the content decides. */
export async function read(file) {
  checkSize(file, MAX_PROJECT_BYTES);
  const bytes = await bytesOf(file);
  if (file.name?.endsWith(PROJECT_EXTENSION) || (await holdsProject(bytes))) {
    const { project, files } = await readProjectFile(bytes);
    return { project, files: toBlobs(files) };
  }
  const { board, audio } = await readGroupFile(bytes);
  const { panel, group } = boardToPanel(board);
  return {
    board: panel,
    group: isPack(board) ? null : group,
    files: toBlobs(audio),
  };
}

export async function writeProject(project, files) {
  return toBlob(
    await writeProjectFile(project, (id) => bytesOf(files.get(id))),
  );
}

/**
 * Gives `{parts: [{name, file}], group}`: a pack, or the next revision of
 * `group`. Unless it is wanted `whole`, it comes in parts that the app can share.
 */
export async function writeBoard(panel, group, files, { whole }) {
  const revised = group && panelToGroup(panel, group, Date.now());
  const board = revised?.board ?? panelToPack(panel);
  const audio = new Map();
  for (const [id, blob] of files) audio.set(id, await bytesOf(blob));
  const contents = { board, audio };
  const parts = [];
  for (const part of whole || !group ? [contents] : splitForSharing(contents)) {
    const file = toBlob(await writeGroupFile(part));
    parts.push({ name: groupFileName(part.board), file });
  }
  return { parts, group: revised };
}
