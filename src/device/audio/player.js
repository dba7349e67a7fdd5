/**
 * player.js
 * Plays one sound at a time, and keeps the recent ones loaded within a budget.
 * The speaker twins do the playing.
 */

import { UserError } from "../../../core/errors";
import { BUDGET, loadClip, loadStored, wakeSpeaker } from "./speaker";

export { allowAudio, isAudioBlocked, onAudioBlockedChange } from "./speaker";

// Lets the screen that asked for it draw first.
const PRELOAD_DELAY_MS = 150;

// By path, least recently played first: `{loading, voice}`.
const loaded = new Map();
let current = null;
let preloadRound = 0;

const totalWeight = () =>
  [...loaded.values()].reduce(
    (sum, { voice }) => sum + (voice?.weight ?? 0),
    0,
  );

const release = (loading) =>
  loading.then(
    (voice) => voice.release(),
    () => {},
  );

function unload(path) {
  const entry = loaded.get(path);
  loaded.delete(path);
  if (entry) release(entry.loading);
}

function load(path) {
  // A phone's voice lets go of its player when that fails or is interrupted.
  if (loaded.get(path)?.voice?.released) unload(path);
  const entry = loaded.get(path) ?? { loading: loadStored(path) };
  loaded.delete(path);
  loaded.set(path, entry);
  // The next tap tries again.
  entry.loading.catch(() => loaded.get(path) === entry && unload(path));
  return entry.loading.then((voice) => {
    entry.voice = voice;
    for (const oldest of [...loaded.keys()]) {
      if (totalWeight() <= BUDGET) break;
      if (oldest !== current?.path) unload(oldest);
    }
    return voice;
  });
}

export function stopAudio() {
  const turn = current;
  current = null;
  turn?.voice?.stop();
  turn?.onEnd?.();
}

async function play(turn, loading) {
  try {
    const [voice] = await Promise.all([loading, wakeSpeaker()]);
    if (current !== turn) return;
    turn.voice = voice;
    await voice.start(() => current === turn && stopAudio());
  } catch (error) {
    if (current !== turn) return;
    current = null;
    if (error?.name === "NotAllowedError") throw error;
    throw new UserError(
      "Couldn't start the sound.",
      "A call or another app may be using the speaker. Try again.",
    );
  }
}

/**
 * Resolves once the stored sound has started. `onEnd` is called once, when it
 * ends, is stopped or is replaced, but not if this rejects.
 */
export function playAudio(path, { onEnd } = {}) {
  stopAudio();
  current = { path, onEnd };
  return play(current, load(path));
}

/** The same for `{bytes, format}` that is not stored. */
export async function playClip(clip, { onEnd } = {}) {
  stopAudio();
  const loading = loadClip(clip);
  current = {
    onEnd() {
      release(loading);
      onEnd?.();
    },
  };
  try {
    await play(current, loading);
  } catch (error) {
    release(loading);
    throw error;
  }
}

/** Loads the first of `paths`, one by one, as far as the budget goes. */
export async function preloadAudio(paths) {
  const round = ++preloadRound;
  await new Promise((resolve) => setTimeout(resolve, PRELOAD_DELAY_MS));
  let heaviest = 0;
  for (const path of paths) {
    if (round !== preloadRound || totalWeight() + heaviest > BUDGET) return;
    if (!path || loaded.has(path)) continue;
    await load(path).then(
      ({ weight }) => (heaviest = Math.max(heaviest, weight)),
      // A tap on it reports the fault.
      () => {},
    );
  }
}

export function releaseAudio() {
  preloadRound++;
  stopAudio();
  [...loaded.keys()].forEach(unload);
}
