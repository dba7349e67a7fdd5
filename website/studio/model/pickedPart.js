/**
 * pickedPart.js
 * A clip's settings as they apply to the part that is exported. Where the
 * export window cuts the clip, the fade that is heard is the window's.
 */

import { updateClip } from "./clips.js";
import { fadeWindow } from "./exportWindow.js";
import { findClip } from "./project.js";
import { clipEnd, INSTANT } from "./timing.js";

/** The names of the fades at whose end of the clip the window cuts it. */
function cutFades(clip, { start, length }) {
  const cuts = (time) =>
    clip.start + INSTANT < time && time < clipEnd(clip) - INSTANT;
  return [cuts(start) && "fadeIn", cuts(start + length) && "fadeOut"].filter(
    Boolean,
  );
}

/** The clip, with the fades that its exported part has. */
export function pickedSettings(clip, window) {
  const fades = cutFades(clip, window).map((name) => [name, window[name] ?? 0]);
  return { ...clip, ...Object.fromEntries(fades) };
}

/** As `updateClip`, but fades go to the exported part. */
export function updatePicked(project, id, changes) {
  const [own, fades] = [{ ...changes }, {}];
  for (const name of cutFades(findClip(project, id), project.window)) {
    fades[name] = own[name];
    delete own[name];
  }
  return updateClip(fadeWindow(project, fades), id, own);
}
