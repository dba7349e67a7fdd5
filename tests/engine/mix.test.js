import assert from "node:assert/strict";
import { test } from "node:test";

import { createRenderer } from "../../website/studio/engine/renderer.js";
import { cutRange, splitClips } from "../../website/studio/model/arrange.js";
import { setEffect } from "../../website/studio/model/clipEffects.js";
import {
  addClip,
  loopClip,
  moveClips,
  trimClip,
  updateClip,
} from "../../website/studio/model/clips.js";
import {
  moveWindow,
  pickPart,
} from "../../website/studio/model/exportWindow.js";
import {
  addSource,
  createProject,
} from "../../website/studio/model/project.js";
import { updateTrack } from "../../website/studio/model/tracks.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  frequency,
  hiss,
  mono,
  part,
  peak,
  RATE,
  rms,
  sharpestBend,
  signal,
  sine,
  sineAt,
} from "./signals.js";
import { heard, studio } from "./studio.js";

// The tone below bends by 0.0005 by itself, and a bare cut of it by up to 0.5.
const CLICK = 0.002;
const tone = (rate = RATE) => mono(sine(220, 2, 0.5, rate), rate);
const steady = (seconds) => signal(seconds, () => 0.5);

test("a mix is the sum of its tracks", async () => {
  const { project, hear } = studio(
    Array.from({ length: 8 }, (_, i) => ({
      sound: hiss(0.5, 0.3, i + 1),
      start: 0.07 * i,
      pitch: i % 3,
      effects: i % 2 ? { reverb: {}, distortion: {} } : {},
    })),
  );
  const sum = new Float32Array(2 * RATE);
  for (const { id } of project.tracks) {
    const alone = await hear(updateTrack(project, id, { solo: true }), 0, 2);
    assert.ok(rms(alone) > 0.01);
    alone.forEach((x, i) => (sum[i] += x));
  }
  const mix = await hear(project, 0, 2);
  assertBelow(difference(mix, sum), 1e-6);
  assert.ok(peak(mix) > 1, "the raw mix shows its clipping");
});

test("track volume, clip volume and mute", async () => {
  const { project, hear } = studio([{ sound: tone(), gain: -2 }]);
  const { id } = project.tracks[0];
  assertNear(
    decibels(peak(await hear(updateTrack(project, id, { volume: -4 }))) / 0.5),
    -6,
    0.01,
  );
  assert.equal(
    peak(await hear(updateTrack(project, id, { muted: true, solo: true }))),
    0,
  );
});

test("cuts do not click", async () => {
  assert.ok(sharpestBend(part(tone().channels[0], 0.3011, 0.9)) > 100 * CLICK);
  for (const rate of [RATE, 48000]) {
    for (const settings of [
      {},
      { reverse: true },
      { pitch: -3 },
      { speed: 1.5 },
      { effects: { eq: { low: 3 } } },
    ]) {
      const { project, hear, renderer, ids } = studio([
        { sound: tone(rate), offset: 0.1011, ...settings },
      ]);
      const trimmed = trimClip(project, ids[0], { start: 0.3011, end: 0.7023 });
      const window = pickPart(project, { start: 0.2011, end: 0.8013 });
      const results = {
        trim: await hear(trimmed),
        cut: await hear(cutRange(project, 0.4011, 0.6034)),
        split: await hear(splitClips(project, ids, 0.5011)),
        loop: await hear(loopClip(trimmed, ids[0], 1.5011)),
        window: (await renderer.renderExport(window)).audio.channels[0],
      };
      for (const [edit, samples] of Object.entries(results)) {
        assertBelow(
          sharpestBend(samples),
          CLICK,
          `${edit} at ${rate} Hz with ${JSON.stringify(settings)}`,
        );
      }
    }
  }
});

test("a split alone changes no sample", async () => {
  for (const rate of [RATE, 48000]) {
    for (const reverse of [false, true]) {
      const { project, hear, ids } = studio([
        { sound: mono(hiss(2), rate), start: 0.005, offset: 0.123, reverse },
      ]);
      assert.equal(
        difference(
          await hear(splitClips(project, ids, 0.777), 0, 2),
          await hear(project, 0, 2),
        ),
        0,
      );
    }
  }
});

