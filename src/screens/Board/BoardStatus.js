/**
 * BoardStatus.js
 * What has just happened on a Board, with the countdown to the next send.
 * Props:
 *  - group
 *  - instruction: shown instead, in edit mode
 */

import { useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { findSound, isRemoved } from "../../../core/board/board";
import { describeSound } from "../../../core/group/group";
import { isOnTopic, isOpen } from "../../../core/group/hold";
import { hasListeners, memberName } from "../../../core/group/members";
import { describeHold } from "../../../core/group/send";
import { SEND_INTERVAL_MS } from "../../../core/limits";
import AppText from "../../components/AppText";
import layout from "../../constants/layout";
import { useAppStore } from "../../store/appStore";
import { selectBlockedUntil } from "../../store/holding";
import { formatMoment } from "../../utils/formatMoment";
import useNow from "../../utils/useNow";
import CountdownRing from "./CountdownRing";

const secondsLeft = (until, now) =>
  Math.max(0, Math.ceil((until - now) / 1000));

/** Whether a hold is still the thing to tell, given the `latest` in Activity. */
function isNews(group, hold, { latest, seconds, deviceTag, now }) {
  if (!isOnTopic(hold, group) || !findSound(group, hold.soundId)) return false;
  const heldAt = Date.parse(hold.createdAt);
  // Also over a friend's sound that came just ahead of ours.
  if (hold.state === "rateLimited") {
    return seconds > 0 && now - heldAt < SEND_INTERVAL_MS;
  }
  return (
    isOpen(hold) ||
    !latest ||
    latest.senderTag === deviceTag ||
    latest.at < heldAt
  );
}

/** A headline and a line below it. */
function describe(group, hold, context) {
  const latest = group.activity.find(
    ({ soundId }) => !isRemoved(group, soundId),
  );
  if (hold && isNews(group, hold, { ...context, latest })) {
    return describeHold(group, hold);
  }
  if (!hasListeners(group)) {
    return ["Just you so far", "Share this board, then hold to send"];
  }
  if (group.sounds.length === 0)
    return ["No sounds yet", "Add one, or import the group file"];
  if (!latest) return ["Tap to hear", "Hold to send"];
  const isMine = latest.senderTag === context.deviceTag;
  const sender = isMine ? "you" : memberName(group, latest.senderTag);
  return [
    describeSound(group, latest.soundId),
    `From ${sender}, ${formatMoment(latest.at)}`,
  ];
}

export default function BoardStatus({ group, instruction }) {
  const deviceTag = useAppStore(({ device }) => device.deviceTag);
  const hold = useAppStore(({ holds }) => holds[group.id]);
  const until = useAppStore((state) => selectBlockedUntil(state, group));
  const now = useNow(
    (now) => until > now && until - (secondsLeft(until, now) - 1) * 1000,
  );
  const seconds = secondsLeft(until, now);
  const [headline, detail] =
    instruction ?? describe(group, hold, { seconds, deviceTag, now });

  // On phones a status is not read out by itself, so each result of a hold is spoken.
  const result = hold && `${hold.createdAt} ${hold.state}`;
  const spoken = useRef(result);
  useEffect(() => {
    if (spoken.current === result) return;
    spoken.current = result;
    if (hold && hold.state !== "pending") {
      AccessibilityInfo.announceForAccessibility(`${headline}. ${detail}`);
    }
  });

  return (
    <View style={styles.status}>
      {seconds > 0 && <CountdownRing until={until} seconds={seconds} />}
      <View role="status" style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {headline}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: layout.gap,
  },
  text: { flex: 1 },
});
