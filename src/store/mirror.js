/**
 * mirror.js
 * Keeps the store in step with what storage and sync report.
 */

import { audioStored } from "../storage/boardChanges";
import { storedChanged } from "../storage/repository";
import {
  groupMoved,
  networkChanged,
  registrationAnswered,
  relayStateChanged,
  soundArrived,
  swapChanged,
  topicBusy,
} from "../sync/events";
import { setEntry, useAppStore } from "./appStore";
import { presentArrival, presentMove } from "./arrivals";

const entryOf = (table) => (key, value) => setEntry(table, key, value);

/** Gives the way to stop. */
export function startMirroring() {
  const stops = [
    storedChanged.listen((stored) => useAppStore.setState(stored)),
    audioStored.listen((paths) =>
      paths.forEach((path) => setEntry("unplayable", path, undefined)),
    ),
    networkChanged.listen((online) => useAppStore.setState({ online })),
    relayStateChanged.listen(entryOf("relayStates")),
    registrationAnswered.listen(entryOf("registrationProblems")),
    topicBusy.listen(entryOf("topicBusyUntil")),
    swapChanged.listen(entryOf("swaps")),
    soundArrived.listen(presentArrival),
    groupMoved.listen(presentMove),
  ];
  return () => stops.forEach((stop) => stop());
}
