/**
 * Overview.jsx
 * The whole project at a glance, with the export window on it. In a long song,
 * dragging here picks the part; where nothing is left out, it scrolls.
 */

import { useEffect, useRef } from "react";

import {
  exportRange,
  leftOut,
  MAX_EXPORT,
  moveWindow,
} from "../../studio/model/exportWindow.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import { projectEnd } from "../../studio/model/project.js";
import { useWaveforms } from "../audio/sources.js";
import { edit, exportStart, useEditor } from "../store/editorStore.js";
import {
  fitExport,
  showStretch,
  timelineEnd,
  useView,
} from "../store/viewStore.js";
import { formatTime } from "../utils/format.js";
import usePageColors from "../utils/usePageColors.js";
import useWidth from "../utils/useWidth.js";
import arrowKeys from "./arrowKeys.js";
import { startDrag } from "./drag.js";
import drawOutline from "./drawOutline.js";
import { dragEdit, followWindow } from "./gestures.js";
import styles from "./Overview.module.css";

const HEIGHT = 36;
const GRAB_PIXELS = 12;
// It reads every clip, which is too much for each frame of a drag.
const REDRAW_MS = 100;

const LABEL = "Move export window";

function windowOf(project) {
  return {
    start: exportStart(project),
    length: lengthOf(exportRange(project)),
  };
}

function onPress(press, seconds) {
  const { project } = useEditor.getState();
  const { start, length } = windowOf(project);
  const { left, width } = press.currentTarget.getBoundingClientRect();
  const timeOf = ({ clientX }) => ((clientX - left) / width) * seconds;
  const reach = (GRAB_PIXELS / width) * seconds;
  const into = timeOf(press) - start;
  const grip = into > -reach && into < length + reach ? into : length / 2;
  const picks = leftOut(project) > 0;
  const apply = dragEdit(LABEL);
  const done = () => picks && followWindow();

  function follow(event) {
    const time = timeOf(event);
    if (!picks) return showStretch(time - useView.getState().seconds / 2);
    apply((before) => moveWindow(before, time - grip));
    fitExport();
  }

  startDrag(press, {
    scrolls: false,
    onMove: ({ event }) => follow(event),
    onEnd: done,
    onTap(event) {
      follow(event);
      done();
    },
  });
}

const spanning = (start, length, seconds) => ({
  "--left": `${(start / seconds) * 100}%`,
  "--width": `${(length / seconds) * 100}%`,
});

export default function Overview() {
  const canvas = useRef();
  const width = useWidth(canvas);
  const project = useEditor((state) => state.project);
  const waveforms = useWaveforms();
  const view = useView();
  const { clips } = project;
  const window = windowOf(project);
  const end = projectEnd(project);
  const seconds = Math.max(MAX_EXPORT, timelineEnd(project));
  const progress = Math.min(
    1,
    ...clips.map(({ sourceId }) => waveforms[sourceId]?.progress ?? 0),
  );

  const ink = usePageColors().outline;
  const drawnAt = useRef(0);
  useEffect(() => {
    if (width === 0) return;
    const timer = setTimeout(
      () => {
        drawnAt.current = performance.now();
        const frame = { start: 0, seconds, width, height: HEIGHT, ink };
        drawOutline(canvas.current, clips, waveforms, frame);
      },
      drawnAt.current + REDRAW_MS - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [width, seconds, clips, waveforms, ink]);

  function moveTo(start) {
    edit(LABEL, (before) => moveWindow(before, start), "window");
    fitExport();
    followWindow();
  }

  return (
    <div className={styles.overview}>
      <p className={styles.label}>
        <strong>Whole project</strong> {formatTime(end, end < 60 ? 2 : 0)}
      </p>
      <div
        role="slider"
        tabIndex={0}
        aria-label="Export window"
        aria-valuemin={0}
        aria-valuemax={Math.max(window.start, end - window.length)}
        aria-valuenow={window.start}
        aria-valuetext={`From ${formatTime(window.start)}`}
        className={styles.strip}
        onPointerDown={(press) => onPress(press, seconds)}
        {...arrowKeys(1, (by, rows) => moveTo(window.start + by - rows / 10), {
          Home: () => moveTo(0),
          End: () => moveTo(end),
        })}
      >
        <canvas ref={canvas} />
        <i
          className={styles.view}
          style={spanning(view.start, view.seconds, seconds)}
        />
        <i
          className={styles.window}
          style={spanning(window.start, window.length, seconds)}
        />
      </div>
      {progress < 1 && (
        <progress
          aria-label="Drawing the waveform"
          className={styles.progress}
          value={progress}
        />
      )}
    </div>
  );
}
