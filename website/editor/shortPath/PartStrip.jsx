/**
 * PartStrip.jsx
 * All the clips as one waveform, with a frame round the part that is exported.
 */

import { useLayoutEffect, useRef } from "react";

import { exportRange } from "../../studio/model/exportWindow.js";
import { audibleClips } from "../../studio/model/tracks.js";
import { useWaveforms } from "../audio/sources.js";
import { useEditor } from "../store/editorStore.js";
import { fitExport, timelineEnd, useView } from "../store/viewStore.js";
import drawOutline from "../timeline/drawOutline.js";
import { Handle } from "../timeline/ExportLane.jsx";
import { boxOf } from "../timeline/geometry.js";
import { pan, pressWindow } from "../timeline/gestures.js";
import Marks from "../timeline/Marks.jsx";
import useViewWidth from "../timeline/useViewWidth.js";
import usePageColors from "../utils/usePageColors.js";
import styles from "./ShortPath.module.css";

export default function PartStrip() {
  const strip = useRef();
  const canvas = useRef();
  const project = useEditor((state) => state.project);
  const waveforms = useWaveforms();
  const view = useView();
  const range = exportRange(project);
  const ink = usePageColors().accentSoft;
  useViewWidth(strip);
  useLayoutEffect(fitExport, []);
  useLayoutEffect(() => {
    drawOutline(canvas.current, audibleClips(project), waveforms, {
      ...view,
      height: canvas.current.clientHeight,
      ink,
    });
  }, [project, waveforms, view, ink]);

  return (
    <div
      ref={strip}
      className={styles.strip}
      onPointerDown={(press) => pan(press)}
    >
      <canvas ref={canvas} aria-hidden />
      <Marks />
      {range && (
        <>
          <div
            className={styles.frame}
            style={boxOf(view, range.start, range.end).style}
            onPointerDown={pressWindow}
          />
          <Handle edge="start" time={range.start} max={range.end} view={view} />
          <Handle
            edge="end"
            time={range.end}
            max={timelineEnd(project)}
            view={view}
          />
        </>
      )}
    </div>
  );
}
