/**
 * studio.js
 * A project with a renderer that reads from memory and notes what it read.
 */

import { describeAudio } from "../../website/studio/engine/audio.js";
import { createRenderer } from "../../website/studio/engine/renderer.js";
import { addClip } from "../../website/studio/model/clips.js";
import {
  addSource,
  createProject,
} from "../../website/studio/model/project.js";
import { heardRange } from "../../website/studio/model/timing.js";
import { mono } from "./signals.js";

/** Each clip is `{sound, ...settings}`; `sound` is samples or audio. */
export function studio(clips, options) {
  const sources = clips.map(({ sound }) =>
    sound.channels ? sound : mono(sound),
  );
  const project = clips.reduce((built, { sound, ...settings }, index) => {
    const source = {
      id: `s${index}`,
      name: "Sound",
      ...describeAudio(sources[index]),
    };
    return addClip(addSource(built, source), {
      sourceId: source.id,
      ...settings,
    });
  }, createProject());
  const reads = [];
  const renderer = createRenderer({
    ...options,
    async readSource({ id }, from, frames) {
      reads.push({ id, from, frames });
      return sources[id.slice(1)].channels.map((samples) =>
        samples.subarray(from, from + frames),
      );
    },
  });
  /** The first channel of the raw mix, by default all of it. */
  async function hear(edited = project, start = 0, end) {
    end ??= Math.max(...edited.clips.map((clip) => heardRange(clip).end));
    return (await renderer.render(edited, { start, end })).channels[0];
  }
  return {
    project,
    renderer,
    reads,
    hear,
    /** The first channel of the finished sound. */
    exported: async (edited) =>
      (await renderer.renderExport(edited)).audio.channels[0],
    /** One more source, not yet in the project. */
    sourceOf(samples) {
      const id = `s${sources.push(mono(samples)) - 1}`;
      return { id, name: "Sound", ...describeAudio(sources.at(-1)) };
    },
    ids: project.clips.map(({ id }) => id),
  };
}

/** One sound played as a clip with `settings`. */
export const heard = (sound, settings) =>
  studio([{ sound, ...settings }]).hear();
