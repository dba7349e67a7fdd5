/**
 * joinLink.js
 * The fragment of a join link: `1.<topic>.<key>.<details>.<checksum>`.
 * Browsers never send a fragment, so the key stays off every server.
 */

import { base64, base64urlnopad } from "@scure/base";
import CRC32 from "crc-32";

import { UserError } from "../errors.js";
import { isKey, isTopicId } from "../identity.js";
import { emojiProblem, groupNameProblem, tidyText } from "../text.js";
import { normaliseRelay } from "./relayAddress.js";

const VERSION = "1";

// Without it, one mistyped character would join a group that nobody is in.
const checksum = (text) =>
  (CRC32.str(text) >>> 0).toString(16).padStart(8, "0");

export function writeJoinFragment({ topicId, keyB64, relay, name, emoji }) {
  const details = JSON.stringify([relay, name, emoji]);
  const body = [
    VERSION,
    topicId,
    base64urlnopad.encode(base64.decode(keyB64)),
    base64urlnopad.encode(new TextEncoder().encode(details)),
  ].join(".");
  return `${body}.${checksum(body)}`;
}

export const joinLink = (site, group) =>
  `${site}/join#${writeJoinFragment(group)}`;

function decode(fragment) {
  // Punctuation that a chat app took for part of the link may follow it.
  const [, body, topicId, key, details, sum] =
    /^(1\.(\w+)\.([\w-]+)\.([\w-]+))\.([0-9a-f]{8})\W*$/.exec(fragment);
  const [relay, name, emoji] = JSON.parse(
    new TextDecoder().decode(base64urlnopad.decode(details)),
  );
  const invitation = {
    topicId: topicId.toLowerCase(),
    keyB64: base64.encode(base64urlnopad.decode(key)),
    relay: normaliseRelay(relay),
    name: tidyText(name),
    emoji: tidyText(emoji),
  };
  const valid =
    sum === checksum(body) &&
    isTopicId(topicId) &&
    isKey(invitation.keyB64) &&
    invitation.relay &&
    !groupNameProblem(name) &&
    !emojiProblem(emoji);
  if (!valid) throw new RangeError("A field of the link is out of range.");
  return invitation;
}

/** Takes a whole link or its fragment. Gives `{topicId, keyB64, relay, name, emoji}`. */
export function readJoinLink(text) {
  const fragment = text.slice(text.indexOf("#") + 1).trim();
  if (Number(/^(\d{1,3})\./.exec(fragment)?.[1]) > Number(VERSION)) {
    throw new UserError("This join link needs a newer version of the app.");
  }
  try {
    return decode(fragment);
  } catch {
    throw new UserError(
      "This join link is damaged.",
      "Part of it is missing or changed. Ask for the link again.",
    );
  }
}
