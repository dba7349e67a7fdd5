/**
 * formats.test.js
 * Files as people have them, held against ffmpeg's reading of the same bytes.
 * ffmpeg also stands in for the browser's AAC decoder; the real one is used in
 * tests/e2e/editorFormats.test.js.
 */

import assert from "node:assert/strict";
import { test } from "node:test";

import { UserError } from "../../core/errors.js";
import { openSound } from "../../website/editor/formats/index.js";
import { downmix } from "../../website/studio/engine/dsp/downmix.js";
import { levelAt, part } from "../engine/signals.js";
import { assertNear, decode, ffmpeg } from "../support/ffmpeg.js";
import { needsSharedCases, readShared } from "../support/sharedCases.js";

const browser = { decode: async (bytes, rate) => decode(bytes, rate).channels };
const open = (bytes) => openSound(new File([bytes], "picked"), browser);

/** How strong `hz` is around `time`. The measure counts 44,100 frames a second. */
function toneAt({ sampleRate, channels: [samples] }, hz, time) {
  const scale = sampleRate / 44100;
  const [from, to] = [time - 0.05, time + 0.05].map((edge) => edge * scale);
  return levelAt(part(samples, from, to), hz / scale);
}

/** Read in pieces that end anywhere, as the editor's chunks do. */
async function readAll(sound, piece = 30011) {
  const { sampleRate, frameCount, channelCount } = sound;
  const channels = Array.from(
    { length: channelCount },
    () => new Float32Array(frameCount),
  );
  for (let at = 0; at < frameCount; at += piece) {
    const count = Math.min(piece, frameCount - at);
    (await sound.read(at, count)).forEach((samples, index) =>
      channels[index].set(samples, at),
    );
  }
  return { sampleRate, channels };
}

const SWEEPS =
  "-f lavfi -i aevalsrc=0.4*sin(2*PI*(200*t+90*t*t))|0.3*sin(2*PI*(900*t-70*t*t)):d=2:s=48000";
const PICTURE = "-f lavfi -i testsrc=d=2:s=160x120:r=10";
const sample = (options) => ffmpeg(`${SWEEPS} ${options}`);
const video = (options) => ffmpeg(`${SWEEPS} ${PICTURE} ${options}`);

/** The largest gap from `expected`, at the one shift that fits best. */
function largestGap([actual], [expected], reach) {
  const gapAt = (shift, from, to) => {
    let gap = 0;
    for (let i = from; i < to; i++)
      gap = Math.max(gap, Math.abs(actual[i] - expected[i + shift]));
    return gap;
  };
  const shifts = Array.from({ length: 2 * reach + 1 }, (_, i) => i - reach);
  const fits = shifts.map((shift) => gapAt(shift, 4000, 6000));
  const best = shifts[fits.indexOf(Math.min(...fits))];
  const end = Math.min(actual.length, expected.length);
  return gapAt(best, 2 * reach, end - 2 * reach);
}

// The third item allows that many frames of shift: such containers lose the
// encoder's delay, or state it only to the millisecond.
const CASES = [
  [sample, "out.wav"],
  [sample, "-c:a pcm_s24le -ar 96000 out.wav"],
  [sample, "-c:a pcm_mulaw -ar 8000 out.wav"],
  [sample, "-c:a adpcm_ima_wav out.wav"],
  [sample, "-c:a adpcm_ms -ac 1 out.wav"],
  [sample, "-c:a libmp3lame out.wav", 1200],
  [sample, "-rf64 always out.wav"],
  [sample, "out.aiff"],
  [sample, "-c:a pcm_s24be out.aiff"],
  [sample, "out.caf"],
  [sample, "-c:a alac out.caf"],
  [sample, "-c:a libopus -ac 1 out.caf", 400],
  [sample, "out.flac"],
  [sample, "-c:a flac out.oga"],
  [sample, "-c:a libvorbis out.ogg"],
  [sample, "-c:a libvorbis out.webm", 1200],
  [sample, "out.opus"],
  [sample, "-c:a libopus -frame_duration 60 -live 1 out.webm", 400],
  [sample, "out.m4a"],
  [sample, "-ar 16000 -ac 1 out.m4a"],
  [sample, "out.aac"],
  [sample, "-c:a alac out.m4a"],
  [sample, "out.wma", 2100],
  [sample, "out.ac3"],
  [sample, "out.mp2"],
  [video, "out.mp4"],
  [video, "-c:a ac3 out.mp4", 300],
  [video, "-c:a libmp3lame out.mp4", 1200],
  [video, "-c:a pcm_s16le out.mov"],
  [video, "-c:a alac out.mov"],
  [video, "-c:a flac -ar 44100 -c:v mpeg4 out.mkv"],
  [video, "-c:a eac3 -c:v mpeg4 out.mkv", 300],
  [video, "-c:a aac -ar 44100 -c:v mpeg4 out.mkv", 1100],
  [video, "-c:a libvorbis -c:v libvpx out.webm", 1200],
  [video, "-c:a libopus -c:v libvpx out.webm", 400],
  [video, "-c:a aac -c:v libx264 out.ts"],
];

for (const [make, options, reach = 0] of CASES) {
  test(`a ${make.name} reads without seams, also once stored: ${options}`, async () => {
    const bytes = make(options);
    const sound = await open(bytes);
    const expected = decode(bytes, sound.sampleRate);
    assert.equal(sound.channelCount, expected.channels.length);
    assertNear(sound.frameCount / sound.sampleRate, 2, 0.07);
    const { channels } = await readAll(sound);
    const gap = largestGap(channels, expected.channels, reach);
    assert(gap < 0.02, `It differs by ${gap}.`);

    assert(!(sound.file instanceof File), "It no longer needs the disk.");
    const stored = await openSound(sound.file, browser);
    assert.equal(stored.frameCount, sound.frameCount);
    assert.equal(stored.file, sound.file);
  });
}

