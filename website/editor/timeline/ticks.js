/**
 * ticks.js
 * The spacing of the ruler's marks and the grid.
 */

const MIN_LABEL_PIXELS = 64;
const STEPS = [
  0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300,
  600, 1800, 3600,
];

/** Seconds between labelled and between small marks, and the decimals that labels need. */
export function tickSeconds(pixelsPerSecond) {
  const major =
    STEPS.find((step) => step * pixelsPerSecond >= MIN_LABEL_PIXELS) ??
    STEPS.at(-1);
  const decimals = Math.max(0, Math.ceil(-Math.log10(major)));
  return { major, minor: major / 5, decimals };
}
