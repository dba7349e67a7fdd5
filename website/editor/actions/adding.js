/**
 * adding.js
 * Puts sounds on the timeline: files, recordings, and what the engine has made.
 */

import { cleanStart } from "../../studio/model/button.js";
import { addClip, replaceClipAudio } from "../../studio/model/clips.js";
import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { addedClipIds, addSource } from "../../studio/model/project.js";
import { addTake, nextTakeName } from "../../studio/model/takes.js";
import { stopAudition } from "../audio/audition.js";
import { openSource } from "../audio/sources.js";
import { checkSize, MAX_FILE_BYTES, MIN_RECORDING_SECONDS } from "../limits.js";
import { storeFile } from "../storage/files.js";
import {
  edit,
  exportStart,
  isExported,
  openPanel,
  select,
  useEditor,
} from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { fitExport } from "../store/viewStore.js";
import { newId } from "../utils/random.js";
import { filesWorker } from "../workers/clients.js";

const MAX_NAME_LENGTH = 60;

/** Opens the sound of a file as a source, which is not yet in the project. */
export async function sourceFrom(file, name) {
  checkSize(file, MAX_FILE_BYTES);
  const id = newId();
  const { file: sound, ...facts } = await openSource(id, file);
  storeFile(id, sound);
  return { id, name: [...name].slice(0, MAX_NAME_LENGTH).join(""), ...facts };
}

/** A source for audio that the engine has made, stored without loss. */
export const sourceOfAudio = async (audio, name) =>
  sourceFrom(await filesWorker("encodeWav", audio, { float: true }), name);

/** Applies an edit that adds clips, and selects them. */
export function editAndSelect(label, change) {
  const before = useEditor.getState().project;
  edit(label, change);
  const added = addedClipIds(before, useEditor.getState().project);
  if (added.length > 0) select(added);
}

/** With no clips left, nothing that shaped them applies to the next. */
export const freshIfEmpty = (project) =>
  project.clips.length > 0 ? project : cleanStart(project);

/** Where a new sound starts: at the playhead if that is in the export, else with the export. */
export const entryPoint = ({ project, playhead }) =>
  isExported(project, playhead) ? playhead : exportStart(project);

function addAndShow(source, change) {
  const { project, panel } = useEditor.getState();
  if (project.clips.length === 0) useEditor.setState({ playhead: 0 });
  editAndSelect(`Add ${source.name}`, (before) => change(freshIfEmpty(before)));
  if (!panel) openPanel("voices");
  // On a phone this panel hides the tracks.
  if (panel === "sounds") notify(`Added ${source.name} to the timeline.`);
}

/**
 * Adds a clip at `place`, a `{start, trackId}`. Without one it goes on a free
 * track, early enough to push nothing out of the export.
 */
export function placeSource(source, place) {
  const state = useEditor.getState();
  const room = Math.max(0, MAX_EXPORT - source.duration);
  const start = Math.min(entryPoint(state), exportStart(state.project) + room);
  addAndShow(source, (before) =>
    addClip(addSource(before, source), {
      sourceId: source.id,
      start,
      ...place,
    }),
  );
  if (!place) fitExport();
}

/** `settings` are those of the take's clip. */
export function addRecording({ file, seconds, ...settings }) {
  if (seconds < MIN_RECORDING_SECONDS) {
    return notify("That recording was too short.", {
      detail: "Press Record, make your sound, then press Stop.",
    });
  }
  return runTask(
    "Opening the recording",
    async () => {
      const name = nextTakeName(useEditor.getState().project);
      const source = await sourceFrom(file, name);
      addAndShow(source, (before) => addTake(before, source, settings));
      fitExport();
    },
    "The recording could not be opened.",
  );
}

/** Puts a remix in its clip's place. Resolves to true if it did. */
export const keepRemix = (clip, makeAudio, label) =>
  runTask(`Keeping ${label}`, async () => {
    stopAudition();
    const name = `${clip.name.replace(/ \(.*\)$/, "")} (${label.toLowerCase()})`;
    const source = await sourceOfAudio(await makeAudio(), name);
    edit(label, (before) =>
      replaceClipAudio(addSource(before, source), clip.id, source.id),
    );
    openPanel("voices");
    fitExport();
    notify("The remix is now a clip like any other.", {
      detail: "Undo brings the original back.",
    });
    return true;
  });
