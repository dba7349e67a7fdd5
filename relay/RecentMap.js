/**
 * RecentMap.js
 * A map that forgets old entries a generation at a time, so that it needs no
 * timer and no scan.
 */

export default class RecentMap {
  #young = new Map();
  #old = new Map();
  #bornAt = -Infinity;

  /** An entry lasts at least `lifetimeMs`, unless `capacity` newer ones push it out. */
  constructor(lifetimeMs, capacity = Infinity) {
    this.lifetimeMs = lifetimeMs;
    this.capacity = capacity;
  }

  get(key) {
    return this.#young.get(key) ?? this.#old.get(key);
  }

  set(key, value, now) {
    const age = Math.abs(now - this.#bornAt);
    if (age >= this.lifetimeMs || this.#young.size >= this.capacity) {
      this.#old = this.#young;
      this.#young = new Map();
      this.#bornAt = now;
    }
    this.#young.set(key, value);
  }

  delete(key) {
    this.#young.delete(key);
    this.#old.delete(key);
  }
}
