/**
 * checkRelay.js
 * Asks an address whether it is a working relay, before anything comes to depend on it.
 */

import { UserError } from "../../core/errors";
import { relayHost } from "../../core/wire/relayAddress";

const DEADLINE_MS = 8000;

/** Rejects with a UserError that says what was found there instead. */
export async function checkRelay(relay) {
  const host = relayHost(relay);
  const abort = new AbortController();
  const deadline = setTimeout(() => abort.abort(), DEADLINE_MS);
  try {
    const response = await fetch(`${relay}/healthz`, {
      credentials: "omit",
      signal: abort.signal,
    }).catch(() => {
      throw new UserError(
        `No relay answers at ${host}. Check the address and your connection.`,
      );
    });
    const answer = await response.json().catch(() => null);
    if (answer?.error === "unavailable") {
      throw new UserError(`The relay at ${host} is not working right now.`);
    }
    if (answer?.ok !== true) {
      throw new UserError(`${host} answers, but not as a relay.`);
    }
  } finally {
    clearTimeout(deadline);
  }
}
