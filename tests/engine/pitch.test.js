import assert from "node:assert/strict";
import { test } from "node:test";

import reverse from "../../website/studio/engine/effects/reverse.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  frequency,
  hiss,
  levelAt,
  mono,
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

test("an octave up doubles the frequency and keeps the length", async () => {
  const samples = await heard(sine(440, 2), { pitch: 12 });
  assert.equal(samples.length, 2 * RATE);
  assertNear(frequency(samples), 880, 1);
});

test("double speed halves the length and keeps the pitch", async () => {
  const samples = await heard(sine(440, 2), { speed: 2 });
  assert.equal(samples.length, RATE);
  assertNear(frequency(samples), 440, 1);
});

test("any pitch at any speed is in tune and steady to its very end", async () => {
  for (const hz of [82, 310, 3100]) {
    for (const [pitch, speed] of [
      [-24, 4],
      [-7, 1],
      [0.5, 1],
      [0, 0.25],
      [5, 0.7],
      [12, 2],
      [24, 1.3],
    ]) {
      const what = `${hz} Hz, ${pitch} st, ${speed}×`;
      const samples = await heard(sine(hz, 2), { pitch, speed });
      const wanted = hz * 2 ** (pitch / 12);
      const seconds = samples.length / RATE;
      assertNear(seconds, 2 / speed, 1e-4, what);
      assertNear(
        frequency(part(samples, 0.01, seconds - 0.01)) / wanted,
        1,
        0.003,
        what,
      );
      for (let at = 0.005; at < seconds - 0.055; at += 0.025) {
        assertNear(
          decibels(peak(part(samples, at, at + 0.05)) / 0.5),
          0,
          0.5,
          `${what} at ${at} s`,
        );
      }
    }
  }
});

test("pitching a voice moves all its harmonics and adds little between", async () => {
  const harmonics = [1, 2, 3, 4, 5, 6];
  const vowel = signal(1, (time) =>
    harmonics.reduce((sum, n) => sum + (0.2 / n) * sineAt(130 * n, time), 0),
  );
  const samples = await heard(vowel, { pitch: 7 });
  const root = 130 * 2 ** (7 / 12);
  for (const n of harmonics) {
    assertNear(
      decibels((levelAt(samples, root * n) * n) / 0.2),
      0,
      1.5,
      `harmonic ${n}`,
    );
    assertBelow(levelAt(samples, root * (n + 0.5)), 0.002);
  }
});

test("every note of a chord stays in tune, at its level and on its side", async () => {
  const sides = [
    [110, 277.2, 659.3],
    [164.8, 415.3, 987.8],
  ];
  const channels = sides.map((notes) =>
    signal(2, (time) =>
      notes.reduce((sum, hz) => sum + 0.1 * sineAt(hz, time), 0),
    ),
  );
  for (const [pitch, speed] of [
    [2, 1],
    [12, 1],
    [-5, 1],
    [0, 0.7],
    [0, 1.5],
    [19, 0.8],
  ]) {
    const { project, renderer, ids } = studio([
      { sound: { sampleRate: RATE, channels }, pitch, speed },
    ]);
    const result = await renderer.renderClip(project, ids[0]);
    const what = `${pitch} st, ${speed}×`;
    result.channels.forEach((samples, side) => {
      const level = (hz) =>
        decibels(levelAt(samples, hz * 2 ** (pitch / 12)) / 0.1);
      for (const hz of sides[side])
        assertNear(level(hz), 0, 0.5, `${hz} Hz at ${what}`);
      for (const hz of sides[1 - side]) assertBelow(level(hz), -50, what);
      for (const end of [
        part(samples, 0, 0.1),
        samples.subarray(-0.1 * RATE),
      ]) {
        assertNear(
          decibels(rms(end) / rms(samples)),
          0,
          3,
          `an end at ${what}`,
        );
      }
    });
  }
});

test("pitch and speed keep each hit on its beat", async () => {
  const times = [0.3, 0.8, 1.3, 1.8];
  for (const settings of [
    { pitch: 7, speed: 1 },
    { pitch: -5, speed: 1 },
    { speed: 0.6 },
    { speed: 1.6 },
  ]) {
    const samples = await heard(plucks(times, 2), settings);
    for (const due of times.map((time) => time / settings.speed)) {
      const at = part(samples, due - 0.1, due + 0.1).findIndex(
        (x) => Math.abs(x) > 0.1,
      );
      assertNear(at / RATE, 0.1, 0.035, JSON.stringify(settings));
    }
  }
});

test("reverse twice is the identity", async () => {
  const sound = hiss(0.5);
  assert.deepEqual(reverse(reverse([sound])), [sound]);
  const once = await heard(sound, { reverse: true });
  const twice = await heard(once, { reverse: true });
  const inside = (samples) => part(samples, 0.005, 0.495);
  assert.deepEqual(inside(once), inside(sound.toReversed()));
  assert.deepEqual(inside(twice), inside(sound));
});

test("every sample rate plays in tune, on time and clean", async () => {
  for (const rate of [8000, 11025, 16000, 22050, 32000, 48000, 96000, 192000]) {
    const samples = await heard(mono(sine(1000, 2.2, 0.5, rate), rate));
    const error = difference(
      part(samples, 0.01, 2.19),
      part(sine(1000, 2.2), 0.01, 2.19),
    );
    assertBelow(decibels(error / 0.5), -60, `error at ${rate} Hz`);
  }
});

test("resampling keeps the treble and does not fold ultrasound down", async () => {
  const level = async (hz, rate, settings) =>
    decibels(
      rms(
        part(
          await heard(mono(sine(hz, 0.5, 0.5, rate), rate), settings),
          0.05,
          0.2,
        ),
      ) / rms(sine(hz, 1)),
    );
  assertNear(await level(15000, 48000), 0, 0.1);
  assertBelow(await level(30000, 96000), -70);
  assertBelow(await level(15000, RATE, { pitch: 12, speed: 2 }), -70);
});

test("mono, stereo and 5.1 mix into the right sides", async () => {
  const audio = (...tones) => ({
    sampleRate: RATE,
    channels: tones.map((hz) => sine(hz, 0.5, 0.1)),
  });
  const { project, renderer } = studio(
    [audio(200), audio(300, 400), audio(500, 600, 700, 60, 800, 900)].map(
      (sound) => ({ sound }),
    ),
  );
  const { channels } = await renderer.render(project, { start: 0, end: 0.5 });
  const tones = [60, 200, 300, 400, 500, 600, 700, 800, 900];
  assert.deepEqual(
    channels.map((side) =>
      tones.map((hz) => Math.round(1000 * levelAt(side, hz))),
    ),
    [
      [0, 100, 100, 0, 100, 0, 71, 71, 0],
      [0, 100, 0, 100, 0, 100, 71, 0, 71],
    ],
  );
});
