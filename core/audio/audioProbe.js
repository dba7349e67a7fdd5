/**
 * audioProbe.js
 * Tells from its content whether a file is playable audio, and how long it is.
 */

import { UserError } from "../errors.js";
import { looksLikeM4a, m4aDurationMs } from "./m4aProbe.js";
import { indexMp3 } from "./mp3Index.js";

/** Gives `{format: "mp3" | "m4a", durationMs}`, or null for anything else. */
export function probeAudio(bytes) {
  if (looksLikeM4a(bytes)) {
    const durationMs = m4aDurationMs(bytes);
    return durationMs && { format: "m4a", durationMs };
  }
  try {
    const { durationMs } = indexMp3(bytes);
    return durationMs > 0 ? { format: "mp3", durationMs } : null;
  } catch (error) {
    if (error instanceof UserError) return null;
    throw error;
  }
}
