/**
 * attempt.js
 * The life of one try at a swap. Whatever ends it stops every wait within it.
 */

/**
 * Why a try ended early: "away" (not online), "silent", "busy", "blocked" (no
 * way through the networks), "full" (our disk), "broken" (anything else), or "dropped" (by us).
 */
export class SwapFailure extends Error {
  constructor(reason) {
    super(`The swap ended: ${reason}.`);
    this.reason = reason;
  }
}

export function startAttempt() {
  const waits = new Set();
  const cleanUps = [];
  let failure = null;
  let timer = null;

  function end(reason) {
    if (failure) return;
    failure = new SwapFailure(reason);
    clearTimeout(timer);
    waits.forEach((reject) => reject(failure));
    cleanUps.forEach((cleanUp) => cleanUp());
  }

  return {
    end,

    /** Ends it for `reason` in `ms`, unless another deadline is set first. */
    deadline(ms, reason) {
      clearTimeout(timer);
      if (!failure) timer = setTimeout(() => end(reason), ms);
    },

    /** Settles as `promise` does, or rejects once the try has ended. */
    wait: (promise) =>
      new Promise((resolve, reject) => {
        if (failure) reject(failure);
        waits.add(reject);
        Promise.resolve(promise)
          .then(resolve, reject)
          .then(() => waits.delete(reject));
      }),

    onEnd: (cleanUp) => (failure ? cleanUp() : cleanUps.push(cleanUp)),
  };
}
