/**
 * hearingNotices.js
 * What on this device stands between a shared Board and hearing friends.
 */

import BellOff from "lucide-react-native/icons/bell-off";
import { useSyncExternalStore } from "react";

import {
  allowAudio,
  isAudioBlocked,
  onAudioBlockedChange,
} from "../../../device/audio/player";
import { playsInPage } from "../../../device/notifications/notifications";
import { readAdvice } from "../../../device/notifications/reachability";
import { updateDevice } from "../../../storage/repository";
import { useAppStore } from "../../../store/appStore";
import { fixPermission } from "../../../store/deviceSync";
import useSystemReading from "../../../utils/useSystemReading";

export function useHearingNotice({ shared, playHere }) {
  const permission = useAppStore(({ device }) => device.notificationPermission);
  const blocked = useSyncExternalStore(onAudioBlockedChange, isAudioBlocked);
  if (!shared) return null;
  if (playHere) {
    return (
      blocked && {
        tone: "warning",
        title: "The browser is blocking sound",
        action: { label: "Allow sound", onPress: allowAudio },
      }
    );
  }
  // A browser that has been told no cannot be asked again by the page.
  const canAsk = !(playsInPage && permission === "denied");
  return (
    permission !== "granted" && {
      tone: "warning",
      icon: BellOff,
      title: "You won't hear friends' sounds",
      detail: canAsk
        ? "Notifications are off."
        : "Notifications are blocked in this browser. Turn on Play sounds here instead.",
      action: canAsk && { label: "Turn on", onPress: fixPermission },
    }
  );
}

/** What keeps sounds from this phone while the app is closed. */
export function useAdviceNotice({ shared }) {
  // One request at a time: the permission comes first.
  const due = useAppStore(
    ({ device }) =>
      device.notificationPermission === "granted" && !device.adviceDismissed,
  );
  const advice = useSystemReading(readAdvice);
  if (!shared || !due || !advice) return null;
  const { title, detail, action } = advice;
  const onPress = () => updateDevice({ adviceDismissed: true });
  const dismissal = { label: action ? "Not now" : "Got it", onPress };
  return { title, detail, choices: [dismissal, action].filter(Boolean) };
}
