/**
 * sounds.js
 * Plain tones to edit, and measuring what comes out.
 */

import { encodeWav } from "../../../core/audio/wav.js";
import { levelAt, mono, part, sine } from "../../engine/signals.js";

export const toneFile = (hz, seconds, level) =>
  encodeWav(mono(sine(hz, seconds, level)));

/** How strong `hz` is in the tenth of a second around `time`. */
export const toneAt = ({ channels }, hz, time) =>
  levelAt(part(channels[0], time - 0.05, time + 0.05), hz);
