/**
 * storage.js
 * Text by key, on a phone. Callers run one change at a time.
 */

import AsyncStorage from "@react-native-async-storage/async-storage";

/** Every `[key, text]`. */
export const readAllStored = async () =>
  AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

export const readStored = (key) => AsyncStorage.getItem(key);

/** Replaces a key's text with `change(text)`. Null stands for no text. */
export async function changeStored(key, change) {
  const before = await AsyncStorage.getItem(key);
  const after = change(before);
  if (after === before) return;
  if (after === null) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, after);
}

// A phone runs one copy of the app, and does not evict its data.
export function onStoredElsewhere() {}
export function askToKeepStorage() {}
