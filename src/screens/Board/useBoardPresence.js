/**
 * useBoardPresence.js
 * What happens while a Board is being looked at: its sounds are made ready,
 * and its news counts as read.
 */

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { visibleSounds } from "../../../core/board/board";
import { preloadAudio } from "../../device/audio/player";
import { dismissNotifications } from "../../device/notifications/notifications";
import { patchGroup } from "../../store/groupActions";
import { releaseSounds } from "../../store/playback";
import { clearNewSounds } from "../../store/soundActions";

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== "background";

export default function useBoardPresence(group) {
  const { id, unread } = group;
  const focused = useIsFocused();
  const seen = useSyncExternalStore(onAppStateChange, isInFront) && focused;
  const paths = visibleSounds(group)
    .map(({ filePath }) => filePath)
    .filter(Boolean)
    .join();

  useEffect(() => {
    if (focused && paths) preloadAudio(paths.split(","));
  }, [focused, paths]);

  useEffect(() => releaseSounds, []);

  // New buttons stay marked until the Board that showed them is out of sight.
  useEffect(() => {
    if (seen) return () => void clearNewSounds(id).catch(console.warn);
  }, [seen, id]);

  // Only on arriving: dismissing one that has just been raised would cut off its sound.
  useEffect(() => {
    if (focused) dismissNotifications(id);
  }, [focused, id]);

  useEffect(() => {
    if (seen && unread) patchGroup(id, { unread: false }).catch(console.warn);
  }, [seen, unread, id]);
}
