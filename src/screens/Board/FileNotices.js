/**
 * FileNotices.js
 * Says when boards differ. Sounds travel only in files, so someone must share one.
 * Props:
 *  - group, onShare
 */

import FileDown from "lucide-react-native/icons/file-down";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useMemo } from "react";

import { waitingSounds } from "../../../core/board/board";
import {
  compareBoards,
  describeDifferences,
} from "../../../core/group/comparison";
import { MAX_SOUNDS } from "../../../core/limits";
import { counted } from "../../../core/text";
import Notice from "../../components/Notice";
import { pickGroupFile } from "../../store/incoming";

export default function FileNotices({ group, onShare }) {
  const { needsFile, differences } = useMemo(
    () => compareBoards(group),
    [group],
  );
  const offBoard = waitingSounds(group).length;
  const difference = !needsFile && describeDifferences(group, differences);
  const share = { label: "Send the file", onPress: onShare };
  const take = { label: "Import file", onPress: pickGroupFile };
  return (
    <>
      {needsFile && (
        <Notice
          icon={FileDown}
          title="Ask a member for the group file"
          detail="A link carries no sounds. The others can see that you are waiting."
          action={take}
        />
      )}
      {difference && (
        <Notice
          icon={RefreshCw}
          title={difference.title}
          action={difference.weLead ? share : take}
        />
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
