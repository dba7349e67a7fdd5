/**
 * renderRecipe.js
 * Turns a recipe into finished audio: its parts become the clips of a project,
 * which the editor's renderer mixes.
 */

import { levelling, TARGET_LOUDNESS } from "../../core/audio/loudness.js";
import {
  audioOf,
  describeAudio,
  monoOf,
  normalise,
  peakOf,
  softenEdges,
  toGain,
} from "../studio/engine/audio.js";
import { withEffects } from "../studio/engine/effects/index.js";
import trimSilence from "../studio/engine/effects/trimSilence.js";
import { createRandom } from "../studio/engine/random.js";
import { createRenderer } from "../studio/engine/renderer.js";
import { addClip } from "../studio/model/clips.js";
import { toFrames } from "../studio/model/frames.js";
import { addSource, createProject } from "../studio/model/project.js";
import { limit } from "./limiter.js";

// A sharp sound may stay this far under the target before it is limited.
const QUIETEST = TARGET_LOUDNESS - 1.5;
const LIMITING_STEP = toGain(-1);
const MAX_LIMITING_STEPS = 12;
const INAUDIBLE = toGain(-46);
const LAST_FADE = toFrames(0.05);

async function mixParts(parts, loadSample) {
  const sources = await Promise.all(
    parts.map(({ sound, sample }) =>
      sample ? loadSample(sample) : audioOf([sound]),
    ),
  );
  let project = createProject();
  parts.forEach(({ sound, sample, ...settings }, index) => {
    const id = String(index);
    project = addSource(project, {
      id,
      name: id,
      ...describeAudio(sources[index]),
    });
    project = addClip(project, { ...settings, sourceId: id });
  });
  const renderer = createRenderer({
    readSource: ({ id }, from, frames) =>
      sources[id].channels.map((samples) =>
        samples.subarray(from, from + frames),
      ),
  });
  return (await renderer.renderExport(project)).audio.channels;
}

/** Mono, since a phone plays it, in its room, trimmed and evenly loud. */
function master(channels, room) {
  const placed = withEffects(monoOf(channels), {
    filter: { lowCut: 30, highCut: 20000 },
    reverb: room && { decay: room, mix: 18 },
  });
  const trimmed = trimSilence(normalise(placed), INAUDIBLE);
  const audio = audioOf(softenEdges(trimmed, 0, LAST_FADE));
  for (
    let step = 0;
    step < MAX_LIMITING_STEPS && levelling(audio).loudness < QUIETEST;
    step++
  ) {
    limit(audio.channels, peakOf(audio) * LIMITING_STEP);
  }
  return audio;
}

/**
 * `{audio, samples}`, where `samples` names the recordings used, each of which
 * `loadSample(name)` resolves to.
 */
export async function renderRecipe({ make, room }, loadSample) {
  const made = make(createRandom(1));
  const parts = Array.isArray(made) ? made : [{ sound: made }];
  return {
    audio: master(await mixParts(parts, loadSample), room),
    samples: [...new Set(parts.flatMap((part) => part.sample ?? []))],
  };
}