test("of a video, only the sound is kept", async () => {
  const bytes = video("-c:v mjpeg -s 1280x720 -q:v 1 -b:a 64k out.mp4");
  assert((await open(bytes)).file.size < bytes.length / 20);
});

test("a film opens by its second sound track when the first can't be decoded", async () => {
  const options = "-map 0 -map 0 -map 1 -c:a:0 dca -c:a:1 ac3 -strict -2";
  const sound = await open(video(`${options} -c:v mpeg4 out.mkv`));
  assertNear(sound.frameCount / sound.sampleRate, 2, 0.07);
});

for (const options of [
  "out.wav",
  "out.flac",
  "-c:a alac out.m4a",
  "-c:a libvorbis out.ogg",
  "out.opus",
  "-c:a ac3 out.mp4",
]) {
  test(`surround sound keeps its sides and drops the subwoofer: ${options}`, async () => {
    const speakers = [300, 500, 700, 60, 900, 1100]
      .map((hz) => `0.1*sin(2*PI*${hz}*t)`)
      .join("|");
    const { sampleRate, channels } = await readAll(
      await open(
        ffmpeg(`-f lavfi -i aevalsrc=${speakers}:d=1:s=48000:c=5.1 ${options}`),
      ),
    );
    const heard = downmix(channels).map((side) =>
      [60, 300, 500, 700, 900, 1100].filter(
        (hz) => toneAt({ sampleRate, channels: [side] }, hz, 0.5) > 0.02,
      ),
    );
    assert.deepEqual(heard, [
      [300, 700, 900],
      [500, 700, 1100],
    ]);
  });
}

async function assertTones(bytes, seconds) {
  const audio = await readAll(await open(bytes));
  assertNear(audio.channels[0].length / audio.sampleRate, seconds, 0.15);
  const whole = { ...audio, channels: downmix(audio.channels) };
  const [early, late] = [0.25 * seconds, 0.75 * seconds];
  assert(toneAt(whole, 440, early) > 10 * toneAt(whole, 660, early));
  assert(toneAt(whole, 660, late) > 10 * toneAt(whole, 440, late));
}

test("MP3s of different kinds, joined end to end, all play at their pitch", () => {
  const tone = (hz, options) =>
    ffmpeg(`-f lavfi -i sine=f=${hz}:d=2 ${options} out.mp3`);
  const parts = [tone(440, "-ar 22050"), tone(660, "-ar 48000 -ac 2")];
  return assertTones(Buffer.concat(parts), 4);
});

test("the shared files open", needsSharedCases, async () => {
  await assertTones(readShared("audio-files/joined-44k-48k.mp3"), 4);
  for (const name of [
    "lossless-memo.m4a",
    "sound.aiff",
    "recorder-adpcm.wav",
    "call.amr",
    "film-ac3.mp4",
  ])
    await assertTones(readShared(`audio-files/${name}`), 2);
});

test("AMR opens, bare or in a phone's 3GP file", async () => {
  // ffmpeg has no AMR encoder, but any bits make a valid frame of 12.2 kbit/s.
  const frames = Array.from({ length: 100 }, (_, frame) =>
    Buffer.from({ length: 32 }).map((_, i) => (i ? frame * 37 + i * i : 0x3c)),
  );
  const amr = Buffer.concat([Buffer.from("#!AMR\n"), ...frames]);
  const bare = await readAll(await open(amr));
  assert.deepEqual([bare.sampleRate, bare.channels[0].length], [8000, 16000]);
  const boxed = ffmpeg("-i in.amr -c copy out.3gp", { "in.amr": amr });
  const { channels } = await readAll(await open(boxed));
  assert(bare.channels[0].some((value) => Math.abs(value) > 0.01));
  assert(largestGap(channels, bare.channels, 0) < 0.001);
});

test("the length comes from the sound, whatever the header says", async () => {
  const webm = Buffer.from(sample("-c:a libopus out.webm"));
  webm.writeDoubleBE(100, webm.indexOf(Buffer.of(0x44, 0x89, 0x88)) + 3);
  const wav = Buffer.from(sample("out.wav"));
  wav.writeUInt32LE(0, wav.indexOf("data") + 4);
  for (const bytes of [webm, wav]) {
    const { frameCount, sampleRate } = await open(bytes);
    assertNear(frameCount / sampleRate, 2, 0.03);
  }
});

test("what can't be opened is named, with a way out", async () => {
  for (const [bytes, cause] of [
    [video("out.avi"), /an AVI video.*Convert/],
    [sample("out.wv"), /a WavPack file.*Convert/],
    [sample("-c:a libspeex -ar 16000 out.ogg"), /a Speex file.*Convert/],
    [sample("-c:a gsm_ms -ar 8000 -ac 1 out.wav"), /WAV file with GSM sound/],
    [sample("-c:a dca -strict -2 out.mka"), /MKV file with DTS sound.*Convert/],
    [ffmpeg(`${PICTURE} out.mp4`), /a video without sound.*Choose/],
    [ffmpeg(`${PICTURE} -frames:v 1 out.png`), /a picture.*Choose/],
    [sample("out.m4a").subarray(0, 9000), /M4A or MP4 file.*cut short/],
    [sample("out.wav").subarray(0, 78), /a WAV file.*damaged/],
    ["<!DOCTYPE html>Not found", /a web page/],
    ["not a sound", /not a kind of sound.*Choose/],
  ]) {
    await assert.rejects(open(bytes), (error) => {
      assert(error instanceof UserError, error.stack);
      assert.match(`${error.message} ${error.detail}`, cause);
      return true;
    });
  }
});
