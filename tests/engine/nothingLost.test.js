/**
 * nothingLost.test.js
 * Ways of working that must not lose work, each measured in the exported audio.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { transformClip } from "../../website/studio/engine/remix/transform.js";
import {
  cutRange,
  keepRange,
  splitClips,
} from "../../website/studio/model/arrange.js";
import { applyVoice } from "../../website/studio/model/clipEffects.js";
import {
  addClip,
  deleteClips,
  moveClips,
  replaceClipAudio,
  trimClip,
  updateClip,
} from "../../website/studio/model/clips.js";
import { drawEnvelopePoint } from "../../website/studio/model/envelope.js";
import {
  exportRange,
  fadeSound,
  leftOut,
  pickPart,
} from "../../website/studio/model/exportWindow.js";
import { addSource } from "../../website/studio/model/project.js";
import { parseProject } from "../../website/studio/model/projectSchema.js";
import { addTake, backingFrom } from "../../website/studio/model/takes.js";
import { wayIn } from "../../website/studio/model/takingIn.js";
import { updateTrack } from "../../website/studio/model/tracks.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  frequency,
  levelAt,
  part,
  peak,
  RATE,
  rms,
  signal,
  sine,
  sineAt,
} from "./signals.js";
import { studio } from "./studio.js";

const [MUSIC, VOICE] = [220, 1000];
const SONG = sine(MUSIC, 80, 0.3);
const secondsOf = (samples) => samples.length / RATE;
const toneAt = (samples, hz, time) =>
  levelAt(part(samples, time - 0.05, time + 0.05), hz);
const between =
  (from, to, hz = VOICE) =>
  (time) =>
    time > from && time < to ? 0.3 * sineAt(hz, time) : 0;

function overSong(start = 60, end = 70) {
  const desk = studio([{ sound: SONG }]);
  const record = (project, hz, seconds, at = exportRange(project).start) =>
    addTake(project, desk.sourceOf(sine(hz, seconds, 0.3)), { start: at });
  return { ...desk, record, picked: pickPart(desk.project, { start, end }) };
}

test("a long take, once trimmed and rid of a cough, is exported to its last word", async () => {
  const take = signal(
    14,
    (time) => between(5, 12)(time) + between(12, 12.5, 700)(time),
  );
  const { project, renderer, exported, ids } = studio([{ sound: take }]);
  const trimmed = trimClip(
    project,
    ids[0],
    await renderer.findSound(project, ids[0]),
  );
  const samples = await exported(cutRange(trimmed, 7, 8));
  assertNear(secondsOf(samples), 6.5, 0.15);
  assert.ok(toneAt(samples, 700, 6.3) > 0.05);
});

test("a piece kept from far into a song is exported, and a take goes on it", async () => {
  const { project, exported, record } = overSong();
  const kept = keepRange(project, { start: 60, end: 65 });
  assert.equal(secondsOf(await exported(kept)), 5);
  const samples = await exported(record(kept, VOICE, 2));
  assert.equal(secondsOf(samples), 5);
  assertNear(toneAt(samples, VOICE, 1) / toneAt(samples, MUSIC, 1), 1, 0.01);
});

test("the newest take is heard, and no earlier one, whatever was deleted, muted or soloed", async () => {
  const { picked, exported, record } = overSong();
  const two = record(record(picked, 600, 2), 800, 2);
  const [music, second, third] = picked.tracks.map(({ id }) => id);
  for (const before of [
    deleteClips(two, [two.clips[1].id]),
    updateTrack(two, music, { solo: true }),
    updateTrack(updateTrack(two, music, { solo: true }), third, { solo: true }),
    updateTrack(picked, second, { muted: true, volume: -48 }),
  ]) {
    const samples = await exported(record(before, VOICE, 2));
    const share = (hz) => toneAt(samples, hz, 1) / toneAt(samples, MUSIC, 1);
    assertNear(share(VOICE), 1, 0.01);
    assertBelow(share(600) + share(800), 0.01);
  }
});

test("a take near the window's end is exported whole, and deleting it brings the part back", async () => {
  const { project, picked, exported, record } = overSong();
  for (const [before, at] of [
    [picked, 69.5],
    [project, 9.5],
  ]) {
    const recorded = record(before, VOICE, 3, at);
    const samples = await exported(recorded);
    assert.equal(secondsOf(samples), 10);
    assert.deepEqual(
      [6.9, 7.1, 9.9].map((time) => toneAt(samples, VOICE, time) > 0.05),
      [false, true, true],
    );
    assert.deepEqual(
      exportRange(deleteClips(recorded, [recorded.clips[1].id])),
      exportRange(before),
    );
  }
});

test("a file named Recording is no take: it is heard while recording, and stays", async () => {
  const { project, exported, record } = overSong();
  const named = addSource(project, {
    ...project.sources.s0,
    name: "Recording",
  });
  assert.equal(backingFrom(record(named, VOICE, 1), 0).clips.length, 1);
  assert.ok(toneAt(await exported(record(named, VOICE, 1)), MUSIC, 0.5) > 0.05);
});

test("the whole sound's fade outlives Keep only and a split", async () => {
  const { picked, exported, record, ids } = overSong(60, 65);
  const faded = fadeSound(record(picked, VOICE, 5), { fadeIn: 1, fadeOut: 2 });
  const samples = await exported(faded);
  for (const hz of [MUSIC, VOICE]) {
    const level = (time) => toneAt(samples, hz, time) / toneAt(samples, hz, 2);
    assertNear(level(0.5), 0.5, 0.02);
    assertNear(level(4), 0.5, 0.02);
  }
  for (const edited of [
    keepRange(faded, { start: 60, end: 65 }),
    splitClips(faded, ids, 65),
    splitClips(faded, ids, 64),
  ])
    assertBelow(difference(await exported(edited), samples), 0.001);
});

test("a cut inside a clip's fade or a crossfade leaves the sound as it was", async () => {
  const envelope = [
    { time: 0.3, gain: 1 },
    { time: 3.8, gain: 0.5 },
  ];
  const { project, exported, hear, ids } = studio([
    { sound: sine(MUSIC, 4), fadeIn: 1.5, fadeOut: 2, envelope },
    { sound: sine(VOICE, 4), start: 2.5 },
  ]);
  const crossfaded = moveClips(
    updateClip(project, ids[0], { fadeOut: 0 }),
    [ids[1]],
    0,
    -1,
  );
  for (const whole of [project, crossfaded]) {
    for (const time of [0.7, 1.7, 3.1]) {
      const split = splitClips(whole, ids, time);
      assertBelow(
        difference(await exported(split), await exported(whole)),
        0.002,
        `split at ${time}`,
      );
    }
  }
  const kept = keepRange(project, { start: 1, end: 3 });
  assertBelow(
    difference(await hear(kept, 1.01, 2.99), await hear(project, 1.01, 2.99)),
    0.002,
  );
});

test("one volume point in a part of a song makes a dip there, also in a second part", async () => {
  const { project, exported, ids } = overSong();
  let drawn = project;
  for (const from of [60, 20]) {
    const picked = pickPart(drawn, { start: from, end: from + 5 });
    drawn = drawEnvelopePoint(
      picked,
      ids[0],
      { time: from + 2.5, gain: 0.1 },
      { from, to: from + 5 },
    );
    const samples = await exported(drawn);
    for (const edge of [0.1, 4.9])
      assertBelow(
        toneAt(samples, MUSIC, 2.5) / toneAt(samples, MUSIC, edge),
        0.15,
      );
  }
});

/** The remix as it is previewed, and as it is exported once kept. */
async function remixed(sound, voice, id, values) {
  const { project, renderer, exported, sourceOf, ids } = studio([{ sound }]);
  const voiced = applyVoice(project, ids[0], voice);
  const audio = await transformClip(renderer, voiced, ids[0], id, values);
  const source = sourceOf(audio.channels[0]);
  const samples = await exported(
    replaceClipAudio(addSource(voiced, source), ids[0], source.id),
  );
  assert.equal(samples.length, audio.channels[0].length);
  return samples;
}

