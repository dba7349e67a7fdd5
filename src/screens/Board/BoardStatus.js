/**
 * BoardStatus.js
 * What has just happened on a Board, with the countdown to the next send.
 * Props:
 *  - group
 *  - instruction: shown instead, in edit mode
 */

import { useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { describeSound } from "../../../core/group/group";
import { activeMembers, memberName } from "../../../core/group/members";
import { describeReach } from "../../../core/group/send";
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

/** A headline and a line below it. */
function describe(group, { outgoing, seconds, deviceTag, now }) {
  const [latest] = group.activity;
  const isMine = latest?.senderTag === deviceTag;
  const isCurrent =
    outgoing &&
    (!latest || isMine || latest.at < Date.parse(outgoing.createdAt));
  const refusedAgo = now - Date.parse(outgoing?.createdAt);
  const state = isCurrent && outgoing.state;
  const sound = outgoing && describeSound(group, outgoing.soundId);
  if (state === "pending") return ["Sending…", sound];
  if (state === "sent") return [`Sent ${sound}`, describeReach(outgoing)];
  if (state === "failed") return ["Not sent", sound];
  // Also over a friend's sound that came just ahead of ours.
  if (
    outgoing?.state === "rateLimited" &&
    seconds > 0 &&
    refusedAgo < SEND_INTERVAL_MS
  ) {
    return ["Not sent: wait for the countdown", "One sound every 5 seconds"];
  }
  if (activeMembers(group).length === 0) {
    return ["Just you so far", "Share this board, then hold to send"];
  }
  if (group.sounds.length === 0)
    return ["No sounds yet", "Add one, or import the group file"];
  if (!latest) return ["Tap to hear", "Hold to send"];
  const sender = isMine ? "you" : memberName(group, latest.senderTag);
  return [
    describeSound(group, latest.soundId),
    `From ${sender}, ${formatMoment(latest.at)}`,
  ];
}

export default function BoardStatus({ group, instruction }) {
  const deviceTag = useAppStore(({ device }) => device.deviceTag);
  const outgoing = useAppStore(({ outgoing }) =>
    outgoing?.groupId === group.id ? outgoing : null,
  );
  const until = useAppStore((state) => selectBlockedUntil(state, group));
  const now = useNow(
    (now) => until > now && until - (secondsLeft(until, now) - 1) * 1000,
  );
  const seconds = secondsLeft(until, now);
  const [headline, detail] =
    instruction ?? describe(group, { outgoing, seconds, deviceTag, now });

  // On phones a status is not read out by itself, so each result of a hold is spoken.
  const spoken = useRef(outgoing);
  useEffect(() => {
    if (spoken.current === outgoing) return;
    spoken.current = outgoing;
    if (outgoing?.state === "sent" || outgoing?.state === "rateLimited") {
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
