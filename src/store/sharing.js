/**
 * sharing.js
 * Turning a group into files for friends.
 */

import {
  groupFileName,
  splitForSharing,
  writeGroupFile,
} from "../../core/file/groupFile";
import { shareFile } from "../device/files/files";
import { readGroupAudio } from "../storage/boardChanges";
import { getDevice, getGroup, updateDevice } from "../storage/repository";
import { boardToShare } from "../sync/sharedFile";
import { showError, showNews } from "../utils/toasts";
import { askForPermission } from "./deviceSync";
import { patchGroup } from "./groupActions";

/** The system's prompt comes now, when its purpose is plain, and holds nothing up. */
export function prepareToReceive() {
  if (getDevice().notificationPermission !== "undetermined") return;
  askForPermission().catch(() => {});
}

/** Members learn of it from this device's next file. */
export const setNickname = (nickname) =>
  updateDevice(({ named }) => ({
    nickname,
    named: Math.max(named + 1, Date.now()),
    nicknameAsked: true,
  }));

export const setSwapping = (groupId, swapDirectly) =>
  patchGroup(groupId, { swapDirectly });

/** From now on the group is listened to. The screen that calls this shows the swap's switch. */
export async function markShared(groupId) {
  const { shared, swapDirectly } = getGroup(groupId);
  if (shared) return;
  await patchGroup(groupId, {
    shared: true,
    swapDirectly: swapDirectly ?? true,
  });
  prepareToReceive();
}

/** The group as file contents: one, or several parts if it is too large. */
export async function prepareParts(groupId) {
  const group = getGroup(groupId);
  const audio = await readGroupAudio(group);
  return splitForSharing({ board: boardToShare(group), audio });
}

export async function sharePart(contents) {
  const bytes = await writeGroupFile(contents);
  // Not awaited: on iOS the share sheet may never say that it has closed.
  const name = groupFileName(contents.board);
  shareFile(name, bytes).then((outcome) => {
    if (outcome !== "downloaded") return;
    showNews(`Downloaded ${name}`, {
      detail: "Attach it to a message. Friends open it with Import file.",
    });
  }, showError);
}
