/**
 * reachability.ios.js
 * What, beyond the permission and the relay, decides whether sounds get through.
 */

import { getPermissionsAsync } from "expo-notifications";
import { openSystemSettings } from "./notifications";

export const REACH = {
  when: "only while the app is open",
  title: "A closed iPhone cannot be woken",
  detail:
    "Only Apple’s push service can wake an app that is closed or locked, and this app uses none. Sounds wait for up to 3 days, and show when you open it. Now and then iOS lets it check sooner, if Background App Refresh is on.",
};

/** What to tell a user once, on their first shared Board. */
export const readAdvice = async () => ({
  title: "Sounds reach this iPhone only while the app is open",
  detail: "Those that come while it is closed or locked wait for you here.",
});

export async function readDeviceChecks() {
  const { status, ios } = await getPermissionsAsync();
  if (status !== "granted" || ios.allowsSound) return [];
  return [
    {
      ok: false,
      title: "Notifications may not make a sound",
      detail: "Turn on Sounds under Notifications.",
      action: { label: "Open settings", onPress: openSystemSettings },
    },
  ];
}
