/**
 * MemberNotice.js
 * The most pressing news of who is in a group: a move to follow, people whom our
 * own move has not reached, or a new device.
 * Props:
 *  - group
 *  - onOpen(screen)
 */

import KeyRound from "lucide-react-native/icons/key-round";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserPlus from "lucide-react-native/icons/user-plus";
import { StyleSheet, View } from "react-native";

import {
  describeArrivals,
  describeOffer,
} from "../../../core/group/describeMoves";
import { unseenArrivals } from "../../../core/group/events";
import { listNames } from "../../../core/group/members";
import { needingLink, openOffers } from "../../../core/group/moves";
import { isRetired } from "../../../core/group/succession";
import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import { acknowledgeEvents, patchGroup } from "../../store/groupActions";
import { follow, stayBehind } from "../../store/moveActions";

function offerNews(group) {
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
    actions: offer.channel
      ? { Follow: () => follow(group, offer), Ignore: ignore }
      : { Dismiss: ignore },
  };
}

function ownMoveNews(group, onOpen) {
  const { untold, keyless } = needingLink(group);
  const share = { "Send a new link": () => onOpen("Share group") };
  if (untold.length > 0) {
    return {
      tone: "warning",
      icon: KeyRound,
      title: `Not yet told of the move: ${listNames(group, untold)}`,
      detail: "The old relay has not taken the news. A new link also works.",
      actions: share,
    };
  }
  return (
    keyless.length > 0 && {
      tone: "warning",
      icon: KeyRound,
      title: `Send a new link to ${listNames(group, keyless)}`,
      detail: "Their app could not be sent the new key.",
      actions: { ...share, Dismiss: () => acknowledgeEvents(group.id) },
    }
  );
}

const retiredNews = (group) =>
  isRetired(group) && {
    icon: Smartphone,
    title: "This group is on your other device now",
    detail: "A backup was restored there. Here, sounds only play for you.",
    actions: {
      "Use it here too": () =>
        patchGroup(group.id, { shared: true, retired: false }),
    },
  };

function arrivalNews(group, onOpen) {
  const arrivals = unseenArrivals(group);
  return (
    arrivals.length > 0 && {
      icon: UserPlus,
      title: describeArrivals(group, arrivals),
      actions: {
        "See members": () => onOpen("Group settings"),
        OK: () => acknowledgeEvents(group.id),
      },
    }
  );
}

export default function MemberNotice({ group, onOpen }) {
  const news =
    retiredNews(group) ||
    offerNews(group) ||
    ownMoveNews(group, onOpen) ||
    arrivalNews(group, onOpen);
  if (!news) return null;
  const { actions, ...notice } = news;
  return (
    <Notice {...notice}>
      <View style={styles.actions}>
        {Object.entries(actions).map(([label, onPress]) => (
          <ActionButton key={label} kind="plain" {...{ label, onPress }} />
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  // Lined up under the title.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: -10,
    marginLeft: 20,
  },
});
