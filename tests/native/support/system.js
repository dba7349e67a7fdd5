/**
 * system.js
 * The phone's notification system, with the rules that the real ones keep.
 * `posted` is all that was ever shown, and `heard` what came out of the speaker.
 */

import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { probeAudio } from "../../../core/audio/audioProbe";
import { disk, DOCUMENTS, LIBRARY } from "./disk";
import phoneState from "./phoneState";

export const DEFAULT_TONE = "the default tone";
export const isAndroid = Platform.OS === "android";
export const PACKAGE_NAME = "app.groupsoundboard";
const ANDROID_CAP = 25;

export const system = phoneState("system", () => ({
  permission: "undetermined",
  // What the user does when prompted, and how often they have been.
  allowsPrompt: true,
  prompts: 0,
  doNotDisturb: false,
  settingsOpened: [],
  pagesOpened: [],
  tray: [],
  posted: [],
  heard: [],
  lastTap: null,
  // Android
  channels: new Map(),
  channelGroups: new Map(),
  service: null,
  triggers: new Map(),
  batteryOptimised: true,
  ringerSilent: false,
  wakeLocks: [],
  // iOS
  allowsSound: true,
  backgroundTasks: new Map(),
}));

const PROVIDER = `content://${PACKAGE_NAME}.FileSystemFileProvider/expo_files`;
const GRANTED = readFileSync(
  join(__dirname, "../../../plugins/withSoundAccess.js"),
  "utf8",
)
  .match(/"(content:.*?)"/)[1]
  .replace("$packageName", PACKAGE_NAME);

/** Android plays nothing at all if System UI cannot read or decode the file. */
function channelSound({ sound }) {
  if (sound === "default") return DEFAULT_TONE;
  if (!sound?.startsWith(`${GRANTED}/`)) return null;
  const bytes = disk.files.get(sound.replace(PROVIDER, DOCUMENTS))?.bytes;
  return bytes && probeAudio(bytes) ? bytes : null;
}

/** iOS plays PCM of under 30 s from Library/Sounds, and else the default tone. */
function namedSound(name) {
  const bytes = disk.files.get(`${LIBRARY}/Sounds/${name}`)?.bytes ?? [];
  const file = Buffer.from(bytes);
  const playable =
    file.toString("latin1", 8, 12) === "WAVE" &&
    file.readUInt16LE(20) === 1 &&
    file.length / file.readUInt32LE(28) < 30;
  return playable ? bytes : DEFAULT_TONE;
}

function soundOf({ content, trigger }) {
  if (!isAndroid) {
    const breaksThrough = /critical|timeSens/.test(content.interruptionLevel);
    const muted = system.doNotDisturb && !breaksThrough;
    if (muted || !content.sound || !system.allowsSound) return null;
    return namedSound(content.sound);
  }
  const own = system.channels.get(trigger?.channelId);
  const channel = own && !own.deleted ? own : { sound: "default" };
  const muted =
    system.ringerSilent || (system.doNotDisturb && !channel.bypassDnd);
  if (muted || content.sound === false || channel.importance < 3) return null;
  return channelSound(channel);
}

/** Android 16 bundles notifications that pile up, and some builds silence the later ones. */
const joinsPile = ({ content }) =>
  isAndroid &&
  system.tray.some(({ request }) => request.content.title === content.title);

function isBlocked({ trigger }) {
  const channel = system.channels.get(trigger?.channelId);
  return (
    channel?.importance === 0 ||
    system.channelGroups.get(channel?.groupId)?.blocked
  );
}

export function present(request, { mayPlay = true } = {}) {
  if (system.permission !== "granted" || isBlocked(request)) return;
  const showing = system.tray.length + (system.service ? 1 : 0);
  if (isAndroid && showing >= ANDROID_CAP) return;
  const notification = { request, date: system.posted.length };
  const sound = mayPlay && !joinsPile(request) && soundOf(request);
  system.tray.push(notification);
  system.posted.push(notification);
  if (sound) system.heard.push(sound);
}

export function removeFromTray(test) {
  system.tray = system.tray.filter(({ request }) => !test(request));
}
