/**
 * backoff.js
 * How long to wait before trying a relay or a member again.
 */

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 20000;

/** Doubles with each failure. The jitter spreads out a crowd that lost one relay. */
export function backoffMs(
  failures,
  { random = Math.random, longestMs = LONGEST_WAIT_MS } = {},
) {
  const ceiling = Math.min(longestMs, FIRST_WAIT_MS * 2 ** failures);
  return (ceiling * (1 + random())) / 2;
}
