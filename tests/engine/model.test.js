import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { UserError } from "../../core/errors.js";
import { createRenderer } from "../../website/studio/engine/renderer.js";
import {
  copyClips,
  cutRange,
  duplicateClips,
  pasteClips,
  splitClips,
} from "../../website/studio/model/arrange.js";
import {
  applyVoice,
  removeEffect,
  setEffect,
} from "../../website/studio/model/clipEffects.js";
import {
  addClip,
  deleteClips,
  MAX_CLIPS,
  moveClips,
  trimClip,
  updateClip,
} from "../../website/studio/model/clips.js";
import { envelopeGainAt } from "../../website/studio/model/envelope.js";
import {
  exportRange,
  pickPart,
  resizeWindow,
} from "../../website/studio/model/exportWindow.js";
import { rampGain } from "../../website/studio/model/fades.js";
import {
  addedClipIds,
  createProject,
  findClip,
} from "../../website/studio/model/project.js";
import { snapMove, snapTargets } from "../../website/studio/model/snapping.js";
import {
  clipDuration,
  clipEnd,
  passDuration,
  sourceTimeAt,
} from "../../website/studio/model/timing.js";
import { trackIndex, updateTrack } from "../../website/studio/model/tracks.js";
import { edits, projectWith, runEdits, SEEDED } from "./projects.js";
import { assertNear } from "./signals.js";

const idsOf = (project) => project.clips.map(({ id }) => id);
/** Each clip as [row, start, end]. */
const layout = (project) =>
  project.clips.map((clip) => [
    trackIndex(project, clip.trackId),
    clip.start,
    clipEnd(clip),
  ]);

test("no run of edits breaks a clip or the window, or changes its input", () => {
  fc.assert(
    fc.property(edits, (steps) => {
      for (const project of runEdits(steps)) {
        for (const clip of project.clips) {
          const duration = clipDuration(clip);
          assert.ok(clip.start >= 0 && duration > 0);
          assert.ok(clip.fadeIn + clip.fadeOut <= duration + 1e-6);
          assert.ok(
            clip.envelope.every(
              ({ time }) => time >= 0 && time <= duration + 1e-6,
            ),
          );
        }
        const range = exportRange(project);
        assert.ok(
          !range ||
            (range.start < range.end && range.end - range.start <= 10 + 1e-9),
        );
      }
    }),
    SEEDED,
  );
});

test("whatever edits make can be exported", async () => {
  const renderer = createRenderer({
    readSource({ duration, sampleRate, channelCount }, from, frames) {
      assert.ok(
        from >= 0 && frames > 0 && from + frames <= duration * sampleRate,
      );
      return Array(channelCount).fill(
        new Float32Array(frames).map((_, i) => ((from + i) % 100) / 100 - 0.5),
      );
    },
  });
  await fc.assert(
    fc.asyncProperty(edits, async (steps) => {
      const result = await renderer.renderExport(runEdits(steps).at(-1));
      for (const samples of result?.audio.channels ?? []) {
        assert.ok(samples.length > 0 && samples.length <= 441000);
        assert.ok(samples.every((x) => Math.abs(x) < 0.9));
      }
    }),
    { ...SEEDED, numRuns: 25 },
  );
});

const volumeAt = (clip, time) =>
  envelopeGainAt(clip.envelope, time) *
  rampGain(time, clip.fadeIn) *
  rampGain(clipDuration(clip) - time, clip.fadeOut);

test("splitting or trimming any clip keeps its audio and volume in place", () => {
  const share = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(edits, share, share, (steps, cutAt, lookAt) => {
      const project = runEdits(steps).at(-1);
      const clip = project.clips.at(-1);
      fc.pre(clip !== undefined && clipEnd(clip) < 20000);
      const time = clip.start + cutAt * clipDuration(clip);
      const split = splitClips(project, [clip.id], time);
      const halves = [clip.id, ...addedClipIds(project, split)].map((id) =>
        findClip(split, id),
      );
      assertNear(
        halves.reduce((sum, half) => sum + clipDuration(half), 0),
        clipDuration(clip),
        1e-6,
      );
      for (const piece of [
        ...halves,
        findClip(trimClip(project, clip.id, { start: time }), clip.id),
      ]) {
        const inPiece = (lookAt + 0.001) * clipDuration(piece);
        const inClip = piece.start + inPiece - clip.start;
        const apart = Math.abs(
          sourceTimeAt(piece, inPiece) - sourceTimeAt(clip, inClip),
        );
        // The end of one turn of a loop is the start of the next.
        assertNear(
          clip.loop
            ? Math.min(apart, passDuration(clip) * clip.speed - apart)
            : apart,
          0,
          1e-6,
        );
        // A fade goes along with a trimmed edge. One that is cut becomes straight lines.
        const faded = clip.fadeIn + clip.fadeOut > 0;
        if (faded && halves.includes(piece))
          assertNear(volumeAt(piece, inPiece), volumeAt(clip, inClip), 0.01);
        else
          assertNear(
            envelopeGainAt(piece.envelope, inPiece),
            envelopeGainAt(clip.envelope, inClip),
            1e-5,
          );
      }
    }),
    SEEDED,
  );
});

test("an edit that changes nothing gives back the same project", () => {
  const project = projectWith({ start: 1, effects: { reverb: {}, eq: {} } });
  const [id] = idsOf(project);
  for (const result of [
    moveClips(project, [id], 0, -3),
    moveClips(project, ["gone"], 2, 1),
    trimClip(project, id, { start: 0, end: 99 }),
    updateClip(project, id, { pitch: 0, speed: NaN }),
    splitClips(project, [id], 9),
    cutRange(project, 6, 8),
    duplicateClips(project, []),
    deleteClips(project, []),
    setEffect(project, id, "eq"),
    removeEffect(project, id, "echo"),
    resizeWindow(project, { end: 50 }),
  ]) {
    assert.equal(result, project);
  }
});

