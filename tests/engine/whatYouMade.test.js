/**
 * whatYouMade.test.js
 * The one rule, held over random edits: what you made is what you get.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  cutRange,
  keepRange,
  splitClips,
} from "../../website/studio/model/arrange.js";
import { applyVoice } from "../../website/studio/model/clipEffects.js";
import {
  moveClips,
  trimClip,
  updateClip,
} from "../../website/studio/model/clips.js";
import {
  exportRange,
  leftOut,
  pickPart,
} from "../../website/studio/model/exportWindow.js";
import { addedClipIds, findClip } from "../../website/studio/model/project.js";
import {
  parseProject,
  serialiseProject,
} from "../../website/studio/model/projectSchema.js";
import { wayIn } from "../../website/studio/model/takingIn.js";
import { clipEnd, heardRange } from "../../website/studio/model/timing.js";
import { audibleClips } from "../../website/studio/model/tracks.js";
import { VOICES } from "../../website/studio/model/voices.js";
import { edits, projectWith, runEdits, SEEDED } from "./projects.js";
import { assertNear } from "./signals.js";

const PICKING = ["moveWindow", "resizeWindow", "pick"];
const ADDING = ["add", "record", "paste", "duplicate", "replace"];
const NEAR = 0.002;

const holds = (property, numRuns = 500) =>
  fc.assert(property, { ...SEEDED, numRuns });
const inside = (time, { start, end }) =>
  time > start - NEAR && time < end + NEAR;

function audibleWork(project) {
  const heard = audibleClips(project).map(heardRange);
  const start = Math.min(...heard.map((range) => range.start));
  const end = Math.max(...heard.map((range) => range.end));
  return { heard, start, end, fits: heard.length > 0 && end - start <= 10 };
}

test("audible work that fits in 10 s is exported whole, unless a part was picked", () => {
  holds(
    fc.property(edits, (steps) => {
      const unpicked = steps.filter(({ name }) => !PICKING.includes(name));
      for (const project of runEdits(unpicked)) {
        const { start, end, fits } = audibleWork(project);
        if (fits) assert.deepEqual(exportRange(project), { start, end });
      }
    }),
  );
});

test("something is exported whenever something is audible, and the same after a reload", () => {
  holds(
    fc.property(edits, (steps) => {
      const states = runEdits(steps);
      for (const project of states)
        assert.equal(!exportRange(project), audibleClips(project).length === 0);
      const stored = JSON.stringify(serialiseProject(states.at(-1)));
      assert.deepEqual(
        exportRange(parseProject(JSON.parse(stored))),
        exportRange(states.at(-1)),
      );
    }),
  );
});

test("new material is always heard, as far as 10 s hold it", () => {
  holds(
    fc.property(edits, (steps) => {
      const states = runEdits(steps);
      steps.forEach(({ name }, at) => {
        if (!ADDING.includes(name)) return;
        const [before, after] = states.slice(at);
        const added = addedClipIds(before, after).map((id) =>
          findClip(after, id),
        );
        const remixed = after.clips.filter(
          ({ id, sourceId }) =>
            sourceId !== (findClip(before, id)?.sourceId ?? sourceId),
        );
        const fresh = [...added, ...remixed];
        if (fresh.length === 0) return;
        assert.ok(fresh.every((clip) => audibleClips(after).includes(clip)));
        const start = Math.min(...fresh.map((clip) => clip.start));
        const end = Math.max(...fresh.map(clipEnd));
        const range = exportRange(after);
        if (end - start <= 10)
          assert.ok(inside(start, range) && inside(end, range));
        else
          assert.ok(
            fresh.some(
              (clip) => clip.start < range.end && clipEnd(clip) > range.start,
            ),
          );
      });
    }),
  );
});

test("what is left out is counted, and one press takes in all that can fit", () => {
  holds(
    fc.property(edits, (steps) => {
      const project = runEdits(steps).at(-1);
      const { heard, fits } = audibleWork(project);
      const range = exportRange(project);
      fc.pre(range !== null);
      const edges = [...heard, range]
        .flatMap(Object.values)
        .sort((a, b) => a - b);
      const holding = (time) => (one) => one.start < time && time < one.end;
      let [audible, missing] = [0, 0];
      edges.slice(1).forEach((end, at) => {
        const holdsIt = holding((edges[at] + end) / 2);
        if (!heard.some(holdsIt)) return;
        audible += end - edges[at];
        if (!holdsIt(range)) missing += end - edges[at];
      });
      assertNear(leftOut(project), missing, 0.006);

      const way = wayIn(project);
      if (audible <= 10) assert.equal(leftOut(way?.project ?? project), 0);
      if (!way) return;
      assert.ok(leftOut(way.project) < leftOut(project));
      if (fits) assert.deepEqual(audibleWork(way.project).heard, heard);
    }),
  );
});

// Each takes the project, a piece of the song, and two times near the export.
const REARRANGING = [
  (p, { id }, x, y) => moveClips(p, [id], y - x),
  (p, _, x, y) =>
    moveClips(
      p,
      p.clips.map(({ id }) => id),
      5 * (y - x),
    ),
  (p, _, x) =>
    splitClips(
      p,
      p.clips.map(({ id }) => id),
      x,
    ),
  (p, _, x, y) => cutRange(p, x, x + Math.abs(y - x) / 4),
  (p, _, x) => cutRange(p, x / 4, x / 2),
  (p, _, x, y) => cutRange(p, x, y, { ripple: false }),
  (p, _, x, y) => keepRange(p, { start: Math.min(x, y), end: Math.max(x, y) }),
  (p, { id, start }, x) => trimClip(p, id, { start: Math.max(start, x) }),
  (p, { id, reverse }) => updateClip(p, id, { reverse: !reverse }),
  (p, { id }, x, y) => updateClip(p, id, { speed: 2 ** ((y - x) / 8) }),
  (p, { id }, x) =>
    applyVoice(p, id, VOICES.at(Math.round(x * 99) % VOICES.length).id),
];

/** The times at which each piece begins and ends playing seconds `from` to `to` of the song. */
const timesOf = (project, from, to) =>
  project.clips.flatMap(({ start, offset, length, speed, reverse }) => {
    const edges = [Math.max(0, from - offset), Math.min(length, to - offset)];
    if (edges[1] - edges[0] < NEAR) return [];
    return edges.map(
      (into) => start + (reverse ? length - into : into) / speed,
    );
  });

