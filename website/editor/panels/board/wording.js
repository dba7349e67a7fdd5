/**
 * wording.js
 * What is said of a board, which depends on its kind.
 */

import { activeMembers } from "../../../../core/group/members.js";
import { holdsKey, shownBoard, shownGroup } from "../../store/boards.js";

/** As in "Add to Family". */
export function boardName(state) {
  const board = shownBoard(state);
  return holdsKey(board) ? board.name : "board";
}

/** As in "“Boing” is in Family". */
export function whereItIs(state) {
  const group = shownGroup(state);
  return group ? `in ${group.name}` : "on the board";
}

/** How a change to the shown board reaches other people. */
export function howItTravels(state) {
  const group = shownGroup(state);
  if (!group) {
    return holdsKey(state.board)
      ? "The group file holds the group's key, so send it only to members. Their apps merge it with the board they have."
      : "A pack holds no key and no members, so anyone may have it. The app makes a new group of it, or adds it to one.";
  }
  if (activeMembers(group).length === 0) {
    return "Only you are in this group so far. You can invite friends from the app.";
  }
  return group.swapDirectly
    ? "Members get changes from the app, once it is open in this browser while they are online."
    : "Members get changes when you share the group's file from the app.";
}
