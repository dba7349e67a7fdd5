/**
 * GroupCommit.js
 * Runs all the writes of one turn of the event loop in one transaction, so
 * that the busier the relay is, the less each write costs.
 */

import { Refusal } from "../../errors.js";

export default class GroupCommit {
  /** Set when a transaction fails, and cleared by whoever proves that writes work. */
  failing = false;
  #jobs = [];
  #db;
  #begin;
  #commit;

  constructor(db) {
    this.#db = db;
    this.#begin = db.prepare("BEGIN IMMEDIATE");
    this.#commit = db.prepare("COMMIT");
  }

  /**
   * Resolves with the result of `work(job)` after the commit. `work` may throw
   * a Refusal before it writes. It may set `job.committed` and `job.undo` to
   * functions, one of which is called as soon as the outcome is known.
   */
  run(work) {
    return new Promise((resolve, reject) => {
      const job = {
        work,
        resolve,
        reject,
        result: undefined,
        committed: undefined,
        undo: undefined,
      };
      if (this.#jobs.push(job) === 1) setImmediate(this.flush);
    });
  }

  flush = () => {
    const jobs = this.#jobs;
    if (jobs.length === 0) return;
    this.#jobs = [];
    this.#transact(jobs);
  };

  #transact(jobs) {
    try {
      this.#begin.run();
      for (const job of jobs) job.result = attempt(job);
      this.#commit.run();
    } catch (error) {
      this.failing = true;
      for (const job of jobs) {
        job.undo?.();
        job.undo = job.committed = undefined;
      }
      if (this.#db.inTransaction) this.#db.exec("ROLLBACK");
      // Jobs that free space must not fail with the ones that need it.
      const oneByOne = error.code === "SQLITE_FULL" && jobs.length > 1;
      for (const job of jobs) {
        if (oneByOne) this.#transact([job]);
        else job.reject(error);
      }
      return;
    }
    for (const { result, committed, resolve, reject } of jobs) {
      committed?.();
      if (result instanceof Refusal) reject(result);
      else resolve(result);
    }
  }
}

function attempt(job) {
  try {
    return job.work(job);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
