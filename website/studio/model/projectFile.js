/**
 * projectFile.js
 * A project with its audio in one zip: `project.json`, and each source and
 * board sound as it is stored, under `audio/<id>`. Files are Blobs throughout.
 */

import { UserError } from "../../../core/errors.js";
import { entryKey, TOO_LARGE } from "../../../core/file/archive.js";
import { isPack } from "../../../core/file/groupFile.js";
import { MEGABYTE } from "../../../core/limits.js";
import { openZip, unzipEntry, zipBlobs } from "./blobZip.js";
import { EMPTY_PACK, listBoard, packOfList } from "./listedBoard.js";
import { dropUnusedSources, storedIds } from "./project.js";
import {
  notAProject,
  parseListedBoard,
  parseProject,
  serialiseProject,
} from "./projectSchema.js";

export const PROJECT_EXTENSION = ".bingmix";
export const MAX_PROJECT_BYTES = 1024 * MEGABYTE;

const DOCUMENT = "project.json";
const MAX_DOCUMENT_BYTES = 16 * MEGABYTE;

const audioPath = (id) => `audio/${id}`;
const tooLarge = () =>
  new UserError(
    `This project is over the limit of ${MAX_PROJECT_BYTES / MEGABYTE} MB.`,
  );

/** `fileOf(id)` gives the file of a source or a board sound. */
export async function writeProjectFile({ project, board }, fileOf) {
  // Reading it back first lets nothing in that the format does not name, and
  // nothing out that could not be opened again.
  const clean = parseProject(serialiseProject(dropUnusedSources(project)));
  const stored = serialiseProject({
    ...clean,
    board: listBoard(board ?? EMPTY_PACK),
    fromGroup: !isPack(board ?? EMPTY_PACK),
  });
  const files = [[DOCUMENT, new Blob([JSON.stringify(stored)])]];
  let room = MAX_PROJECT_BYTES - MAX_DOCUMENT_BYTES;
  for (const id of storedIds({ project: clean, board })) {
    room -= fileOf(id).size;
    if (room < 0) throw tooLarge();
    files.push([audioPath(id), fileOf(id)]);
  }
  return zipBlobs(files);
}

// Zipping the unpacked folder again puts everything one level down.
const documentPath = (entries) =>
  [...entries.keys()].find((key) => `/${key}`.endsWith(`/${DOCUMENT}`));

export const holdsProject = (file) =>
  openZip(file)
    .then(documentPath)
    .then(Boolean, () => false);

async function readDocument(entry) {
  const file = await unzipEntry(entry, MAX_DOCUMENT_BYTES);
  try {
    return JSON.parse(await file.text());
  } catch {
    throw notAProject(`Its ${DOCUMENT} is damaged.`);
  }
}

/** `{project, board, fromGroup, files}`, where `files` maps IDs to files. All or nothing. */
export async function readProjectFile(file) {
  if (file.size > MAX_PROJECT_BYTES) throw tooLarge();
  const entries = await openZip(file).catch(() => {
    throw notAProject("It is another kind of file, or was cut short.");
  });
  const path = documentPath(entries);
  if (!path) throw notAProject(`It has no ${DOCUMENT}.`);
  const stored = await readDocument(entries.get(path));
  const project = parseProject(stored);
  const { board: list, fromGroup } = parseListedBoard(stored);
  const board = packOfList(list);
  const folder = path.slice(0, -DOCUMENT.length);

  const files = new Map();
  let room = MAX_PROJECT_BYTES;
  for (const id of storedIds({ project, board })) {
    const entry = entries.get(folder + entryKey(audioPath(id)));
    const audio = entry && (await unzipEntry(entry, room));
    if (audio === TOO_LARGE) throw tooLarge();
    if (!audio) {
      const name =
        project.sources[id]?.name ??
        list.entries.find(({ audioId }) => audioId === id).label;
      throw notAProject(`The audio of "${name}" is missing or damaged.`);
    }
    room -= audio.size;
    files.set(id, audio);
  }
  return { project, board, fromGroup, files };
}
