/**
 * wakeLock.android.js
 * A packet wakes a sleeping phone for only a moment, too short to store a
 * sound's arrival, fetch it if it is new, and post it.
 */

import phoneSystem from "./phoneSystem.android";

const AWAKE_MS = 10000;

/** The system ends it, so no failure can leave the phone awake. */
export const stayAwakeBriefly = () => phoneSystem.stayAwake(AWAKE_MS);