test("new clips fill eight tracks, and move as one up to the edges", () => {
  assert.deepEqual(
    layout(projectWith(...Array(8).fill({}))).map(([row]) => row),
    [0, 1, 2, 3, 4, 5, 6, 7],
  );
  const project = projectWith({ start: 1 }, { start: 3 });
  assert.deepEqual(layout(moveClips(project, idsOf(project), -5, 20)), [
    [6, 0, 4],
    [7, 2, 6],
  ]);
});

test("a trimmed clip can be drawn out again, as far as its source goes", () => {
  const project = projectWith({
    start: 5,
    offset: 1,
    length: 1,
    speed: 2,
    reverse: true,
  });
  const [id] = idsOf(project);
  assert.deepEqual(layout(trimClip(project, id, { start: 0, end: 99 })), [
    [0, 4, 6],
  ]);
  assert.deepEqual(layout(trimClip(project, id, { end: 0 })), [[0, 5, 5.01]]);
});

test("cutting a range closes the gap on the chosen tracks", () => {
  const project = projectWith({}, { start: 1.25, length: 0.5 }, { start: 6 });
  assert.deepEqual(layout(cutRange(project, 2, 1)), [
    [0, 0, 1],
    [2, 5, 9],
    [0, 1, 3],
  ]);
  assert.equal(cutRange(project, 1, 2).clips.at(-1).offset, 2);
  const options = { trackIds: [project.tracks[0].id], ripple: false };
  assert.deepEqual(layout(cutRange(project, 1, 2, options)), [
    [0, 0, 1],
    [1, 1.25, 1.75],
    [2, 6, 10],
    [0, 2, 4],
  ]);
});

test("copies keep their spacing, also in a project that lacks their source", () => {
  const project = projectWith({ start: 1 }, { start: 2, length: 1 });
  assert.deepEqual(layout(duplicateClips(project, idsOf(project))).slice(2), [
    [0, 5, 9],
    [1, 6, 7],
  ]);
  const empty = createProject();
  const pasted = pasteClips(
    empty,
    copyClips(project, idsOf(project)),
    10,
    empty.tracks[7].id,
  );
  assert.deepEqual(layout(pasted), [
    [6, 10, 14],
    [7, 11, 12],
  ]);
  assert.deepEqual(Object.keys(pasted.sources), ["voice"]);
});

test("a voice can be adjusted and taken off, and fades follow its speed", () => {
  const project = projectWith({ fadeIn: 1, envelope: [{ time: 3, gain: 0 }] });
  const [id] = idsOf(project);
  const [slow] = applyVoice(project, id, "slowMotion").clips;
  assert.deepEqual(
    [clipDuration(slow), slow.fadeIn, slow.envelope[0].time],
    [8, 2, 6],
  );
  const adjusted = setEffect(applyVoice(project, id, "cave"), id, "reverb", {
    mix: 500,
  });
  assert.deepEqual(adjusted.clips[0].effects.reverb, {
    decay: 3,
    damping: 55,
    mix: 100,
  });
  assert.deepEqual(applyVoice(adjusted, id, null), project);
});

test("the export fits what is heard, tail included", () => {
  const project = projectWith(
    { start: 1 },
    { start: 2, effects: { echo: { delay: 500, feedback: 0 } } },
  );
  assert.deepEqual(exportRange(project), { start: 1, end: 6.5 });
  assert.deepEqual(
    exportRange(updateTrack(project, project.tracks[1].id, { muted: true })),
    { start: 1, end: 5 },
  );
});

test("a window's edge stops at 10 s and at the other edge", () => {
  const project = pickPart(projectWith({ sourceId: "song" }), {
    start: 20,
    end: 24,
  });
  const edges = (edge) => {
    return Object.values(exportRange(resizeWindow(project, edge)));
  };
  assert.deepEqual(
    [{ end: 999 }, { end: 0 }, { start: 0 }, { start: 999 }].map(edges),
    [
      [20, 30],
      [20, 20.05],
      [14, 24],
      [23.95, 24],
    ],
  );
});

test("edges snap to the nearest target, then to the grid", () => {
  const project = projectWith({ start: 1 }, { start: 7, length: 1 });
  const targets = snapTargets(project, {
    exceptClipIds: [idsOf(project)[1]],
    playhead: 2.6,
  });
  const snapped = (time, grid) =>
    snapMove([time], 0, targets, 0.1, grid).target ?? time;
  assert.deepEqual(
    [4.95, 2.51, 3.45, 3.3, 7.02].map((time) => snapped(time)),
    [5, 2.6, 3.45, 3.3, 7.02],
  );
  assert.deepEqual(
    [2.51, 3.45].map((time) => snapped(time, 0.5)),
    [2.6, 3.5],
  );
  assert.deepEqual(snapMove([7, 9], -3.95, targets, 0.1), {
    seconds: -4,
    target: 5,
  });
});

test("too many clips are refused", () => {
  let project = projectWith({ length: 0.1 });
  while (project.clips.length < MAX_CLIPS) {
    project = duplicateClips(
      project,
      idsOf(project).slice(0, MAX_CLIPS - project.clips.length),
    );
  }
  assert.throws(() => addClip(project, { sourceId: "voice" }), UserError);
});
