/**
 * damage.js
 * Judges stored audio by itself, since a player also fails for reasons of its own.
 */

import { hasAudio, readAudio } from "../files/audioFiles";
import { decodeAudio } from "./audioDecoder";

const SAMPLE_RATE = 44100;

/** True only if it is missing or a decoder refuses it, and not if that cannot be told. */
export async function isDamaged(path) {
  try {
    if (!(await hasAudio(path))) return true;
    await decodeAudio(await readAudio(path), SAMPLE_RATE);
    return false;
  } catch (error) {
    return error?.name === "EncodingError";
  }
}
