/**
 * editorStore.js
 * The project with its undo history, and what is selected and open around it.
 */

import { create } from "zustand";

import { exportRange } from "../../studio/model/exportWindow.js";
import * as history from "../../studio/model/history.js";
import { createProject, findClip } from "../../studio/model/project.js";
import { INSTANT } from "../../studio/model/timing.js";

export const exportStart = (project) => exportRange(project)?.start ?? 0;

/** What is selected and open when work on a project begins. */
export const freshControls = (project) => ({
  selection: project.clips.slice(0, 1).map(({ id }) => id),
  trackId: null,
  soundId: null,
  range: null,
  playhead: exportStart(project),
  playing: false,
  looping: false,
  tool: "move",
  panel: project.clips.length > 0 ? "voices" : null,
});

/**
 * The state in which a project is opened. Beside it, and out of undo's reach,
 * are its own `board`, if any, the `target` that its sound goes to (boards.js),
 * and where that was last `placed`: `{soundId, audio, digest}`.
 */
export const opened = ({
  project = createProject(),
  board = null,
  target = null,
  placed = null,
}) => ({
  project,
  history: history.createHistory(project),
  board,
  target,
  placed,
  clipboard: null,
  ...freshControls(project),
  ...(board && project.clips.length === 0 && { panel: "board" }),
});

export const useEditor = create(() => ({
  ...opened({}),
  // The app's groups in this browser, once they have been read.
  groups: null,
  loaded: false,
  snapping: true,
  dialog: null,
}));

export function isExported(project, time) {
  const range = exportRange(project);
  return time > range?.start - INSTANT && time < range?.end + INSTANT;
}

/** True if an edit, or its undoing, took the export away from the playhead. */
const leftBehind = ({ project: before, playhead }, project) =>
  exportRange(project) &&
  exportStart(project) !== exportStart(before) &&
  isExported(before, playhead) &&
  !isExported(project, playhead);

function changeHistory(change) {
  const before = useEditor.getState();
  const next = change(before.history);
  if (next === before.history) return;
  const project = next.present;
  const kept = before.selection.filter((id) => findClip(project, id));
  useEditor.setState({
    ...(leftBehind(before, project) && {
      playhead: exportStart(project),
      range: null,
    }),
    history: next,
    project,
    selection: kept.length < before.selection.length ? kept : before.selection,
  });
}

/**
 * Applies `change(project)` as one step of undo, named by `label`. Edits in a
 * row with the same `gesture` key are one step, until `endGesture`.
 */
export const edit = (label, change, gesture) =>
  changeHistory((steps) =>
    history.record(steps, change(steps.present), { label, gesture }),
  );

/** Changes the project without a step of undo. */
export const amend = (change) =>
  changeHistory((steps) => ({
    ...history.endGesture(steps),
    present: change(steps.present),
  }));

export const endGesture = () => changeHistory(history.endGesture);
export const cancelGesture = () => changeHistory(history.cancelGesture);
export const undo = () => changeHistory(history.undo);
export const redo = () => changeHistory(history.redo);

export const hasWork = ({ project, board }) =>
  project.clips.length > 0 || Boolean(board);

/** The clip that the panels work on: the one selected last, or the only one. */
export const currentClip = ({ project, selection }) =>
  findClip(project, selection.at(-1)) ??
  (project.clips.length === 1 ? project.clips[0] : null);

/** The clips that commands work on. */
export function targetIds(state) {
  const clip = currentClip(state);
  return state.selection.length > 0 || !clip ? state.selection : [clip.id];
}

export function select(ids) {
  const { project, trackId } = useEditor.getState();
  useEditor.setState({
    selection: ids,
    range: null,
    trackId: findClip(project, ids.at(-1))?.trackId ?? trackId,
  });
}

export const openPanel = (panel) => useEditor.setState({ panel });

/** `dialog` is `{name, ...its props}`, or null to close it. */
export const openDialog = (dialog) => useEditor.setState({ dialog });
export const closeDialog = () => openDialog(null);
