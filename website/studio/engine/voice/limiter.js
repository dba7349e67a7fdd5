/**
 * limiter.js
 * Turns down the moments that pass a ceiling, and only those.
 */

import { levelling, TARGET_LOUDNESS } from "../../../../core/audio/loudness.js";
import { toFrames } from "../../model/frames.js";
import { applyGains, levelsOf, toGain } from "../audio.js";
import { blockLevels } from "../effects/trimSilence.js";
import { CLICK_BLOCKS, takeThreshold } from "./takeLevels.js";

// How fast the gain may move, as its factor for each frame: 20 dB in these times.
const [ATTACK, RELEASE] = [0.004, 0.02].map((seconds) =>
  toGain(20 / toFrames(seconds)),
);
// A sound has a body if this many blocks, 0.3 s, come within 12 dB of its level.
const BODY_BLOCKS = 60;

/** In place. */
export function limit(channels, ceiling) {
  const gains = levelsOf(channels);
  for (let i = 0, gain = 1; i < gains.length; i++)
    gains[i] = gain = Math.min(1, gain * RELEASE, ceiling / gains[i]);
  for (let i = gains.length - 1, gain = 1; i >= 0; i--)
    gains[i] = gain = Math.min(gains[i], gain * ATTACK);
  return applyGains(channels, gains);
}

/**
 * Where a click would keep the rest of a sound from being levelled, brings it
 * down to the rest, in place. A sound that is itself a click stays as it is.
 */
export function tameClicks(audio) {
  const levels = blockLevels(audio.channels);
  const sorted = levels.toSorted();
  const [peak, body, lasting] = [0, CLICK_BLOCKS, BODY_BLOCKS].map((place) =>
    sorted.at(-1 - place),
  );
  if (!(peak > 2 * body && lasting > body / 4)) return;
  // A room's noise is no body, and it lies far under a clap.
  const isSound = body > takeThreshold(levels) || body > peak * toGain(-30);
  if (isSound && levelling(audio).loudness < TARGET_LOUDNESS - 3)
    limit(audio.channels, body);
}
