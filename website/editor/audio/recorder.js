/**
 * recorder.js
 * Records a take. Over other sounds it counts in and plays them, and works out
 * how much of the take lies before their first moment.
 */

import { startTake } from "../../../src/device/audio/take.web.js";
import { normalise } from "../../studio/engine/audio.js";
import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { MAX_RECORDING_SECONDS } from "../limits.js";
import { callOnProject } from "./engine.js";
import {
  speakers,
  startSound,
  SWITCH_SECONDS,
  takeSpeakers,
} from "./output.js";

const COUNT = 3;
const BEAT_SECONDS = 0.6;
const TICK = { hertz: 1200, seconds: 0.08, level: 0.3 };
// Time for the first tick to be scheduled whole.
const LEAD_SECONDS = 0.1;
const BACKING_SECONDS = 2 * MAX_EXPORT;
const BACKING_PEAK = 0.7;

function tick(when) {
  const output = speakers();
  const tone = new OscillatorNode(output, { frequency: TICK.hertz });
  const level = new GainNode(output);
  level.gain.setValueAtTime(TICK.level, when);
  level.gain.exponentialRampToValueAtTime(0.001, when + TICK.seconds);
  tone.connect(level).connect(output.destination);
  tone.start(when);
  tone.stop(when + TICK.seconds);
  return tone;
}

async function renderBacking(project, start) {
  const end = start + BACKING_SECONDS;
  const audio = await callOnProject("render", project, { start, end });
  normalise(audio.channels, BACKING_PEAK);
  return audio;
}

/** Seconds since what was scheduled for `when` came out of the speakers. */
function heardSince(when) {
  const { contextTime, performanceTime } = speakers().getOutputTimestamp();
  return contextTime - when + (performance.now() - performanceTime) / 1000;
}

/** Counts in and plays `audio` over a take that has begun. */
function playOver(take, audio) {
  const first = speakers().currentTime + LEAD_SECONDS;
  const when = first + COUNT * BEAT_SECONDS;
  const playing = [
    ...Array.from({ length: COUNT }, (_, n) => tick(first + n * BEAT_SECONDS)),
    startSound(audio, { when, fadeIn: SWITCH_SECONDS }),
  ];
  const seconds = () => speakers().currentTime - when;
  return {
    ...take,
    seconds: () => Math.max(0, seconds()),
    count: () =>
      Math.min(COUNT, Math.max(0, Math.ceil(-seconds() / BEAT_SECONDS))),
    finished: take.finished.then(({ file, seconds: length }) => {
      const offset = take.seconds() - heardSince(when) + take.latency;
      for (const sound of playing) sound.stop();
      return { file, offset, seconds: length - offset };
    }),
  };
}

/**
 * As `startTake`, with `count()`, the beats left to count in. `backing` is a
 * project to hear from `start`, or null. `finished` also gives the `offset` in
 * the file that belongs at `start`.
 */
export async function startRecording(backing, start) {
  takeSpeakers(null);
  if (backing) speakers();
  const audio = backing && (await renderBacking(backing, start));
  const take = await startTake({
    autoGainControl: true,
    echoCancellation: Boolean(backing),
    instead: "You can still add an audio file.",
  });
  const limit = setTimeout(take.stop, MAX_RECORDING_SECONDS * 1000);
  take.finished.then(() => clearTimeout(limit));
  return audio ? playOver(take, audio) : { ...take, count: () => 0 };
}
