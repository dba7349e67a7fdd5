/**
 * FileNotices.js
 * Says when boards differ. Sounds travel only in files, so someone must share one.
 * Props:
 *  - group, onShare
 */

import FileDown from "lucide-react-native/icons/file-down";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { waitingSounds } from "../../../core/board/board";
import { compareBoards, memberName } from "../../../core/group/members";
import { MAX_SOUNDS } from "../../../core/limits";
import { counted } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import { pickGroupFile } from "../../store/incoming";

/** "Ana is", or "Ana and 2 others are". */
function subject(group, members, one, many) {
  const first = memberName(group, members[0].deviceTag);
  if (members.length === 1) return `${first} ${one}`;
  return `${first} and ${counted(members.length - 1, "other")} ${many}`;
}

export default function FileNotices({ group, onShare }) {
  const { needsFile, waiting, differing } = useMemo(
    () => compareBoards(group),
    [group],
  );
  const offBoard = waitingSounds(group).length;
  const share = { label: "Send the file", onPress: onShare };
  return (
    <>
      {needsFile && (
        <Notice
          icon={FileDown}
          title="Ask a member for the group file"
          detail="A link carries no sounds. The others can see that you are waiting."
          action={{ label: "Import file", onPress: pickGroupFile }}
        />
      )}
      {waiting.length > 0 && (
        <Notice
          icon={FileDown}
          title={`${subject(group, waiting, "is", "are")} waiting for the group file`}
          action={share}
        />
      )}
      {waiting.length === 0 && differing.length > 0 && (
        <Notice
          icon={RefreshCw}
          title={`${subject(group, differing, "has", "have")} different sounds`}
        >
          <View style={styles.actions}>
            <ActionButton kind="plain" {...share} />
            <ActionButton
              kind="plain"
              label="Import theirs"
              onPress={pickGroupFile}
            />
          </View>
        </Notice>
      )}
      {offBoard > 0 && (
        <Notice
          tone="warning"
          title={`${counted(offBoard, "sound")} waiting off the board`}
          detail={`A board shows ${MAX_SOUNDS}. Delete a sound to make room.`}
        />
      )}
    </>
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
