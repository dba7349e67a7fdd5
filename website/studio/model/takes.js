/**
 * takes.js
 * Recordings. A new take goes where it was performed, and mutes the takes that
 * it would sound together with.
 */

import { addClip } from "./clips.js";
import { clipsHeard, exportRange } from "./exportWindow.js";
import { lengthOf, overlap, SLIVER } from "./pickedPart.js";
import { addSource } from "./project.js";
import { clipEnd } from "./timing.js";
import { audibleClips, updateTrack } from "./tracks.js";

const isTake = ({ sources }, clip) => sources[clip.sourceId].recorded;
const bodyOf = (clip) => ({ start: clip.start, end: clipEnd(clip) });

export function nextTakeName({ sources }) {
  const taken = new Set(Object.values(sources).map(({ name }) => name));
  const nameOf = (number) => (number > 1 ? `Recording ${number}` : "Recording");
  let number = 1;
  while (taken.has(nameOf(number))) number += 1;
  return nameOf(number);
}

/** The audible clips that music can be lowered under: the takes, or with none, those chosen. */
export function voicesOf(project, chosenIds) {
  const clips = audibleClips(project);
  const voices = clips.filter(
    (clip) => clip.lowersOthers || isTake(project, clip),
  );
  return voices.length > 0
    ? voices
    : clips.filter(({ id }) => chosenIds.includes(id));
}

/** What is heard while a take is recorded from `start`, as a project. Null if nothing is. */
export function backingFrom(project, start) {
  const clips = project.clips.filter((clip) => !isTake(project, clip));
  const backing = { ...project, clips };
  const { end = start } = exportRange(project) ?? {};
  return clipsHeard(backing, { start, end }).length > 0 ? backing : null;
}

/** `settings` are the clip's: its `start`, and the `offset` that skips a count-in. */
export function addTake(project, source, settings) {
  const added = addClip(addSource(project, { ...source, recorded: true }), {
    sourceId: source.id,
    ...settings,
  });
  const take = added.clips.at(-1);
  const onlyTakes = ({ trackId }) =>
    added.clips.every(
      (clip) => clip.trackId !== trackId || isTake(added, clip),
    );
  return project.clips
    .filter((clip) => lengthOf(overlap(bodyOf(clip), bodyOf(take))) > SLIVER)
    .filter(onlyTakes)
    .reduce(
      (next, { trackId }) => updateTrack(next, trackId, { muted: true }),
      added,
    );
}
