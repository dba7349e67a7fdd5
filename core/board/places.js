/**
 * places.js
 * A sound's place is a fraction, written as its hex digits, so there is room
 * between any two. It begins with the time of adding: sounds that friends add
 * at once then line up as they were added. It ends with the start of the
 * sound's ID, so that two moves into one gap leave a gap.
 */

import { MAX_PLACE_DIGITS } from "../limits.js";

const TIME_DIGITS = 13;
const ID_DIGITS = 6;
// One above the last hex digit, for a gap that is open at the top.
const TOP = "g";

const PLACE = new RegExp(`^[0-9a-f]{0,${MAX_PLACE_DIGITS - 1}}[1-9a-f]$`);

export const isPlace = (text) => typeof text === "string" && PLACE.test(text);

// With no zeros at the end, places sort as text just as they do as numbers.
const sign = (digits, id) =>
  (digits + id.slice(0, ID_DIGITS)).replace(/0+$/, "");

export const placeAt = (time, id) =>
  sign(time.toString(16).padStart(TIME_DIGITS, "0"), id);

/** Just after `low`, and so before whatever a friend adds later. */
const endAfter = (low) =>
  low.padEnd(TIME_DIGITS, "0").slice(0, TIME_DIGITS) + TOP;

/** A place between two, either of which may be missing. Null if there is no room. */
export function placeBetween(low = "", high = endAfter(low), id) {
  const digit = (place, at) => parseInt(place[at] ?? "0", 17);
  let digits = "";
  let isOpen = false;
  while (digits.length < MAX_PLACE_DIGITS - ID_DIGITS) {
    const from = digit(low, digits.length);
    const to = isOpen ? 16 : digit(high, digits.length);
    if (to - from > 1)
      return sign(digits + ((from + to) >> 1).toString(16), id);
    digits += from.toString(16);
    isOpen = to > from;
  }
  return null;
}

export const inPlaceOrder = (sounds) =>
  [...sounds].sort((a, b) =>
    (a.place === b.place ? a.id < b.id : a.place < b.place) ? -1 : 1,
  );
