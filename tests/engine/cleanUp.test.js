/**
 * cleanUp.test.js
 * Takes as people record them: quiet, noisy, with pauses and a knock on the phone.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { levelling } from "../../core/audio/loudness.js";
import { describeAudio } from "../../website/studio/engine/audio.js";
import { blockLevels } from "../../website/studio/engine/effects/trimSilence.js";
import { foretaste } from "../../website/studio/engine/foretaste.js";
import { cleanUp } from "../../website/studio/engine/voice/cleanUp.js";
import { takeThreshold } from "../../website/studio/engine/voice/takeLevels.js";
import {
  cleanUpRange,
  keepCleanedUp,
  withPlainClip,
} from "../../website/studio/model/cleanUp.js";
import { applyVoice } from "../../website/studio/model/clipEffects.js";
import {
  exportRange,
  pickPart,
} from "../../website/studio/model/exportWindow.js";
import { addSource } from "../../website/studio/model/project.js";
import { VOICES } from "../../website/studio/model/voices.js";
import { decode, ffmpeg } from "../support/ffmpeg.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  hiss,
  mono,
  part,
  peak,
  RATE,
  rms,
  secondsOf,
  signal,
  sine,
} from "./signals.js";
import { heard, studio } from "./studio.js";

/** One spoken sentence that peaks at 1, with no silence round it. */
const SPEECH = (() => {
  const wav = ffmpeg("-f lavfi -i flite=textfile=in.txt:voice=slt out.wav", {
    "in.txt": "Dinner is ready and the dog is very hungry",
  });
  const [all] = decode(wav, RATE).channels;
  const top = peak(all);
  const loud = (value) => Math.abs(value) > 0.03 * top;
  return all
    .subarray(all.findIndex(loud), all.findLastIndex(loud))
    .map((value) => value / top);
})();
const SAID = SPEECH.length / RATE;
const CLICK = signal(
  0.01,
  (time) => Math.exp(-500 * time) * Math.cos(9000 * time),
);

/** Each part is `[samples, seconds, level]`. */
function take(seconds, noise, ...parts) {
  const samples = hiss(seconds, noise);
  for (const [sound, time, level] of parts) {
    const at = Math.round(time * RATE);
    sound.forEach((value, i) => (samples[at + i] += value * level));
  }
  return samples;
}

for (const level of [1, 0.02]) {
  test(`one press leaves less noise, no long pause and an even level, at level ${level}`, () => {
    const parts = [
      [CLICK, 0.5, 1],
      [SPEECH, 2, 0.3],
      [CLICK, 2.5, 1],
      [SPEECH, 8, 0.08],
    ];
    const raw = take(13, 0.004, ...parts).map((value) => value * level);
    const { audio: clean, skipped } = cleanUp(mono(raw));
    assertNear(skipped, 1.96, 0.04);
    const [samples] = clean.channels;
    assertNear(secondsOf(clean), 2 * SAID + 0.54, 0.2, "length");
    const [first, second] = [0.04, SAID + 0.34].map((from) =>
      rms(part(samples, from, from + SAID)),
    );
    assertBelow(Math.abs(decibels(first / second)), 2.5, "unevenness");
    const clearness = (sound, pause) => decibels(sound / rms(pause));
    const end = secondsOf(clean);
    const gained =
      clearness(second, part(samples, end - 0.09, end - 0.03)) -
      clearness(rms(part(raw, 8, 8 + SAID)), part(raw, 12, 13));
    assert(gained > 10, `The noise fell by ${gained} dB.`);
    assertNear(levelling(clean).loudness, -16, 0.3, "loudness");
  });
}

test("cleaning keeps a sound that has no pauses, and finds none in silence", () => {
  const clean = cleanUp(mono(sine(1500, 2, 0.05))).audio;
  assertNear(secondsOf(clean), 2, 0.01);
  const levels = [0.2, 1, 1.8].map((at) =>
    rms(part(clean.channels[0], at, at + 0.1)),
  );
  assertNear(Math.min(...levels) / Math.max(...levels), 1, 0.02);
  assert.equal(cleanUp(mono(new Float32Array(RATE))), null);
});

