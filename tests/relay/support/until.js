/**
 * until.js
 * Waits for a condition instead of for a length of time.
 */

import { setTimeout as sleep } from "node:timers/promises";

// Only a guard against hanging, so it leaves room for a very busy machine.
export const PATIENCE_MS = 60_000;

/** Gives the first truthy result of `check`. A check that throws is tried again. */
export async function until(check) {
  const deadline = performance.now() + PATIENCE_MS;
  let cause;
  for (let pauseMs = 1; performance.now() < deadline; pauseMs += 1) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(Math.min(pauseMs, 50));
  }
  throw new Error(`Never became true: ${check}`, { cause });
}
