/**
 * reachability.android.js
 * What, beyond the permission and the relay, decides whether sounds get through.
 * A check is `{ok, title, detail, action?}`.
 */

import { getPermissionsAsync } from "expo-notifications";
import { Platform } from "react-native";
import notifee from "react-native-notify-kit";
import {
  isListeningInBackground,
  listenInBackground,
} from "../system/lifecycle";
import phoneSystem from "../system/phoneSystem.android";
import { openSystemSettings } from "./notifications";
import { readSilenced } from "./notificationSounds.android";

// NotificationManager.INTERRUPTION_FILTER_ALL. Higher ones are kinds of Do Not Disturb.
const NO_FILTER = 1;
const ANDROID_15 = 35;

const COOLDOWN = {
  title: "Notification cooldown can quieten repeats",
  detail:
    "Android lowers sounds that come close together, and does not tell apps. To hear them all, turn off Notification cooldown in the phone’s Settings, under Notifications.",
};

export const REACH = {
  when: "even when the app is closed",
  title: "When the app is closed",
  detail:
    "The app keeps its own connection, shown as a “Listening” notice. It listens again by itself after a restart or an update, and shows what you missed. If the phone stops the app, that takes about 15 minutes, provided that battery saving leaves it alone. After Force stop, you must open it yourself.",
  // What may be in the way, and cannot be checked.
  caution: Platform.Version >= ANDROID_15 ? COOLDOWN : null,
};

const batteryCheck = (optimised) =>
  optimised
    ? {
        ok: false,
        title: "Battery saving can stop the app",
        detail:
          "It may then stay stopped until you open it. In the list, show all apps and let Group Soundboard run without limits.",
        action: {
          label: "Open battery settings",
          onPress: () => notifee.openBatteryOptimizationSettings(),
        },
      }
    : { ok: true, title: "Battery saving leaves the app alone" };

const serviceCheck = () =>
  isListeningInBackground()
    ? { ok: true, title: "Listening in the background" }
    : {
        ok: false,
        title: "Not listening in the background",
        detail: "Sounds arrive only while the app is open.",
        action: { label: "Start", onPress: () => listenInBackground(true) },
      };

/** Do Not Disturb also reads as a silent ringer, so only one of the two is named. */
async function speakerCheck() {
  const { android } = await getPermissionsAsync();
  if (android.interruptionFilter > NO_FILTER) {
    return {
      ok: false,
      title: "Do Not Disturb is on",
      detail: "Sounds arrive silently until it is off.",
    };
  }
  return (
    phoneSystem.isRingerSilent() && {
      ok: false,
      title: "The phone is on silent or vibrate",
      detail: "Friends’ sounds play at the notification volume. Turn it up.",
    }
  );
}

async function channelCheck() {
  const names = await readSilenced();
  return (
    names.length > 0 && {
      ok: false,
      title: "Some sounds are off in the phone’s settings",
      detail: names.join("\n"),
      action: { label: "Open settings", onPress: openSystemSettings },
    }
  );
}

/** What to tell a user on a shared Board, until it is put right or dismissed. */
export async function readAdvice() {
  const check = batteryCheck(await notifee.isBatteryOptimizationEnabled());
  return check.ok ? null : check;
}

export async function readDeviceChecks({ listening }) {
  return [
    await speakerCheck(),
    await channelCheck(),
    listening && serviceCheck(),
    batteryCheck(await notifee.isBatteryOptimizationEnabled()),
  ].filter(Boolean);
}
