/**
 * audioMode.js
 * The phone's audio session. While it allows recording, an iPhone plays
 * everything quietly through its earpiece.
 */

import { Audio } from "expo-av";

let mode;

export function setRecordingMode(allowsRecordingIOS) {
  mode = Audio.setAudioModeAsync({
    allowsRecordingIOS,
    // A tap asks to hear the sound, whatever the ring switch says.
    playsInSilentModeIOS: true,
  }).catch((error) => {
    mode = undefined;
    throw error;
  });
  return mode;
}

/** Resolves once the mode that was last asked for is in force. */
export const whenModeIsSet = () => mode ?? setRecordingMode(false);
