/**
 * followOpenings.js
 * Opens the right screen for what the system hands to the app: notifications,
 * links and files.
 */

import { onNotificationOpened } from "../device/notifications/notifications";
import { useAppStore } from "../store/appStore";
import { watchIncoming } from "../store/incoming";
import { navigationRef, showBoard } from "../utils/navigation";

/** Gives the way to stop. */
export function followOpenings() {
  const stops = [
    useAppStore.subscribe(({ incoming }, before) => {
      if (incoming && incoming.id !== before.incoming?.id) {
        navigationRef.navigate("Import", undefined, { pop: true });
      }
    }),
    watchIncoming(),
    onNotificationOpened(showBoard),
  ];
  return () => stops.forEach((stop) => stop());
}
