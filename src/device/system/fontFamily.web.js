/**
 * fontFamily.web.js
 * Left to itself, a browser on Linux draws the face emoji as black outlines.
 */

export const withEmoji = (family) =>
  `${family}, "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif`;
