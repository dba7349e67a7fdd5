/**
 * speaker.js
 * Sound output on phones, for player.js. A loaded sound is a voice:
 * `{weight, start(onEnd), stop(), release()}`.
 */

import { Audio } from "expo-av";
import { AppState } from "react-native";

import { audioUri } from "../files/audioFiles";
import { discard, uniqueName, writeScratchFile } from "../files/scratchFiles";

export { whenModeIsSet as wakeSpeaker } from "./audioMode";

// Each voice weighs 1. It holds a decoder, and Android has few for all apps.
export const BUDGET = 8;

// These fail only for a player that is gone, and so silent already.
const ignore = () => {};

async function loadVoice(uri) {
  let onEnd;
  let leaving;
  const { sound } = await Audio.Sound.createAsync({ uri }, {}, (status) => {
    if (status.didJustFinish || status.error) onEnd?.();
  });
  return {
    weight: 1,
    async start(listener) {
      onEnd = listener;
      // expo-av would play the rest on return to the app, however much later.
      leaving = AppState.addEventListener("change", (state) => {
        if (state === "background") listener();
      });
      await sound.replayAsync();
    },
    stop() {
      onEnd = undefined;
      leaving?.remove();
      sound.pauseAsync().catch(ignore);
    },
    release() {
      leaving?.remove();
      return sound.unloadAsync().catch(ignore);
    },
  };
}

export async function loadStored(path) {
  return loadVoice(audioUri(path));
}

export async function loadClip({ bytes, format }) {
  const file = writeScratchFile(uniqueName(`.${format}`), bytes);
  try {
    const voice = await loadVoice(file.uri);
    const release = () => voice.release().then(() => discard(file));
    return { ...voice, release };
  } catch (error) {
    discard(file);
    throw error;
  }
}

// Only browsers block sound until the first tap.
export const isAudioBlocked = () => false;
export const allowAudio = async () => {};
export const onAudioBlockedChange = () => () => {};
