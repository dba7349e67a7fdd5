/**
 * until.js
 * Waits for a condition rather than for a time.
 */

import { setTimeout as sleep } from "node:timers/promises";

/** Retries `check` until it gives something truthy, and gives that. */
export async function until(check) {
  // Made now, so that its stack names the caller.
  const failure = new Error("This never happened.");
  // Tries, not a deadline, which one slow compile could use up.
  for (let tries = 0; tries < 2000; tries++, await sleep(10)) {
    const result = await check();
    if (result) return result;
  }
  throw failure;
}
