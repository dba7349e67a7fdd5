/**
 * useReachability.js
 * Everything that stands between a friend's hold and this device's speaker.
 */

import { useCallback } from "react";

import { visibleSounds } from "../../../core/board/board";
import { describeOffer } from "../../../core/group/describeMoves";
import { groupTitle, isGroupMuted } from "../../../core/group/group";
import { listNames } from "../../../core/group/members";
import { openOffers } from "../../../core/group/moves";
import { isQuietTime } from "../../../core/group/quietHours";
import { playsInPage } from "../../device/notifications/notifications";
import { readDeviceChecks } from "../../device/notifications/reachability";
import { useAppStore, useSortedGroups } from "../../store/appStore";
import { fixPermission } from "../../store/deviceSync";
import { formatMinute } from "../../utils/formatMinute";
import useSystemReading from "../../utils/useSystemReading";

// Do Not Disturb changes from the shade, which an app is not told about.
const RECHECK_MS = 2000;

function permissionCheck(permission, shared) {
  if (permission === "granted") {
    return { ok: true, title: "Notifications are allowed" };
  }
  if (shared.length > 0 && shared.every(({ playHere }) => playHere)) {
    return { ok: true, title: "Sounds play in this page" };
  }
  const off = { ok: false, title: "Notifications are off" };
  return playsInPage && permission === "denied"
    ? {
        ...off,
        detail:
          "Allow them in the browser’s site settings, or turn on “Play sounds here” on a board.",
      }
    : {
        ...off,
        detail: "Friends’ sounds arrive as notifications.",
        action: { label: "Turn on", onPress: fixPermission },
      };
}

function mutedMembers(group) {
  const tags = group.members
    .filter(({ inGroup, muted }) => inGroup && muted)
    .map(({ deviceTag }) => deviceTag);
  return listNames(group, tags);
}

const mutedSounds = (group) =>
  visibleSounds(group)
    .filter(({ muted }) => muted)
    .map(({ label }) => label)
    .join(", ");

function mover(group) {
  const [offer] = openOffers(group);
  return offer && describeOffer(group, offer).title;
}

/** A failed check that names what `find(group)` gives in each group, if anything. */
function inGroups(title, groups, find) {
  const lines = groups
    .map((group) => [groupTitle(group), find(group)])
    .filter(([, found]) => found)
    .map((line) => line.join(": "));
  return lines.length > 0 && { ok: false, title, detail: lines.join("\n") };
}

function ownChoices({ quietHours }, shared, now) {
  const muted = shared.filter((group) => isGroupMuted(group, now));
  return [
    isQuietTime(quietHours, now) && {
      ok: false,
      title: `Quiet hours until ${formatMinute(quietHours.to)}`,
      detail: "Sounds arrive silently until then.",
    },
    muted.length > 0 && {
      ok: false,
      title: `You have muted ${muted.length === 1 ? "a group" : "some groups"}`,
      detail: muted.map(groupTitle).join(", "),
    },
    inGroups("You have muted some people", shared, mutedMembers),
    inGroups("You have muted some sounds", shared, mutedSounds),
    inGroups("A group has moved on", shared, mover),
  ].filter(Boolean);
}

/** Gives `{checks, listening, connected}`. `checks` is null until first read. */
export default function useReachability() {
  const device = useAppStore((state) => state.device);
  const shared = useSortedGroups().filter((group) => group.shared);
  const connected = useAppStore(
    ({ online, relayStates, registrationProblems }) =>
      online &&
      shared.every(
        ({ id, relay }) =>
          relay &&
          relayStates[relay] === "connected" &&
          !registrationProblems[id],
      ),
  );
  const listening = shared.length > 0;
  const deviceChecks = useSystemReading(
    useCallback(() => readDeviceChecks({ listening }), [listening]),
    RECHECK_MS,
  );

  const checks = deviceChecks && [
    permissionCheck(device.notificationPermission, shared),
    ...deviceChecks,
    ...ownChoices(device, shared, Date.now()),
  ];
  return { checks, listening, connected };
}
