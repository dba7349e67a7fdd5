/**
 * startApp.js
 * Loads the store and starts listening, with or without a screen.
 */

import { useAppStore } from "./appStore";
import { sweepAudio } from "./boardChanges";
import { startConnections } from "./connections";
import { startDeviceSync } from "./deviceSync";
import { loadRecords } from "./records";

let starting = null;

async function start() {
  try {
    await loadRecords();
  } catch (loadError) {
    starting = null;
    useAppStore.setState({ loadError });
    return;
  }
  useAppStore.setState({ loaded: true, loadError: null });
  startConnections();
  startDeviceSync();
}

/** Does its work once. If loading fails it sets `loadError`, and may be called again. */
export function startApp() {
  starting ??= start();
  return starting;
}

/** Housekeeping that can wait until the first screen is up. */
export function tidyUp() {
  sweepAudio().catch(console.warn);
}
