/**
 * formatMoment.js
 * A time in the user's own format, with the date unless it is today.
 */

// Formatters are slow to make, and a list asks for a hundred times.
let formats = null;

export function formatMoment(moment) {
  const time = { hour: "numeric", minute: "2-digit" };
  formats ??= {
    today: new Intl.DateTimeFormat(undefined, time),
    other: new Intl.DateTimeFormat(undefined, {
      ...time,
      day: "numeric",
      month: "short",
    }),
  };
  const date = new Date(moment);
  const isToday = date.toDateString() === new Date().toDateString();
  return formats[isToday ? "today" : "other"].format(date);
}

export const describeMute = ({ mutedUntil }) =>
  mutedUntil
    ? `Muted until ${formatMoment(mutedUntil)}`
    : "Muted until you turn it on";
