/**
 * transform.js
 * Runs the remix effects that model/transforms.js describes.
 */

import { patchClip } from "../../model/changes.js";
import { remixRange } from "../../model/exportWindow.js";
import { clampParams } from "../../model/params.js";
import { findClip } from "../../model/project.js";
import { TRANSFORMS } from "../../model/transforms.js";
import { audioOf } from "../audio.js";
import heardFrames from "../effects/heardFrames.js";
import { sortEffects } from "../effects/index.js";
import stutter from "../effects/stutter.js";
import tapeStop from "../effects/tapeStop.js";

const PROCESSORS = { stutter, tapeStop };

/** `dry` is the same sound without echo and reverb, in which an effect would be lost. */
export function transform(audio, id, values, dry = audio) {
  const { params } = TRANSFORMS.find((other) => other.id === id);
  const heard = heardFrames(dry.channels);
  return audioOf(
    PROCESSORS[id](audio.channels, clampParams(params, values), heard),
  );
}

export async function transformClip(renderer, project, clipId, id, values) {
  const range = remixRange(project, findClip(project, clipId));
  const dry = patchClip(project, clipId, ({ effects }) => ({
    effects: sortEffects(effects).colouring,
  }));
  return transform(
    await renderer.renderClip(project, clipId, range),
    id,
    values,
    await renderer.renderClip(dry, clipId, range),
  );
}
