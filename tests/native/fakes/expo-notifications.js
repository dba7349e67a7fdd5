/**
 * expo-notifications.js
 * Keeps these rules of the real one: an open app shows only what its handler
 * allows within 3 s, Android calls a permission that was never asked for
 * "denied" and prompts twice, and the list includes the service's notice.
 */

import { randomUUID } from "node:crypto";
import { parseTrigger } from "expo-notifications/build/scheduleNotificationAsync";
import app from "../support/appProcess";
import { isAndroid, present, removeFromTray, system } from "../support/system";

export function setNotificationHandler(handler) {
  app.handlers.notifications = handler;
}

export async function getPermissionsAsync() {
  const { permission, prompts, doNotDisturb, allowsSound } = system;
  const granted = permission === "granted";
  return isAndroid
    ? {
        status: granted ? "granted" : "denied",
        canAskAgain: granted || prompts < 2,
        android: { interruptionFilter: doNotDisturb ? 2 : 1 },
      }
    : {
        status: permission,
        canAskAgain: permission !== "denied",
        ios: { allowsSound: granted ? allowsSound : null },
      };
}

export async function requestPermissionsAsync() {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status !== "granted" && canAskAgain) {
    system.prompts++;
    system.permission = system.allowsPrompt ? "granted" : "denied";
  }
  return getPermissionsAsync();
}

async function askHandler(request) {
  const handler = app.handlers.notifications;
  if (app.busy) {
    app.busy = false;
    const error = { code: "ERR_NOTIFICATION_TIMEOUT" };
    return handler?.handleError?.(request.identifier, error);
  }
  const behaviour = await handler?.handleNotification({ request });
  if (behaviour?.shouldShowBanner || behaviour?.shouldShowList) {
    present(request, { mayPlay: behaviour.shouldPlaySound });
  }
}

export async function scheduleNotificationAsync({
  identifier = randomUUID(),
  content,
  trigger,
}) {
  const request = { identifier, content, trigger: parseTrigger(trigger) };
  if (!app.alive) return identifier;
  if (app.appState === "background") present(request);
  else setImmediate(askHandler, request);
  return identifier;
}

export async function getPresentedNotificationsAsync() {
  const foreign = { request: { identifier: "service", content: {} }, date: -1 };
  return [...system.tray, ...(system.service ? [foreign] : [])];
}

export async function dismissNotificationAsync(identifier) {
  if (identifier === "service") throw new Error("That notice is the service's");
  removeFromTray((request) => request.identifier === identifier);
}

export const addNotificationResponseReceivedListener = (listener) =>
  app.listen("tap", listener);

export const getLastNotificationResponse = () => system.lastTap;

export function clearLastNotificationResponse() {
  system.lastTap = null;
}
