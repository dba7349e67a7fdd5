/**
 * engine.js
 * Calls the engine in the audio worker.
 */

import { storedFile } from "../storage/files.js";
import { audioWorker } from "../workers/clients.js";
import { openSourcesOf } from "./sources.js";

export const callEngine = (method, ...args) =>
  audioWorker("engine", method, ...args);

/** Calls it with a project, once the worker has all that the clips play. */
export async function callOnProject(method, project, ...args) {
  const sources = await openSourcesOf(project, storedFile);
  return callEngine(method, { ...project, sources }, ...args);
}
