/**
 * retime.js
 * When a clip changes speed, direction or audio, the clips that touch its end
 * move along, and what is mixed with its picked part stays with that.
 */

import { clamp } from "../../../core/clamp.js";
import { patchClip, patchClips } from "./changes.js";
import { pickedRange, SLIVER } from "./pickedPart.js";
import { findClip } from "./project.js";
import { clipEnd, INSTANT, MAX_TIME } from "./timing.js";

/** The unbroken run of clips that begins where `clip` ends, on its track. */
function followersOf(project, clip) {
  let end = clipEnd(clip);
  const later = project.clips
    .filter((other) => other.trackId === clip.trackId && other !== clip)
    .filter((other) => other.start > end - SLIVER)
    .sort((a, b) => a.start - b.start);
  const run = [];
  for (const other of later) {
    if (other.start > end + SLIVER) break;
    run.push(other);
    end = Math.max(end, clipEnd(other));
  }
  return run;
}

/** How far the first picked moment of a clip and its followers has gone. */
function pickShift(old, now, followers, growth) {
  const [before, after] = [old, now].map(pickedRange);
  if (before && after) return after.start - before.start;
  return !before && followers.some(pickedRange) ? growth : 0;
}

function rearrange(project, id, change, mixFollows) {
  const changed = patchClip(project, id, change);
  if (changed === project) return project;
  const [old, now] = [findClip(project, id), findClip(changed, id)];
  const followers = followersOf(project, old);
  const growth = clipEnd(now) - clipEnd(old);
  const by = mixFollows ? pickShift(old, now, followers, growth) : 0;

  function startOf(clip) {
    if (followers.includes(clip)) return clip.start + growth;
    const mixed =
      clip.trackId !== old.trackId || (clip.picked && clip.start > old.start);
    return mixed && clip !== now ? clip.start + by : clip.start;
  }
  // The work goes on beginning where it did.
  const lead =
    Math.min(...changed.clips.map(({ start }) => start)) -
    Math.min(...changed.clips.map(startOf));
  return patchClips(changed, (clip) => {
    const start = clamp(startOf(clip) + lead, 0, MAX_TIME);
    return Math.abs(start - clip.start) > INSTANT / 1000 ? { start } : {};
  });
}

/** As `patchClip`, for a change of speed or direction. */
export const retimeClip = (project, id, change) =>
  rearrange(project, id, change, true);

/** As `patchClip`, for new audio. Other tracks stay where they are. */
export const refillClip = (project, id, change) =>
  rearrange(project, id, change, false);
