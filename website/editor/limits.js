/**
 * limits.js
 * What the editor takes in. The limits of a finished sound are in core/limits.js.
 */

import { UserError } from "../../core/errors.js";
import { MEGABYTE } from "../../core/limits.js";

export const MAX_FILE_BYTES = 200 * MEGABYTE;
// An MP3 is decoded a chunk at a time, so only its waveform grows with length.
export const MAX_MP3_SECONDS = 3 * 60 * 60;
// Other formats are decoded whole: 10 minutes of stereo take 212 MB.
export const MAX_DECODED_SECONDS = 10 * 60;
export const MIN_RECORDING_SECONDS = 0.3;
export const MAX_RECORDING_SECONDS = 120;

/** Sources are decoded and drawn in chunks of this many frames: 6 s at 44.1 kHz. */
export const CHUNK_FRAMES = 2 ** 18;

/** Refuses a file before any of it is read. */
export function checkSize({ size }, limit) {
  if (size === 0) throw new UserError("It is empty.");
  if (size > limit) {
    throw new UserError(
      `It is ${Math.ceil(size / MEGABYTE)} MB, and the limit is ${limit / MEGABYTE} MB.`,
    );
  }
}
