/**
 * drawOutline.js
 * Draws any number of clips as one waveform, as tall as the canvas allows.
 */

import { clipEnd, sourceTimeAt } from "../../studio/model/timing.js";
import { extremesBetween } from "../audio/peaks.js";
import { drawWave, freshContext } from "../utils/drawing.js";

/** The canvas shows `seconds` of the timeline from `start`. */
export default function drawOutline(canvas, clips, waveforms, frame) {
  const { start, seconds, width, height, ink } = frame;
  const step = seconds / width;
  const heights = new Float32Array(width);
  for (const clip of clips) {
    const peaks = waveforms[clip.sourceId]?.peaks;
    const first = Math.max(0, Math.ceil((clip.start - start) / step));
    const last = peaks ? Math.min(width, (clipEnd(clip) - start) / step) : 0;
    for (let x = first; x < last; x++) {
      const from = sourceTimeAt(clip, start + x * step - clip.start);
      const [low, high] = extremesBetween(
        peaks,
        from,
        from + step * clip.speed * (clip.reverse ? -1 : 1),
      );
      heights[x] = Math.max(heights[x], (high - low) / 2);
    }
  }
  const scale = 0.85 / Math.max(0.05, ...heights);
  const context = freshContext(canvas, width, height);
  context.fillStyle = ink;
  drawWave(context, width, height, (x) => [
    -heights[x] * scale,
    heights[x] * scale,
  ]);
}
