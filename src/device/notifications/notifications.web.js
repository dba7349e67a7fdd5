/**
 * notifications.web.js
 * System notifications in a browser, which cannot give them a sound of ours.
 */

export const playsInPage = true;
// A page cannot open the browser's settings.
export const openSystemSettings = null;

const openListeners = new Set();

/** Browsers have no notifications on plain HTTP, nor in a tab on an iPhone. */
export async function getPermission() {
  const permission = globalThis.Notification?.permission ?? "denied";
  return permission === "default" ? "undetermined" : permission;
}

export async function requestPermission() {
  await globalThis.Notification?.requestPermission();
  return getPermission();
}

export const canPrompt = async () => (await getPermission()) === "undetermined";

function open(groupId) {
  if (groupId) openListeners.forEach((listener) => listener(groupId));
}

async function showThroughWorker(title, options) {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = ({ data }) => open(data.openedGroupId);
  await serviceWorker.register(
    `${process.env.EXPO_BASE_URL}/notification-worker.js`,
  );
  await (await serviceWorker.ready).showNotification(title, options);
}

function showFromPage(title, options) {
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    open(options.data);
  };
}

export async function showNotification({
  groupId,
  title,
  body,
  subtitle,
  silent,
}) {
  if ((await getPermission()) !== "granted") return;
  const options = {
    body: subtitle ? `${body}\n${subtitle}` : body,
    silent: Boolean(silent),
    data: groupId,
  };
  try {
    showFromPage(title, options);
  } catch {
    // Chrome on Android has the constructor, and throws from it.
    await showThroughWorker(title, options);
  }
}

export function onNotificationOpened(listener) {
  openListeners.add(listener);
  return () => openListeners.delete(listener);
}

export async function syncNotificationSounds() {}

export async function dismissNotifications() {}
