/**
 * lifecycle.android.js
 * With no push service, sounds reach a phone in a pocket over the app's own
 * socket, which a foreground service keeps alive.
 */

import { AppState } from "react-native";
import notifee, {
  AndroidImportance,
  EventType,
  TimeUnit,
  TriggerType,
} from "react-native-notify-kit";
import { brandColors } from "../../constants/colors";
import { createQueue } from "../../utils/queue";

const CHANNEL = {
  id: "listening",
  name: "Listening for sounds",
  description: "Turning this off hides the notice. Sounds still arrive.",
  importance: AndroidImportance.LOW,
  badge: false,
  lights: false,
  vibration: false,
};

const SERVICE = {
  id: "listening",
  title: "Listening for your friends’ sounds",
  android: {
    channelId: CHANNEL.id,
    asForegroundService: true,
    onlyAlertOnce: true,
    smallIcon: "notification_icon",
    color: brandColors.header,
  },
};

// The service is not sticky. The system keeps this trigger through a kill, and each
// firing starts the service again. It allows no shorter interval. After a restart or
// an update, modules/phone-system fires it at once, and expects it to be the only one.
const WATCHDOG = {
  type: TriggerType.INTERVAL,
  interval: 15,
  timeUnit: TimeUnit.MINUTES,
};

const inTurn = createQueue();
let wanted = false;
let endService = null;
let wake = () => {};

export const isListeningInBackground = () => endService !== null;

async function applyWish() {
  if (!wanted) {
    endService?.();
    await notifee.cancelTriggerNotification(SERVICE.id);
    return;
  }
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(SERVICE, WATCHDOG);
  await notifee.displayNotification(SERVICE);
}

export function listenInBackground(shouldListen) {
  wanted = shouldListen;
  // Android may refuse a start from the background. The next return tries again.
  return inTurn(applyWish).catch(console.warn);
}

export function watchLifecycle({ onWake, onReturn }) {
  wake = onWake;
  AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    // Shows the notice too, if notifications have just been allowed.
    if (wanted) listenInBackground(true);
    onWake();
    onReturn();
  });
}

/** `start` loads the app and connects it, with no screen. */
export function registerBackgroundWork({ start }) {
  // JavaScript's timers run in the background only while this task is pending.
  notifee.registerForegroundService(async () => {
    try {
      await start();
      if (wanted) await new Promise((resolve) => (endService = resolve));
    } finally {
      endService = null;
      await notifee.stopForegroundService();
    }
  });
  // Timers also stand still while the phone sleeps, so each firing checks the socket.
  notifee.onBackgroundEvent(async ({ type }) => {
    if (type === EventType.DELIVERED) wake();
  });
}

export function keepScreenAwake() {}
