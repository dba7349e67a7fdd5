/**
 * merge.js
 * Joins two copies of one board. Each part has its own total order, so the
 * result does not depend on who imports whose file first, or how often.
 */

import { MAX_STORED_SOUNDS } from "../limits.js";
import {
  findSound,
  isRemoved,
  keptRemovals,
  moveSound,
  soundContent,
} from "./board.js";
import { missingFrom } from "./copies.js";
import { inPlaceOrder } from "./places.js";
import { stampAgainst } from "./revisions.js";
import {
  BOARD_PARTS,
  clockOf,
  revisionOf,
  SOUND_PARTS,
  stampRank,
} from "./stamps.js";

// Damaged audio is null, and loses to any recording.
const rankOf = (item, part) => [
  item[part] === null ? 0 : 1,
  ...stampRank(item.stamps[part]),
];

/** Whichever has the later version of a part. */
function later(a, b, part) {
  // A pack sound that two have added stays where the first of them put it.
  const [first, second] = part === "place" ? [b, a] : [a, b];
  const rankA = [...rankOf(a, part), first[part], revisionOf(a.stamps[part])];
  const rankB = [...rankOf(b, part), second[part], revisionOf(b.stamps[part])];
  const differs = rankA.findIndex((item, index) => item !== rankB[index]);
  return differs === -1 || rankA[differs] > rankB[differs] ? a : b;
}

/** `a`, with each of these parts that is later in `b`. */
const mergeParts = (a, b, parts) =>
  parts
    .filter((part) => later(a, b, part) !== a)
    .reduce(
      (item, part) => ({
        ...item,
        ...(part in b && { [part]: b[part] }),
        ...(part === "audio" && { durationMs: b.durationMs }),
        stamps: { ...item.stamps, [part]: b.stamps[part] },
      }),
      a,
    );

function mergeRemovals(a, b) {
  const times = new Map(Object.entries(a.removed));
  for (const [id, time] of Object.entries(b.removed)) {
    times.set(id, Math.max(time, times.get(id) ?? 0));
  }
  return times;
}

/** `local` with the news of `incoming`. Its topic, key and other fields stay. */
export function mergeBoards(local, incoming) {
  const theirs = stampAgainst(local, incoming);
  const removals = mergeRemovals(local, theirs);
  const byId = new Map(local.sounds.map((sound) => [sound.id, sound]));
  for (const sound of theirs.sounds) {
    const ours = byId.get(sound.id) ?? sound;
    byId.set(sound.id, mergeParts(ours, sound, ["added", ...SOUND_PARTS]));
  }
  const sounds = inPlaceOrder(byId.values()).filter(
    ({ id }) => !removals.has(id),
  );
  // What no file could hold is deleted, or its holders would offer it for ever.
  const now = Math.max(clockOf(local), clockOf(theirs));
  for (const { id } of sounds.splice(MAX_STORED_SOUNDS)) removals.set(id, now);
  return {
    ...mergeParts(local, theirs, BOARD_PARTS),
    revision: Math.max(local.revision, theirs.revision),
    removed: keptRemovals(removals),
    sounds,
  };
}

/** What merging `incoming` would do to a board, for people to review. */
export function previewMerge(before, incoming) {
  const after = mergeBoards(before, incoming);
  const kept = after.sounds.filter(({ id }) => findSound(before, id));
  const keptBefore = before.sounds.filter(({ id }) => findSound(after, id));
  const unmerged = incoming.sounds.filter(({ id }) => isRemoved(after, id));
  return {
    after,
    added: after.sounds.filter(({ id }) => !findSound(before, id)),
    changed: kept.filter(
      (sound) =>
        soundContent(sound) !== soundContent(findSound(before, sound.id)),
    ),
    rerecorded: keptBefore.filter(
      ({ id, audio }) => audio && audio !== findSound(after, id).audio,
    ),
    removed: before.sounds.filter(({ id }) => !findSound(after, id)),
    // The file still has these, so they could be brought back.
    deletedSince: missingFrom(after, unmerged).filter(
      ({ id, audio }) => audio && isRemoved(before, id),
    ),
    overflowing: unmerged.filter(({ id }) => !isRemoved(before, id)),
    renamed: before.name !== after.name || before.emoji !== after.emoji,
    reordered: kept.some(({ id }, place) => id !== keptBefore[place].id),
  };
}

/** What was added while waiting for a first file goes after it, whatever the clocks say. */
export function mergeFirstFile(local, incoming, by) {
  const merged = mergeBoards(local, incoming);
  const own = merged.sounds.filter(({ id }) => !findSound(incoming, id));
  const firstPlace = merged.sounds.length - own.length;
  if (own.every((sound, at) => merged.sounds[firstPlace + at] === sound))
    return merged;
  return own.reduce(
    (board, { id }) => moveSound(board, id, Infinity, by),
    merged,
  );
}
