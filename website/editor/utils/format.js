/**
 * format.js
 * Times and values as people read them.
 */

/** `1:05.25`, with as many decimals as asked for. */
export function formatTime(seconds, decimals = 2) {
  const rounded = Number(seconds.toFixed(decimals));
  const minutes = Math.floor(rounded / 60);
  const rest = (rounded - minutes * 60).toFixed(decimals);
  return `${minutes}:${rest.padStart(decimals ? decimals + 3 : 2, "0")}`;
}

export const formatLength = (seconds) => `${seconds.toFixed(2)} s`;

const TIGHT_UNITS = ["%", "×", ":1", ""];

/** A parameter's value with its unit, signed where it can go either way. */
export function formatValue(value, { min, max, unit }) {
  if (unit === "Hz" && value >= 1000) return `${(value / 1000).toFixed(1)} kHz`;
  const sign = value < 0 ? "−" : value > 0 && min < 0 && max > 0 ? "+" : "";
  const number = Number(Math.abs(value).toFixed(2));
  return `${sign}${number}${TIGHT_UNITS.includes(unit) ? "" : " "}${unit}`;
}
