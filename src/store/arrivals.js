/**
 * arrivals.js
 * How a friend's sound is shown and heard. On a phone it needs no screen.
 */

import { allowAudio, isAudioBlocked } from "../device/audio/player";
import {
  playsInPage,
  showNotification,
} from "../device/notifications/notifications";
import { getGroup } from "../storage/repository";
import { isAwayFromBoard, showBoard } from "../utils/navigation";
import { showArrival } from "../utils/toasts";
import { useAppStore } from "./appStore";
import { playSound } from "./playback";

/** A browser's notification cannot carry our sound, so the page plays it if allowed to. */
async function presentInPage(notification) {
  const { groupId, sound, silent } = notification;
  const { recording } = useAppStore.getState();
  const wanted = !silent && !recording && sound && getGroup(groupId)?.playHere;
  const played = wanted && (await playSound(sound, { incoming: true }));
  const allow = wanted &&
    isAudioBlocked() && {
      label: "Allow sound",
      run: () => allowAudio().then(() => playSound(sound)),
    };
  const open = {
    label: "Open",
    run: () => showBoard(groupId),
  };
  // A Board shows its own arrivals.
  if (isAwayFromBoard(groupId))
    showArrival(notification, { action: allow || open });
  await showNotification({
    ...notification,
    silent: Boolean(silent || played || recording),
  });
}

// On a phone the notification makes the sound, so Do Not Disturb decides.
export const presentArrival = playsInPage ? presentInPage : showNotification;

/** Silent: it is not a sound, but none will come until the user follows. */
export const presentMove = (news) =>
  showNotification({
    ...news,
    subtitle: "Open the group to follow",
    sound: null,
    silent: true,
  });
