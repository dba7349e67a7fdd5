/**
 * speaker.js
 * Sound output on phones, for player.js. A loaded sound is a voice:
 * `{weight, released, start(onEnd), stop(), release()}`.
 */

import { createAudioPlayer } from "expo-audio";

import { audioUri } from "../files/audioFiles";
import { discard, uniqueName, writeScratchFile } from "../files/scratchFiles";

export { whenModeIsSet as wakeSpeaker } from "./audioMode";

// Each voice weighs 1. It holds a decoder, and Android has few for all apps.
export const BUDGET = 8;

const STATUS = "playbackStatusUpdate";
// Android drops a failure that it reports before the player reaches JavaScript.
const LOAD_LIMIT_MS = 5000;
// Or an iPhone ends the session just after a pause, and with it a new recording.
const OPTIONS = { keepAudioSessionActive: true };

function whenLoaded(player) {
  let timer;
  let subscription;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error("No answer")), LOAD_LIMIT_MS);
    subscription = player.addListener(STATUS, ({ isLoaded, error }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    if (player.isLoaded) resolve();
  }).finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}

/** By a call, say, or by leaving the app. A status can be older than the last start. */
const isPausedBySystem = (player, status) =>
  !status.playing &&
  !status.isBuffering &&
  status.currentTime < status.duration &&
  player.paused;

async function loadVoice(uri, onReleased) {
  const player = createAudioPlayer({ uri }, OPTIONS);
  let wanted;
  let onEnd;
  let rewinding;

  const voice = {
    weight: 1,
    released: false,
    async start(listener) {
      wanted = listener;
      try {
        await rewinding;
        if (wanted !== listener) return;
        player.play();
        onEnd = listener;
      } catch (error) {
        voice.release();
        throw error;
      }
    },
    stop() {
      wanted = undefined;
      if (!onEnd || voice.released) return;
      onEnd = undefined;
      // Also at its end, from where Android would play again after a seek.
      player.pause();
      rewinding = player.seekTo(0, 0, 0).catch(voice.release);
    },
    release() {
      if (voice.released) return;
      voice.released = true;
      subscription.remove();
      // The first only takes it off the module's list; the second frees the decoder.
      player.remove();
      player.release();
      onReleased?.();
    },
  };

  const subscription = player.addListener(STATUS, (status) => {
    if (status.didJustFinish) return onEnd?.();
    // One that failed is silent for good. One that the system paused would play
    // the rest on a return to the app, however much later, even if paused again.
    if (status.error || (onEnd && isPausedBySystem(player, status))) {
      voice.release();
      onEnd?.();
    }
  });

  try {
    await whenLoaded(player);
    return voice;
  } catch (error) {
    voice.release();
    throw error;
  }
}

export async function loadStored(path) {
  return loadVoice(audioUri(path));
}

export async function loadClip({ bytes, format }) {
  const file = writeScratchFile(uniqueName(`.${format}`), bytes);
  return loadVoice(file.uri, () => discard(file));
}

// Only browsers block sound until the first tap.
export const isAudioBlocked = () => false;
export const allowAudio = async () => {};
export const onAudioBlockedChange = () => () => {};
