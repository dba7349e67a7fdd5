/**
 * projectSchema.js
 * A project as it is stored, with its format's number. Reading checks every
 * value and drops every field that is not named here.
 */

import * as v from "valibot";

import { UserError } from "../../../core/errors.js";
import { isUuid } from "../../../core/identity.js";
import { MAX_STORED_SOUNDS } from "../../../core/limits.js";
import { migrate, versionOf } from "../../../core/migrations.js";
import { CLIP_PARAMS, MAX_CLIPS } from "./clips.js";
import { EFFECTS } from "./effects.js";
import { MAX_ENVELOPE_GAIN } from "./envelope.js";
import { MAX_EXPORT, MIN_WINDOW, SOUND_FADES } from "./exportWindow.js";
import { SEQUENCER_PARAMS, STEPS } from "./pattern.js";
import { MIGRATIONS } from "./projectMigrations.js";
import { INSTANT, MAX_TIME } from "./timing.js";
import { MAX_TRACKS, TRACK_VOLUME } from "./tracks.js";

export const PROJECT_FORMAT = versionOf(MIGRATIONS);

const between = (min, max) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min, max) => v.pipe(between(min, max), v.integer());
const matching = (pattern) => v.pipe(v.string(), v.regex(pattern));
const listOf = (item, min, max) =>
  v.pipe(v.array(item), v.minLength(min), v.maxLength(max));
const fieldsFor = (params) =>
  Object.fromEntries(params.map(({ id, min, max }) => [id, between(min, max)]));

// Slowing a clip from the top speed to the lowest makes it 16 times as long.
const span = between(0, 16 * MAX_TIME);
const extent = v.pipe(span, v.minValue(INSTANT));
// These name entries of a zip, so they hold no slash.
const storedId = matching(/^[\w-][\w.-]{0,99}$/);

