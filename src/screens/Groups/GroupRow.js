/**
 * GroupRow.js
 * One group in the Groups list.
 * Props:
 *  - group, onPress
 */

import BellOff from "lucide-react-native/icons/bell-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { visibleSounds } from "../../../core/board/board";
import { groupName } from "../../../core/group/group";
import { describeMembership } from "../../../core/group/members";
import { counted } from "../../../core/text";
import EmojiBadge from "../../components/EmojiBadge";
import Row from "../../components/Row";
import { themedStyles, useColors } from "../../utils/theme";
import useGroupMuted from "../../utils/useGroupMuted";

export default function GroupRow({ group, onPress }) {
  const colors = useColors();
  const styles = useStyles();
  const muted = useGroupMuted(group);
  const detail = `${counted(visibleSounds(group).length, "sound")} · ${describeMembership(group)}`;
  return (
    <Row
      leading={<EmojiBadge emoji={group.emoji} large />}
      label={groupName(group)}
      detail={detail}
      name={[
        groupName(group),
        detail,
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
    />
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
