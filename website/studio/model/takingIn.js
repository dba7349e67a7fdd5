/**
 * takingIn.js
 * The one press that takes in what the export leaves out.
 */

import { patchClips } from "./changes.js";
import { CLIP_PARAMS } from "./clips.js";
import {
  audibleStretches,
  exportRange,
  leftOut,
  MAX_EXPORT,
  pickAll,
} from "./exportWindow.js";
import { lengthOf, pickedRange, spanOf, WHOLE } from "./pickedPart.js";
import { atSpeed } from "./reshape.js";
import { clipEnd, clipTail, heardRange, INSTANT } from "./timing.js";
import { audibleClips } from "./tracks.js";

// Any faster, and speech is hard to follow.
const MAX_HURRY = 2;
const MAX_SPEED = CLIP_PARAMS.find(({ id }) => id === "speed").max;

function withoutGaps(project) {
  const stretches = audibleStretches(project);
  const gapsBefore = (time) =>
    stretches
      .slice(1)
      .map(({ start }, at) => Math.min(start, time) - stretches[at].end)
      .reduce((total, gap) => total + Math.max(0, gap), 0);
  return patchClips(project, ({ start }) => ({
    start: start - gapsBefore(start),
  }));
}

/** All of it faster, at the same pitch. Echo and reverb keep their length. */
function hurried(project) {
  const { start } = audibleStretches(project)[0];
  const needed = audibleClips(project).map(
    (clip) =>
      (clipEnd(clip) - start) / Math.max(0, MAX_EXPORT - clipTail(clip)),
  );
  const rate = Math.max(1, ...needed);
  const tooFast = ({ speed }) => speed * rate > MAX_SPEED;
  if (rate > MAX_HURRY || project.clips.some(tooFast)) return project;
  return patchClips(project, (clip) => ({
    ...atSpeed(clip, clip.speed * rate),
    start: start + (clip.start - start) / rate,
  }));
}

/** Beside a song, which never fits, the sounds that do. */
function withShortSounds(project) {
  const taken = patchClips(project, (clip) =>
    lengthOf(heardRange(clip)) <= MAX_EXPORT ? { picked: WHOLE } : {},
  );
  const picked = audibleClips(taken).flatMap((clip) => pickedRange(clip) ?? []);
  const fits =
    lengthOf(spanOf(picked)) <= lengthOf(exportRange(taken)) + INSTANT;
  return fits && leftOut(taken) < leftOut(project) - INSTANT ? taken : null;
}

/** `{label, project}` for the gentlest edit that does it, or null if none can or need. */
export function wayIn(project) {
  if (leftOut(project) === 0) return null;
  const all = pickAll(project);
  const closed = withoutGaps(all);
  const whole = [
    { label: "Take it in", project: all },
    { label: "Close the gaps to fit", project: closed },
    { label: "Speed up to fit", project: hurried(closed) },
  ].find((way) => leftOut(way.project) === 0);
  if (whole) return whole;
  const short = withShortSounds(project);
  return short && { label: "Take in the short sounds", project: short };
}
