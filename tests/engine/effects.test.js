import assert from "node:assert/strict";
import { test } from "node:test";

import { generate } from "../../website/studio/engine/generators/index.js";
import { applyVoice } from "../../website/studio/model/clipEffects.js";
import { EFFECTS } from "../../website/studio/model/effects.js";
import { GENERATORS } from "../../website/studio/model/generators.js";

import { VOICES } from "../../website/studio/model/voices.js";
import {
  assertBelow,
  assertNear,
  decibels,
  frequency,
  hiss,
  levelAt,
  part,
  peak,
  plucks,
  RATE,
  rms,
  signal,
  sine,
  sineAt,
} from "./signals.js";
import { heard, studio } from "./studio.js";

const through = (sound, id, values = {}) =>
  heard(sound, { effects: { [id]: values } });

const response = async (hz, id, values) =>
  decibels(levelAt(await through(sine(hz, 0.5), id, values), hz) / 0.5);

test("each EQ band moves its own range only", async () => {
  const centres = { low: 50, mid: 1000, high: 15000 };
  for (const band of Object.keys(centres)) {
    for (const [other, hz] of Object.entries(centres)) {
      assertNear(
        await response(hz, "eq", { [band]: 12 }),
        band === other ? 12 : 0,
        0.4,
        `${band} at ${hz} Hz`,
      );
    }
  }
});

test("the filter is 3 dB down at its cuts and 24 dB an octave further", async () => {
  for (const [hz, expected] of [
    [100, -24],
    [200, -3],
    [700, 0],
    [2000, -3],
    [4000, -24.8],
  ]) {
    assertNear(
      await response(hz, "filter", { lowCut: 200, highCut: 2000 }),
      expected,
      0.4,
      `${hz} Hz`,
    );
  }
  assertNear(
    await response(2000, "filter", { highCut: 2000, resonance: 100 }),
    15,
    0.4,
  );
});

test("the compressor keeps its ratio, and lets no attack through", async () => {
  const values = { threshold: -30, ratio: 4, makeUp: 0 };
  for (const [input, output] of [
    [-42, -42],
    [-18, -27],
    [-6, -24],
  ]) {
    const burst = signal(1, (time) =>
      time > 0.3 ? 10 ** (input / 20) * sineAt(1000, time) : 0,
    );
    const samples = await through(burst, "compressor", values);
    assertNear(decibels(peak(part(samples, 0.6, 0.9))), output, 0.3);
    assertBelow(decibels(peak(samples)), output + 1.5);
  }
});

test("the gate takes out the hiss and keeps the word whole", async () => {
  const room = hiss(1.5, 0.004);
  const sound = signal(1.5, (time) =>
    time > 0.5 && time < 0.8 ? 0.3 * sineAt(150, time) : 0,
  ).map((x, i) => x + room[i]);
  const samples = await through(sound, "gate");
  assertBelow(peak(part(samples, 0, 0.48)) + peak(part(samples, 1, 1.5)), 1e-5);
  assertNear(
    rms(part(samples, 0.5, 0.51)) / rms(part(sound, 0.5, 0.51)),
    1,
    0.01,
  );
  assertNear(
    rms(part(samples, 0.5, 0.8)) / rms(part(sound, 0.5, 0.8)),
    1,
    0.01,
  );
});

test("echoes come on time, each quieter, and ring past the clip", async () => {
  const samples = await through(plucks([0.01], 0.2), "echo", {
    delay: 300,
    feedback: 50,
    level: 80,
  });
  const levels = [0, 0.3, 0.6, 0.9].map((at) =>
    peak(part(samples, at, at + 0.03)),
  );
  [0.8, 0.4, 0.2].forEach((share, index) =>
    assertNear(levels[index + 1] / levels[0], share, 0.01),
  );
  assertBelow(peak(part(samples, 0.21, 0.305)), 1e-6);
  assertBelow(peak(samples.subarray(-0.3 * RATE)), 0.005);
});

test("reverb dies away in its decay time, differently on each side", async () => {
  for (const decay of [0.6, 3]) {
    const samples = await through(plucks([0, 0.01, 0.02], 0.15), "reverb", {
      decay,
      damping: 0,
      mix: 100,
    });
    const level = (at) =>
      decibels(rms(part(samples, 0.2 + at * decay, 0.2 + (at + 0.15) * decay)));
    assertNear(level(0) - level(0.4), 24, 3.5, `fall with ${decay} s`);
  }
  const sound = { sampleRate: RATE, channels: [hiss(1), hiss(1)] };
  const { project, renderer } = studio([
    { sound, effects: { reverb: { decay: 1.5, damping: 0, mix: 100 } } },
  ]);
  const [left, right] = (await renderer.render(project, { start: 0, end: 1 }))
    .channels;
  assertNear(
    rms(left.map((x, i) => x - right[i])) / rms(left),
    Math.SQRT2,
    0.2,
  );
  assertNear(decibels(rms(left) / rms(hiss(1))), 0, 6);
});

