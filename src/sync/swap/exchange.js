/**
 * exchange.js
 * Two members hand each other the group file, both doing the same: the
 * manifest, the names of the audio that each lacks, that audio, and a goodbye.
 */

import { isAudioName } from "../../../core/audio/audioName";
import { boardDigest } from "../../../core/board/board";
import { mergeBoards } from "../../../core/board/merge";
import {
  createAudioReader,
  manifestBytes,
  parseManifest,
} from "../../../core/file/groupFile";
import { audioPath } from "../../../core/group/group";
import { MAX_MANIFEST_BYTES, MAX_SOUND_BYTES } from "../../../core/limits";
import { hashAudio, listAudio, readAudio } from "../../device/files/audioFiles";
import { isFullDisk } from "../../utils/describeError";
import { boardToShare, mergeFile } from "../sharedFile";
import { SwapFailure } from "./attempt";

const NOTHING = new Uint8Array(0);

const trade = async (pipe, bytes, maxBytes) =>
  (await Promise.all([pipe.receive(maxBytes), pipe.send(bytes)]))[0];

async function tradeNames(pipe, names) {
  const ours = new TextEncoder().encode(names.join());
  const theirs = await trade(pipe, ours, MAX_MANIFEST_BYTES);
  return [...new Set(new TextDecoder().decode(theirs).split(","))].filter(
    Boolean,
  );
}

/** By name, the length of the audio that a group has, Recently deleted included. */
const lengthsIn = ({ sounds, recentlyDeleted }) =>
  new Map(
    [...sounds, ...recentlyDeleted.map(({ sound }) => sound)].map(
      ({ audio, durationMs }) => [audio, durationMs],
    ),
  );

/** Their board, with the audio that `lengths` has. The rest counts as damaged. */
const withAudio = (board, lengths) => ({
  ...board,
  sounds: board.sounds.map(({ file, ...sound }) => ({
    ...sound,
    audio: lengths.has(file) ? file : null,
    durationMs: lengths.get(file) ?? sound.durationMs,
  })),
});

const claimedLengths = ({ sounds }) =>
  new Map(
    sounds
      .filter(({ file }) => isAudioName(file))
      .map(({ file, durationMs }) => [file, durationMs]),
  );

/** Only audio that the merge would keep, and that is not on this disk. */
async function lackedAudio(group, merged, offered) {
  const stored = new Set((await listAudio()).map(({ path }) => path));
  const known = lengthsIn(group);
  const names = new Set(merged.sounds.map(({ audio }) => audio));
  return [...names].filter(
    (audio) =>
      offered.has(audio) &&
      !(known.has(audio) && stored.has(audioPath(group.id, { audio }))),
  );
}

/** What has been damaged on this disk goes as nothing, and so is no lie. */
async function sendAudio(pipe, group, names) {
  for (const name of names) {
    const sound = group.sounds.find(({ audio }) => audio === name);
    if (!sound) throw new SwapFailure("broken");
    const bytes = await readAudio(sound.filePath).catch(() => NOTHING);
    const isWhole = name.startsWith(await hashAudio(bytes));
    await pipe.send(isWhole ? bytes : NOTHING);
  }
}

async function receiveAudio(pipe, names, onProgress) {
  const audio = new Map();
  const lengths = new Map();
  const read = createAudioReader(audio, hashAudio);
  for (const [done, name] of names.entries()) {
    onProgress({ done, total: names.length });
    const bytes = await pipe.receive(MAX_SOUND_BYTES);
    if (bytes.length === 0) continue;
    const found = await read(bytes, name);
    if (found.audio !== name) throw new SwapFailure("broken");
    lengths.set(name, found.durationMs);
  }
  return { audio, lengths };
}

/**
 * Rejects, having stored nothing, unless all that was asked for came whole.
 * Gives the board that they had, and the `digest` that both should now have.
 */
export async function exchange(pipe, group, { onProgress, isFetching }) {
  const ours = manifestBytes(boardToShare(group));
  const theirs = parseManifest(await trade(pipe, ours, MAX_MANIFEST_BYTES));
  const offered = claimedLengths(theirs);
  const claimed = withAudio(theirs, offered);
  const merged = mergeBoards(group, claimed);
  const lacked = await lackedAudio(group, merged, offered);
  // Or a newcomer would fetch the whole board from each member at once.
  const yields = lacked.length > 0 && isFetching();
  if (lacked.length > 0 && !yields)
    onProgress({ done: 0, total: lacked.length });
  const asked = await tradeNames(pipe, yields ? [] : lacked);

  async function take() {
    const { audio, lengths } = await receiveAudio(pipe, lacked, onProgress);
    const boardFor = (stored) =>
      withAudio(theirs, new Map([...lengthsIn(stored), ...lengths]));
    await mergeFile(group.id, boardFor, audio).catch((error) => {
      throw isFullDisk(error) ? new SwapFailure("full") : error;
    });
  }
  await Promise.all([yields || take(), sendAudio(pipe, group, asked)]);
  // Their goodbye says that they have stored all that they asked for.
  await trade(pipe, NOTHING, 0);
  if (yields) throw new SwapFailure("busy");
  return { theirs: claimed, digest: boardDigest(merged) };
}
