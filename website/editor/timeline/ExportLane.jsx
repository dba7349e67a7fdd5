/**
 * ExportLane.jsx
 * The finished sound, drawn where it lies on the timeline, with a handle at
 * each end. Exactly what is between the handles is exported.
 */

import { Download } from "lucide-react";
import { useLayoutEffect, useRef } from "react";

import { exportRange, resizeWindow } from "../../studio/model/exportWindow.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import { extremesBetween } from "../audio/peaks.js";
import { usePreview } from "../audio/preview.js";
import { edit, useEditor } from "../store/editorStore.js";
import {
  pixelsPerSecond,
  reveal,
  timelineEnd,
  useView,
} from "../store/viewStore.js";
import classes from "../utils/classes.js";
import { drawWave, freshContext } from "../utils/drawing.js";
import { formatLength, formatTime } from "../utils/format.js";
import usePageColors from "../utils/usePageColors.js";
import arrowKeys from "./arrowKeys.js";
import styles from "./ExportLane.module.css";
import { boxOf, xOf } from "./geometry.js";
import { pan, pressWindow, pressWindowEdge } from "./gestures.js";

const WAVE_HEIGHT = 36;

function MixWave({ view }) {
  const canvas = useRef();
  const mix = usePreview((state) => state.mix);
  const { onAccent } = usePageColors();

  useLayoutEffect(() => {
    const context = freshContext(canvas.current, view.width, WAVE_HEIGHT);
    if (!mix) return;
    const { left, width, skipped } = boxOf(view, mix.start, mix.end);
    const step = 1 / pixelsPerSecond(view);
    context.fillStyle = onAccent;
    context.translate(Math.round(left), 0);
    drawWave(context, width, WAVE_HEIGHT, (x) =>
      extremesBetween(mix.peaks, skipped + x * step, skipped + (x + 1) * step),
    );
  }, [view, mix, onAccent]);

  return <canvas ref={canvas} className={styles.wave} aria-hidden />;
}

export function Handle({ edge, time, max, view }) {
  function step(seconds) {
    edit(
      "Resize export window",
      (project) => resizeWindow(project, { [edge]: time + seconds }),
      edge,
    );
    reveal(time + seconds);
  }
  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={`Export ${edge}`}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={time}
      aria-valuetext={formatTime(time)}
      className={classes(styles.handle, styles[edge])}
      style={{ "--left": `${xOf(view, time)}px` }}
      onFocus={() => reveal(time)}
      onPointerDown={(press) => pressWindowEdge(press, edge, time)}
      {...arrowKeys(0.05, (seconds, rows) => step(seconds - rows / 100))}
    />
  );
}

export default function ExportLane() {
  const project = useEditor((state) => state.project);
  const busy = usePreview((state) => state.busy);
  const view = useView();
  const exported = exportRange(project);
  const { start, end } = exported ?? {};

  return (
    <>
      <p className={styles.label}>
        <Download size={16} aria-hidden />
        <strong>Export</strong>
        <span>{formatLength(lengthOf(exported))}</span>
      </p>
      <div
        role="group"
        aria-label="Finished sound"
        aria-busy={busy}
        className={styles.lane}
        onPointerDown={pan}
      >
        {exported && (
          <>
            <div
              className={styles.sound}
              style={boxOf(view, start, end).style}
              onPointerDown={pressWindow}
            />
            <MixWave view={view} />
            <Handle edge="start" time={start} max={end} view={view} />
            <Handle
              edge="end"
              time={end}
              max={timelineEnd(project)}
              view={view}
            />
          </>
        )}
      </div>
    </>
  );
}
