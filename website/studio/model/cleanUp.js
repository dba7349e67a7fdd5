/**
 * cleanUp.js
 * Cleaning up a voice gives a clip new audio, under the voice and effects that it had.
 */

import { patchClip } from "./changes.js";
import { applyVoice } from "./clipEffects.js";
import { replaceClipAudio } from "./clips.js";
import { remixRange } from "./exportWindow.js";
import { lengthOf, pickedRange } from "./pickedPart.js";
import { findClip } from "./project.js";
import { atSpeed, fitFades } from "./reshape.js";
import { refillClip, retimeClip } from "./retime.js";
import { heardRange } from "./timing.js";

// As long as a recording can be.
const MAX_SECONDS = 120;

/** The project with a clip as it was recorded: no voice, effects, volume or fades. */
export const withPlainClip = (project, id) =>
  patchClip(applyVoice(project, id, null), id, () => ({
    gain: 0,
    fadeIn: 0,
    fadeOut: 0,
  }));

/** What is cleaned of a plain clip: its picked part, which may be all of it. */
export function cleanUpRange(project, id) {
  const clip = findClip(project, id);
  const range = pickedRange(clip) ?? heardRange(clip);
  return lengthOf(range) <= MAX_SECONDS + 1 ? range : remixRange(project, clip);
}

/**
 * Puts a source that was made from `cleanUpRange`, less its first `skipped`
 * seconds, in the clip's place. The first word stays where it was.
 */
export function keepCleanedUp(project, id, sourceId, skipped) {
  const { name, pitch, speed, effects, voice, fadeIn, fadeOut } = findClip(
    project,
    id,
  );
  // Its threshold was set for noise that is now gone.
  const { gate, ...others } = effects;
  const plain = withPlainClip(project, id);
  const start = cleanUpRange(plain, id).start + skipped;
  const replaced = replaceClipAudio(plain, id, sourceId);
  const placed = refillClip(replaced, id, () => ({ start }));
  return retimeClip(placed, id, (clip) =>
    fitFades({
      ...atSpeed(clip, speed),
      ...{ name, pitch, voice, fadeIn, fadeOut },
      effects: others,
    }),
  );
}
