/**
 * audioName.js
 * Stored audio is named by its content, so no name from a file becomes a path.
 */

import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";

const hashInJavaScript = (bytes) => hex.encode(sha256(bytes));

/** `<sha256>.<format>`. Phones pass a native `hashAudio`, as Hermes is slow at it. */
export async function audioName(bytes, format, hashAudio = hashInJavaScript) {
  return `${await hashAudio(bytes)}.${format}`;
}

export const isAudioName = (name) => /^[0-9a-f]{64}\.(mp3|m4a)$/.test(name);
