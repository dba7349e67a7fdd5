/**
 * awaitSound.js
 * Whoever sends a sound that we lack is likely to be online, and can hand it over in time.
 */

import { findSound, isRemoved } from "../../../core/board/board";
import { findMember } from "../../../core/group/members";
import { getGroup, storedChanged } from "../../storage/repository";
import { swapWanted } from "../events";

// Any longer, and the sound has lost its moment.
const PATIENCE_MS = 3000;

export const isFetchable = (group, { soundId, senderTag }) =>
  group?.swapDirectly &&
  findMember(group, senderTag)?.card?.swaps !== false &&
  !findSound(group, soundId) &&
  !isRemoved(group, soundId);

/** Gives the group once it has the sound, or once the wait is over. */
export async function awaitSound(group, bing) {
  let timer, stop;
  await new Promise((resolve) => {
    const look = () => isFetchable(getGroup(group.id), bing) || resolve();
    timer = setTimeout(resolve, PATIENCE_MS);
    stop = storedChanged.listen(look);
    swapWanted.emit(group, bing.senderTag);
    look();
  });
  clearTimeout(timer);
  stop();
  return getGroup(group.id) ?? group;
}
