/**
 * GroupRow.js
 * One group in the Groups list.
 * Props:
 *  - group, onPress
 */

import BellOff from "lucide-react-native/icons/bell-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { findSound, visibleSounds } from "../../../core/board/board";
import { groupName, soundTitle } from "../../../core/group/group";
import { describeMembership, memberName } from "../../../core/group/members";
import { counted } from "../../../core/text";
import AppText from "../../components/AppText";
import EmojiBadge from "../../components/EmojiBadge";
import Row from "../../components/Row";
import { getDevice } from "../../storage/repository";
import { formatMoment } from "../../utils/formatMoment";
import { themedStyles, useColors } from "../../utils/theme";
import useGroupMuted from "../../utils/useGroupMuted";

/** The newest sound in Activity that is still on the board: what, who and when. */
function describeLatest(group) {
  const entry = group.activity.find(({ soundId }) => findSound(group, soundId));
  if (!entry) return null;
  const { soundId, senderTag, at } = entry;
  const sender =
    senderTag === getDevice().deviceTag ? "You" : memberName(group, senderTag);
  return `${soundTitle(findSound(group, soundId))} · ${sender} · ${formatMoment(at)}`;
}

export default function GroupRow({ group, onPress }) {
  const colors = useColors();
  const styles = useStyles();
  const muted = useGroupMuted(group);
  const detail = `${counted(visibleSounds(group).length, "sound")} · ${describeMembership(group)}`;
  const latest = describeLatest(group);
  return (
    <Row
      leading={<EmojiBadge emoji={group.emoji} large />}
      label={groupName(group)}
      detail={detail}
      name={[
        groupName(group),
        detail,
        latest,
        muted && "muted",
        group.unread && "unread",
      ]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      trailing={
        <>
          {group.unread && <View style={styles.unread} />}
          {muted && <BellOff aria-hidden size={20} color={colors.muted} />}
          <ChevronRight aria-hidden size={20} color={colors.muted} />
        </>
      }
    >
      {latest && (
        <AppText
          variant={group.unread ? "small" : "caption"}
          tone={group.unread ? "accent" : "secondary"}
          numberOfLines={2}
        >
          {latest}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    unread: {
      width: 12,
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.danger,
    },
  }),
);
