/**
 * swatches.js
 * The sound buttons' colours, as used for tracks and pads.
 */

import { labelColourOn, SWATCHES } from "../../../core/board/colours.js";

// Neighbours differ in lightness as well as in hue.
const ORDER = [
  "Green",
  "Orange",
  "Blue",
  "Pink",
  "Purple",
  "Teal",
  "Red",
  "Yellow",
  "Slate",
  "Sky",
  "Brown",
  "Lime",
];

export const nthSwatch = (index) =>
  SWATCHES.find(({ name }) => name === ORDER[index % ORDER.length]).hex;

/** CSS variables for something painted in a swatch, with text on it. */
export const paintedIn = (hex) => ({
  "--swatch": hex,
  "--on-swatch": labelColourOn(hex),
});

/** The swatch, moved towards the text's colour to show on its own tint. */
export const inkOf = (hex) =>
  `color-mix(in srgb, ${hex} 72%, var(--color-text))`;
