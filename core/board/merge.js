/**
 * merge.js
 * Joins two copies of one board. Each part has its own total order, so the
 * result does not depend on who imports whose file first, or how often.
 */

import { arrange, faceOf, findSound, soundContent } from "./board.js";

/** Whichever has the greater rank. A rank is a list, compared item by item. */
function greater(a, b, rankOf) {
  const [rankA, rankB] = [rankOf(a), rankOf(b)];
  const differs = rankA.findIndex((item, index) => item !== rankB[index]);
  return differs === -1 || rankA[differs] > rankB[differs] ? a : b;
}

const faceRank = ({ revision, colour, emoji, label }) => [
  revision,
  JSON.stringify({ colour, emoji, label }),
];

// Audio ranks as the version that brought it, so that neither a later label nor
// a damaged copy pushes out a recording.
const audioRank = (sound) => [
  sound.audio ? 1 : 0,
  ...faceRank(sound.audioFrom ?? sound),
  sound.audio,
  sound.durationMs,
];

function mergeSound(a, b) {
  const face = faceOf(greater(a, b, faceRank));
  const heard = greater(a, b, audioRank);
  const audioFrom = faceOf(heard.audioFrom ?? heard);
  const borrowed = JSON.stringify(audioFrom) !== JSON.stringify(face);
  return {
    id: a.id,
    ...face,
    durationMs: heard.durationMs,
    audio: heard.audio,
    ...(borrowed && { audioFrom }),
  };
}

function newerPart(a, b, part) {
  const stamp = `${part}Revision`;
  const winner = greater(a, b, (board) => [
    board[stamp],
    // The closing bracket is dropped so that a list beats its own beginning.
    JSON.stringify(board[part]).replace(/]$/, ""),
  ]);
  return { [part]: winner[part], [stamp]: winner[stamp] };
}

/** `local` with the news of `incoming`. Its topic, key and other fields stay. */
export function mergeBoards(local, incoming) {
  const removed = new Set([...local.removed, ...incoming.removed]);
  const sounds = new Map();
  for (const sound of [...local.sounds, ...incoming.sounds]) {
    if (removed.has(sound.id)) continue;
    sounds.set(sound.id, mergeSound(sounds.get(sound.id) ?? sound, sound));
  }
  const ordering = newerPart(local, incoming, "order");
  return {
    ...local,
    ...newerPart(local, incoming, "name"),
    ...newerPart(local, incoming, "emoji"),
    ...ordering,
    revision: Math.max(local.revision, incoming.revision),
    removed: [...removed].sort(),
    sounds: arrange([...sounds.values()], ordering.order),
  };
}

/** What differs between a board and its merged self, for people to review. */
export function describeChanges(before, after) {
  const kept = after.sounds.filter(({ id }) => findSound(before, id));
  const keptBefore = before.sounds.filter(({ id }) => findSound(after, id));
  return {
    added: after.sounds.filter(({ id }) => !findSound(before, id)),
    changed: kept.filter(
      (sound) =>
        soundContent(sound) !== soundContent(findSound(before, sound.id)),
    ),
    rerecorded: keptBefore.filter(
      ({ id, audio }) => audio && audio !== findSound(after, id).audio,
    ),
    removed: before.sounds.filter(({ id }) => !findSound(after, id)),
    renamed: before.name !== after.name || before.emoji !== after.emoji,
    reordered: kept.some(({ id }, place) => id !== keptBefore[place].id),
  };
}
