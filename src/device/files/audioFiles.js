/**
 * audioFiles.js
 * The stored audio on phones. A `path` is `<groupId>/<sha256>.<format>`.
 */

import { mkdir, touch } from "@dr.pogodin/react-native-fs";
import { hex } from "@scure/base";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { discard, pathOf, uniqueName, writeScratchFile } from "./scratchFiles";

const root = () => new Directory(Paths.document, "sounds");
const fileAt = (path) => new File(root(), path);

export const audioUri = (path) => fileAt(path).uri;

/** The file is whole or absent, whenever the app is killed or the disk fills. */
export async function writeAudio(path, bytes) {
  const file = fileAt(path);
  const draft = writeScratchFile(uniqueName(file.extension), bytes);
  try {
    await mkdir(pathOf(file.parentDirectory.uri), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // Nothing here can move onto an existing file. As the name is the content's
    // hash, one that differs is damaged, and no loss.
    if (file.exists && file.md5 === draft.md5) {
      await touch(pathOf(file.uri), new Date());
    } else {
      discard(file);
      new File(draft.uri).moveSync(file);
    }
  } finally {
    discard(draft);
  }
}

export async function hasAudio(path) {
  return fileAt(path).exists;
}

export async function readAudio(path) {
  return fileAt(path).bytes();
}

export async function removeAudio(path) {
  discard(fileAt(path));
}

/** Gives `[{path, savedAt}]`. */
export async function listAudio() {
  if (!root().exists) return [];
  return root()
    .list()
    .filter((entry) => entry instanceof Directory)
    .flatMap((group) =>
      group.list().map((file) => ({
        path: `${group.name}/${file.name}`,
        savedAt: file.lastModified,
      })),
    );
}

export async function hashAudio(bytes) {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return hex.encode(new Uint8Array(hash));
}
