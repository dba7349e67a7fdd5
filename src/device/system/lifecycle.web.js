/**
 * lifecycle.web.js
 * A tab listens for as long as the browser lets it run.
 */

let wantsScreen = false;
let screenLock = Promise.resolve(null);

/** The browser takes the lock away from a hidden tab, and may refuse it to save power. */
function renewScreenLock() {
  screenLock = screenLock
    .then(async (held) => {
      await held?.release();
      return wantsScreen ? navigator.wakeLock?.request("screen") : null;
    })
    .catch(() => null);
}

export function keepScreenAwake(wanted) {
  wantsScreen = wanted;
  renewScreenLock();
}

export function watchLifecycle({ onSuspend, onWake, onReturn }) {
  document.addEventListener("freeze", onSuspend);
  document.addEventListener("resume", onWake);
  window.addEventListener("focus", onReturn);
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) return;
    renewScreenLock();
    onReturn();
  });
}

export async function listenInBackground() {}

export function registerBackgroundWork() {}
