/**
 * retime.js
 * When a clip changes speed, direction or audio, the clips that it touches move
 * along and the export window stays on the same material.
 */

import { clamp } from "../../../core/clamp.js";
import { patchClip } from "./changes.js";
import { clipsHeard, MAX_EXPORT, stretchWindow } from "./exportWindow.js";
import { clipDuration, clipEnd, MAX_TIME } from "./timing.js";

// Edges this close touch.
const NEAR = 0.001;

const clipIn = (project, id) => project.clips.find((clip) => clip.id === id);

function shifted(project, clips, seconds) {
  if (seconds === 0) return project;
  const ids = new Set(clips.map(({ id }) => id));
  const shift = (clip) =>
    ids.has(clip.id)
      ? { ...clip, start: clamp(clip.start + seconds, 0, MAX_TIME) }
      : clip;
  return { ...project, clips: project.clips.map(shift) };
}

/** The unbroken run of clips that begins where `clip` ends, on its track. */
function followersOf(project, clip) {
  let end = clipEnd(clip);
  const later = project.clips
    .filter((other) => other.trackId === clip.trackId && other !== clip)
    .filter((other) => other.start > end - NEAR)
    .sort((a, b) => a.start - b.start);
  const run = [];
  for (const other of later) {
    if (other.start > end + NEAR) break;
    run.push(other);
    end = Math.max(end, clipEnd(other));
  }
  return run;
}

/** Changes a clip and moves its followers. `run` is it and them, as they were. */
function ripple(project, id, change) {
  const changed = patchClip(project, id, change);
  if (changed === project) return null;
  const [old, now] = [clipIn(project, id), clipIn(changed, id)];
  const followers = followersOf(project, old);
  const growth = clipEnd(now) - clipEnd(old);
  const { start, length } = project.window;
  const run = [old, ...followers];
  return {
    moved: shifted(changed, followers, growth),
    old,
    now,
    growth,
    run,
    runEnd: Math.max(...run.map(clipEnd)),
    others: clipsHeard(project, {
      start: start + NEAR,
      end: start + length - NEAR,
    }).filter((clip) => !run.includes(clip)),
  };
}

/** Where the window's material is at the new speed, as `[start, length]`. */
function afterSpeed(window, { old, now, growth, runEnd, others }) {
  const { start, length, spill = 0 } = window;
  const end = start + length + spill;
  const scale = old.speed / now.speed;
  const at = (time) =>
    time > clipEnd(old)
      ? time + growth
      : Math.min(time, old.start) + Math.max(0, time - old.start) * scale;
  // A window that reached the end keeps its spare room, for echo and reverb.
  if (end > runEnd - NEAR)
    return [at(start), Math.max(length, runEnd + growth - at(start))];
  // Where it also cuts a clip that has not changed, that part must stay.
  const shared = others.some((clip) => clipEnd(clip) > start + length + NEAR);
  return [at(start), shared ? length + spill : at(end) - at(start)];
}

/** Where it is once the clip is turned round, or null if the window can stay. */
function afterReverse(window, { old, run, others }) {
  const { start, length, spill = 0 } = window;
  const end = start + length + spill;
  const from = Math.max(start, old.start);
  const to = Math.min(end, clipEnd(old));
  const whole = to - from > clipDuration(old) - NEAR;
  // A part that runs on into the next clip is no longer in one piece.
  const runsOn = run.length > 1 && end > to + NEAR;
  if (whole || runsOn || old.loop || to - from < NEAR) return null;
  const mirrored = old.start + clipEnd(old) - to;
  return others.length > 0
    ? [mirrored - (from - start), length + spill]
    : [mirrored, to - from];
}

/** As `patchClip`, for a change of either speed or direction. */
export function retimeClip(project, id, change) {
  const step = ripple(project, id, change);
  if (!step) return project;
  const { moved, old, now, run, runEnd, others } = step;
  const { window } = project;
  const picked =
    window.start < runEnd - NEAR &&
    window.start + window.length > old.start + NEAR &&
    clipsHeard({ ...project, clips: [old] }, { start: 0, end: Infinity })[0];
  const found =
    picked &&
    (now.speed !== old.speed
      ? afterSpeed(window, step)
      : now.reverse !== old.reverse && afterReverse(window, step));
  if (!found) return moved;

  // What was mixed with the picked part goes with it.
  const [start, length] = found;
  const by = start - window.start;
  const mixed = project.clips.filter((clip) =>
    clip.trackId === old.trackId
      ? !run.includes(clip) && others.includes(clip) && clip.start > old.start
      : others.some(({ trackId }) => trackId === clip.trackId),
  );
  const lead = Math.max(0, -start, ...mixed.map((clip) => -clip.start - by));
  const roomy = shifted(moved, moved.clips, lead);
  return stretchWindow(shifted(roomy, mixed, by), start + lead, length);
}

/** As `patchClip`, for new audio, all of which the window then takes in. */
export function refillClip(project, id, change) {
  const step = ripple(project, id, change);
  if (!step) return project;
  const { moved, old, now, growth, run, runEnd, others } = step;
  const { start, length } = project.window;
  const end = start + length;
  const apart = start >= clipEnd(old) || end <= old.start;
  if (apart || (others.length === 0 && run.length === 1))
    return stretchWindow(moved, now.start, MAX_EXPORT);
  const inFollowers = end > clipEnd(old) + NEAR && end < runEnd - NEAR;
  const covering = end < runEnd - NEAR ? 0 : runEnd + growth;
  const kept = inFollowers
    ? end + growth
    : Math.max(covering, others.length > 0 || covering > 0 ? end : 0);
  const from = clamp(start, clipEnd(now) - MAX_EXPORT, now.start);
  return stretchWindow(moved, from, Math.max(kept, clipEnd(now)) - from);
}
