/**
 * connections.js
 * Keeps one link for each relay that the groups use.
 */

import { watchNetwork } from "../device/system/network";
import { watchSocketOwnership } from "../device/system/socketOwner";
import { allGroups, getDevice, storedChanged } from "../storage/repository";
import { handoverArrived, networkChanged } from "./events";
import { relaysWithMoves, takeHandover } from "./handovers";
import { whenAnnounced } from "./receiving";
import { createRelayLink } from "./relayLink";

const links = new Map();
let ownsSockets = false;
let paused = false;

export function linkTo(relay) {
  if (!links.has(relay)) {
    const opening = createRelayLink(relay);
    links.set(relay, opening);
    opening.catch(() => links.delete(relay));
  }
  return links.get(relay);
}

const withEachLink = (job) =>
  Promise.allSettled([...links.values()].map((link) => link.then(job)));

function updateLinks() {
  for (const { relay } of [...allGroups(), ...getDevice().departures]) {
    linkTo(relay);
  }
  relaysWithMoves().forEach(linkTo);
  return withEachLink((link) =>
    link.update({ active: ownsSockets && !paused }),
  );
}

/** For an app about to be suspended, so that senders are not told it was reached. */
export async function pauseConnections() {
  paused = true;
  await updateLinks();
}

/** Also replaces sockets that are open: after a sleep they may be dead. */
export async function resumeConnections() {
  paused = false;
  await Promise.all([withEachLink((link) => link.reconnect()), updateLinks()]);
}

/** Waits until each relay has given its backlog, or has failed to answer. */
export async function whenCaughtUp() {
  await withEachLink((link) => link.caughtUp());
  await whenAnnounced();
}

export function startConnections() {
  storedChanged.listen(() => void updateLinks());
  handoverArrived.listen(takeHandover);
  watchNetwork(({ online, changed }) => {
    networkChanged.emit(online);
    if (online && changed) withEachLink((link) => link.reconnect());
  });
  watchSocketOwnership((owns) => {
    ownsSockets = owns;
    updateLinks();
  });
}
