import assert from "node:assert/strict";
import { test } from "node:test";

import { renderPattern } from "../../website/studio/engine/remix/sequencer.js";
import {
  cutSlice,
  sliceAtOnsets,
  sliceEvenly,
} from "../../website/studio/engine/remix/slices.js";
import { surprise } from "../../website/studio/engine/remix/surprise.js";
import { transform } from "../../website/studio/engine/remix/transform.js";
import {
  createPattern,
  toggleStep,
} from "../../website/studio/model/pattern.js";
import {
  assertBelow,
  assertNear,
  frequency,
  hiss,
  mono,
  part,
  peak,
  plucks,
  RATE,
  secondsOf,
  sharpestBend,
  signal,
  sine,
  sineAt,
} from "./signals.js";

const HITS = [0.2, 0.45, 0.6, 1.1, 1.37];

test("onset slices begin just before each hit, however quiet the take", () => {
  const room = hiss(2, 0.002);
  for (const level of [1, 0.01]) {
    const slices = sliceAtOnsets(
      mono(plucks(HITS, 2).map((x, i) => level * (x + room[i]))),
    );
    assert.equal(slices.length, HITS.length);
    slices.forEach(({ start, end }, index) => {
      assertNear(start, HITS[index] - 0.004, 0.004);
      assert.equal(end, slices[index + 1]?.start ?? 2);
    });
  }
});

test("soft syllables are found, and a held note with vibrato is one slice", () => {
  const buzz = (phase) =>
    [1, 2, 3, 4, 5, 6].reduce(
      (sum, n) => sum + (0.2 / n) * sineAt(n, phase),
      0,
    );
  const syllables = signal(
    2,
    (time) => buzz(140 * time) * Math.max(0, sineAt(2, time)) ** 2,
  );
  assert.deepEqual(
    sliceAtOnsets(mono(syllables)).map(
      ({ start }) => Math.round(start * 10) / 10,
    ),
    [0, 0.5, 1, 1.5],
  );
  const held = signal(2, (time) => buzz(220 * time + sineAt(5, time) / 4));
  assert.equal(sliceAtOnsets(mono(held)).length, 1);
});

test("there is always one slice, and never more than the pads", () => {
  assert.deepEqual(sliceAtOnsets(mono(new Float32Array(441))), [
    { start: 0, end: 0.01 },
  ]);
  const many = plucks(
    Array.from({ length: 30 }, (_, i) => i * 0.15),
    4.5,
  );
  assert.equal(sliceAtOnsets(mono(many)).length, 16);
});

test("even slices cover the sound and do not click", () => {
  const audio = mono(sine(223, 1));
  const slices = sliceEvenly(audio, 8);
  assert.deepEqual(
    [slices.length, slices[3], slices[7].end],
    [8, { start: 0.375, end: 0.5 }, 1],
  );
  for (const slice of slices)
    assertBelow(sharpestBend(cutSlice(audio, slice).channels[0]), 0.005);
});

test("the sequencer plays the right slices at tempo, with swing", () => {
  const audio = mono(plucks([0, 0.1], 0.2));
  const steps = [
    [0, 0],
    [3, 1],
    [8, 1],
    [5, 0],
    [5, 0],
    [12, 9],
  ];
  const pattern = steps.reduce(
    (built, [step, slice]) => toggleStep(built, step, slice),
    createPattern(),
  );
  for (const [swing, third] of [
    [0, 0.375],
    [100, 0.4375],
  ]) {
    const [samples] = renderPattern(audio, sliceEvenly(audio, 2), {
      ...pattern,
      tempo: 120,
      swing,
      bars: 2,
    }).channels;
    assert.equal(samples.length, 4 * RATE);
    for (const bar of [0, 2]) {
      for (const [time, hz] of [
        [0, 400],
        [third, 600],
        [1, 600],
      ]) {
        const hit = part(samples, bar + time, bar + time + 0.1);
        assertBelow(hit.findIndex((x) => Math.abs(x) > 0.1) / RATE, 0.002);
        assertNear(frequency(part(hit, 0.005, 0.05)), hz, 3);
        hit.fill(0);
      }
    }
    assertBelow(peak(samples), 0.001, "what plays between the steps");
  }
});

test("a slice stops when it plays again, and a pattern fits in 10 s", () => {
  const audio = mono(sine(200, 2));
  const pattern = { tempo: 60, swing: 0, bars: 4, steps: Array(16).fill([0]) };
  const result = renderPattern(audio, sliceEvenly(audio, 1), pattern);
  assert.equal(secondsOf(result), 8);
  assertNear(peak(result.channels[0]), 0.5, 0.001);
});

test("stutter repeats the start of the sound and loses none of it", () => {
  const sound = plucks([0.3, 0.6], 1);
  const [samples] = transform(mono(sound), "stutter", {
    position: 0,
    size: 100,
    repeats: 3,
  }).channels;
  assert.equal(samples.length, 1.3 * RATE);
  for (const at of [0.3, 0.4, 0.5, 0.6])
    assert.deepEqual(part(samples, at, at + 0.08), part(sound, 0.3, 0.38));
  assert.deepEqual(part(samples, 0.6, 1.29), part(sound, 0.3, 0.99));
});

test("tape stop slides the pitch down to a silent halt", () => {
  const [samples] = transform(mono(sine(1000, 2)), "tapeStop", {
    time: 1,
  }).channels;
  assert.equal(samples.length, 2.5 * RATE);
  for (const [time, hz] of [
    [1.4, 1000],
    [1.75, 750],
    [2, 500],
    [2.25, 250],
  ]) {
    assertNear(frequency(part(samples, time - 0.02, time + 0.02)), hz, 5);
  }
  assertBelow(peak(samples.subarray(-100)), 0.001);
});

test("surprises follow their seed and differ from each other", () => {
  const audio = mono(plucks(HITS, 2));
  const results = Array.from({ length: 16 }, (_, seed) =>
    surprise(audio, seed),
  );
  assert.deepEqual(surprise(audio, 5), results[5]);
  assert.equal(new Set(results.slice(0, 8).map(({ label }) => label)).size, 8);
  assert.equal(
    new Set(
      results.map((result) =>
        result.audio.channels[0].reduce((sum, x) => sum + x * x),
      ),
    ).size,
    16,
  );
});

test("remixes cope with the shortest, the longest and silence", () => {
  const stereo = { sampleRate: RATE, channels: [hiss(0.5), sine(300, 0.5)] };
  for (const audio of [
    mono(hiss(0.01)),
    mono(sine(300, 10)),
    stereo,
    mono(new Float32Array(RATE)),
  ]) {
    const level = Math.max(...audio.channels.map(peak));
    for (let seed = 0; seed < 8; seed++) {
      const { label, audio: result } = surprise(audio, seed);
      assert.ok(secondsOf(result) > 0 && secondsOf(result) <= 10, label);
      assertNear(Math.max(...result.channels.map(peak)), level, 0.001, label);
    }
    for (const id of ["stutter", "tapeStop"]) {
      assertBelow(
        peak(transform(audio, id, { position: 100 }).channels[0]),
        1,
        id,
      );
    }
  }
});
