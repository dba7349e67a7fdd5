/**
 * takes.js
 * Recordings. A new take never sounds together with the one before it.
 */

import { addClip } from "./clips.js";
import { clipsHeard, heardRange, resetWindow } from "./exportWindow.js";
import { updateTrack } from "./tracks.js";

const TAKE = "Recording";
const GAP = 1;

const isTake = ({ name }) => name.startsWith(TAKE);

export function nextTakeName({ sources }) {
  const count = Object.values(sources).filter(isTake).length;
  return count > 0 ? `${TAKE} ${count + 1}` : TAKE;
}

/**
 * Adds a take at `start`. If an earlier one is heard there, the new one goes
 * after everything, with the export window. Over other sounds it stays where
 * it is, and the earlier take's track is muted.
 */
export function addTake(project, { sourceId, start }) {
  const end = start + project.sources[sourceId].duration;
  const recorded = (clip) => isTake(project.sources[clip.sourceId]);
  const earlier = clipsHeard(project, { start, end }).filter(recorded);
  const { window } = project;
  const exported = { start: window.start, end: window.start + window.length };
  if (earlier.length > 0 && clipsHeard(project, exported).every(recorded)) {
    const last = Math.max(...project.clips.map((clip) => heardRange(clip).end));
    const after = Math.ceil(last) + GAP;
    return addClip(resetWindow(project, after), { sourceId, start: after });
  }
  const onlyTakes = ({ trackId }) =>
    project.clips.every((clip) => clip.trackId !== trackId || recorded(clip));
  return earlier
    .filter(onlyTakes)
    .reduce(
      (next, { trackId }) => updateTrack(next, trackId, { muted: true }),
      addClip(project, { sourceId, start }),
    );
}
