/**
 * describeMoves.js
 * Words for what has happened to a group's membership, and for offers to follow.
 */

import { relayHost } from "../wire/relayAddress.js";
import { listNames, memberName } from "./members.js";

function describeMove(group, mover, out, relay) {
  const who = mover === group.ownTag ? "You" : memberName(group, mover);
  const acts = [
    out.length > 0 && `shut out ${listNames(group, out)}`,
    relay && `moved the group to ${relayHost(relay)}`,
  ].filter(Boolean);
  return `${who} ${acts.join(" and ") || "gave the group a new key"}`;
}

export function describeEvent(group, { kind, deviceTag, out, relay }) {
  if (kind === "moved") {
    return deviceTag
      ? describeMove(group, deviceTag, out, relay)
      : "You followed the group with a new link or file";
  }
  const name = memberName(group, deviceTag);
  return kind === "joined"
    ? `${name} joined`
    : `${name} changed to a new device`;
}

/** One line for several events that each brought a new device. */
export function describeArrivals(group, events) {
  const tags = [...new Set(events.map(({ deviceTag }) => deviceTag))];
  return tags.length === 1
    ? describeEvent(group, events[0])
    : `${listNames(group, tags)} joined`;
}

/** Gives `{title, detail}`. */
export function describeOffer(
  group,
  { mover, stay, out, channel, fromTopicId },
) {
  const name = memberName(group, mover);
  if (channel) {
    const relay = channel.relay === group.relay ? null : channel.relay;
    // Following a move that came before our own withdraws ours.
    const ownOut =
      fromTopicId === group.topicId ? [] : (group.lastMove?.out ?? []);
    const back = ownOut.filter((tag) => stay.includes(tag));
    const move = describeMove(group, mover, out, relay);
    return {
      title:
        back.length > 0
          ? `${move}. Following lets ${listNames(group, back)} back in`
          : move,
      detail: `Follow to stay with ${name}. Your board stays as it is, and sounds sent meanwhile wait 3 days.`,
    };
  }
  return out.includes(group.ownTag)
    ? {
        title: `${name} moved the group without you`,
        detail: "Those who follow no longer hear you. You keep the board.",
      }
    : {
        title: `${name} moved the group`,
        detail: "This device could not be taken along. Ask for a new link.",
      };
}
