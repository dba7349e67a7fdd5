/**
 * socketOwner.js
 * A phone runs one copy of the app, so that copy always owns the sockets.
 */

export function watchSocketOwnership(listener) {
  listener(true);
}
