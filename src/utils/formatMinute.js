/**
 * formatMinute.js
 * A time of day, given as minutes after midnight, in the user's own format.
 */

export const MINUTES_PER_HOUR = 60;

// In UTC, so that no change to summer time can skip an hour.
const format = (options, minute) =>
  new Date(Date.UTC(2000, 0, 1, 0, minute)).toLocaleTimeString(undefined, {
    ...options,
    timeZone: "UTC",
  });

export const formatMinute = (minute) =>
  format({ hour: "numeric", minute: "2-digit" }, minute);

export const formatHour = (hour) =>
  format({ hour: "numeric" }, hour * MINUTES_PER_HOUR);
