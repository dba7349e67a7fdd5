/**
 * useBoardKeys.js
 * A sound's key plays it, and with Shift sends it. Escape stops. Slash goes to
 * the search, where Enter is the key of the first match.
 */

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { stopAudio } from "../../device/audio/player";
import { watchKeys } from "../../device/system/keys";
import { holdSound } from "../../store/holding";
import { playSound } from "../../store/playback";

const KEYS = "1234567890QWERTYUIOPASDFGHJKLZXCVBNM";

/** By its place on the whole board, so that a search changes no key. */
export const keyOf = (sound) => KEYS[sound.position];

export default function useBoardKeys({
  sounds,
  firstMatch,
  onSearch,
  onEscape,
}) {
  const focused = useIsFocused();
  const onKey = useEffectEvent(({ key, shift, typing }) => {
    if (key === "ESCAPE") {
      stopAudio();
      onEscape();
      return true;
    }
    if (key === "/" && !typing && onSearch) {
      onSearch();
      return true;
    }
    const sound = typing
      ? key === "ENTER" && firstMatch
      : key && sounds.find((one) => keyOf(one) === key);
    if (sound) (shift ? holdSound : playSound)(sound);
    return Boolean(sound);
  });
  useEffect(() => {
    if (focused) return watchKeys((press) => onKey(press));
  }, [focused]);
}
