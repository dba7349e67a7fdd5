/**
 * appStore.js
 * All state that screens read. The stored part mirrors the repository.
 */

import { create } from "zustand";

export const useAppStore = create(() => ({
  // Stored
  loaded: false,
  loadError: null,
  device: null,
  groups: {},
  unreadableKeys: [],

  // Connections
  online: true,
  relayStates: {},
  registrationProblems: {},
  swaps: {},

  // Sending and playing
  holds: {},
  topicBusyUntil: {},
  playing: null,
  recording: false,
  unplayable: {},

  // A file or link that waits on the Import screen
  incoming: null,
}));

/** Oldest first, so that a group stays where the thumb has learnt to find it. */
export function useSortedGroups() {
  const groups = useAppStore((state) => state.groups);
  return Object.values(groups).sort((a, b) =>
    a.createdAt < b.createdAt ? -1 : 1,
  );
}

export const useGroup = (groupId) =>
  useAppStore((state) => state.groups[groupId]);

/** Sets one entry of a table in the store, such as `relayStates`. */
export function setEntry(table, key, value) {
  const entries = useAppStore.getState()[table];
  if (entries[key] === value) return;
  const { [key]: old, ...others } = entries;
  useAppStore.setState({
    [table]: value === undefined ? others : { ...entries, [key]: value },
  });
}
