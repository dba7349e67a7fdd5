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
import { listDrafts, readDraft, sweepFiles, writeDraft } from "./drafts.js";
import { filesOf, groupAudioIds, keepOnly, storeFiles } from "./files.js";

// Per tab, so that each tab comes back to its own project.
const TAB_KEY = "sound-editor-draft";
const PAUSE_MS = 100;

/** `status` is null before the first change, then "saving", "saved" or "failed". */
export const useAutosave = create(() => ({ status: null, draftId: null }));

let version = 0;
let written = useEditor.getState();
let saving = null;
let warning = null;

const differs = (a, b) => a.project !== b.project || a.group !== b.group;

function adopt(draftId, savedVersion = 0) {
  version = savedVersion;
  useAutosave.setState({ draftId });
  try {
    sessionStorage.setItem(TAB_KEY, draftId);
  } catch {
    // Storage is blocked, which the first save reports.
  }
}

async function write(state) {
  const { group } = state;
  const project = dropUnusedSources(state.project);
  const draft = {
    id: useAutosave.getState().draftId,
    version: version + 1,
    savedAt: Date.now(),
    title: titleOf(project),
    saved: serialiseProject(project),
    group,
  };
  const files = filesOf([...storedIds(project), ...groupAudioIds(group)]);
  if (await writeDraft(draft, files)) return void (version += 1);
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
  }
}

/** Resolves when all changes so far are saved, or have failed to be. */
export function saveNow() {
  if (!saving && differs(written, useEditor.getState())) {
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
  const kept = [...storedIds(state.project), ...groupAudioIds(state.group)];
  storeFiles(files);
  keepOnly(kept).forEach(closeSource);
  if (status !== "saving") written = state;
  useAutosave.setState({ status });
  useEditor.setState(state);
  fitExport();
}

/** Opens `contents` as a new draft, or an empty project. The last one stays saved. */
export async function startDraft(contents, files = new Map()) {
  if (!(await mayLeave())) return false;
  adopt(newId());
  show(contents ?? {}, files, contents ? "saving" : null);
  return true;
}

export async function resumeDraft(id) {
  if (!(await mayLeave())) return;
  const found = await readDraft(id);
  if (!found) return;
  const { saved, group } = found.draft;
  const project = parseProject(saved);
  adopt(id, found.draft.version);
  show({ project, group }, found.files, "saved");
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
  addEventListener("beforeunload", (event) => {
    if (differs(written, useEditor.getState())) event.preventDefault();
  });
}