test("Tape stop and Stutter on 10 s are exported with the ending that was previewed", async () => {
  const stopped = await remixed(sine(VOICE, 10), null, "tapeStop", { time: 2 });
  assertNear(frequency(part(stopped, 9.45, 9.55)), VOICE / 4, 10);
  assertBelow(peak(part(stopped, 9.99, 10)), 0.002);

  const ending = signal(
    10,
    (time) => between(0, 9.7)(time) + between(9.7, 10, 500)(time),
  );
  for (const position of [0, 50, 100]) {
    const samples = await remixed(ending, null, "stutter", {
      position,
      size: 200,
      repeats: 8,
    });
    assert.equal(secondsOf(samples), 10);
    const last = position < 100 ? 500 : VOICE;
    assertNear(frequency(part(samples, 9.85, 9.95)), last, 5);
  }
});

test("Tape stop after Cave or Ghost stops the voice, and not its echo", async () => {
  const word = signal(3, between(0, 2));
  for (const voice of ["cave", "ghost"]) {
    const samples = await remixed(word, voice, "tapeStop", { time: 0.8 });
    const end = secondsOf(samples);
    const slowing = part(samples, end - 0.45, end - 0.35);
    assertBelow(frequency(slowing), 0.65 * VOICE, voice);
    assert.ok(
      decibels(rms(slowing) / rms(part(samples, 0.5, 1.5))) > -6,
      voice,
    );
  }
});

