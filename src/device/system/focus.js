/**
 * focus.js
 * A phone moves a screen reader to a new screen by itself, and keeps arrow
 * keys for moving between controls.
 */

export const hearsArrowKeys = false;

export function focusScreen() {}
