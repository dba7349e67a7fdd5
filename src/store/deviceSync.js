/**
 * deviceSync.js
 * Keeps the system in step with the store: notification sounds, listening in
 * the background, the permission and the screen lock.
 */

import {
  keepScreenAwake,
  listenInBackground,
  watchLifecycle,
} from "../device/lifecycle";
import {
  getPermission,
  requestPermission,
  syncNotificationSounds,
} from "../device/notifications";
import { useAppStore } from "./appStore";
import { pauseConnections, resumeConnections } from "./connections";
import { updateDevice } from "./records";

async function storePermission(notificationPermission) {
  const { device } = useAppStore.getState();
  if (device.notificationPermission !== notificationPermission) {
    await updateDevice({ notificationPermission });
  }
  return notificationPermission;
}

const readPermission = async () => storePermission(await getPermission());

/** Shows the system's prompt, if it still has one to show, and gives the answer. */
export const askForPermission = async () =>
  storePermission(await requestPermission());

/** Calls `apply` now, and again whenever the selected value changes. */
function follow(select, apply) {
  let value = select(useAppStore.getState());
  apply(value);
  useAppStore.subscribe((state) => {
    const next = select(state);
    if (next !== value) apply((value = next));
  });
}

const someGroup = (state, test) => Object.values(state.groups).some(test);

export function startDeviceSync() {
  watchLifecycle({
    onSuspend: pauseConnections,
    onWake: resumeConnections,
    onReturn: readPermission,
  });
  readPermission();
  follow((state) => state.groups, syncNotificationSounds);
  follow(
    (state) => someGroup(state, (group) => group.shared),
    listenInBackground,
  );
  follow(
    (state) =>
      Boolean(state.device.keepAwake) &&
      someGroup(state, (group) => group.playHere),
    keepScreenAwake,
  );
}
