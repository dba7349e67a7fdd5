/**
 * joinLink.js
 * The fragment of a join link: `1.<topic>.<key>.<details>.<checksum>`.
 * Browsers never send a fragment, so the key stays off every server.
 */

import { base64, base64urlnopad } from "@scure/base";
import CRC32 from "crc-32";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { UserError } from "../errors.js";
import { readOrigin } from "../group/channel.js";
import { isKey, isTopicId } from "../identity.js";
import {
  emojiProblem,
  groupNameProblem,
  nicknameProblem,
  tidyText,
} from "../text.js";
import { normaliseRelay } from "./relayAddress.js";

const VERSION = "1";
// Room for 20 Chinese characters, in a QR code that a camera can still read.
const SCANNED_NAME_BYTES = 60;

// Without it, one mistyped character would join a group that nobody is in.
const checksum = (text) =>
  (CRC32.str(text) >>> 0).toString(16).padStart(8, "0");

/** `from` is the inviter's nickname, if there is one. */
export function writeJoinFragment(invitation) {
  const { topicId, keyB64, relay, name, emoji, from, origin, moves } =
    invitation;
  const extras = { ...(from && { from }), ...readOrigin(origin, moves) };
  const hasExtras = Object.keys(extras).length > 0;
  const details = JSON.stringify([
    relay,
    name,
    emoji,
    ...(hasExtras ? [extras] : []),
  ]);
  const body = [
    VERSION,
    topicId,
    base64urlnopad.encode(base64.decode(keyB64)),
    base64urlnopad.encode(new TextEncoder().encode(details)),
  ].join(".");
  return `${body}.${checksum(body)}`;
}

export const joinLink = (site, invitation) =>
  `${site}/join#${writeJoinFragment(invitation)}`;

function shortened(text) {
  let start = "";
  for (const character of splitGraphemes(text)) {
    const { length } = new TextEncoder().encode(start + character);
    if (length > SCANNED_NAME_BYTES) return `${start}…`;
    start += character;
  }
  return text;
}

/** For a QR code, with long names cut short. The whole ones come with the sounds. */
export const scannableLink = (site, { name, from, ...rest }) =>
  joinLink(site, {
    ...rest,
    name: shortened(name),
    from: from && shortened(from),
  });

function decode(fragment) {
  // Mail and chat apps add anything to a link. The checksum says where it ends.
  const [, body, topicId, key, details, sum] =
    /^(1\.(\w+)\.([\w-]+)\.([\w-]+))\.([0-9a-f]{8})/.exec(fragment);
  const [relay, name, emoji, extras] = JSON.parse(
    new TextDecoder().decode(base64urlnopad.decode(details)),
  );
  const invitation = {
    topicId: topicId.toLowerCase(),
    keyB64: base64.encode(base64urlnopad.decode(key)),
    relay: normaliseRelay(relay),
    name: tidyText(name),
    emoji: tidyText(emoji),
    ...(!nicknameProblem(extras?.from) && { from: tidyText(extras.from) }),
    ...readOrigin(extras?.origin, extras?.moves),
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

/** Takes a whole link or its fragment. Gives `{topicId, keyB64, relay, name, emoji}`, and any extras. */
export function readJoinLink(text) {
  const fragment = /(?:^|#|%23)\s*(\d{1,3}\..*)/.exec(text)?.[1] ?? "";
  if (parseInt(fragment, 10) > Number(VERSION)) {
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
