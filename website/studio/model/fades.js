/**
 * fades.js
 * The fades that are heard: a clip's own, or the crossfade where it overlaps
 * another clip on its track.
 */

import { clipEnd, INSTANT } from "./timing.js";

/** An equal-power curve, so that a crossfade does not sag in the middle. */
export function fadeGain(along) {
  return Math.sin((along * Math.PI) / 2);
}

/** A clip that lies wholly within another is simply mixed with it. */
function crossfade(first, second) {
  const staggered =
    first.start < second.start - INSTANT &&
    clipEnd(first) < clipEnd(second) - INSTANT;
  const overlap = clipEnd(first) - second.start;
  return staggered && overlap > INSTANT ? overlap : 0;
}

export function clipFades(project, clip) {
  let { fadeIn, fadeOut } = clip;
  for (const other of project.clips) {
    if (other.trackId !== clip.trackId) continue;
    fadeIn = Math.max(fadeIn, crossfade(other, clip));
    fadeOut = Math.max(fadeOut, crossfade(clip, other));
  }
  return { fadeIn, fadeOut };
}
