/**
 * navigation.js
 * Moves between screens from outside them: notifications, links and files.
 */

import { createNavigationContainerRef } from "@react-navigation/native";

import { onNotificationOpened } from "../device/notifications/notifications";
import { useAppStore } from "../store/appStore";
import { watchIncoming } from "../store/incoming";

export const navigationRef = createNavigationContainerRef();

export function isAwayFromBoard(groupId) {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route && (route.name !== "Board" || route.params.groupId !== groupId);
}

export function showGroups() {
  const [groups] = navigationRef.getRootState().routes;
  navigationRef.reset({ index: 0, routes: [groups] });
}

/** Leaves the Board alone above Groups, keeping it as it is if already open. */
export function showBoard(groupId) {
  // Import goes first: a form under it may ask before it lets go.
  if (navigationRef.getCurrentRoute().name === "Import") navigationRef.goBack();
  const [groups, ...others] = navigationRef.getRootState().routes;
  const board = others.find(
    ({ name, params }) => name === "Board" && params.groupId === groupId,
  ) ?? { name: "Board", params: { groupId } };
  navigationRef.reset({ index: 1, routes: [groups, board] });
}

/** Opens what the system hands to the app. Gives the way to stop. */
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