test("trimming leaves the remaining audio where it was", async () => {
  for (const reverse of [false, true]) {
    const { project, hear, ids } = studio([
      { sound: hiss(2), start: 1, reverse },
    ]);
    const trimmed = trimClip(project, ids[0], { start: 1.5, end: 2.2 });
    assert.deepEqual(
      await hear(trimmed, 1.51, 2.19),
      await hear(project, 1.51, 2.19),
    );
    assert.equal(
      peak(await hear(trimmed, 0, 1.5)) + peak(await hear(trimmed, 2.2, 3)),
      0,
    );
  }
});

test("a loop repeats, also after a split in the middle of a turn", async () => {
  const sound = hiss(0.4);
  const { project, hear, ids } = studio([{ sound }]);
  const looped = loopClip(project, ids[0], 1.5);
  for (const edited of [
    looped,
    splitClips(looped, ids, 0.1),
    splitClips(looped, ids, 1.3),
  ]) {
    const samples = await hear(edited);
    assert.equal(samples.length, 1.5 * RATE);
    for (const turn of [0, 0.4, 0.8, 1.2]) {
      assert.deepEqual(
        part(samples, turn + 0.01, turn + 0.29),
        part(sound, 0.01, 0.29),
      );
    }
  }
});

test("fades and the envelope shape the volume", async () => {
  const at = (samples, time) => samples[time * RATE] / 0.5;
  const faded = await heard(steady(2), { fadeIn: 1, fadeOut: 0.6 });
  assertNear(at(faded, 0.5), Math.SQRT1_2, 0.001);
  assertNear(at(faded, 1.2), 1, 0.001);
  assertNear(at(faded, 1.8), 0.5, 0.001);
  const shaped = await heard(steady(2), {
    envelope: [
      { time: 0.5, gain: 2 },
      { time: 1.5, gain: 0 },
    ],
  });
  [
    [0.2, 2],
    [1, 1],
    [1.8, 0],
  ].forEach(([time, gain]) => assertNear(at(shaped, time), gain, 0.001));
});

test("an envelope that jumps does not click", async () => {
  const envelope = [
    { time: 0.5011, gain: 1 },
    { time: 0.5011, gain: 0 },
  ];
  assertBelow(sharpestBend(await heard(tone(), { envelope })), 2 * CLICK);
});

test("overlapping clips on one track crossfade at even power", async () => {
  const { project, hear, ids } = studio([
    { sound: hiss(2, 0.5, 1) },
    { sound: hiss(2, 0.5, 99), start: 1 },
  ]);
  const level = async (edited, at) =>
    decibels(rms(await hear(edited, at, at + 0.2)) / rms(hiss(1)));
  assertNear(await level(project, 1.4), 3, 0.3);
  const oneTrack = moveClips(project, [ids[1]], 0, -1);
  for (const at of [0.5, 1, 1.4, 1.8, 2.5])
    assertNear(await level(oneTrack, at), 0, 0.3);
});

function fortyMinutes(settings) {
  const source = {
    id: "long",
    name: "Long",
    duration: 2400,
    sampleRate: 48000,
    channelCount: 1,
  };
  const project = addClip(addSource(createProject(), source), {
    sourceId: "long",
    ...settings,
  });
  const read = { seconds: 0 };
  // Silent for 20 s at each end, and a semitone higher every five minutes.
  const valueAt = (time) =>
    time < 20 || time > 2380
      ? 0
      : 0.5 * sineAt(200 * 2 ** (Math.floor(time / 300) / 12), time);
  const renderer = createRenderer({
    async readSource(_, from, frames) {
      read.seconds += frames / 48000;
      return [
        signal(frames / 48000, (time) => valueAt(from / 48000 + time), 48000),
      ];
    },
  });
  return { project, renderer, read };
}

test("of a 40-minute source, only what the window needs is read", async () => {
  const { project, renderer, read } = fortyMinutes({
    pitch: 12,
    reverse: true,
    effects: { echo: {} },
  });
  const { audio, start, end } = await renderer.renderExport(
    moveWindow(project, 700),
  );
  assert.deepEqual(
    [start, end, audio.channels[0].length],
    [700, 710, 10 * RATE],
  );
  assertNear(frequency(audio.channels[0]), 400 * 2 ** (5 / 12), 1);
  assertBelow(read.seconds, 20);
});

