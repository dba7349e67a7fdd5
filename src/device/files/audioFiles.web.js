/**
 * audioFiles.web.js
 * The stored audio in a browser: IndexedDB, where each write is all or nothing.
 */

import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";
import { openDB } from "idb";

import { UserError } from "../../../core/errors";

const NAME = "group-soundboard-audio";
const VERSION = 1;
// Times are kept apart, so that listing them loads no audio.
const STORES = ["bytes", "savedAt"];

let opening;

function database() {
  const forget = () => (opening = undefined);
  opening ??= openDB(NAME, VERSION, {
    upgrade: (db) => STORES.forEach((name) => db.createObjectStore(name)),
    terminated: forget,
  }).catch((error) => {
    forget();
    throw error;
  });
  return opening;
}

async function change(apply) {
  const transaction = (await database()).transaction(STORES, "readwrite", {
    durability: "strict",
  });
  const stores = STORES.map((name) => transaction.objectStore(name));
  await Promise.all([transaction.done, ...apply(...stores)]);
}

export async function writeAudio(path, bytes) {
  try {
    await change((audio, times) => [
      // A copy, or a view would be stored with the whole buffer behind it.
      audio.put(bytes.slice(), path),
      times.put(Date.now(), path),
    ]);
  } catch (error) {
    if (error?.name !== "QuotaExceededError") throw error;
    throw new UserError("There isn't enough free space in this browser.");
  }
}

export async function hasAudio(path) {
  return (await (await database()).count("bytes", path)) > 0;
}

export async function readAudio(path) {
  const bytes = await (await database()).get("bytes", path);
  if (!bytes) throw new Error(`No audio is stored as ${path}.`);
  return bytes;
}

export function removeAudio(path) {
  return change((...stores) => stores.map((store) => store.delete(path)));
}

/** Gives `[{path, savedAt}]`. */
export async function listAudio() {
  const { store } = (await database()).transaction("savedAt");
  const [paths, times] = await Promise.all([
    store.getAllKeys(),
    store.getAll(),
  ]);
  return paths.map((path, i) => ({ path, savedAt: times[i] }));
}

export async function hashAudio(bytes) {
  // Pages on plain HTTP have no `crypto.subtle`.
  const hash = crypto.subtle
    ? new Uint8Array(await crypto.subtle.digest("SHA-256", bytes))
    : sha256(bytes);
  return hex.encode(hash);
}
