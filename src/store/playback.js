/**
 * playback.js
 * Plays a group's sound on this device, and tracks what is playing.
 */

import { playAudio, releaseAudio } from "../device/audio/player";
import { showProblem } from "../utils/toasts";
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
    // The browser is blocking sound, and the audio is not at fault.
    if (error.name === "NotAllowedError") return false;
    setEntry("unplayable", sound.filePath, true);
    return refuse();
  }
  setEntry("unplayable", sound.filePath, undefined);
  if (!ended) useAppStore.setState({ playing });
  return true;
}

/** On leaving a Board. A friend's sound plays on, and its player goes the next time. */
export function releaseSounds() {
  if (!useAppStore.getState().playing?.incoming) releaseAudio();
}
