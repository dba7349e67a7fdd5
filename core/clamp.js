/**
 * clamp.js
 * Keeps a number between two bounds. If they cross, `max` wins.
 */

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
