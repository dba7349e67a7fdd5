/**
 * LinkKeeper.js
 * Keeps a relay linked to Redis: when one link ends, it opens the next.
 */

import { setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "../../errors.js";
import { errorCode } from "../../log.js";
import Link from "./Link.js";

const FIRST_RETRY_MS = 100;
const LAST_RETRY_MS = 2000;

export default class LinkKeeper {
  #link = null;
  #closed = false;
  #open;
  #log;
  #now;
  #watchedSince;

  /** `on` is as for a Link. */
  constructor(url, { now, log }, on) {
    this.#log = log;
    this.#now = now ?? Date.now;
    const lost = (error) => {
      this.#link = null;
      log.warn(
        `Lost Redis (${errorCode(error)}). Answering 503 until it is back.`,
      );
      on.lost();
      this.#reopen();
    };
    const wiped = () => {
      this.#watchedSince = this.#now();
      on.wiped();
    };
    this.#open = async () => {
      const link = await Link.open(url, now, { ...on, lost, wiped });
      this.#watchedSince = this.#now();
      return link;
    };
  }

  /** For how long Redis is known to have lost nothing. */
  get watchedMs() {
    return this.#now() - this.#watchedSince;
  }

  /** The scripts of the present link. Throws the 503 when there is none. */
  get run() {
    if (!this.#link) throw new Refusal("unavailable");
    return this.#link.run;
  }

  /** The first link must open, so that a wrong REDIS_URL shows at start. */
  async start() {
    try {
      this.#link = await this.#open();
    } catch (cause) {
      throw new Error(
        `The Redis at REDIS_URL cannot be used: ${cause.message || cause.code}`,
        { cause },
      );
    }
    for (const risk of this.#link.risks) this.#log.warn(risk);
  }

  close() {
    this.#closed = true;
    this.#link?.close();
    this.#link = null;
  }

  async #reopen() {
    let pauseMs = FIRST_RETRY_MS;
    while (!this.#link) {
      await sleep(pauseMs * (0.5 + Math.random() / 2), null, { ref: false });
      if (this.#closed) return;
      this.#link = await this.#open().catch(() => null);
      pauseMs = Math.min(pauseMs * 2, LAST_RETRY_MS);
    }
    if (this.#closed) this.close();
    else this.#log.info("Redis is back.");
  }
}
