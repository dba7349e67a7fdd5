/**
 * scratchFiles.js
 * Short-lived files in the phone's cache, for libraries that take no bytes.
 */

import { Directory, File, Paths } from "expo-file-system";

import { UserError } from "../../../core/errors";
import { MEGABYTE } from "../../../core/limits";

// A disk refuses writes a little before it counts as full.
const SPARE_BYTES = MEGABYTE;

let folder;
let count = 0;

/** react-native-fs takes paths, and does not decode a `file://` URI itself. */
export const pathOf = (uri) =>
  uri.startsWith("file://") ? decodeURIComponent(uri.slice(7)) : uri;

export function discard(entry) {
  if (entry.exists) entry.delete();
}

/** A file that does not exist yet. The first call clears what the last run left. */
export function scratchFile(name) {
  if (!folder) {
    folder = new Directory(Paths.cache, "scratch");
    discard(folder);
  }
  // The system may empty the cache at any time.
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  discard(file);
  return file;
}

export const uniqueName = (extension) => `${count++}${extension}`;

/** The libraries word a full disk in many ways, so this asks the disk. */
export const explainWriteFailure = (error, size) =>
  Paths.availableDiskSpace < size + SPARE_BYTES
    ? new UserError(
        "There isn't enough free space on this phone.",
        "Nothing was changed. Free some space and try again.",
      )
    : error;

export function writeScratchFile(name, bytes) {
  let file;
  try {
    file = scratchFile(name);
    file.write(bytes);
    // Android ends a write early, without an error, when the disk fills.
    if (file.size !== bytes.length) throw new Error("The write was cut short.");
    return file;
  } catch (error) {
    if (file) discard(file);
    throw explainWriteFailure(error, bytes.length);
  }
}
