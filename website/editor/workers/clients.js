/**
 * clients.js
 * The page's two workers. Files have their own, so that saving one never
 * delays what is heard.
 */

import { decodeForWorker } from "../audio/decoding.js";
import { connect } from "./rpc.js";

export const audioWorker = connect(
  () =>
    new Worker(new URL("./audio.worker.js", import.meta.url), {
      type: "module",
    }),
  { decode: decodeForWorker },
);

export const filesWorker = connect(
  () =>
    new Worker(new URL("./files.worker.js", import.meta.url), {
      type: "module",
    }),
);

const warmed = new Set();

/** Loads a worker's code ahead of need. A failure shows when it is really used. */
export function warmUp(worker) {
  if (!warmed.has(worker)) worker("prepare").catch(() => {});
  warmed.add(worker);
}
