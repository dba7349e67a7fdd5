/**
 * useNotices.js
 * All that a Board has to say, the most urgent first. Each is the props of a Notice.
 */

import BellOff from "lucide-react-native/icons/bell-off";
import Pointer from "lucide-react-native/icons/pointer";

import { describeMissingParts } from "../../../../core/group/parts";
import useRelayNotice from "../../../components/useRelayNotice";
import { useAppStore } from "../../../store/appStore";
import { patchGroup, unmuteGroup } from "../../../store/groupActions";
import { pickGroupFile } from "../../../store/incoming";
import { describeMute } from "../../../utils/formatMoment";
import useGroupMuted from "../../../utils/useGroupMuted";
import { useAdviceNotice, useHearingNotice } from "./hearingNotices";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { SWAP_FACTS } from "../../../components/SwapSwitch";
import { setSwapping } from "../../../store/sharing";
import {
  joinedNotice,
  offerNotice,
  ownMoveNotice,
  retiredNotice,
} from "./memberNotices";
import missedNotice from "./missedNotice";

function useMuteNotice(group) {
  return (
    useGroupMuted(group) && {
      icon: BellOff,
      title: describeMute(group),
      action: { label: "Unmute", onPress: () => unmuteGroup(group.id) },
    }
  );
}

function useConnectionNotice(group) {
  const notice = useRelayNotice(group.relay);
  const refusal = useAppStore((state) => state.registrationProblems[group.id]);
  // A board that nobody has joined loses nothing while its relay is away.
  const knowsOfOthers = group.members.length > 0 || group.needsFile;
  if (!group.shared) return null;
  if (notice && (knowsOfOthers || !group.relay)) return notice;
  return (
    refusal && {
      tone: "problem",
      title: "The server refused this group",
      detail: refusal,
    }
  );
}

function partsNotice(group) {
  const title = describeMissingParts(group.parts);
  return (
    title && {
      tone: "warning",
      title,
      detail:
        "This group was sent in several files, each with some of its sounds.",
      action: { label: "Import file", onPress: pickGroupFile },
      choices: [
        {
          label: "Dismiss",
          onPress: () => patchGroup(group.id, { parts: null }),
        },
      ],
    }
  );
}

const swapQuestion = ({ id, shared, swapDirectly }) =>
  shared &&
  swapDirectly === null && {
    icon: ArrowLeftRight,
    title: "Swap sounds directly?",
    detail: SWAP_FACTS,
    choices: [
      { label: "No thanks", onPress: () => setSwapping(id, false) },
      { label: "Turn on", onPress: () => setSwapping(id, true) },
    ],
  };

function useFirstStepsNotice({ sounds }) {
  const hasHeld = useAppStore(({ device }) => device.hasHeld);
  return (
    !hasHeld &&
    sounds.length > 0 && { icon: Pointer, title: "Tap to hear. Hold to send." }
  );
}

/** `open(screen)` goes to another of the group's screens. */
export default function useNotices(group, { open, fileNotice }) {
  return [
    retiredNotice(group),
    offerNotice(group),
    useConnectionNotice(group),
    ownMoveNotice(group, open),
    useMuteNotice(group),
    useHearingNotice(group),
    missedNotice(group, open),
    partsNotice(group),
    fileNotice,
    joinedNotice(group, open),
    useAdviceNotice(group),
    swapQuestion(group),
    useFirstStepsNotice(group),
  ].filter(Boolean);
}
