/**
 * useGroupMuted.js
 * Whether a group is muted, kept true to the moment that a timed mute ends.
 */

import { isGroupMuted } from "../../core/group/group";
import useNow from "./useNow";

export default function useGroupMuted(group) {
  const now = useNow(
    (now) => isGroupMuted(group, now) && Date.parse(group.mutedUntil),
  );
  return isGroupMuted(group, now);
}
