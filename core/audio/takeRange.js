/**
 * takeRange.js
 * Where a new recording's handles start: past the silence at both ends, and
 * past the knock of a finger on Record or Stop.
 */

import { blockPeaks } from "./levels.js";
import { silenceThreshold } from "./silence.js";
import { MIN_CLIP_MS, TRIM_STEP_MS, wholeRange } from "./trimRange.js";

const BLOCK_MS = 10;
// A shorter gap lies within one sound, as between a mouse's down and up.
const PAUSE_MS = 150;
const LONGEST_TAP_MS = 200;
// A tap lies this near to its end of the take. A take starts after the finger lifts.
const [RECORD_TAP_MS, STOP_TAP_MS] = [100, 600];
// Soft beginnings and dying ends lie just outside what passes the threshold.
const [LEAD_MS, TRAIL_MS] = [30, 100];

const stepDown = (ms) => Math.floor(ms / TRIM_STEP_MS) * TRIM_STEP_MS;
const stepUp = (ms) => Math.ceil(ms / TRIM_STEP_MS) * TRIM_STEP_MS;

/** The stretches `{startMs, endMs}` of sound between pauses. */
function findBursts({ sampleRate, channels }) {
  const size = Math.round((sampleRate * BLOCK_MS) / 1000);
  const peaks = blockPeaks(channels, size);
  const threshold = silenceThreshold(peaks);
  const bursts = [];
  peaks.forEach((peak, block) => {
    if (peak <= threshold) return;
    const startMs = block * BLOCK_MS;
    const last = bursts[bursts.length - 1];
    if (last && startMs - last.endMs < PAUSE_MS)
      last.endMs = startMs + BLOCK_MS;
    else bursts.push({ startMs, endMs: startMs + BLOCK_MS });
  });
  return bursts;
}

const isBrief = ({ startMs, endMs }) => endMs - startMs <= LONGEST_TAP_MS;

/** The range of decoded `audio` that was meant. All of it, if it holds no sound. */
export function takeRange(audio, durationMs) {
  const bursts = findBursts(audio);
  if (bursts.length === 0) return wholeRange(durationMs);
  let latest = durationMs;
  const [first, last] = [bursts[0], bursts[bursts.length - 1]];
  // A lone clap is the sound, wherever it lies.
  if (bursts.length > 1 && isBrief(last)) {
    if (last.startMs >= durationMs - STOP_TAP_MS) {
      latest = stepDown(bursts.pop().startMs - LEAD_MS);
    }
  }
  if (bursts.length > 1 && first.endMs <= RECORD_TAP_MS) bursts.shift();

  const wanted = stepUp(bursts[bursts.length - 1].endMs + TRAIL_MS);
  const endMs = Math.min(latest, wanted);
  const start = Math.min(bursts[0].startMs - LEAD_MS, endMs - MIN_CLIP_MS);
  return { startMs: Math.max(0, stepDown(start)), endMs };
}
