/**
 * backup.js
 * What a backup holds: the stored records as they are, so that the same
 * migrations open both, with the keys that let another device take over.
 */

import { audioName, isAudioName } from "../../core/audio/audioName";
import {
  damagedBackup,
  readBackup,
  writeBackup,
} from "../../core/file/backupFile";
import { readManifest, writeManifest } from "../../core/file/manifest";
import { identityOf } from "../../core/group/channel";
import { audioPath } from "../../core/group/group";
import { restoreGroup } from "../../core/group/restore";
import { withSelf } from "../../core/group/succession";
import { isDeviceTag, newUuid } from "../../core/identity";
import { NewerData } from "../../core/migrations";
import { publicKeyOf, secretKeyFor } from "../../core/wire/keyPair";
import { hashAudio, readAudio } from "../device/files/audioFiles";
import { randomBytes } from "../device/system/random";
import { audioNamesOf, changeBoards } from "./boardChanges";
import { deviceRecord } from "./deviceRecord";
import { groupRecords } from "./groupRecords";
import { UnreadableRecord } from "./recordFormat";
import {
  allGroups,
  deviceWithKeys,
  getDevice,
  groupWithIdentity,
  updateGroup,
} from "./repository";

// True of one device only. All else in its record is a setting.
const OWN_FIELDS = [
  "deviceTag",
  "keySeed",
  "relays",
  "departures",
  "notificationPermission",
  "dismissedKeys",
  "adviceDismissed",
];

const textsOf = (records, data) => records.encode(data).map(([, text]) => text);

/** Gives `write(bytes)` a backup of everything, a piece at a time. */
export async function writeEverything(write) {
  const { keySeed, ...device } = await deviceWithKeys();
  for (const { id } of allGroups().filter(({ shared }) => shared)) {
    await updateGroup(id, (group) => withSelf(group, getDevice(), randomBytes));
  }
  const groups = allGroups().map((group) => ({
    id: group.id,
    records: textsOf(groupRecords(group.id), group),
    secretKey: secretKeyFor(keySeed, identityOf(group)),
    audio: audioNamesOf(group),
  }));
  await writeBackup(
    {
      about: { madeAt: Date.now(), device: textsOf(deviceRecord, device) },
      groups,
      readAudio: ({ id }, audio) =>
        readAudio(audioPath(id, { audio })).catch(() => null),
    },
    write,
  );
}

/** A backup comes from outside, so its boards pass the checks of a group file. */
function readGroup({ id, records, secretKey, audio }) {
  const group = groupRecords(id).decode(records);
  readManifest(writeManifest(group));
  publicKeyOf(secretKey);
  const names = [...audioNamesOf(group), ...audio.map(([name]) => name)];
  const valid =
    names.every(isAudioName) &&
    group.members.every(({ deviceTag }) => isDeviceTag(deviceTag));
  if (!valid) throw new UnreadableRecord();
  return { group, secretKey, audio };
}

/** Gives `{madeAt, device, groups}`, with each `{group, secretKey, audio}`. */
export async function openBackup(slice) {
  const { about, groups } = await readBackup(slice);
  try {
    return {
      madeAt: Date.parse(new Date(about.madeAt).toISOString()),
      device: deviceRecord.decode(about.device),
      groups: groups.map(readGroup),
    };
  } catch (error) {
    throw error instanceof NewerData ? error : damagedBackup();
  }
}

export const isDeviceInUse = () => allGroups().some(({ isDemo }) => !isDemo);

/** A device in use keeps the settings that it has, and takes those that it lacks. */
function settingsFrom(saved, device, isInUse) {
  const isTaken = (field) =>
    saved[field] != null &&
    !OWN_FIELDS.includes(field) &&
    (!isInUse || !device[field]);
  return Object.fromEntries(
    Object.keys(device)
      .filter(isTaken)
      .map((field) => [field, saved[field]]),
  );
}

const checked = (name, read) => async () => {
  const bytes = await read();
  const format = name.split(".")[1];
  // What was damaged on the old device marks only its own sound.
  return (await audioName(bytes, format, hashAudio)) === name ? bytes : null;
};

/** All of the backup or none of it. `adapt(group)` fits a group to this platform. */
export function restoreEverything(backup, adapt) {
  const device = getDevice();
  const { deviceTag, relays } = backup.device;
  const isInUse = isDeviceInUse();
  const boards = backup.groups.map(({ group, secretKey, audio }) => {
    const id = groupWithIdentity(group)?.id ?? newUuid(randomBytes);
    const old = { deviceTag, seat: group.self?.seat, secretKey, relays };
    const context = { id, device, now: Date.now(), randomBytes };
    return {
      groupId: id,
      edit: (present) => adapt(restoreGroup(present, group, old, context)),
      audio: audio.map(([name, read]) => [name, checked(name, read)]),
    };
  });
  return changeBoards(boards, (stored) =>
    settingsFrom(backup.device, stored, isInUse),
  );
}
