/**
 * refusals.js
 * Why a file cannot be opened, by the name of its format, and what to do then.
 */

import { UserError } from "../../../core/errors.js";

const CONVERT = "Convert it to MP3 or WAV, with VLC or Audacity for example.";

export const unsupported = (format) =>
  new UserError(`It is ${format}, which the editor can't open.`, CONVERT);

export const damaged = (format) =>
  new UserError(
    `It is ${format}, but its sound is damaged, cut short or of a rare kind.`,
    `If it plays elsewhere: ${CONVERT}`,
  );

export const notSound = (what) =>
  new UserError(`It is ${what}.`, "Choose a sound, or a video with sound.");

/** Loads a decoder that the offline copy of the editor may not have yet. */
export const fetched = (loading) =>
  loading.catch(() => {
    throw new UserError(
      "The part of the editor that reads this format could not be loaded.",
      "Check your connection, then reload the page.",
    );
  });
