/** AsyncStorage: each write is whole or fails, and a full disk fails it. */

import { disk } from "../../support/disk";
import phoneState from "../../support/phoneState";

const texts = phoneState("storage", () => new Map());

export default {
  getAllKeys: async () => [...texts.keys()],
  getItem: async (key) => texts.get(key) ?? null,
  multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),

  async setItem(key, text) {
    if (text.length > disk.freeBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    texts.set(key, text);
  },

  async removeItem(key) {
    texts.delete(key);
  },
};
