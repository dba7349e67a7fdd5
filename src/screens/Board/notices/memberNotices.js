/**
 * memberNotices.js
 * News of who is in a group: a move to follow, people whom our own move has not
 * reached, or a new device.
 */

import KeyRound from "lucide-react-native/icons/key-round";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserPlus from "lucide-react-native/icons/user-plus";

import {
  describeArrivals,
  describeOffer,
} from "../../../../core/group/describeMoves";
import { unseenArrivals } from "../../../../core/group/events";
import { listNames } from "../../../../core/group/members";
import { needingLink, openOffers } from "../../../../core/group/moves";
import { isRetired } from "../../../../core/group/succession";
import { acknowledgeEvents, patchGroup } from "../../../store/groupActions";
import { follow, stayBehind } from "../../../store/moveActions";

export function offerNotice(group) {
  const [offer, other] = openOffers(group);
  if (!offer) return null;
  const { title, detail } = describeOffer(group, offer);
  const ignore = () => stayBehind(group.id, offer);
  return {
    tone: "warning",
    icon: KeyRound,
    title,
    detail: other
      ? `${detail} Meanwhile ${describeOffer(group, other).title}.`
      : detail,
    action: offer.channel
      ? { label: "Follow", onPress: () => follow(group, offer) }
      : { label: "Dismiss", onPress: ignore },
    choices: offer.channel ? [{ label: "Ignore", onPress: ignore }] : [],
  };
}

export function ownMoveNotice(group, open) {
  const { untold, keyless } = needingLink(group);
  const share = {
    label: "Send a new link",
    onPress: () => open("Share group"),
  };
  if (untold.length > 0) {
    return {
      tone: "warning",
      icon: KeyRound,
      title: `Not yet told of the move: ${listNames(group, untold)}`,
      detail: "The old server has not taken the news. A new link also works.",
      choices: [share],
    };
  }
  return (
    keyless.length > 0 && {
      tone: "warning",
      icon: KeyRound,
      title: `Send a new link to ${listNames(group, keyless)}`,
      detail: "Their app could not be sent the new key.",
      choices: [
        { label: "Dismiss", onPress: () => acknowledgeEvents(group.id) },
        share,
      ],
    }
  );
}

export const retiredNotice = (group) =>
  isRetired(group) && {
    icon: Smartphone,
    title: "This group is on your other device now",
    detail: "A backup was restored there. Here, sounds only play for you.",
    choices: [
      {
        label: "Use it here too",
        onPress: () => patchGroup(group.id, { shared: true, retired: false }),
      },
    ],
  };

export function joinedNotice(group, open) {
  const arrivals = unseenArrivals(group);
  return (
    arrivals.length > 0 && {
      icon: UserPlus,
      title: describeArrivals(group, arrivals),
      action: { label: "OK", onPress: () => acknowledgeEvents(group.id) },
      choices: [
        { label: "See members", onPress: () => open("Group settings") },
      ],
    }
  );
}
