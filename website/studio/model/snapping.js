/**
 * snapping.js
 * Pulls dragged edges onto nearby edges, the playhead or a grid.
 */

import { exportRange } from "./exportWindow.js";
import { clipEnd } from "./timing.js";

export function snapTargets(
  project,
  { exceptClipIds = [], playhead, window = true } = {},
) {
  const exported = window && exportRange(project);
  return [
    0,
    ...(playhead === undefined ? [] : [playhead]),
    ...(exported ? [exported.start, exported.end] : []),
    ...project.clips
      .filter((clip) => !exceptClipIds.includes(clip.id))
      .flatMap((clip) => [clip.start, clipEnd(clip)]),
  ];
}

/**
 * Adjusts a move of `edges` by `seconds` so that the edge nearest to a target
 * lands on it. The grid counts only where no target is within `tolerance`.
 */
export function snapMove(edges, seconds, targets, tolerance, grid) {
  function nearest(targetsFor) {
    let best = null;
    let distance = tolerance;
    for (const edge of edges) {
      for (const target of targetsFor(edge + seconds)) {
        const away = Math.abs(target - edge - seconds);
        if (away > distance) continue;
        distance = away;
        best = { seconds: target - edge, target };
      }
    }
    return best;
  }
  const gridLine = (time) => (grid ? [Math.round(time / grid) * grid] : []);
  return (
    nearest(() => targets) ?? nearest(gridLine) ?? { seconds, target: null }
  );
}
