/**
 * moveActions.js
 * Shutting a device out, changing a group's relay, and following others who do.
 */

import { noSubscription } from "../../core/group/group";
import {
  followInvitation,
  followOffer,
  ignoreOffer,
  moveGroup,
  openOffers,
} from "../../core/group/moves";
import { withSelf } from "../../core/group/succession";
import { randomBytes } from "../device/system/random";
import { deviceWithKeys, getGroup, updateGroup } from "../storage/repository";
import { noteDeparture } from "../sync/departures";
import { mergeSameTopic } from "./importActions";

/** A second press, or another tab, finds the group on its new channel and does nothing. */
const changeChannel = ({ id, topicId }, edit) =>
  updateGroup(id, (group) => (group.topicId === topicId ? edit(group) : group));

/** Takes `group`, as the user saw it, to a new channel with only the devices in `keepTags`. */
export async function moveToNewChannel(
  group,
  { relay = group.relay, keepTags },
) {
  const device = await deviceWithKeys();
  await changeChannel(group, (stored) =>
    moveGroup(
      withSelf(stored, device, randomBytes),
      { relay, keepTags },
      { device, now: Date.now(), randomBytes },
    ),
  );
}

/** For a group that nobody else has, which needs no new key. */
export async function setGroupRelay(group, relay) {
  await noteDeparture(group);
  await changeChannel(group, (stored) => ({
    ...stored,
    relay,
    ...noSubscription,
  }));
}

export async function follow(group, offer) {
  await noteDeparture(group);
  // From a move of our own that came second, we leave the first channel too.
  const given = group.handovers.find(
    (one) => one.topicId === offer.fromTopicId,
  );
  if (given) await noteDeparture(given);
  await changeChannel(group, (stored) =>
    openOffers(stored).some(({ id }) => id === offer.id)
      ? followOffer(stored, offer, Date.now())
      : stored,
  );
}

export const stayBehind = (groupId, offer) =>
  updateGroup(groupId, (group) => ignoreOffer(group, offer.id));

/** Follows a link or file to the channel that it names. Gives the group's ID. */
export async function followImport(groupId, contents, { isLink }) {
  const group = getGroup(groupId);
  if (group.topicId !== contents.board.topicId) {
    await noteDeparture(group);
    await changeChannel(group, (stored) =>
      followInvitation(stored, contents.board, Date.now()),
    );
  }
  return isLink ? groupId : mergeSameTopic(groupId, contents);
}
