/**
 * repository.js
 * The device and its groups. Each change reads what is stored, edits it and
 * writes it back in one step, and only then is seen by anyone.
 */

import { identityOf } from "../../core/group/channel";
import { newKeySeed } from "../../core/identity";
import {
  changeStored,
  onStoredElsewhere,
  readAllStored,
  readStored,
} from "../device/files/storage";
import { randomBytes } from "../device/system/random";
import { createQueue } from "../utils/queue";
import { createSignal } from "../utils/signal";
import { DEVICE_KEY, deviceRecord, newDevice } from "./deviceRecord";
import { boardKey, groupIdOf, groupRecords } from "./groupRecords";

const inTurn = createQueue();
// While records' texts are unchanged their objects are too, which spares renders.
const known = new Map();
let state = { device: null, groups: {}, unreadableKeys: [] };

/** Gives `{device, groups, unreadableKeys}`, after each change to any of them. */
export const storedChanged = createSignal();

export const getDevice = () => state.device;
export const getGroup = (groupId) => state.groups[groupId];
export const allGroups = () => Object.values(state.groups);
export const unreadableGroupIds = () => state.unreadableKeys.map(groupIdOf);

export const groupOnTopic = (topicId) =>
  allGroups().find((group) => group.topicId === topicId);

/** This device's copy of the group that a file, link or backup is of, on any channel. */
export const groupWithIdentity = (other) =>
  groupOnTopic(other.topicId) ??
  allGroups().find((group) => identityOf(group) === identityOf(other));

/** The `by` of an edit that this device makes now. */
export const byThisDevice = () => ({
  author: state.device.deviceTag,
  now: Date.now(),
});

function setState(changes) {
  state = { ...state, ...changes };
  storedChanged.emit(state);
}

function decode(records, texts) {
  const last = known.get(records.keys[0]);
  const isKnown = last?.texts.every((text, at) => text === texts[at]);
  return isKnown ? last.data : records.decode(texts);
}

function publish({ keys, groupId }, texts, data) {
  known.set(keys[0], { texts, data });
  if (!groupId) {
    if (data && data !== state.device) setState({ device: data });
  } else if ((data ?? undefined) !== state.groups[groupId]) {
    const { [groupId]: old, ...others } = state.groups;
    setState({ groups: data ? { ...state.groups, [groupId]: data } : others });
  }
}

/** What `edit` makes of one thing's `stored` texts: `{records, stored, writes, texts, data}`. */
function plan([records, edit], stored) {
  const { keys } = records;
  const before = decode(records, stored);
  const data = edit(before);
  const writes = (data === before ? [] : records.encode(data)).filter(
    ([key, text]) => text !== stored[keys.indexOf(key)],
  );
  const written = new Map(writes);
  const texts = keys.map((key, at) =>
    written.has(key) ? written.get(key) : stored[at],
  );
  return {
    records,
    stored,
    writes,
    texts,
    data: writes.length > 0 ? data : before,
  };
}

/** Stores `[records, edit]` pairs in one step, and gives the data of each. */
function changeAll(changes, { evenUnsaved = false } = {}) {
  const keys = changes.flatMap(([records]) => records.keys);
  return inTurn(async () => {
    let plans;
    try {
      await changeStored(keys, (stored) => {
        const rest = [...stored];
        plans = changes.map((one) =>
          plan(one, rest.splice(0, one[0].keys.length)),
        );
        return plans.flatMap(({ writes }) => writes);
      });
    } catch (error) {
      if (!evenUnsaved || !plans) throw error;
      plans = plans.map((one) => ({ ...one, texts: one.stored }));
    }
    for (const { records, texts, data } of plans) publish(records, texts, data);
    return plans.map(({ data }) => data);
  });
}

const change = async (records, edit, options) =>
  (await changeAll([[records, edit]], options))[0];

/** Stores `edit(group)`. The group is null if absent; giving null deletes it. */
export const changeGroup = (groupId, edit) =>
  change(groupRecords(groupId), edit);

/** Stores `edit(group)`, unless the group has been deleted. */
export const updateGroup = (groupId, edit) =>
  changeGroup(groupId, (group) => group && edit(group));

/**
 * For what the relay tells us about a topic. A full disk must not stop sounds
 * from arriving, so the change holds in memory until a later write succeeds.
 */
export const noteOnTopic = ({ id, topicId }, edit) =>
  change(
    groupRecords(id),
    (group) => (group?.topicId === topicId ? edit(group) : group),
    { evenUnsaved: true },
  );

const patchDevice = (patch) => (stored) => {
  const device = stored ?? state.device;
  return {
    ...device,
    ...(typeof patch === "function" ? patch(device) : patch),
  };
};

/** Takes the fields to change, or a function from the device to them. */
export const updateDevice = (patch) => change(deviceRecord, patchDevice(patch));

/** Stores each `{groupId, edit}` and a patch of the device, all or none. */
export const changeGroupsAndDevice = (edits, patch) =>
  changeAll([
    [deviceRecord, patchDevice(patch)],
    ...edits.map(({ groupId, edit }) => [groupRecords(groupId), edit]),
  ]);

/** A device of 0.1.0 has no key seed until one could be stored. */
export const deviceWithKeys = async () =>
  state.device.keySeed
    ? state.device
    : updateDevice(({ keySeed }) => ({
        keySeed: keySeed ?? newKeySeed(randomBytes),
      }));

async function reread(records) {
  const texts = await readStored(records.keys);
  publish(records, texts, decode(records, texts));
}

function followOtherTab([key]) {
  const groupId = groupIdOf(key);
  if (key !== DEVICE_KEY && !groupId) return;
  const records = groupId ? groupRecords(groupId) : deviceRecord;
  inTurn(() => reread(records)).catch(console.warn);
}

/** What is left of a group whose making or deleting was cut short. It may hold a key. */
const clearRemains = ({ keys, decode, encode }) =>
  changeStored(keys, (texts) => (decode(texts) ? [] : encode(null)));

async function loadGroups({ tidy }) {
  const stored = await readAllStored();
  const groups = {};
  const unreadableKeys = [];
  for (const groupId of new Set([...stored.keys()].map(groupIdOf))) {
    if (!groupId) continue;
    const records = groupRecords(groupId);
    const texts = records.keys.map((key) => stored.get(key) ?? null);
    try {
      const data = records.decode(texts);
      known.set(records.keys[0], { texts, data });
      if (data) groups[groupId] = data;
      else if (tidy) await clearRemains(records).catch(console.warn);
    } catch {
      unreadableKeys.push(boardKey(groupId));
    }
  }
  setState({ groups, unreadableKeys });
}

/** A group that cannot be read is listed in `unreadableKeys` and left alone. */
export async function loadStored() {
  onStoredElsewhere(followOtherTab);
  await inTurn(() => loadGroups({ tidy: true }));
  await change(deviceRecord, (device) => device ?? newDevice(randomBytes));
  await deviceWithKeys().catch(() => {});
}

/** As loadStored, for the editor: it writes nothing, so `device` may stay null. */
export async function followStored() {
  onStoredElsewhere(followOtherTab);
  await inTurn(() => loadGroups({ tidy: false }));
  await inTurn(() => reread(deviceRecord));
  return state;
}

/** Keeps a damaged device record under another key, so that a new one can start. */
export function setDeviceAside() {
  const aside = `damaged-device:${Date.now()}`;
  return changeStored([aside, DEVICE_KEY], ([, text]) => [
    [aside, text],
    [DEVICE_KEY, null],
  ]);
}
