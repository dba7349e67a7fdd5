/**
 * clips.js
 * Adding, moving, trimming, looping, setting and deleting clips.
 */

import { clamp } from "../../../core/clamp.js";
import { UserError } from "../../../core/errors.js";
import { dropItems, patchClip } from "./changes.js";
import { clampEffects } from "./effects.js";
import { cropEnvelope } from "./envelope.js";
import { MAX_EXPORT, resetWindow } from "./exportWindow.js";
import { clampParam, clampParams, slider } from "./params.js";
import { atSpeed, fitFades, partOf } from "./reshape.js";
import { refillClip, retimeClip } from "./retime.js";
import {
  clipDuration,
  clipEnd,
  INSTANT,
  MAX_TIME,
  MIN_CLIP,
  passDuration,
} from "./timing.js";
import { findRoom, trackIndex } from "./tracks.js";

export const MAX_CLIPS = 1000;

export const CLIP_PARAMS = [
  slider("pitch", "Pitch", [-24, 0, 24], "st", { step: 0.5 }),
  slider("speed", "Speed", [0.25, 1, 4], "×", { step: 0.05, scale: "log" }),
  slider("gain", "Volume", [-48, 0, 24], "dB"),
];

/** The settings of a clip that plays all of `source` as it is. */
function untouched(source) {
  return {
    sourceId: source.id,
    name: source.name,
    offset: 0,
    length: source.duration,
    ...clampParams(CLIP_PARAMS),
    reverse: false,
    fadeIn: 0,
    fadeOut: 0,
    loop: null,
    envelope: [],
    effects: {},
    voice: null,
  };
}

/** Appends whole clips under fresh IDs. */
export function insertClips(project, clips) {
  if (clips.length === 0) return project;
  if (project.clips.length + clips.length > MAX_CLIPS) {
    throw new UserError(`A project holds at most ${MAX_CLIPS} clips.`);
  }
  const added = clips.map((clip, index) => ({
    ...clip,
    id: `c${project.nextId + index}`,
    start: clamp(clip.start, 0, MAX_TIME),
  }));
  return {
    ...project,
    nextId: project.nextId + clips.length,
    clips: [...project.clips, ...added],
  };
}

export function addClip(project, { sourceId, trackId, ...settings }) {
  const source = project.sources[sourceId];
  if (!source) return project;
  const given = Object.entries(settings).filter(
    ([, value]) => value !== undefined,
  );
  const wanted = {
    start: 0,
    ...untouched(source),
    ...Object.fromEntries(given),
  };
  const shortest = Math.min(MIN_CLIP, source.duration);
  const offset = clamp(wanted.offset, 0, source.duration - shortest);
  const clip = fitFades({
    ...wanted,
    start: Math.max(0, wanted.start),
    ...clampParams(CLIP_PARAMS, wanted),
    effects: clampEffects(wanted.effects),
    offset,
    length: clamp(wanted.length, shortest, source.duration - offset),
  });
  return trackIndex(project, trackId) >= 0
    ? insertClips(project, [{ ...clip, trackId }])
    : insertInFreeRoom(project, clip);
}

/** Adds a clip where it covers no other. */
export function insertInFreeRoom(project, clip) {
  const { project: roomy, ...place } = findRoom(project, clip);
  return insertClips(roomy, [{ ...clip, ...place }]);
}

/** Moves clips as one: they all stop when any of them meets an edge. */
export function moveClips(project, ids, seconds, trackSteps = 0) {
  const moving = project.clips.filter((clip) => ids.includes(clip.id));
  const limit = (values, by, last) =>
    clamp(by, -Math.min(...values), last - Math.max(...values));
  const rowOf = (clip) => trackIndex(project, clip.trackId);
  const later = limit(
    moving.map((clip) => clip.start),
    seconds,
    MAX_TIME,
  );
  const lower = limit(moving.map(rowOf), trackSteps, project.tracks.length - 1);
  return moving.reduce(
    (moved, clip) =>
      patchClip(moved, clip.id, () => ({
        start: Math.min(MAX_TIME, clip.start + later),
        trackId: project.tracks[rowOf(clip) + lower].id,
      })),
    project,
  );
}

/** How many seconds the clip could grow before its start and after its end. */
function room(clip, source) {
  if (clip.loop) return [Infinity, Math.max(0, MAX_TIME - clipDuration(clip))];
  const unused = [clip.offset, source.duration - clip.offset - clip.length];
  if (clip.reverse) unused.reverse();
  return unused.map((seconds) => Math.max(0, seconds) / clip.speed);
}

/** Puts one or both edges at new times. The audio stays where it is. */
export function trimClip(project, id, { start, end }) {
  return patchClip(project, id, (clip) => {
    const duration = clipDuration(clip);
    const shortest = Math.min(MIN_CLIP, duration);
    const [before, after] = room(clip, project.sources[clip.sourceId]);
    const latest = end === undefined ? duration : duration + after;
    const from = clamp(
      (start ?? clip.start) - clip.start,
      -Math.min(before, clip.start),
      latest - shortest,
    );
    const to =
      end === undefined
        ? duration
        : clamp(end - clip.start, from + shortest, latest);
    const moved = Math.abs(from) > INSTANT || Math.abs(to - duration) > INSTANT;
    return moved ? partOf(clip, from, to) : clip;
  });
}

/** Repeats the clip until it lasts `duration`. Null makes it play once. */
export function loopClip(project, id, duration) {
  return patchClip(project, id, (clip) => {
    const loop =
      duration === null
        ? null
        : {
            skip: clip.loop?.skip ?? 0,
            duration: clamp(duration, MIN_CLIP, MAX_TIME),
          };
    const lasts = loop ? loop.duration : passDuration(clip);
    return fitFades({
      ...clip,
      loop,
      envelope: cropEnvelope(clip.envelope, 0, lasts),
    });
  });
}

export function updateClip(project, id, { reverse, ...changes }) {
  const turned = retimeClip(project, id, () => ({ reverse }));
  return retimeClip(turned, id, (old) => {
    const { pitch, speed, gain } = clampParams(CLIP_PARAMS, changes, old);
    const clip = atSpeed(old, speed);
    // A fade stops where the other begins.
    const fade = (name, other) =>
      changes[name] === undefined
        ? clip[name]
        : clampParam(
            { min: 0, max: Math.max(0, clipDuration(clip) - other) },
            changes[name],
            clip[name],
          );
    const fadeIn = fade(
      "fadeIn",
      changes.fadeOut === undefined ? clip.fadeOut : 0,
    );
    const fadeOut = fade("fadeOut", fadeIn);
    return { ...clip, name: changes.name, pitch, gain, fadeIn, fadeOut };
  });
}

/**
 * Lets a remix take the place of the clip that it was made from. Of a long
 * clip, that is the part in the export window.
 */
export function replaceClipAudio(project, id, sourceId) {
  const source = project.sources[sourceId];
  if (!source) return project;
  const { start } = project.window;
  return refillClip(project, id, (clip) => {
    const long = clipDuration(clip) > MAX_EXPORT && start < clipEnd(clip);
    return {
      ...untouched(source),
      start: long ? Math.max(start, clip.start) : clip.start,
    };
  });
}

/** Makes room for the next sound. */
export function clearClips(project) {
  return resetWindow(dropItems(project, "clips", () => true));
}

export function deleteClips(project, ids) {
  return dropItems(project, "clips", (clip) => ids.includes(clip.id));
}
