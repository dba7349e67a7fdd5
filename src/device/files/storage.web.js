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
  return new Map(keys.map((key, index) => [key, texts[index]]));
}

const read = (store, keys) =>
  Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));

export const readStored = async (keys) =>
  read((await database()).transaction(STORE).store, keys);

export async function changeStored(keys, change) {
  const transaction = (await database()).transaction(STORE, "readwrite");
  const { store, done } = transaction;
  async function write() {
    const writes = change(await read(store, keys));
    try {
      for (const [key, text] of writes) {
        await (text === null ? store.delete(key) : store.put(text, key));
      }
    } catch (error) {
      // A request that fails aborts it, but one that throws at once does not.
      if (!transaction.error) transaction.abort();
      throw error;
    }
    return writes.length > 0;
  }
  const [changed] = await Promise.all([write(), done]);
  if (changed) otherTabs.postMessage(keys);
}

export function onStoredElsewhere(listener) {
  otherTabs.onmessage = ({ data }) => listener(data);
}

/** Without this a browser may clear a site's data when the disk runs low. */
export function askToKeepStorage() {
  navigator.storage?.persist();
}
