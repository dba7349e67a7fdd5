/**
 * keys.js
 * A phone passes no loose key presses to an app.
 */

export const hasKeyboard = false;

export const watchKeys = () => () => {};
