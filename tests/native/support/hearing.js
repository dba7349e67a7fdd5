/**
 * hearing.js
 * Names what a phone's speaker played, whatever format its system wanted.
 */

import { decode } from "../../support/ffmpeg";
import { DEFAULT_TONE } from "./system";

/** Each clip of the tests has its own length: gives those, in whole seconds. */
export const heardSeconds = (phone) =>
  phone.system.heard.map((sound) =>
    sound === DEFAULT_TONE
      ? sound
      : Math.round(decode(sound).durationMs / 1000),
  );
