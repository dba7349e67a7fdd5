/**
 * support.js
 * Boards with no real audio, and devices that edit and swap them.
 */

import { createBoard, putSound } from "../../core/board/board.js";
import { readManifest, writeManifest } from "../../core/file/manifest.js";
import { newTopic, uuidFrom } from "../../core/identity.js";
import { randomBytes } from "../support/boards.js";

export const START = Date.UTC(2030, 0, 1);

export const idOf = (name) => uuidFrom(String(name));

export const sound = (name, fields) => ({
  id: idOf(name),
  label: `S${name}`,
  emoji: "🔔",
  colour: "#E12504",
  durationMs: 500,
  audio: `${name}.mp3`,
  ...fields,
});

/** Device `number` edits, `seconds` after the start. */
export const by = (number, seconds) => ({
  author: String(number).repeat(16),
  now: START + seconds * 1000,
});

export const emptyBoard = createBoard({
  name: "Family",
  emoji: "🏠",
  ...newTopic(randomBytes),
});

export const withSounds = (board, names, edit) =>
  names.reduce((next, name) => putSound(next, sound(name), edit), board);

export const upTo = (count) => Array.from({ length: count }, (_, n) => n);

export const boardOf = (count) => withSounds(emptyBoard, upTo(count), by(0, 0));

export const labels = (sounds) => sounds.map(({ label }) => label);

/** The board in a manifest, perhaps with one sound's audio lost. */
export function fromManifest(manifest, damagedId) {
  const read = readManifest(JSON.parse(JSON.stringify(manifest)));
  const sounds = read.sounds.map(({ file, ...fields }) => ({
    ...fields,
    audio: file === "missing.mp3" || fields.id === damagedId ? null : file,
  }));
  return { ...read, sounds };
}

/** The board as a friend gets it. */
export const viaFile = (board, damagedId) =>
  fromManifest(writeManifest(board), damagedId);
