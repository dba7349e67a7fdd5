/**
 * history.js
 * Reads the optional fields of a manifest that say when each part changed.
 */

import { keptRemovals } from "../board/board.js";
import { inPlaceOrder, isPlace } from "../board/places.js";
import { stampByRevision } from "../board/revisions.js";
import { BOARD_PARTS, isTimed, SOUND_PARTS } from "../board/stamps.js";
import { isDeviceTag, isRevision, isUuid } from "../identity.js";
import { MAX_COUNTER } from "../limits.js";
import { demand, readList } from "./invalidFile.js";

const isTime = (time) => isRevision(time) && time <= MAX_COUNTER;

function readIds(list, field) {
  demand(readList(list, field).every(isUuid), `Its "${field}" has a bad ID.`);
  return list.map((id) => id.toLowerCase());
}

/** No part can be newer than its file. */
function readRevision(revision, manifest) {
  if (revision === undefined || revision === null) return manifest.revision;
  demand(isRevision(revision), "A revision in it is not a whole number.");
  return Math.min(revision, manifest.revision);
}

function readStamp(stamp, manifest) {
  if (!isTimed(stamp)) return readRevision(stamp, manifest);
  const [time, author, revision] = stamp;
  demand(
    isTime(time) && (author === "" || isDeviceTag(author)),
    "A stamp in it is not a time and a device tag.",
  );
  return [time, author.toLowerCase(), readRevision(revision, manifest)];
}

const readStamps = ({ stamps }, parts, manifest) =>
  Object.fromEntries(
    parts.map((part) => [part, readStamp(stamps[part], manifest)]),
  );

function withStamps(board, manifest, listed, removed) {
  const sounds = board.sounds.map((sound, index) => {
    const { place } = listed[index];
    demand(isPlace(place), `Sound ${index + 1}: The place is not valid.`);
    const parts = ["added", ...SOUND_PARTS];
    const stamps = readStamps(listed[index], parts, manifest);
    return { ...sound, place, stamps };
  });
  const times = readList(manifest.removedAt ?? [], "removedAt");
  demand(times.every(isTime), 'Its "removedAt" has a bad time.');
  return {
    ...board,
    stamps: readStamps(manifest, BOARD_PARTS, manifest),
    removed: keptRemovals(removed.map((id, index) => [id, times[index] ?? 0])),
    sounds: inPlaceOrder(sounds),
  };
}

function withRevisions(board, manifest, listed, removed) {
  const read = (revision) => readRevision(revision, manifest);
  const ids = board.sounds.map(({ id }) => id);
  return stampByRevision({
    ...board,
    unstamped: true,
    nameRevision: read(manifest.nameRevision),
    emojiRevision: read(manifest.emojiRevision),
    orderRevision: read(manifest.orderRevision),
    order: [...new Set(readIds(manifest.order ?? ids, "order"))],
    removed,
    sounds: board.sounds.map((sound, index) => {
      const { revision, audioFrom } = listed[index];
      return {
        ...sound,
        revision: read(revision),
        audioFrom: audioFrom ? { revision: read(audioFrom.revision) } : null,
      };
    }),
  });
}

/**
 * Completes a board whose sounds were read from `listed`. Places mean something
 * only beside each other, so one sound typed in without them sets all aside.
 */
export function withHistory(board, manifest, listed) {
  const removed = readIds(manifest.removed ?? [], "removed");
  const isStamped = [manifest, ...listed].every(({ stamps }) => stamps);
  const read = isStamped ? withStamps : withRevisions;
  const whole = read(board, manifest, listed, removed);
  const gone = new Set(removed);
  return { ...whole, sounds: whole.sounds.filter(({ id }) => !gone.has(id)) };
}