test("distortion adds odd harmonics and hardly any level", async () => {
  const samples = await through(sine(200, 0.5, 0.3), "distortion", {
    drive: 30,
  });
  assertNear(levelAt(samples, 600) / levelAt(samples, 200), 0.3, 0.04);
  assertBelow(levelAt(samples, 400), 0.001);
  assertNear(peak(samples), 0.3, 0.01);
});

test("bit crush leaves few levels, each held, even in a quiet sound", async () => {
  const samples = part(
    await through(sine(100, 0.5, 0.01), "bitCrush", { bits: 3, rate: 4410 }),
    0.1,
    0.4,
  );
  assert.equal(new Set(samples).size, 9);
  assert.ok(samples.every((x, i) => x === samples[i - (i % 10)]));
});

test("ring modulation swaps a tone for its sum and difference", async () => {
  const samples = await through(sine(1000, 0.5), "ringMod", { frequency: 300 });
  [
    [700, 0.25],
    [1000, 0],
    [1300, 0.25],
  ].forEach(([hz, level]) => assertNear(levelAt(samples, hz), level, 0.002));
});

test("wobble swings the pitch by its depth at its rate", async () => {
  const samples = await through(sine(1000, 1.5), "vibrato", {
    rate: 2,
    depth: 1,
  });
  const around = (time) => frequency(part(samples, time - 0.01, time + 0.01));
  [
    [0.5, 1059],
    [0.75, 941],
    [1, 1059],
  ].forEach(([time, hz]) => assertNear(around(time), hz, 2));
});

test("every effect stays finite and bounded at every extreme", async () => {
  for (const { id, params } of EFFECTS) {
    for (let corner = 0; corner < 2 ** params.length; corner++) {
      const values = Object.fromEntries(
        params.map((param, bit) => [
          param.id,
          (corner >> bit) & 1 ? param.max : param.min,
        ]),
      );
      for (const seconds of [0.01, 0.2]) {
        assertBelow(
          peak(await through(hiss(seconds), id, values)),
          30,
          `${id} ${JSON.stringify(values)}`,
        );
      }
    }
  }
});

test("there are ten or more voices, each audible and unlike the others", async () => {
  const speech = signal(
    0.6,
    (time) => 0.1 * (((time * 140) % 1) - 0.5) * (1 + sineAt(4, time)),
  );
  const { project, hear, ids } = studio([{ sound: speech }]);
  assert.ok(VOICES.length >= 10);
  const results = [];
  for (const id of [null, ...VOICES.map((voice) => voice.id)]) {
    const samples = await hear(applyVoice(project, ids[0], id), 0, 1);
    assertNear(
      decibels(rms(part(samples, 0, 0.45)) / rms(speech)),
      0,
      15,
      `level of ${id}`,
    );
    const unit = rms(samples);
    for (const [other, earlier] of results) {
      assert.ok(
        rms(samples.map((x, i) => x / unit - earlier[i])) > 0.3,
        `${id} is like ${other}`,
      );
    }
    results.push([id, samples.map((x) => x / unit)]);
  }
});

test("generated tones have their frequency and length, and do not alias", () => {
  for (const wave of ["sine", "triangle", "square", "saw"]) {
    const [samples] = generate("tone", {
      wave,
      frequency: 1000,
      duration: 0.5,
    }).channels;
    assert.equal(samples.length, 0.5 * RATE);
    assertNear(frequency(part(samples, 0.1, 0.4)), 1000, 0.5, wave);
    // Where the 43rd harmonic would fold back to.
    assertBelow(
      decibels(levelAt(samples, 1100) / levelAt(samples, 1000)),
      -60,
      wave,
    );
  }
  const [slide] = generate("tone", {
    frequency: 400,
    slide: 12,
    duration: 1,
  }).channels;
  assertNear(frequency(part(slide, 0.48, 0.52)), 400 * Math.SQRT2, 2);
});

test("white, pink and brown noise fall by 0, 3 and 6 dB an octave", () => {
  for (const [colour, slope] of [
    ["white", 0],
    ["pink", -3],
    ["brown", -6],
  ]) {
    const [samples] = generate("noise", { colour, duration: 0.5 }).channels;
    const near = (hz) =>
      rms(
        Array.from({ length: 40 }, (_, i) =>
          levelAt(samples, hz * (0.8 + i / 100)),
        ),
      );
    assertNear(decibels(near(4000) / near(250)) / 4, slope, 0.6, colour);
  }
});

test("arcade sounds follow their seed", () => {
  const { options } = GENERATORS.find(({ id }) => id === "arcade").params[0];
  for (const { value: kind } of options) {
    const make = (seed) => generate("arcade", { kind, seed }).channels[0];
    assert.deepEqual(make(3), make(3));
    assert.notEqual(make(3).length, make(4).length);
    assert.ok(rms(make(3)) > 0.05, kind);
  }
});
