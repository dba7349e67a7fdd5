/**
 * Wave.jsx
 * The waveform of a short sound, filling its box in the text's colour.
 * Props: audio, className.
 */

import { useLayoutEffect, useMemo, useRef } from "react";

import { durationOf } from "../../studio/engine/audio.js";
import { extremesBetween, peaksOf } from "../audio/peaks.js";
import { drawWave, freshContext } from "../utils/drawing.js";
import usePageColors from "../utils/usePageColors.js";
import useWidth from "../utils/useWidth.js";

export default function Wave({ audio, className }) {
  const canvas = useRef();
  const width = useWidth(canvas);
  const colors = usePageColors();
  const peaks = useMemo(() => peaksOf(audio), [audio]);

  useLayoutEffect(() => {
    if (width === 0) return;
    const height = canvas.current.clientHeight;
    const context = freshContext(canvas.current, width, height);
    const seconds = durationOf(audio);
    const [low, high] = extremesBetween(peaks, 0, seconds);
    const scale = 0.85 / Math.max(high, -low, 0.05);
    const step = seconds / width;
    context.fillStyle = getComputedStyle(canvas.current).color;
    drawWave(context, width, height, (x) =>
      extremesBetween(peaks, x * step, (x + 1) * step).map(
        (value) => value * scale,
      ),
    );
  }, [audio, peaks, width, colors]);

  return <canvas ref={canvas} className={className} aria-hidden />;
}
