/**
 * random.web.js
 * Secure randomness in a browser, on plain HTTP too.
 */

export const randomBytes = (count) =>
  crypto.getRandomValues(new Uint8Array(count));
