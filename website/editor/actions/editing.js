/**
 * editing.js
 * Edits to whatever is selected: a range if there is one, or else clips.
 */

import {
  copyClips,
  cutRange,
  duplicateClips,
  keepRange,
  pasteClips,
  splitClips,
} from "../../studio/model/arrange.js";
import {
  deleteClips,
  loopClip,
  trimClip,
  updateClip,
} from "../../studio/model/clips.js";
import {
  exportRange,
  MAX_EXPORT,
  pickPart,
} from "../../studio/model/exportWindow.js";
import { overlap } from "../../studio/model/pickedPart.js";
import { findClip, projectEnd } from "../../studio/model/project.js";
import { wayIn } from "../../studio/model/takingIn.js";
import {
  clipDuration,
  clipEnd,
  heardRange,
} from "../../studio/model/timing.js";
import { callOnProject } from "../audio/engine.js";
import { play, playPosition, seek } from "../audio/player.js";
import { edit, select, targetIds, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { fitExport, reveal } from "../store/viewStore.js";
import { editAndSelect } from "./adding.js";

const state = () => useEditor.getState();
const idsOf = (clips) => clips.map(({ id }) => id);

export const cursor = () => playPosition() ?? state().playhead;

/** Plays from the clip's start, so that a change to it is heard at once. */
export const hearClip = (id, foretaste) =>
  play(state().range?.start ?? startOfHearing(state().project, id), foretaste);

export function startOfHearing(project, id) {
  const heard = heardRange(findClip(project, id));
  return (overlap(heard, exportRange(project) ?? heard) ?? heard).start;
}

const clipsOn = ({ clips }, { trackIds }) =>
  clips.filter(({ trackId }) => trackIds.includes(trackId));

/** The clips whose middles lie in a range. */
const clipsIn = (project, range) =>
  clipsOn(project, range).filter((clip) => {
    const middle = (clip.start + clipEnd(clip)) / 2;
    return range.start < middle && middle < range.end;
  });

/** Splits at both ends of the range and selects what lies between, ready for a voice or an effect. */
export function splitOutRange() {
  const { range } = state();
  edit("Split", (project) =>
    [range.start, range.end].reduce(
      (next, time) => splitClips(next, idsOf(clipsOn(next, range)), time),
      project,
    ),
  );
  select(idsOf(clipsIn(state().project, range)));
}

/** Splits the selected clips under the playhead, or failing those, all that are. */
export function split() {
  const { project, range, selection } = state();
  if (range) return splitOutRange();
  const time = cursor();
  const crossing = idsOf(
    project.clips.filter((clip) => clip.start < time && time < clipEnd(clip)),
  );
  const chosen = crossing.filter((id) => selection.includes(id));
  editAndSelect("Split", (before) =>
    splitClips(before, chosen.length > 0 ? chosen : crossing, time),
  );
  if (state().project === project) {
    notify("To split a clip, first put the playhead inside it.");
  }
}

export function remove({ ripple = true } = {}) {
  const { range } = state();
  if (!range)
    return edit("Delete", (project) =>
      deleteClips(project, targetIds(state())),
    );
  useEditor.setState({ range: null, playhead: range.start });
  edit(ripple ? "Cut out range" : "Silence range", (project) =>
    cutRange(project, range.start, range.end, {
      ripple,
      trackIds: range.trackIds,
    }),
  );
}

export const cropToRange = () =>
  edit("Keep only range", (project) => keepRange(project, state().range));

function copied() {
  const { project, range } = state();
  if (!range) return copyClips(project, targetIds(state()));
  const part = keepRange(project, range);
  return copyClips(part, idsOf(clipsOn(part, range)));
}

export function copy() {
  const clipboard = copied();
  if (clipboard.items.length > 0) useEditor.setState({ clipboard });
}

export function cut() {
  copy();
  remove();
}

export function paste() {
  const { clipboard, trackId } = state();
  editAndSelect("Paste", (project) =>
    pasteClips(project, clipboard, cursor(), trackId ?? undefined),
  );
}

export function duplicate() {
  const { range } = state();
  editAndSelect("Duplicate", (project) =>
    range
      ? pasteClips(project, copied(), range.end)
      : duplicateClips(project, targetIds(state())),
  );
}

export const selectAll = () => select(idsOf(state().project.clips));

/** Applies `change(project, clip)` to each selected clip, as one edit. */
export const editEach = (label, change, gesture) =>
  edit(
    label,
    (project) =>
      targetIds(state()).reduce(
        (next, id) => change(next, findClip(next, id)),
        project,
      ),
    gesture,
  );

export const toggleLoop = () =>
  editEach("Loop clip", (project, clip) =>
    loopClip(project, clip.id, clip.loop ? null : 2 * clipDuration(clip)),
  );

export const toggleReverse = () =>
  editEach("Reverse", (project, { id, reverse }) =>
    updateClip(project, id, { reverse: !reverse }),
  );

/** `edge` is "start" or "end". */
export const trimToCursor = (edge) =>
  editEach("Trim", (project, { id }) =>
    trimClip(project, id, { [edge]: cursor() }),
  );

export const trimSilence = () =>
  runTask("Finding the sound", async () => {
    const { project } = state();
    const found = [];
    for (const id of targetIds(state())) {
      const sound = await callOnProject("findSound", project, id);
      if (sound) found.push({ id, sound });
    }
    const changed = ({ id }) =>
      findClip(state().project, id) !== findClip(project, id);
    if (found.some(changed)) return;
    if (found.length === 0) return notify("This clip is silent all through.");
    edit("Trim silence", (before) =>
      found.reduce((next, { id, sound }) => trimClip(next, id, sound), before),
    );
    if (state().project === project) notify("There is no silence at its ends.");
  });

/** Marks one end of a range at the playhead. A new one covers the selected clips' tracks, or all. */
export function markRange(edge) {
  const { project, selection } = state();
  const chosen = selection.map((id) => findClip(project, id).trackId);
  const trackIds = chosen.length > 0 ? chosen : idsOf(project.tracks);
  const whole = { start: 0, end: projectEnd(project), trackIds };
  const range = [state().range, whole]
    .map((old) => old && { ...old, [edge]: cursor() })
    .find((next) => next && next.start < next.end);
  if (range) useEditor.setState({ range });
}

/** Puts the export window on the range, or starts it at the playhead. */
export function exportFromHere() {
  const { range } = state();
  const start = range?.start ?? cursor();
  const end = range?.end ?? start + MAX_EXPORT;
  useEditor.setState({ range: null });
  edit("Move export window", (project) => pickPart(project, { start, end }));
  goTo(start);
  fitExport();
}

/** Takes in what the export leaves out, and plays the result. */
export function takeIn() {
  const way = wayIn(state().project);
  edit(way.label, () => way.project);
  fitExport();
  play(exportRange(way.project).start);
}

export function goTo(time) {
  seek(time);
  reveal(state().playhead);
}
