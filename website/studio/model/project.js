/**
 * project.js
 * A project: plain JSON that names its audio by ID and is never changed in
 * place. Every edit in this folder takes a project and returns one.
 */

import { patch } from "./changes.js";
import { audioNames } from "./listedBoard.js";
import { clipEnd } from "./timing.js";
import { addTrack } from "./tracks.js";

const FIRST_TRACKS = 8;

export const NO_FADES = { fadeIn: 0, fadeOut: 0 };

export function createProject() {
  let project = {
    name: "Untitled",
    nextId: 1,
    sources: {},
    tracks: [],
    clips: [],
    fades: NO_FADES,
  };
  while (project.tracks.length < FIRST_TRACKS) project = addTrack(project);
  return project;
}

export function renameProject(project, name) {
  return patch(project, { name });
}

export function addSource(project, source) {
  const {
    id,
    name,
    duration,
    sampleRate,
    channelCount,
    recorded = false,
  } = source;
  const entry = { id, name, duration, sampleRate, channelCount, recorded };
  return patch(project, { sources: { ...project.sources, [id]: entry } });
}

export function dropUnusedSources(project) {
  const used = new Set(project.clips.map((clip) => clip.sourceId));
  const kept = Object.entries(project.sources).filter(([id]) => used.has(id));
  return patch(project, { sources: Object.fromEntries(kept) });
}

/** The IDs of all the audio that a project and its own board refer to, each once. */
export function storedIds({ project, board }) {
  return [...new Set([...Object.keys(project.sources), ...audioNames(board)])];
}

export function findClip(project, id) {
  return project.clips.find((clip) => clip.id === id);
}

/** The clips that an edit made, so that they can be selected. */
export function addedClipIds(before, after) {
  const known = new Set(before.clips.map((clip) => clip.id));
  return after.clips.map((clip) => clip.id).filter((id) => !known.has(id));
}

export function projectEnd(project) {
  return Math.max(0, ...project.clips.map(clipEnd));
}
