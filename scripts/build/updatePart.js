/**
 * updatePart.js
 * Brings one part of the built site up to date.
 *
 * A part is built in a folder of its own and then moved into place. Its record
 * lists its files, and gets the sources' fingerprint only after the last move,
 * so a build that fails or is killed never looks fresh.
 */

import fs from "node:fs";
import { dirname, join } from "node:path";
import { compressFolder } from "./compress.js";
import { fingerprint, listFiles } from "./files.js";

const RECORD_FORMAT = 1;

function readRecord(path) {
  try {
    const record = JSON.parse(fs.readFileSync(path, "utf8"));
    if (record.format === RECORD_FORMAT) return record;
  } catch {
    // A missing or damaged record only means another build.
  }
  return { files: [] };
}

function writeRecord(path, record) {
  fs.writeFileSync(path, JSON.stringify({ format: RECORD_FORMAT, ...record }));
}

/**
 * `part` is `{name, sources, build(folder)}`, with sources relative
 * to `root`. Tells whether it had to be built.
 */
export async function updatePart(part, { root, dist, onStart }) {
  const workshop = join(dist, ".build");
  const recordPath = join(workshop, `${part.name}.json`);
  const sources = fingerprint(root, part.sources);
  const previous = readRecord(recordPath);
  const isThere = (file) => fs.existsSync(join(dist, file));
  if (previous.sources === sources && previous.files.every(isThere)) {
    return false;
  }

  onStart?.();
  fs.mkdirSync(workshop, { recursive: true });
  const folder = fs.mkdtempSync(join(workshop, `${part.name}-`));
  try {
    await part.build(folder);
    await compressFolder(folder);
    const files = listFiles(folder);
    const obsolete = previous.files.filter((file) => !files.includes(file));

    writeRecord(recordPath, { files: [...files, ...obsolete] });
    for (const file of files) {
      fs.mkdirSync(dirname(join(dist, file)), { recursive: true });
      fs.renameSync(join(folder, file), join(dist, file));
    }
    for (const file of obsolete) fs.rmSync(join(dist, file), { force: true });
    writeRecord(recordPath, { sources, files });
    return true;
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
