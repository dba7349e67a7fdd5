/**
 * awaitSound.js
 * Whoever sends a sound that we lack is online, and can hand it over in time.
 */

import { findSound, isRemoved } from "../../../core/board/board";
import { getGroup, storedChanged } from "../../storage/repository";
import { swapWanted } from "../events";

// Any longer, and the sound has lost its moment.
const PATIENCE_MS = 3000;

export const isFetchable = (group, soundId) =>
  group?.swapDirectly &&
  !findSound(group, soundId) &&
  !isRemoved(group, soundId);

/** Gives the group once it has the sound, or once it is no use to wait. */
export async function awaitSound(group, { soundId, senderTag }) {
  let timer, stop;
  await new Promise((resolve) => {
    const look = () => isFetchable(getGroup(group.id), soundId) || resolve();
    timer = setTimeout(resolve, PATIENCE_MS);
    stop = storedChanged.listen(look);
    swapWanted.emit(group, senderTag).then(resolve);
    look();
  });
  clearTimeout(timer);
  stop();
  return getGroup(group.id) ?? group;
}
