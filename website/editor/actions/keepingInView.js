/**
 * keepingInView.js
 * Scrolls the timeline to what an action has changed.
 */

import { addedClipIds, projectEnd } from "../../studio/model/project.js";
import { clipEnd } from "../../studio/model/timing.js";
import { useEditor } from "../store/editorStore.js";
import {
  isInView,
  revealStretch,
  scrollBackTo,
  useView,
} from "../store/viewStore.js";

const spanOf = (clips) => ({
  start: Math.min(...clips.map(({ start }) => start)),
  end: Math.max(...clips.map(clipEnd)),
});

function revealAny(clips) {
  const spans = clips.map((clip) => spanOf([clip]));
  if (spans.some(isInView)) return;
  const { start: now } = useView.getState();
  const distance = ({ start, end }) =>
    Math.min(Math.abs(start - now), Math.abs(end - now));
  revealStretch(spans.sort((a, b) => distance(a) - distance(b))[0]);
}

function showChange(before, after) {
  const addedIds = addedClipIds(before, after);
  const changed = after.clips.filter((clip) => !before.clips.includes(clip));
  const added = changed.filter(({ id }) => addedIds.includes(id));
  if (added.length > 0) revealStretch(spanOf(added));
  else if (changed.length > 0) revealAny(changed);
  else if (after.clips.length < before.clips.length) {
    scrollBackTo(projectEnd(after));
    revealAny(after.clips);
  }
}

export const keepingInView =
  (action) =>
  (...args) => {
    const before = useEditor.getState().project;
    action(...args);
    const after = useEditor.getState().project;
    if (after.clips.length > 0) showChange(before, after);
  };
