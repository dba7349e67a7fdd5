/**
 * log.js
 * The relay's log. Requests are never logged, and neither is an error's text,
 * which may quote a key or an address.
 */

// One line for each kind of fault in this time, however often it happens.
const QUIET_MS = 60_000;

export const log = {
  info: (line) => console.log(line),
  warn: (line) => console.error(line),
};

/** Names an error by its code (SQLITE_FULL), Redis prefix (OOM) or class. */
export function errorCode(error) {
  return error.code ?? /^[A-Z]{3,}\b/.exec(error.message)?.[0] ?? error.name;
}

/** Gives a function that logs an unexpected error. */
export function createFaultLog(output) {
  const loggedAt = new Map();
  return function logFault(error) {
    const code = errorCode(error);
    const now = performance.now();
    if (now - loggedAt.get(code) < QUIET_MS) return;
    loggedAt.set(code, now);
    const place = /[\w-]+\.js:\d+/.exec(error.stack)?.[0] ?? "an unknown place";
    output.warn(`The relay could not do its work: ${code} at ${place}`);
  };
}
