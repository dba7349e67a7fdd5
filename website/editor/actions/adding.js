/**
 * adding.js
 * Puts sounds on the timeline: files, recordings, and what the engine has made.
 */

import { addClip, replaceClipAudio } from "../../studio/model/clips.js";
import { resetWindow } from "../../studio/model/exportWindow.js";
import { addedClipIds, addSource } from "../../studio/model/project.js";
import { addTake, nextTakeName } from "../../studio/model/takes.js";
import { openSource } from "../audio/sources.js";
import { checkSize, MAX_FILE_BYTES, MIN_RECORDING_SECONDS } from "../limits.js";
import { storeFile } from "../storage/files.js";
import { edit, openPanel, select, useEditor } from "../store/editorStore.js";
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

/** With no clips left, the export window goes back to where it began. */
export const freshIfEmpty = (project) =>
  project.clips.length > 0 ? project : resetWindow(project);

/**
 * Adds a clip at `place`, a `{start, trackId}`. Without one it goes on a free
 * track, at the playhead if that is in the export window, else at the window's start.
 * `add` is the edit that adds it.
 */
export function placeSource(source, place, add = addClip) {
  const { project, panel } = useEditor.getState();
  if (project.clips.length === 0) useEditor.setState({ playhead: 0 });
  const { playhead } = useEditor.getState();
  const { start: from, length } = freshIfEmpty(project).window;
  const start = playhead > from && playhead < from + length ? playhead : from;
  editAndSelect(`Add ${source.name}`, (before) =>
    add(addSource(freshIfEmpty(before), source), {
      sourceId: source.id,
      start,
      ...place,
    }),
  );
  if (!panel) openPanel("voices");
  // On a phone this panel hides the tracks.
  if (panel === "sounds") notify(`Added ${source.name} to the timeline.`);
  if (!place) fitExport();
}

function placeTake(source) {
  const before = useEditor.getState().project;
  placeSource(source, undefined, addTake);
  const { window, tracks } = useEditor.getState().project;
  if (before.clips.length === 0) return;
  if (window.start !== before.window.start) {
    notify(`The export window is now on ${source.name}.`, {
      detail: "The earlier take is to its left. Undo takes the new one away.",
    });
  } else if (
    before.tracks.some(({ muted }, at) => muted !== tracks[at].muted)
  ) {
    notify("The earlier take's track is now muted.", {
      detail: "Unmute it to hear both.",
    });
  }
}

export function addRecording({ file, seconds }) {
  if (seconds < MIN_RECORDING_SECONDS) {
    return notify("That recording was too short.", {
      detail: "Press Record, make your sound, then press Stop.",
    });
  }
  const name = nextTakeName(useEditor.getState().project);
  return runTask(
    "Opening the recording",
    async () => placeTake(await sourceFrom(file, name)),
    "The recording could not be opened.",
  );
}

/** Puts a remix in its clip's place. The export window takes it all in. */
export const keepRemix = (clip, makeAudio, label) =>
  runTask(`Keeping ${label}`, async () => {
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
  });
