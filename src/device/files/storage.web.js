/**
 * storage.web.js
 * Text by key, in IndexedDB: unlike localStorage it has transactions, so two
 * tabs cannot overwrite each other's changes.
 */

import { openDB } from "idb";

const STORE = "records";
const otherTabs = new BroadcastChannel("group-soundboard-records");
let opening = null;

function database() {
  opening ??= openDB("group-soundboard", 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    terminated: () => (opening = null),
  }).catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}

export async function readAllStored() {
  const { store } = (await database()).transaction(STORE);
  const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return keys.map((key, index) => [key, texts[index]]);
}

export const readStored = async (key) =>
  (await (await database()).get(STORE, key)) ?? null;

export async function changeStored(key, change) {
  const { store, done } = (await database()).transaction(STORE, "readwrite");
  async function write() {
    const before = (await store.get(key)) ?? null;
    const after = change(before);
    if (after === before) return false;
    await (after === null ? store.delete(key) : store.put(after, key));
    return true;
  }
  const [changed] = await Promise.all([write(), done]);
  if (changed) otherTabs.postMessage(key);
}

export function onStoredElsewhere(listener) {
  otherTabs.onmessage = ({ data }) => listener(data);
}

/** Without this a browser may clear a site's data when the disk runs low. */
export function askToKeepStorage() {
  navigator.storage?.persist();
}
