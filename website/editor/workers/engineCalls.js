/**
 * engineCalls.js
 * What the page may ask of the engine, inside the audio worker.
 */

import { withoutOffset } from "../../studio/engine/dcOffset.js";
import { generate } from "../../studio/engine/generators/index.js";
import { renderPattern } from "../../studio/engine/remix/sequencer.js";
import {
  cutSlice,
  sliceAtOnsets,
  sliceEvenly,
} from "../../studio/engine/remix/slices.js";
import { surprise } from "../../studio/engine/remix/surprise.js";
import { transformClip } from "../../studio/engine/remix/transform.js";
import { createRenderer } from "../../studio/engine/renderer.js";
import { peaksOf } from "../audio/peaks.js";
import { readSource } from "./sourceShelf.js";

const renderer = createRenderer({ readSource: withoutOffset(readSource) });

// With fewer than this there is no beat to make.
const FEW_SLICES = 4;

/** With no `mode` chosen yet, it slices at onsets if there are enough. */
async function sliceClip(project, clipId, { mode, count, sensitivity }) {
  const audio = await renderer.renderClip(project, clipId);
  const onsets = mode === "even" ? [] : sliceAtOnsets(audio, { sensitivity });
  return mode === "onsets" || onsets.length >= FEW_SLICES
    ? { audio, mode: "onsets", slices: onsets }
    : { audio, mode: "even", slices: sliceEvenly(audio, count) };
}

export default {
  generate,
  render: (project, range) => renderer.render(project, range),

  findSound: (project, clipId) => renderer.findSound(project, clipId),

  async renderExport(project) {
    const mix = await renderer.renderExport(project);
    return mix && { ...mix, peaks: peaksOf(mix.audio) };
  },

  async slice(project, clipId, slicing) {
    const { audio, mode, slices } = await sliceClip(project, clipId, slicing);
    return { mode, pads: slices.map((slice) => cutSlice(audio, slice)) };
  },

  async sequence(project, clipId, slicing, pattern) {
    const { audio, slices } = await sliceClip(project, clipId, slicing);
    return renderPattern(audio, slices, pattern);
  },

  transform: (...args) => transformClip(renderer, ...args),

  async surprise(project, clipId, seed) {
    return surprise(await renderer.renderClip(project, clipId), seed);
  },
};