test("a click does not hold the export's level down, and a clap stays a clap", async () => {
  const exported = (sound) => {
    const { renderer, project } = studio([{ sound }]);
    return renderer.renderExport(project);
  };
  for (const level of [0.1, 0.02]) {
    const sound = take(4, 1e-4, [SPEECH, 0.5, level], [CLICK, 3.5, 0.9]);
    assertBelow(levelling(mono(sound)).loudness, -28);
    assertNear((await exported(sound)).loudness, -16, 1);
  }
  const clap = take(2, 0.002, [CLICK, 1, 0.8]);
  const [samples] = (await exported(clap)).audio.channels;
  const crest = (sound) => decibels(peak(sound) / rms(part(sound, 0.1, 0.9)));
  assertNear(crest(samples), crest(clap), 0.1);
});

for (const [name, noise, level] of [
  ["a noisy room", 0.03, 0.3],
  ["a very quiet take", 0.00004, 0.002],
  ["a clean take", 0, 0.8],
]) {
  const sound = take(7, noise, [CLICK, 0.3, 1], [SPEECH, 2, level]);

  test(`Trim silence finds the words, past a click, in ${name}`, async () => {
    const { renderer, project, ids } = studio([{ sound }]);
    const { start, end } = await renderer.findSound(project, ids[0]);
    assertNear(start, 2, 0.06);
    assertNear(end, 2 + SAID, 0.15);
  });

  test(`the gate's own threshold shuts out the pauses and no word, in ${name}`, async () => {
    const threshold = decibels(takeThreshold(blockLevels([sound])));
    const gated = await heard(sound, { effects: { gate: { threshold } } });
    assert(rms(part(gated, 5.5, 7)) <= noise / 100);
    const words = (samples) => rms(part(samples, 2, 2 + SAID));
    assertNear(decibels(words(gated) / words(sound)), 0, 0.2);
  });
}

test("only the picked part is cleaned, without its voice, which it then has again", () => {
  const { project: raw, ids } = studio([{ sound: sine(300, 30) }]);
  const [id] = ids;
  const picked = pickPart(raw, { start: 12, end: 16 });
  const project = applyVoice(picked, id, "chipmunk");
  const range = cleanUpRange(withPlainClip(project, id), id);
  assertNear(range.start, 12, 1e-6);
  assertNear(range.end, 16, 1e-6);
  assert.deepEqual(cleanUpRange(raw, id), { start: 0, end: 30 });

  const source = {
    id: "clean",
    name: "",
    ...describeAudio(mono(sine(1, 2.5))),
  };
  const next = keepCleanedUp(addSource(project, source), id, "clean", 0.5);
  const [{ sourceId, voice, pitch, name }] = next.clips;
  assert.deepEqual(
    [sourceId, voice, pitch, name],
    ["clean", "chipmunk", 9, "Sound"],
  );
  const { start, end } = exportRange(next);
  assertNear(end - start, 2.5 / 1.25, 1e-6);
});

test("a voice's foretaste is about as loud as the finished sound that takes over", async () => {
  const sound = take(6, 1e-4, [SPEECH, 0.1, 0.1], [SPEECH, 3, 0.1]);
  const { renderer, project, ids } = studio([{ sound }]);
  const { gainDb } = await renderer.renderExport(project);
  for (const { id, speed } of VOICES) {
    const next = applyVoice(project, ids[0], id);
    const early = await foretaste(
      renderer,
      { project: next, start: 0, end: 1.2 },
      { project, start: 0, end: 1.2 * speed, gainDb },
    );
    const whole = await renderer.renderExport(next);
    const [a, b] = [early, whole].map(({ audio }) =>
      part(audio.channels[0], 0.1, 1.1),
    );
    assertNear(decibels(rms(a) / rms(b)), 0, 3, id);
    if (id === "cave")
      assertBelow(
        difference(
          a.map((x) => (x * rms(b)) / rms(a)),
          b,
        ),
        1e-3,
      );
  }
});
