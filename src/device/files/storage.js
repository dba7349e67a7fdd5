/**
 * storage.js
 * Text by key, on a phone. Callers run one change at a time.
 */

import AsyncStorage from "@react-native-async-storage/async-storage";

/** Every `[key, text]`. */
export const readAllStored = async () =>
  AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

export const readStored = (key) => AsyncStorage.getItem(key);

const write = (key, text) =>
  text === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, text);

/** Replaces a key's text with `change(text)`. Null stands for no text. */
export async function changeStored(key, change) {
  const before = await AsyncStorage.getItem(key);
  const after = change(before);
  if (after === before) return;
  try {
    await write(key, after);
  } catch (error) {
    // iOS caches a text even when writing it fails, and would give it back next.
    await write(key, before).catch(() => {});
    throw error;
  }
}

// A phone runs one copy of the app, and does not evict its data.
export function onStoredElsewhere() {}
export function askToKeepStorage() {}
