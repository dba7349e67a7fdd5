/**
 * playback.js
 * Plays a group's sound on this device, and tracks what is playing.
 */

import { isDamaged } from "../device/audio/damage";
import { playAudio, releaseAudio } from "../device/audio/player";
import { showError, showProblem } from "../utils/toasts";
import { setEntry, useAppStore } from "./appStore";

function refuse() {
  showProblem("Can't play this sound");
  return false;
}

/** Says whether the sound started. */
export async function playSound(sound, { incoming = false } = {}) {
  if (!sound.filePath) return refuse();
  const playing = { groupId: sound.groupId, soundId: sound.id, incoming };
  let ended = false;
  function onEnd() {
    ended = true;
    if (useAppStore.getState().playing !== playing) return;
    useAppStore.setState({ playing: null });
  }
  try {
    // Started before anything is drawn, so that a tap is heard at once.
    await playAudio(sound.filePath, { onEnd });
  } catch (error) {
    // The browser is blocking sound, which has a notice of its own.
    if (error.name === "NotAllowedError") return false;
    if (await isDamaged(sound.filePath)) {
      setEntry("unplayable", sound.filePath, true);
      return refuse();
    }
    showError(error);
    return false;
  }
  setEntry("unplayable", sound.filePath, undefined);
  if (!ended) useAppStore.setState({ playing });
  return true;
}

/** On leaving a Board. A friend's sound plays on, and its player goes the next time. */
export function releaseSounds() {
  if (!useAppStore.getState().playing?.incoming) releaseAudio();
}
