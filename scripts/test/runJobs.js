/**
 * runJobs.js
 * Runs jobs side by side, a few at a time.
 */

/**
 * A job is `{name, run(), needs}`, and `run` gives `{failed, output, …}`. Jobs
 * start in order, but one that `needs` an earlier job lets others pass until
 * that has ended, and fails with it. `onEnd(job, result)` also gets `seconds`.
 */
export async function runJobs(jobs, atOnce, onEnd) {
  const waiting = new Set(jobs);
  const running = new Map();
  const results = new Map();

  async function finish(job) {
    const started = performance.now();
    const result = await (results.get(job.needs)?.failed > 0
      ? { failed: 1, output: `Not run, because ${job.needs.name} failed.` }
      : job.run());
    running.delete(job);
    results.set(job, result);
    onEnd(job, { ...result, seconds: (performance.now() - started) / 1000 });
  }

  while (results.size < jobs.length) {
    for (const job of waiting) {
      if (running.size >= atOnce) break;
      if (job.needs && !results.has(job.needs)) continue;
      waiting.delete(job);
      running.set(job, finish(job));
    }
    await Promise.race(running.values());
  }
}
