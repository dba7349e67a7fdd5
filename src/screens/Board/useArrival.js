/**
 * useArrival.js
 * The friend's sound that has just come, until it is answered, closed or old.
 */

import { useState } from "react";

import { isRemoved } from "../../../core/board/board";
import { SEND_INTERVAL_MS } from "../../../core/limits";
import { useAppStore } from "../../store/appStore";
import useNow from "../../utils/useNow";

// The countdown, and then time to answer.
const SHOWN_MS = SEND_INTERVAL_MS + 7000;

/** Gives its entry of Activity or null, and the way to close it. */
export default function useArrival(group) {
  const deviceTag = useAppStore(({ device }) => device.deviceTag);
  const [closedId, setClosedId] = useState(null);
  const [latest] = group.activity;
  const isNews =
    latest &&
    !latest.missed &&
    latest.senderTag !== deviceTag &&
    latest.id !== closedId &&
    !isRemoved(group, latest.soundId);
  const until = isNews ? latest.at + SHOWN_MS : 0;
  const now = useNow((now) => until > now && until);
  return [until > now ? latest : null, () => setClosedId(latest.id)];
}
