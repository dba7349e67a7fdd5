/**
 * navigation.js
 * Moves between screens from outside them.
 */

import { createNavigationContainerRef } from "@react-navigation/native";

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
