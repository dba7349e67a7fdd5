/**
 * network.web.js
 * Whether the browser has a network.
 */

export function watchNetwork(listener) {
  const tell = (changed) => listener({ online: navigator.onLine, changed });
  window.addEventListener("online", () => tell(true));
  window.addEventListener("offline", () => tell(true));
  tell(false);
}
