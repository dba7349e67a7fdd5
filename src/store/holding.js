/**
 * holding.js
 * What a completed hold does. The store's `outgoing` follows its state.
 */

import { describeArrival } from "../../core/group/receive";
import { blockedUntil, settleBing, startBing } from "../../core/group/send";
import { sealBing } from "../../core/wire/messages";
import { hapticTick } from "../device/system/haptics";
import { randomBytes } from "../device/system/random";
import { getDevice, getGroup, updateDevice } from "../storage/repository";
import { hasOthers, isSolo, sendBing } from "../sync/sending";
import { hideToast, showArrival, showProblem } from "../utils/toasts";
import { setEntry, useAppStore } from "./appStore";
import { playSound } from "./playback";

const setOutgoing = (outgoing) => useAppStore.setState({ outgoing });

/** When the group may next be sent to, or 0 for now. A solo board never waits. */
export const selectBlockedUntil = (state, group) =>
  hasOthers(group)
    ? blockedUntil(
        Object.values(state.groups),
        state.topicBusyUntil[group.id],
        Date.now(),
      )
    : 0;

/** Alone with no way to learn otherwise, a hold just plays here. */
const isSurelyAlone = (group, online) =>
  !group.shared || (!online && !hasOthers(group));

/** Whether a hold would do something now, and so should fill the button. */
export function canHold(groupId) {
  const state = useAppStore.getState();
  const group = state.groups[groupId];
  return (
    isSurelyAlone(group, state.online) ||
    (state.online &&
      state.outgoing?.state !== "pending" &&
      !selectBlockedUntil(state, group))
  );
}

function playAlone(group, sound) {
  setOutgoing(null);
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

async function deliver(group, sound, envelope) {
  const state = useAppStore.getState();
  if (state.outgoing?.state === "pending") return;
  const bing = startBing({
    groupId: group.id,
    soundId: sound.id,
    blocked: selectBlockedUntil(state, group) > 0,
    now: Date.now(),
  });
  setOutgoing(bing);
  if (bing.state !== "pending") return;

  let answer = null;
  try {
    if (await isSolo(group)) return playAlone(group, sound);
    answer = await sendBing(group, sound.id, envelope);
  } catch {
    // With no answer the bing settles as failed.
  }
  const settled = settleBing(bing, answer);
  if (settled.state === "rateLimited") {
    setEntry("topicBusyUntil", group.id, Date.now() + settled.retryAfterMs);
  }
  setOutgoing(settled);
  if (settled.state !== "failed") return;
  // Solo as far as we know, though a friend may have joined while the relay was away.
  if (!hasOthers(group)) playSound(sound);
  showProblem("Couldn't send", {
    detail: answer?.message
      ? String(answer.message)
      : "The relay did not answer.",
    // The same bytes again: if the first try did arrive, nobody hears it twice.
    action: { label: "Retry", run: () => deliver(group, sound, envelope) },
  });
}

export async function holdSound(sound) {
  const group = getGroup(sound.groupId);
  const { deviceTag, hasHeld } = getDevice();
  if (canHold(group.id)) {
    hapticTick();
    hideToast();
  }
  const { online } = useAppStore.getState();
  if (isSurelyAlone(group, online)) {
    playAlone(group, sound);
  } else if (online) {
    const bing = { soundId: sound.id, senderTag: deviceTag, now: Date.now() };
    await deliver(group, sound, sealBing(group, bing, randomBytes));
  }
  if (!hasHeld) await updateDevice({ hasHeld: true }).catch(() => {});
}
