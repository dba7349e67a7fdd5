/**
 * deviceSync.js
 * Keeps the system in step with the store: notification sounds, listening in
 * the background, the permission and the screen lock.
 */

import { shallow } from "zustand/shallow";
import {
  canPrompt,
  getPermission,
  openSystemSettings,
  requestPermission,
  syncNotificationSounds,
} from "../device/notifications/notifications";
import {
  keepScreenAwake,
  listenInBackground,
  watchLifecycle,
} from "../device/system/lifecycle";
import { updateDevice } from "../storage/repository";
import { pauseConnections, resumeConnections } from "../sync/connections";
import { useAppStore } from "./appStore";

const storedPermission = () =>
  useAppStore.getState().device.notificationPermission;

async function storePermission(notificationPermission) {
  if (notificationPermission !== storedPermission()) {
    await updateDevice({ notificationPermission });
  }
  return notificationPermission;
}

function readPermission() {
  getPermission(storedPermission()).then(storePermission).catch(console.warn);
}

/** Shows the system's prompt, if it still has one to show, and gives the answer. */
export const askForPermission = async () =>
  storePermission(await requestPermission());

/** Prompts, or opens the settings once the system will not. False where neither can be done. */
export async function fixPermission() {
  const fix = (await canPrompt()) ? askForPermission : openSystemSettings;
  await fix?.();
  return Boolean(fix);
}

/** Calls `apply` now, and again whenever the selected value changes. */
function follow(select, apply) {
  let value = select(useAppStore.getState());
  apply(value);
  useAppStore.subscribe((state) => {
    const next = select(state);
    if (!shallow(next, value)) apply((value = next));
  });
}

const someGroup = (state, test) => Object.values(state.groups).some(test);

// Not the whole group, which changes with every sound that arrives.
const boards = (state) =>
  Object.values(state.groups).flatMap(({ id, name, emoji, sounds }) => [
    id,
    name,
    emoji,
    sounds,
  ]);

export function startDeviceSync() {
  watchLifecycle({
    onSuspend: pauseConnections,
    onWake: resumeConnections,
    onReturn: readPermission,
  });
  readPermission();
  follow(boards, () => syncNotificationSounds(useAppStore.getState().groups));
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
