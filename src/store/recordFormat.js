/**
 * recordFormat.js
 * How the device and each group are stored: `{version, data}` as JSON.
 * A change to either shape takes a new version and a migration here.
 */

import { UserError } from "../../core/errors";
import { DEFAULT_QUIET_HOURS } from "../../core/group/quietHours";
import {
  isDeviceTag,
  isKey,
  isTopicId,
  newDeviceTag,
} from "../../core/identity";

const VERSION = 1;
const GROUP_LISTS = [
  "activity",
  "handledNonces",
  "members",
  "order",
  "removed",
  "sounds",
];

export const DEVICE_KEY = "device";
export const groupKey = (groupId) => `group:${groupId}`;
export const groupIdOf = (key) => /^group:(.+)$/.exec(key)?.[1];

export const newDevice = (randomBytes) => ({
  deviceTag: newDeviceTag(randomBytes),
  // By relay: `{secret, pushSubscriptionId}`.
  relays: {},
  // Topics that a relay has yet to hear that we left: `{relay, topicId, cursor, at}`.
  departures: [],
  defaultRelay: null,
  nickname: null,
  nicknameAsked: false,
  notificationPermission: "undetermined",
  quietHours: DEFAULT_QUIET_HOURS,
  keepAwake: false,
  dismissedKeys: [],
  hasHeld: false,
  adviceDismissed: false,
});

const isDevice = (data) =>
  isDeviceTag(data.deviceTag) && data.relays && Array.isArray(data.departures);

const isGroup = (data) =>
  isTopicId(data.topicId) &&
  isKey(data.keyB64) &&
  GROUP_LISTS.every((list) => Array.isArray(data[list]));

export const encodeRecord = (data) =>
  data ? JSON.stringify({ version: VERSION, data }) : null;

export class UnreadableRecord extends UserError {}

/** Throws rather than give an empty state, which would then be saved over it. */
export function decodeRecord(key, text) {
  if (text === null) return null;
  let record = null;
  try {
    record = JSON.parse(text);
  } catch {
    // Reported below, with the other kinds of damage.
  }
  if (record?.version > VERSION) {
    throw new UserError("This data was saved by a newer version of the app.");
  }
  const hasShape = key === DEVICE_KEY ? isDevice : isGroup;
  if (record?.version !== VERSION || !record.data || !hasShape(record.data)) {
    throw new UnreadableRecord("The data saved on this device is damaged.");
  }
  return record.data;
}
