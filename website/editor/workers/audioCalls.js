/**
 * audioCalls.js
 * The audio worker holds the sources and makes every sound. It starts small, so
 * that a file opens at once, and loads the engine when there is something to render.
 */

import { newMpegDecoder } from "../formats/mp3.js";
import { openLine } from "./rpc.js";
import { forgetSource, outlineChunk, shelveSource } from "./sourceShelf.js";

const loadEngine = () => import("./engineCalls.js");

const browser = {
  decode: async (...what) =>
    (await line.call("decode", ...what)).audio.channels,
};

export const line = openLine(self, {
  openSource: (id, file) => shelveSource(id, file, browser),
  outlineChunk,
  forgetSource,
  async prepare() {
    const [decoder] = await Promise.all([newMpegDecoder(), loadEngine()]);
    decoder.free();
  },
  engine: async (method, ...args) =>
    (await loadEngine()).default[method](...args),
});
