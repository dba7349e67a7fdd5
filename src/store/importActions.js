/**
 * importActions.js
 * The ways to take in a group file's contents. Each is all or nothing, and
 * gives the ID of the group to open.
 */

import { Asset } from "expo-asset";

import { addCopies } from "../../core/board/copies";
import { isPack, readGroupFile } from "../../core/file/groupFile";
import { partsAfter } from "../../core/group/parts";
import { MAX_GROUP_FILE_BYTES } from "../../core/limits";
import { hashAudio } from "../device/files/audioFiles";
import { readFile } from "../device/files/files";
import { editBoard } from "../storage/boardChanges";
import { groupOnTopic } from "../storage/repository";
import { joined, mergeFile } from "../sync/sharedFile";
import {
  addGroup,
  addPrivateGroup,
  defaultRelay,
  sourcesOf,
} from "./groupActions";
import { prepareToReceive } from "./sharing";

const sourceOf = (board) => (isPack(board) ? "pack" : "imported");

export const importAsCopy = (contents) =>
  addPrivateGroup(contents, { source: sourceOf(contents.board) });

export async function joinAsNewGroup(
  contents,
  { isLink = false, swapDirectly = null, playHere = false } = {},
) {
  const { board, audio } = contents;
  if (isPack(board)) return importAsCopy(contents);
  // Another tab may have joined since the Import screen was drawn.
  const present = groupOnTopic(board.topicId);
  if (present)
    return isLink ? present.id : mergeSameTopic(present.id, contents);
  const relay = board.relay ?? defaultRelay();
  const parts = partsAfter({ sounds: [] }, board);
  const groupId = await addGroup(
    { board: { ...board, relay }, audio },
    {
      finish: (group) =>
        joined(
          { ...group, swapDirectly, playHere, parts, knowsMembers: false },
          board,
          isLink,
        ),
    },
  );
  prepareToReceive();
  return groupId;
}

/** Brings the group on the file's topic up to date, and back the `deleted` sounds of the file. */
export async function mergeSameTopic(groupId, { board, audio }, deleted = []) {
  await mergeFile(groupId, () => board, audio, deleted);
  prepareToReceive();
  return groupId;
}

/** Copies the chosen sounds into another group. */
export async function copySounds(groupId, { board, audio }, sounds) {
  const names = new Set(sounds.map((sound) => sound.audio));
  await editBoard(groupId, (group, by) => addCopies(group, sounds, by), {
    audio: [...audio].filter(([name]) => names.has(name)),
    sources: sourcesOf(sounds, sourceOf(board)),
  });
  return groupId;
}

export async function addDemoGroup() {
  const asset = Asset.fromModule(require("../assets/demo.bingbong"));
  const { localUri } = await asset.downloadAsync();
  const bytes = await readFile(localUri, { maxBytes: MAX_GROUP_FILE_BYTES });
  const contents = await readGroupFile(bytes, { hashAudio });
  return addPrivateGroup(contents, { isDemo: true, source: "pack" });
}
