/**
 * useFileNotice.js
 * The one thing to say about boards that differ: the props of a Notice, or null.
 * While the direct swap is seeing to it, there is nothing to say.
 */

import FileDown from "lucide-react-native/icons/file-down";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useMemo } from "react";

import { waitingSounds } from "../../../../core/board/board";
import {
  compareBoards,
  describeDifferences,
} from "../../../../core/group/comparison";
import { MAX_SOUNDS } from "../../../../core/limits";
import { counted } from "../../../../core/text";
import { useAppStore } from "../../../store/appStore";
import { pickGroupFile } from "../../../store/incoming";

const IMPORT = { label: "Import file", onPress: pickGroupFile };

const REASONS = {
  off: "Swapping directly is off here, so sounds travel in the group file.",
  theirsOff:
    "Swapping directly is off there, so sounds travel in the group file.",
  blocked: "Your devices can't connect directly, so the group file is the way.",
  failing: "Swapping directly keeps failing, so the group file is the way.",
  full: "This device's storage is full. Free some space, and they will arrive.",
  away: "This sorts itself out when you are online at the same time.",
};

/** Why a member's board will not come in line by itself just now, if it will not. */
function hindranceOf(group, swap, { deviceTag, card }) {
  if (!group.swapDirectly) return "off";
  return card.swaps ? swap?.hindered[deviceTag] : "theirsOff";
}

function firstFileNotice(group, swap, differences, isCutOff) {
  const hindrances = differences.map(({ member }) =>
    hindranceOf(group, swap, member),
  );
  const isComing =
    group.swapDirectly && !isCutOff && (!swap || !hindrances.every(Boolean));
  if (isComing) return { icon: FileDown, title: "Getting the sounds…" };
  const reason = hindrances[0] ?? (group.swapDirectly ? "away" : "off");
  return {
    icon: FileDown,
    title: "Ask a member for the group file",
    detail:
      reason === "away"
        ? "Or wait: the sounds arrive by themselves once a member is online."
        : REASONS[reason],
    action: IMPORT,
  };
}

function differenceNotice(group, swap, differences, onShare) {
  const lasting = differences.filter(({ member }) =>
    hindranceOf(group, swap, member),
  );
  const difference = describeDifferences(group, lasting);
  return (
    difference && {
      icon: RefreshCw,
      title: difference.title,
      detail: REASONS[hindranceOf(group, swap, difference.members[0])],
      action: difference.weLead
        ? { label: "Send the file", onPress: onShare }
        : IMPORT,
    }
  );
}

function offBoardNotice(group) {
  const { length } = waitingSounds(group);
  if (length === 0) return null;
  return {
    tone: "warning",
    title: `${counted(length, "sound")} waiting off the board`,
    detail: `A board shows ${MAX_SOUNDS}. Delete a sound to make room.`,
  };
}

export default function useFileNotice(group, onShare) {
  const swap = useAppStore(({ swaps }) => swaps[group.id]);
  const isCutOff = useAppStore(
    ({ online, relayStates }) =>
      !online || relayStates[group.relay] === "unreachable",
  );
  const { needsFile } = group;
  const differences = useMemo(() => compareBoards(group), [group]);
  if (needsFile && swap?.progress) {
    const { done, total } = swap.progress;
    return { icon: FileDown, title: `Getting sound ${done + 1} of ${total}…` };
  }
  if (needsFile) return firstFileNotice(group, swap, differences, isCutOff);
  return (
    differenceNotice(group, swap, differences, onShare) ?? offBoardNotice(group)
  );
}
