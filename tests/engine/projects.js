/**
 * projects.js
 * Projects for tests of the model, and random runs of every edit there is.
 */

import fc from "fast-check";

import * as arrange from "../../website/studio/model/arrange.js";
import { chooseLook, remixing } from "../../website/studio/model/button.js";
import * as clipEffects from "../../website/studio/model/clipEffects.js";
import * as clips from "../../website/studio/model/clips.js";
import { EFFECTS } from "../../website/studio/model/effects.js";
import * as envelope from "../../website/studio/model/envelope.js";
import {
  fadeSound,
  moveWindow,
  pickPart,
  resizeWindow,
} from "../../website/studio/model/exportWindow.js";
import {
  addSource,
  createProject,
} from "../../website/studio/model/project.js";
import { addTake } from "../../website/studio/model/takes.js";
import { wayIn } from "../../website/studio/model/takingIn.js";
import * as tracks from "../../website/studio/model/tracks.js";
import { VOICES } from "../../website/studio/model/voices.js";

export const SEEDED = { seed: 20270106, numRuns: 300 };

const SOURCES = [
  {
    id: "short",
    name: "Short",
    duration: 0.004,
    sampleRate: 8000,
    channelCount: 1,
  },
  {
    id: "voice",
    name: "Voice 🎤",
    duration: 4,
    sampleRate: 44100,
    channelCount: 1,
  },
  {
    id: "song",
    name: "Song",
    duration: 2400,
    sampleRate: 48000,
    channelCount: 2,
  },
];

const TAKE = { ...SOURCES[1], id: "take", name: "Recording", duration: 3 };

/** A project whose clips play the 4 s source unless they say otherwise. */
export function projectWith(...settings) {
  return settings.reduce(
    (project, clip) => clips.addClip(project, { sourceId: "voice", ...clip }),
    SOURCES.reduce(addSource, createProject()),
  );
}

export const entry = (number) => ({
  id: `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`,
  label: `Sound ${number}`,
  emoji: "🔔",
  colour: "#D92B1C",
  audioId: `sound-${number}.mp3`,
  durationMs: 1000,
});

export function deepFreeze(value) {
  if (typeof value !== "object" || Object.isFrozen(value)) return value;
  Object.values(value).forEach(deepFreeze);
  return Object.freeze(value);
}

const nth = (list, n) => list[n % list.length];

// Each takes the project and {id, ids, track, n, x, y}: a clip, a few clips, a
// track, a whole number and two times or amounts, which may be far out of range.
const EDITS = {
  add: (p, { n, x, y }) =>
    clips.addClip(p, { sourceId: nth(SOURCES, n).id, start: x, offset: y }),
  move: (p, { ids, n, x }) => clips.moveClips(p, ids, x, (n % 21) - 10),
  trimStart: (p, { id, x }) => clips.trimClip(p, id, { start: x }),
  trimEnd: (p, { id, x }) => clips.trimClip(p, id, { end: x }),
  trimBoth: (p, { id, x, y }) => clips.trimClip(p, id, { start: x, end: y }),
  loop: (p, { id, n, x }) => clips.loopClip(p, id, n % 3 ? x : null),
  play: (p, { id, n, x, y }) =>
    clips.updateClip(p, id, { speed: x, pitch: y, reverse: n % 2 === 0 }),
  fade: (p, { id, n, x, y }) =>
    clips.updateClip(
      p,
      id,
      nth([{ fadeIn: x }, { fadeOut: y }, { fadeIn: x, fadeOut: y }], n),
    ),
  fadeSound: (p, { x, y }) => fadeSound(p, { fadeIn: x, fadeOut: y }),
  lower: (p, { id, n }) =>
    clips.updateClip(p, id, { lowersOthers: n % 2 === 0 }),
  record: (p, { x }) => addTake(p, TAKE, { start: x }),
  replace: (p, { id, n }) => clips.replaceClipAudio(p, id, nth(SOURCES, n).id),
  remove: (p, { id }) => clips.deleteClips(p, [id]),
  split: (p, { ids, x }) => arrange.splitClips(p, ids, x),
  duplicate: (p, { ids }) => arrange.duplicateClips(p, ids),
  paste: (p, { ids, track, x }) =>
    arrange.pasteClips(p, arrange.copyClips(p, ids), x, track),
  cut: (p, { n, x, y }) => arrange.cutRange(p, x, y, { ripple: n % 2 === 0 }),
  keep: (p, { x, y }) =>
    arrange.keepRange(p, { start: x, end: x + Math.abs(y) }),
  addPoint: (p, { id, x, y }) =>
    envelope.addEnvelopePoint(p, id, { time: x, gain: y }),
  movePoint: (p, { id, n, x, y }) =>
    envelope.moveEnvelopePoint(p, id, n % 3, { time: x, gain: y }),
  removePoint: (p, { id, n }) => envelope.removeEnvelopePoint(p, id, n % 3),
  effect: (p, { id, n, x }) =>
    clipEffects.setEffect(p, id, nth(EFFECTS, n).id, {
      [nth(EFFECTS, n).params[1].id]: x,
    }),
  noEffect: (p, { id, n }) =>
    clipEffects.removeEffect(p, id, nth(EFFECTS, n).id),
  voice: (p, { id, n }) => clipEffects.applyVoice(p, id, nth(VOICES, n).id),
  addTrack: tracks.addTrack,
  removeTrack: (p, { track }) => tracks.removeTrack(p, track),
  track: (p, { track, n, x }) =>
    tracks.updateTrack(p, track, {
      volume: x,
      muted: n % 3 === 0,
      solo: n % 5 === 0,
    }),
  moveWindow: (p, { x }) => moveWindow(p, x),
  resizeWindow: (p, { n, x }) =>
    resizeWindow(p, nth([{ start: x }, { end: x }], n)),
  pick: (p, { x, y }) => pickPart(p, { start: x, end: x + y }),
  takeIn: (p) => wayIn(p)?.project ?? p,
  name: (p, { n }) => chooseLook(p, { label: "x".repeat(n % 30) }),
  remix: (p, { n }) => remixing(p, entry(n).id),
};

const amount = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .noBias(fc.integer({ min: -1000, max: 7000 }))
      .map((ms) => ms / 1000),
  },
  { weight: 1, arbitrary: fc.constantFrom(0, 1e-9, 4, 2400, 1e7, -1e7) },
);

export const edits = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    n: fc.nat(999),
    pick: fc.nat(99),
    x: amount,
    y: amount,
  }),
  { maxLength: 40, size: "max" },
);

/** The starting project, then the project after each of `steps`, all frozen. */
export function runEdits(steps) {
  const states = [deepFreeze(projectWith({}, { start: 1, reverse: true }))];
  for (const { name, pick, ...values } of steps) {
    const project = states.at(-1);
    const ids = [0, 1].map((more) => nth(project.clips, pick + more)?.id);
    const track = nth(project.tracks, pick).id;
    states.push(
      deepFreeze(EDITS[name](project, { id: ids[0], ids, track, ...values })),
    );
  }
  return states;
}
