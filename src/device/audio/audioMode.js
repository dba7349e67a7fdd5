/**
 * audioMode.js
 * The phone's audio session. While it allows recording, an iPhone keeps
 * Bluetooth headphones in their telephone quality.
 */

import { setAudioModeAsync } from "expo-audio";

let mode;

export function setRecordingMode(allowsRecording) {
  // Whatever is left out here goes back to its default.
  mode = setAudioModeAsync({
    allowsRecording,
    // A tap asks to hear the sound, whatever the ring switch says.
    playsInSilentMode: true,
    // Music plays on, and Android is never asked for an audio focus to refuse.
    interruptionMode: "mixWithOthers",
  }).catch((error) => {
    mode = undefined;
    throw error;
  });
  return mode;
}

/** Resolves once the mode that was last asked for is in force. */
export const whenModeIsSet = () => mode ?? setRecordingMode(false);
