/**
 * samples.node.js
 * The CC0 recordings that some recipes use, and who made them.
 */

import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import { FLACDecoder } from "@wasm-audio-decoders/flac";

import { normalise } from "../studio/engine/audio.js";

const PACKAGE = path.dirname(
  createRequire(import.meta.url).resolve("supersonic-scsynth-samples"),
);

// Their names on freesound.org, from the package's PROVENANCE.md.
const AUTHORS = {
  drum_bass_hard: "menegass",
  drum_cymbal_hard: "menegass",
  drum_snare_hard: "menegass",
  drum_splash_hard: "menegass",

  drum_tom_mid_hard: "menegass",
  drum_roll: "Heigh-hoo",
  misc_burp: "anas76",
  perc_till: "Zott820",
  vinyl_backspin: "il112",
  vinyl_scratch: "hello_flowers",
};

/** A recording as audio that peaks at 1. */
export async function loadSample(name) {
  if (!AUTHORS[name])
    throw new Error(`The sample "${name}" has no credit in samples.node.js.`);
  const decoder = new FLACDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = await decoder.decodeFile(
    await readFile(path.join(PACKAGE, "samples", `${name}.flac`)),
  );
  decoder.free();
  return { sampleRate, channels: normalise(channelData) };
}

export function creditFor(samples) {
  if (samples.length === 0) return "Synthesised for Group Soundboard";
  const authors = [...new Set(samples.map((name) => AUTHORS[name]))];
  return `Recorded by ${authors.join(" and ")} (freesound.org, CC0)`;
}
