/**
 * gestures.js
 * What pressing each part of the timeline starts. Every drag works from the
 * project as it was at the press, so that overshooting and coming back loses nothing.
 */

import { moveClips, trimClip, updateClip } from "../../studio/model/clips.js";
import {
  exportRange,
  moveWindow,
  resizeWindow,
} from "../../studio/model/exportWindow.js";
import { clipDuration, clipEnd } from "../../studio/model/timing.js";
import { play, seek } from "../audio/player.js";
import { edit, exportStart, select, useEditor } from "../store/editorStore.js";
import { pixelsPerSecond, showStretch, useView } from "../store/viewStore.js";
import { snapper, startDrag } from "./drag.js";
import { rowAt, timeAt } from "./geometry.js";

const state = () => useEditor.getState();

/** Gives `apply(change)`, which replaces the drag's earlier change with this one. */
export function dragEdit(label) {
  const original = state().project;
  let applied = original;
  return (change) => {
    // Something else, such as a file that has just opened, must not be written over.
    if (state().project !== applied) return;
    edit(label, () => change(original), "drag");
    applied = state().project;
  };
}

export function pan(press, onTap) {
  const view = useView.getState();
  startDrag(press, {
    scrolls: false,
    onTap,
    onMove: ({ dx }) => showStretch(view.start - dx / pixelsPerSecond(view)),
  });
}

/** Selects a stretch of time on the tracks that the drag crosses. */
function selectRange(press, onTap) {
  const snap = snapper();
  const snapped = (time, event) => Math.max(0, time + snap([time], 0, event));
  const from = { time: timeAt(press.clientX), row: rowAt(press.clientY) };
  const rising = (a, b) => a - b;
  startDrag(press, {
    onTap,
    onMove({ event }) {
      const [start, end] = [from.time, timeAt(event.clientX)]
        .map((time) => snapped(time, event))
        .sort(rising);
      const [top, bottom] = [from.row, rowAt(event.clientY)].sort(rising);
      const trackIds = state()
        .project.tracks.slice(top, bottom + 1)
        .map(({ id }) => id);
      useEditor.setState({
        range: start < end ? { start, end, trackIds } : null,
        playhead: start,
      });
    },
  });
}

/** A press on the lanes, off any clip. */
export function pressLane(press, trackId) {
  function onTap(event) {
    useEditor.setState({ selection: [], range: null, trackId });
    seek(timeAt(event.clientX));
  }
  if (press.pointerType === "touch" && state().tool !== "range")
    pan(press, onTap);
  else selectRange(press, onTap);
}

function move(press, clip, onTap) {
  const fromRow = rowAt(press.clientY);
  const { project, selection } = state();
  const ids = selection.includes(clip.id) ? selection : [clip.id];
  const moving = project.clips.filter(({ id }) => ids.includes(id));
  const edges = moving.flatMap((other) => [other.start, clipEnd(other)]);
  const snap = snapper({ exceptClipIds: ids });
  const apply = dragEdit("Move");
  startDrag(press, {
    onTap,
    onEnd: () => select(ids),
    onMove({ seconds, event }) {
      if (!state().selection.includes(clip.id)) select(ids);
      const by = snap(edges, seconds, event);
      apply((before) =>
        moveClips(before, ids, by, rowAt(event.clientY) - fromRow),
      );
    },
  });
}

export function toggleSelected(id) {
  const { selection } = state();
  select(
    selection.includes(id)
      ? selection.filter((other) => other !== id)
      : [...selection, id],
  );
}

export function pressClip(press, clip) {
  const { tool, selection } = state();
  const selected = selection.includes(clip.id);
  function onTap(event) {
    if (event.shiftKey || event.ctrlKey || event.metaKey)
      return toggleSelected(clip.id);
    select([clip.id]);
    if (selected || tool === "range") seek(timeAt(event.clientX));
  }
  // A finger must be able to scroll where clips fill the screen.
  const fillsView = clipDuration(clip) > useView.getState().seconds;
  const onName = press.target.closest("[data-name]");
  if (tool === "range") selectRange(press, onTap);
  else if (
    press.pointerType === "touch" &&
    (!selected || (fillsView && !onName))
  )
    pan(press, onTap);
  else move(press, clip, onTap);
}

/** `edge` is "start" or "end". */
export function pressTrim(press, clip, edge) {
  const time = edge === "start" ? clip.start : clipEnd(clip);
  const snap = snapper({ exceptClipIds: [clip.id] });
  const apply = dragEdit("Trim");
  select([clip.id]);
  startDrag(press, {
    onMove({ seconds, event }) {
      const to = time + snap([time], seconds, event);
      apply((before) => trimClip(before, clip.id, { [edge]: to }));
    },
  });
}

/** `fade` is "fadeIn" or "fadeOut", and `shown` its length as drawn. */
export function pressFade(press, clip, fade, shown) {
  const apply = dragEdit("Fade");
  const way = fade === "fadeIn" ? 1 : -1;
  select([clip.id]);
  startDrag(press, {
    onMove: ({ seconds }) =>
      apply((before) =>
        updateClip(before, clip.id, { [fade]: shown + way * seconds }),
      ),
  });
}

/** Takes the playhead to the export window, and plays on from there if it was playing. */
export function followWindow() {
  const { project, playing } = state();
  useEditor.setState({ playhead: exportStart(project), range: null });
  if (playing) play();
}

export function pressWindow(press) {
  const { start, end } = exportRange(state().project);
  const snap = snapper({ window: false });
  const apply = dragEdit("Move export window");
  startDrag(press, {
    onTap: (event) => seek(timeAt(event.clientX)),
    onEnd: followWindow,
    onMove({ seconds, event }) {
      const by = snap([start, end], seconds, event);
      apply((before) => moveWindow(before, start + by));
    },
  });
}

/** `time` is where the handle of that `edge` is drawn. */
export function pressWindowEdge(press, edge, time) {
  const snap = snapper({ window: false });
  const apply = dragEdit("Resize export window");
  startDrag(press, {
    onEnd: followWindow,
    onMove({ seconds, event }) {
      const to = time + snap([time], seconds, event);
      apply((before) => resizeWindow(before, { [edge]: to }));
    },
  });
}
