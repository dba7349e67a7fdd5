import assert from "node:assert/strict";
import { test } from "node:test";

import { probeAudio } from "../../core/audio/audioProbe.js";
import { measureLoudness, measureTruePeak } from "../../core/audio/loudness.js";
import { encodeWav } from "../../core/audio/wav.js";
import { loadMp3Encoder } from "../../website/sounds/renderPack.node.js";
import { loadSample } from "../../website/sounds/samples.node.js";
import { pickPart } from "../../website/studio/model/exportWindow.js";
import { updateTrack } from "../../website/studio/model/tracks.js";
import { inspect } from "./ffmpeg.js";
import {
  assertBelow,
  assertNear,
  decibels,
  difference,
  hiss,
  mono,
  plucks,
  RATE,
  rms,
  secondsOf,
  signal,
  sine,
  sineAt,
} from "./signals.js";
import { studio } from "./studio.js";

const encodeMp3 = await loadMp3Encoder();

const SOUNDS = {
  "a low tone": mono(sine(60, 2)),
  "a very quiet take": mono(sine(700, 2, 0.0003)),
  "a mix that clips": mono(hiss(3, 4)),
  "stereo with unequal sides": {
    sampleRate: RATE,
    channels: [sine(3000, 2), hiss(2, 0.1)],
  },
  "loud then soft, with a pause": mono(
    signal(
      6,
      (time) => [0.5, 0, 0.01][Math.floor(time / 2)] * sineAt(500, time),
    ),
  ),
  "sharp hits": mono(plucks([0, 1, 2], 3)),
  "a square wave in short bursts": mono(
    signal(3, (time) =>
      time % 0.5 < 0.004 ? Math.sign(sineAt(2100, time)) : 0,
    ),
  ),
  "a recorded till": await loadSample("perc_till"),
  "a recorded drum roll": await loadSample("drum_roll"),
};

function exported(sound) {
  const { project, renderer } = studio([{ sound }]);
  return renderer.renderExport(project);
}

/** At the target, or held under it by its peak. ffmpeg prints tenths. */
function assertLevelled({ loudness, truePeak }, slack) {
  assertBelow(truePeak, -0.85, "true peak");
  assertBelow(loudness, -16 + slack, "loudness");
  assertBelow(Math.min(-16 - loudness, -1 - truePeak), slack, "unused room");
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  test(`loudness agrees with ffmpeg: ${name}`, async () => {
    const preview = await exported(sound);
    const wav = await inspect(encodeWav(preview.audio));
    assertNear(wav.loudness, preview.loudness, 0.2, "WAV loudness");
    assertNear(wav.truePeak, preview.truePeak, 0.3, "WAV true peak");
    assertLevelled(wav, 0.35);

    const encoded = await encodeMp3(preview.audio);
    const mp3 = await inspect(encoded.bytes);
    assertNear(mp3.loudness, encoded.loudness, 0.2, "MP3 loudness");
    assertLevelled(mp3, 1);
    assert.equal(mp3.channelCount, sound.channels.length);
  });
}

test("the meter gives the standard's reference values", () => {
  assertNear(measureLoudness(mono(sine(997, 2, 1))), -3.01, 0.05);
  // Every sample of this tone misses its crest by 3 dB.
  const eased = signal(
    1,
    (time) =>
      0.5 * sineAt(0.5, time) * Math.sin((Math.PI / 2) * (time * RATE + 0.5)),
  );
  assertNear(measureTruePeak(mono(eased)), -6.02, 0.05);
});

test("a sound too short to meter is levelled as one 400 ms block", async () => {
  for (const seconds of [0.01, 0.05, 0.15, 0.39]) {
    const { bytes } = await encodeMp3(
      (await exported(sine(800, seconds, 0.02))).audio,
    );
    const { samples } = await inspect(bytes);
    assert.equal(samples.length, Math.round(seconds * RATE));
    const block = new Float32Array(0.4 * RATE + 1);
    block.set(samples);
    assertLevelled(await inspect(encodeWav(mono(block), { float: true })), 1);
  }
});

test("what is previewed is what is exported", async () => {
  const { project, renderer } = studio([
    {
      sound: plucks([0, 0.3, 0.5], 1),
      pitch: 4,
      effects: { reverb: { decay: 1, damping: 40, mix: 30 } },
    },
  ]);
  const { audio } = await renderer.renderExport(project);
  const [preview] = audio.channels;
  assert.deepEqual(
    (await inspect(encodeWav(audio, { float: true }))).samples,
    preview,
  );
  assertBelow(
    difference((await inspect(encodeWav(audio))).samples, preview),
    2 / 32768,
  );
  const { samples } = await inspect((await encodeMp3(audio)).bytes);
  assert.equal(samples.length, preview.length);
  assertBelow(
    decibels(rms(samples.map((x, i) => x - preview[i])) / rms(preview)),
    -20,
  );
});

test("the shown times are the exported audio, and never more than 10 s", async () => {
  const { project, renderer } = studio([{ sound: hiss(30) }]);
  for (const [edge, seconds] of [
    [{ start: 0, end: 500 }, 10],
    [{ start: 3.21, end: 29 }, 10],
    [{ start: 0, end: -5 }, 0.05],
    [{ start: 28, end: 38 }, 2],
  ]) {
    const { audio, start, end } = await renderer.renderExport(
      pickPart(project, edge),
    );
    assertNear(end - start, seconds, 1e-9);
    assert.equal(secondsOf(audio), seconds);
  }
});

test("a 10 s MP3 stays within 10.05 s, also where its padding is played", async () => {
  const { audio } = await exported({
    sampleRate: RATE,
    channels: [hiss(11, 0.5, 1), hiss(11, 0.5, 2)],
  });
  const { bytes, durationMs } = await encodeMp3(audio);
  assert.deepEqual([durationMs, probeAudio(bytes).durationMs], [10000, 10000]);
  assert.equal((await inspect(bytes)).seconds, 10);
  const untrimmed = await inspect(bytes, ["-flags2", "skip_manual"]);
  assert.ok(untrimmed.seconds > 10 && untrimmed.seconds <= 10.05);
});

test("silence stays silent, and a muted project exports nothing", async () => {
  const { project, renderer } = studio([{ sound: new Float32Array(RATE) }]);
  const { audio, gainDb } = await renderer.renderExport(project);
  assert.equal(gainDb, 0);
  assert.equal(rms((await inspect((await encodeMp3(audio)).bytes)).samples), 0);
  assert.equal(
    await renderer.renderExport(
      updateTrack(project, project.tracks[0].id, { muted: true }),
    ),
    null,
  );
});

test("exports that overlap in time do not disturb each other", async () => {
  const sounds = [SOUNDS["sharp hits"], SOUNDS["stereo with unequal sides"]];
  const together = await Promise.all(sounds.map(encodeMp3));
  assert.deepEqual(together, [
    await encodeMp3(sounds[0]),
    await encodeMp3(sounds[1]),
  ]);
});
