/**
 * manifest.js
 * A group file's manifest.json, to and from a board. See docs/file-format.md.
 */

import {
  arrange,
  PACK_IDENTITY,
  visibleSounds,
  waitingSounds,
} from "../board/board.js";
import { normaliseColour } from "../board/colours.js";
import { UserError } from "../errors.js";
import {
  isDeviceTag,
  isKey,
  isRevision,
  isTopicId,
  isUuid,
} from "../identity.js";
import {
  GROUP_FILE_FORMAT,
  MAX_REVISION,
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

export const invalidFile = (detail) =>
  new UserError("This file isn't a valid group file.", detail);

function demand(condition, detail) {
  if (!condition) throw invalidFile(detail);
}

function readText(text, problemOf, place = "") {
  const problem = problemOf(text);
  demand(!problem, place + problem);
  return tidyText(text);
}

function readList(list, field) {
  demand(Array.isArray(list), `Its "${field}" is not a list.`);
  return list;
}

function readIds(list, field) {
  demand(readList(list, field).every(isUuid), `Its "${field}" has a bad ID.`);
  return [...new Set(list.map((id) => id.toLowerCase()))];
}

/** No part can be newer than its file, or the next local edit would lose to it. */
function readStamp(stamp, fileRevision) {
  if (stamp === undefined || stamp === null) return fileRevision;
  demand(isRevision(stamp), "A revision in it is not a whole number.");
  return Math.min(stamp, fileRevision);
}

function readFace(face, fileRevision, place) {
  const colour = normaliseColour(face.colour);
  demand(colour, `${place}The colour is not like #E12504.`);
  return {
    revision: readStamp(face.revision, fileRevision),
    colour,
    emoji: readText(face.emoji, emojiProblem, place),
    label: readText(face.label, labelProblem, place),
  };
}

function readSound(sound, index, fileRevision) {
  const place = `Sound ${index + 1}: `;
  demand(isUuid(sound?.id), `${place}The ID is not a UUID.`);
  const { durationMs, file, audioFrom } = sound;
  return {
    id: sound.id.toLowerCase(),
    ...readFace(sound, fileRevision, place),
    durationMs: Number.isFinite(durationMs) ? Math.round(durationMs) : 0,
    file: typeof file === "string" ? file : "",
    ...(audioFrom && { audioFrom: readFace(audioFrom, fileRevision, place) }),
  };
}

function readSounds(manifest) {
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
  const sounds = [...onBoard, ...waiting].map((sound, index) =>
    readSound(sound, index, manifest.revision),
  );
  const ids = new Set(sounds.map(({ id }) => id));
  demand(ids.size === sounds.length, "Two of its sounds have the same ID.");
  return sounds;
}

// A member that cannot be read costs a nickname at most, so it is passed over.
const readMembers = (members) =>
  (Array.isArray(members) ? members : [])
    .filter((member) => isDeviceTag(member?.deviceTag))
    .slice(0, MAX_SUBSCRIPTIONS_PER_TOPIC)
    .map(({ deviceTag, nickname }) => ({
      deviceTag: deviceTag.toLowerCase(),
      nickname: nicknameProblem(nickname) ? null : tidyText(nickname),
    }));

function readIdentity({ topicId, keyB64, relay, members }) {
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
  demand(revision <= MAX_REVISION, "Its revision is too high.");
  const sounds = readSounds(manifest);
  const order = readIds(manifest.order ?? sounds.map(({ id }) => id), "order");
  const removed = readIds(manifest.removed ?? [], "removed").sort();
  const gone = new Set(removed);
  return {
    ...readIdentity(manifest),
    name: readText(manifest.name, groupNameProblem),
    emoji: readText(manifest.emoji, emojiProblem),
    revision,
    nameRevision: readStamp(manifest.nameRevision, revision),
    emojiRevision: readStamp(manifest.emojiRevision, revision),
    orderRevision: readStamp(manifest.orderRevision, revision),
    order,
    removed,
    sounds: arrange(
      sounds.filter(({ id }) => !gone.has(id)),
      order,
    ),
    ...(isRevision(part?.number) &&
      isRevision(part.of) && { part: { number: part.number, of: part.of } }),
  };
}

const writeSound = (sound) => ({
  id: sound.id,
  label: sound.label,
  emoji: sound.emoji,
  colour: sound.colour,
  file: sound.audio ?? "missing.mp3",
  durationMs: sound.durationMs,
  revision: sound.revision,
  audioFrom: sound.audioFrom,
});

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

/** Names each field that leaves the device: mutes and local names never do. */
export function writeManifest(board) {
  const ids = board.sounds.map(({ id }) => id);
  return {
    format: GROUP_FILE_FORMAT,
    topicId: board.topicId,
    keyB64: board.keyB64,
    name: board.name,
    emoji: board.emoji,
    revision: board.revision,
    sounds: visibleSounds(board).map(writeSound),
    waiting: unlessEmpty(waitingSounds(board).map(writeSound)),
    nameRevision: board.nameRevision,
    emojiRevision: board.emojiRevision,
    orderRevision: board.orderRevision,
    order: ids.join() === board.order.join() ? undefined : board.order,
    removed: unlessEmpty(board.removed),
    relay: board.relay ?? undefined,
    members: unlessEmpty(
      (board.members ?? []).map(({ deviceTag, nickname }) => ({
        deviceTag,
        nickname,
      })),
    ),
    part: board.part,
  };
}
