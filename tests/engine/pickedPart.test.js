import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { splitClips } from "../../website/studio/model/arrange.js";
import { applyVoice } from "../../website/studio/model/clipEffects.js";
import {
  replaceClipAudio,
  updateClip,
} from "../../website/studio/model/clips.js";
import {
  exportRange,
  pickPart,
} from "../../website/studio/model/exportWindow.js";
import { clipEnd, sourceTimeAt } from "../../website/studio/model/timing.js";
import { projectWith, SEEDED } from "./projects.js";
import { assertNear } from "./signals.js";

const SONG = { sourceId: "song", length: 120 };
const pick = (project, start, end) => pickPart(project, { start, end });
const rounded = (times) => times.map((time) => Number(time.toFixed(4)));
const exported = (project) => rounded(Object.values(exportRange(project)));
const spans = ({ clips }) =>
  clips.map((clip) => rounded([clip.start, clipEnd(clip)]));
const firstId = ({ clips }) => clips[0].id;

/** The seconds of its source that a clip has at the export's two ends. */
function material(project, index = 0) {
  const clip = project.clips[index];
  return Object.values(exportRange(project)).map((time) =>
    sourceTimeAt(clip, time - clip.start),
  );
}

test("the end of a song stays picked through voices and reverse", () => {
  const project = pick(projectWith(SONG), 110, 120);
  const id = firstId(project);
  assert.deepEqual(exported(applyVoice(project, id, "chipmunk")), [88, 96]);
  const slow = applyVoice(project, id, "slowMotion");
  assert.deepEqual(rounded(material(slow)), [110, 115]);
  assert.deepEqual(exported(applyVoice(slow, id, null)), [110, 120]);
  assert.deepEqual(
    rounded(material(updateClip(project, id, { reverse: true }))),
    [120, 110],
  );
});

test("no run of speeds and reversals loses the picked material", () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((n) => n / 10);
  const change = fc.record({ speed: tenths(3, 40), reverse: fc.boolean() });
  const property = fc.property(
    tenths(0, 1100),
    tenths(5, 100),
    fc.array(change),
    (start, length, changes) => {
      let project = pick(projectWith(SONG), start, start + length);
      for (const settings of [...changes, { speed: 1, reverse: false }]) {
        project = updateClip(project, firstId(project), settings);
        const [from, to] = material(project);
        assertNear(from, settings.reverse ? start + length : start, 1e-6);
        assertNear(
          Math.abs(to - from),
          Math.min(length, 10 * settings.speed),
          1e-6,
        );
      }
    },
  );
  fc.assert(property, SEEDED);
});

test("what is mixed with the picked part goes with it", () => {
  const over = pick(projectWith(SONG, { start: 61 }), 60, 70);
  const faster = applyVoice(over, firstId(over), "chipmunk");
  assert.deepEqual(exported(faster), [48, 56]);
  assert.deepEqual(spans(faster)[1], [49, 53]);

  const both = pick(projectWith(SONG, SONG), 60, 70);
  const voiced = both.clips.reduce(
    (next, { id }) => applyVoice(next, id, "chipmunk"),
    both,
  );
  assert.deepEqual(
    rounded([0, 1].map((index) => material(voiced, index)[0])),
    [60, 60],
  );
});

test("a whole recording is whole again after a slow voice", () => {
  const project = projectWith({ ...SONG, length: 9 });
  const id = firstId(project);
  assert.deepEqual(
    applyVoice(applyVoice(project, id, "slowMotion"), id, null),
    project,
  );
});

test("touching clips move along with a voice or a kept remix", () => {
  const whole = projectWith({ length: 3 });
  const project = [1, 2].reduce(
    (next, time) => splitClips(next, [next.clips.at(-1).id], time),
    whole,
  );
  const { id } = project.clips[1];
  assert.deepEqual(spans(applyVoice(project, id, "chipmunk")), [
    [0, 1],
    [1, 1.8],
    [1.8, 2.8],
  ]);
  assert.deepEqual(spans(applyVoice(project, id, "slowMotion"))[2], [3, 4]);
  const kept = replaceClipAudio(project, id, "voice");
  assert.deepEqual(spans(kept)[2], [5, 6]);
  assert.deepEqual(exported(kept), [0, 6]);
  assert.deepEqual(
    exported(applyVoice(pick(project, 2.2, 2.7), id, "slowMotion")),
    [3.2, 3.7],
  );
});

test("a kept remix is exported whole, wherever the window was", () => {
  for (const [clips, start, end, expected] of [
    [[{ length: 3 }], 1.19, 2, [1.19, 5.19]],
    [[{ length: 3 }, SONG], 1.19, 2, [1.19, 5.19]],
    [[SONG], 60, 61, [60, 64]],
    [[{ start: 20, length: 3 }, {}], 0, 10, [20, 24]],
  ]) {
    const project = pick(projectWith(...clips), start, end);
    assert.deepEqual(
      exported(replaceClipAudio(project, firstId(project), "voice")),
      expected,
    );
  }
});
