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

export async function showNotification({
  groupId,
  title,
  body,
  subtitle,
  silent,
}) {
  if ((await getPermission()) !== "granted") return;
  const notification = new Notification(title, {
    body: subtitle ? `${body}\n${subtitle}` : body,
    silent: Boolean(silent),
  });
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (groupId) openListeners.forEach((listener) => listener(groupId));
  };
}

export function onNotificationOpened(listener) {
  openListeners.add(listener);
  return () => openListeners.delete(listener);
}

export async function syncNotificationSounds() {}
