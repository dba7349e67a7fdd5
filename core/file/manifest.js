/**
 * manifest.js
 * A group file's manifest.json, to and from a board. See docs/file-format.md.
 */

import { PACK_IDENTITY, visibleSounds, waitingSounds } from "../board/board.js";
import { normaliseColour } from "../board/colours.js";
import { orderRevision, soundRevision } from "../board/revisions.js";
import { revisionOf } from "../board/stamps.js";
import { UserError } from "../errors.js";
import { readOrigin } from "../group/channel.js";
import {
  isDeviceTag,
  isKey,
  isRevision,
  isTopicId,
  isUuid,
} from "../identity.js";
import {
  GROUP_FILE_FORMAT,
  MAX_COUNTER,
  MAX_SOUNDS,
  MAX_SUBSCRIPTIONS_PER_TOPIC,
  MAX_WAITING_SOUNDS,
} from "../limits.js";
import {
  emojiProblem,
  groupNameProblem,
  labelProblem,
  nicknameProblem,
  tidyText,
} from "../text.js";
import { normaliseRelay } from "../wire/relayAddress.js";
import { withHistory } from "./history.js";
import { demand, readList } from "./invalidFile.js";

function readText(text, problemOf, place = "") {
  const problem = problemOf(text);
  demand(!problem, place + problem);
  return tidyText(text);
}

function readSound(sound, index) {
  const place = `Sound ${index + 1}: `;
  demand(isUuid(sound?.id), `${place}The ID is not a UUID.`);
  const { durationMs, file } = sound;
  const colour = normaliseColour(sound.colour);
  demand(colour, `${place}The colour is not like #E12504.`);
  return {
    id: sound.id.toLowerCase(),
    label: readText(sound.label, labelProblem, place),
    emoji: readText(sound.emoji, emojiProblem, place),
    colour,
    durationMs: Number.isFinite(durationMs) ? Math.round(durationMs) : 0,
    file: typeof file === "string" ? file : "",
  };
}

/** The sounds as the file has them, those that wait included. */
function listSounds(manifest) {
  const onBoard = readList(manifest.sounds, "sounds");
  if (onBoard.length > MAX_SOUNDS) {
    throw new UserError(
      `This file has ${onBoard.length} sounds, and a group holds at most ${MAX_SOUNDS}.`,
    );
  }
  const waiting = readList(manifest.waiting ?? [], "waiting");
  demand(
    waiting.length <= MAX_WAITING_SOUNDS,
    `More than ${MAX_WAITING_SOUNDS} of its sounds wait off the board.`,
  );
  return [...onBoard, ...waiting];
}

// A member that cannot be read costs a nickname at most, so it is passed over.
const readMembers = (members) =>
  (Array.isArray(members) ? members : [])
    .filter((member) => isDeviceTag(member?.deviceTag))
    .slice(0, MAX_SUBSCRIPTIONS_PER_TOPIC)
    .map(({ deviceTag, nickname, named }) => ({
      deviceTag: deviceTag.toLowerCase(),
      nickname: nicknameProblem(nickname) ? null : tidyText(nickname),
      ...(isRevision(named) && { named: Math.min(named, MAX_COUNTER) }),
    }));

function readIdentity({ topicId, keyB64, relay, members, origin, moves }) {
  demand(isTopicId(topicId), "Its topic ID is not 32 hex digits.");
  demand(isKey(keyB64), "Its key is not 32 bytes of base64.");
  if (topicId === PACK_IDENTITY.topicId || keyB64 === PACK_IDENTITY.keyB64) {
    return { ...PACK_IDENTITY, relay: null, members: [] };
  }
  demand(!relay || normaliseRelay(relay), "Its relay is not a web address.");
  return {
    topicId: topicId.toLowerCase(),
    keyB64,
    relay: normaliseRelay(relay),
    members: readMembers(members),
    ...readOrigin(origin, moves),
  };
}

/** A board whose sounds have the `file` that the manifest names, not yet `audio`. */
export function readManifest(manifest) {
  if (
    Number.isInteger(manifest?.format) &&
    manifest.format > GROUP_FILE_FORMAT
  ) {
    throw new UserError(
      "This file needs a newer version of the app.",
      "Update the app, then open the file again.",
    );
  }
  demand(manifest?.format === GROUP_FILE_FORMAT, "It names no known format.");
  const { revision, part } = manifest;
  demand(isRevision(revision), "Its revision is not a whole number.");
  demand(revision <= MAX_COUNTER, "Its revision is too high.");
  const listed = listSounds(manifest);
  const sounds = listed.map(readSound);
  const ids = new Set(sounds.map(({ id }) => id));
  demand(ids.size === sounds.length, "Two of its sounds have the same ID.");
  const board = {
    ...readIdentity(manifest),
    name: readText(manifest.name, groupNameProblem),
    emoji: readText(manifest.emoji, emojiProblem),
    revision,
    sounds,
  };
  return {
    ...withHistory(board, manifest, listed),
    ...(isRevision(part?.number) &&
      isRevision(part.of) && { part: { number: part.number, of: part.of } }),
  };
}

function olderAudioOf(sound) {
  const { label, emoji, colour, stamps } = sound;
  const revision = revisionOf(stamps.audio);
  if (revision < soundRevision(sound))
    return { revision, label, emoji, colour };
}

const writeSound = (sound) => ({
  id: sound.id,
  label: sound.label,
  emoji: sound.emoji,
  colour: sound.colour,
  file: sound.audio ?? "missing.mp3",
  durationMs: sound.durationMs,
  place: sound.place,
  stamps: sound.stamps,
  revision: soundRevision(sound),
  audioFrom: olderAudioOf(sound),
});

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

/** Names each field that leaves the device: mutes and local names never do. */
export function writeManifest(board) {
  return {
    format: GROUP_FILE_FORMAT,
    topicId: board.topicId,
    keyB64: board.keyB64,
    name: board.name,
    emoji: board.emoji,
    revision: board.revision,
    sounds: visibleSounds(board).map(writeSound),
    waiting: unlessEmpty(waitingSounds(board).map(writeSound)),
    stamps: board.stamps,
    nameRevision: revisionOf(board.stamps.name),
    emojiRevision: revisionOf(board.stamps.emoji),
    orderRevision: orderRevision(board),
    removed: unlessEmpty(Object.keys(board.removed)),
    removedAt: unlessEmpty(Object.values(board.removed)),
    relay: board.relay ?? undefined,
    ...readOrigin(board.origin, board.moves),
    members: unlessEmpty(
      (board.members ?? [])
        .filter(({ inGroup = true, hidden }) => inGroup && !hidden)
        .slice(0, MAX_SUBSCRIPTIONS_PER_TOPIC)
        .map(({ deviceTag, nickname, named }) => ({
          deviceTag,
          nickname,
          named: named || undefined,
        })),
    ),
    part: board.part,
  };
}
