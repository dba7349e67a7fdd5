/**
 * limits.js
 * What the editor takes in. The limits of a finished sound are in core/limits.js.
 */

import { UserError } from "../../core/errors.js";
import { MEGABYTE } from "../../core/limits.js";

export const MAX_FILE_BYTES = 4096 * MEGABYTE;
// Of a file only the sound is kept, and that has to fit in a project file.
export const MAX_SOUND_BYTES = 500 * MEGABYTE;
// A source is decoded a chunk at a time, so only its waveform grows with length.
export const MAX_SOURCE_SECONDS = 3 * 60 * 60;
export const MIN_RECORDING_SECONDS = 0.3;
export const MAX_RECORDING_SECONDS = 120;

/** Sources are decoded and drawn in chunks of this many frames: 6 s at 44.1 kHz. */
export const CHUNK_FRAMES = 2 ** 18;

const SHORTEN = "Cut out the part you want with another app, and add that.";

/** Refuses a file before any of it is read. */
export function checkSize({ size }, limit) {
  if (size === 0) throw new UserError("It is empty.");
  if (size > limit) {
    throw new UserError(
      `It is ${Math.ceil(size / MEGABYTE)} MB, and the limit is ${limit / MEGABYTE} MB.`,
    );
  }
}

export function checkSoundBytes(bytes) {
  if (bytes <= MAX_SOUND_BYTES) return;
  throw new UserError(
    `Its sound takes more than the limit of ${MAX_SOUND_BYTES / MEGABYTE} MB.`,
    SHORTEN,
  );
}

export function checkSourceSeconds(seconds) {
  if (seconds <= MAX_SOURCE_SECONDS) return;
  throw new UserError(
    `It is longer than the limit of ${MAX_SOURCE_SECONDS / 3600} hours.`,
    SHORTEN,
  );
}
