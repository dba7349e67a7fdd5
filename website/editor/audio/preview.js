/**
 * preview.js
 * Keeps the finished sound rendered and in view. Playback, the export lane and every
 * export take this one result, so what is heard is what is saved.
 */

import { create } from "zustand";

import { exportRange } from "../../studio/model/exportWindow.js";
import { useEditor } from "../store/editorStore.js";
import { showError } from "../store/notices.js";
import { fitExport, useView } from "../store/viewStore.js";
import { filesWorker, warmUp } from "../workers/clients.js";
import { callOnProject } from "./engine.js";
import { closeIdleSources } from "./sources.js";

/** `mix` is the renderer's latest export, or null; `busy` while a newer one is made. */
export const usePreview = create(() => ({ mix: null, busy: false }));

// Sooner than anyone reaches for Export, but after a song has been drawn.
const WARM_UP_DELAY_MS = 400;

let latest = null;
let working = false;

export const soundsAlike = (a, b) =>
  a.clips === b.clips && a.tracks === b.tracks && a.fades === b.fades;

/** The finished sound of a project, or null if nothing is audible. */
export function mixOf(project) {
  if (project.clips.length === 0) {
    // Its sources may be closed now, and only a new render opens them again.
    latest = null;
    return Promise.resolve(null);
  }
  if (!latest || !soundsAlike(latest.project, project)) {
    latest = { project, mix: callOnProject("renderExport", project) };
    latest.mix.catch(() => (latest = null));
  }
  return latest.mix;
}

// One render at a time: edits made meanwhile are taken together in the next.
async function catchUp() {
  if (working) return;
  working = true;
  usePreview.setState({ busy: true });
  let project;
  do {
    project = useEditor.getState().project;
    const mix = await mixOf(project).catch(showError);
    usePreview.setState({ mix: mix ?? null });
    if (mix) setTimeout(warmUp, WARM_UP_DELAY_MS, filesWorker);
  } while (!soundsAlike(project, useEditor.getState().project));
  usePreview.setState({ busy: false });
  working = false;
  closeIdleSources(project);
}

function showsExport(project) {
  const { start, seconds } = useView.getState();
  const range = exportRange(project);
  return !range || (range.start >= start && range.end <= start + seconds);
}

export function startPreview() {
  useEditor.subscribe((now, before) => {
    if (soundsAlike(now.project, before.project)) return;
    catchUp();
    // Under a drag the view must hold still.
    const dragging = now.history.gesture?.key === "drag";
    if (!dragging && showsExport(before.project) && !showsExport(now.project))
      fitExport();
  });
}
