/**
 * clips.js
 * Adding, moving, trimming, looping, setting and deleting clips.
 */

import { clamp } from "../../../core/clamp.js";
import { UserError } from "../../../core/errors.js";
import { dropItems, patchClip } from "./changes.js";
import { clampEffects } from "./effects.js";
import { cropEnvelope } from "./envelope.js";
import { hasPicked, pickAll, remixRange } from "./exportWindow.js";
import { clampParam, clampParams, slider } from "./params.js";
import { reversedPick, WHOLE } from "./pickedPart.js";
import { findClip } from "./project.js";
import { atSpeed, fitFades, partOf } from "./reshape.js";
import { refillClip, retimeClip } from "./retime.js";
import {
  clipDuration,
  INSTANT,
  MAX_TIME,
  MIN_CLIP,
  passDuration,
} from "./timing.js";
import { findRoom, makeHeard, takesNewClips, trackIndex } from "./tracks.js";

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

/** With nothing picked everything is exported, which a new pick must not end. */
const readyForNew = (project) =>
  hasPicked(project) ? project : pickAll(project);

/**
 * Adds clips as the newest sound, and sees that it is heard. One without a
 * track that it can be heard on goes where it covers no other.
 */
export function insertNew(project, clips) {
  if (clips.length === 0) return project;
  const fresh = { picked: WHOLE, added: project.nextId };
  const insert = (before, clip) =>
    makeHeard(insertClips(before, [{ ...clip, ...fresh }]), clip.trackId);
  const placed = ({ trackId }) => takesNewClips(project, trackId);
  return clips
    .filter((clip) => !placed(clip))
    .reduce(
      (before, clip) => {
        const { project: roomy, ...place } = findRoom(before, clip);
        return insert(roomy, { ...clip, ...place });
      },
      clips.filter(placed).reduce(insert, readyForNew(project)),
    );
}

export function addClip(project, { sourceId, ...settings }) {
  const source = project.sources[sourceId];
  if (!source) return project;
  const given = Object.entries(settings).filter(
    ([, value]) => value !== undefined,
  );
  const wanted = {
    start: 0,
    lowersOthers: false,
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
  return insertNew(project, [clip]);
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
  const turned = retimeClip(project, id, (clip) =>
    reverse === !clip.reverse ? { reverse, picked: reversedPick(clip) } : {},
  );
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
    const { name, lowersOthers } = changes;
    return { ...clip, name, lowersOthers, pitch, gain, fadeIn, fadeOut };
  });
}

/** Lets a remix take a clip's place, from where the remixed part began. */
export function replaceClipAudio(project, id, sourceId) {
  const [source, clip] = [project.sources[sourceId], findClip(project, id)];
  if (!source || !clip) return project;
  const { nextId } = project;
  const ready = makeHeard(readyForNew(project), clip.trackId);
  return refillClip({ ...ready, nextId: nextId + 1 }, id, () => ({
    ...untouched(source),
    start: Math.min(MAX_TIME, remixRange(project, clip).start),
    picked: WHOLE,
    added: nextId,
  }));
}

export function deleteClips(project, ids) {
  return dropItems(project, "clips", (clip) => ids.includes(clip.id));
}
