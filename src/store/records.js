/**
 * records.js
 * Loads and changes what is stored. Each change reads the stored record, edits
 * it and writes it back in one step, and only then shows in the store.
 */

import {
  changeStored,
  onStoredElsewhere,
  readAllStored,
  readStored,
} from "../device/files/storage";
import { randomBytes } from "../device/system/random";
import { createQueue } from "../utils/queue";
import { setEntry, useAppStore } from "./appStore";
import {
  decodeRecord,
  DEVICE_KEY,
  encodeRecord,
  groupIdOf,
  groupKey,
  newDevice,
} from "./recordFormat";

const inTurn = createQueue();
// While a record's text is unchanged its objects are too, which spares renders.
const known = new Map();

function decode(key, text) {
  const last = known.get(key);
  return last?.text === text ? last.data : decodeRecord(key, text);
}

function publish(key, text, data) {
  known.set(key, { text, data });
  if (key === DEVICE_KEY) useAppStore.setState({ device: data });
  else setEntry("groups", groupIdOf(key), data ?? undefined);
}

function change(key, edit, { evenUnsaved = false } = {}) {
  return inTurn(async () => {
    let edited;
    try {
      await changeStored(key, (storedText) => {
        const before = decode(key, storedText);
        const data = edit(before);
        const text = data === before ? storedText : encodeRecord(data);
        edited = {
          storedText,
          text,
          data: text === storedText ? before : data,
        };
        return text;
      });
    } catch (error) {
      if (!evenUnsaved || !edited) throw error;
      edited.text = edited.storedText;
    }
    publish(key, edited.text, edited.data);
    return edited.data;
  });
}

/** Stores `edit(group)`. The group is null if absent; giving null deletes it. */
export const changeGroup = (groupId, edit) => change(groupKey(groupId), edit);

/** Stores `edit(group)`, unless the group has been deleted. */
export const updateGroup = (groupId, edit) =>
  changeGroup(groupId, (group) => group && edit(group));

/**
 * For what the relay tells us about a topic. A full disk must not stop sounds
 * from arriving, so the change holds in memory until a later write succeeds.
 */
export const noteOnTopic = ({ id, topicId }, edit) =>
  change(
    groupKey(id),
    (group) => (group?.topicId === topicId ? edit(group) : group),
    { evenUnsaved: true },
  );

/** Takes the fields to change, or a function from the device to them. */
export const updateDevice = (patch) =>
  change(DEVICE_KEY, (stored) => {
    const device = stored ?? useAppStore.getState().device;
    return {
      ...device,
      ...(typeof patch === "function" ? patch(device) : patch),
    };
  });

function followOtherTab(key) {
  if (key !== DEVICE_KEY && !groupIdOf(key)) return;
  inTurn(async () => {
    const text = await readStored(key);
    if (text !== null || key !== DEVICE_KEY)
      publish(key, text, decode(key, text));
  }).catch(console.warn);
}

/** A group that cannot be read is listed in `unreadableKeys` and left alone. */
export async function loadRecords() {
  onStoredElsewhere(followOtherTab);
  await inTurn(async () => {
    const groups = {};
    const unreadableKeys = [];
    for (const [key, text] of await readAllStored()) {
      // A deletion that was cut short can leave a key with no text.
      if (!groupIdOf(key) || text === null) continue;
      try {
        const data = decodeRecord(key, text);
        known.set(key, { text, data });
        groups[groupIdOf(key)] = data;
      } catch {
        unreadableKeys.push(key);
      }
    }
    useAppStore.setState({ groups, unreadableKeys });
  });
  await change(DEVICE_KEY, (device) => device ?? newDevice(randomBytes));
}

/** Keeps a damaged device record under another key, so that a new one can start. */
export async function setDeviceAside() {
  const text = await readStored(DEVICE_KEY);
  await changeStored(`damaged-device:${Date.now()}`, () => text);
  await changeStored(DEVICE_KEY, () => null);
}
