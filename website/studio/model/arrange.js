/**
 * arrange.js
 * Edits that turn clips into more clips: split, duplicate, copy and paste, and
 * cutting a range out.
 */

import { patchClip } from "./changes.js";
import { deleteClips, insertClips, insertNew } from "./clips.js";
import { withFadeDrawn } from "./fades.js";
import { SAMPLE_RATE, toFrames } from "./frames.js";
import {
  lengthOf,
  overlap,
  pickedRange,
  pickIn,
  SLIVER,
} from "./pickedPart.js";
import { addSource, projectEnd } from "./project.js";
import { partOf } from "./reshape.js";
import { clipDuration, clipEnd, INSTANT, MIN_CLIP } from "./timing.js";
import { trackIndex } from "./tracks.js";

const chosen = (project, ids) =>
  project.clips.filter((clip) => ids.includes(clip.id));

/** A piece that sounds as it did in the clip, with what was picked of it. */
function pieceOf(clip, from, to) {
  const piece = partOf(clip, from, to);
  const picked = pickedRange(clip);
  const body = { start: piece.start, end: clipEnd(piece) };
  const last = to >= clipDuration(clip);
  if (!picked || !(last || lengthOf(overlap(body, picked)) > SLIVER))
    return { ...piece, picked: null };
  const toTheEnd = clip.picked.to === undefined;
  const range = toTheEnd ? { ...picked, end: Infinity } : picked;
  return { ...piece, picked: pickIn(piece, range) };
}

const before = (clip, time) =>
  pieceOf({ ...withFadeDrawn(clip, time), fadeOut: 0 }, 0, time);
const after = (clip, time) =>
  pieceOf(
    { ...withFadeDrawn(clip, time), fadeIn: 0 },
    time,
    clipDuration(clip),
  );

/** Keeps the first piece under the clip's ID and adds the rest. */
function replaceClip(project, id, [first, ...rest]) {
  if (!first) return deleteClips(project, [id]);
  return insertClips(
    patchClip(project, id, () => first),
    rest,
  );
}

export function splitClips(project, ids, time) {
  return chosen(project, ids).reduce((split, clip) => {
    // On a whole frame, so that the halves join without a sample lost.
    const at = toFrames(time - clip.start) / SAMPLE_RATE;
    if (at < MIN_CLIP || at > clipDuration(clip) - MIN_CLIP) return split;
    return replaceClip(split, clip.id, [before(clip, at), after(clip, at)]);
  }, project);
}

/** The clips with their sources, placed relative to the first and highest. */
export function copyClips(project, ids) {
  const clips = chosen(project, ids);
  const rows = clips.map((clip) => trackIndex(project, clip.trackId));
  const earliest = Math.min(...clips.map((clip) => clip.start));
  const topRow = clips.length > 0 ? Math.min(...rows) : 0;
  return {
    topRow,
    items: clips.map((clip, index) => ({
      clip: { ...clip, start: clip.start - earliest },
      row: rows[index] - topRow,
      source: project.sources[clip.sourceId],
    })),
  };
}

const covers = (a, b) =>
  a.start < b.start + INSTANT && clipEnd(a) > clipEnd(b) - INSTANT;

/**
 * Pastes at `time`, from `trackId` down or else on the tracks copied from. A
 * clip that would hide another there, or be hidden, goes on a free track.
 */
export function pasteClips(project, { topRow, items }, time, trackId) {
  const lastRow = project.tracks.length - 1;
  const asked = trackIndex(project, trackId);
  const height = Math.max(0, ...items.map((item) => item.row));
  const top = Math.max(
    0,
    Math.min(asked < 0 ? topRow : asked, lastRow - height),
  );
  const pasted = items.map(({ clip, row }) => ({
    ...clip,
    start: Math.max(0, time) + clip.start,
    trackId: project.tracks[Math.min(top + row, lastRow)].id,
  }));
  const hides = (clip) =>
    project.clips.some(
      (other) =>
        other.trackId === clip.trackId &&
        (covers(clip, other) || covers(other, clip)),
    );
  const withSources = items
    .map((item) => item.source)
    .reduce(addSource, project);
  return insertNew(
    withSources,
    pasted.map((clip) => (hides(clip) ? { ...clip, trackId: null } : clip)),
  );
}

/** Puts copies straight after the clips. */
export function duplicateClips(project, ids) {
  const end = Math.max(0, ...chosen(project, ids).map(clipEnd));
  return pasteClips(project, copyClips(project, ids), end);
}

/** Removes a stretch of time. With `ripple`, what follows closes the gap. */
export function cutRange(
  project,
  start,
  end,
  { trackIds, ripple = true } = {},
) {
  const [from, to] = [Math.max(0, Math.min(start, end)), Math.max(start, end)];
  if (to - from < INSTANT) return project;
  const shift = (clip) =>
    ripple ? { ...clip, start: Math.max(0, clip.start - (to - from)) } : clip;

  function remains(clip) {
    if (clipEnd(clip) <= from + INSTANT) return [clip];
    if (clip.start >= to - INSTANT) return [shift(clip)];
    const pieces = [];
    if (from - clip.start >= MIN_CLIP)
      pieces.push(before(clip, from - clip.start));
    if (clipEnd(clip) - to >= MIN_CLIP)
      pieces.push(shift(after(clip, to - clip.start)));
    return pieces;
  }

  return project.clips
    .filter((clip) => !trackIds || trackIds.includes(clip.trackId))
    .reduce((cut, clip) => replaceClip(cut, clip.id, remains(clip)), project);
}

/** The project with nothing left outside a range on its tracks. */
export function keepRange(project, { start, end, trackIds }) {
  const options = { ripple: false, trackIds };
  const last = Math.max(end, projectEnd(project));
  return cutRange(cutRange(project, end, last, options), 0, start, options);
}
