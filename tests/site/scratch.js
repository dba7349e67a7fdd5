/**
 * scratch.js
 * Temporary folders, removed when the test file ends.
 */

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

/** `files` maps relative paths to their contents. */
export function writeFiles(folder, files) {
  for (const [path, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), contents);
  }
}

const parent = mkdtempSync(join(tmpdir(), "soundboard-scratch-"));
process.on("exit", () => rmSync(parent, { recursive: true, force: true }));

export function scratchFolder(files = {}) {
  const folder = mkdtempSync(join(parent, "with space "));
  writeFiles(folder, files);
  return folder;
}
