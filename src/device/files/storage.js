/**
 * storage.js
 * Text by key, on a phone. Null stands for no text. Callers run one change at a time.
 */

import AsyncStorage from "@react-native-async-storage/async-storage";

/** A Map of every key's text. */
export const readAllStored = async () =>
  new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

export async function readStored(keys) {
  const texts = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => texts.get(key) ?? null);
}

const write = (key, text) =>
  text === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, text);

/**
 * `change(texts)` gets the texts of `keys`, and gives the `[key, text]` pairs to
 * write. A failure undoes them all, but a kill can stop them after any one.
 */
export async function changeStored(keys, change) {
  const before = await readStored(keys);
  const begun = [];
  try {
    for (const [key, text] of change(before)) {
      // iOS caches a text even when writing it fails, and would give it back next.
      begun.unshift(key);
      await write(key, text);
    }
  } catch (error) {
    for (const key of begun) {
      await write(key, before[keys.indexOf(key)]).catch(() => {});
    }
    throw error;
  }
}

// A phone runs one copy of the app, and does not evict its data.
export function onStoredElsewhere() {}
export function askToKeepStorage() {}