test("a picked part stays on its material through every edit", () => {
  const share = fc
    .noBias(fc.integer({ min: -50, max: 150 }))
    .map((n) => n / 100);
  const step = fc.tuple(
    fc.constantFrom(...REARRANGING),
    fc.nat(9),
    share,
    share,
  );
  const picks = [
    fc.integer({ min: 0, max: 110 }),
    fc.integer({ min: 1, max: 10 }),
  ];
  holds(
    fc.property(...picks, fc.array(step), (start, length, steps) => {
      const song = projectWith({ sourceId: "song", length: 120 });
      let project = pickPart(song, { start, end: start + length });
      for (const [change, nth, ...shares] of steps) {
        const range = exportRange(project);
        const piece = project.clips[nth % project.clips.length];
        const times = shares.map(
          (along) => range.start + along * (range.end - range.start),
        );
        project = change(project, piece, ...times);
        const left = timesOf(project, start, start + length);
        if (left.length === 0) return;
        const exported = left.filter((time) =>
          inside(time, exportRange(project)),
        );
        const [first, last] = [Math.min(...left), Math.max(...left)];
        if (last - first < 9.99) assert.equal(exported.length, left.length);
        else assert.ok(leftOut(project) > 0 || exported.length === left.length);
        // Left in one piece, nothing before it is exported.
        if (project.clips.length === 1)
          assertNear(exportRange(project).start, first, NEAR);
      }
    }),
    1500,
  );
});

test("a project of the first format exports what its stored window held", () => {
  const seconds = (min, max) =>
    fc.noBias(fc.integer({ min, max })).map((n) => n / 10 + 0.0137);
  const windows = fc.record({ start: seconds(0, 80), length: seconds(1, 99) });
  holds(
    fc.property(edits, windows, (steps, window) => {
      const project = runEdits(steps).at(-1);
      const [from, to] = [window.start, window.start + window.length];
      const heard = audibleWork(project).heard.filter(
        ({ start, end }) => start < to - 0.001 && end > from + 0.001,
      );
      fc.pre(heard.length > 0);
      const { start, end } = exportRange(
        parseProject({ format: 1, project: { ...project, window } }),
      );
      assertNear(
        start,
        Math.max(from, Math.min(...heard.map((one) => one.start))),
        1e-6,
      );
      assertNear(
        end,
        Math.min(to, Math.max(...heard.map((one) => one.end))),
        1e-6,
      );
    }),
  );
});
