/**
 * playback.js
 * Plays a group's sound on this device, and tracks what is playing.
 */

import { playAudio, stopAudio } from "../device/player";
import { showProblem } from "../utils/toasts";
import { setEntry, useAppStore } from "./appStore";

export async function playSound(sound) {
  const playing = { groupId: sound.groupId, soundId: sound.id };
  function onEnd() {
    if (useAppStore.getState().playing !== playing) return;
    useAppStore.setState({ playing: null });
  }
  if (!sound.filePath) return showProblem("Can't play this sound");
  let ended = false;
  try {
    // Started before anything is drawn, so that a tap is heard at once.
    await playAudio(sound.filePath, {
      onEnd() {
        ended = true;
        onEnd();
      },
    });
    setEntry("unplayable", sound.filePath, undefined);
    if (!ended) useAppStore.setState({ playing });
  } catch (error) {
    // The Board says when the browser blocks sound; the audio is not at fault.
    if (error.name === "NotAllowedError") return;
    setEntry("unplayable", sound.filePath, true);
    showProblem("Can't play this sound");
  }
}

export const stopSound = () => stopAudio();
