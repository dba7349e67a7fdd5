/**
 * player.js
 * Plays the timeline. Inside the export window it plays the finished sound
 * itself; elsewhere it plays the plain mix, rendered a few seconds ahead.
 * An edit takes over in mid-flight, from the same place.
 */

import { exportRange, leftOut } from "../../studio/model/exportWindow.js";
import { projectEnd } from "../../studio/model/project.js";
import { exportStart, useEditor } from "../store/editorStore.js";
import { showError } from "../store/notices.js";
import { callOnProject } from "./engine.js";
import {
  speakers,
  startSound,
  SWITCH_SECONDS,
  takeSpeakers,
} from "./output.js";
import { mixOf, soundsAlike } from "./preview.js";

const PASSAGE_SECONDS = 4;
const OVERLAP_SECONDS = 0.02;
const AHEAD_SECONDS = 1.5;
const POLL_MS = 30;
// Any closer to the end than this, and Play starts from the beginning.
const END_SECONDS = 0.02;

let run = null;
let starting = null;

const state = () => useEditor.getState();

/** What Play covers from `time`: the selected range, the export, or all the rest. */
function boundsAt(time) {
  const { project, range } = state();
  const exported = exportRange(project);
  const within = (start, end) =>
    exported && start >= exported.start && end <= exported.end;
  if (range) return { ...range, finished: within(range.start, range.end) };
  const end = projectEnd(project);
  const inWindow = time >= exported?.start - END_SECONDS && time < exported.end;
  return exported && (inWindow || time >= end || leftOut(project) === 0)
    ? { ...exported, finished: true }
    : { start: Math.min(time, end), end, finished: false };
}

/** `{audio, start, end, gainDb}`: sound that goes on from `time`. */
async function passageAt(project, bounds, time) {
  if (bounds.finished) return mixOf(project);
  const end = Math.min(bounds.end, time + PASSAGE_SECONDS);
  const audio = await callOnProject("render", project, { start: time, end });
  return { audio, start: time, end, gainDb: 0 };
}

const inside = ({ start, end }, time) =>
  time >= start && time < end - END_SECONDS ? time : start;

/** Queues a passage from `from`, and notes where and when the next one is due. */
function queue(current, passage, from, when, fadeIn) {
  const to = Math.min(passage.end, current.bounds.end);
  const goesOn = !current.bounds.finished && to < current.bounds.end;
  const overlap = goesOn ? OVERLAP_SECONDS : 0;
  const fadeOut = to < passage.end ? SWITCH_SECONDS : overlap;
  const offset = Math.max(0, from - passage.start);
  const seconds = Math.max(0, to - from);
  const sound = startSound(passage.audio, {
    when,
    offset,
    seconds,
    fadeIn,
    fadeOut,
  });
  current.queued.push({ sound, passage, from, to, when });
  current.next = { goesOn, from: to - overlap, when: when + seconds - overlap };
}

async function keepPlaying(current) {
  while (run === current) {
    const now = speakers().currentTime;
    const { goesOn, when } = current.next;
    while (current.queued[1]?.when <= now) current.queued.shift();
    if ((goesOn || state().looping) && when < now + AHEAD_SECONDS) {
      const from = goesOn ? current.next.from : current.bounds.start;
      const passage = await passageAt(current.project, current.bounds, from);
      if (run !== current) return;
      const due = Math.max(when, speakers().currentTime);
      queue(current, passage, from, due, goesOn ? OVERLAP_SECONDS : 0);
    } else if (when <= now && !starting) stop();
    else await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

function silence() {
  for (const { sound } of run?.queued ?? []) sound.stop();
  run = null;
}

/** Starts at `time`, or with `seamless` wherever playback has got to by then. */
async function begin(time, anchor, seamless, foretaste) {
  const mine = (starting = {});
  const { project } = state();
  const bounds = boundsAt(anchor);
  if (bounds.end - bounds.start < END_SECONDS) return stop();
  const passage = await (foretaste ||
    passageAt(project, bounds, inside(bounds, time)));
  if (starting !== mine) return;
  starting = null;
  if (!passage) return stop();
  const span = {
    start: Math.max(passage.start, bounds.start),
    end: Math.min(passage.end, bounds.end),
  };
  const from = inside(span, seamless ? (playPosition() ?? time) : time);
  silence();
  const current = (run = { project, bounds, anchor, queued: [] });
  const fadeIn = from > passage.start || !bounds.finished ? SWITCH_SECONDS : 0;
  queue(current, passage, from, speakers().currentTime, fadeIn);
  if (foretaste || !soundsAlike(project, state().project)) refresh();
  await keepPlaying(current);
}

function fail(error) {
  stop();
  showError(error);
}

function refresh() {
  if (!run || starting) return;
  const anchor = run.bounds.finished
    ? exportStart(state().project)
    : run.anchor;
  begin(playPosition(), anchor, true).catch(fail);
}

function heardNow() {
  const now = speakers().currentTime;
  const part = run.queued.findLast(({ when }) => when <= now) ?? run.queued[0];
  const time = Math.min(part.to, part.from + Math.max(0, now - part.when));
  return { passage: part.passage, time };
}

/** Where playback is on the timeline, or null while nothing plays. */
export const playPosition = () => run && heardNow().time;

/** Each channel's peak over the last moment, as mixed: before any levelling. */
export function playLevels(seconds) {
  if (!run) return [0];
  const { passage, time } = heardNow();
  const { sampleRate, channels } = passage.audio;
  const end = Math.round((time - passage.start) * sampleRate);
  const start = Math.max(0, end - Math.round(seconds * sampleRate));
  return channels.map(
    (samples) =>
      samples
        .subarray(start, end)
        .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) /
      10 ** (passage.gainDb / 20),
  );
}

/** Stops, and leaves the playhead where it was before. */
export function stop() {
  starting = null;
  silence();
  useEditor.setState({ playing: false });
}

/** A `foretaste` resolves to a passage that plays until the finished sound takes over. */
export function play(time = state().playhead, foretaste) {
  takeSpeakers(stop);
  speakers();
  silence();
  useEditor.setState({ playing: true });
  begin(time, time, false, foretaste).catch(fail);
}

export function togglePlay() {
  if (!state().playing) return play();
  useEditor.setState({ playhead: playPosition() ?? state().playhead });
  stop();
}

export function seek(time) {
  useEditor.setState({ playhead: Math.max(0, time) });
  if (state().playing) play();
}

useEditor.subscribe((now, before) => {
  // As when another project is opened.
  if (!now.playing && (run || starting)) return stop();
  const changed =
    !soundsAlike(now.project, before.project) ||
    now.range !== before.range ||
    now.looping !== before.looping;
  if (changed) refresh();
});
