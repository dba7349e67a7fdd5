/**
 * backupActions.js
 * Backing up everything to one file, and restoring it.
 */

import { counted } from "../../core/text";
import { prepareToShare } from "../device/files/files";
import { askToKeepStorage } from "../device/files/storage";
import { playsInPage } from "../device/notifications/notifications";
import { restoreEverything, writeEverything } from "../storage/backup";
import { allGroups, unreadableGroupIds } from "../storage/repository";
import { showError, showProblem } from "../utils/toasts";
import { prepareToReceive } from "./sharing";

export async function backUpEverything() {
  const day = new Date().toISOString().slice(0, 10);
  const name = `Group Soundboard ${day}.bingbackup`;
  const share = await prepareToShare(name, writeEverything);
  // Not awaited: on iOS the share sheet may never say that it has closed.
  share().catch(showError);
  const { length } = unreadableGroupIds();
  if (length > 0) {
    showProblem(`The backup lacks ${counted(length, "group")}`, {
      detail: "What this device cannot read could not be saved.",
    });
  }
}

export async function restoreBackup(backup) {
  await restoreEverything(backup, (group) => ({
    ...group,
    playHere: playsInPage && group.playHere,
  }));
  askToKeepStorage();
  if (allGroups().some(({ shared }) => shared)) prepareToReceive();
}
