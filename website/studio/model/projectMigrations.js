/**
 * projectMigrations.js
 * Takes a checked project of an earlier format to the next, with the same sound.
 */

import { exportRange, pickPart } from "./exportWindow.js";
import { WHOLE } from "./pickedPart.js";
import { heardRange, INSTANT } from "./timing.js";
import { audibleClips } from "./tracks.js";

/** Format 1 stored the export window, whose fades were heard only where it cut a clip. */
function pickFromWindow({ window, ...old }) {
  const sources = Object.entries(old.sources).map(([id, source]) => [
    id,
    { ...source, recorded: /^Recording( \d+)?$/.test(source.name) },
  ]);
  const clips = old.clips.map((clip, added) => ({
    ...clip,
    picked: WHOLE,
    added,
    lowersOthers: false,
  }));
  const project = pickPart(
    { ...old, sources: Object.fromEntries(sources), clips },
    { start: window.start, end: window.start + window.length },
  );
  const { start, end } = exportRange(project) ?? {};
  const cuts = (time) =>
    audibleClips(project)
      .map(heardRange)
      .some(
        (heard) => heard.start + INSTANT < time && time < heard.end - INSTANT,
      );
  const fadeAt = (time, fade = 0) => (cuts(time) ? fade : 0);
  return {
    ...project,
    fades: {
      fadeIn: fadeAt(start, window.fadeIn),
      fadeOut: fadeAt(end, window.fadeOut),
    },
  };
}

export const MIGRATIONS = [pickFromWindow];
