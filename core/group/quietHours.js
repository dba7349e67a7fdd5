/**
 * quietHours.js
 * Hours in which incoming sounds are shown but not heard.
 * `from` and `to` are minutes after local midnight, and may span it.
 */

export const DEFAULT_QUIET_HOURS = {
  enabled: false,
  from: 22 * 60,
  to: 7 * 60,
};

export function isQuietTime({ enabled, from, to }, now) {
  if (!enabled) return false;
  const date = new Date(now);
  const minute = date.getHours() * 60 + date.getMinutes();
  return from <= to
    ? minute >= from && minute < to
    : minute >= from || minute < to;
}
