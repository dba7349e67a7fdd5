/**
 * queue.js
 * Runs async jobs one at a time, in the order given.
 */

/** Gives `inTurn(job)`, which settles as the job does. A failure stops no later job. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
