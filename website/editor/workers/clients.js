/**
 * clients.js
 * The page's workers. Files have their own, so that saving one never
 * delays what is heard.
 */

import { decodeForWorker } from "../audio/decoding.js";
import { connect } from "./rpc.js";

/** How many things are worked on at once. */
export const LANES = Math.min(4, navigator.hardwareConcurrency ?? 2);

const startAudioWorker = () =>
  new Worker(new URL("./audio.worker.js", import.meta.url), { type: "module" });

export const audioWorker = connect(startAudioWorker, {
  decode: decodeForWorker,
});

/** The audio worker and, where there are cores for them, some like it that hold no sources. */
export const engineWorkers = Array.from({ length: LANES }, (_, lane) =>
  lane === 0 ? audioWorker : connect(startAudioWorker),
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
