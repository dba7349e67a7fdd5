/**
 * disk.js
 * The phone's storage, shared by the fakes of every library that touches files.
 * Tests may set `disk.freeBytes`, and put other apps' files in `disk.provided`.
 */

import { posix } from "node:path";
import { Platform } from "react-native";

import phoneState from "./phoneState";

const isIos = Platform.OS === "ios";
// The space stands for whatever a real path needs escaped in a URI.
const HOME = isIos ? "/var/mobile/My App" : "/data/user/0/My App";

export const DOCUMENTS = `${HOME}/${isIos ? "Documents" : "files"}`;
export const CACHE = `${HOME}/${isIos ? "Library/Caches" : "cache"}`;
export const LIBRARY = isIos ? `${HOME}/Library` : undefined;

export const disk = phoneState("disk", () => ({
  files: new Map(), // path -> {bytes, modifiedAt}
  folders: new Set(),
  notBackedUp: new Set(),
  provided: new Map(), // content:// URI -> bytes
  freeBytes: Infinity,
}));

export const toUri = (path) =>
  `file://${path.split("/").map(encodeURIComponent).join("/")}`;

export const toPath = (uri) =>
  decodeURIComponent(uri.replace(/^file:\/\//, "")).replace(/\/+$/, "");

export const exists = (path) => disk.files.has(path) || disk.folders.has(path);

export const isOwn = (path) => path.startsWith(`${HOME}/`);

export function makeFolder(path) {
  if (path !== "/") makeFolder(posix.dirname(path));
  disk.folders.add(path);
}

export function entriesIn(path) {
  if (!disk.folders.has(path)) throw new Error(`ENOENT: ${path}`);
  return [...disk.folders, ...disk.files.keys()].filter(
    (entry) => entry !== path && posix.dirname(entry) === path,
  );
}

export function readBytes(path) {
  if (!disk.files.has(path)) throw new Error(`ENOENT: ${path}`);
  return disk.files.get(path).bytes;
}

/** On a full disk, what fits is written before the error. */
export function writeBytes(path, bytes) {
  entriesIn(posix.dirname(path));
  disk.freeBytes += disk.files.get(path)?.bytes.length ?? 0;
  const written = new Uint8Array(bytes.subarray(0, disk.freeBytes));
  disk.freeBytes -= written.length;
  disk.files.set(path, { bytes: written, modifiedAt: Date.now() });
  if (written.length < bytes.length) throw new Error("ENOSPC");
}

export function move(from, to) {
  readBytes(from);
  entriesIn(posix.dirname(to));
  disk.files.set(to, disk.files.get(from));
  disk.files.delete(from);
}

export function remove(path) {
  if (disk.folders.has(path)) {
    entriesIn(path).forEach(remove);
    disk.folders.delete(path);
    disk.notBackedUp.delete(path);
  } else {
    disk.freeBytes += readBytes(path).length;
    disk.files.delete(path);
  }
}

export const filesUnder = (path) =>
  [...disk.files.keys()].filter((file) => file.startsWith(`${path}/`));

export const isBackedUp = (path) =>
  ![CACHE, ...disk.notBackedUp].some((top) => `${path}/`.startsWith(`${top}/`));

[DOCUMENTS, CACHE].forEach(makeFolder);
