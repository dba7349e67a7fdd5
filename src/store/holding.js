/**
 * holding.js
 * What a completed hold does. The store's `holds` has each group's latest news of one.
 */

import { findSound } from "../../core/board/board";
import { groupTitle, soundTitle } from "../../core/group/group";
import {
  isOnTopic,
  isOpen,
  isRepeatOf,
  refuseHold,
  startHold,
} from "../../core/group/hold";
import { hasListeners } from "../../core/group/members";
import { describeArrival } from "../../core/group/receive";
import { blockedUntil, describeFailure } from "../../core/group/send";
import { sealBing } from "../../core/wire/messages";
import { hapticTick } from "../device/system/haptics";
import { randomBytes } from "../device/system/random";
import { getDevice, getGroup, updateDevice } from "../storage/repository";
import { isSolo, sendHold } from "../sync/sending";
import { isAwayFromBoard } from "../utils/navigation";
import {
  hideToast,
  showArrival,
  showError,
  showProblem,
} from "../utils/toasts";
import { setEntry, useAppStore } from "./appStore";
import { playSound } from "./playback";

/** By nonce, the holds that friends may or may not hear. */
const undecided = new Map();
const nonceOf = (hold) => hold.envelope.nonceB64;

const findUndecided = (test) =>
  [...undecided.values()].find(
    (hold) => isOnTopic(hold, getGroup(hold.groupId)) && test(hold),
  );

/** When the group may next be sent to, or 0 for now. A solo board never waits. */
export const selectBlockedUntil = (state, group) =>
  hasListeners(group)
    ? blockedUntil(
        Object.values(state.groups),
        state.topicBusyUntil[group.id],
        Date.now(),
      )
    : 0;

/** Alone with no way to learn otherwise, a hold just plays here. */
const isSurelyAlone = (group) =>
  !group.shared || (!useAppStore.getState().online && !hasListeners(group));

/** Why nothing may be sent to the group now, if so. */
function obstacleTo(group) {
  const state = useAppStore.getState();
  if (!state.online) return "offline";
  if (findUndecided((hold) => hold.state === "pending")) return "busy";
  if (selectBlockedUntil(state, group)) return "countdown";
}

/** Whether a hold would do something now, and so should fill the button. */
export function canHold(groupId) {
  const group = getGroup(groupId);
  return isSurelyAlone(group) || !obstacleTo(group);
}

function playAlone(group, sound) {
  setEntry("holds", group.id, undefined);
  playSound(sound);
  if (!group.isDemo || group.shared) return;
  const { deviceTag, nickname } = getDevice();
  const bing = { soundId: sound.id, senderTag: deviceTag };
  const notification = describeArrival(group, bing);
  showArrival(
    { ...notification, subtitle: nickname ?? notification.subtitle },
    { lead: "Friends would see and hear:" },
  );
}

function report(hold) {
  const { groupId, state, reason, retryAfterMs } = hold;
  if (isOpen(hold) || state === "unknown") undecided.set(nonceOf(hold), hold);
  else undecided.delete(nonceOf(hold));
  if (retryAfterMs)
    setEntry("topicBusyUntil", groupId, Date.now() + retryAfterMs);
  setEntry("holds", groupId, hold);

  // On its own Board, the banner or the countdown has already said why.
  const isPlain = reason === "offline" || reason === "countdown";
  if (isOpen(hold) || state === "sent") return;
  if (isPlain && !isAwayFromBoard(groupId)) return;
  const { title, detail } = describeFailure(hold);
  showProblem(title, {
    detail,
    action: { label: "Retry", run: () => retry(hold) },
  });
}

async function deliver(group, earlier) {
  const obstacle = obstacleTo(group);
  // What became of the earlier try is still the thing to say.
  if (obstacle && undecided.has(nonceOf(earlier))) return report(earlier);
  const hold = startHold(earlier, Date.now());
  if (obstacle) return report(refuseHold(hold, obstacle));
  report(hold);

  const isWanted = () =>
    isOnTopic(hold, getGroup(group.id)) &&
    undecided.get(nonceOf(hold))?.giveUpAt === hold.giveUpAt;
  if (!hold.doubt && (await isSolo(group))) {
    if (!isWanted()) return;
    undecided.delete(nonceOf(hold));
    return playAlone(group, findSound(group, hold.soundId));
  }
  await sendHold(group, hold, { isWanted, onChange: report });
}

function retry(hold) {
  const group = getGroup(hold.groupId);
  if (!isOnTopic(hold, group)) {
    showProblem("Not sent", {
      detail: `You have since left ${hold.groupTitle}, or it has moved.`,
    });
  } else if (!findSound(group, hold.soundId)) {
    showProblem("Not sent", { detail: `${hold.soundTitle} has been deleted.` });
  } else {
    deliver(group, undecided.get(nonceOf(hold)) ?? hold).catch(showError);
  }
}

function holdOf(group, sound) {
  const now = Date.now();
  const bing = { soundId: sound.id, senderTag: getDevice().deviceTag, now };
  return (
    findUndecided(
      (hold) => hold.groupId === group.id && isRepeatOf(hold, sound.id, now),
    ) ?? {
      groupId: group.id,
      soundId: sound.id,
      groupTitle: groupTitle(group),
      soundTitle: soundTitle(sound),
      envelope: sealBing(group, bing, randomBytes),
    }
  );
}

export async function holdSound(sound) {
  const group = getGroup(sound.groupId);
  if (canHold(group.id)) {
    hapticTick();
    hideToast();
  }
  if (isSurelyAlone(group)) playAlone(group, sound);
  else await deliver(group, holdOf(group, sound)).catch(showError);
  if (!getDevice().hasHeld)
    await updateDevice({ hasHeld: true }).catch(() => {});
}
