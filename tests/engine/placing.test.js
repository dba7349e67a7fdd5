import assert from "node:assert/strict";
import { test } from "node:test";

import { withoutOffset } from "../../website/studio/engine/dcOffset.js";
import { copyClips, pasteClips } from "../../website/studio/model/arrange.js";
import { chooseLook, soundDigest } from "../../website/studio/model/button.js";
import {
  applyVoice,
  isAdjusted,
  setEffect,
} from "../../website/studio/model/clipEffects.js";
import { addClip } from "../../website/studio/model/clips.js";
import {
  clipsHeard,
  exportRange,
} from "../../website/studio/model/exportWindow.js";
import {
  createPattern,
  toggleStep,
} from "../../website/studio/model/pattern.js";
import {
  parseProject,
  serialiseProject,
} from "../../website/studio/model/projectSchema.js";
import {
  addTake,
  nextTakeName,
  voicesOf,
} from "../../website/studio/model/takes.js";
import { MAX_TRACKS, trackIndex } from "../../website/studio/model/tracks.js";
import { projectWith } from "./projects.js";
import { assertBelow, difference, hiss, RATE, sine } from "./signals.js";

const reopened = (project) =>
  parseProject(JSON.parse(JSON.stringify(serialiseProject(project))));
const placeOfLast = (project) => {
  const { trackId, start } = project.clips.at(-1);
  return [trackIndex(project, trackId), start];
};

test("a new clip never lands on another", () => {
  assert.deepEqual(placeOfLast(projectWith(...Array(9).fill({}))), [8, 0]);
  const full = projectWith(...Array(MAX_TRACKS).fill({}));
  assert.deepEqual(placeOfLast(addClip(full, { sourceId: "voice" })), [
    MAX_TRACKS - 1,
    4,
  ]);
});

test("a paste hides nothing, and may still crossfade", () => {
  const project = projectWith({ start: 1 });
  const copied = copyClips(project, [project.clips[0].id]);
  assert.deepEqual(placeOfLast(pasteClips(project, copied, 1)), [1, 1]);
  assert.deepEqual(placeOfLast(pasteClips(project, copied, 4)), [0, 4]);
});

test("music is lowered under the take, also when the music came last and is selected", () => {
  const files = projectWith({ sourceId: "song" });
  const take = { ...files.sources.voice, id: "take", name: "Take" };
  const mixed = addClip(addTake(projectWith(), take, { start: 0 }), {
    sourceId: "song",
  });
  const under = (project) =>
    voicesOf(project, [project.clips.at(-1).id]).map(({ name }) => name);
  assert.deepEqual([mixed, files].map(under), [["Take"], ["Song"]]);
});

test("only the latest take is exported, with any backing", () => {
  function record(project) {
    const name = nextTakeName(project);
    const source = { ...project.sources.voice, id: name, name };
    return addTake(project, source, { start: 0 });
  }
  const heard = (project) =>
    clipsHeard(project, exportRange(project)).map(({ name }) => name);
  const thrice = record(record(record(projectWith())));
  assert.deepEqual(heard(thrice), ["Recording 3"]);
  assert.deepEqual(
    thrice.clips.map(({ start }) => start),
    [0, 0, 0],
  );
  assert.deepEqual(heard(record(record(projectWith({ sourceId: "song" })))), [
    "Song",
    "Recording 2",
  ]);
});

test("a sound's digest changes with the sound, and not with its name or a reload", () => {
  const project = projectWith({ effects: { eq: {} } });
  const named = chooseLook(project, { label: "Boing" });
  assert.equal(soundDigest(reopened(named)), soundDigest(project));
  assert.notEqual(
    soundDigest(applyVoice(project, project.clips[0].id, "robot")),
    soundDigest(project),
  );
});

test("a stored project keeps the beat being built", () => {
  const beat = {
    slicing: { mode: "even", sensitivity: 50, count: 16 },
    pattern: toggleStep(createPattern(), 3, 15),
  };
  assert.deepEqual(reopened({ ...projectWith({}), beat }).beat, beat);
});

test("a voice can tell settings made by hand from another voice's", () => {
  const plain = projectWith({});
  const { id } = plain.clips[0];
  const cave = applyVoice(plain, id, "cave");
  const all = [
    plain,
    cave,
    reopened(cave),
    setEffect(plain, id, "eq"),
    setEffect(cave, id, "echo", { level: 5 }),
  ];
  assert.deepEqual(
    all.map(({ clips }) => isAdjusted(clips[0])),
    [false, false, false, true, true],
  );
});

test("a DC offset is taken out, and bass and noise are left as they are", async () => {
  async function read(samples) {
    const source = {
      id: "s",
      duration: samples.length / RATE,
      sampleRate: RATE,
    };
    const reader = withoutOffset((_, from, frames) => [
      samples.subarray(from, from + frames),
    ]);
    return (await reader(source, 0, samples.length))[0];
  }
  const tone = sine(440, 2, 0.05);
  assertBelow(
    difference(await read(tone.map((sample) => sample - 0.6)), tone),
    1e-4,
  );
  for (const clean of [
    sine(23, 2, 1),
    sine(41.2, 0.5, 1),
    hiss(2),
    tone.subarray(0, 99),
  ])
    assert.equal(difference(await read(clean), clean), 0);
});
