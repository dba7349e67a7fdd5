/**
 * lifecycle.ios.js
 * Only Apple's push service can wake a closed app. So an iPhone listens while
 * the app is open, and catches up on opening and whenever the system grants time.
 */

import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { AppState } from "react-native";
import { createQueue } from "../../utils/queue";
import { whenNotificationsSettled } from "../notifications/notifications";

const CATCH_UP = "catch-up";
const MINUTES_BETWEEN_CATCH_UPS = 15;
// An unreachable relay must not use up the time that the system grants.
const CATCH_UP_MS = 20000;

const inTurn = createQueue();
let connections = null;

export function listenInBackground(wanted) {
  return inTurn(() =>
    wanted
      ? BackgroundTask.registerTaskAsync(CATCH_UP, {
          minimumInterval: MINUTES_BETWEEN_CATCH_UPS,
        })
      : BackgroundTask.unregisterTaskAsync(CATCH_UP),
  ).catch(console.warn);
}

export function watchLifecycle({ onSuspend, onWake, onReturn }) {
  connections = { onSuspend, onWake };
  AppState.addEventListener("change", (state) => {
    if (state === "background") {
      // A suspended app's socket stays open, and senders would think it reached.
      onSuspend();
    } else if (state === "active") {
      onWake();
      onReturn();
    }
  });
}

/** `start` loads the app and connects it, with no screen. */
export function registerBackgroundWork({ start, whenCaughtUp }) {
  TaskManager.defineTask(CATCH_UP, async () => {
    await start();
    // The store did not load, as before the first unlock after a restart.
    if (!connections) return BackgroundTask.BackgroundTaskResult.Failed;
    await connections.onWake();
    let timer;
    await Promise.race([
      whenCaughtUp(),
      new Promise((resolve) => (timer = setTimeout(resolve, CATCH_UP_MS))),
    ]);
    clearTimeout(timer);
    if (AppState.currentState === "background") await connections.onSuspend();
    await whenNotificationsSettled();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export function keepScreenAwake() {}
