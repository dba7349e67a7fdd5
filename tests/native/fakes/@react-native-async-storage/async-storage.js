/**
 * AsyncStorage: each write is whole or fails, and a full disk fails it. On iOS
 * the process goes on reading the text that it failed to write.
 */

import { disk } from "../../support/disk";
import phoneState from "../../support/phoneState";
import { isAndroid } from "../../support/system";

const texts = phoneState("storage", () => new Map());

const cache = new Map();
const read = (key) => cache.get(key) ?? texts.get(key) ?? null;

export default {
  getAllKeys: async () => [...texts.keys()],
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),

  async setItem(key, text) {
    if (!isAndroid) cache.set(key, text);
    if (text.length > disk.freeBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    texts.set(key, text);
  },

  async removeItem(key) {
    cache.delete(key);
    texts.delete(key);
  },
};
