/**
 * notifications.js
 * Notifications on a phone. The system plays the sound, also while the app is
 * open, so that Do Not Disturb decides.
 */

import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import { createQueue } from "../../utils/queue";
import { keepSounds, prepareSound } from "./notificationSounds";

// Android drops new notifications once an app shows 25, or 50 in later versions.
const MAX_SHOWING = 20;
const MAX_LINES = 5;

export const playsInPage = false;
export const openSystemSettings = () => Linking.openSettings();

const inPostOrder = createQueue();
const inSyncOrder = createQueue();
let lastRequest = null;
let latestGroups = null;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
  // An open app that is too busy to answer within 3 s loses the notification.
  handleError(identifier, error) {
    if (
      error.code === "ERR_NOTIFICATION_TIMEOUT" &&
      identifier === lastRequest?.identifier
    ) {
      Notifications.scheduleNotificationAsync(lastRequest).catch(console.warn);
    }
  },
});

/**
 * Android reports "denied, but may ask" both before the first prompt and after
 * one refusal. Only `lastKnown` tells them apart.
 */
export async function getPermission(lastKnown = "undetermined") {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  return canAskAgain && lastKnown === "undetermined"
    ? "undetermined"
    : "denied";
}

export async function canPrompt() {
  return (await Notifications.getPermissionsAsync()).canAskAgain;
}

export async function requestPermission() {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === "granted" ? "granted" : "denied";
}

const dataOf = (notification) => notification.request.content.data ?? {};

/** Dismisses those that `choose` picks from ours, which it gets newest first, and gives them. */
async function dismiss(choose) {
  const chosen = choose(
    (await Notifications.getPresentedNotificationsAsync())
      .filter((notification) => dataOf(notification).isBing)
      .sort((a, b) => b.date - a.date),
  );
  for (const { request } of chosen) {
    await Notifications.dismissNotificationAsync(request.identifier);
  }
  return chosen;
}

const dismissWhere = (test) =>
  dismiss((ours) => ours.filter((one) => test(dataOf(one).groupId)));

export const dismissNotifications = (groupId) =>
  dismissWhere((id) => id === groupId).catch(console.warn);

/**
 * A group has one notification, as Android 16 bundles those that pile up and may
 * silence the next. Gives the lines of the one that it takes away.
 */
async function makeRoom(groupId) {
  const [earlier] = await dismissWhere((id) => id === groupId);
  await dismiss((ours) => ours.slice(MAX_SHOWING - 1));
  return earlier && dataOf(earlier).lines;
}

async function post({ groupId, title, body, subtitle, sound, silent }) {
  const [{ name, trigger }, earlier = []] = await Promise.all([
    prepareSound(sound, title),
    makeRoom(groupId).catch(console.warn),
  ]);
  const line = subtitle ? `${body} · ${subtitle}` : body;
  const lines = [line, ...earlier].slice(0, MAX_LINES - 1);
  const request = {
    content: {
      title,
      body: [body, ...earlier].join("\n"),
      ...(subtitle && { subtitle }),
      data: { isBing: true, lines, ...(groupId && { groupId }) },
      sound: silent ? false : (name ?? true),
      interruptionLevel: "active",
    },
    trigger,
  };
  const identifier = await Notifications.scheduleNotificationAsync(request);
  lastRequest = { ...request, identifier };
}

/** Posts one at a time, so that they keep their order and stay under the cap. */
export const showNotification = (notification) =>
  inPostOrder(() => post(notification));

/** For an app about to be suspended: waits for all that has been asked of this module. */
export const whenNotificationsSettled = () =>
  Promise.all([inPostOrder(() => {}), inSyncOrder(() => {})]);

export function onNotificationOpened(listener) {
  function open(response) {
    // Or the next screen to subscribe would take it for a new tap.
    Notifications.clearLastNotificationResponse();
    const { groupId } = dataOf(response.notification);
    if (groupId) listener(groupId);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(open);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) open(launchedBy);
  return () => subscription.remove();
}

/** Makes the system's sounds match these groups. A later call supersedes a waiting one. */
export function syncNotificationSounds(groups) {
  latestGroups = groups;
  // What is left undone is made when its notification needs it.
  return inSyncOrder(async () => {
    if (groups !== latestGroups) return;
    await dismissWhere((id) => id && !latestGroups[id]);
    await keepSounds(Object.values(groups));
  }).catch(console.warn);
}