const colour = matching(/^#[0-9a-f]{6}$/i);

const source = v.object({
  id: storedId,
  name: v.string(),
  duration: between(INSTANT, MAX_TIME),
  sampleRate: whole(1000, 768000),
  channelCount: whole(1, 32),
});

const track = v.object({
  id: matching(/^t\d+$/),
  name: v.string(),
  ...fieldsFor([TRACK_VOLUME]),
  muted: v.boolean(),
  solo: v.boolean(),
});

const clip = v.object({
  id: matching(/^c\d+$/),
  trackId: v.string(),
  sourceId: v.string(),
  name: v.string(),
  start: between(0, MAX_TIME),
  offset: span,
  length: extent,
  ...fieldsFor(CLIP_PARAMS),
  reverse: v.boolean(),
  fadeIn: span,
  fadeOut: span,
  loop: v.nullable(v.object({ skip: span, duration: extent })),
  envelope: v.pipe(
    v.array(v.object({ time: span, gain: between(0, MAX_ENVELOPE_GAIN) })),
    v.check((points) =>
      points.every(({ time }, i) => !(time < points[i - 1]?.time)),
    ),
  ),
  effects: v.object(
    Object.fromEntries(
      EFFECTS.map(({ id, params }) => [
        id,
        v.optional(v.object(fieldsFor(params))),
      ]),
    ),
  ),
  voice: v.nullable(v.string()),
});

const entry = v.object({
  id: v.pipe(v.string(), v.check(isUuid)),
  label: v.string(),
  emoji: v.string(),
  colour,
  audioId: v.nullable(storedId),
  durationMs: between(0, Number.MAX_SAFE_INTEGER),
});

const listedBoard = v.object({
  // It says that the board was a group's, but not whose.
  fromGroup: v.optional(v.boolean()),
  board: v.object({
    name: v.string(),
    emoji: v.string(),
    entries: v.pipe(
      listOf(entry, 0, MAX_STORED_SOUNDS),
      v.check((all) => new Set(all.map(({ id }) => id)).size === all.length),
    ),
  }),
});

// The label may be half typed: it is checked when the button is made.
const button = v.partial(
  v.object({
    label: v.string(),
    emoji: v.string(),
    colour,
    remixOf: v.string(),
    addedAs: v.string(),
  }),
);

const beat = v.object({
  slicing: v.object({
    mode: v.nullable(v.picklist(["onsets", "even"])),
    sensitivity: between(0, 100),
    count: between(2, STEPS),
  }),
  pattern: v.object({
    ...fieldsFor(SEQUENCER_PARAMS),
    steps: v.nullable(
      listOf(listOf(whole(0, STEPS - 1), 0, STEPS), STEPS, STEPS),
    ),
  }),
});

const firstFormat = v.object({
  name: v.string(),
  nextId: whole(1, 2 ** 48),
  sources: v.record(v.string(), source),
  tracks: listOf(track, 1, MAX_TRACKS),
  clips: listOf(clip, 0, MAX_CLIPS),
  window: v.object({
    start: between(0, MAX_TIME),
    length: between(MIN_WINDOW, MAX_EXPORT),
    spill: v.optional(span),
    fadeIn: v.optional(between(0, MAX_EXPORT)),
    fadeOut: v.optional(between(0, MAX_EXPORT)),
  }),
  beat: v.optional(beat),
  button: v.optional(button),
});

const pickEdge = v.optional(v.pipe(v.number(), v.finite()));
const extended = (base, more) => v.object({ ...base.entries, ...more });

const secondFormat = extended(v.omit(firstFormat, ["window"]), {
  sources: v.record(v.string(), extended(source, { recorded: v.boolean() })),
  clips: listOf(
    extended(clip, {
      picked: v.nullable(v.object({ from: pickEdge, to: pickEdge })),
      // The order in which sounds came in. The pieces of one share it.
      added: whole(0, 2 ** 48),
      lowersOthers: v.boolean(),
    }),
    0,
    MAX_CLIPS,
  ),
  fades: v.object(fieldsFor(SOUND_FADES)),
});

const SCHEMAS = new Map([
  [1, firstFormat],
  [2, secondFormat],
]);

/** What is wrong between the parts of a project, if anything. */
function linkProblem({ nextId, sources, tracks, clips }) {
  const numbered = [...tracks, ...clips].map(({ id }) => id);
  if (
    new Set(numbered).size < numbered.length ||
    numbered.some((id) => Number(id.slice(1)) >= nextId)
  ) {
    return "Two of its parts share an ID.";
  }
  if (Object.entries(sources).some(([key, { id }]) => key !== id)) {
    return "Its list of audio is mixed up.";
  }
  const stray = clips.find(
    ({ trackId, sourceId, offset, length }) =>
      !tracks.some(({ id }) => id === trackId) ||
      !(offset + length <= sources[sourceId]?.duration + INSTANT),
  );
  return (
    stray && `The clip "${stray.name}" lies outside its track or its audio.`
  );
}

export const notAProject = (detail) =>
  new UserError("This file isn't a valid project.", detail);

export function serialiseProject(project) {
  return { format: PROJECT_FORMAT, project };
}

function check(shape, project) {
  const { success, output, issues } = v.safeParse(shape, project, {
    abortEarly: true,
  });
  if (success) return output;
  throw notAProject(
    `Its "${v.getDotPath(issues[0]) ?? "project"}" is missing or out of range.`,
  );
}

/** The `{board, fromGroup}` that a project file holds among the project's fields. */
export const parseListedBoard = (stored) => check(listedBoard, stored.project);

/** The project in what `serialiseProject` gave. Throws a UserError. */
export function parseProject(stored) {
  if (stored?.format > PROJECT_FORMAT) {
    throw new UserError(
      "This project was saved by a newer version of the editor.",
      "Reload the page to update it.",
    );
  }
  const schema = SCHEMAS.get(stored?.format);
  if (!schema) throw notAProject("It has no format number.");
  const output = check(schema, stored.project);
  const problem = linkProblem(output);
  if (problem) throw notAProject(problem);
  return migrate(MIGRATIONS, stored.format, output);
}
