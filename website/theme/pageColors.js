/**
 * pageColors.js
 * The colours that the style sheets show just now, for drawing on a canvas.
 */

import { colorsFor } from "../../src/constants/colors.js";

const dark = matchMedia("(prefers-color-scheme: dark)");

export const pageColors = () => colorsFor(dark.matches ? "dark" : "light");

/** Gives the way to stop. */
export function onPageColorsChange(listener) {
  dark.addEventListener("change", listener);
  return () => dark.removeEventListener("change", listener);
}
