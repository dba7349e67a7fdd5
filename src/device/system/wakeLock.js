/**
 * wakeLock.js
 * Only Android receives while the device sleeps.
 */

export function stayAwakeBriefly() {}
