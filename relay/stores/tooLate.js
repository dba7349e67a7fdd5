/**
 * tooLate.js
 * The refusal of a send that is past its deadline, and that the store does not hold.
 */

import { BING_LIFETIME_MS, KEPT_BINGS } from "../../core/limits.js";
import { Refusal } from "../errors.js";

/**
 * That proves that the bing never went out only as far back as `keptSince`.
 * Older ones may have been pushed out, or lost while the store was out of
 * sight: `watchedMs` is how long this process has had it without a break.
 */
export function tooLate({ now, watchedMs, count, oldestAt }) {
  const keptSince = Math.max(
    now - Math.min(watchedMs, BING_LIFETIME_MS),
    count >= KEPT_BINGS ? oldestAt : 0,
  );
  return new Refusal("too_late", { details: { now, keptSince } });
}
