/**
 * reachability.android.js
 * What, beyond the permission and the relay, decides whether sounds get through.
 * A check is `{ok, title, detail, action?}`.
 */

import { getPermissionsAsync } from "expo-notifications";
import notifee from "react-native-notify-kit";
import {
  isListeningInBackground,
  listenInBackground,
} from "../system/lifecycle";

// NotificationManager.INTERRUPTION_FILTER_ALL. Higher ones are kinds of Do Not Disturb.
const NO_FILTER = 1;

export const REACH = {
  when: "even when the app is closed",
  title: "When the app is closed",
  detail:
    "The app keeps its own connection, shown as a “Listening” notice. If the phone restarts or stops the app, it listens again in about 15 minutes and shows what you missed, provided that battery saving leaves it alone. After Force stop, you must open it yourself.",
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

/** What to tell a user on a shared Board, until it is put right or dismissed. */
export async function readAdvice() {
  const check = batteryCheck(await notifee.isBatteryOptimizationEnabled());
  return check.ok ? null : check;
}

export async function readDeviceChecks({ listening }) {
  const { android } = await getPermissionsAsync();
  return [
    android.interruptionFilter > NO_FILTER && {
      ok: false,
      title: "Do Not Disturb is on",
      detail: "Sounds arrive silently until it is off.",
    },
    listening && serviceCheck(),
    batteryCheck(await notifee.isBatteryOptimizationEnabled()),
  ].filter(Boolean);
}
