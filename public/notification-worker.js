/**
 * notification-worker.js
 * Chrome on Android shows notifications only through a service worker. This one
 * passes taps on to the app's tab. It handles no requests and no push.
 */

/* global self */

async function openBoard(groupId) {
  const tabs = await self.clients.matchAll({
    type: "window",
    includeUncontrolled: true,
  });
  const tab = tabs.find(({ url }) => url.startsWith(self.registration.scope));
  if (!tab) return self.clients.openWindow(self.registration.scope);
  tab.postMessage({ openedGroupId: groupId });
  return tab.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openBoard(event.notification.data));
});
