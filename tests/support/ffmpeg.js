/**
 * ffmpeg.js
 * Makes and decodes audio for tests, with a decoder that is not ours.
 */

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Runs ffmpeg beside `files` (name to bytes), and gives the file it wrote last. */
export function ffmpeg(commandLine, files = {}) {
  const folder = mkdtempSync(join(tmpdir(), "soundboard-audio-"));
  const words = commandLine.trim().split(/\s+/);
  try {
    for (const [name, bytes] of Object.entries(files)) {
      writeFileSync(join(folder, name), bytes);
    }
    execFileSync("ffmpeg", ["-v", "error", "-nostdin", ...words], {
      cwd: folder,
      stdio: "pipe",
    });
    return new Uint8Array(readFileSync(join(folder, words.at(-1))));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** A tone whose pitch tells the time: `toneSeconds` reads it back. */
export function risingTone(seconds, options = "", format = "mp3") {
  const source = `aevalsrc=0.5*sin(2*PI*(200*t+5*t*t)):d=${seconds}`;
  return ffmpeg(`-f lavfi -i ${source} ${options} out.${format}`);
}

/** That tone as the sound of a small WebM video. */
export const risingVideo = (seconds) =>
  risingTone(
    seconds,
    `-f lavfi -i testsrc=s=160x90:r=5:d=${seconds} -c:v libvpx`,
    "webm",
  );

/** Gives `{sampleRate, channels, durationMs}`, at the file's own rate unless told. */
export function decode(bytes, sampleRate, inputOptions = "") {
  const rate = sampleRate ? `-ar ${sampleRate}` : "";
  const wav = Buffer.from(
    ffmpeg(
      `${inputOptions} -i in -vn -map_metadata -1 ${rate} -c:a pcm_f32le out.wav`,
      { in: bytes },
    ),
  );
  const count = wav.readUInt16LE(22);
  const samples = new Float32Array(
    new Uint8Array(wav.subarray(wav.indexOf("data") + 8)).buffer,
  );
  const channels = Array.from({ length: count }, (_, channel) =>
    count === 1 ? samples : samples.filter((_, i) => i % count === channel),
  );
  const actualRate = wav.readUInt32LE(24);
  const durationMs = (channels[0].length * 1000) / actualRate;
  return { sampleRate: actualRate, channels, durationMs };
}

/** The length in a player that ignores gapless headers and edit lists. */
export const rawDurationMs = (bytes) =>
  decode(bytes, undefined, "-flags2 +skip_manual").durationMs;

/** Where in a `risingTone` the decoded audio is at `seconds` from its own start. */
export function toneSeconds({ sampleRate, channels: [samples] }, seconds) {
  const from = Math.round((seconds - 0.1) * sampleRate);
  const crossings = [];
  for (let i = from; i < from + 0.2 * sampleRate; i++) {
    const [before, after] = [samples[i], samples[i + 1]];
    if (before < 0 && after >= 0) crossings.push(i + before / (before - after));
  }
  const span = (crossings.at(-1) - crossings[0]) / sampleRate;
  return ((crossings.length - 1) / span - 200) / 10;
}

export function assertNear(actual, expected, tolerance) {
  assert(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );
}
