/**
 * events.js
 * What has happened to a group's membership, newest first. An event is
 * `{kind, deviceTag, at, seen}`, with more fields for some kinds.
 */

import { ACTIVITY_LENGTH } from "../limits.js";

export const withEvent = (group, event) => ({
  ...group,
  events: [{ seen: false, ...event }, ...group.events].slice(
    0,
    ACTIVITY_LENGTH,
  ),
});

/** The new devices that the user has yet to acknowledge, oldest first. */
export const unseenArrivals = ({ events }) =>
  events.filter(({ kind, seen }) => kind !== "moved" && !seen).reverse();
