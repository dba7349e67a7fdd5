/**
 * engineCalls.js
 * What the page may ask of the engine, inside the audio worker.
 */

import { toDecibels } from "../../studio/engine/audio.js";
import { withoutOffset } from "../../studio/engine/dcOffset.js";
import { blockLevels } from "../../studio/engine/effects/trimSilence.js";
import { foretaste } from "../../studio/engine/foretaste.js";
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
import { cleanUp } from "../../studio/engine/voice/cleanUp.js";
import { takeThreshold } from "../../studio/engine/voice/takeLevels.js";
import { cleanUpRange, withPlainClip } from "../../studio/model/cleanUp.js";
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

function renderPlain(project, clipId) {
  const plain = withPlainClip(project, clipId);
  return renderer.renderClip(plain, clipId, cleanUpRange(plain, clipId));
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

  renderClip: async (project, clipId) => ({
    audio: await renderer.renderClip(project, clipId),
  }),

  surprise,

  foretaste: (project, range, before) =>
    foretaste(
      renderer,
      { project, ...range },
      { ...before, project: { ...before.project, sources: project.sources } },
    ),

  cleanUp: async (...clip) => cleanUp(await renderPlain(...clip)),

  async gateThreshold(...clip) {
    const { channels } = await renderPlain(...clip);
    return Math.round(toDecibels(takeThreshold(blockLevels(channels))));
  },
};
