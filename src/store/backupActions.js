/**
 * backupActions.js
 * Backing up everything to one file, and restoring it.
 */

import { prepareToShare } from "../device/files/files";
import { askToKeepStorage } from "../device/files/storage";
import { playsInPage } from "../device/notifications/notifications";
import { restoreEverything, writeEverything } from "../storage/backup";
import { allGroups } from "../storage/repository";
import { showError } from "../utils/toasts";
import { prepareToReceive } from "./sharing";

export async function backUpEverything() {
  const day = new Date().toISOString().slice(0, 10);
  const name = `Group Soundboard ${day}.bingbackup`;
  const share = await prepareToShare(name, writeEverything);
  // Not awaited: on iOS the share sheet may never say that it has closed.
  share().catch(showError);
}

export async function restoreBackup(backup) {
  await restoreEverything(backup, (group) => ({
    ...group,
    playHere: playsInPage && group.playHere,
  }));
  askToKeepStorage();
  if (allGroups().some(({ shared }) => shared)) prepareToReceive();
}
