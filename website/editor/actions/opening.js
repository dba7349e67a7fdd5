/**
 * opening.js
 * Takes in whatever is picked, dropped, pasted or linked to. The content of a
 * file decides whether it is audio, a group file or a project.
 */

import { UserError } from "../../../core/errors.js";
import { chosenLook } from "../../studio/model/button.js";
import { openSourcesOf } from "../audio/sources.js";
import { startDraft } from "../storage/autosave.js";
import { notePicked, storeFiles } from "../storage/files.js";
import { OWN_BOARD } from "../store/boards.js";
import { openDialog, openPanel, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { pickFiles } from "../utils/files.js";
import { audioWorker, filesWorker, warmUp } from "../workers/clients.js";
import { placeSource, sourceFrom } from "./adding.js";
import { fetchFromLibrary, loadLibrary } from "./library.js";

const ARCHIVE_NAME = /\.(bingbong|bingmix)$/i;

const isArchive = async (file) =>
  ARCHIVE_NAME.test(file.name) || (await file.slice(0, 2).text()) === "PK";

/** A project has one board of its own, so a second starts another, with the timeline carried over. */
async function openBoard({ board, files }) {
  const { project, board: earlier } = useEditor.getState();
  const contents = { board, target: OWN_BOARD };
  if (earlier) {
    // It was aimed at the other board's button.
    const carried = { ...project, button: chosenLook(project) };
    if (!(await startDraft({ ...contents, project: carried }, files))) return;
    notify(`${board.name} opened as a new project, so undo starts afresh.`, {
      detail: "The board you had open is kept in Your projects.",
    });
  } else {
    storeFiles(files);
    useEditor.setState(contents);
  }
  openPanel("board");
}

async function openArchive(file) {
  const contents = await filesWorker("archive", "read", file);
  const { project, board, fromGroup, files } = contents;
  if (!project) return openBoard(contents);
  await openSourcesOf(project, (id) => files.get(id));
  if ((await startDraft({ project, board }, files)) && fromGroup) {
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
  const source = await sourceFrom(file, name);
  if (!file.type.startsWith("audio/")) notePicked(source.id, file);
  placeSource(source, place);
}

/** `place` is where on the timeline the first of them was dropped. */
export async function openFiles(files, place) {
  const countClips = () => useEditor.getState().project.clips.length;
  const before = countClips();
  for (const file of files) {
    await runTask(
      `Opening ${file.name}`,
      () => openFile(file, file === files[0] ? place : undefined),
      `“${file.name}” could not be opened.`,
    );
  }
  if (before === 0 && files.length > 1 && countClips() > 1) {
    const run = () => openDialog({ name: "eachClip" });
    notify(`These ${countClips()} sounds now play together.`, {
      action: { label: "Make a button of each", run },
    });
  }
}

export function pickAudio() {
  warmUp(audioWorker);
  // Without a filter, since phones grey out files of a type that they don't know.
  pickFiles({ multiple: true }, openFiles);
}

export const pickArchive = () => pickFiles({}, openFiles);

function openPack(slug) {
  runTask(
    "Opening the pack",
    async () => {
      const pack = (await loadLibrary()).find((other) => other.slug === slug);
      if (!pack) throw new UserError("There is no pack of that name.");
      const file = await fetchFromLibrary(pack.file);
      const { board, files } = await filesWorker("archive", "read", file);
      await startDraft({ board }, files);
    },
    `The pack “${slug}” could not be opened.`,
  );
}

/** Follows `#pack=<slug>`, or the app's `#group=<ID>` with or without `&sound=<ID>`. */
export function openLink() {
  const link = new URLSearchParams(location.hash.slice(1));
  if (!link.get("pack") && !link.get("group")) return;
  // Or a reload would follow it again, in place of the work done since.
  history.replaceState(null, "", location.pathname + location.search);
  if (link.get("pack")) return openPack(link.get("pack"));
  runTask("Opening your group", async () => {
    const { openGroup } = await import("./board.js");
    await openGroup(link.get("group"), link.get("sound"));
  });
}
