/**
 * colours.js
 * The colours that a sound button can have, and the label colour for each.
 */

export const SWATCHES = [
  { name: "Red", hex: "#D92B1C" },
  { name: "Orange", hex: "#FF8F2B" },
  { name: "Yellow", hex: "#FFD23F" },
  { name: "Lime", hex: "#A6DB4A" },
  { name: "Green", hex: "#12833F" },
  { name: "Teal", hex: "#2CC7B4" },
  { name: "Sky", hex: "#7CC8FF" },
  { name: "Blue", hex: "#1463E0" },
  { name: "Purple", hex: "#7B3FD1" },
  { name: "Pink", hex: "#FF8FC0" },
  { name: "Brown", hex: "#8A5A36" },
  { name: "Slate", hex: "#3B4654" },
];

/** Spells `#f80` and `#ff8800` as `#FF8800`. Anything else gives null. */
export function normaliseColour(text) {
  if (typeof text !== "string") return null;
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) return null;
  const six = digits.length === 3 ? digits.replace(/./g, "$&$&") : digits;
  return `#${six.toUpperCase()}`;
}

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two six-digit colours. */
export function contrast(first, second) {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

/** Whether a colour is so light that what is drawn on it must be dark. */
export const isLight = (hex) => contrast(hex, "#FFFFFF") < 4.5;

/** Black or white: one of them reaches 4.5:1 on any colour that a file brings. */
export function labelColourOn(hex) {
  return isLight(hex) ? "#000000" : "#FFFFFF";
}
