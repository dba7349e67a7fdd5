/**
 * startApp.js
 * Loads the store and starts listening, with or without a screen.
 */

import { sweepAudio } from "../storage/boardChanges";
import { loadStored } from "../storage/repository";
import { startConnections } from "../sync/connections";
import { startSwapping } from "../sync/swap/rounds";
import { useAppStore } from "./appStore";
import { startDeviceSync } from "./deviceSync";
import { startMirroring } from "./mirror";
import { startNumberingNamesakes } from "./namesakes";

let starting = null;

async function start() {
  const stopMirroring = startMirroring();
  try {
    await loadStored();
  } catch (loadError) {
    stopMirroring();
    starting = null;
    useAppStore.setState({ loadError });
    return;
  }
  useAppStore.setState({ loaded: true, loadError: null });
  startSwapping();
  startNumberingNamesakes();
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
