/**
 * audition.js
 * Plays a sound that is not on the timeline: from the library, the board, a
 * generator or a remix.
 */

import { create } from "zustand";

import { durationOf } from "../../studio/engine/audio.js";
import { showError } from "../store/notices.js";
import { channelsOf, decodeAudio } from "./decoding.js";
import {
  speakers,
  startSound,
  SWITCH_SECONDS,
  takeSpeakers,
} from "./output.js";

/**
 * `key` names what is playing or about to, for its button to show. A remix has
 * `keep`, which puts it in its clip's place.
 */
export const useAudition = create(() => ({ key: null, keep: null }));

let playing = null;
let ticket = 0;

export function stopAudition() {
  ticket += 1;
  playing?.sound.stop();
  playing = null;
  useAudition.setState({ key: null, keep: null });
}

/** How far the audition is through its sound, from 0 to 1, or null. */
export function auditionProgress() {
  if (!playing) return null;
  return ((speakers().currentTime - playing.origin) / playing.seconds) % 1;
}

/** A loop that replaces one with the same key carries on from the same place. */
export async function audition(key, makeAudio, { loop = false, keep } = {}) {
  takeSpeakers(stopAudition);
  speakers();
  if (!loop || useAudition.getState().key !== key) stopAudition();
  const mine = ++ticket;
  useAudition.setState({ key, keep });
  try {
    const audio = await makeAudio();
    if (mine !== ticket) return;
    const seconds = durationOf(audio);
    const offset = (auditionProgress() ?? 0) * seconds;
    playing?.sound.stop();
    const fadeIn = offset > 0 ? SWITCH_SECONDS : 0;
    const sound = startSound(audio, { offset, loop, fadeIn });
    sound.node.onended = stopAudition;
    playing = { sound, seconds, origin: speakers().currentTime - offset };
  } catch (error) {
    if (mine === ticket) stopAudition();
    showError(error);
  }
}

export function toggleAudition(key, makeAudio, options) {
  if (useAudition.getState().key === key) stopAudition();
  else audition(key, makeAudio, options);
}

/** A short encoded sound, as audio to audition. */
export async function audioIn(blob) {
  const buffer = await decodeAudio(await blob.arrayBuffer());
  return { sampleRate: buffer.sampleRate, channels: channelsOf(buffer) };
}
