/**
 * deviceRecord.js
 * How this device's identity and settings are stored.
 */

import { DEFAULT_QUIET_HOURS } from "../../core/group/quietHours";
import { isDeviceTag, newDeviceTag, newKeySeed } from "../../core/identity";
import {
  encodeRecord,
  parseRecord,
  UnreadableRecord,
  upgradeRecord,
} from "./recordFormat";

export const DEVICE_KEY = "device";

export const newDevice = (randomBytes) => ({
  deviceTag: newDeviceTag(randomBytes),
  // Each group's key pair is derived from it.
  keySeed: newKeySeed(randomBytes),
  // By relay: `{secret, pushSubscriptionId}`.
  relays: {},
  // Topics that a relay has yet to hear that we left: `{relay, topicId, cursor, at}`.
  departures: [],
  defaultRelay: null,
  nickname: null,
  // When the nickname was last changed, so that members can tell the fresher one.
  named: 0,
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

export const deviceRecord = {
  keys: [DEVICE_KEY],
  encode: (device) => [[DEVICE_KEY, encodeRecord("device", device)]],

  /** Throws rather than give an empty state, which would then be saved over it. */
  decode([text]) {
    if (text === null) return null;
    const device = upgradeRecord("device", parseRecord(text));
    if (!isDevice(device)) throw new UnreadableRecord();
    return device;
  },
};
