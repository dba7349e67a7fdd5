/**
 * opening.js
 * Takes in whatever is picked, dropped, pasted or linked to. The content of a
 * file decides whether it is audio, a group file or a project.
 */

import { UserError } from "../../../core/errors.js";
import { replaceBoard } from "../../studio/model/boardEntries.js";
import { createProject } from "../../studio/model/project.js";
import { openSourcesOf } from "../audio/sources.js";
import { startDraft } from "../storage/autosave.js";
import { storeFiles } from "../storage/files.js";
import { edit, openPanel, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { pickFiles } from "../utils/files.js";
import { audioWorker, filesWorker, warmUp } from "../workers/clients.js";
import { placeSource, sourceFrom } from "./adding.js";
import { fetchFromLibrary, loadLibrary } from "./library.js";

const ARCHIVE_NAME = /\.(bingbong|bingmix)$/i;

const isArchive = async (file) =>
  ARCHIVE_NAME.test(file.name) || (await file.slice(0, 2).text()) === "PK";

/**
 * A group starts a draft of its own, with the timeline carried over: undo must
 * never pair one group's key with another board.
 */
async function openBoard({ board, group, files }) {
  const now = useEditor.getState();
  const hadBoard = now.project.board.entries.length > 0;
  if (group || now.group || hadBoard) {
    const project = replaceBoard(now.project, board);
    if (!(await startDraft({ project, group }, files))) return;
    if (hadBoard || now.history.past.length > 0) {
      notify(`${board.name} opened as a new project, so undo starts afresh.`, {
        detail: `${hadBoard ? "The board" : "What"} you had open is kept in Your projects.`,
      });
    }
  } else {
    storeFiles(files);
    edit(`Open ${board.name}`, (project) => replaceBoard(project, board));
  }
  openPanel("board");
}

async function openArchive(file) {
  const contents = await filesWorker("archive", "read", file);
  if (!contents.project) return openBoard(contents);
  const { files } = contents;
  const { fromGroup, ...project } = contents.project;
  await openSourcesOf(project, (id) => files.get(id));
  if ((await startDraft({ project }, files)) && fromGroup) {
    notify("This board came from a group, and is now a pack.", {
      detail:
        "A project file holds no key. To change the group, open its group file.",
    });
  }
}

async function openFile(file, place) {
  const archive = await isArchive(file).catch(() => {
    throw new UserError("It is a folder, or it can no longer be read.");
  });
  if (archive) return openArchive(file);
  const name = file.name.replace(/\.\w{1,5}$/, "").trim() || "Sound";
  placeSource(await sourceFrom(file, name), place);
}

/** `place` is where on the timeline the first of them was dropped. */
export async function openFiles(files, place) {
  for (const file of files) {
    await runTask(
      `Opening ${file.name}`,
      () => openFile(file, file === files[0] ? place : undefined),
      `“${file.name}” could not be opened.`,
    );
  }
}

export function pickAudio() {
  warmUp(audioWorker);
  // Without a filter, since phones grey out files of a type that they don't know.
  pickFiles({ multiple: true }, openFiles);
}

export const pickArchive = () => pickFiles({}, openFiles);

/** Opens the pack that `#pack=<slug>` names, in a draft of its own. */
export function openLinkedPack() {
  const slug = new URLSearchParams(location.hash.slice(1)).get("pack");
  if (!slug) return;
  // Or a reload would open the pack again, in place of the work done on it.
  history.replaceState(null, "", location.pathname + location.search);
  runTask(
    "Opening the pack",
    async () => {
      const pack = (await loadLibrary()).find((other) => other.slug === slug);
      if (!pack) throw new UserError("There is no pack of that name.");
      const file = await fetchFromLibrary(pack.file);
      const { board, files } = await filesWorker("archive", "read", file);
      await startDraft(
        { project: replaceBoard(createProject(), board) },
        files,
      );
    },
    `The pack “${slug}” could not be opened.`,
  );
}
