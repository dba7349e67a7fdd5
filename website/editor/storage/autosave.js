/**
 * autosave.js
 * Saves every change as it is made, and brings the project back after a reload
 * or a crash. Two tabs never overwrite each other: the later one to change a
 * project carries on in a copy.
 */

import { create } from "zustand";

import { dropUnusedSources, storedIds } from "../../studio/model/project.js";
import {
  parseProject,
  serialiseProject,
} from "../../studio/model/projectSchema.js";
import { closeSource } from "../audio/sources.js";
import { opened, openDialog, useEditor } from "../store/editorStore.js";
import { dismiss, notify, showError } from "../store/notices.js";
import { fitExport } from "../store/viewStore.js";
import { titleOf } from "../utils/projectTitle.js";
import { newId } from "../utils/random.js";
import {
  deleteDraft,
  listDrafts,
  readDraft,
  sweepFiles,
  writeDraft,
} from "./drafts.js";
import { filesOf, keepOnly, storeFiles } from "./files.js";

// Per tab, so that each tab comes back to its own project.
const TAB_KEY = "sound-editor-draft";
const PAUSE_MS = 100;
// No event says that there is room again.
const RETRY_MS = 3000;
const SAVED_PARTS = ["project", "board", "target", "placed"];

// A message is `{deleted: a draft's ID}`, or in answer `{kept: its title}`.
const otherTabs = new BroadcastChannel("sound-editor-drafts");

/** `status` is null before the first change, then "saving", "saved" or "failed". */
export const useAutosave = create(() => ({ status: null, draftId: null }));

let version = 0;
let written = useEditor.getState();
let saving = null;
let warning = null;
let retry;

const differs = (a, b) => SAVED_PARTS.some((part) => a[part] !== b[part]);

function adopt(draftId, savedVersion = 0) {
  version = savedVersion;
  useAutosave.setState({ draftId });
  try {
    sessionStorage.setItem(TAB_KEY, draftId);
  } catch {
    // Storage is blocked, which the first save reports.
  }
}

function store(id, number, state) {
  const { board, target, placed } = state;
  const project = dropUnusedSources(state.project);
  const draft = {
    id,
    version: number,
    savedAt: Date.now(),
    title: titleOf(state),
    saved: serialiseProject(project),
    board,
    target,
    placed,
  };
  return writeDraft(draft, filesOf(storedIds({ project, board })));
}

/** Keeps the timeline as it is now, as a project of its own. */
export const keepCopy = () =>
  store(newId(), 1, { ...useEditor.getState(), board: null, placed: null });

async function write(state) {
  const { draftId } = useAutosave.getState();
  if (await store(draftId, version + 1, state)) return void (version += 1);
  adopt(newId());
  await write(state);
  notify(
    "Another tab changed this project, so this tab carries on in a copy.",
    {
      action: {
        label: "See both",
        run: () => openDialog({ name: "projects" }),
      },
    },
  );
}

function warn(error) {
  const full = error?.name === "QuotaExceededError";
  warning ??= notify(
    full
      ? "This browser's storage is full, so your changes are not being saved."
      : "This browser is not letting the editor save your changes.",
    {
      detail: `They are safe while this tab is open. Save a project file${full ? ", or delete old projects" : ""}.`,
      action: {
        label: "Your projects",
        run: () => openDialog({ name: "projects" }),
      },
      fault: true,
    },
  );
}

async function catchUp() {
  try {
    useAutosave.setState({ status: warning ? "failed" : "saving" });
    while (differs(written, useEditor.getState())) {
      const state = useEditor.getState();
      await write(state).catch(async () => {
        await sweepFiles();
        await write(state);
      });
      written = state;
      if (differs(written, useEditor.getState())) {
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    }
    dismiss(warning);
    warning = null;
    useAutosave.setState({ status: "saved" });
  } catch (error) {
    warn(error);
    useAutosave.setState({ status: "failed" });
    retry = setTimeout(saveNow, RETRY_MS);
  }
}

/** Resolves when all changes so far are saved, or have failed to be. */
export function saveNow() {
  const failed = useAutosave.getState().status === "failed";
  if (!saving && (failed || differs(written, useEditor.getState()))) {
    clearTimeout(retry);
    saving = catchUp().finally(() => (saving = null));
  }
  return saving;
}

/** False if the user would rather keep changes that could not be saved. */
async function mayLeave() {
  await saveNow();
  if (useAutosave.getState().status !== "failed") return true;
  return confirm(
    "This project could not be saved. Close it and lose its changes?",
  );
}

function show(contents, files, status) {
  const state = opened(contents);
  storeFiles(files);
  keepOnly(storedIds(state)).forEach(closeSource);
  dismiss(warning);
  warning = null;
  if (status !== "saving") written = state;
  useAutosave.setState({ status });
  useEditor.setState(state);
  fitExport();
}

/** Opens `contents` as a new draft, or an empty project. The last one stays saved. */
export async function startDraft(contents, files = new Map()) {
  if (!(await mayLeave())) return false;
  adopt(newId());
  const { target } = useEditor.getState();
  show(contents ?? { target }, files, contents ? "saving" : null);
  return true;
}

export async function resumeDraft(id) {
  if (!(await mayLeave())) return;
  const found = await readDraft(id);
  if (!found) return;
  const { saved, board, target, placed } = found.draft;
  const project = parseProject(saved);
  adopt(id, found.draft.version);
  show({ project, board, target, placed }, found.files, "saved");
}

export async function discardDraft(id) {
  await deleteDraft(id);
  otherTabs.postMessage({ deleted: id });
  // There may be room now for what could not be saved.
  saveNow();
}

/** A project that is open is never lost: its tab saves it again, and says so. */
async function onOtherTab({ data: { deleted, kept } }) {
  if (kept) return notify(`“${kept}” is open in another tab, so it is kept.`);
  if (deleted !== useAutosave.getState().draftId) return;
  await saving;
  written = {};
  await saveNow();
  otherTabs.postMessage({ kept: titleOf(useEditor.getState()) });
}

export async function startAutosave() {
  try {
    const id = sessionStorage.getItem(TAB_KEY) ?? (await listDrafts())[0]?.id;
    if (id) await resumeDraft(id);
    sweepFiles().catch(() => {});
  } catch (error) {
    if (error.name !== "UserError") warn(error);
    else showError(error, "Your last project could not be opened.");
  }
  if (!useAutosave.getState().draftId) adopt(newId());
  useEditor.setState({ loaded: true });
  useEditor.subscribe((now, before) => differs(now, before) && saveNow());
  otherTabs.onmessage = onOtherTab;
  addEventListener("beforeunload", (event) => {
    if (differs(written, useEditor.getState())) event.preventDefault();
  });
}
