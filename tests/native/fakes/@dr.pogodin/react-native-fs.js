/**
 * react-native-fs.js
 * Keeps these rules of the real one: `file://` is dropped but nothing is
 * decoded, Android reads `content://`, iOS never copies or moves over a file,
 * and reading past the end fails on Android.
 */

import { posix } from "node:path";
import { Platform } from "react-native";

import * as storage from "../../support/disk";

const { disk } = storage;
const isIos = Platform.OS === "ios";

export const DocumentDirectoryPath = storage.DOCUMENTS;
export const CachesDirectoryPath = storage.CACHE;
export const LibraryDirectoryPath = storage.LIBRARY;

const plain = (path) =>
  path.replace(/^(file:\/\/)?(\/private)?/, "").replace(/\/+$/, "");

const contents = (path) =>
  (!isIos && disk.provided.get(path)) || storage.readBytes(plain(path));

function target(path) {
  if (isIos && storage.exists(plain(path))) throw new Error(`EEXIST: ${path}`);
  return plain(path);
}

export async function exists(path) {
  return storage.exists(plain(path));
}

export async function mkdir(path, { NSURLIsExcludedFromBackupKey } = {}) {
  storage.makeFolder(plain(path));
  if (NSURLIsExcludedFromBackupKey) disk.notBackedUp.add(plain(path));
}

export async function readdir(path) {
  return storage.entriesIn(plain(path)).map((entry) => posix.basename(entry));
}

export async function read(path, length, position, encoding) {
  const part = contents(path).subarray(position, position + length);
  if (part.length === 0 && !isIos) throw new Error("len is negative");
  return Buffer.from(part).toString(encoding);
}

export async function writeFile(path, text, encoding = "utf8") {
  storage.writeBytes(plain(path), Buffer.from(text, encoding));
}

export async function copyFile(from, to) {
  storage.writeBytes(target(to), contents(from));
}

export async function moveFile(from, to) {
  storage.move(plain(from), target(to));
}

export async function touch(path, modifiedAt) {
  storage.readBytes(plain(path));
  disk.files.get(plain(path)).modifiedAt = modifiedAt.getTime();
}

export async function unlink(path) {
  storage.remove(plain(path));
}