test("a long clip sounds the same whichever range it is heard in", async () => {
  const effects = {
    vibrato: {},
    ringMod: {},
    filter: {},
    compressor: {},
    echo: {},
    reverb: {},
  };
  const { project, renderer } = fortyMinutes({ effects });
  const [wide] = (await renderer.render(project, { start: 100, end: 110 }))
    .channels;
  const [narrow] = (await renderer.render(project, { start: 107, end: 108 }))
    .channels;
  assertBelow(
    decibels(difference(narrow, part(wide, 7, 8)) / peak(narrow)),
    -45,
  );
});

test("trim silence reads only the ends of a long clip", async () => {
  const { project, renderer, read } = fortyMinutes({ start: 5, speed: 2 });
  const { start, end } = await renderer.findSound(project, project.clips[0].id);
  assertNear(start, 15, 0.02);
  assertNear(end, 1195, 0.08);
  assertBelow(read.seconds, 120);
});

test("trim silence sees through room noise, and finds nothing in nothing", async () => {
  const word = signal(3, (time) =>
    time > 1 && time < 1.8 ? 0.3 * sineAt(200, time) : 0,
  );
  const room = hiss(3, 0.006);
  const { project, renderer, ids } = studio([
    { sound: word.map((x, i) => x + room[i]) },
    { sound: new Float32Array(RATE) },
  ]);
  const { start, end } = await renderer.findSound(project, ids[0]);
  assertNear(start, 0.99, 0.01);
  assertNear(end, 1.84, 0.04);
  assert.equal(await renderer.findSound(project, ids[1]), null);
});

test("edits read again only what they change, and match a fresh render", async () => {
  const clips = [{ sound: hiss(1) }, { sound: mono(hiss(1), 48000), pitch: 3 }];
  const { project, hear, reads, ids } = studio(clips);
  await hear();
  reads.length = 0;
  let edited = moveClips(project, [ids[0]], 0.4321, 1);
  edited = updateClip(edited, ids[0], { gain: -3, fadeOut: 0.2 });
  edited = setEffect(setEffect(edited, ids[0], "filter"), ids[0], "echo");
  edited = trimClip(edited, ids[1], { start: 0.1 });
  const cached = await hear(edited);
  assert.deepEqual(reads, []);
  assert.deepEqual(cached, await studio(clips, { cacheBytes: 0 }).hear(edited));
});

test("the cache keeps to its size", async () => {
  const { hear, reads } = studio([{ sound: hiss(1) }, { sound: hiss(1) }], {
    cacheBytes: 6 * RATE,
  });
  await hear();
  await hear();
  assert.equal(reads.length, 4);
});

test("a failed read is reported, and tried again next time", async () => {
  const { project } = studio([{ sound: hiss(1) }]);
  const answers = [() => Promise.reject(new Error("gone")), () => [hiss(1)]];
  const renderer = createRenderer({ readSource: () => answers.shift()() });
  await assert.rejects(renderer.renderExport(project), /gone/);
  assertNear((await renderer.renderExport(project)).loudness, -16, 0.01);
});

test("one damaged sample does not spoil the rest", async () => {
  const sound = sine(220, 1);
  [sound[100], sound[200]] = [NaN, Infinity];
  const samples = await heard(sound, { effects: { filter: {}, reverb: {} } });
  assert.ok(samples.every(Number.isFinite) && rms(samples) > 0.1);
});

test("one clip is rendered alone, and a long one by its part in the window", async () => {
  const { project, renderer, ids } = studio([
    { sound: hiss(30) },
    { sound: tone(), start: 40 },
  ]);
  const muted = updateTrack(
    pickPart(project, { start: 25, end: 35 }),
    project.tracks[1].id,
    {
      muted: true,
      volume: -20,
    },
  );
  const [long] = (await renderer.renderClip(muted, ids[0])).channels;
  assert.deepEqual(part(long, 0.01, 4.99), part(hiss(30), 25.01, 29.99));
  const [short] = (await renderer.renderClip(muted, ids[1])).channels;
  assert.deepEqual([long.length, short.length], [5 * RATE, 2 * RATE]);
  assertNear(peak(short), 0.5, 0.001);
});
