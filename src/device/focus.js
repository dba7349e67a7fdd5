/**
 * focus.js
 * A phone moves a screen reader to a new screen by itself.
 */

export function focusScreen() {}
