/**
 * audio.worker.js
 * Holds the sources and makes every sound. It starts small, so that a file
 * opens at once, and loads the engine when there is something to render.
 */

import { serve } from "./rpc.js";
import {
  cutChunk,
  forgetSource,
  openMp3,
  prepareDecoder,
  putChunk,
} from "./sourceShelf.js";

const loadEngine = () => import("./engineCalls.js");

serve({
  openMp3,
  cutChunk,
  putChunk,
  forgetSource,
  // Streamed, so that a large file is not in memory twice.
  copyFile: (file) => new Response(file.stream()).blob(),
  prepare: () => Promise.all([loadEngine(), prepareDecoder()]).then(() => {}),
  engine: async (method, ...args) =>
    (await loadEngine()).default[method](...args),
});
