/**
 * notificationSounds.android.js
 * On Android a sound belongs to a channel, for good: even a deleted channel
 * comes back with its old sound. So each version of each sound has its own.
 */

import notifee, { AndroidImportance } from "react-native-notify-kit";
import { probeAudio } from "../../../core/audio/audioProbe.js";
import { groupTitle, soundTitle } from "../../../core/group/group.js";
import { readAudio } from "../files/audioFiles";
import phoneSystem from "../system/phoneSystem.android";

const PREFIX = "group-sound.";

// With no sound named, notify-kit would make a silent channel.
const DEFAULT_TONE = {
  id: "default-tone",
  name: "Sounds that this phone does not have",
  sound: "default",
};

// Spelt out because expo-file-system's `contentUri` throws when no screen is
// open. plugins/withSoundAccess.js lets the system read this folder.
const AUDIO_FOLDER = `content://${phoneSystem.packageName()}.FileSystemFileProvider/expo_files/sounds`;

const channelOf = (sound) => ({
  id: `${PREFIX}${sound.groupId}.${sound.id}.${sound.audio.slice(0, 16)}`,
  name: soundTitle(sound),
  groupId: sound.groupId,
  sound: `${AUDIO_FOLDER}/${sound.filePath}`,
});

/** For a channel that exists, this changes only the name. */
const createChannel = (channel) =>
  notifee.createChannel({
    ...channel,
    importance: AndroidImportance.DEFAULT,
    bypassDnd: false,
  });

async function ownChannel(sound, groupName) {
  // The system plays nothing at all for a file that is missing or damaged.
  if (!sound?.filePath || !probeAudio(await readAudio(sound.filePath))) {
    return null;
  }
  await notifee.createChannelGroup({ id: sound.groupId, name: groupName });
  return createChannel(channelOf(sound));
}

/** The trigger that makes a notification play `sound`, or else the default tone. */
export async function prepareSound(sound, groupName) {
  const channelId =
    (await ownChannel(sound, groupName).catch(() => null)) ??
    (await createChannel(DEFAULT_TONE));
  return { trigger: { channelId } };
}

const isSilenced = ({ importance, soundURI }) =>
  importance < AndroidImportance.DEFAULT || !soundURI;

/** The names of the groups and sounds that the user has turned off or silenced in the settings. */
export async function readSilenced() {
  const groups = await notifee.getChannelGroups();
  const nameOf = ({ groupId, name }) =>
    [groups.find(({ id }) => id === groupId)?.name, name]
      .filter(Boolean)
      .join(": ");
  const channels = (await notifee.getChannels())
    .filter(({ id }) => id.startsWith(PREFIX) || id === DEFAULT_TONE.id)
    .filter(isSilenced);
  return [...groups.filter(({ blocked }) => blocked), ...channels].map(nameOf);
}

/** Creates what is missing or renamed, after deleting what is no longer wanted. */
async function reconcile(existing, wanted, create, remove) {
  const names = new Map(existing.map(({ id, name }) => [id, name]));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const id of names.keys()) {
    if (!wantedIds.has(id)) await remove(id);
  }
  for (const item of wanted) {
    if (names.get(item.id) !== item.name) await create(item);
  }
}

export async function keepSounds(groups) {
  await reconcile(
    await notifee.getChannelGroups(),
    groups.map((group) => ({ id: group.id, name: groupTitle(group) })),
    notifee.createChannelGroup,
    notifee.deleteChannelGroup,
  );
  await reconcile(
    (await notifee.getChannels()).filter(({ id }) => id.startsWith(PREFIX)),
    groups
      .flatMap(({ sounds }) => sounds)
      .filter(({ filePath }) => filePath)
      .map(channelOf),
    createChannel,
    notifee.deleteChannel,
  );
}
