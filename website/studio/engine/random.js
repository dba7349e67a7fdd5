/**
 * random.js
 * Seeded chance, so that the same seed gives the same sound everywhere.
 */

/** A function giving numbers in [0, 1), with `between` and `pick` on it. */
export function createRandom(seed) {
  let state = seed | 0;
  // A Weyl sequence through a 32-bit mixer: neighbouring seeds are unrelated.
  function random() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }
  random.between = (min, max) => min + (max - min) * random();
  random.pick = (list) => list[Math.floor(random() * list.length)];
  return random;
}
