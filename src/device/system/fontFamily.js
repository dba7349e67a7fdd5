/**
 * fontFamily.js
 * A phone takes one family's name, and finds emoji by itself.
 */

export const withEmoji = (family) => family;
