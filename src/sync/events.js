/**
 * events.js
 * All that this layer reports. What to show for it is for the layers above.
 */

import { createSignal } from "../utils/signal";

/** `(online)` */
export const networkChanged = createSignal();

/** `(relay, state)`: "connecting", "connected", "unreachable", or undefined when not listening. */
export const relayStateChanged = createSignal();

/** `(groupId, refusal)`: the relay's words, or undefined if it agreed. */
export const registrationAnswered = createSignal();

/** `(notification)`, as core's planNotifications makes them. */
export const soundArrived = createSignal();

/** `(groupId, until)`: the group's 5 s window is taken. */
export const topicBusy = createSignal();

/** `(relay, {topicId, from, nonceB64, cipherB64})`: a member's sealed connection offer. */
export const offerArrived = createSignal();

/** `(relay, {topicId, nonceB64, cipherB64, at})`. It repeats at each connection, and later frames wait for it. */
export const handoverArrived = createSignal();

/**
 * `(groupId, {hindered, progress})`, or undefined once the group stops swapping.
 * `hindered` has "away", "blocked", "failing" or "full" by device tag; `progress` is `{done, total}` or null.
 */
export const swapChanged = createSignal();

/** `(group, senderTag)`: that member has a sound that is needed now. */
export const swapWanted = createSignal();

/** `({groupId, title, body})`: a member has moved a group, and the user can follow. */
export const groupMoved = createSignal();