test("the music dips under a voice, further under a quiet one, and comes back", async () => {
  for (const level of [1, 0.15]) {
    const word = signal(6, (time) => level * between(2, 3)(time));
    const { project, exported, ids } = studio([
      { sound: sine(MUSIC, 6, 0.3) },
      { sound: word },
    ]);
    const music = (samples, time) =>
      decibels(toneAt(samples, MUSIC, time) / toneAt(samples, MUSIC, 1));
    assertNear(music(await exported(project), 2.5), 0, 0.1);
    const samples = await exported(
      updateClip(project, ids[1], { lowersOthers: true }),
    );
    for (const time of [2.06, 2.9])
      assertNear(
        decibels(toneAt(samples, VOICE, time) / toneAt(samples, MUSIC, time)),
        10,
        0.5,
      );
    assertNear(music(samples, 1.7), 0, 0.1);
    assertNear(music(samples, 4), 0, 0.1);
  }
});

test("one press takes in a picked-off end, a far clip, a long speech, or a voice beside a song", async () => {
  const speech = (seconds) =>
    signal(
      seconds,
      (time) =>
        between(0, seconds - 1, 500)(time) +
        between(seconds - 1, seconds)(time),
    );
  const short = studio([{ sound: speech(6) }]);
  const far = studio([
    { sound: sine(500, 2) },
    { sound: speech(3), start: 40 },
  ]);
  const long = studio([{ sound: speech(13) }]);
  const song = studio([{ sound: SONG }, { sound: speech(4), start: 63 }]);
  for (const [desk, project, missing, label, seconds] of [
    [short, pickPart(short.project, { start: 0, end: 2 }), 4, "Take it in", 6],
    [far, far.project, 2, "Close the gaps to fit", 5],
    [long, long.project, 3, "Speed up to fit", 10],
    [
      song,
      pickPart(song.project, { start: 60, end: 65 }),
      75,
      "Take in the short sounds",
      7,
    ],
  ]) {
    assert.equal(leftOut(project), missing);
    assert.equal(wayIn(project).label, label);
    const samples = await desk.exported(wayIn(project).project);
    assertNear(secondsOf(samples), seconds, 0.001);
    assert.ok(toneAt(samples, VOICE, seconds - 0.2) > 0.05, label);
  }
  assert.equal(wayIn(overSong().picked), null);
});

test("a sound dropped on a muted track is heard, and what was muted is not", async () => {
  const { project, exported, sourceOf } = overSong();
  const trackId = project.tracks[0].id;
  const source = sourceOf(sine(VOICE, 1));
  const muted = addSource(
    updateTrack(project, trackId, { muted: true }),
    source,
  );
  const samples = await exported(
    addClip(muted, { sourceId: source.id, trackId }),
  );
  assert.equal(secondsOf(samples), 1);
  assertBelow(toneAt(samples, MUSIC, 0.5), 0.001);
});

test("a project of the first format exports its window, with the fades that were heard", async () => {
  const { project, exported } = studio([{ sound: sine(MUSIC, 8) }]);
  const opened = (window) =>
    exported(parseProject({ format: 1, project: { ...project, window } }));
  const fades = { fadeIn: 1, fadeOut: 1 };
  const middle = await opened({ start: 2, length: 4, ...fades });
  const end = await opened({ start: 5, length: 10, ...fades });
  const level = (samples, time) =>
    toneAt(samples, MUSIC, time) / toneAt(samples, MUSIC, 1.5);
  assert.deepEqual([middle, end].map(secondsOf), [4, 3]);
  assertNear(level(middle, 3.5), 0.5, 0.02);
  assertNear(level(end, 0.5), 0.5, 0.02);
  assertNear(level(end, 2.5), 1, 0.02);
});
